/** A table cell, as its paragraphs. */
export type GridCell = string[];

/** A table with its spans expanded. A cell that spans columns is the same array in each of them. */
export type Grid = GridCell[][];

/** A document's paragraphs and tables, in order. */
export type Block = string | Grid;

/** No value that is read is this long, and the cut bounds the time that patterns take. */
export const MAX_CELL_LENGTH = 600;

export function textOf(cell: GridCell | undefined): string {
  return cell?.join(" ").slice(0, MAX_CELL_LENGTH) ?? "";
}
