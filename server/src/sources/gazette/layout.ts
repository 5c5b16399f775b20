// What a page and a PDF both become, so that one piece of code reads them.

/** `left` and `right` are column numbers in a page, and points in a PDF. */
export interface Cell {
  /** A line break inside one marks where a PDF wrapped the text. */
  paragraphs: string[];
  left: number;
  right: number;
}

/** A cell that spans rows is the same object in each of them. */
export type Row = Cell[];
export type Grid = Row[];

/** A picture in a page, which may be the application form or the annex itself. */
export const PICTURE = Symbol("picture");
/** A PDF's page with no text, as a scanned one is. */
export const BLANK_PAGE = Symbol("blank page");
/** Follows a PDF's table that has no column lines, and whose cells stand too close to be told apart. */
export const CROWDED_TABLE = Symbol("crowded table");

/** A document's paragraphs, tables and pictures, in order. */
export type Block = string | Grid | typeof PICTURE | typeof BLANK_PAGE | typeof CROWDED_TABLE;

export interface Layout {
  blocks: Block[];
  /** The day of the gazette's issue, where the document prints it. */
  publishedOn: string | null;
}

/** No name or figure is this long, and the cut bounds the time that patterns take. */
export const MAX_CELL_LENGTH = 800;

export const isText = (block: Block | undefined): block is string => typeof block === "string";
export const isGrid = (block: Block | undefined): block is Grid => Array.isArray(block);
export const isFilled = (cell: Cell): boolean => cell.paragraphs.length > 0;

export function textOf(paragraphs: readonly string[] = []): string {
  const text = (paragraphs.length === 1 ? (paragraphs[0] as string) : paragraphs.join(" ")).slice(
    0,
    MAX_CELL_LENGTH,
  );
  return text.includes("\n") ? text.replaceAll("\n", " ") : text;
}

export function isAnnexTitle(block: Block): boolean {
  return isText(block) && /^A(NEXO|nexo)\b(?! [IVX\d]+,? (de|a|y|que)\b)/.test(block) && block.length < 200;
}
