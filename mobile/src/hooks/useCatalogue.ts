import { PostingSearch, remembered, type Catalogue, type ServiceInfo } from "@destinos/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "./useServices";

export interface IndexedCatalogue extends Catalogue {
  search: PostingSearch;
}

const indexed = new WeakMap<Catalogue, IndexedCatalogue>();

/** Every screen shares one index of each catalogue. */
export function withIndex(catalogue: Catalogue): IndexedCatalogue {
  return remembered(indexed, catalogue, () => ({
    ...catalogue,
    search: new PostingSearch(catalogue.postings),
  }));
}

export function useCatalogue(): UseQueryResult<IndexedCatalogue> {
  return useQuery({ ...useServices().queries.catalogue, select: withIndex });
}

export function useServiceInfo(): ServiceInfo | undefined {
  return useQuery(useServices().queries.info).data;
}
