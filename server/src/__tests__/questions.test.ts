import { gazetteFilterSchema, postingFilterSchema } from "@destinos/core";
import fc from "fast-check";
import { cleanUp } from "../../testing/harness.ts";
import { FIFTH_BATCH } from "../../testing/questions/fifthBatch.ts";
import { FIRST_BATCH } from "../../testing/questions/firstBatch.ts";
import { FOURTH_BATCH } from "../../testing/questions/fourthBatch.ts";
import { converse, judge, serverWithSandboxData, setAside } from "../../testing/questions/judge.ts";
import { LAST_BATCH } from "../../testing/questions/lastBatch.ts";
import { SECOND_BATCH } from "../../testing/questions/secondBatch.ts";
import { SIXTH_BATCH } from "../../testing/questions/sixthBatch.ts";
import { THIRD_BATCH } from "../../testing/questions/thirdBatch.ts";
import { CHAT } from "../domain/questions/chat.ts";
import { CUES, phrasesOf } from "../domain/questions/cues.ts";

/** These have an answer, and are refused. A refusal is safe, so they stay as a measure of what is left. */
const STILL_REFUSED = [
  "Hi, could you please list the embassy posts in Morroco? Thanks!",
  "Buenas tardes. Soy del subgrupo A2 y quería informarme de los puestos que hay en el Magreb",
  "Soy jefe de negociado en Madrid, ¿qué puestos hay en Japón?",
];
const ALL = [
  ...FIRST_BATCH,
  ...SECOND_BATCH,
  ...THIRD_BATCH,
  ...FOURTH_BATCH,
  ...FIFTH_BATCH,
  ...SIXTH_BATCH,
  ...LAST_BATCH,
];
let server, subscriber;

beforeAll(async () => {
  server = await serverWithSandboxData();
  subscriber = await server.subscriber();
});
afterAll(cleanUp);

const { aside, rest } = setAside(FIRST_BATCH);
describe.each([
  ["the first batch", rest],
  ["the third that was set aside", aside],
  ["the second batch", SECOND_BATCH],
  ["the third batch", THIRD_BATCH],
  ["the fourth batch", FOURTH_BATCH],
  ["the fifth batch", FIFTH_BATCH],
  ["the sixth batch", SIXTH_BATCH],
  ["the last batch", LAST_BATCH],
])("%s", (_, questions) => {
  test.each(questions)("%s", async (question, expected) => {
    const { verdict, reply } = await judge(server, [question, expected]);
    expect([verdict, reply.text]).toEqual([STILL_REFUSED.includes(question) ? "miss" : "right", reply.text]);
    expect(new Set(reply.citations.map(({ label }) => label)).size).toBe(reply.citations.length);
  });
});

test("See all opens lists that hold exactly the rows that were counted", async () => {
  for (const [question, { subject }] of ALL) {
    const { reply } = await converse(server, question, "go");
    if (!["postings", "gazette", "jobs"].includes(subject) || reply.total === 0) continue;
    const ids = [];
    for (const { path } of reply.links) {
      const { pathname, searchParams } = new URL(path, "http://app");
      const schema = { "/": postingFilterSchema, "/gazette": gazetteFilterSchema }[pathname];
      schema?.strict().parse(Object.fromEntries(searchParams));
      const list = `${pathname === "/" ? "/postings" : pathname}?${searchParams}&limit=200`;
      for (let offset = 0, total = 1; offset < total; offset += 200) {
        const page = await subscriber.get(`${list}&offset=${offset}`);
        total = page.total;
        ids.push(...page.items.map(({ id }) => id));
      }
    }
    expect([question, ids.length]).toEqual([question, reply.total]);
    expect(ids).toEqual(expect.arrayContaining(reply.citations.map(({ id }) => id)));
  }
});

test("no free answer holds a holder's name or a city's figure, whatever was asked before", async () => {
  const secret = /Ejemplo|EJEMPLO|\b(71,5|66,2|121,1|147,1)\b|= 100/;
  const paid = ALL.filter(([, { subject }]) => subject === "holders" || subject === "cities").map(
    ([question]) => [question].flat(),
  );
  const withGo = await Promise.all(
    paid.map(async (question) => (await converse(server, question, "go")).reply.text),
  );
  expect(withGo.filter((text) => secret.test(text)).length).toBeGreaterThan(10);

  const telling = [
    "Rabat",
    "París",
    "Marruecos",
    "embajadora",
    "agregado cultural",
    "nombramientos",
    "adjudicaciones",
    "quién",
    "coste de vida",
    "BOE-A-2026-990004",
    "y",
  ];
  const word = fc.oneof(
    fc.constantFrom(...telling),
    fc.constantFrom(...telling),
    fc.constantFrom(...CUES.words),
  );
  const question = fc.oneof(
    fc.constantFrom(...ALL.flatMap(([text]) => text)),
    fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(" ")),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(question, { minLength: 1, maxLength: 3 }), async (questions) => {
      expect(JSON.stringify((await converse(server, questions, "free")).reply)).not.toMatch(secret);
    }),
    { numRuns: 400, examples: paid.map((questions) => [questions]) },
  );
});

test("the posts that are not reserved to diplomats hold no head of mission", async () => {
  const total = async (filter) => (await server.guest.get(`/postings?q=embajador${filter}`)).total;
  expect([(await total("")) > 0, await total("&diplomatsOnly=false")]).toEqual([true, 0]);
});

test.each([
  ["¿Qué puestos están abiertos este mes?", "puestos · con plazo abierto"],
  [
    "convocatorias abiertas publicadas hoy",
    "BOE · convocatorias · con plazo abierto · publicación 13 ene 2027",
  ],
  [
    "puestos con un específico anual de 14.000 euros o más",
    "puestos · complemento específico desde 1.000,00\u00a0€ al mes",
  ],
  ["¿Qué hay en Lima?", "puestos · Lima"],
  ["¿Qué persona está de canciller en Lima?", "titulares · «canciller» · Lima"],
])("%s is understood as %s", async (question, understood) => {
  expect((await converse(server, question, "go")).reply.text).toContain(`He entendido: ${understood}.`);
});

test("chat around a question's conditions leaves them as they are, or the question is refused", async () => {
  const conditions = [
    "fuera de Europa",
    "excepto China",
    "menos Rabat",
    "no vacantes",
    "sin consulados",
    "de nivel 24 o más",
    "con al menos 900 euros",
    "de libre designación",
    "A2 o C1",
    "en Lima",
  ];
  const read = async (text) =>
    (await converse(server, text, "go")).understood?.conditions.map(({ type, anyOf, negated }) => [
      type,
      anyOf,
      negated,
    ]);
  const chat = fc.constantFrom(...phrasesOf(CHAT));
  const frame = fc.constantFrom("puestos", "plazas", "quiero irme", "destinos para trabajar");
  await fc.assert(
    fc.asyncProperty(
      chat,
      frame,
      fc.constantFrom(...conditions),
      chat,
      async (before, noun, condition, after) => {
        const plain = await read(`puestos ${condition}`);
        expect(plain).toHaveLength(1);
        expect([plain, undefined]).toContainEqual(await read(`${before}, ${noun} ${condition}, ${after}`));
      },
    ),
    { numRuns: 500, seed: 13 },
  );
});

test("what a post requires is its group, corps and method, and the call has the rest", async () => {
  const { reply } = await converse(server, "¿Qué requisitos piden para jefe de visados en Bogotá?", "free");
  expect(reply.text).toMatch(/grupo .*Se cubre por .*los fija cada convocatoria/s);
});

test("a call that has closed says what became of it", async () => {
  const { reply } = await converse(server, "convocatorias de Lisboa", "free");
  expect(reply.text).toMatch(/Resultado: adjudicación \(BOE-A-/);
});

test("a call comes before its later correction", async () => {
  const { reply } = await converse(server, "última convocatoria de Dakar", "free");
  expect(reply.citations.map(({ label }) => label)).toEqual(["BOE-A-2027-990007"]);
});

test("a person's name finds nothing, so an answer cannot tie it to a post", async () => {
  const { reply } = await converse(server, "nombramiento de Persona Ejemplo Lejana", "free");
  expect([reply.citations, reply.text.includes("Islandia")]).toEqual([[], false]);
});
