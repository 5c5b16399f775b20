// Some annexes draw no lines between their rows, and a few draw none at all. This works out where they would be.
import { distinct, LINKING_WORDS, phraseOf } from "@destinos/core";
import { joinRuns, linesOf, type TextRun } from "../../pdfText.ts";
import { isHeaderRow, isLabel } from "../annex/labels.ts";
import { isUnfinished, namesPost, namesUnit } from "../annex/phrases.ts";
import { amountsIn, codesIn, holdsFigure, readLevel } from "../annex/values.ts";
import { isAnnexTitle } from "../layout.ts";
import type { Word } from "./paragraphs.ts";
import { middleOf, type Frame, type Rule, type WordCell } from "./ruledTables.ts";

const GROUP_LABEL = /^(adscripcion|puestos? (adjudicados?|de (procedencia|cese))|datos personales.*)$/;

const wholeLines = (words: Word[]): TextRun[] => linesOf(words).flatMap((line) => joinRuns(line, Infinity));

/** Each post has one level, so several levels in a cell, each with an amount, number or code, are several rows. */
function levelMarks(cells: TextRun[][]): TextRun[] {
  const tells = (lines: TextRun[], levels: TextRun[]): boolean =>
    lines.filter(({ text }) => amountsIn(text).length + codesIn(text).length > 0).length >= levels.length ||
    (lines === cells.find((cell) => cell.length > 0) &&
      lines.filter(({ text }) => /^\d+\.?$/.test(text)).length === levels.length);
  const marks = cells.find(
    (levels) =>
      levels.length > 0 &&
      levels.every(({ text }) => (readLevel(text) ?? 0) >= 10) &&
      cells.some((lines) => lines !== levels && tells(lines, levels)),
  );
  return marks ?? [];
}

/** The blank strip that parts two rows: the one just above `next`, unless a strip further up is clearly wider. */
function stripAbove(next: TextRun, previous: TextRun, lines: TextRun[]): number {
  const baselines = lines
    .map(({ y }) => y)
    .filter((y) => y >= previous.y && y <= next.y + next.size / 2)
    .sort((a, b) => a - b);
  const strips = baselines
    .slice(1)
    .map((y, at) => ({ y, height: y - (baselines[at] as number) }))
    .filter(({ height }) => height > next.size / 2);
  const widest = strips.reduce((a, b) => (b.height > a.height ? b : a), { y: next.y, height: 0 });
  const last = strips.at(-1) ?? widest;
  const chosen = last.height > next.size * 1.7 || last.height > widest.height * 0.9 ? last : widest;
  return chosen.y - next.size * 0.75;
}

/** The heights of the lines that would part a table's rows, where several share a box. */
export function missingRowLines(rows: WordCell[][]): number[] {
  const boxes = rows
    .map((row) => row.map((cell) => wholeLines(cell.words)))
    .map((cells) => ({ cells, marks: levelMarks(cells) }))
    .filter(({ marks }) => marks.length > 0);
  return boxes.flatMap(({ cells, marks }) =>
    marks.length > 1 || boxes.length === 1 ? rowLinesIn(cells, marks) : [],
  );
}

function rowLinesIn(cells: TextRun[][], marks: TextRun[]): number[] {
  const titles = (lines: TextRun[]): number => lines.filter(({ text }) => namesPost(text)).length;
  const posts = cells.reduce((most, lines) => (titles(lines) > titles(most) ? lines : most), []);
  const units = posts.filter(({ text }, at) => namesUnit(text) && !isUnfinished(posts[at - 1]?.text ?? ""));
  /** The first unit named after the post whose level is `mark`. */
  const unitAfter = (mark: TextRun, limit: number): TextRun | undefined => {
    const post = posts.find(
      ({ text, y }) => y > mark.y - mark.size * 1.5 && y < limit - mark.size && namesPost(text),
    );
    return units.find(({ y }) => y > Math.max((post ?? mark).y, mark.y) + 1 && y < limit);
  };

  // A unit is the heading of the next row, unless this annex names each unit close under its post.
  const last = unitAfter(marks.at(-1) as TextRun, Infinity);
  const isNear = (line: TextRun): boolean =>
    !!last && line.y > last.y - last.size * 1.6 && (line.y < last.y || !posts.includes(line));
  const unitsFollowPosts = cells.flat().some(isNear);
  const lines = marks.slice(1).map((mark, at) => {
    const previous = marks[at] as TextRun;
    return stripAbove(
      (unitsFollowPosts ? undefined : unitAfter(previous, mark.y)) ?? mark,
      previous,
      cells.flat(),
    );
  });
  return last && !unitsFollowPosts ? [...lines, last.y - last.size * 0.75] : lines;
}

/** The middle of the widest strip between `from` and `to` that the fewest runs cross. */
function gutter(from: number, to: number, runs: TextRun[]): number {
  const edges = [from, to, ...runs.flatMap(({ left, right }) => [left, right])]
    .filter((x) => x >= from && x <= to)
    .sort((a, b) => a - b);
  const strips = edges.slice(1).map((right, at) => {
    const middle = (right + (edges[at] as number)) / 2;
    const crossings = runs.filter((run) => run.left <= middle && middle <= run.right).length;
    return { middle, crossings, width: right - middle };
  });
  return strips.sort((a, b) => a.crossings - b.crossings || b.width - a.width)[0]?.middle ?? from;
}

/** Labels that stand above one another head one column. */
function guttersUnder(labels: TextRun[], body: TextRun[]): number[] {
  const gutters: number[] = [];
  let end: number | undefined;
  for (const { left, right } of labels.toSorted((a, b) => a.left - b.left)) {
    if (end !== undefined && left > end) gutters.push(gutter(end, left, body));
    end = Math.max(end ?? right, right);
  }
  return gutters;
}

/** The first and last lines of a header, which may take several. */
function headerLines(lines: TextRun[][]): [first: number, end: number] | null {
  // The wide spaces of justified prose can also part a few label words from the rest.
  const isMostlyLabels = (texts: string[]): boolean =>
    texts.length > 2 && texts.filter(isLabel).length * 2 > texts.length;
  const main = lines
    .map((line) => line.map(({ text }) => text))
    .findIndex((texts) => isMostlyLabels(texts) && isHeaderRow(texts));
  const joins = (at: number, neighbour: number): boolean => {
    const [line, near] = [lines[at], lines[neighbour]?.[0]];
    if (!line?.[0] || !near || Math.abs(line[0].y - near.y) > near.size * 1.7) return false;
    // A narrow label may have a line that says only "de".
    const hasLabel = line.some(({ text }) => isLabel(text) || LINKING_WORDS.has(phraseOf(text)));
    return hasLabel && !line.some(({ text }) => holdsFigure(text));
  };
  if (main < 0) return null;
  let [first, last] = [main, main];
  while (joins(first - 1, first)) first--;
  while (joins(last + 1, last)) last++;
  return [first, last + 1];
}

const crosses = ({ left, right }: TextRun, columns: number[]): boolean =>
  columns.some((x) => left < x && x < right);

/** The top and bottom of each unit's name that has a line to itself and runs across columns. */
function headingBands(lines: TextRun[][], columns: number[]): [top: number, bottom: number][] {
  return lines.flatMap(([run, other]) => {
    if (!run || other || !namesUnit(run.text) || !crosses(run, columns)) return [];
    return [[run.y - run.size * 0.9, run.y + run.size * 0.3]];
  });
}

/**
 * A table with no column lines: its frame, and its text in runs that no column line may cut.
 * A page with no header goes on with the columns of the page before.
 */
export function unruledTable(
  words: Word[],
  across: Rule[],
  before: Frame | undefined,
): { frame: Frame; runs: TextRun[]; isCrowded: boolean } | null {
  const lines = linesOf(words).map((line) => joinRuns(line));
  const [first, bodyStart] = headerLines(lines) ?? [0, 0];
  const header = lines.slice(first, bodyStart).flat();
  const groups = header
    .filter(({ text }) => GROUP_LABEL.test(phraseOf(text)))
    .sort((a, b) => a.left - b.left);
  // Nothing shows which columns a grouping label covers, so an award is safe only if its own post comes first.
  if (groups.some(({ text }) => /^puesto/i.test(text)) && !/adjudicado/i.test(groups[0]?.text ?? ""))
    return null;
  const labels = header.filter((run) => !groups.includes(run));

  const rest = lines.slice(bodyStart);
  const end = rest.findIndex(
    ([run, other]) => run && !other && (isAnnexTitle(run.text) || run.text.length > 100),
  );
  const bodyLines = rest.slice(0, end < 0 ? undefined : end);
  const body = bodyLines.flat();
  const columns =
    labels.length > 0 ? guttersUnder(labels, body) : distinct(before?.down.map(({ at }) => at) ?? []);
  if (columns.length === 0 || !body[0] || (labels.length === 0 && !body.some(({ text }) => readLevel(text))))
    return null;

  const heights = [...header, ...body].map(middleOf);
  const [top, bottom] = [Math.min(...heights) - 3, Math.max(...heights) + 3];
  const underHeader = Math.max(top, ...header.map(({ y }) => y));
  const bands = headingBands(bodyLines, columns);
  const drawn = across.map(({ at }) => at).filter((y) => y > underHeader && y < bottom);
  const rowLines = [underHeader, ...drawn, ...bands.flat()];
  // The column lines stop above each heading, and go on below it.
  const starts = [top, ...bands.map(([, under]) => under)];
  const stretches = starts.map((from, at) => ({ from, to: bands[at]?.[0] ?? bottom }));
  const [from, to] = [
    Math.min(...words.map(({ left }) => left)),
    Math.max(...words.map(({ right }) => right)),
  ];
  const frame = {
    top,
    bottom,
    across: rowLines.map((at) => ({ at, from, to })),
    down: columns.flatMap((at) => stretches.map((stretch) => ({ at, ...stretch }))),
  };
  const isCrowded = bodyLines.some((line) => line.length > 1 && line.some((run) => crosses(run, columns)));
  return { frame, runs: [...labels, ...body], isCrowded };
}
