import { setImmediate as yieldToRequests } from "node:timers/promises";
import {
  distinct,
  GazetteSearch,
  indexedPosting,
  newestFirst,
  PostingSearch,
  Refusal,
  type GazetteEntry,
  type GazetteItem,
  type Posting,
  type SalaryTable,
} from "@destinos/core";
import { desc, eq } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { gazetteItems, gazetteMatches, postings, salaryTables } from "../../db/schema.ts";
import { gazetteItemId } from "../../domain/catalogue/holders.ts";
import { MissionDirectory } from "../../domain/missions.ts";
import { namesOfCountry } from "../../domain/places.ts";
import { annexWords, summaryOf } from "../../sources/gazette/summary.ts";

/** The public reference data of one moment, in memory. It holds no holder and no city figure. */
export class CatalogueSnapshot {
  readonly postingSearch: PostingSearch;
  readonly gazetteSearch: GazetteSearch;
  /** For recognising places in questions. */
  readonly directory: MissionDirectory;
  private readonly postingById: Map<string, Posting>;
  private readonly itemById = new Map<string, GazetteItem>();
  private readonly itemsByPosting = new Map<string, GazetteItem[]>();

  constructor(
    readonly postings: Posting[],
    entries: GazetteEntry[],
    readonly salaryTable: SalaryTable | null,
  ) {
    this.postingSearch = new PostingSearch(postings);
    this.gazetteSearch = new GazetteSearch(entries);
    this.postingById = new Map(postings.map((posting) => [posting.id, posting]));
    const cities = new Map(postings.map((posting) => [posting.cityId, posting]));
    this.directory = new MissionDirectory(
      [...cities].map(([unitCode, posting]) => ({
        ...posting,
        unitCode,
        publishedName: posting.missionName,
      })),
    );
    for (const item of entries.map((entry) => entry.item).sort(newestFirst)) {
      this.itemById.set(item.id, item).set(item.gazetteRef, item);
      for (const id of item.matchedPostingIds)
        this.itemsByPosting.get(id)?.push(item) ?? this.itemsByPosting.set(id, [item]);
    }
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

export async function loadSnapshot(db: Db): Promise<CatalogueSnapshot> {
  const { postingRows, itemRows, table } = await db.transaction(
    async (tx) => ({
      postingRows: await tx.select().from(postings).orderBy(postings.id),
      itemRows: await tx
        .select()
        .from(gazetteItems)
        .innerJoin(gazetteMatches, eq(gazetteItems.gazetteRef, gazetteMatches.gazetteRef)),
      table: (await tx.select().from(salaryTables).orderBy(desc(salaryTables.year)).limit(1))[0],
    }),
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
  const all = postingRows.map(({ data, updatedAt }) => ({ ...data, updatedAt: updatedAt.toISOString() }));
  const words = new Map(all.map((posting) => [posting.id, indexedPosting(posting)]));

  const entries = itemRows.map(
    ({ gazette_items: row, gazette_matches: { postingIds, places, countryIds } }): GazetteEntry => {
      const { gazetteRef, kind, nature, publishedOn, title } = row;
      const matched = postingIds.flatMap((id) => words.get(id) ?? []);
      return {
        item: {
          id: gazetteItemId(gazetteRef),
          kind,
          nature,
          gazetteRef,
          publishedOn,
          title,
          summary: summaryOf(row),
          deadlineText: row.document?.deadlineText ?? null,
          textRead: row.unreadReason === null,
          officialUrl: `https://www.boe.es/diario_boe/txt.php?id=${gazetteRef}`,
          matchedPostingIds: postingIds,
          places,
          countryIds,
          ingestedAt: row.ingestedAt.toISOString(),
        },
        related: {
          text: [annexWords(row), ...matched.map(({ text }) => text)].join(" "),
          spellings: distinct([
            ...matched.map(({ spellings }) => spellings),
            ...countryIds.flatMap(namesOfCountry),
          ]).join(" "),
        },
      };
    },
  );
  await yieldToRequests();
  return new CatalogueSnapshot(all, entries, table?.data ?? null);
}
