import { GazetteSearch, newestFirst, type GazetteItem, PostingSearch, type ResponseOf } from "@destinos/core";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { PUBLIC } from "./queries";

/** Every gazette item that the phone has seen, in a list or in a detail, each in its newest copy. */
function savedItems(client: QueryClient): GazetteItem[] {
  const oldestFirst = client
    .getQueryCache()
    .findAll({ queryKey: [PUBLIC], predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  const items = oldestFirst.flatMap(({ queryKey: [, name], state: { data } }) => {
    if (name === "gazette")
      return (data as InfiniteData<ResponseOf<"gazette">>).pages.flatMap((page) => page.items);
    if (name === "gazetteItem") {
      const item = data as ResponseOf<"gazetteItem">;
      return [item, ...item.related];
    }
    if (name !== "posting") return [];
    const { calls, resolutions } = data as ResponseOf<"posting">;
    return [...calls, ...resolutions];
  });
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** The server's search, over the items that the phone has, for when the server cannot be reached. */
export function searchOfSavedItems(client: QueryClient, postings = new PostingSearch([])): GazetteSearch {
  const search = new GazetteSearch(postings);
  for (const item of savedItems(client).sort(newestFirst)) search.add(item, "");
  return search;
}
