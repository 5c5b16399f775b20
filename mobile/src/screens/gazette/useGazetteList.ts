import type { GazetteFilter, GazetteKind, ResponseOf } from "@destinos/core";
import { keepPreviousData, useInfiniteQuery, useIsRestoring } from "@tanstack/react-query";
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

function useListOf(filter: GazetteFilter): GazetteList {
  const { client, queries } = useServices();
  const query = useInfiniteQuery({ ...queries.gazette(filter), placeholderData: keepPreviousData });
  const list = usePages(query);
  const postings = useCatalogue().data?.search;
  const today = useToday();
  const go = useAllowed("advancedFilters");

  const unanswered = query.data === undefined || query.isPlaceholderData;
  const isRestoring = useIsRestoring();
  const searchSaved = useOffline() && unanswered && !isRestoring;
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

export interface GazetteTabs {
  kind: GazetteKind;
  list: GazetteList;
  /** What the other tab has, where the chosen one has nothing. */
  elsewhere: { kind: GazetteKind; total: number } | null;
}

/**
 * The items of the filter's tab. Until the user picks a tab that is Calls, unless only Resolutions has results,
 * as for "adjudicación" or an award's reference.
 */
export function useGazetteList(filter: GazetteFilter): GazetteTabs {
  const kind = filter.kind ?? "call";
  const otherKind = kind === "call" ? "resolution" : "call";
  const asked = useMemo(() => ({ ...filter, kind, q: filter.q?.trim() ?? "" }), [filter, kind]);
  const list = useListOf(asked);
  const isEmpty = Boolean(list.data) && list.total === 0;
  // While the first tab has results, this is the same query again, and costs no request.
  const other = useListOf(
    useMemo(() => (isEmpty ? { ...asked, kind: otherKind } : asked), [isEmpty, asked, otherKind]),
  );

  if (!isEmpty || other.items[0]?.kind !== otherKind) return { kind, list, elsewhere: null };
  if (!filter.kind) return { kind: otherKind, list: other, elsewhere: null };
  return { kind, list, elsewhere: { kind: otherKind, total: other.total } };
}
