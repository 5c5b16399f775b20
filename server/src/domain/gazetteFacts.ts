import type { PostFigures } from "./facts.ts";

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
