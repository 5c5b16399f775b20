import { DEFAULT_PAGE_SIZE, type Catalogue, type GazetteFilter, type Page } from "@destinos/core";
import { infiniteQueryOptions, queryOptions, type QueryClient } from "@tanstack/react-query";
import type { Api } from "./ports";

/** The first part of a query's key says how it is kept. Other queries stay in memory. */
export const PUBLIC = "public";
/** Kept on the phone only while the plan lasts. */
export const PAID = "paid";
/** Dropped when the account changes. */
export const PERSONAL = "personal";

export const CATALOGUE_KEY = [PUBLIC, "catalogue"];
export const INFO_KEY = [PUBLIC, "info"];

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
    info: queryOptions({ queryKey: INFO_KEY, queryFn: ({ signal }) => api("info", {}, { signal }) }),
    catalogue: queryOptions({
      queryKey: CATALOGUE_KEY,
      queryFn: ({ signal }) =>
        api("catalogue", {}, { signal, held: client.getQueryData<Catalogue>(CATALOGUE_KEY) }),
      staleTime: 60_000,
    }),
    posting: byId(PUBLIC, "posting"),
    gazetteItem: byId(PUBLIC, "gazetteItem"),
    job: byId(PUBLIC, "job"),
    city: byId(PAID, "city"),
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
    jobs: (includeExpired: boolean) =>
      infiniteQueryOptions({
        ...paged,
        queryKey: [PUBLIC, "jobs", includeExpired],
        queryFn: ({ signal, pageParam }) =>
          api("jobs", { query: { includeExpired: `${includeExpired}`, offset: pageParam } }, { signal }),
      }),
    usage: queryOptions({
      queryKey: [PERSONAL, "usage"],
      queryFn: ({ signal }) => api("usage", {}, { signal }),
    }),
  };
}
