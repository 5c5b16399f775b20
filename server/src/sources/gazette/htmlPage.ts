import { collapseSpace } from "@destinos/core";
import { load, type CheerioAPI } from "cheerio";
import type { Block, Grid, GridCell } from "./layout.ts";

type Element = ReturnType<ReturnType<CheerioAPI["root"]>["children"]>[number];

const MAX_COLUMNS = 60;

function paragraphsOf(node: Element["children"][number], into: string[] = [""]): string[] {
  if (node.type === "text") into[into.length - 1] += node.data;
  else if (node.type === "tag") {
    const breaks = /^(p|br|div|li|h\d)$/.test(node.name);
    if (breaks) into.push("");
    for (const child of node.children) paragraphsOf(child, into);
    if (breaks) into.push("");
  }
  return into;
}

function textsOf(element: Element): GridCell {
  return paragraphsOf(element).map(collapseSpace).filter(Boolean);
}

function gridOf($: CheerioAPI, table: Element): Grid {
  const rows = $(table).children("thead, tbody").children("tr").toArray();
  const grid: Grid = rows.map(() => []);
  rows.forEach((row, top) => {
    let column = 0;
    for (const cell of row.children.filter((child): child is Element => child.type === "tag")) {
      while (grid[top]?.[column]) column++;
      const span = (name: string): number => Math.max(1, Number.parseInt(cell.attribs[name] ?? "", 10) || 1);
      const content = textsOf(cell);
      const end = Math.min(column + span("colspan"), MAX_COLUMNS);
      for (const covered of grid.slice(top, top + span("rowspan")))
        for (let at = column; at < end; at++) covered[at] = content;
      column = end;
    }
  });
  return grid.map((row) => Array.from(row, (cell) => cell ?? []));
}

/** The body of a gazette page. */
export function parseHtmlPage(html: string): { blocks: Block[]; hasImages: boolean } {
  const $ = load(html, { sourceCodeLocationInfo: true });
  const body = $("#textoxslt");
  if (!body[0]) throw new Error("the page has no document text");
  if (!body[0].sourceCodeLocation?.endTag) throw new Error("the page is cut short");
  const blocks = body
    .find("p, h3, h4, h5, h6, table")
    .toArray()
    .filter((element) => $(element).parents("table").length === 0)
    .flatMap((element): Block[] => (element.name === "table" ? [gridOf($, element)] : textsOf(element)));
  return {
    blocks,
    hasImages:
      body.find("img").length > 0 ||
      /aparecen? (varias|una) im[aá]gen|texto no disponible/i.test(body.text()),
  };
}
