import { PDFDocument } from "pdf-lib";
import { cleanUp } from "../../testing/harness.ts";
import { call, pageOf } from "../../testing/inventedPages.ts";
import { staffingWorkbook } from "../../testing/inventedStaffing.ts";
import { summaryOfDay } from "../../testing/inventedSummary.ts";
import { dayAskedIn, LiveStandIn } from "../../testing/liveStandIn.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { importJobs } from "../application/ingestion/jobImports.ts";
import { jobPages } from "../db/schema.ts";

const sunday = call("BOE-A-2012-2", "2012-01-15", [RABAT]);
const older = call("BOE-A-2012-1", "2012-01-03", [LIMA]);
let live;

beforeEach(async () => {
  live = await LiveStandIn.start("2012-01-20", { posts: [RABAT, LIMA], items: [sunday, older] });
});
afterEach(cleanUp);

const get = (path) => live.server.guest.get(path);
const datesAsked = () => live.daysAsked.map((day) => Number(day.slice(8)));
const stateOf = ({ runs }, name) => runs.find((run) => run.name === name).state;

test("the first run backfills newest first, and later runs read only recent days again", async () => {
  expect((await live.ingest()).faults).toEqual([]);
  expect(datesAsked()).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index));
  expect(live.source.received.every(({ headers }) => headers["user-agent"].startsWith("Destinos/"))).toBe(
    true,
  );
  expect([(await get("/gazette")).total, (await get("/postings")).total]).toEqual([2, 2]);

  live.publish(call("BOE-A-2012-3", sunday.day, [LIMA]));
  await live.ingest();
  expect(datesAsked()).toEqual([20, 19, 18, 17, 16, 15, 14, 13]);
  expect(live.pagesAsked).toEqual(["BOE-A-2012-3"]);
});

test("days that answer 404 for a while are reported, and read once they answer", async () => {
  live.publish(call("BOE-A-2012-3", "2012-02-10", [LIMA]));
  await live.setDay("2012-03-20");
  live.fault = () => [404, ""];
  expect((await live.ingest()).faults).toContain("gazette: no issue from 2012-01-01 to 2012-03-19");

  live.fault = ({ url }) => (dayAskedIn(url)?.startsWith("2012-02") ? [404, ""] : undefined);
  const hole = "issues 28 to 52 are missing, between 2012-01-31 and 2012-03-01";
  const { faults, runs } = await live.ingest();
  expect(faults).toContain(`gazette: ${hole}`);
  expect(runs.find(({ name }) => name === "gazette").detail).toContain(hole);
  expect((await get("/gazette")).total).toBe(2);

  live.fault = () => undefined;
  expect((await live.ingest()).faults).toEqual(["gazette: no item since 2012-02-10"]);
  expect((await get("/gazette")).total).toBe(3);
  await live.ingest();
  expect(live.daysAsked).toHaveLength(8);
});

test("a source that goes down is asked for a few days only, shows as failed, and the next run resumes", async () => {
  live.fault = ({ url }) => (/sumario\/2012010[1-9]/.test(url) ? [500, ""] : undefined);
  expect(stateOf(await live.ingest(), "gazette")).toBe("failed");
  expect([...new Set(datesAsked())].filter((date) => date < 10)).toEqual([9, 8, 7, 1, 2, 3]);
  expect((await get("/info")).sources).toContainEqual({
    name: "gazette",
    state: "failed",
    lastSuccessAt: null,
  });
  expect((await get("/gazette")).total).toBe(1);

  live.fault = () => undefined;
  expect(stateOf(await live.ingest(), "gazette")).toBe("ok");
  expect(datesAsked().filter((date) => date < 13)).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test("pages and days that always answer 500 do not hold up the older ones", async () => {
  const broken = [11, 12, 13, 14].map((number) => call(`BOE-A-2012-${number}`, "2012-01-09", [RABAT]));
  live.publish(...broken);
  live.fault = ({ url }) => (/id=BOE-A-2012-1\d|sumario\/2012011[0-2]/.test(url) ? [500, ""] : undefined);
  const { unreadPages } = await live.ingest();
  expect(unreadPages.map(({ gazetteRef }) => gazetteRef)).toEqual(broken.map(({ ref }) => ref));
  expect((await get(`/gazette/${older.ref}`)).places).toEqual(["Lima"]);
});

test("an item whose page cannot be read is kept, listed and read later", async () => {
  const faults = [
    [[404, ""], /missing/],
    [[500, ""], /answered 500/],
    [null, /timeout/],
    [[200, older.page.slice(0, -150)], /cut short/],
    [[200, "<html><body>Nuevo portal</body></html>"], /no document text/],
  ];
  for (const [reply, reason] of faults) {
    live.fault = ({ url }) => (url.endsWith(older.ref) ? reply : undefined);
    expect((await live.ingest()).unreadPages).toEqual([
      { gazetteRef: older.ref, text: expect.stringMatching(reason) },
    ]);
    expect(await get(`/gazette/${older.ref}`)).toMatchObject({ textRead: false, matchedPostingIds: [] });
  }
  live.fault = () => undefined;
  expect((await live.ingest()).unreadPages).toEqual([]);
  expect((await get(`/gazette/${older.ref}`)).places).toEqual(["Lima"]);
});

test("what robots.txt bars is never asked for nor retried, and the page's own text is kept", async () => {
  const scanned = {
    ...call("BOE-A-2012-3", "2012-01-10", [RABAT]),
    page: pageOf(
      '<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde el día siguiente a esta publicación.</p><h5>ANEXO I</h5><p class="imagen"><img src="/anexo.png"></p>',
    ),
  };
  live.publish(scanned);
  const robots = `User-agent: *\nDisallow: /*${older.ref}$\nDisallow: /boe/dias/2012/01/10/`;
  const times = [];
  live.fault = ({ url }) => {
    times.push(performance.now());
    return url === "/robots.txt" ? [200, robots] : undefined;
  };
  expect((await live.ingest({ SOURCE_PAUSE_MS: "40" })).unreadPages).toEqual([
    { gazetteRef: scanned.ref, text: "robots.txt forbids the PDF that holds the annex" },
    { gazetteRef: older.ref, text: "robots.txt forbids this page" },
  ]);
  expect(live.urlsAsked.filter((url) => url.includes(older.ref) || url.endsWith(".pdf"))).toEqual([]);
  expect(times.at(-1) - times[1]).toBeGreaterThan((times.length - 3) * 35);
  expect(await get(`/gazette/${scanned.ref}`)).toMatchObject({
    reading: "blocked",
    deadlineText: expect.stringContaining("quince días hábiles"),
    postsAbroad: null,
  });

  await live.ingest();
  expect(live.pagesAsked).toEqual([]);
});

test("a byte-order mark changes nothing in a summary, a page or robots.txt", async () => {
  const replies = {
    "20120103": summaryOfDay([older]),
    [older.ref]: older.page,
    "robots.txt": `User-agent: *\nDisallow: /*${sunday.ref}$`,
  };
  live.fault = ({ url }) => {
    const reply = replies[url.split(/[/=]/).at(-1)];
    return reply && [200, `\uFEFF${reply}`];
  };
  await live.ingest();
  expect(live.pagesAsked).toEqual([older.ref]);
  expect((await get(`/gazette/${older.ref}`)).places).toEqual(["Lima"]);
});

test("an empty staffing list and a broken summary leave the stored data as it was", async () => {
  await live.ingest();
  const { etag } = await get("/catalogue");
  const empty = await staffingWorkbook([]);
  live.fault = ({ url }) =>
    url.endsWith("staffing.xlsx")
      ? [200, empty]
      : url.endsWith("20120115")
        ? [200, '{"data":{"sumar']
        : undefined;
  const status = await live.ingest();
  expect([stateOf(status, "staffing"), stateOf(status, "gazette")]).toEqual(["failed", "failed"]);
  expect((await get("/catalogue")).etag).toBe(etag);
});

test("job offers come from a mission's page and its PDFs, without lists of candidates", async () => {
  const { server, source } = live;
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
  live.fault = ({ url }) => (pages[url] ? [200, pages[url]] : undefined);
  await server.context.db.insert(jobPages).values({ url: `${source.url}/empleo` });
  await live.ingest();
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
  await live.ingest();
  expect(await offers("?includeExpired=true")).toEqual([
    ["Chófer", "Lima", "2012-01-31", "open"],
    ["Auxiliar", "Lima", "2012-01-20", "closed"],
  ]);
});
