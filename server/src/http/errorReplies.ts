import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { ERROR_STATUS, Refusal } from "@destinos/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { reasonOf } from "../domain/errors.ts";
import { isOutage } from "../infrastructure/database/watchdog.ts";
import type { Log } from "../infrastructure/logging.ts";

function refusalOf(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal("too_large", "The request's body is too large.");
  if (error.statusCode === 429) return new Refusal("rate_limited", "Too many requests. Wait a moment.");
  return error.statusCode && error.statusCode < 500 ? new Refusal("invalid_request", error.message) : null;
}

export function sendRefusal(reply: FastifyReply, { code, message }: Refusal): FastifyReply {
  return reply.code(ERROR_STATUS[code]).send({ code, message });
}

/** By the code of Node's error. */
const BROKEN_REQUESTS: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal("headers_too_large", "The request's address or headers are too large."),
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal("timed_out", "The request took too long to arrive."),
};

/** Node could not read the request, so there is no reply to fill in, only the socket. */
export function refuseBrokenRequest(error: { code: string }, socket: Socket): void {
  const { code, message } =
    BROKEN_REQUESTS[error.code] ?? new Refusal("invalid_request", "The request is not valid HTTP.");
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${ERROR_STATUS[code]} ${STATUS_CODES[ERROR_STATUS[code]]}`,
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
    "Connection: close",
  ];
  if (socket.writable) socket.write([...head, "", body].join("\r\n"));
  socket.destroy();
}

/** Every error leaves as `{code, message}`. Faults are logged by route, never with the request's values. */
export function errorReplies(
  log: Log,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply {
  return (error, request, reply) => {
    const refusal = refusalOf(error);
    if (refusal) return sendRefusal(reply, refusal);
    log(`${request.method} ${request.routeOptions.url} failed. ${reasonOf(error)}`, error);
    return sendRefusal(
      reply,
      isOutage(error)
        ? new Refusal("unavailable", "The database cannot be reached. Try again.")
        : new Refusal("internal", "Something went wrong. Try again."),
    );
  };
}
