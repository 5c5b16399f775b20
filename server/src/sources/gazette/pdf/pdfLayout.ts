import { groupBy, remembered } from "@destinos/core";
import { spelledDays } from "../../../domain/calendar.ts";
import { drawnPages, type DrawnPage, type DrawnWord } from "../../pdfDrawing.ts";
import { linesOf, mainTurn, runOf, seenAt, textOfLine } from "../../pdfText.ts";
import { isLabel } from "../annex/labels.ts";
import { joinLines } from "../annex/phrases.ts";
import {
  isAnnexTitle,
  isGrid,
  isText,
  BLANK_PAGE,
  CROWDED_TABLE,
  type Block,
  type Cell,
  type Grid,
  type Layout,
} from "../layout.ts";
import { missingRowLines, unruledTable } from "./missingRules.ts";
import { paragraphsOf, type Word } from "./paragraphs.ts";
import { cellsIn, framesOf, middleOf, type Frame, type Rules, type WordCell } from "./ruledTables.ts";

const RUNNING_HEAD = /^Núm\. \d+ (.{10,50}) Sec\. .{1,30}Pág\. \d+$/;
const MARGIN_NOTE =
  /^(BOLETÍN OFICIAL DEL ESTADO$|cve: ?BOE|Verificable en http|https?:\/\/www\.boe\.es BOLET)/;
/** How far the gazette's running head, with its rules, reaches below its last baseline. */
const HEAD_DEPTH = 10;

/** A page without what the gazette prints on every page, and the date that its running head gives. */
function withoutFurniture({ words, rules }: DrawnPage): DrawnPage & { date?: string } {
  const lines = [...groupBy(words, (word) => word.turn).values()]
    .flatMap((turned) => linesOf(turned.map((word) => ({ ...runOf(word), word }))))
    .map((line) => ({ text: textOfLine(line), words: line.map(({ word }) => word) }));
  const head = lines.find(({ text }) => RUNNING_HEAD.test(text));
  const ceiling = (head?.words[0]?.y ?? Infinity) - HEAD_DEPTH;
  return {
    words: lines.flatMap((line) => (line === head || MARGIN_NOTE.test(line.text) ? [] : line.words)),
    rules: rules.filter(([, bottom]) => bottom < ceiling),
    date: head?.text,
  };
}

function wordAt(turn: number, word: DrawnWord): Word {
  if (word.turn === turn) return runOf(word);
  // Only its middle matters here, which puts it in a cell.
  const run = runOf(word);
  const [x, y] = seenAt(word.turn, (run.left + run.right) / 2, middleOf(run));
  const [across, down] = seenAt(turn, x, y);
  return { ...run, left: across, right: across, y: down + run.size / 3, sideways: word };
}

/** The page as it is seen when turned so that most of its text reads across. */
function turned(page: DrawnPage): { words: Word[]; rules: Rules } {
  // On a page with few rows, labels set on their side may outnumber the other words.
  const isMixed = page.words.some(({ turn }) => turn !== page.words[0]?.turn);
  const turn = mainTurn(
    isMixed ? page.words.filter(({ text }) => text.length > 4 && !isLabel(text)) : page.words,
  );
  const rules: Rules = { across: [], down: [] };
  for (const [left, bottom, right, top] of page.rules) {
    const [[x1, y1], [x2, y2]] = [seenAt(turn, left, bottom), seenAt(turn, right, top)];
    if (Math.abs(x2 - x1) > Math.abs(y2 - y1))
      rules.across.push({ at: (y1 + y2) / 2, from: Math.min(x1, x2), to: Math.max(x1, x2) });
    else rules.down.push({ at: (x1 + x2) / 2, from: Math.min(y1, y2), to: Math.max(y1, y2) });
  }
  return { words: page.words.map((word) => wordAt(turn, word)), rules };
}

function gridIn(frame: Frame, words: Word[]): Grid {
  let rows = cellsIn(frame, words);
  const [from, to] = [rows[0]?.[0]?.left ?? 0, rows[0]?.at(-1)?.right ?? 0];
  const missing = missingRowLines(rows).map((at) => ({ at, from, to }));
  if (missing.length > 0) rows = cellsIn({ ...frame, across: [...frame.across, ...missing] }, words);
  const cells = new Map<WordCell, Cell>();
  const cellOf = ({ left, right, words: inside }: WordCell): Cell => ({
    left,
    right,
    paragraphs: paragraphsOf(inside, right - left),
  });
  return rows.map((row) => row.map((cell) => remembered(cells, cell, () => cellOf(cell))));
}

const between = (words: Word[], top: number, bottom: number): Word[] =>
  words.filter((word) => middleOf(word) >= top && middleOf(word) < bottom);

const proseOf = (words: Word[]): string[] => paragraphsOf(words).map((text) => joinLines(text.split("\n")));

/** Rebuilds a PDF's paragraphs and tables from where its text and lines are drawn. */
export async function pdfLayout(bytes: Buffer): Promise<Layout> {
  const pages = (await drawnPages(bytes)).map(withoutFurniture);
  const blocks: Block[] = [];
  let lastUnruled: Frame | undefined;

  for (const { words, rules } of pages.map(turned)) {
    const ruled = framesOf(rules)
      .map((frame) => ({ frame, runs: between(words, frame.top, frame.bottom) }))
      .filter(
        ({ frame, runs }) => frame.down.some(({ at }) => standsBetween(at, runs)) || frame.down.length > 4,
      )
      .filter(({ runs }) => runs.length > 0);
    const unruled = ruled.length > 0 ? null : unruledTable(words, rules.across, lastUnruled);
    lastUnruled = unruled?.frame;

    const found: Block[] = [];
    let y = -Infinity;
    for (const { frame, runs } of unruled ? [unruled] : ruled) {
      found.push(...proseOf(between(words, y, frame.top)), gridIn(frame, runs));
      y = frame.bottom;
    }
    if (unruled?.isCrowded) found.push(CROWDED_TABLE);
    found.push(...proseOf(between(words, y, Infinity)));
    if (found.every(isAnnexTitle)) found.push(BLANK_PAGE);

    const last = blocks.at(-1);
    const [first] = found;
    const runsOn = isText(last) && last.length > 60 && !/[.:]$/.test(last) && !found.some(isGrid);
    if (runsOn && isText(first) && !isAnnexTitle(first))
      found[0] = joinLines([blocks.pop() as string, first]);
    blocks.push(...found);
  }
  return { blocks, publishedOn: spelledDays(pages[0]?.date ?? "")[0] ?? null };
}

/** False for the sides of a box drawn around prose, or around a table that has no column lines. */
function standsBetween(x: number, words: Word[]): boolean {
  return words.some(({ right }) => right <= x) && words.some(({ left }) => left >= x);
}
