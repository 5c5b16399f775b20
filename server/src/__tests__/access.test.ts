import { addressedDatabase, cleanUp, TestServer } from "../../testing/harness.ts";
import { award, decree } from "../../testing/inventedPages.ts";
import { admin, startProgram } from "../../testing/processes.ts";
import { RABAT } from "../../testing/somePosts.ts";
import { importCities } from "../application/ingestion/cityImports.ts";
import { importJobs } from "../application/ingestion/jobImports.ts";

let server, ids;
beforeAll(async () => {
  server = await TestServer.start();
  await server.ingest(
    award("BOE-A-2024-1", "2024-03-01", [[RABAT, "SECRETA EJEMPLO, ANA"]]),
    decree("BOE-A-2024-2", "2024-03-02", "appoint", "Embajadora de España en Marruecos", "Berta Decretada"),
  );
  await server.importText(
    importCities,
    `city,year,source,col_index\nRabat,${new Date().getFullYear()},Invented,71.37`,
  );
  await server.importText(
    importJobs,
    "mission,city,role,source_url\nEmbajada,Lima,Chófer,https://example.org",
  );
  ids = {
    postings: (await server.posting(RABAT.code)).id,
    gazette: "BOE-A-2024-1",
    jobs: (await server.guest.get("/jobs")).items[0].id,
  };
});
afterAll(cleanUp);

const all = (status) => ({ guest: status, free: status, go: status });
const OPEN = all(200);
const SIGNED_IN = { ...OPEN, guest: 401 };
const GO_ONLY = { guest: 403, free: 403, go: 200 };

/** Every route, with the status that each kind of caller gets and a body to send. Those that end the session come last. */
const ROUTES = {
  "GET /health": [OPEN],
  "GET /info": [OPEN],
  "GET /openapi.json": [OPEN],
  "GET /catalogue": [OPEN],
  "GET /postings": [OPEN],
  "GET /postings?group=A1": [GO_ONLY],
  "GET /postings?levelMin=14": [GO_ONLY],
  "GET /postings?levelMax=30": [GO_ONLY],
  "GET /postings?postName=can": [GO_ONLY],
  "GET /postings/{id}": [OPEN],
  "GET /postings/{id}/holders": [GO_ONLY],
  "GET /postings/{id}/city": [GO_ONLY],
  "GET /cities/coverage": [OPEN],
  "GET /gazette": [OPEN],
  "GET /gazette/{id}": [OPEN],
  "GET /jobs": [OPEN],
  "GET /jobs/{id}": [OPEN],
  "POST /auth/start": [all(400), { provider: "google" }],
  "POST /auth/callback": [all(400), {}],
  "POST /auth/signin": [OPEN, { provider: "local", token: "a@example.org" }],
  "GET /me": [SIGNED_IN],
  "PATCH /me": [SIGNED_IN, { pushAlerts: false }],
  "PUT /me/push-token": [SIGNED_IN, { pushToken: "t" }],
  "GET /me/mailbox": [SIGNED_IN],
  "GET /me/alerts": [SIGNED_IN],
  "GET /searches": [SIGNED_IN],
  "POST /searches": [GO_ONLY, { name: "Rabat", filter: { q: "rabat" } }],
  "DELETE /searches/{id}": [{ ...all(404), guest: 401 }],
  "GET /unsubscribe/{token}": [all(400)],
  "POST /unsubscribe/{token}": [all(400)],
  "GET /favourites": [SIGNED_IN],
  "PUT /favourites": [SIGNED_IN, {}],
  "POST /assistant": [OPEN, { question: "¿Quién ocupa los puestos de Rabat?" }],
  "GET /assistant/usage": [OPEN],
  "POST /entitlements/verify": [
    { ...all(400), guest: 401 },
    { store: "apple", receipt: "x" },
  ],
  "POST /support": [GO_ONLY, { subject: "s", message: "m" }],
  "POST /stores/apple/notifications": [all(400), {}],
  "POST /stores/google/notifications": [all(400), {}],
  "POST /local/clock": [OPEN, { now: null }],
  "POST /local/ingest": [all(400)],
  "GET /local/outbox": [OPEN],
  "GET /local/store/account?account=a": [OPEN],
  "POST /local/store/purchase": [OPEN, { account: "a", planId: "monthly" }],
  "POST /local/store/events": [OPEN, { account: "a", type: "renew" }],
  "POST /auth/signout": [SIGNED_IN],
  "DELETE /me": [SIGNED_IN],
};

const CALLERS = {
  guest: ["guest", () => server.client()],
  free: ["free", () => server.user()],
  trial: ["go", () => server.subscriber("yearly")],
  paid: ["go", () => server.subscriber("monthly")],
  lapsed: [
    "free",
    () => server.subscriber().then((client) => client.storeEvent("expire").then(() => client)),
  ],
};

test("every route is in the table", async () => {
  const { paths } = await server.guest.get("/openapi.json");
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace("/api", "")}`),
  );
  expect(served.sort()).toEqual([...new Set(Object.keys(ROUTES).map((route) => route.split("?")[0]))].sort());
});

test.each(Object.entries(CALLERS))("every route as %s", async (_, [kind, create]) => {
  const client = await create();
  const statuses = {};
  let seen = "";
  for (const [route, [, body]] of Object.entries(ROUTES)) {
    const [method, path] = route.split(" ");
    if (method === "DELETE" && client.token) await client.signIn();
    const reply = await client.send(method, path.replace("{id}", ids[path.split("/")[1]]), body);
    statuses[route] = reply.status;
    seen += JSON.stringify(reply.body);
  }
  expect(statuses).toEqual(
    Object.fromEntries(Object.entries(ROUTES).map(([route, [expected]]) => [route, expected[kind]])),
  );
  expect([/Secreta Ejemplo/.test(seen), /71\.4/.test(seen)]).toEqual([kind === "go", kind === "go"]);
});

test.each([
  "Who is the ambassador in Morocco?",
  "BOE-A-2024-2",
  "resoluciones de Rabat",
  "nombramientos en Marruecos",
  "coste de vida en Rabat",
])("the assistant gives a free user no name or city figure: %s", async (question) => {
  expect(JSON.stringify(await server.client().ok("POST", "/assistant", { question }))).not.toMatch(
    /Decretada|Secreta |71[.,]4/,
  );
});

test("the assistant gives GO both", async () => {
  const go = await server.subscriber();
  expect(
    (await go.ok("POST", "/assistant", { question: "Who is the ambassador in Morocco?" })).text,
  ).toContain("Berta Decretada");
  expect(
    (await go.ok("POST", "/assistant", { question: "coste de vida en Rabat", language: "es" })).text,
  ).toContain("71,4");
});

test.each([
  ["GET", "/postings?limit=201", undefined, 400],
  ["GET", `/gazette?q=${"a".repeat(201)}`, undefined, 400],
  ["GET", "/gazette?from=2024-02-30", undefined, 400],
  ["GET", "/postings/%E0%A4", undefined, 400],
  ["GET", "/postings/none", undefined, 404],
  ["GET", "/jobs/%00", undefined, 404],
  ["GET", "/nowhere", undefined, 404],
  ["POST", "/assistant", { question: "a\0b" }, 400],
  ["POST", "/assistant", { question: "a".repeat(501) }, 400],
  ["POST", "/assistant", { question: "a".repeat(200_000) }, 413],
])("bad input gets a clear error %#", async (method, path, body, status) => {
  expect(await server.guest.send(method, path, body)).toEqual({
    status,
    body: { code: expect.any(String), message: expect.any(String) },
  });
});

test("an empty filter is no filter, and a query is only text", async () => {
  expect((await server.guest.get("/postings?q=&country=&group=")).total).toBe(2);
  expect(
    (await server.guest.get(`/postings?q=${encodeURIComponent("'; drop table postings; --")}`)).total,
  ).toBe(0);
});

test("rates and new devices are capped by default", async () => {
  const limited = await TestServer.start({ RATE_LIMIT: "" });
  const ask = (client) => client.send("POST", "/assistant", { question: "puestos" });
  await ask(limited.guest);
  const replies = await Promise.all(Array.from({ length: 25 }, () => ask(limited.client())));
  expect(replies.filter(({ body }) => body.code === "too_many_devices")).toHaveLength(6);
  expect((await ask(limited.guest)).status).toBe(200);
  const tickets = await Promise.all(
    Array.from({ length: 12 }, () => limited.guest.send("POST", "/support", {})),
  );
  expect(tickets.filter(({ body }) => body.code === "rate_limited")).toHaveLength(2);
});

describe("modes", () => {
  test("production refuses what local mode made, and local mode then refuses the database", async () => {
    const env = await addressedDatabase();
    const local = await TestServer.start(env);
    const client = await local.user();
    const receipt = await client.buy();
    await local.running.stop();

    const production = await TestServer.start(env, "production");
    client.url = production.running.url;
    expect((await client.send("GET", "/me")).status).toBe(401);
    expect(
      (await client.send("POST", "/auth/signin", { provider: "local", token: client.email })).status,
    ).toBe(401);
    expect((await client.send("POST", "/entitlements/verify", { store: "local", receipt })).status).toBe(401);
    expect(production.context.stores.local).toBeUndefined();
    for (const route of Object.keys(ROUTES).filter((name) => name.includes("/local/")))
      expect((await client.send(...route.split(" "))).status).toBe(404);
    await expect(TestServer.start(env)).rejects.toThrow("Production has used this database");
    expect((await admin(env, "user", "ledger", client.email)).output).toContain("free");
  });

  test.each([
    [[], {}, "DATABASE_URL"],
    [["--local"], { HOST: "0.0.0.0" }, "--lan"],
    [["--local"], { PORT: "eighty" }, "PORT"],
  ])("the server will not start with %j and %j", async (args, env, named) => {
    const { exited, output } = startProgram("server", args, env);
    expect([await exited, output()]).toEqual([1, expect.stringContaining(named)]);
  });
});
