import type { GazetteFilter, ResponseOf } from "@destinos/core";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { PUBLIC } from "@/application/queries";
import { searchOfSavedItems } from "@/application/savedGazette";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useAllowed } from "@/hooks/useGate";
import { usePages, type PagedList } from "@/hooks/usePages";
import { useOffline, useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";

export interface GazetteList extends PagedList<ResponseOf<"gazette">> {
  /** The server could not be asked, so the results come from the items on the phone and may be incomplete. */
  savedOnly: boolean;
}

export function useGazetteList(filter: GazetteFilter): GazetteList {
  const { client, queries } = useServices();
  const query = useInfiniteQuery({ ...queries.gazette(filter), placeholderData: keepPreviousData });
  const list = usePages(query);
  const postings = useCatalogue().data?.search;
  const today = useToday();
  const go = useAllowed("advancedFilters");

  const unanswered = query.data === undefined || query.isPlaceholderData;
  const searchSaved = useOffline() && unanswered;
  const saved = useMemo(
    () => (searchSaved ? searchOfSavedItems(client, postings) : null),
    [searchSaved, client, postings],
  );
  const found = useMemo(() => saved?.search(filter, { today, go }), [saved, filter, today, go]);

  const savedAt = client
    .getQueryCache()
    .findAll({ queryKey: [PUBLIC, "gazette"] })
    .reduce((newest, { state }) => Math.max(newest, state.dataUpdatedAt), 0);
  // A phone that has never loaded the gazette shows the error, not "no results".
  if (!found || !savedAt) return { ...list, savedOnly: false };
  const data = { pages: [found], pageParams: [0] };
  return { ...list, ...found, data, dataUpdatedAt: savedAt, hasNextPage: false, savedOnly: true };
}
