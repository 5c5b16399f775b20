import { cleanUp, TestServer } from "../../testing/harness.ts";
import { amendment, award, call, decree } from "../../testing/inventedPages.ts";
import { LIMA, post, RABAT, RABAT_CONSULATE } from "../../testing/somePosts.ts";
import { changeCatalogue } from "../application/catalogue/rebuild.ts";
import { importModules } from "../application/ingestion/payImports.ts";
import { correctMatch, correctPosting } from "../application/operator/corrections.ts";
import { correctHolder, eraseHolder } from "../application/operator/holderCorrections.ts";
import { statusOf } from "../application/operator/status.ts";

let server;
let go;
beforeEach(async () => {
  server = await TestServer.start();
  await server.guest.setClock("2027-01-06T12:00:00Z");
  go = await server.subscriber();
});
afterEach(cleanUp);

const holdersAt = async (id) =>
  (await go.get(`/postings/${id}/holders`)).items.map(({ displayName, fromDate, toDate }) => [
    displayName,
    fromDate,
    toDate,
  ]);
const holders = async (code) => holdersAt((await server.posting(code)).id);
const matched = async (ref) =>
  (await go.get(`/gazette/${ref}`)).matchedPostings.map(({ postCode }) => postCode);
const unmatched = async () =>
  (await statusOf(server.context)).unmatchedRows.map(({ gazetteRef }) => gazetteRef);
const MOROCCO = "Embajadora de España en el Reino de Marruecos";
const first = award("BOE-A-2021-1", "2021-03-01", [[RABAT, "EJEMPLO UNO, ANA"]]);
const second = award("BOE-A-2024-2", "2024-03-01", [
  [RABAT, "EJEMPLO DOS, BERTA"],
  [LIMA, "EJEMPLO TRES, CARLA"],
]);

test("any order of ingestion gives the same catalogue, and running it twice changes nothing", async () => {
  const steps = [
    (target) => target.ingest(first),
    (target) => target.ingest(call("BOE-A-2025-3", "2025-06-02", [{ ...RABAT, level: 26, yearlyEur: null }])),
    (target) =>
      target.staffing(
        [RABAT, post("Rabat", "embassy", "7000009", { name: "JEFE / JEFA DE MISION", level: 30 })],
        { asOf: "2025-01-01" },
      ),
    (target) =>
      target.ingest(second, decree("BOE-A-2023-4", "2023-01-10", "appoint", MOROCCO, "Dora Ejemplo")),
  ];
  const other = await TestServer.start();
  for (const step of steps) await step(server);
  for (const step of steps.toReversed()) await step(other);
  const derived = async (target) => {
    return [
      (await target.guest.get("/gazette")).items.map(({ ingestedAt: _, ...item }) => item),
      (await target.dump()).holders,
      (await target.guest.get("/catalogue")).postings.map(({ updatedAt: _, ...posting }) => posting),
    ];
  };
  expect(await derived(other)).toEqual(await derived(server));
  expect(await server.posting(RABAT.code)).toMatchObject({
    level: 26,
    specificAllowanceEur: 1000,
    figuresSource: "staffing",
    figuresDate: "2025-01-01",
    groups: ["A1", "A2"],
  });
  expect(await matched("BOE-A-2023-4")).toEqual(["7000009"]);

  const { etag } = await go.get("/catalogue");
  const { gazette_items, staffing_lists } = await server.dump();
  for (const step of steps) await step(server);
  expect((await go.send("GET", "/catalogue", undefined, { "if-none-match": etag })).status).toBe(304);
  expect(await server.dump()).toMatchObject({ gazette_items, staffing_lists });
});

test("an award gives holders, never the previous post's figures, and keeps names out of everything public", async () => {
  await server.ingest(second, first);
  expect(await holders(RABAT.code)).toEqual([
    ["Berta Ejemplo Dos", "2024-03-01", null],
    ["Ana Ejemplo Uno", "2021-03-01", "2024-03-01"],
  ]);
  expect(await server.posting(RABAT.code)).toMatchObject({
    level: 24,
    specificAllowanceEur: null,
    groups: [],
  });
  expect((await go.get("/gazette?q=berta")).total).toBe(0);
  const tables = Object.entries(await server.dump());
  expect(tables.filter(([, text]) => /berta/i.test(text)).map(([name]) => name)).toEqual([
    "holder_mentions",
    "holders",
  ]);
  expect(tables.filter(([, text]) => /9876543|7777777/.test(text))).toEqual([]);
});

test("a row with no code joins by mission and name, unless twins make that a guess", async () => {
  await server.staffing([RABAT, RABAT_CONSULATE, LIMA, { ...LIMA, code: "7000004" }]);
  await server.ingest(
    call("BOE-A-2024-5", "2024-05-01", [
      { ...RABAT_CONSULATE, code: "" },
      { ...LIMA, code: "" },
    ]),
  );
  expect(await matched("BOE-A-2024-5")).toEqual([RABAT_CONSULATE.code]);
  expect(await unmatched()).toEqual(["BOE-A-2024-5"]);
  expect((await go.get("/gazette?q=lima&country=PE")).items).toMatchObject([{ places: ["Rabat", "Lima"] }]);
  expect((await go.get("/postings")).total).toBe(4);
});

test("two rows of one annex with one name and no code lend their figures to no posting", async () => {
  await server.staffing([LIMA], { asOf: "2024-01-01" });
  const uncoded = { ...LIMA, code: "" };
  await server.ingest(
    call("BOE-A-2024-5", "2024-05-01", [uncoded, { ...uncoded, level: 22, yearlyEur: 9800 }]),
  );
  expect(await server.posting(LIMA.code)).toMatchObject({ level: 18, specificAllowanceEur: 400 });
  expect(await unmatched()).toEqual(["BOE-A-2024-5", "BOE-A-2024-5"]);
});

test("a posting keeps its id when it gains a code", async () => {
  await server.ingest(call("BOE-A-2024-5", "2024-05-01", [{ ...LIMA, code: "" }]));
  const [{ id }] = (await go.get("/postings")).items;
  await server.staffing([LIMA]);
  await server.staffing([LIMA, { ...LIMA, code: "7000004" }]);
  expect((await server.posting(LIMA.code)).id).toBe(id);
});

test("a post that leaves the staffing list becomes inactive, and a large loss needs confirming", async () => {
  await server.staffing([RABAT, LIMA]);
  const { id } = await server.posting(LIMA.code);
  await go.ok("PUT", "/favourites", { add: [id] });
  await expect(server.staffing([RABAT])).rejects.toThrow("would deactivate 1 of 2 posts");
  expect((await go.get("/postings")).total).toBe(2);
  await server.staffing([{ ...RABAT, yearlyEur: null }], { confirm: true });
  expect((await go.get("/postings")).items).toMatchObject([
    { postCode: RABAT.code, specificAllowanceEur: 1000 },
  ]);
  expect(await go.get(`/postings/${id}`)).toMatchObject({ active: false });
  expect((await go.get("/favourites")).postingIds).toEqual([id]);
});

test("a post known only from old annexes becomes inactive", async () => {
  await server.ingest(call("BOE-A-2019-1", "2019-01-08", [RABAT]));
  expect((await server.posting(RABAT.code)).active).toBe(true);
  await go.setClock("2027-01-09T12:00:00Z");
  await server.shown(changeCatalogue(server.context));
  expect((await server.posting(RABAT.code)).active).toBe(false);
});

test("a unit that the directory lacks is read from its name, and Jerusalem takes the list's country", async () => {
  await server.staffing([
    { ...RABAT, unitCode: "60001", unitName: "MISION DIPLOMATICA EN MOLDAVIA - CHISINAU", country: "498" },
    { ...LIMA, unitCode: "27324", unitName: "OFICINA CONSULAR EN JERUSALEN", country: "376" },
  ]);
  expect((await go.get("/postings")).items).toMatchObject([
    { city: "Chisinau", countryId: "MD", missionType: "embassy" },
    { city: "Jerusalén", countryId: "IL" },
  ]);
});

test("decrees give heads of resident missions only, and a deputy does not displace the head", async () => {
  const union = "Embajadora Representante Permanente de España ante la Unión Europea";
  await server.ingest(
    decree("BOE-A-2024-1", "2024-01-10", "appoint", union, "Ana Ejemplo"),
    decree("BOE-A-2024-2", "2024-01-11", "dismiss", union, "Zoe Muestra"),
    decree(
      "BOE-A-2024-3",
      "2024-02-10",
      "appoint",
      union.replace("Permanente", "Permanente Adjunta"),
      "Berta Ejemplo",
    ),
    decree(
      "BOE-A-2024-4",
      "2024-02-10",
      "appoint",
      "Embajadora de España en la República de Palaos",
      "Carla Ejemplo",
    ),
  );
  const { items } = await go.get("/postings");
  expect(items).toMatchObject([{ level: 30, groups: ["A1"], specificAllowanceEur: null }, { level: null }]);
  expect(await holdersAt(items[0].id)).toEqual([
    ["Ana Ejemplo", "2024-01-10", null],
    ["Zoe Muestra", null, "2024-01-11"],
  ]);
  expect(await unmatched()).toEqual([]);
});

test("corrections and annulments change what they identify, and the rest is listed", async () => {
  const offer = call("BOE-A-2023-9", "2023-10-02", [RABAT, LIMA]);
  await server.ingest(
    amendment(
      "BOE-A-2024-6",
      "2024-04-01",
      "corrigen errores en la",
      second,
      "Donde dice: «EJEMPLO TRES, CARLA», debe decir: «EJEMPLO TRES, CLARA».",
    ),
    amendment(
      "BOE-A-2024-7",
      "2024-04-02",
      "anula la Resolución",
      second,
      `Se anula la adjudicación del puesto de Canciller (${RABAT.code}).`,
    ),
    amendment("BOE-A-2024-8", "2024-04-03", "corrigen errores en la", second, "Se corrige una errata."),
    amendment(
      "BOE-A-2023-10",
      "2023-10-09",
      "corrigen errores en la",
      offer,
      "Donde dice: «5.600,00 €», debe decir: «7.000,00 €».",
    ),
  );
  await server.ingest(first, second, offer);
  expect(await holders(LIMA.code)).toEqual([["Clara Ejemplo Tres", "2024-03-01", null]]);
  expect(await holders(RABAT.code)).toEqual([["Ana Ejemplo Uno", "2021-03-01", null]]);
  expect((await server.posting(LIMA.code)).specificAllowanceEur).toBe(500);
  expect([await matched("BOE-A-2024-7"), await matched("BOE-A-2023-10"), await unmatched()]).toEqual([
    [RABAT.code],
    [LIMA.code],
    ["BOE-A-2024-8"],
  ]);
});

test("the operator's corrections and erasures outlive ingestion", async () => {
  const { context } = server;
  await server.ingest(second, decree("BOE-A-2025-1", "2025-01-10", "appoint", MOROCCO, "Berta Ejemplo Dos"));
  await correctPosting(context, LIMA.code, { level: 20, yearlyAllowanceCents: 280_000 });
  await correctHolder(
    context,
    (await go.get(`/postings/${(await server.posting(LIMA.code)).id}/holders`)).items[0].id,
    { fromDate: "2024-04-15" },
  );
  await correctMatch(context, "BOE-A-2025-1", LIMA.code, true);
  expect(await eraseHolder(context, "berta ejemplo dos")).toBe(2);

  await server.staffing([LIMA]);
  await server.ingest(second, decree("BOE-A-2026-1", "2026-01-10", "dismiss", MOROCCO, "Berta Ejemplo Dos"));
  expect(await server.posting(LIMA.code)).toMatchObject({
    level: 20,
    specificAllowanceEur: 200,
    figuresSource: "operator",
  });
  expect(await holders(LIMA.code)).toEqual([["Carla Ejemplo Tres", "2024-04-15", null]]);
  expect(await matched("BOE-A-2025-1")).toContain(LIMA.code);
  expect((await go.get("/gazette/BOE-A-2026-1")).title).toContain("[nombre suprimido]");
  expect(JSON.stringify(await server.dump())).not.toMatch(/berta/i);

  await server.shown(correctMatch(context, second.ref, LIMA.code, false));
  expect([await matched(second.ref), await holders(LIMA.code)]).toEqual([[RABAT.code], []]);
});

test("a posting's module wins over its city's, and a refused file changes nothing", async () => {
  await server.staffing([RABAT, RABAT_CONSULATE, LIMA]);
  await server.importText(importModules, `posting;city;monthly_eur\n;Rabat;1500\n${RABAT.code};;2.000,50`);
  await expect(server.importText(importModules, "city,monthly_eur\nLima,900\nRabat,mucho")).rejects.toThrow(
    "Row 3",
  );
  expect((await go.get("/postings")).items.map(({ abroadModuleEur }) => abroadModuleEur)).toEqual([
    null,
    1500,
    2000.5,
  ]);
});
