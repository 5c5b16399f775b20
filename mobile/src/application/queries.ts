import {
  DEFAULT_PAGE_SIZE,
  MAX_SAVED_SEARCHES,
  type Catalogue,
  type GazetteFilter,
  type Page,
} from "@destinos/core";
import { infiniteQueryOptions, queryOptions, type QueryClient } from "@tanstack/react-query";
import type { Api } from "./ports";

// A query's key is its scope, its endpoint's name, and then its id or filter.

/** Kept on the phone. */
export const PUBLIC = "public";
/** Kept on the phone only while the plan lasts. */
export const PAID = "paid";
/** Kept in memory, until the account changes. */
export const PERSONAL = "personal";

const CATALOGUE_KEY = [PUBLIC, "catalogue"];
/** Most screens use the catalogue and the server's info, and opening one should not fetch them again. */
const SHARED_STALE_MS = 60_000;

const paged = {
  initialPageParam: 0,
  getNextPageParam: (last: Page<unknown>, _pages: unknown, offset: number): number | null =>
    last.items.length > 0 && offset + last.items.length < last.total ? offset + last.items.length : null,
};

export function createQueries(api: Api, client: QueryClient) {
  const byId =
    <Name extends "posting" | "gazetteItem" | "job" | "city">(scope: string, name: Name) =>
    (id: string) =>
      queryOptions({
        queryKey: [scope, name, id],
        queryFn: ({ signal }) => api<Name>(name, { params: { id } } as never, { signal }),
      });
  return {
    info: queryOptions({
      queryKey: [PUBLIC, "info"],
      queryFn: ({ signal }) => api("info", {}, { signal }),
      staleTime: SHARED_STALE_MS,
    }),
    catalogue: queryOptions({
      queryKey: CATALOGUE_KEY,
      queryFn: ({ signal }) =>
        api("catalogue", {}, { signal, held: client.getQueryData<Catalogue>(CATALOGUE_KEY) }),
      staleTime: SHARED_STALE_MS,
      // The ETag already says whether it changed, and comparing every posting is slow.
      structuralSharing: false,
    }),
    posting: byId(PUBLIC, "posting"),
    gazetteItem: byId(PUBLIC, "gazetteItem"),
    job: byId(PUBLIC, "job"),
    city: byId(PAID, "city"),
    cityCoverage: queryOptions({
      queryKey: [PUBLIC, "cityCoverage"],
      queryFn: ({ signal }) => api("cityCoverage", {}, { signal }),
      staleTime: SHARED_STALE_MS,
    }),
    holders: (id: string) =>
      queryOptions({
        queryKey: [PAID, "holders", id],
        queryFn: ({ signal }) => api("holders", { params: { id }, query: {} }, { signal }),
      }),
    gazette: (filter: GazetteFilter) =>
      infiniteQueryOptions({
        ...paged,
        queryKey: [PUBLIC, "gazette", filter],
        queryFn: ({ signal, pageParam }) =>
          api("gazette", { query: { ...filter, limit: DEFAULT_PAGE_SIZE, offset: pageParam } }, { signal }),
      }),
    jobs: (includeExpired: boolean, q?: string) =>
      infiniteQueryOptions({
        ...paged,
        queryKey: [PUBLIC, "jobs", q ? { q, includeExpired } : includeExpired],
        queryFn: ({ signal, pageParam }) =>
          api("jobs", { query: { q, includeExpired: `${includeExpired}`, offset: pageParam } }, { signal }),
      }),
    searches: queryOptions({
      queryKey: [PERSONAL, "searches"],
      queryFn: async ({ signal }) =>
        (await api("searches", { query: { limit: MAX_SAVED_SEARCHES } }, { signal })).items,
      staleTime: SHARED_STALE_MS,
    }),
    pastAlerts: infiniteQueryOptions({
      ...paged,
      queryKey: [PERSONAL, "pastAlerts"],
      queryFn: ({ signal, pageParam }) => api("pastAlerts", { query: { offset: pageParam } }, { signal }),
    }),
    usage: queryOptions({
      queryKey: [PERSONAL, "usage"],
      queryFn: ({ signal }) => api("usage", {}, { signal }),
    }),
  };
}

export type Queries = ReturnType<typeof createQueries>;
