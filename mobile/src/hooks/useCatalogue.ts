import { PostingSearch, remembered, type Catalogue, type Posting, type ServiceInfo } from "@destinos/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "./useServices";

export const POLL_WHILE_EMPTY_MS = 4000;

export interface IndexedCatalogue extends Catalogue {
  byId: Map<string, Posting>;
  search: PostingSearch;
}

const indexed = new WeakMap<Catalogue, IndexedCatalogue>();

/** Every screen shares one index of each catalogue. */
function withIndex(catalogue: Catalogue): IndexedCatalogue {
  return remembered(indexed, catalogue, () => ({
    ...catalogue,
    byId: new Map(catalogue.postings.map((posting) => [posting.id, posting])),
    search: new PostingSearch(catalogue.postings),
  }));
}

export function useCatalogue(): UseQueryResult<IndexedCatalogue> {
  return useQuery({
    ...useServices().queries.catalogue,
    select: withIndex,
    structuralSharing: false,
    refetchInterval: ({ state }) => (state.data?.postings.length === 0 ? POLL_WHILE_EMPTY_MS : false),
  });
}

export function useServiceInfo(poll = false): ServiceInfo | undefined {
  return useQuery({
    ...useServices().queries.info,
    staleTime: 60_000,
    refetchInterval: poll && POLL_WHILE_EMPTY_MS,
  }).data;
}
