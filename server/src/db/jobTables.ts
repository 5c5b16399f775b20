import { boolean, date, pgTable, text } from "drizzle-orm/pg-core";

export const jobPages = pgTable("job_pages", { url: text().primaryKey() });

export const jobOffers = pgTable("job_offers", {
  id: text().primaryKey(),
  missionName: text().notNull(),
  city: text().notNull(),
  role: text().notNull(),
  deadline: date(),
  sourceUrl: text().notNull(),
  body: text().notNull(),
  closed: boolean().notNull(),
  /** The mission page that it was found on; null once the operator has imported it. */
  pageUrl: text(),
});
