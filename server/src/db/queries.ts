import { inBatches } from "@destinos/core";
import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgColumn, PgDatabase, PgTable } from "drizzle-orm/pg-core";

/** A connection pool or a transaction. Inside a transaction use only its own handle: the embedded database runs one at a time. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export const BATCH_ROWS = 500;

/** Inserts rows, replacing the given fields of those whose key is already there. */
export async function upsertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  key: PgColumn | PgColumn[],
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((name) => name in getTableColumns(table));
  const set = Object.fromEntries(
    columns.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
  for (const batch of inBatches(rows, BATCH_ROWS)) {
    await db
      .insert(table as PgTable)
      .values(batch)
      .onConflictDoUpdate({ target: key, set });
  }
}
