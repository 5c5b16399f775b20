import {
  closesOn,
  distinct,
  GazetteSearch,
  openUntil,
  PostingSearch,
  Refusal,
  remembered,
  type Catalogue,
  type GazetteItem,
  type LastCall,
  type Posting,
  type SalaryTable,
} from "@destinos/core";
import { countryName } from "../../domain/places.ts";
import { readDates } from "../../domain/typedDates.ts";

export interface PostingEntry {
  posting: Posting;
  lastCall: LastCall | null;
  digest: string;
}

export interface ItemEntry {
  item: GazetteItem;
  /** Its annex's posts, for the search index. */
  words: string;
  digest: string;
}

export interface SnapshotContent {
  /** By id. */
  postings: ReadonlyMap<string, PostingEntry>;
  /** By reference, newest first. */
  items: ReadonlyMap<string, ItemEntry>;
  salaryTable: SalaryTable | null;
}

/** The public reference data of one moment, in memory. It holds no holder and no city figure. */
export class CatalogueSnapshot {
  readonly postings: Posting[];
  readonly salaryTable: SalaryTable | null;
  readonly postingSearch: PostingSearch;
  readonly gazetteSearch: GazetteSearch;
  /** Stands for this day and this version of the database, as the key of what `keptUntilChange` keeps. */
  edition: object = {};
  private day = "";
  private readonly itemById = new Map<string, GazetteItem>();
  private readonly itemsByPosting = new Map<string, GazetteItem[]>();
  private readonly itemsByCall = new Map<string, GazetteItem[]>();

  constructor(readonly content: SnapshotContent) {
    this.postings = [...content.postings.values()].map(({ posting }) => posting);
    this.salaryTable = content.salaryTable;
    this.postingSearch = new PostingSearch(this.postings);
    this.gazetteSearch = new GazetteSearch(this.postingSearch, readDates);
  }

  /** Items are added newest first, before the snapshot is used. */
  addItem({ item, words }: ItemEntry): void {
    this.itemById.set(item.id, item);
    for (const id of item.matchedPostingIds) remembered(this.itemsByPosting, id, () => []).push(item);
    if (item.callId) remembered(this.itemsByCall, item.callId, () => []).push(item);
    this.gazetteSearch.add(item, words);
  }

  /** The day in Madrid that the rows' `openUntil` and `closesOn` are worked out for. */
  get today(): string {
    return this.day;
  }

  /** Changes the rows in place, so that midnight needs no new index. */
  turnTo(today: string): void {
    if (today === this.day) return;
    this.day = today;
    this.edition = {};
    for (const posting of this.postings) posting.openUntil = openUntil(posting, today);
    for (const item of this.itemById.values()) item.closesOn = closesOn(item, today);
  }

  posting(id: string): Posting {
    const posting = this.content.postings.get(id)?.posting;
    if (!posting) throw new Refusal("not_found", "No such posting.");
    return posting;
  }

  item(idOrReference: string): GazetteItem {
    const item = this.itemById.get(idOrReference) ?? this.content.items.get(idOrReference)?.item;
    if (!item) throw new Refusal("not_found", "No such gazette item.");
    return item;
  }

  /** Newest first. */
  itemsAbout(postingId: string): GazetteItem[] {
    return this.itemsByPosting.get(postingId) ?? [];
  }

  postingDetail(
    id: string,
  ): Posting & { calls: GazetteItem[]; resolutions: GazetteItem[]; lastCall: LastCall | null } {
    const items = this.itemsAbout(id);
    return {
      ...this.posting(id),
      lastCall: this.content.postings.get(id)?.lastCall ?? null,
      calls: items.filter(({ kind }) => kind === "call"),
      resolutions: items.filter(({ kind }) => kind === "resolution"),
    };
  }

  itemDetail(idOrReference: string): GazetteItem & { matchedPostings: Posting[]; related: GazetteItem[] } {
    const item = this.item(idOrReference);
    const call = this.item(item.callId ?? item.id);
    const thread = [call, ...(this.itemsByCall.get(call.id) ?? []).toReversed()];
    return {
      ...item,
      matchedPostings: item.matchedPostingIds.map((id) => this.posting(id)),
      related: thread.filter((other) => other !== item),
    };
  }

  /** What the app downloads to work offline. */
  overview(): Omit<Catalogue, "etag"> {
    const items = [...this.itemById.values()];
    const lastDays = items.flatMap((item) => (item.annulled ? [] : (item.closingDates.at(-1)?.day ?? [])));
    return {
      // In the order that the app shows them, which leaves it nothing to sort when it opens.
      postings: this.postingSearch.all(),
      salaryTable: this.salaryTable,
      gazetteCountries: distinct(items.flatMap((item) => item.countryIds))
        .sort()
        .map((countryId) => ({
          countryId,
          countryNameEs: countryName(countryId),
          countryNameEn: countryName(countryId, "en"),
        })),
      gazetteMinistries: distinct(items.map((item) => item.ministry)).sort(),
      lastClosedOn:
        lastDays
          .filter((day) => day < this.day)
          .sort()
          .at(-1) ?? null,
    };
  }
}
