import { PDFDocument } from "pdf-lib";
import { cleanUp, later, scratch, TestServer } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { staffingWorkbook } from "../../testing/inventedStaffing.ts";
import { serveOnLoopback, sourcesResponder } from "../../testing/loopback.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { writeItems, writeSources } from "../../testing/sourceFolder.ts";
import { ingestEverything } from "../application/ingestion/daily.ts";
import { importJobs } from "../application/ingestion/jobImports.ts";
import { statusOf } from "../application/operator/status.ts";
import { jobPages } from "../db/schema.ts";
import { readSettings } from "../infrastructure/settings.ts";
import { liveSources } from "../infrastructure/sources/liveSources.ts";

const sunday = call("BOE-A-2012-2", "2012-01-15", [RABAT]);
const older = call("BOE-A-2012-1", "2012-01-03", [LIMA]);
let server, source, folder, fault;

beforeEach(async () => {
  folder = await writeSources(scratch(), { posts: [RABAT, LIMA], items: [sunday, older] });
  fault = () => undefined;
  const honest = sourcesResponder(folder);
  source = later(
    await serveOnLoopback(async (...exchange) => {
      const reply = await fault(...exchange);
      return reply === undefined ? honest(...exchange) : reply;
    }),
    (loopback) => loopback.close(),
  );
  server = await TestServer.start();
  await server.guest.setClock("2012-01-20T12:00:00Z");
});
afterEach(cleanUp);

async function ingest(settings = {}) {
  source.received.length = 0;
  await server.shown(
    ingestEverything(
      server.context,
      liveSources(
        readSettings({
          BOE_BASE_URL: source.url,
          STAFFING_BASE_URL: source.url,
          SOURCE_TIMEOUT_MS: "1500",
          ...settings,
        }),
      ),
    ),
  );
  return statusOf(server.context);
}
const daysAsked = () =>
  source.received.flatMap(({ url }) => /sumario\/201201(\d\d)/.exec(url)?.[1] ?? []).map(Number);
const stateOf = ({ runs }, name) => runs.find((run) => run.name === name).state;

test("the first run backfills newest first, and later runs read only recent days again", async () => {
  await ingest();
  expect(daysAsked()).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index));
  expect(source.received.every(({ headers }) => headers["user-agent"].startsWith("Destinos/"))).toBe(true);
  expect([(await server.guest.get("/gazette")).total, (await server.guest.get("/postings")).total]).toEqual([
    2, 2,
  ]);

  writeItems(folder, [sunday, call("BOE-A-2012-3", sunday.day, [LIMA])]);
  await ingest();
  expect(daysAsked()).toEqual([20, 19, 18, 17, 16, 15, 14, 13]);
  expect(source.received.filter(({ url }) => url.includes("txt.php")).map(({ url }) => url)).toEqual([
    "/diario_boe/txt.php?id=BOE-A-2012-3",
  ]);
});

test("an address that has no issue on any day loses none of them", async () => {
  fault = () => [404, ""];
  expect((await ingest()).silent).toContain("gazette: no item yet");
  fault = () => undefined;
  await ingest();
  expect((await server.guest.get("/gazette")).total).toBe(2);
});

test("a source that goes down is retried, shows in the status, and the next run resumes there", async () => {
  fault = ({ url }) => (/sumario\/2012010[1-9]/.test(url) ? [500, ""] : undefined);
  expect(stateOf(await ingest(), "gazette")).toBe("failed");
  expect(daysAsked().filter((day) => day < 10)).toEqual([9, 9, 9, 8, 8, 8, 7, 7, 7]);
  expect((await server.guest.get("/info")).sources).toContainEqual({
    name: "gazette",
    state: "failed",
    lastSuccessAt: null,
  });
  expect((await server.guest.get("/gazette")).total).toBe(1);

  fault = () => undefined;
  expect(stateOf(await ingest(), "gazette")).toBe("ok");
  expect(daysAsked().filter((day) => day < 13)).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test.each([
  ["is missing", () => [404, ""], "missing"],
  ["answers 500", () => [500, ""], "answered 500"],
  ["hangs", () => null, "timeout"],
  ["is cut short", () => [200, older.page.slice(0, -150)], "cut short"],
  ["has another layout", () => [200, "<html><body>Nuevo portal</body></html>"], "no document text"],
])("an item whose page %s is kept, listed and read later", async (_, reply, reason) => {
  fault = ({ url }) => (url.endsWith(older.ref) ? reply() : undefined);
  expect((await ingest()).unreadPages).toEqual([
    { gazetteRef: older.ref, text: expect.stringContaining(reason) },
  ]);
  expect(await server.guest.get(`/gazette/${older.ref}`)).toMatchObject({
    textRead: false,
    matchedPostingIds: [],
  });
  fault = () => undefined;
  expect((await ingest()).unreadPages).toEqual([]);
  expect((await server.guest.get(`/gazette/${older.ref}`)).places).toEqual(["Lima"]);
});

test("a page that robots.txt forbids is never asked for, and requests keep their distance", async () => {
  const times = [];
  fault = ({ url }) =>
    times.push(performance.now()) && url === "/robots.txt"
      ? [200, `User-agent: *\nDisallow: /*${older.ref}$`]
      : undefined;
  expect((await ingest({ SOURCE_PAUSE_MS: "60" })).unreadPages).toEqual([
    { gazetteRef: older.ref, text: "robots.txt forbids this page" },
  ]);
  expect(source.received.filter(({ url }) => url.includes(older.ref))).toEqual([]);
  expect(times.at(-1) - times[1]).toBeGreaterThan((times.length - 3) * 50);
});

test("an empty staffing list and a broken summary leave the stored data as it was", async () => {
  await ingest();
  const { etag } = await server.guest.get("/catalogue");
  const empty = await staffingWorkbook([]);
  fault = ({ url }) =>
    url.endsWith(".xlsx") ? [200, empty] : url.endsWith("20120115") ? [200, '{"data":{"sumar'] : undefined;
  const status = await ingest();
  expect([stateOf(status, "staffing"), stateOf(status, "gazette")]).toEqual(["failed", "failed"]);
  expect((await server.guest.get("/catalogue")).etag).toBe(etag);

  await server.guest.setClock("2012-03-01T12:00:00Z");
  expect((await statusOf(server.context)).silent).toContain("gazette: no item since 2012-01-15");
});

test("job offers come from a mission's page and its PDFs, without lists of candidates", async () => {
  const title = (role) =>
    `CONVOCATORIA PARA INGRESO COMO PERSONAL LABORAL FIJO EN LA EMBAJADA DE ESPAÑA EN LIMA (PERÚ) CON LA CATEGORÍA DE ${role}`;
  const pdf = await PDFDocument.create();
  pdf
    .addPage()
    .drawText(
      `${title("CHÓFER").replace(" EN LIMA", "\nEN LIMA")}\nBASES\nLas solicitudes se presentarán en un plazo de 20 días hábiles.`,
      { size: 8, y: 700 },
    );
  const pages = {
    "/empleo": `<main><h1>Empleo</h1><a href="/a">${title("AUXILIAR")}</a><a href="/b.pdf">Bases de la convocatoria</a><a href="/c">Convocatoria: novedades</a></main>`,
    "/a": `<h1>${title("AUXILIAR")}</h1><p>El plazo de solicitudes finaliza el 20 de enero de 2012.</p>`,
    "/b.pdf": Buffer.from(await pdf.save()),
    "/c": `<h1>${title("OFICIAL")}</h1><h2>Lista provisional de admitidos</h2><p>Persona Ejemplo</p>`,
  };
  fault = ({ url }) => (pages[url] ? [200, pages[url]] : undefined);
  await server.context.db.insert(jobPages).values({ url: `${source.url}/empleo` });
  await ingest();
  const offers = async (query = "") =>
    (await server.guest.get(`/jobs${query}`)).items.map(({ role, city, deadline, status }) => [
      role,
      city,
      deadline,
      status,
    ]);
  await server.guest.setClock("2012-01-20T22:59:00Z");
  expect(await offers()).toEqual([
    ["Auxiliar", "Lima", "2012-01-20", "open"],
    ["Chófer", "Lima", null, "open"],
  ]);
  await server.guest.setClock("2012-01-20T23:00:00Z");
  expect(await offers()).toEqual([["Chófer", "Lima", null, "open"]]);

  await server.importText(
    importJobs,
    `mission,city,role,deadline,source_url\nEmbajada,Lima,Chófer,31/01/2012,${source.url}/b.pdf`,
  );
  await ingest();
  expect(await offers("?includeExpired=true")).toEqual([
    ["Chófer", "Lima", "2012-01-31", "open"],
    ["Auxiliar", "Lima", "2012-01-20", "closed"],
  ]);
});
