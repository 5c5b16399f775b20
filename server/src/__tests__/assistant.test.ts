import { estimatePosting, formatEuros, UNKNOWN_SITUATION } from "@destinos/core";
import { addressedDatabase, cleanUp, later, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { serveOnLoopback } from "../../testing/loopback.ts";
import { LIMA, post, RABAT, RABAT_CONSULATE } from "../../testing/somePosts.ts";
import { forgetOldMessages } from "../application/assistant/conversation.ts";

const QUESTION = "¿Qué puestos hay en Rabat?";
const BOTH_IN_RABAT = ["Canciller · Rabat · Consulado en Rabat", "Canciller · Rabat · Embajada en Marruecos"];
const ask = (client, question = QUESTION, rest = {}) =>
  client.send("POST", "/assistant", { question, ...rest });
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
const completion = (content, finish_reason = "stop") => [
  200,
  { choices: [{ message: { content }, finish_reason }] },
];

test.each([
  [QUESTION, BOTH_IN_RABAT],
  ["How much does the chancellor at the consulate in Morocco earn?", ["Canciller · Rabat"]],
  ["puestos de visados para el grupo C2", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["Which C1 posts pay the most?", ["Canciller · Rabat", "Jefe/Jefa de Negociado de Visados · Lima"]],
  ["Puestos N18", ["Jefe/Jefa de Negociado de Visados · Lima"]],
  ["puestos de nivel 20 o superior", BOTH_IN_RABAT],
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
  expect([body.citations.map(({ label }) => label).sort(), body.remaining]).toEqual([labels.toSorted(), 4]);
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
    text: expect.stringMatching(/^No data on that in the platform\./),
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
    text: expect.stringMatching(
      /^I understood: postings · Lima\.\n\nI found 1 posting:\n\nHay un puesto y otro inventado\./,
    ),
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
  ["is cut off", () => completion("Hay dos [1] y", "length"), 503],
  ["never stops thinking", () => completion("<think>Quizá [1]"), 503],
  ["cites only in its thoughts", () => completion("<think>[1]</think>Mucho."), 200],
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

test.each(["<think>Miro [2].</think>Hay uno [1].", "Miro [2].</think>\nHay uno [1]."])(
  "a model's thoughts are left out: %j",
  async (content) => {
    reply = () => completion(content);
    const { body } = await ask(hosted.client());
    expect([body.text.includes("Miro"), body.text.includes("Hay uno."), body.citations.length]).toEqual([
      false,
      true,
      1,
    ]);
  },
);

test("a model that writes a figure of its own is replaced by the rows", async () => {
  reply = () => completion("Pagan 9.999 € [1].");
  const { text } = (await ask(hosted.client())).body;
  expect([text.includes("9.999"), text.includes("• Canciller")]).toEqual([false, true]);
});

test("an answer says what was understood and the count, and a call leads with its place and closing date", async () => {
  const { body } = await ask(server.client(), "convocatorias de marzo de 2024 en Peru", { language: "es" });
  expect(body.text.split("\n\n")).toEqual([
    "He entendido: BOE · convocatorias · publicación de 1 mar 2024 a 31 mar 2024 · Perú.",
    "He encontrado 1 publicación:",
    "• Lima: el plazo terminó el 22 mar 2024. BOE-A-2024-1, del 1 mar 2024 (libre designación, 1 puesto). No me consta su resultado.",
  ]);
  expect(body.links).toEqual([
    { type: "list", path: "/gazette?kind=call&from=2024-03-01&to=2024-03-31&country=PE", needs: null },
  ]);
});

test("a refusal names the words in the way, and neither it nor an offer of GO costs a question", async () => {
  const client = server.client();
  expect((await ask(client, "puestos en Rabat con piscina")).body.text).toContain(
    "I did not understand “piscina”.",
  );
  for (const [question, needs] of [
    ["¿Quién es el canciller de Rabat?", "holders"],
    ["ciudad más barata", "city"],
  ])
    expect((await ask(client, question)).body).toMatchObject({
      citations: [],
      remaining: 5,
      links: [{ type: "go", needs }],
    });
});

test("a free user's question may name a group, and its list then needs GO", async () => {
  expect((await ask(server.client(), "puestos C1")).body.links).toEqual([
    { type: "list", path: "/?group=C1", needs: "advancedFilters" },
  ]);
  expect((await ask(await server.subscriber(), "puestos C1")).body.links[0].needs).toBeNull();
});

test("pay is the calculator's estimate, with its labels and a link", async () => {
  const { body } = await ask(
    server.client(),
    "How much would a C1 with 4 triennia and two children earn in Lima?",
  );
  const posting = await server.posting(LIMA.code);
  const situation = { ...UNKNOWN_SITUATION, group: "C1", triennia: { C1: 4 }, children: 2 };
  const { estimate } = estimatePosting(
    (await server.guest.get("/catalogue")).salaryTable,
    posting,
    situation,
  );
  expect(body.text).toContain(
    `${formatEuros(estimate.net / 100, "en")} net a month before the abroad indemnity`,
  );
  expect(body.text).toMatch(/×1\.5.*not a payslip.*Triennia: 4\. Children: 2\./s);
  expect(body.links[0].path).toBe(`/calculator?postingId=${posting.id}&group=C1&triennia=4&children=2`);
});

test("a follow-up builds on its own asker's last question, on any server", async () => {
  reply = () => completion("Uno [1].");
  const client = server.client();
  await ask(client, "puestos C1 en Rabat");
  expect((await ask(server.client(), "¿y en Lima?")).body.citations).toEqual([]);
  expect((await ask(hosted.client(client.device), "¿y en Lima?")).body.text).toMatch(
    /^I understood: postings · group C1 · Lima\./,
  );
});

test("a repeated requestId gives the same answer at no cost: at once, on another server and at the limit", async () => {
  reply = () => completion("Uno [1].");
  const client = server.client();
  const again = (on, requestId) => ask(on.client(client.device), QUESTION, { requestId });
  const texts = (await Promise.all([server, server, hosted].map((on) => again(on, "a")))).map(
    ({ body }) => body.text,
  );
  expect([new Set(texts).size, await left(client)]).toEqual([1, 4]);
  for (const requestId of ["b", "c", "d"]) await again(server, requestId);
  const last = await Promise.all([again(server, "e"), again(server, "e")]);
  expect(last.map(({ status }) => status)).toEqual([200, 200]);
  expect((await again(hosted, "e")).body).toMatchObject({
    text: last[0].body.text,
    citations: last[0].body.citations,
    remaining: 0,
  });
  expect((await again(server, "f")).status).toBe(429);
});

test("an answer given to GO is not given again to anyone else, or once GO has ended", async () => {
  const client = await server.subscriber();
  const holders = async (asker) =>
    (await ask(asker, "¿Quién es el canciller de Rabat?", { requestId: "a" })).body.citations.length;
  expect([await holders(client), await holders(server.client(client.device))]).toEqual([2, 0]);
  await client.storeEvent("refund");
  expect(await holders(client)).toBe(0);
});

test("a guest's messages go after 30 days, and an account's stay", async () => {
  await server.guest.setClock("2028-01-01T10:00:00Z");
  await ask(server.client(), "a guest asked");
  await ask(await server.user(), "a user asked");
  const keptOn = async (now) => {
    await server.guest.setClock(now);
    await forgetOldMessages(server.context);
    return (await server.dump()).assistant_messages.match(/a \w+ asked/g).sort();
  };
  expect(await keptOn("2028-01-31T09:00:00Z")).toEqual(["a guest asked", "a user asked"]);
  expect(await keptOn("2028-01-31T11:00:00Z")).toEqual(["a user asked"]);
});
