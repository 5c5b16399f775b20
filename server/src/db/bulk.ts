// Queries over thousands of values. They pass one parameter, where drizzle would build and send one for each value.
import { inBatches } from "@destinos/core";
import { sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./queries.ts";

const ROWS_PER_INSERT = 2000;

export function isAnyOf(value: PgColumn | SQL, allowed: readonly string[]): SQL {
  return sql`${value} = any(${sql.param(allowed)})`;
}

/** Inserts rows that all have the same fields, and skips those whose key is already there. */
export async function insertNew<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const fields = Object.keys(rows[0] ?? {}).map((field) => [field, toSnakeCase(field)] as const);
  const columns = sql.join(
    fields.map(([, column]) => sql.identifier(column)),
    sql`, `,
  );
  for (const batch of inBatches<Record<string, unknown>>(rows, ROWS_PER_INSERT)) {
    const records = batch.map((row) =>
      Object.fromEntries(fields.map(([field, column]) => [column, row[field]])),
    );
    await db.execute(sql`
      insert into ${table} (${columns})
      select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
      on conflict do nothing`);
  }
}
