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

/** A word ends at a space, which justified text leaves as a gap and does not draw. */
function firstWordWidth(line: TextRun[]): number {
  const last = line.findIndex(
    ({ text, right, size }, at) => text.endsWith(" ") || (line[at + 1]?.left ?? Infinity) > right + size / 5,
  );
  return widthOf(line.slice(0, last + 1));
}

/** A line continues the one above if it is close below, and its first word had no room up there. */
function wraps(above: TextRun[], line: TextRun[], width: number): boolean {
  const [first, previous] = [line[0], above[0]] as [TextRun, TextRun];
  if (first.y - previous.y > previous.size * PARAGRAPH_GAP) return false;
  return widthOf(above) + firstWordWidth(line) + first.size * 3 > width;
}

/** In the gazette's prose, only an indent shows that a paragraph starts under a full line. */
function isIndentedAfterStop(above: TextRun[], line: TextRun[]): boolean {
  const [first, previous] = [line[0], above[0]] as [TextRun, TextRun];
  return first.left > previous.left + first.size && /[.:] ?$/.test(above.at(-1)?.text ?? "");
}

/** The paragraphs of a cell or a stretch of page that is `width` wide, with a line break at each wrap. */
export function paragraphsOf(words: readonly Word[], width?: number): string[] {
  const lines = linesOf(words.filter((word) => !word.sideways));
  const room = width ?? Math.max(...lines.map(widthOf));
  const paragraphs: string[] = [];
  lines.forEach((line, at) => {
    const above = lines[at - 1];
    const opensProse = above && width === undefined && isIndentedAfterStop(above, line);
    if (above && !opensProse && wraps(above, line, room))
      paragraphs[paragraphs.length - 1] += `\n${textOfLine(line)}`;
    else paragraphs.push(textOfLine(line));
  });
  const sideways = groupBy(
    words.flatMap((word) => word.sideways ?? []),
    (word) => word.turn,
  );
  return [...paragraphs, ...[...sideways.values()].flatMap((drawn) => paragraphsOf(drawn.map(runOf)))];
}
