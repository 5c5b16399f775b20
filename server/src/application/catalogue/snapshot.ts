import {
  distinct,
  GazetteSearch,
  indexedPosting,
  PostingSearch,
  Refusal,
  remembered,
  type GazetteItem,
  type Indexed,
  type Posting,
  type SalaryTable,
} from "@destinos/core";
import { MissionDirectory } from "../../domain/missions.ts";
import { everydayNamesOf } from "../../domain/places.ts";

/** The public reference data of one moment, in memory. It holds no holder and no city figure. */
export class CatalogueSnapshot {
  readonly postingSearch: PostingSearch;
  readonly gazetteSearch = new GazetteSearch();
  /** For recognising places in questions. */
  readonly directory: MissionDirectory;
  private readonly postingById: Map<string, Posting>;
  private readonly postingWords = new Map<string, Indexed>();
  private readonly itemById = new Map<string, GazetteItem>();
  private readonly itemsByPosting = new Map<string, GazetteItem[]>();

  constructor(
    readonly postings: Posting[],
    readonly salaryTable: SalaryTable | null,
  ) {
    this.postingSearch = new PostingSearch(postings);
    this.postingById = new Map(postings.map((posting) => [posting.id, posting]));
    const cities = new Map(postings.map((posting) => [posting.cityId, posting]));
    this.directory = new MissionDirectory(
      [...cities].map(([unitCode, posting]) => ({
        ...posting,
        unitCode,
        publishedName: posting.missionName,
      })),
    );
  }

  /** Items are added newest first, before the snapshot is used. */
  addItem(item: GazetteItem, annexWords: string): void {
    this.itemById.set(item.id, item).set(item.gazetteRef, item);
    for (const id of item.matchedPostingIds) remembered(this.itemsByPosting, id, () => []).push(item);
    const matched = item.matchedPostingIds.map((id) =>
      remembered(this.postingWords, id, () => indexedPosting(this.posting(id))),
    );
    this.gazetteSearch.add(item, {
      text: [annexWords, ...matched.map(({ text }) => text)].join(" "),
      spellings: distinct([
        ...matched.map(({ spellings }) => spellings),
        ...item.countryIds.flatMap(everydayNamesOf),
      ]).join(" "),
    });
  }

  posting(id: string): Posting {
    const posting = this.postingById.get(id);
    if (!posting) throw new Refusal("not_found", "No such posting.");
    return posting;
  }

  item(idOrReference: string): GazetteItem {
    const item = this.itemById.get(idOrReference);
    if (!item) throw new Refusal("not_found", "No such gazette item.");
    return item;
  }

  itemsAbout(postingId: string): GazetteItem[] {
    return this.itemsByPosting.get(postingId) ?? [];
  }
}
