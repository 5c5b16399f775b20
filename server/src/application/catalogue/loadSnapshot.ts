import { setImmediate as yieldToRequests } from "node:timers/promises";
import { gazetteItemSchema, postingSchema, inBatches, newestFirst, type GazetteItem } from "@destinos/core";
import { desc, eq, inArray } from "drizzle-orm";
import { BATCH_ROWS, type Db } from "../../db/queries.ts";
import { gazetteItems, gazetteMatches, postings, salaryTables } from "../../db/schema.ts";
import { gazetteItemId } from "../../domain/catalogue/holders.ts";
import { annexWords, summaryOf } from "../../sources/gazette/summary.ts";
import { CatalogueSnapshot } from "./snapshot.ts";

type ItemRow = typeof gazetteItems.$inferSelect & typeof gazetteMatches.$inferSelect;

function publicItem(row: ItemRow): GazetteItem {
  const { gazetteRef, kind, nature, publishedOn, title, places, countryIds } = row;
  return gazetteItemSchema.parse({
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
    matchedPostingIds: row.postingIds,
    places,
    countryIds,
    ingestedAt: row.ingestedAt.toISOString(),
  });
}

async function loadItems(tx: Db): Promise<ItemRow[]> {
  const references = await tx.select({ gazetteRef: gazetteMatches.gazetteRef }).from(gazetteMatches);
  const items: ItemRow[] = [];
  for (const batch of inBatches(
    references.map(({ gazetteRef }) => gazetteRef),
    BATCH_ROWS,
  )) {
    const rows = await tx
      .select()
      .from(gazetteItems)
      .innerJoin(gazetteMatches, eq(gazetteItems.gazetteRef, gazetteMatches.gazetteRef))
      .where(inArray(gazetteItems.gazetteRef, batch));
    items.push(...rows.map((row) => ({ ...row.gazette_items, ...row.gazette_matches })));
  }
  return items.sort(newestFirst);
}

/** Loads and indexes in small steps, so that requests are answered from the previous snapshot meanwhile. */
export async function loadSnapshot(db: Db): Promise<CatalogueSnapshot> {
  const { postingRows, items, table } = await db.transaction(
    async (tx) => ({
      postingRows: await tx.select().from(postings).orderBy(postings.id),
      items: await loadItems(tx),
      table: (await tx.select().from(salaryTables).orderBy(desc(salaryTables.year)).limit(1))[0],
    }),
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
  const snapshot = new CatalogueSnapshot(
    postingRows.map(({ data, updatedAt }) =>
      postingSchema.parse({ ...data, updatedAt: updatedAt.toISOString() }),
    ),
    table?.data ?? null,
  );
  for (const row of items) {
    await yieldToRequests();
    snapshot.addItem(publicItem(row), annexWords(row));
  }
  return snapshot;
}
