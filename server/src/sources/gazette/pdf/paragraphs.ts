import { groupBy } from "@destinos/core";
import type { DrawnWord } from "../../pdfDrawing.ts";
import { linesOf, runOf, textOfLine, type TextRun } from "../../pdfText.ts";

/** A word as the page's reader sees it. One set in another direction, as narrow headers are, keeps its drawing. */
export interface Word extends TextRun {
  sideways?: DrawnWord;
}

/** Baselines further apart than this many font sizes are in different paragraphs. */
const PARAGRAPH_GAP = 1.65;

const widthOf = (line: TextRun[]): number => (line.at(-1)?.right ?? 0) - (line[0]?.left ?? 0);

/** A line continues the one above if it is close below, and its first word had no room up there. */
function wraps(above: TextRun[], line: TextRun[], width: number): boolean {
  const [first, previous] = [line[0], above[0]] as [TextRun, TextRun];
  if (first.y - previous.y > previous.size * PARAGRAPH_GAP) return false;
  const firstWordEnd = line.find((run, at) => run.text.endsWith(" ") || at === line.length - 1)?.right ?? 0;
  return widthOf(above) + (firstWordEnd - first.left) + first.size * 3 > width;
}

/** The paragraphs of a cell or a stretch of page that is `width` wide, with a line break at each wrap. */
export function paragraphsOf(words: readonly Word[], width?: number): string[] {
  const lines = linesOf(words.filter((word) => !word.sideways));
  const room = width ?? Math.max(...lines.map(widthOf));
  const paragraphs: string[] = [];
  lines.forEach((line, at) => {
    const above = lines[at - 1];
    if (above && wraps(above, line, room)) paragraphs[paragraphs.length - 1] += `\n${textOfLine(line)}`;
    else paragraphs.push(textOfLine(line));
  });
  const sideways = groupBy(
    words.flatMap((word) => word.sideways ?? []),
    (word) => word.turn,
  );
  return [...paragraphs, ...[...sideways.values()].flatMap((drawn) => paragraphsOf(drawn.map(runOf)))];
}
