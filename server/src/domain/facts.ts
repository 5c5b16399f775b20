// What the sources say, as stored. The catalogue is derived from these facts alone.
import type { GazetteKind, GazetteNature, Group, MissionType } from "@destinos/core";

export interface PostFigures {
  postName: string;
  postCode: string | null;
  level: number | null;
  groups: Group[];
  yearlyAllowanceCents: number | null;
}

export interface StaffingRow extends PostFigures {
  postCode: string;
  unitCode: string;
  unitName: string;
  missionType: MissionType;
  countryId: string | null;
  locality: string | null;
}

export interface AnnexRow extends PostFigures {
  order: number | null;
  /** The heading that the row stands under, such as "EMBAJADA EN REPÚBLICA ITALIANA-ROMA". */
  unit: string | null;
  locality: string | null;
}

/** "Donde dice … debe decir …" about one figure. The code or order number says which row. */
export interface FigureChange {
  field: "level" | "yearlyAllowanceCents" | "postCode" | "groups";
  was: AnnexRow[FigureChange["field"]];
  now: AnnexRow[FigureChange["field"]];
  postCode: string | null;
  order: number | null;
}

/** What a gazette document says, without any person's name. */
export interface DocumentFacts {
  rows: AnnexRow[];
  deadlineText: string | null;
  mentionedCodes: string[];
  changes: FigureChange[];
  /** An annulment that spares part of the resolution it cites. */
  partial: boolean;
  /** Rows and annexes that could not be read, described for the operator. */
  unread: string[];
}

/** A person named by a document. `name` is null once the person has been erased. */
export interface HolderMention {
  name: string | null;
  /** The annex row; null for a decree or a correction in prose. */
  rowIndex: number | null;
  /** The name that a correction replaces. */
  replaces: string | null;
}

/** What an item's title says. */
export interface TitleFacts {
  kind: GazetteKind;
  nature: GazetteNature;
  signedOn: string | null;
  /** When the document that this one corrects or annuls was signed. */
  citedOn: string | null;
  citedKind: GazetteKind | null;
  /** A decree's post, such as "Embajador de España en la República de Cuba". */
  office: string | null;
}

export interface ItemFacts extends TitleFacts {
  gazetteRef: string;
  publishedOn: string;
  document: DocumentFacts | null;
  mentions: HolderMention[];
}

export type PostingCorrection = Partial<Omit<PostFigures, "postCode"> & { active: boolean }> & {
  madeOn: string;
};
export type HolderCorrection = Partial<{
  displayName: string;
  fromDate: string | null;
  toDate: string | null;
}>;

/** Digits with no leading zero. */
export function tidyPostCode(digits: string): string {
  return digits.replace(/^0+(?=\d)/, "");
}
