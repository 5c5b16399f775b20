import type { Catalogue, ServiceInfo } from "@destinos/core";
import { onlineManager, QueryObserver, type QueryClient } from "@tanstack/react-query";
import type { Api } from "./ports";
import { PUBLIC, type Queries } from "./queries";

const QUICK_MS = 4000;
/** A little over five minutes, so that no five minutes hold two requests. */
const IDLE_MS = 301_000;
/** While waiting for something, each pause is this share of the wait so far. */
const BACK_OFF = 0.1;

/**
 * The app's only polling. An idle app asks whether the catalogue has changed. It asks more often while it is offline,
 * has no postings or knows of a running import. Gives the function that stops it.
 */
export function startHeartbeat(api: Api, client: QueryClient, queries: Queries): () => void {
  const catalogue = (): Catalogue | undefined => client.getQueryData(queries.catalogue.queryKey);
  const info = (): ServiceInfo | undefined => client.getQueryData(queries.info.queryKey);
  const expectsData = (): boolean =>
    catalogue()?.postings?.length === 0 || Boolean(info()?.sources?.some(({ state }) => state === "running"));

  /** Whether anything had changed. */
  async function beat(): Promise<boolean> {
    // An answer ends being offline, and the screens then fetch their own data.
    if (!onlineManager.isOnline()) return api("health", {}).then(() => false);
    const before = { etag: catalogue()?.etag, info: info() };
    if (expectsData()) await client.fetchQuery({ ...queries.info, staleTime: 0 });
    const { etag } = await client.fetchQuery({ ...queries.catalogue, staleTime: 0 });
    if (etag === before.etag && info() === before.info) return false;
    await client.invalidateQueries(
      { queryKey: [PUBLIC], predicate: ({ queryKey }) => queryKey[1] !== "catalogue" },
      { cancelRefetch: false },
    );
    return true;
  }

  let waitingSince: number | null = null;
  const observer = new QueryObserver(client, {
    queryKey: ["heartbeat"],
    queryFn: beat,
    // The screens make the first requests, so the first beat waits its turn.
    initialData: false,
    staleTime: Infinity,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    retry: false,
    refetchInterval({ state: { data: changed, dataUpdatedAt, errorUpdatedAt } }) {
      const waiting = changed || expectsData() || !onlineManager.isOnline();
      waitingSince = waiting ? (waitingSince ?? Date.now()) : null;
      if (waitingSince === null) return IDLE_MS;
      const waited = Math.max(dataUpdatedAt, errorUpdatedAt) - waitingSince;
      return Math.min(Math.max(waited * BACK_OFF, QUICK_MS), IDLE_MS);
    },
  });
  const reconsiderPause = (): void => observer.setOptions(observer.options);
  const stops = [
    observer.subscribe(() => undefined),
    onlineManager.subscribe(reconsiderPause),
    client.getQueryCache().subscribe(({ type, query }) => {
      if (type === "updated" && query.queryKey[0] === PUBLIC) reconsiderPause();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
