// What the app needs from the phone and the network. `infrastructure/` provides it.
import type {
  EndpointName,
  PlanId,
  Receipt,
  RequestOf,
  ResponseOf,
  StoreName,
  StorePlan,
} from "@destinos/core";

/** The server did not answer. */
export class Unreachable extends Error {}

export interface CallOptions<Name extends EndpointName> {
  signal?: AbortSignal;
  /** A reply already held. The server is asked only whether it has changed. */
  held?: ResponseOf<Name> & { etag: string };
}

/** Throws a `Refusal` or `Unreachable`. */
export type Api = <Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  options?: CallOptions<Name>,
) => Promise<ResponseOf<Name>>;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface BulkStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type PurchaseResult =
  { outcome: "charged"; receipt: Receipt } | { outcome: "cancelled" | "pending" | "failed" };

export interface Billing {
  /** Empty where this build cannot sell. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Null where this build cannot reach a store. */
  restore(): Promise<Receipt[] | null>;
  /** Opens the settings of the store that sold the plan. */
  openManagement(store: StoreName | null): Promise<void>;
}

export type PushPermission = "granted" | "denied" | "unavailable";

export interface Push {
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  onOpen(handler: (gazetteItemId: string) => void): () => void;
  /** Opens the place where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
