import { LINKING_WORDS, wordsOf } from "../text.ts";
import type { Criterion, Query } from "./query.ts";
import { bestFirst, Facet, unionOf, type Page, type Paging, type RowSet } from "./rowSets.ts";
import { noRows, WordIndex } from "./wordIndex.ts";
import { stemOf } from "./words.ts";

export interface SearchOptions {
  /** The day in Madrid, which decides what is open. */
  today: string;
  /** Whether a typed group or level applies. Without GO, it comes back in the query's `locked`. */
  go?: boolean;
}

/** A page, and how the filter's `q` was read. */
export interface Results<Row> extends Page<Row> {
  query?: Query;
}

export function needsGo({ type }: Criterion): boolean {
  return type === "group" || type === "level";
}

/** Moves the conditions that need GO to `locked`. */
function withoutGo(query: Query): Query {
  const locked = query.conditions.filter(needsGo);
  if (locked.length === 0) return query;
  return { ...query, conditions: query.conditions.filter((condition) => !needsGo(condition)), locked };
}

/** How a list reads its search box on the user's plan. Undefined while the box is empty. */
export function queryOf(
  list: { read(text: string, options: { today: string }): Query },
  text: string | undefined,
  { today, go }: SearchOptions,
): Query | undefined {
  if (!text?.trim()) return undefined;
  const query = list.read(text, { today });
  return go ? query : withoutGo(query);
}

/** Equal for "Jefe/Jefa de Visados" and "jefa visados". */
function nameKey(words: string[]): string {
  return [...new Set(words.filter((word) => !LINKING_WORDS.has(word)).map(stemOf))].join(" ");
}

export type OfType<Type extends Criterion["type"]> = Extract<Criterion, { type: Type }>;

/** What the searches of all lists share: meeting criteria, and putting the best rows first. */
export abstract class ListSearch<Row> {
  protected readonly words = new WordIndex();
  private readonly byName: Facet<Row, string>;

  /** `nameOf` gives a row's own name: typing exactly that puts the row first. */
  constructor(
    protected readonly rows: Row[],
    nameOf?: (row: Row) => string,
  ) {
    const keys = new Map<string, string[]>();
    this.byName = new Facet(rows, (row) => {
      const name = nameOf?.(row) ?? "";
      if (!keys.has(name)) keys.set(name, [nameKey(wordsOf(name))]);
      return keys.get(name) ?? [];
    });
  }

  /** The rows that fit any of a criterion's alternatives, whether or not it is negated. */
  protected abstract rowsOf(criterion: Exclude<Criterion, OfType<"words">>, today: string): RowSet;

  protected allRows(): RowSet {
    const all = noRows(this.rows.length);
    all.addRange(0, this.rows.length);
    return all;
  }

  protected rowsWithWords({ anyOf, whole }: OfType<"words">): RowSet {
    const rowsWithAll = (words: string[]): RowSet => {
      const sets = words.map((word) => this.words.match(word)[whole ? "whole" : "wholeOrStart"]);
      return sets.length > 0 ? sets.reduce((all, set) => all.new_intersection(set)) : this.allRows();
    };
    return unionOf(anyOf.map(rowsWithAll));
  }

  /** The rows that meet every criterion, as a new set. */
  protected meeting(criteria: readonly Criterion[], today: string): RowSet {
    const found = this.allRows();
    for (const criterion of criteria) {
      const rows = criterion.type === "words" ? this.rowsWithWords(criterion) : this.rowsOf(criterion, today);
      if (criterion.negated) found.difference(rows);
      else if (criterion.type === "place" && criterion.namesakes)
        found.intersection(rows.new_union(this.rowsOf({ type: "place", anyOf: criterion.namesakes }, today)));
      else found.intersection(rows);
    }
    return found;
  }

  /** The sets that make a row a better match, the weightiest first. */
  private preferences(criteria: readonly Criterion[], today: string): RowSet[] {
    const places: RowSet[] = [];
    const names: RowSet[] = [];
    const typed = new Set<string>();
    for (const criterion of criteria) {
      if (criterion.negated) continue;
      if (criterion.type === "place" && criterion.namesakes) places.push(this.rowsOf(criterion, today));
      if (criterion.type === "words") {
        names.push(this.byName.withAny(criterion.anyOf.map(nameKey)));
        for (const word of criterion.anyOf.flat()) typed.add(word);
      }
      // An embassy's own posts come before those of the offices that it houses.
      if (criterion.type === "missionType" && "text" in criterion)
        for (const word of wordsOf(String(criterion.text))) typed.add(word);
    }
    const tiers = [...typed].map((word) => this.words.match(word).tiers);
    const byTier = (tiers[0] ?? []).flatMap((_, tier) => tiers.flatMap((sets) => sets[tier] ?? []));
    return [...places, ...names, ...new Set(byTier)];
  }

  protected rowsAt(positions: number[]): Row[] {
    return positions.map((position) => this.rows[position] as Row);
  }

  protected bestPage(
    found: RowSet,
    criteria: readonly Criterion[],
    today: string,
    paging: Paging,
  ): Page<Row> {
    const total = found.size();
    const preferred = total > 1 ? this.preferences(criteria, today) : [];
    return { items: this.rowsAt(bestFirst(found, preferred, paging)), total };
  }
}
