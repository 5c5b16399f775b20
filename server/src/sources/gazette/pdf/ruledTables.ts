// Finds a page's tables from the lines that are drawn around their cells.
import { distinct } from "@destinos/core";
import type { Cell } from "../layout.ts";
import type { Word } from "./paragraphs.ts";

/** A straight line: where it stands on one axis, and how far it runs on the other. */
export interface Rule {
  at: number;
  from: number;
  to: number;
}

export interface Rules {
  across: Rule[];
  down: Rule[];
}

export interface Frame extends Rules {
  top: number;
  bottom: number;
}

export interface WordCell extends Omit<Cell, "paragraphs"> {
  words: Word[];
}

/** Lines closer than this, in points, are one line, as the two sides of a double border are. */
const SLACK = 3.2;
/** More lines than this are a drawing, not a table. */
const MAX_LINES = 400;

/** Joins stretches that touch or overlap. */
function joinStretches(rules: readonly Rule[]): Rule[] {
  const joined: Rule[] = [];
  for (const rule of rules.toSorted((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && rule.from <= last.to + SLACK) last.to = Math.max(last.to, rule.to);
    else joined.push({ ...rule });
  }
  return joined;
}

/** Programs draw a line a cell at a time, and not quite straight. This gives each position its whole lines. */
function linesAt(rules: readonly Rule[]): Map<number, Rule[]> {
  const lines = new Map<number, Rule[]>();
  let position = -Infinity;
  for (const rule of rules.toSorted((a, b) => a.at - b.at)) {
    if (rule.at - position > SLACK) lines.set((position = rule.at), []);
    lines.get(position)?.push(rule);
  }
  return new Map([...lines].map(([at, stretches]) => [at, joinStretches(stretches)]));
}

/** A table reaches as far up and down as its column lines do. */
export function framesOf({ across, down }: Rules): Frame[] {
  return joinStretches(down).flatMap(({ from: top, to: bottom }) => {
    const frame = {
      top,
      bottom,
      across: across.filter(({ at }) => at > top - SLACK && at < bottom + SLACK),
      down: down.filter(({ from }) => from >= top && from <= bottom),
    };
    return linesAt(frame.down).size > MAX_LINES || linesAt(frame.across).size > MAX_LINES ? [] : frame;
  });
}

/** A word is where the middle of its letters is, a little above their baseline. */
export const middleOf = (word: Word): number => word.y - word.size / 3;

/** The rows of a table. Neighbouring boxes with no line between them are one cell. */
export function cellsIn({ top, bottom, across, down }: Frame, words: readonly Word[]): WordCell[][] {
  // Many tables draw no outer border.
  const ends = [...across.flatMap(({ from, to }) => [from, to]), ...words.flatMap((w) => [w.left, w.right])];
  const sides = [ends.reduce((a, b) => Math.min(a, b)), ends.reduce((a, b) => Math.max(a, b))];
  const columnLines = [...linesAt([...down, ...sides.map((at) => ({ at, from: top, to: bottom }))])];
  const rowLines = [...linesAt([...across, ...[top, bottom].map((at) => ({ at, from: 0, to: 0 }))])];

  const rows: WordCell[][] = [];
  rowLines.slice(0, -1).forEach(([y, linesAbove], at) => {
    const nextY = rowLines[at + 1]?.[0] ?? bottom;
    const middle = (y + nextY) / 2;
    const edges = columnLines.flatMap(([x, lines]) =>
      lines.some(({ from, to }) => from <= middle && middle <= to) ? x : [],
    );
    const above = rows.at(-1) ?? [];
    const row = edges.slice(1).map((right, column): WordCell => {
      const left = edges[column] as number;
      // An underline falls short of the cell's sides, and parts nothing.
      const parted = linesAbove.some(({ from, to }) => from <= left + SLACK && to >= right - SLACK);
      const same = parted ? undefined : above.find((cell) => cell.left === left && cell.right === right);
      return same ?? { left, right, words: [] };
    });
    for (const word of words) {
      if (middleOf(word) < y || middleOf(word) >= nextY) continue;
      (row.find(({ right }) => (word.left + word.right) / 2 < right) ?? row.at(-1))?.words.push(word);
    }
    if (distinct([...above, ...row]).length > above.length) rows.push(row);
  });
  return rows;
}
