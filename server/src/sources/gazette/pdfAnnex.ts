import { phraseOf } from "@destinos/core";
import { linesOf, plainLines, type TextRun } from "../pdfText.ts";
import { readHeader, roleOf } from "./annexColumns.ts";
import type { Block, Grid } from "./layout.ts";
import { codeIn, namesUnit, readLevel } from "./postText.ts";

interface Column {
  label: string;
  left: number;
  right: number;
}

interface Paragraph {
  text: string;
  top: number;
  bottom: number;
}

const SPANNING = /^(adscripcion|puesto (adjudicado|de (procedencia|cese))|datos personales.*)$/;
const centre = ({ left, right }: Column | TextRun): number => (left + right) / 2;

/** The header is the text around the word "Nivel". Labels that stand above one another make one column. */
function findColumns(runs: TextRun[]): { columns: Column[]; bottom: number } | null {
  const level = runs.find(
    (run) => run.text.length < 12 && roleOf(run.text) === "level" && !/\d/.test(run.text),
  );
  const firstFigure =
    level &&
    runs.find(
      (run) =>
        run.y > level.y && readLevel(run.text) && Math.abs(centre(run) - centre(level)) < level.size * 3,
    );
  if (!level || !firstFigure) return null;
  const near = runs.filter(
    (run) =>
      Math.abs(run.y - level.y) < level.size * 1.7 &&
      run.y < firstFigure.y - level.size &&
      !namesUnit(run.text.replace(/^(centro directivo|unidad|ministerio,).*/i, "")) &&
      !/^anexo/i.test(run.text),
  );

  // Without its grouping row, a table is only safe to read when the awarded post comes first.
  const groups = runs
    .filter(
      (run) =>
        run.y < firstFigure.y &&
        /^(puesto|datos)/.test(phraseOf(run.text)) &&
        SPANNING.test(phraseOf(run.text)),
    )
    .sort((a, b) => a.left - b.left);
  if (groups[0] && !/adjudicado/i.test(groups[0].text)) return null;

  const columns: (Column & { runs: TextRun[] })[] = [];
  for (const run of near
    .filter(({ text }) => !SPANNING.test(phraseOf(text)))
    .sort((a, b) => a.left - b.left)) {
    const last = columns.at(-1);
    if (last && run.left < last.right)
      Object.assign(last, { right: Math.max(last.right, run.right), runs: [...last.runs, run] });
    else columns.push({ label: "", left: run.left, right: run.right, runs: [run] });
  }
  return {
    columns: columns.map((column) => ({ ...column, label: plainLines(column.runs).join(" ") })),
    bottom: Math.max(...near.map((run) => run.y)),
  };
}

/** The column under which a run stands. Words never belong to a column of numbers. */
function columnOf(run: TextRun, columns: Column[]): number {
  const distance = (column: Column): number => {
    const numeric = ["order", "level", "allowance", "code"].includes(roleOf(column.label) ?? "");
    if (numeric && /\p{L}{3}/u.test(run.text.replace(/euros?/i, ""))) return Infinity;
    if (roleOf(column.label) === "groups" && run.text.length > 8) return Infinity;
    return Math.max(column.left - run.right, run.left - column.right);
  };
  const distances = columns.map(distance);
  return distances.indexOf(Math.min(...distances));
}

/** Joins a column's wrapped lines. A full stop, a post code, a gap or a unit's name starts a new paragraph. */
function paragraphsOf(runs: TextRun[], anchors: number[]): Paragraph[] {
  const width = Math.max(...runs.map((run) => run.right)) - Math.min(...runs.map((run) => run.left));
  const paragraphs: (Paragraph & { open: boolean })[] = [];
  for (const line of linesOf(runs)) {
    const [{ y, size, left }, text] = [line[0] as TextRun, line.map((run) => run.text).join(" ")];
    const last = paragraphs.at(-1);
    const startsRow =
      last &&
      anchors.some((anchor) => Math.abs(anchor - y) < size / 2) &&
      (namesUnit(last.text) ||
        anchors.some((anchor) => anchor > last.top - size / 2 && anchor < y - size / 2));
    if (last?.open && y - last.bottom < size * 1.6 && !startsRow && !namesUnit(text))
      Object.assign(last, { text: `${last.text} ${text}`, bottom: y });
    else paragraphs.push({ text, top: y, bottom: y, open: true });
    const wraps = (line.at(-1)?.right ?? 0) - left > width * 0.5 || /[,/-]$|\b(de|del|en|la|y)$/i.test(text);
    Object.assign(paragraphs.at(-1) ?? {}, { open: wraps && !codeIn(text) && !/\.$/.test(text) });
  }
  return paragraphs;
}

function gridOf(body: TextRun[], columns: Column[]): Grid | null {
  const labels = columns.map(({ label }) => [label]);
  const { level, post } = readHeader([labels])?.columns ?? {};
  if (level === undefined || post === undefined) return null;
  const byColumn = columns.map((_, at) => body.filter((run) => columnOf(run, columns) === at));
  // Each post has one level, so the levels mark the rows.
  const marks = (byColumn[level] ?? []).filter((run) => readLevel(run.text));
  const anchors = marks.map((run) => run.y);
  if (!marks[0]) return null;
  const slack = marks[0].size / 2;
  const rows: Grid = anchors.map(() => columns.map(() => []));
  const distanceTo = (y: number, { top, bottom }: Paragraph): number => Math.max(top - y, y - bottom, 0);

  byColumn.forEach((runs, at) => {
    const paragraphs = paragraphsOf(runs, anchors);
    if (at === post) {
      // A row takes the headings above it, down to the paragraph with its code or the one level with its figures.
      let next = 0;
      anchors.forEach((y, row) => {
        const ahead = paragraphs
          .slice(next)
          .filter(({ top }) => top < (anchors[row + 1] ?? Infinity) - slack);
        const coded = ahead.findIndex(({ text }) => codeIn(text));
        const end =
          coded >= 0
            ? coded
            : ahead.findIndex((paragraph) => paragraph.bottom > y - slack && !namesUnit(paragraph.text));
        rows[row]?.[at]?.push(...ahead.slice(0, end + 1).map(({ text }) => text));
        next += end + 1;
      });
      return;
    }
    for (const paragraph of paragraphs) {
      const distances = anchors.map((y) => distanceTo(y, paragraph));
      const nearest = Math.min(...distances);
      if (nearest < slack * 3) rows[distances.indexOf(nearest)]?.[at]?.push(paragraph.text);
    }
  });
  return [labels, ...rows];
}

/** Rebuilds the tables of a PDF from where its text stands. A page with no header continues the table before it. */
export function pdfBlocks(pages: TextRun[][]): Block[] {
  let columns: Column[] | undefined;
  return pages.flatMap((runs): Block[] => {
    const header = findColumns(runs);
    if (header || runs.some((run) => /^anexo/i.test(run.text))) columns = header?.columns;
    const bottom = header?.bottom ?? -Infinity;
    const grid =
      columns &&
      gridOf(
        runs.filter((run) => run.y > bottom),
        columns,
      );
    if (grid) return [...plainLines(runs.filter((run) => run.y <= bottom)), grid];
    return plainLines(runs)
      .join("\n")
      .split(/(?<=[.:])\n/)
      .map((paragraph) => paragraph.replaceAll("\n", " "));
  });
}
