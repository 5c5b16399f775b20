import { z } from "zod";
import { countryCode, day, instant, searchText } from "./common.ts";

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
  officialUrl: z.string(),
  matchedPostingIds: z.array(z.string()),
  places: z.array(z.string()),
  countryIds: z.array(z.string()),
  ingestedAt: instant,
});
export type GazetteItem = z.infer<typeof gazetteItemSchema>;

export const gazetteFilterSchema = z
  .object({ kind: z.enum(GAZETTE_KINDS), q: searchText, country: countryCode, from: day, to: day })
  .partial();
export type GazetteFilter = z.infer<typeof gazetteFilterSchema>;
