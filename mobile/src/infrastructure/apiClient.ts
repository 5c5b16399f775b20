import { endpoints, errorSchema, Refusal, type Endpoint, type EndpointName } from "@destinos/core";
import { Unreachable, type Api } from "@/application/ports";

const TIMEOUT_MS = 15_000;
/** These wait for a model or a store, which have longer time-outs of their own. */
const SLOW: EndpointName[] = ["ask", "verifyReceipt", "localIngest"];
const SLOW_TIMEOUT_MS = 45_000;

export interface ApiOptions {
  baseUrl: string;
  deviceId: string;
  token(): string | null;
  onReachability(reached: boolean): void;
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

export function createApi(options: ApiOptions): Api {
  return async (name, request, { signal, held } = {}) => {
    const endpoint: Endpoint = endpoints[name];
    const { body } = request as AnyRequest;
    const token = options.token();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), SLOW.includes(name) ? SLOW_TIMEOUT_MS : TIMEOUT_MS);
    signal?.addEventListener("abort", () => controller.abort());

    let response: Response;
    let reply: unknown;
    try {
      response = await fetch(`${options.baseUrl}/api${pathOf(endpoint, request as AnyRequest)}`, {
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
      // A success that is not JSON is a captive portal's page, not the server.
      reply =
        response.status === 304
          ? held
          : await (response.ok ? response.json() : response.json().catch(() => null));
    } catch {
      if (!signal?.aborted) options.onReachability(false);
      throw new Unreachable();
    } finally {
      clearTimeout(timer);
    }

    options.onReachability(true);
    if (response.ok || response.status === 304) return reply as never;
    const { code, message } = errorSchema.safeParse(reply).data ?? {
      code: "internal",
      message: `The server answered ${response.status}.`,
    };
    const refusal = new Refusal(code, message);
    if (token === options.token()) options.onRefusal(refusal, name);
    throw refusal;
  };
}
