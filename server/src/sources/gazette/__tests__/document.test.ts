import { readdirSync, readFileSync } from "node:fs";
import { formatNumber } from "@destinos/core";
import fc from "fast-check";
import { call, pageOf } from "../../../../testing/inventedPages.ts";
import { linesPdf } from "../../../../testing/tablePdf.ts";
import { readDocument } from "../document.ts";

const folder = new URL("pages/", import.meta.url);
const saved = (name) => readFileSync(new URL(name, folder), "utf8");
const pages = readdirSync(folder).filter((name) => name.endsWith(".html"));
const noPdf = async () => null;
const imageOnly = pageOf('<p><img src="anexo.png"></p>');

test.each(pages)("%s gives its expected output", async (name) => {
  const { nature, facts, people } = JSON.parse(saved(name.replace(".html", ".json")));
  const read = await readDocument(saved(name), nature, noPdf);
  expect(read).toMatchObject({ facts, unreadReason: null });
  expect(read.mentions.map((mention) => mention.name)).toEqual(people);
  expect(JSON.stringify(read.facts)).not.toMatch(/Ejemplo|EJEMPLO|1234567|7654321/);
});

test("a page that is cut short or has no text is refused", async () => {
  await expect(readDocument(saved("call-with-spans.html").slice(0, -200), "call", noPdf)).rejects.toThrow(
    "cut short",
  );
  await expect(readDocument("<html><body>En mantenimiento</body></html>", "call", noPdf)).rejects.toThrow(
    "no document text",
  );
});

test.each([false, true])(
  "an annex that is only an image is read from the PDF (turned: %s)",
  async (turned) => {
    const pdf = await linesPdf(
      [
        [
          { 300: "ANEXO I" },
          {},
          {
            20: "N.º",
            120: "Puesto de trabajo",
            300: "Nivel",
            340: "Comp. esp.",
            410: "Localidad",
            480: "GR",
          },
          {},
          { 60: "EMBAJADA EN LA REPÚBLICA DE CUBA-LA HABANA" },
          {
            22: "1",
            50: "Operador/Operadora de Comunicaciones de la",
            305: "18",
            340: "7.000,00 €",
            410: "La Habana.",
            478: "C1/C2",
          },
          { 50: "Cancillería (7000101)." },
          { 22: "2", 50: "Canciller (7000102).", 305: "24", 340: "9.000,00 €", 410: "La Habana.", 480: "A2" },
        ],
        [
          { 60: "CONSULADO GENERAL EN MIAMI" },
          { 22: "3", 50: "Vicecanciller", 305: "20", 340: "8.000,00 €", 410: "Miami.", 480: "C1" },
        ],
      ],
      turned,
    );
    expect((await readDocument(imageOnly, "call", async () => pdf)).facts.rows).toMatchObject([
      {
        unit: "EMBAJADA EN LA REPÚBLICA DE CUBA-LA HABANA",
        postName: "Operador/Operadora de Comunicaciones de la Cancillería",
        postCode: "7000101",
        level: 18,
        groups: ["C1", "C2"],
        yearlyAllowanceCents: 700_000,
      },
      {
        unit: "EMBAJADA EN LA REPÚBLICA DE CUBA-LA HABANA",
        postName: "Canciller",
        level: 24,
        yearlyAllowanceCents: 900_000,
      },
      {
        unit: "CONSULADO GENERAL EN MIAMI",
        postName: "Vicecanciller",
        postCode: null,
        locality: "Miami",
        yearlyAllowanceCents: 800_000,
      },
    ]);
  },
);

test("an award in a PDF does not take the previous post's figures", async () => {
  const pdf = await linesPdf([
    [
      { 100: "Puesto adjudicado", 340: "Puesto de procedencia", 600: "Datos personales" },
      {
        20: "N.º",
        90: "Puesto de trabajo",
        240: "Nivel",
        290: "Ministerio, centro directivo",
        420: "Nivel",
        460: "C. específico",
        550: "Apellidos y nombre",
        680: "NRP",
        740: "Grupo",
      },
      {},
      { 50: "EMBAJADA EN PERÚ-LIMA" },
      {
        22: "1",
        50: "CANCILLER (7000111).",
        245: "22",
        290: "DEFENSA.",
        425: "29",
        462: "21.000,00",
        540: "EJEMPLO SEIS, FLORA.",
        675: "1234567***",
        745: "A1",
      },
    ],
  ]);
  expect(await readDocument(imageOnly, "award", async () => pdf)).toMatchObject({
    facts: {
      rows: [
        {
          unit: "EMBAJADA EN PERÚ-LIMA",
          postCode: "7000111",
          level: 22,
          groups: [],
          yearlyAllowanceCents: null,
        },
      ],
    },
    mentions: [{ name: "Flora Ejemplo Seis", rowIndex: 0 }],
  });
});

test("an image with no PDF stays unread", async () => {
  expect((await readDocument(imageOnly, "call", noPdf)).unreadReason).toMatch("PDF is missing");
});

test("any table of posts reads back, in any order of columns", async () => {
  const post = fc.record({
    code: fc.integer({ min: 10_000, max: 9_999_999 }),
    level: fc.integer({ min: 14, max: 30 }),
    cents: fc.integer({ min: 300_000, max: 9_000_000 }),
  });
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
  await fc.assert(
    fc.asyncProperty(fc.array(post, { minLength: 1, maxLength: 4 }), order, async (posts, columns) => {
      const row = (cells) => `<tr>${columns.map((at) => `<td>${cells[at]}</td>`).join("")}</tr>`;
      const body = posts.map(({ code, level, cents }) =>
        row([`Canciller (${code}).`, level, formatNumber(cents / 100, "es", 2), "C1", "Lima."]),
      );
      const { facts } = await readDocument(
        pageOf(
          `<table>${row(["Puesto de trabajo", "Nivel", "C. específico", "Grupo", "Localidad"])}${body.join("")}</table>`,
        ),
        "call",
        noPdf,
      );
      expect(facts.rows).toMatchObject(
        posts.map(({ code, level, cents }) => ({
          postName: "Canciller",
          postCode: `${code}`,
          level,
          yearlyAllowanceCents: cents,
          locality: "Lima",
        })),
      );
    }),
  );
});

test("a damaged page gives plausible figures or a named error", async () => {
  const sources = [...pages.map(saved), call("BOE-A-2024-1", "2024-01-02", []).page];
  const junk = fc.oneof(
    fc.string(),
    fc.constantFrom(
      "<tr>",
      "</td>",
      '<td colspan="9999" rowspan="9999">',
      "<table>",
      "(((",
      "Donde dice: «",
      "Nivel: ",
      "999.999.999,99",
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...sources),
      fc.nat(2500),
      fc.nat(200),
      junk,
      fc.constantFrom("call", "award", "correction"),
      async (page, at, cut, text, nature) => {
        const result = await readDocument(
          page.slice(0, at) + text + page.slice(at + cut),
          nature,
          noPdf,
        ).catch((error) => error);
        if (!result.facts) return expect(result.message).toMatch(/^the page/);
        expect(
          result.facts.rows.filter(
            (row) => !row.postName || row.level > 30 || row.yearlyAllowanceCents > 20_000_000,
          ),
        ).toEqual([]);
      },
    ),
  );
});
