// Invented annexes that are easy to misread without noticing.
import { pageOf } from "../../../../testing/inventedPages.ts";
import { linesPdf } from "../../../../testing/tablePdf.ts";
import { readPerson } from "../annex/values.ts";
import { readDocument } from "../document.ts";

const TERM = "<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p>";
const HEADER = "N.º|Puesto|Nivel|C. específico|Localidad|Adscripción";

/** A bar parts the cells of a row, and a pilcrow the paragraphs of a cell. */
const table = (...rows) =>
  `<table>${rows.map((row) => `<tr><td>${row.replaceAll("|", "</td><td>").replaceAll("¶", "<br>")}</td></tr>`).join("")}</table>`;
const read = async (annex, pdf = null) =>
  (await readDocument(pageOf(TERM + annex), "call", async () => pdf)).facts;
const readPdf = async (lines) => read("<img>", await linesPdf([[{ 300: "ANEXO I" }, {}, ...lines]]));

test("a ditto repeats the cell above it", async () => {
  const annex = table(HEADER, "1|Canciller (7000001)|24|9.000,04|Lima|A2", '2|Cajero (7000002)|"|"|Ídem|Id.');
  const same = { level: 24, yearlyAllowanceCents: 900004, locality: "Lima", groups: ["A2"] };
  expect(await read(annex)).toMatchObject({ rows: [same, same], problems: [] });
});

test.each([
  ["Cons. Técnico/a", "Cons. Técnico/a"],
  ["Canciller¶Perú-Lima", "Canciller"],
  ["Canciller¶Tramitación de visados y atención al público", "Canciller"],
])("the name in %s is %s", async (cell, postName) => {
  const annex = table(HEADER, `1|${cell}|24|9.000,04|Lima|A2`);
  expect(await read(annex)).toMatchObject({ rows: [{ postName, unit: null }], problems: [] });
});

test.each([
  table(HEADER, "1|Canciller|24|9.000,04|Lima|AD: A1¶GR: A2/C1¶Cuerpo: EX11"),
  "<p>Canciller (7000001), nivel 24, complemento específico 9.000,04 euros, subgrupos A2/C1.</p>",
  table("Puesto|Nivel|Inglés|Xyz", "Canciller (7000001)|24|C1|A2/C1"),
])("the groups are told from other codes in %s", async (annex) => {
  expect(await read(annex)).toMatchObject({ rows: [{ groups: ["A2", "C1"] }], problems: [] });
});

test("a later annex that lists a post with no code again adds its merits, and no row", async () => {
  const posts = table(HEADER, "1|Canciller|24|9.000,04|Lima|A2");
  const merits = table("N.º orden|Puesto|Nivel|Méritos", "1|Canciller|24|Contabilidad.");
  expect(await read(`${posts}<p>ANEXO II</p>${merits}`)).toMatchObject({
    rows: [{ yearlyAllowanceCents: 900004, merits: "Contabilidad." }],
    problems: [],
  });
});

test.each([
  ["1|Canciller (7000001)¶Cajero (7000002)|24|9.000,04|Lima|A2", "", "it names several posts"],
  ["1|Canciller (8541)|24|9.000,04|Lima|A2", "", "the code cannot be read"],
  ["1|Cajero|18|4.000,04|Lima|A1/C1/EX11", "", "groups that are in no row"],
  ["1|Consejero|30|2.100,04 (1)|Lima|A1", "<p>(1) Importe mensual.</p>", "the amounts are monthly"],
])("%s is reported", async (row, note, problem) => {
  expect((await read(table(HEADER, row) + note)).problems.join()).toContain(problem);
});

test("an award's unit is the new one, and not the one that the awardee leaves", async () => {
  const annex = table(
    "Apellidos y nombre|Destino actual|Nuevo destino|Puesto|Nivel",
    "Ejemplo Uno, Ana|Embajada en Chile|Embajada en Perú|Canciller (7000001)|24",
  );
  const { facts } = await readDocument(pageOf(annex), "award", async () => null);
  expect(facts).toMatchObject({ rows: [{ headings: ["Embajada en Perú"] }], problems: [] });
});

test.each(["en la columna AD", "en el requisito de idioma"])(
  "a correction %s changes no group",
  async (place) => {
    const page = pageOf(`<p>En el puesto n.º 3, ${place}, donde dice: «A1», debe decir: «A2».</p>`);
    expect((await readDocument(page, "correction", async () => null)).facts).toMatchObject({
      changes: [],
      problems: [],
    });
  },
);

test("an awardee's name ends before their identity number", () => {
  expect(readPerson("Ana Ejemplo Prueba con DNI: **12345**")).toBe("Ana Ejemplo Prueba");
});

describe("in a PDF with no lines", () => {
  const labels = { 20: "N.º", 60: "Puesto", 150: "Localidad", 220: "Nivel", 260: "C. específico" };
  const post = (order, name) => ({ 20: order, 60: name, 150: "Lima", 220: "24", 260: "9.000,04" });

  test("a heading may run across the columns", async () => {
    const [first, second] = [
      "Consulado General de España en Lima (Perú)",
      "Embajada en la República del Perú",
    ];
    const lines = [labels, {}, { 110: first }, post("1", "Canciller"), { 20: second }, post("2", "Cajero")];
    expect(await readPdf(lines)).toMatchObject({
      rows: [
        { unit: first, locality: "Lima" },
        { unit: second, locality: "Lima" },
      ],
      problems: [],
    });
  });

  test("a label may go on for several lines", async () => {
    const lines = [
      { ...labels, 330: "Número" },
      { 330: "de" },
      { 330: "puestos" },
      { ...post("1", "Canciller"), 330: "1" },
    ];
    expect(await readPdf(lines)).toMatchObject({ rows: [{ order: 1, postName: "Canciller" }], problems: [] });
  });

  test("a name that touches the next cell is reported", async () => {
    const { problems } = await readPdf([
      labels,
      post("1", "Canciller"),
      post("2", "Jefe/Jefa de Negociados"),
    ]);
    expect(problems).toContain("the columns of a table run into each other");
  });

  test("an indent parts a heading from the full line above it", async () => {
    const paragraphs = (unit, code) => [
      { 40: unit },
      {},
      { 40: `Puesto: Canciller. Código: ${code}. Nivel: 24. Grupo: A2.` },
      { 20: "Complemento específico: 9.000,04 euros. Cuerpo o escala: EX11." },
    ];
    const { rows } = await readPdf([
      ...paragraphs("Embajada en Perú", 7000001),
      ...paragraphs("Embajada en Chile", 7000002),
    ]);
    expect(rows.map(({ unit }) => unit)).toEqual(["Embajada en Perú", "Embajada en Chile"]);
  });
});

test("a line that ends between an organisation and its city keeps the hyphen", async () => {
  const unit = "REPRESENTACIÓN PERMANENTE ANTE LA UNIÓN EUROPEA-";
  const { rows } = await read(table(HEADER, `|${unit}¶BRUSELAS||||`, "1|Canciller|24|9.000,04|Bruselas|A2"));
  expect(rows[0].unit).toBe(`${unit}BRUSELAS`);
});
