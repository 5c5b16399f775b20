import type { GazetteFilter, GazetteItem } from "../api/gazette.ts";
import { compareText } from "../text.ts";
import { facetsOf, pageOf, TextIndex, type Indexed, type Page, type Paging } from "./textIndex.ts";

export function newestFirst(a: Pick<GazetteItem, "publishedOn" | "gazetteRef">, b: typeof a): number {
  return (
    compareText(b.publishedOn, a.publishedOn) ||
    b.gazetteRef.length - a.gazetteRef.length ||
    compareText(b.gazetteRef, a.gazetteRef)
  );
}

/** Searches gazette items, newest first. */
export class GazetteSearch {
  private readonly items: GazetteItem[] = [];
  private readonly index = new TextIndex();

  /** Items are added in the order of `newestFirst`. `related` has the words of the annex and the matched postings. */
  add(item: GazetteItem, related: Pick<Indexed, "text" | "spellings">): void {
    this.items.push(item);
    this.index.add({
      text: `${item.gazetteRef} ${item.title} ${item.summary} ${item.places.join(" ")} ${related.text}`,
      spellings: related.spellings,
      facets: [`kind:${item.kind}`, ...item.countryIds.map((id) => `country:${id}`)],
    });
  }

  /** How many of the newest items pass a test that older items fail. */
  private countWhile(test: (day: string) => boolean): number {
    let [low, high] = [0, this.items.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (test((this.items[middle] as GazetteItem).publishedOn)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  search(filter: GazetteFilter & Paging): Page<GazetteItem> {
    const { kind, country, from, to } = filter;
    const found = this.index.find(filter.q ?? "", facetsOf({ kind, country }));
    if (to)
      found.removeRange(
        0,
        this.countWhile((day) => day > to),
      );
    if (from)
      found.removeRange(
        this.countWhile((day) => day >= from),
        this.items.length,
      );
    return pageOf(this.items, found, filter);
  }
}
