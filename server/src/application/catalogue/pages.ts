import { gt } from "drizzle-orm";
import type { PgColumn, PgSelect } from "drizzle-orm/pg-core";

const PAGE_ROWS = 1000;

/**
 * Runs a query a page at a time, in the order of a unique text column whose value `keyOf` gives.
 * The embedded database never gives back the memory of its largest reply, so no reply may be large.
 */
export async function* pagesOf<Query extends PgSelect>(
  query: () => Query,
  key: PgColumn,
  keyOf: (row: Awaited<Query>[number]) => string,
): AsyncGenerator<Awaited<Query>> {
  for (let after = ""; ;) {
    const rows = await query().where(gt(key, after)).orderBy(key).limit(PAGE_ROWS);
    const last = rows.at(-1);
    if (last) yield rows as Awaited<Query>;
    if (!last || rows.length < PAGE_ROWS) return;
    after = keyOf(last);
  }
}
