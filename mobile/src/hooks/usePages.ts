import type { Page } from "@destinos/core";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useOnFocus } from "./useOnFocus";

/** A paged list as one, refreshed whenever its screen comes into view. An item that moved between pages shows once. */
export function usePages<Item extends { id: string }>({
  data,
  refetch,
}: UseInfiniteQueryResult<InfiniteData<Page<Item>>>): Page<Item> {
  useOnFocus(() => refetch({ cancelRefetch: false }));
  return useMemo(() => {
    const items = new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item]));
    return { items: [...items.values()], total: data?.pages[0]?.total ?? 0 };
  }, [data]);
}
