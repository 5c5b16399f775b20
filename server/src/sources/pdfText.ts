import { groupBy } from "@destinos/core";
import { drawnPages, WORD_GAP, type DrawnPage, type DrawnWord } from "./pdfDrawing.ts";

/** A run of text. `y` is its baseline, and grows down the page as the text is read, however the page is turned. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

/** Runs further apart than this share of the font's size are in different columns. */
const COLUMN_GAP = 0.45;

/** Where a point of the page lies for someone who has turned the page to read text set at `turn`. */
export function seenAt(turn: number, x: number, y: number): [across: number, down: number] {
  const [cos, sin] = [[1, 0, -1, 0][turn] as number, [0, 1, 0, -1][turn] as number];
  return [x * cos + y * sin, x * sin - y * cos];
}

export function runOf({ text, x, y, width, size, turn }: DrawnWord): TextRun {
  const [left, down] = seenAt(turn, x, y);
  return { text, left, right: left + width, y: down, size };
}

/** The direction in which most of the text runs. */
export function mainTurn(words: readonly DrawnWord[]): number {
  const turns = [...groupBy(words, (word) => word.turn)].sort(([, a], [, b]) => b.length - a.length);
  return turns[0]?.[0] ?? 0;
}

/** Groups runs by baseline, top to bottom and left to right. */
export function linesOf<T extends TextRun>(runs: readonly T[]): T[][] {
  const lines: T[][] = [];
  for (const run of [...runs].sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line?.[0] && run.y - line[0].y < Math.max(run.size, line[0].size) * 0.45) line.push(run);
    else lines.push([run]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** Joins a line's words into one run, or into a run for each column. */
export function joinRuns(line: readonly TextRun[], maxGap = COLUMN_GAP): TextRun[] {
  const joined: TextRun[] = [];
  line.forEach((run, at) => {
    const [last, before] = [joined.at(-1), line[at - 1]];
    // Some programs make bold type by drawing a word twice.
    if (before?.text === run.text && run.left - before.left < run.size * 0.1) return;
    const gap = last ? (run.left - last.right) / run.size : Infinity;
    if (!last || gap > maxGap) return void joined.push({ ...run });
    last.text += gap > WORD_GAP && !last.text.endsWith(" ") ? ` ${run.text}` : run.text;
    last.right = run.right;
  });
  return joined.map((run) => ({ ...run, text: run.text.trim() }));
}

export function textOfLine(line: readonly TextRun[]): string {
  return joinRuns(line, Infinity)[0]?.text ?? "";
}

export function plainLines(runs: readonly TextRun[]): string[] {
  return linesOf(runs).map(textOfLine);
}

function mainText({ words }: DrawnPage): TextRun[] {
  const turn = mainTurn(words);
  return words.filter((word) => word.turn === turn).map(runOf);
}

/** The words of each page, without those set in another direction. */
export async function pdfPages(bytes: Buffer): Promise<TextRun[][]> {
  return (await drawnPages(bytes)).map(mainText);
}
