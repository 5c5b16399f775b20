// Queries over thousands of values. They pass one parameter, where drizzle would build and send one for each value.
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { insertAll, type Db } from "./queries.ts";

export function isAnyOf(value: PgColumn | SQL, allowed: readonly string[]): SQL {
  return sql`${value} = any(${sql.param(allowed)})`;
}

/** Inserts rows that all have the same fields, and skips those whose key is already there. */
export function insertNew<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  return insertAll(db, table, rows, () => sql`do nothing`);
}
