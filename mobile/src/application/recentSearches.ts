import { fold } from "@destinos/core";
import { z } from "zod";

const MOST_KEPT = 6;

/** What was last typed in each list, newest first. It never leaves the phone. */
export const recentSearchesSchema = z.lazy(() => {
  const texts = z.array(z.string()).default([]);
  return z.object({ postings: texts, gazette: texts, jobs: texts });
});
export type RecentSearches = z.infer<typeof recentSearchesSchema>;
export const NO_RECENT_SEARCHES: RecentSearches = { postings: [], gazette: [], jobs: [] };

export function withSearch(recent: string[], typed: string): string[] {
  const text = typed.trim();
  return [text, ...recent.filter((earlier) => fold(earlier) !== fold(text))].slice(0, MOST_KEPT);
}
