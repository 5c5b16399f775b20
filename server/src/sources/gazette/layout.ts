/** A table cell, as its paragraphs. */
export type GridCell = string[];

/** A table with its spans expanded. A cell that spans columns is the same array in each of them. */
export type Grid = GridCell[][];

/** A document's paragraphs and tables, in order. */
export type Block = string | Grid;

export function textOf(cell: GridCell | undefined): string {
  return cell?.join(" ") ?? "";
}
