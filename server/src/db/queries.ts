import { inBatches } from "@destinos/core";
import { getTableColumns, sql, type SQL, type SQLChunk } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgColumn, PgDatabase, PgTable } from "drizzle-orm/pg-core";

/** A connection pool or a transaction. Inside a transaction use only its own handle: the embedded database runs one at a time. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export const BATCH_ROWS = 500;

/** A value as PostgreSQL reads it from JSON, which has no bytes and refuses half a surrogate pair. */
function jsonValue(value: unknown): unknown {
  if (Buffer.isBuffer(value)) return `\\x${value.toString("hex")}`;
  return typeof value === "string" ? value.replace(/\p{Surrogate}/gu, "\uFFFD") : value;
}

const columnName = (field: string): SQLChunk => sql.identifier(toSnakeCase(field));
const commaList = (parts: SQLChunk[]): SQL => sql.join(parts, sql`, `);

/**
 * Inserts rows that all have the same fields. `onConflict` ends the statement, given their columns.
 * A batch travels as one JSON parameter, which is several times quicker than a parameter for each value.
 */
export async function insertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferInsert"][],
  onConflict: (columns: SQLChunk[]) => SQL,
): Promise<void> {
  const fields = Object.keys(rows[0] ?? {}).filter((field) => field in getTableColumns(table));
  const names = fields.map((field) => [field, toSnakeCase(field)] as const);
  const columns = fields.map(columnName);
  for (const batch of inBatches<Record<string, unknown>>(rows, BATCH_ROWS)) {
    const records = batch.map((row) =>
      Object.fromEntries(names.map(([field, name]) => [name, jsonValue(row[field])])),
    );
    await db.execute(sql`
      insert into ${table} (${commaList(columns)})
      select ${commaList(columns)} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)})
      on conflict ${onConflict(columns)}`);
  }
}

/** Inserts rows, replacing the given fields of those whose key is already there. */
export function upsertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  key: PgColumn | PgColumn[],
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const keys = commaList([key].flat().map(({ name }) => columnName(name)));
  return insertAll(db, table, rows, (columns) => {
    const updates = columns.map((column) => sql`${column} = excluded.${column}`);
    return sql`(${keys}) do update set ${commaList(updates)}`;
  });
}
