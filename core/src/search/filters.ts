// A filter's fields, as the criteria that typed words give too.
import type { GazetteFilter } from "../api/gazette.ts";
import type { PostingFilter } from "../api/postings.ts";
import type { Criterion, Query } from "./query.ts";

export function usesAdvancedFilters(filter: PostingFilter): boolean {
  return Boolean(filter.group ?? filter.levelMin ?? filter.levelMax ?? filter.postName);
}

/** What a row must meet for a filter of either list. `query` is its `q`, already read. */
export function criteriaOf(filter: PostingFilter & GazetteFilter, query?: Query): Criterion[] {
  const { country, region, missionType, ministry, group, levelMin, levelMax, postName, kind, from, to } =
    filter;
  const criteria: Criterion[] = [...(query?.conditions ?? [])];
  // A word that no row has finds nothing: it is a choice among no alternatives.
  if (query?.unknown.length) criteria.push({ type: "words", anyOf: [], whole: true });
  if (country) criteria.push({ type: "place", anyOf: [{ countryId: country }] });
  if (region) criteria.push({ type: "place", anyOf: [{ region }] });
  if (missionType) criteria.push({ type: "missionType", anyOf: [missionType] });
  if (ministry) criteria.push({ type: "ministry", anyOf: [ministry] });
  if (group) criteria.push({ type: "group", anyOf: [group] });
  if (levelMin ?? levelMax) criteria.push({ type: "level", anyOf: [{ min: levelMin, max: levelMax }] });
  if (postName) criteria.push({ type: "postName", anyOf: [postName] });
  if (kind) criteria.push({ type: "kind", anyOf: [kind] });
  if (from ?? to) criteria.push({ type: "published", anyOf: [{ min: from, max: to }] });
  for (const state of ["open", "vacant", "diplomatsOnly"] as const)
    if (filter[state] !== undefined)
      criteria.push({ type: "state", anyOf: [state], negated: !filter[state] });
  return criteria;
}
