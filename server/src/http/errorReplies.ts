import { ERROR_STATUS, Refusal } from "@destinos/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { reasonOf } from "../domain/errors.ts";

/** Node's socket errors, and PostgreSQL's classes for a lost connection and a shutdown. */
const OUTAGE = /^(E[A-Z]+|08...|57P0.)$/;

function refusalOf(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal("too_large", "The request's body is too large.");
  if (error.statusCode === 429) return new Refusal("rate_limited", "Too many requests. Wait a moment.");
  return error.statusCode && error.statusCode < 500 ? new Refusal("invalid_request", error.message) : null;
}

export function sendRefusal(reply: FastifyReply, { code, message }: Refusal): FastifyReply {
  return reply.code(ERROR_STATUS[code]).send({ code, message });
}

/** Every error leaves as `{code, message}`. Faults are logged by route, never with the request's values. */
export function errorReplies(
  log: (line: string) => void,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply {
  return (error, request, reply) => {
    const refusal = refusalOf(error);
    if (refusal) return sendRefusal(reply, refusal);
    log(`${request.method} ${request.routeOptions.url} failed. ${reasonOf(error)}`);
    const { code = "" } = Object(error.cause ?? error) as { code?: string };
    return sendRefusal(
      reply,
      OUTAGE.test(code)
        ? new Refusal("unavailable", "The database cannot be reached. Try again.")
        : new Refusal("internal", "Something went wrong. Try again."),
    );
  };
}
