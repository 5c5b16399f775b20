// What the app needs from the phone and the network. `infrastructure/` provides it.
import type { EndpointName, RequestOf, ResponseOf } from "@destinos/core";

/** The server did not answer, or only a proxy in front of it did. */
export class Unreachable extends Error {}

export interface CallOptions<Name extends EndpointName> {
  signal?: AbortSignal;
  /** A session to call with, in place of the current one. */
  token?: string;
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
