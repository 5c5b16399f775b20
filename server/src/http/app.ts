import { endpoints, errorSchema, Refusal, type Endpoint, type EndpointName } from "@destinos/core";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import fastify, { type FastifyInstance, type FastifyReply } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Context } from "../application/ports.ts";
import { loadLocalMode } from "../infrastructure/localMode.ts";
import type { Log } from "../infrastructure/logging.ts";
import { isProxyIn } from "../infrastructure/proxies.ts";
import { addressOf, Caller } from "./caller.ts";
import { errorReplies, refuseBrokenRequest, sendRefusal } from "./errorReplies.ts";
import type { AppParts, Handlers, LocalEndpoint } from "./handlers.ts";
import { accountHandlers } from "./handlers/account.ts";
import { alertsHandlers } from "./handlers/alerts.ts";
import { assistantHandlers } from "./handlers/assistant.ts";
import { catalogueHandlers } from "./handlers/catalogue.ts";
import { citiesHandlers } from "./handlers/cities.ts";
import { favouritesHandlers } from "./handlers/favourites.ts";
import { jobsHandlers } from "./handlers/jobs.ts";
import { serviceHandlers } from "./handlers/service.ts";
import { addWebFiles } from "./webApp.ts";
import { addProviderRoutes } from "./providerRoutes.ts";
import { addUnsubscribeRoutes } from "./unsubscribeRoutes.ts";

const MAX_BODY_BYTES = 128 * 1024;
const REQUESTS_PER_MINUTE = 1200;
/** Routes that write rows or call other services have a lower rate of their own. */
const SLOWER: Partial<Record<EndpointName, number>> = {
  startSignIn: 60,
  signIn: 60,
  verifyReceipt: 60,
  ask: 120,
  support: 10,
};

type AnyHandler = (request: unknown, caller: Caller, reply: FastifyReply) => Promise<unknown>;

function addEndpoint(api: FastifyInstance, context: Context, name: EndpointName, handler: AnyHandler): void {
  const { method, path, summary, needs, params, query, body, response }: Endpoint = endpoints[name];
  const max = SLOWER[name];
  api.route({
    method,
    url: path,
    config: max ? { rateLimit: { max } } : {},
    schema: {
      operationId: name,
      summary,
      ...(needs && { security: [{ session: [] }] }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response, default: errorSchema },
    },
    async handler(request, reply) {
      const caller = new Caller(context, request);
      if (needs) await (needs === "account" ? caller.user() : caller.mustHave(needs));
      const result = await handler(request, caller, reply);
      reply.type("application/json; charset=utf-8");
      return result;
    },
  });
}

async function addApi(api: FastifyInstance, parts: AppParts): Promise<void> {
  const { context, settings, ingest } = parts;
  if (settings.RATE_LIMIT)
    await api.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      timeWindow: "1 minute",
      keyGenerator: addressOf,
    });
  api.addHook("onRequest", ({ query }, reply, done) => {
    reply.header("cache-control", "no-store");
    // An empty filter is no filter.
    const values = query as Record<string, unknown>;
    for (const name in values) if (values[name] === "") values[name] = undefined;
    done();
  });

  const always: Handlers<Exclude<EndpointName, LocalEndpoint>> = {
    ...serviceHandlers(parts),
    ...catalogueHandlers(parts),
    ...citiesHandlers(parts),
    ...jobsHandlers(parts),
    ...accountHandlers(parts),
    ...alertsHandlers(parts),
    ...favouritesHandlers(parts),
    ...assistantHandlers(parts),
  };
  const local = context.mode === "local" ? await loadLocalMode() : null;
  local?.addPushSignal(api, context.db);
  for (const [name, handler] of Object.entries({ ...always, ...local?.localHandlers(context, ingest) }))
    addEndpoint(api, context, name as EndpointName, handler as AnyHandler);
  await addProviderRoutes(api, context);
  await addUnsubscribeRoutes(api, context);
  api.get("/openapi.json", { schema: { summary: "This document" } }, async () => api.swagger());
}

export async function buildApp(parts: AppParts, log: Log): Promise<FastifyInstance> {
  const { settings } = parts;
  const onError = errorReplies(log);
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: isProxyIn(settings.TRUST_PROXY),
    clientErrorHandler: refuseBrokenRequest,
    frameworkErrors: onError,
  });
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(onError);
  app.addHook("onRequest", ({ headers }, _, done) => {
    // Many clients send a JSON type with every request, even one with no body.
    if (headers["content-type"] && !Number(headers["content-length"]) && !headers["transfer-encoding"])
      delete headers["content-type"];
    done();
  });
  await app.register(swagger, {
    openapi: {
      info: { title: "Destinos API", version: "2.0.0" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register((api) => addApi(api, parts), { prefix: "/api" });

  if (settings.WEB_DIR) await addWebFiles(app, settings.WEB_DIR);
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isScreen = settings.WEB_DIR && method === "GET" && !/^\/(api|_expo|assets)(\/|\?|$)/.test(url);
    return isScreen
      ? reply.header("x-frame-options", "DENY").sendFile("index.html")
      : sendRefusal(reply, new Refusal("not_found", "No such route."));
  });
  return app;
}
