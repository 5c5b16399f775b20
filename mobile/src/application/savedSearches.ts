import { compareText, type PostingFilter } from "@destinos/core";

/** What a filter finds, in one spelling: without its order, its empty values or the spaces around its words. */
export function conditionsOf(filter: PostingFilter): PostingFilter {
  const fields = Object.entries({ ...filter, q: filter.q?.trim(), sort: undefined });
  const given = fields.filter(([, value]) => value !== undefined && value !== "");
  return Object.fromEntries(given.sort(([a], [b]) => compareText(a, b)));
}

export function isSameSearch(a: PostingFilter, b: PostingFilter): boolean {
  return JSON.stringify(conditionsOf(a)) === JSON.stringify(conditionsOf(b));
}
