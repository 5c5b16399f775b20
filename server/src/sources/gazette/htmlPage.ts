import { collapseSpace } from "@destinos/core";
import { Parser } from "htmlparser2";
import { spelledDays } from "../../domain/calendar.ts";
import { PICTURE, type Block, type Cell, type Grid, type Layout } from "./layout.ts";

const BODY = /<div\b[^<>]{0,200}\bid=["']?textoxslt\b[^<>]{0,200}>/;
const BREAKS = new Set("p br div li dd h1 h2 h3 h4 h5 h6 table caption tr td th blockquote".split(" "));
const PICTURE_NOTICE = /^.{0,20}(aparecen? (varias|una) im[aá]gen|texto no disponible|im[aá]genes omitidas)/i;
/** Spaces other than single plain ones, and soft hyphens. */
const UNTIDY = /[^\S ]| {2}|\u00ad/;
const MAX_SPAN = 100;

const spanOf = (value = ""): number => Math.min(Math.max(Number.parseInt(value, 10) || 1, 1), MAX_SPAN);

class TableBuilder {
  readonly grid: Grid = [];
  /** The cells that reach down into later rows, each with the last row that it covers. */
  private tall: { cell: Cell; lastRow: number }[] = [];
  private column = 0;

  addRow(): void {
    this.tall = this.tall.filter(({ lastRow }) => lastRow >= this.grid.length).slice(0, MAX_SPAN);
    this.grid.push(this.tall.map(({ cell }) => cell).sort((a, b) => a.left - b.left));
    this.column = 0;
  }

  addCell({ colspan, rowspan }: Record<string, string>): Cell {
    if (this.grid.length === 0) this.addRow();
    const row = this.grid.at(-1) as Cell[];
    for (const { left, right } of row) if (left <= this.column && this.column < right) this.column = right;
    const cell: Cell = { paragraphs: [], left: this.column, right: this.column + spanOf(colspan) };
    if (row.length >= MAX_SPAN) return cell;
    row.splice(row.findLastIndex(({ left }) => left < cell.left) + 1, 0, cell);
    if (spanOf(rowspan) > 1) this.tall.push({ cell, lastRow: this.grid.length + spanOf(rowspan) - 2 });
    return cell;
  }
}

/** The body of a gazette page. It is read as a stream, because building a tree takes several times as long. */
export function htmlLayout(html: string): Layout {
  const start = html.search(BODY);
  if (start < 0) throw new Error("the page has no document text");
  const blocks: Block[] = [];
  const depth = { div: 0, table: 0, tfoot: 0 };
  let table = new TableBuilder();
  let cell: Cell | null = null;
  let text = "";
  let ended = false;

  const endParagraph = (): void => {
    if (!text) return;
    const paragraph = UNTIDY.test(text) ? collapseSpace(text.replaceAll("\u00ad", "")) : text.trim();
    text = "";
    if (!paragraph) return;
    if (cell) cell.paragraphs.push(paragraph);
    else blocks.push(PICTURE_NOTICE.test(paragraph) ? PICTURE : paragraph);
  };
  const parser: Parser = new Parser({
    ontext: (more) => (text += more),
    onopentag(name, attributes) {
      if (BREAKS.has(name)) endParagraph();
      if (name === "div" || name === "table" || name === "tfoot") depth[name]++;
      if (name === "img") blocks.push(PICTURE);
      // A table inside a cell is more of the cell's text, and a footer holds notes, not rows.
      if (depth.table !== 1 || depth.tfoot > 0) return;
      if (name === "table") table = new TableBuilder();
      else if (name === "tr") table.addRow();
      else if (name === "td" || name === "th") cell = table.addCell(attributes);
    },
    onclosetag(name) {
      if (BREAKS.has(name)) endParagraph();
      if (depth.table === 1 && (name === "td" || name === "th" || name === "table")) cell = null;
      if (depth.table === 1 && name === "table") blocks.push(table.grid);
      if (name === "div" || name === "table" || name === "tfoot") depth[name]--;
      ended = depth.div === 0;
      if (ended) parser.pause();
    },
  });
  parser.write(html.slice(start));
  if (!ended) throw new Error("the page is cut short");

  const issue = /núm\.(?:<\/abbr>)?\s{1,9}\d+, de ([^,<]{10,30}),/.exec(html.slice(0, start))?.[1] ?? "";
  return { blocks, publishedOn: spelledDays(issue)[0] ?? null };
}
