import { z } from "zod";
import { FOREIGN_MINISTRY } from "../ministries.ts";
import { REGIONS } from "../search/regions.ts";
import { countryCode, day, instant, searchText } from "./values.ts";
import { ministryId, yesOrNo } from "./filterValues.ts";

export const GAZETTE_KINDS = ["call", "resolution"] as const;
export type GazetteKind = (typeof GAZETTE_KINDS)[number];

export const GAZETTE_NATURES = [
  "call",
  "award",
  "unfilled",
  "annulment",
  "correction",
  "appointment",
  "dismissal",
] as const;
export type GazetteNature = (typeof GAZETTE_NATURES)[number];

export const PROCEDURES = ["libre_designacion", "concurso", "decree"] as const;
export type Procedure = (typeof PROCEDURES)[number];

/** How much of an item's text was read. `blocked`: the gazette's robots.txt bars some or all of it. */
export const READING_STATES = ["whole", "partial", "unread", "blocked"] as const;
export type ReadingState = (typeof READING_STATES)[number];

export const closingDateSchema = z.object({
  day,
  label: z.string().nullable().describe("Whom the date is for, such as a rank, where a call has several"),
});
export type ClosingDate = z.infer<typeof closingDateSchema>;

// A field with a default is missing from replies that phones cached in stored format 1.
export const gazetteItemSchema = z.object({
  id: z.string(),
  kind: z.enum(GAZETTE_KINDS),
  nature: z.enum(GAZETTE_NATURES),
  gazetteRef: z.string(),
  publishedOn: day,
  title: z.string(),
  summary: z.string(),
  deadlineText: z.string().nullable().describe("The call's own sentence about its deadline"),
  textRead: z.boolean().describe("False while the posts in the official text have not been read"),
  reading: z.enum(READING_STATES).nullable().default(null),
  ministry: z.string().default(FOREIGN_MINISTRY),
  procedure: z.enum(PROCEDURES).nullable().default(null),
  postsAbroad: z.int().nullable().default(null).describe("0 only where a whole reading found none"),
  closingDates: z.array(closingDateSchema).default([]).describe("Earliest first, with corrections applied"),
  closesOn: day.nullable().default(null).describe("The next closing date to come, or else the last"),
  annulled: z.boolean().default(false),
  resolved: z.boolean().default(false).describe("A call of which a result has been published"),
  callId: z
    .string()
    .nullable()
    .default(null)
    .describe("The call that this item corrects, annuls or resolves"),
  officialUrl: z.string(),
  matchedPostingIds: z.array(z.string()),
  places: z.array(z.string()),
  countryIds: z.array(z.string()),
  ingestedAt: instant,
});
export type GazetteItem = z.infer<typeof gazetteItemSchema>;

export const gazetteFilterSchema = z
  .object({
    kind: z.enum(GAZETTE_KINDS),
    q: searchText,
    country: countryCode,
    region: z.enum(REGIONS),
    ministry: ministryId,
    open: yesOrNo,
    from: day,
    to: day,
  })
  .partial();
export type GazetteFilter = z.infer<typeof gazetteFilterSchema>;
