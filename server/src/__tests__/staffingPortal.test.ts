import { cleanUp, later, TestServer } from "../../testing/harness.ts";
import { staffingWorkbook } from "../../testing/inventedStaffing.ts";
import { serveOnLoopback } from "../../testing/loopback.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { ingestStaffing } from "../application/ingestion/staffingPortal.ts";
import { readSettings } from "../infrastructure/settings.ts";
import { liveSources } from "../infrastructure/sources/liveSources.ts";
import { STAFFING_START_PATHS } from "../sources/staffing/landingPage.ts";

const [LISTS, OLD_LISTS] = STAFFING_START_PATHS;
const link = (href, text) => `<a href="${href}">${text}</a>`;
const ministryPage = (name, file) => `<h1>${name}</h1><ul>
  <li>Personal funcionario: ${link(`/dam/${file}.pdf`, "PDF")} ${link(`/dam/${file}.xlsx`, "XLSX")}</li>
  <li>Personal laboral: ${link(`/dam/${file}-2.xlsx`, "XLSX")}</li></ul>`;
const portalAt = (lists) => ({
  [lists]: [
    link(`${lists}/historico/rpt-enero-2026`, "Enero de 2026"),
    link(`/en${lists}`, "English"),
    link(`${lists}/rpt-mdef`, "Defensa"),
    link(`https://transparencia.gob.es${lists}/rpt-mauc`, "Asuntos Exteriores"),
    link("/contratos", "Contratos"),
  ].join(""),
  [`${lists}/rpt-mdef`]: link(lists, "Volver") + ministryPage("Ministerio de Defensa", "260901-defensa"),
  [`${lists}/rpt-mauc`]: ministryPage("Ministerio de Asuntos Exteriores", "260901-exteriores"),
});
afterEach(cleanUp);

/** A page is a text, or a function that answers. */
async function servePortal(pages) {
  const portal = await serveOnLoopback((request, response) => {
    const page = pages[request.url];
    return typeof page === "function" ? page(request, response) : page ? [200, page] : [404, ""];
  });
  later(portal, () => portal.close());
  return { ...portal, sources: () => liveSources(readSettings({ STAFFING_BASE_URL: portal.url })) };
}

test.each([
  ["today's address", portalAt(LISTS)],
  [
    "the old address, which redirects",
    {
      ...portalAt("/nuevo/rpt"),
      [OLD_LISTS]: (_, response) => response.setHeader("location", "/nuevo/rpt") && [301, ""],
    },
  ],
  [
    "the front page, after another move",
    {
      ...portalAt("/otra/relaciones-puestos"),
      "/": link("/noticias", "Noticias") + link("/otra", "Publicidad activa"),
      "/otra": link("/otra/relaciones-puestos", "Relaciones de puestos de trabajo"),
    },
  ],
])("every ministry's current workbook is found from %s", async (_, pages) => {
  const portal = await servePortal(pages);
  expect(await portal.sources().staffing()).toMatchObject({
    workbooks: [
      { name: "260901-defensa.xlsx", isMain: false },
      { name: "260901-exteriores.xlsx", isMain: true },
    ],
    faults: [],
  });
  expect(portal.received.filter(({ url }) => /historico|^\/en|contratos|noticias/.test(url))).toEqual([]);
});

test("one ministry's broken page is reported, and hides no other", async () => {
  const portal = await servePortal({ ...portalAt(LISTS), [`${LISTS}/rpt-mdef`]: () => [500, ""] });
  expect(await portal.sources().staffing()).toMatchObject({
    workbooks: [{ name: "260901-exteriores.xlsx" }],
    faults: [expect.stringMatching(/rpt-mdef.*500/)],
  });
});

test("the workbook of all ministries is enough, and is not fetched again while unchanged", async () => {
  const server = await TestServer.start();
  const path = "/dam/250901-RPT-Tabla%20conjunta%20PF.xlsx";
  let file;
  let downloads = 0;
  const portal = await servePortal({
    [LISTS]: portalAt(LISTS)[LISTS] + link(path, "Excel"),
    [path]: ({ headers }, response) => {
      if (headers[file.question] === file.version) return [304, ""];
      downloads++;
      response.setHeader(file.header, file.version);
      return [200, file.bytes];
    },
  });
  const editions = [
    { header: "etag", question: "if-none-match", version: '"1"', posts: [RABAT] },
    {
      header: "last-modified",
      question: "if-modified-since",
      version: "Mon, 01 Sep 2025 08:00:00 GMT",
      posts: [RABAT, LIMA],
    },
  ];
  for (const [index, edition] of editions.entries()) {
    file = { ...edition, bytes: await staffingWorkbook(edition.posts) };
    for (let run = 0; run < 2; run++) await server.shown(ingestStaffing(server.context, portal.sources()));
    expect(downloads).toBe(index + 1);
    expect((await server.guest.get("/postings")).total).toBe(edition.posts.length);
  }
  expect(portal.received.filter(({ url }) => url.includes("/rpt-m"))).toEqual([]);
});
