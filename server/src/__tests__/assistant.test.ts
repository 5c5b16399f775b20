import { addressedDatabase, cleanUp, later, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { serveOnLoopback } from "../../testing/loopback.ts";
import { LIMA, post, RABAT, RABAT_CONSULATE } from "../../testing/somePosts.ts";

const QUESTION = "¿Qué puestos hay en Rabat?";
const ask = (client, question = QUESTION) => client.send("POST", "/assistant", { question });
const left = async (client) => (await client.get("/assistant/usage")).remaining;
let server, hosted, model, reply;

beforeAll(async () => {
  const env = await addressedDatabase();
  model = later(await serveOnLoopback(() => reply()), (loopback) => loopback.close());
  server = await TestServer.start(env);
  await server.staffing([
    RABAT,
    RABAT_CONSULATE,
    LIMA,
    post("Miami", "consulate", "7000009", { name: "VICECONSUL", level: 0 }),
  ]);
  await server.ingest(call("BOE-A-2024-1", "2024-03-01", [LIMA]));
  hosted = await TestServer.start({
    ...env,
    MODEL_BASE_URL: `${model.url}/v1`,
    MODEL_NAME: "own",
    MODEL_TIMEOUT_MS: "1500",
  });
});
afterEach(() => Promise.all([server, hosted].map(({ guest }) => guest.setClock(null))));
afterAll(cleanUp);
const completion = (content) => [200, { choices: [{ message: { content } }] }];

test.each([
  [QUESTION, ["Canciller · Rabat", "Canciller · Rabat"]],
  ["How much does the chancellor at the consulate in Morocco earn?", ["Canciller · Rabat"]],
  ["puestos de visados para el grupo C2", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["Which C1 posts pay the most?", ["Canciller · Rabat", "Jefe/Jefa de Negociado de Visados · Lima"]],
  ["Puestos N18", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["puestos de nivel 20 o superior", ["Canciller · Rabat", "Canciller · Rabat"]],
  ["posts at level 20 or below", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["plazas entre nivel 17 y 23", ["Jefe/Jefa de Negociado de Visados · Lima", "Canciller · Rabat"]],
  ["embassy posts outside Morocco", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["¿Qué puestos hay en Lima para funcionarios del Estado?", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["¿Qué puestos hay fuera de Perú de nivel 22?", ["Canciller · Rabat"]],
  ["Fuera de España, ¿qué puestos hay en Lima?", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["Any posts in the US?", ["Vicecónsul · Miami"]],
  ["¿Hay alguna convocatoria para Perú?", ["BOE-A-2024-1"]],
  ["What are the latest calls?", ["BOE-A-2024-1"]],
  ["Háblame de BOE-A-2024-1", ["BOE-A-2024-1"]],
])("%s", async (question, labels) => {
  const { body } = await ask(server.client(), question);
  expect([body.citations.map(({ label }) => label), body.remaining]).toEqual([labels, 4]);
});

test.each([
  "¿Qué puestos de canciller hay en Narnia?",
  "¿Qué puestos hay en Oslo?",
  "Give me a recipe for paella",
  "convocatorias en Rabat",
  "¿Quién ganó el mundial?",
  "¿Se usa el euro?",
  "puestos en la OTAN",
  "¿Qué nivel tiene el puesto 1234567?",
])("no data, at no cost: %s", async (question) => {
  expect((await ask(server.client(), question)).body).toMatchObject({
    text: "No data on that in the platform",
    citations: [],
    remaining: 5,
  });
});

test("twenty questions at once, over two servers, get five answers", async () => {
  reply = () => completion("Dos puestos [1].");
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, index) => ask((index % 2 ? server : hosted).client("one-device"))),
  );
  expect(replies.map(({ status, body }) => body.code ?? status).sort()).toEqual([
    ...Array(5).fill(200),
    ...Array(15).fill("limit_reached"),
  ]);
});

test.each([
  ["2027-03-27T23:00:00Z", "2027-03-28T22:00:00.000Z"],
  ["2027-10-30T22:00:00Z", "2027-10-31T23:00:00.000Z"],
])("the Madrid day from %s lasts until %s", async (start, end) => {
  const client = server.client();
  await client.setClock(start);
  expect((await ask(client)).body).toMatchObject({ remaining: 4, resetsAt: end });
  await client.setClock(new Date(Date.parse(end) - 60_000).toISOString());
  expect(await left(client)).toBe(4);
  await client.setClock(end);
  expect(await left(client)).toBe(5);
});

test("signing in, out or deleting the account gives no more questions, and GO has no limit", async () => {
  const phone = server.client();
  await ask(phone);
  await phone.signIn();
  for (let count = 0; count < 4; count++) await ask(phone);
  expect(await left(await server.client().signIn(phone.email))).toBe(1);
  await phone.ok("DELETE", "/me");
  expect((await ask(server.client(phone.device))).status).toBe(429);
  expect((await ask(await phone.signIn())).status).toBe(429);
  await phone.buy();
  expect((await ask(phone)).body).toMatchObject({ remaining: null });
});

test("a hosted model gets only the retrieved rows, and citations outside them are dropped", async () => {
  reply = () => completion("Hay un puesto [1] y otro inventado [7].");
  const { body } = await ask(hosted.client(), "puestos en Lima");
  expect(body).toMatchObject({
    text: "Hay un puesto y otro inventado.",
    citations: [{ type: "posting", id: (await server.posting(LIMA.code)).id }],
  });
  const { url, body: sent } = model.received.at(-1);
  expect([url, sent.includes("Visados"), sent.includes("Rabat")]).toEqual([
    "/v1/chat/completions",
    true,
    false,
  ]);
  expect((await server.dump()).assistant_messages).toContain("Hay un puesto y otro inventado.");
});

test.each([
  ["fails", () => [500, ""], 503],
  ["hangs", () => null, 503],
  ["talks nonsense", () => [200, "<html>"], 503],
  ["cites nothing", () => completion("Mucho."), 200],
])("a model that %s costs nothing", async (_, behaviour, status) => {
  reply = behaviour;
  const client = hosted.client();
  expect([(await ask(client)).status, await left(client)]).toEqual([status, 5]);
  expect(hosted.logs.join()).not.toContain("Rabat");
});

test("a question that fails after midnight is given back to its own day", async () => {
  const client = hosted.client();
  reply = () => completion("Sí [1].");
  await client.setClock("2027-05-02T10:00:00Z");
  await ask(client);
  await client.setClock("2027-05-01T21:59:00Z");
  reply = () => client.setClock("2027-05-01T22:01:00Z").then(() => [500, ""]);
  await ask(client);
  expect(await left(client)).toBe(4);
});
