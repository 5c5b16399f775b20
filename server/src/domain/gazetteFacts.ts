import type { Term } from "./deadlines.ts";
import type { PostFigures } from "./facts.ts";

/** Raise it when a change to the reader gives other facts, so that stored items are read again. */
export const READER_VERSION = 2;

export interface AnnexRow extends PostFigures {
  order: number | null;
  /** Every unit heading that the row stands under, outermost first. */
  headings: string[];
  /** The mission among the headings, such as "EMBAJADA EN REPÚBLICA ITALIANA-ROMA", or else the innermost one. */
  unit: string | null;
  locality: string | null;
  duties: string | null;
  merits: string | null;
  /** The corps that may apply, as written: "EX11", "0001", "Carrera Diplomática". */
  corps: string | null;
}

/** How one document points at a row of another. */
export interface RowReference {
  postCode: string | null;
  order: number | null;
}

/** "Donde dice … debe decir …" about one field. With no code or order number, only `was` says which row. */
export interface FigureChange extends RowReference {
  field: "level" | "yearlyAllowanceCents" | "groups" | "unit" | "locality" | "postName" | "postCode";
  was: AnnexRow[FigureChange["field"]];
  now: AnnexRow[FigureChange["field"]];
}

export interface ClosingDate {
  day: string;
  /** Whom the date is for, where a call gives several: "Consejeros de Embajada". */
  label: string | null;
}

/** What a gazette document says, without any person's name. */
export interface DocumentFacts {
  rows: AnnexRow[];
  deadlineText: string | null;
  /** The last days for applying, earliest first. A correction has them only if it opens a new term. */
  closingDates: ClosingDate[];
  /** What a correction adds to the term of the call that it cites. */
  extension: Term | null;
  /** A correction that starts the call's term again from its own publication, without saying how long it is. */
  restartsTerm?: boolean;
  mentionedCodes: string[];
  changes: FigureChange[];
  /**
   * Rows of the cited document that this one takes back: posts dropped from a call, or awards left without effect.
   * An award reassigned on appeal is here, and is also in `rows` with a mention of its new holder.
   */
  withdrawn: RowReference[];
  /** An annulment that spares part of the resolution it cites. */
  partial: boolean;
  /** The checks that the reading failed, described for the operator. Empty for a whole reading. */
  problems: string[];
}

/** A person named by a document. `name` is null once the person has been erased. */
export interface HolderMention {
  name: string | null;
  /** The annex row; null for a decree or a correction in prose. */
  rowIndex: number | null;
  /** The name that a correction replaces. */
  replaces: string | null;
}
