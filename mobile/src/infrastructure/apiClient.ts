import { endpoints, errorSchema, Refusal, type Endpoint, type EndpointName } from "@destinos/core";
import { onlineManager } from "@tanstack/react-query";
import { z } from "zod";
import { Unreachable, type Api } from "@/application/ports";

const TIMEOUT_MS = 15_000;
/** These wait for a model or a store, which have longer time-outs of their own. */
const SLOW: EndpointName[] = ["ask", "verifyReceipt", "localIngest"];
const SLOW_TIMEOUT_MS = 45_000;

/** A newer server may have codes that this app does not know. */
const refusalSchema = z.lazy(() =>
  errorSchema.extend({
    code: z.string().transform((code) => errorSchema.shape.code.catch("internal").parse(code)),
  }),
);

export interface ApiOptions {
  baseUrl: string;
  deviceId: string;
  token(): string | null;
  /** Not called for a request made under a session that has since changed. */
  onRefusal(refusal: Refusal, name: EndpointName): void;
}

type AnyRequest = { params?: Record<string, string>; query?: Record<string, unknown>; body?: unknown };

function pathOf({ path }: Endpoint, { params = {}, query = {} }: AnyRequest): string {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      value === undefined || value === "" ? [] : [[name, String(value)]],
    ),
  ).toString();
  return (
    path.replace(/:(\w+)/, (_, name: string) => encodeURIComponent(params[name] ?? "")) +
    (search && `?${search}`)
  );
}

/** The server's reply or its `Refusal`. Throws on anything else, such as a proxy's 502 or a captive portal's page. */
async function replyOf(response: Response): Promise<unknown> {
  const reply: unknown = await response.json();
  if (response.ok) return reply;
  const { code, message } = refusalSchema.parse(reply);
  return new Refusal(code, message);
}

export function createApi(options: ApiOptions): Api {
  return async (name, request, { signal, held, token = options.token() } = {}) => {
    const endpoint: Endpoint = endpoints[name];
    const { body } = request as AnyRequest;
    const startedOffline = !onlineManager.isOnline();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), SLOW.includes(name) ? SLOW_TIMEOUT_MS : TIMEOUT_MS);
    signal?.addEventListener("abort", () => controller.abort());

    let reply: unknown;
    try {
      const response = await fetch(`${options.baseUrl}/api${pathOf(endpoint, request as AnyRequest)}`, {
        method: endpoint.method,
        signal: controller.signal,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          "x-device-id": options.deviceId,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { "content-type": "application/json" }),
          ...(held && { "if-none-match": held.etag }),
        },
      });
      reply = response.status === 304 ? held : await replyOf(response);
    } catch {
      if (!signal?.aborted) onlineManager.setOnline(false);
      throw new Unreachable();
    } finally {
      clearTimeout(timer);
    }

    // Reconnecting fetches everything again. If any answer counted, one failing route among good ones would loop.
    if (startedOffline) onlineManager.setOnline(true);
    if (!(reply instanceof Refusal)) return reply as never;
    // A screen may read once more just after a sign-out. That is refused, but no session has ended.
    const readAsGuest = !token && endpoint.method === "GET" && reply.code === "unauthorized";
    if (token === options.token() && !readAsGuest) options.onRefusal(reply, name);
    throw reply;
  };
}
