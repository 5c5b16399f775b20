import { index, pgTable, primaryKey, serial, text } from "drizzle-orm/pg-core";
import { owner } from "./accountTables.ts";
import { moment } from "./columns.ts";

export const favourites = pgTable(
  "favourites",
  {
    userId: owner().notNull(),
    postingId: text().notNull(),
    position: serial(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.postingId] }), index().on(table.postingId)],
);
