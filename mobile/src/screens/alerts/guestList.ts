import type { QueryState } from "@/components/layout/QueryStates";

/** Stands for an account's list while nobody is signed in: loaded, empty, and with nothing to ask the server. */
export const GUEST_LIST: QueryState = {
  data: [],
  error: null,
  dataUpdatedAt: 0,
  refetch: async () => undefined,
};
