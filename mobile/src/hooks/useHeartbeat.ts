import { useQuery } from "@tanstack/react-query";
import { PUBLIC } from "@/application/queries";
import { useCatalogue, useServiceInfo } from "./useCatalogue";
import { useOffline, useServices } from "./useServices";

/** A little over five minutes, so that no five minutes hold two requests. */
const IDLE_MS = 301_000;
/** While the app waits for something, the pauses start short and grow. */
const FIRST_PAUSE_MS = 4000;
const GROWTH = 1.1;

/** The app's only polling: has the catalogue changed, has an import finished, is the server back? */
export function useHeartbeat(): void {
  const { api, client, queries } = useServices();
  const [catalogue, info, offline] = [useCatalogue().data, useServiceInfo(), useOffline()];
  const expectsData =
    catalogue?.postings?.length === 0 || info?.sources?.some(({ state }) => state === "running");

  async function beat(): Promise<void> {
    // An answer ends being offline, and the screens then fetch their own data.
    if (offline) return void (await api("health", {}));
    const newInfo = expectsData ? await client.fetchQuery({ ...queries.info, staleTime: 0 }) : info;
    const { etag } = await client.fetchQuery({ ...queries.catalogue, staleTime: 0 });
    if (etag === catalogue?.etag && newInfo === info) return;
    await client.invalidateQueries({
      queryKey: [PUBLIC],
      predicate: ({ queryKey }) => queryKey[1] !== "catalogue",
    });
  }

  useQuery({
    // Each new wait is a new query, whose count of beats starts again.
    queryKey: ["heartbeat", offline, expectsData],
    queryFn: () =>
      beat().then(
        () => null,
        () => null,
      ),
    // The screens make the first requests, so only the interval starts a beat.
    initialData: null,
    staleTime: "static",
    gcTime: 0,
    refetchInterval: ({ state }) =>
      offline || expectsData ? Math.min(FIRST_PAUSE_MS * GROWTH ** state.dataUpdateCount, IDLE_MS) : IDLE_MS,
  });
}
