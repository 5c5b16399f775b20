// Draws invented annexes as the gazette's PDFs do, for the reader's tests.
import { degrees, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from "pdf-lib";

export interface PdfStyle {
  sideways?: boolean;
  /** Which of the table's lines are drawn. */
  lines?: "all" | "columns" | "none";
  /** Text in the middle of its row, or else at the top. */
  centred?: boolean;
  /** Labels turned on their side. */
  narrowLabels?: boolean;
  repeatsHeader?: boolean;
  /** Lines of text to a page. A row that does not fit is cut, and goes on overleaf. */
  pageLines?: number;
  /** The most that a column may take, in points. */
  maxWidth?: number;
}

const SIZE = 7;
const LEADING = 8.4;
const PADDING = 3;
const SIDE = 1400;
const MARGIN = 40;

function wrapped(text: string, width: number, font: PDFFont): string[] {
  return text.split("\n").flatMap((paragraph) =>
    paragraph.split(" ").reduce<string[]>((lines, word) => {
      const longer = `${lines.at(-1)} ${word}`;
      const fits = lines.length > 0 && font.widthOfTextAtSize(longer, SIZE) <= width;
      return fits ? [...lines.slice(0, -1), longer] : [...lines, word];
    }, []),
  );
}

/** A table whose first row is its header. A line break in a cell starts a paragraph. */
export async function tablePdf([header = [], ...body]: string[][], style: PdfStyle = {}): Promise<Buffer> {
  const {
    sideways,
    lines = "all",
    centred,
    narrowLabels,
    repeatsHeader,
    pageLines = 100,
    maxWidth = 130,
  } = style;
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const widest = (texts: string[]): number =>
    Math.max(...texts.map((text) => font.widthOfTextAtSize(text, SIZE)));
  const widths = header.map((label, at) => {
    const texts = [narrowLabels ? "MM" : label, ...body.flatMap((row) => row[at]?.split("\n") ?? [])];
    return Math.max(Math.min(widest(texts), maxWidth), widest(texts.flatMap((text) => text.split(" ")))) + 1;
  });
  const edges = widths.reduce(
    (found, width) => [...found, (found.at(-1) ?? 0) + width + 2 * PADDING],
    [MARGIN],
  );
  const point = (x: number, y: number): { x: number; y: number } =>
    sideways ? { x: y, y: x } : { x, y: SIDE - y };

  let page: PDFPage;
  let [y, room] = [0, 0];
  const write = (text: string, x: number, down: number, turn = 0): void =>
    page.drawText(text, { font, size: SIZE, ...point(x, down), rotate: degrees(turn + (sideways ? 90 : 0)) });
  const rule = (x1: number, y1: number, x2: number, y2: number): void =>
    page.drawLine({ start: point(x1, y1), end: point(x2, y2), thickness: 0.5 });
  const ruleAcross = (): void => rule(MARGIN, y, edges.at(-1) ?? 0, y);

  function drawRow(cells: string[][], isHeader = false): void {
    const turned = isHeader && narrowLabels;
    const tallest = Math.max(...cells.map((cell) => cell.length));
    const height = (turned ? widest(header) : tallest * LEADING) + 2 * PADDING;
    cells.forEach((cell, at) => {
      const x = (edges[at] ?? 0) + PADDING;
      const top = y + PADDING + SIZE + (centred ? ((tallest - cell.length) * LEADING) / 2 : 0);
      if (turned) write(header[at] ?? "", x + SIZE, y + height - PADDING, 90);
      else cell.forEach((text, line) => write(text, x, top + line * LEADING));
    });
    if (lines !== "none") for (const x of edges) rule(x, y, x, y + height);
    y += height;
    if (lines === "all" || (lines === "columns" && isHeader)) ruleAcross();
  }

  const linesOf = (row: string[]): string[][] => row.map((text, at) => wrapped(text, widths[at] ?? 0, font));
  function newPage(): void {
    page = pdf.addPage([SIDE, SIDE]);
    [y, room] = [MARGIN + 30, pageLines];
    const isFirst = pdf.getPageCount() === 1;
    if (isFirst) write("ANEXO I", 300, MARGIN);
    if (lines !== "none") ruleAcross();
    if (isFirst || repeatsHeader) drawRow(linesOf(header), true);
  }

  for (let cells of body.map(linesOf)) {
    const tallest = (): number => Math.max(...cells.map((cell) => cell.length));
    // Only a post's row is cut, and only where its text starts at the top.
    const canCut = !centred && lines === "all" && cells.filter(([first]) => first).length > 1;
    if (room <= 0 || (!canCut && tallest() > room)) newPage();
    while (canCut && tallest() > room) {
      drawRow(cells.map((cell) => cell.slice(0, room)));
      cells = cells.map((cell) => cell.slice(room));
      newPage();
    }
    drawRow(cells);
    room -= tallest();
  }
  return Buffer.from(await pdf.save());
}

/** Pages of bare text. Each line gives its texts by how far from the left they start, in points. */
export async function linesPdf(pagesOfLines: Record<number, string>[][], turned = false): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const lines of pagesOfLines) {
    const page = pdf.addPage([840, 840]);
    lines.forEach((line, row) =>
      Object.entries(line).forEach(([x, text]) => {
        const [along, down] = [Number(x), 60 + row * 12];
        page.drawText(text, {
          font,
          size: 8,
          ...(turned ? { x: down, y: along, rotate: degrees(90) } : { x: along, y: 840 - down }),
        });
      }),
    );
  }
  return Buffer.from(await pdf.save());
}
