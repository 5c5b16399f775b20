import { ListSearch } from "./listSearch.ts";
import type { Criterion } from "./query.ts";
import type { RowSet } from "./rowSets.ts";
import { Speller } from "./slips.ts";
import { noRows } from "./wordIndex.ts";
import { tellingWordsOf } from "./words.ts";

export interface Named {
  name: string;
  /** Other words that find it. */
  spellings?: string;
}

/** Searches a plain list, such as a picker's options, by its words alone. Slips are forgiven. */
export class NameSearch<Row> extends ListSearch<Row> {
  private speller?: Speller;

  constructor(rows: readonly Row[], describe: (row: Row) => Named) {
    super([...rows], (row) => describe(row).name);
    for (const { name, spellings = "" } of rows.map(describe))
      this.words.add({ name: [name], shown: [], other: [spellings] });
  }

  protected rowsOf(): RowSet {
    return noRows(0);
  }

  private corrected(word: string): string {
    if (this.words.has(word) || this.words.hasStart(word)) return word;
    this.speller ??= new Speller(this.words.words());
    return this.speller.correct(word, true) ?? word;
  }

  /** The rows that have every word, the best match first. */
  search(text: string): Row[] {
    const words = tellingWordsOf(text).map((word) => this.corrected(word));
    const criteria: Criterion[] = [{ type: "words", anyOf: [words], whole: false }];
    return this.bestPage(this.meeting(criteria, ""), criteria, "", {}).items;
  }
}
