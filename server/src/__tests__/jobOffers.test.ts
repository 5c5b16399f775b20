// Every page and notice here is invented, in the wordings that missions use.
import { PDFDocument } from "pdf-lib";
import { cleanUp, later, TestServer } from "../../testing/harness.ts";
import { realMissions } from "../../testing/inventedWorld.ts";
import { serveOnLoopback } from "../../testing/loopback.ts";
import { ingestJobs } from "../application/ingestion/jobs.ts";
import { jobOffers, jobPages } from "../db/schema.ts";
import { MissionDirectory } from "../domain/missions.ts";
import { liveSources } from "../infrastructure/sources/liveSources.ts";
import { readSettings } from "../infrastructure/settings.ts";
import { offersInPdf, offersOnPage } from "../sources/jobs/offerText.ts";

const title = (role, office = "LA EMBAJADA DE ESPAÑA EN LIMA (PERÚ)") =>
  `CONVOCATORIA PARA INGRESO COMO PERSONAL LABORAL FIJO EN ${office} CON LA CATEGORÍA DE ${role}`;
let directory, server, site, pages;

beforeAll(async () => {
  directory = new MissionDirectory(await realMissions());
  server = await TestServer.start();
  site = later(
    await serveOnLoopback(({ url }, response) => {
      const [status, body, type = "text/html"] = pages[url] ?? [404, ""];
      response.setHeader("content-type", type);
      return [status, body];
    }),
    (loopback) => loopback.close(),
  );
  await server.context.db.insert(jobPages).values({ url: `${site.url}/inicio` });
});
beforeEach(() => server.context.db.delete(jobOffers));
afterAll(cleanUp);

const html = (body) => [200, `<html><body>${body}</body></html>`];
const notice = (role) => html(`<h1>${title(role)}</h1><p>Bases de la convocatoria.</p>`);
const ingest = () =>
  server.shown(ingestJobs(server.context, liveSources(readSettings(server.env)).missionPage));
const roles = async (query = "") =>
  (await server.guest.get(`/jobs${query}`)).items.map(({ role }) => role).sort();

async function pdf(role) {
  const document = await PDFDocument.create();
  document.addPage().drawText(title(role).replace(" EN LIMA", "\nEN LIMA"), { size: 8, y: 700 });
  return [200, Buffer.from(await document.save())];
}

test.each([
  [
    `EMBAJADA DE ESPAÑA OSLO ${title("CHÓFER. Teniendo en cuenta lo previsto", "EL EMBAJADA DE ESPAÑA EN OSLO (NORUEGA)")}`,
    "Embajada en Noruega|Oslo|Chófer",
  ],
  [
    `${title("OFICIAL Teniendo en cuenta", "LA CONSEJERÍA DE TURISMO EN CHICAGO (EE.UU.)")} lo previsto`,
    "Consejería de Turismo en Chicago|Chicago|Oficial",
  ],
  [
    `${title("AUXILIAR.", "LA DELEGACIÓN PERMANENTE DE ESPAÑA EN LA OCDE (PARÍS)")} Se anunciará en la Embajada de España en París.`,
    "Representación Permanente ante la OCDE|París|Auxiliar",
  ],
  [
    `${title("PORTERO.", "EL COLEGIO ESPAÑOL EN RABAT (MARRUECOS)")} Se anunciará en la Embajada de España en Rabat.`,
    "Colegio Español en Rabat|Rabat|Portero",
  ],
  [
    "CONVOCATORIA PARA CUBRIR UNA PLAZA DE PERSONAL\nLABORAL FIJO POR ACCESO LIBRE EN EL CONSULADO\nGENERAL DE ESPAÑA EN MIAMI (ESTADOS UNIDOS)\n1.- PLAZAS\nUna plaza de la categoría:\n• SUBALTERNO (UNA PLAZA).",
    "Consulado en Miami|Miami|Subalterno",
  ],
  [
    "PROCESO SELECTIVO PARA LA ELABORACIÓN DE UNA RELACIÓN DE CANDIDATOS PARA PERSONAL LABORAL TEMPORAL, EN LA CONSEJERÍA DE EDUCACIÓN DE PORTUGAL, CON LAS CATEGORÍAS PROFESIONALES DE OFICIAL Y ORDENANZA",
    "Consejería de Educación de Portugal|Lisboa|Oficial y Ordenanza",
  ],
  [
    "A selection process is called for ONE position for COOK in open access.\nSee the board of the Embassy of Spain in Dublin.",
    "Embajada en Irlanda|Dublín|Cook",
  ],
  [
    "El Consulado General de España en Tánger convoca una plaza de limpiador/a por concurso.",
    "Consulado en Tánger|Tánger|Limpiador/a",
  ],
  [`RELACIÓN PROVISIONAL DE ADMITIDOS\n${title("OFICIAL")}\nPersona Ejemplo`, undefined],
  [`${title("OFICIAL")}\nLista definitiva de aprobados\nPersona Ejemplo`, undefined],
  ["En la Embajada de España en Viena trabaja personal laboral, que supera un proceso selectivo.", undefined],
])("reads %j", (text, expected) => {
  const [offer] = offersInPdf(text.split("\n"), "", directory);
  expect(offer && [offer.missionName, offer.city, offer.role].join("|")).toBe(expected);
});

const TERM = "Las solicitudes se presentarán en el plazo de 20 días hábiles";
test.each([
  [`${TERM} a partir del día siguiente al 4 de enero de 2027.`, "2027-02-02"],
  [`${TERM} desde su publicación, el 4 de enero de 2027.`, "2027-02-02"],
  [`${TERM} a partir del 5 de enero de 2027.`, "2027-02-02"],
  [`Fecha de publicación: 04/01/2027\n${TERM} desde el día siguiente a su publicación.`, "2027-02-02"],
  [`${TERM} desde la fecha de esta convocatoria.\nLima, a 4 de enero de 2027`, "2027-02-02"],
  ["Plazo: diez días naturales desde el 5 de enero de 2027.", "2027-01-14"],
  [`Según la Resolución de 18 de febrero de 2015.\n${TERM} desde su publicación.`, null],
  [`Según la Resolución publicada en el BOE de 18 de febrero de 2015.\n${TERM} desde su publicación.`, null],
  ["Las solicitudes se presentarán desde la publicación hasta el 20 de enero de 2027.", "2027-01-20"],
  ["Fecha límite: 20-01-2027", "2027-01-20"],
  ["Applications must be sent by January 20, 2027.", "2027-01-20"],
])("%j closes on %s", (text, day) => {
  expect(offersOnPage([title("AUXILIAR"), ...text.split("\n")], "", directory)[0].deadline).toBe(day);
});

test("each offer on one page has its own deadline", () => {
  const lines = [title("AUXILIAR"), "Fecha límite: 20/01/2027", title("CHÓFER"), "Fecha límite: 30/01/2027"];
  expect(offersOnPage(lines, "", directory).map(({ role, deadline }) => [role, deadline])).toEqual([
    ["Auxiliar", "2027-01-20"],
    ["Chófer", "2027-01-30"],
  ]);
});

test("a broken PDF costs no offer, and one that is taken down closes", async () => {
  const links = ["a.pdf", "b.pdf", "c"].map((name) => `<a href="/${name}">Convocatoria ${name}</a>`);
  pages = {
    "/inicio": html(links.join("")),
    "/a.pdf": await pdf("CHÓFER"),
    "/b.pdf": [200, "%PDF-broken"],
    "/c": notice("OFICIAL"),
  };
  await ingest();
  expect(await roles()).toEqual(["Chófer", "Oficial"]);
  expect(server.logs.at(-1)).toContain(`not read: ${site.url}/b.pdf`);

  pages["/a.pdf"] = pages["/b.pdf"];
  pages["/inicio"] = html(links.slice(0, 2).join(""));
  await ingest();
  expect(await roles()).toEqual(["Chófer"]);
});

test.each([
  ["in the page", '<meta charset="ISO-8859-1">', "text/html"],
  ["in the header", "", "text/html; charset=ISO-8859-1"],
])("ISO-8859-1 is read when declared %s", async (_, meta, type) => {
  pages = { "/inicio": [200, Buffer.from(`${meta}<h1>${title("CHÓFER")}</h1>`, "latin1"), type] };
  await ingest();
  expect(await roles()).toEqual(["Chófer"]);
});

test("a maintenance page changes nothing, and a page that says it has no offers closes them", async () => {
  const listing = html('<h1>Empleo</h1><a href="/a">Convocatoria</a>');
  pages = { "/inicio": listing, "/a": notice("OFICIAL DE MANTENIMIENTO") };
  await ingest();
  for (const text of ["Web en mantenimiento. Estamos trabajando.", "Volvemos pronto", ""]) {
    pages = { "/inicio": html(text) };
    await expect(ingest()).rejects.toThrow("a notice in place of the page");
    pages = { "/inicio": listing, "/a": html(text) };
    await ingest();
    expect(await roles()).toEqual(["Oficial de Mantenimiento"]);
  }
  pages = { "/inicio": html("<h1>Empleo</h1><p>No hay convocatorias en este momento.</p>") };
  await ingest();
  expect(await roles()).toEqual([]);
});

test("links are followed by their words or by their sentence's, and the offers can be searched", async () => {
  pages = {
    "/inicio": html(
      '<nav><a href="/1">Ofertas de empleo</a><a href="/no">Visados</a></nav><p>Bienvenidos.</p>',
    ),
    "/1": html(`<p>Para el horario, pinche <a href="/no">aquí</a>. Para las plazas de personal laboral, pinche <a href="/2">aquí</a>.</p>
      <a href="/3">Proceso selectivo</a>`),
    "/2": notice("CHÓFER"),
    "/3": html(`<h1>${title("AUXILIAR", "EL CONSULADO GENERAL DE ESPAÑA EN TÁNGER (MARRUECOS)")}</h1>`),
  };
  await ingest();
  expect(await roles()).toEqual(["Auxiliar", "Chófer"]);
  expect(site.received.map(({ url }) => url)).not.toContain("/no");
  for (const q of ["chofer", "cho", "driver", "lima", "peru", "embajada", "latinoamerica", "choffer"])
    expect([q, await roles(`?q=${q}`)]).toEqual([q, ["Chófer"]]);
  expect([await roles("?q=tangier"), await roles("?q=jardinero")]).toEqual([["Auxiliar"], []]);
});
