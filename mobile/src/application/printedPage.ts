// A page to print or to share as a PDF. Everything in it is plain text, which is escaped here.

export interface PrintedTable {
  title?: string;
  head: string[];
  /** The first cell of a row is its heading. A line break in a cell starts its small print. */
  rows: string[][];
}

export interface PrintedPage {
  title: string;
  language: string;
  subtitle?: string;
  tables: PrintedTable[];
  notes: string[];
}

export interface PrintColours {
  accent: string;
  text: string;
  muted: string;
  border: string;
}

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function cell(tag: "th" | "td", text: string): string {
  const [main, ...smallPrint] = text.split("\n").map(escaped);
  return `<${tag}>${main}${smallPrint.map((line) => `<small>${line}</small>`).join("")}</${tag}>`;
}

function tableHtml({ title, head, rows }: PrintedTable): string {
  const body = rows.map((row) => `<tr>${row.map((text, at) => cell(at ? "td" : "th", text)).join("")}</tr>`);
  return `${title ? `<h2>${escaped(title)}</h2>` : ""}<table class="${title ? "even" : ""}">
<thead><tr>${head.map((text) => cell("th", text)).join("")}</tr></thead>
<tbody>${body.join("\n")}</tbody></table>`;
}

export function htmlOf(page: PrintedPage, { accent, text, muted, border }: PrintColours): string {
  return `<!doctype html>
<html lang="${escaped(page.language)}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(page.title)}</title>
<style>
@page { size: A4; margin: 16mm }
body { margin: 0; font: 10pt/1.35 -apple-system, system-ui, Roboto, sans-serif; color: ${text} }
h1, h2, thead th { color: ${accent} }
h1 { margin: 0; font-size: 18pt }
h2 { margin: 14pt 0 0; font-size: 12pt; break-after: avoid }
table { width: 100%; margin: 4pt 0 10pt; border-collapse: collapse; font-variant-numeric: tabular-nums }
.even { table-layout: fixed }
tr { break-inside: avoid }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top }
thead th { border-bottom: 2px solid ${accent} }
tbody th, small, p { color: ${muted}; font-weight: normal }
small { display: block; font-size: 8pt }
p { margin: 4pt 0; font-size: 9pt }
</style></head><body>
<h1>${escaped(page.title)}</h1>
${page.subtitle ? `<p>${escaped(page.subtitle)}</p>` : ""}
${page.tables.map(tableHtml).join("\n")}
${page.notes.map((note) => `<p>${escaped(note)}</p>`).join("\n")}
</body></html>`;
}
