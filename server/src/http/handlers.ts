import type { EndpointName, ParsedRequestOf, ResponseOf } from "@destinos/core";
import type { FastifyReply } from "fastify";
import type { LiveCatalogue } from "../application/catalogue/liveCatalogue.ts";
import type { Context } from "../application/ports.ts";
import type { Settings } from "../infrastructure/settings.ts";
import type { Caller } from "./caller.ts";

/** A handler gives its endpoint's response, or that response already encoded as JSON. */
export type Handler<Name extends EndpointName> = (
  request: ParsedRequestOf<Name>,
  caller: Caller,
  reply: FastifyReply,
) => Promise<ResponseOf<Name> | Buffer>;
export type Handlers<Names extends EndpointName> = { [Name in Names]: Handler<Name> };
export type LocalEndpoint = Extract<EndpointName, `local${string}`>;
/** The handlers of one group of endpoints. Those of local mode are in `server/local`. */
export type HandlersOf<Group> = Handlers<Exclude<keyof Group & EndpointName, LocalEndpoint>>;

export const OK = { ok: true } as const;

export interface AppParts {
  context: Context;
  catalogue: LiveCatalogue;
  settings: Settings;
  testData: boolean;
  ingest(): Promise<void>;
}
