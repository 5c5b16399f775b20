// A search works on sets of rows, held as one bit for each row's position in its list.
import { TypedFastBitSet } from "typedfastbitset";
import { remembered } from "../collections.ts";
import type { Range } from "./query.ts";
import { noRows } from "./wordIndex.ts";

export type RowSet = TypedFastBitSet;

export interface Paging {
  limit?: number;
  offset?: number;
}

export interface Page<T> {
  items: T[];
  total: number;
}

export function isInRange<T extends number | string>(value: T | null, { min, max }: Range<T>): boolean {
  return value !== null && value >= (min ?? value) && value <= (max ?? value);
}

/** The rows that are in any of the sets. The result may be one of them, so it must not be changed. */
export function unionOf(sets: readonly RowSet[]): RowSet {
  if (sets.length === 1 && sets[0]) return sets[0];
  return sets.reduce((union, set) => union.union(set), new TypedFastBitSet());
}

export function rowsWhere<Row>(rows: readonly Row[], test: (row: Row) => boolean): RowSet {
  const found = noRows(rows.length);
  rows.forEach((row, position) => test(row) && found.add(position));
  return found;
}

/** The rows that have each value of a field, such as each country's. Rows are read when first needed. */
export class Facet<Row, Value> {
  private readonly sets = new Map<Value, RowSet>();
  private read = 0;

  constructor(
    private readonly rows: readonly Row[],
    private readonly valuesOf: (row: Row) => readonly Value[],
  ) {}

  /** Reads the rows that were added since the last call. */
  upToDate(): Map<Value, RowSet> {
    for (; this.read < this.rows.length; this.read++)
      for (const value of this.valuesOf(this.rows[this.read] as Row))
        remembered(this.sets, value, () => new TypedFastBitSet()).add(this.read);
    return this.sets;
  }

  withAny(values: readonly Value[]): RowSet {
    const sets = this.upToDate();
    return unionOf(values.flatMap((value) => sets.get(value) ?? []));
  }

  values(): Value[] {
    return [...this.upToDate().keys()];
  }

  where(test: (value: Value) => boolean): RowSet {
    return this.withAny(this.values().filter(test));
  }
}

/**
 * The positions of one page, best first. Rows in the first preferred set come before the others,
 * then each half is split by the second set, and so on. Rows that tie keep the order of their list.
 */
export function bestFirst(found: RowSet, preferred: readonly RowSet[], paging: Paging): number[] {
  const { limit = Infinity } = paging;
  let toSkip = paging.offset ?? 0;
  const page: number[] = [];

  const take = (rows: RowSet, count: number, depth: number): void => {
    if (toSkip >= count) {
      toSkip -= count;
      return;
    }
    const better = preferred[depth];
    if (!better || count === 1) {
      for (const position of rows) {
        if (page.length >= limit) break;
        if (toSkip > 0) toSkip--;
        else page.push(position);
      }
      return;
    }
    const inBetter = rows.intersection_size(better);
    if (inBetter === 0 || inBetter === count) return take(rows, count, depth + 1);
    take(rows.new_intersection(better), inBetter, depth + 1);
    if (page.length < limit) take(rows.new_difference(better), count - inBetter, depth + 1);
  };
  take(found, found.size(), 0);
  return page;
}

/** The positions of one page, in a given order of the whole list. */
export function inOrder(found: RowSet, order: readonly number[], paging: Paging): number[] {
  const { offset = 0, limit = Infinity } = paging;
  const positions: number[] = [];
  for (const position of order) {
    if (positions.length >= offset + limit) break;
    if (found.has(position)) positions.push(position);
  }
  return positions.slice(offset);
}
