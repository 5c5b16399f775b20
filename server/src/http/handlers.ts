import type { EndpointName, ParsedRequestOf, ResponseOf } from "@destinos/core";
import type { FastifyReply } from "fastify";
import type { Caller } from "./caller.ts";

/** A handler gives its endpoint's response, or that response already encoded as JSON. */
export type Handler<Name extends EndpointName> = (
  request: ParsedRequestOf<Name>,
  caller: Caller,
  reply: FastifyReply,
) => Promise<ResponseOf<Name> | Buffer>;
export type Handlers<Names extends EndpointName> = { [Name in Names]: Handler<Name> };
export type LocalEndpoint = Extract<EndpointName, `local${string}`>;

export const OK = { ok: true } as const;
