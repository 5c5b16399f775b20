import fc from "fast-check";
import { spelled } from "../../../../testing/inventedPages.ts";
import { parseDailySummary } from "../dailySummary.ts";
import { readTitle } from "../title.ts";

const by = (rest) => `Resolución de 5 de marzo de 2024, de la Subsecretaría, por la que ${rest}.`;
const decree = (rest) => `Real Decreto 1/2024, de 5 de marzo, por el que se ${rest}.`;
const read = (title) => readTitle(title, "2024-03-08");

test.each([
  [by("se convoca la provisión de puestos de trabajo por el sistema de libre designación"), "call call"],
  [by("se convoca concurso específico para la provisión de puesto de trabajo"), "call call"],
  [by("resuelve parcialmente la convocatoria de libre designación"), "resolution award"],
  [
    by("se resuelve la convocatoria para la provisión de puestos de trabajo en el exterior"),
    "resolution award",
  ],
  [by("se resuelve parcialmente el concurso y se declara desierto un puesto"), "resolution award"],
  [
    decree("dispone el cese de don Persona Ejemplo, Conde de Prueba, como Embajador de España en Cuba"),
    "resolution dismissal",
  ],
  [by("se declaran desiertos puestos de trabajo de libre designación"), "resolution unfilled"],
  [
    by("se corrigen errores en la de 1 de marzo de 2024, por la que se convoca concurso general"),
    "call correction",
  ],
  [
    "Corrección de errores de la Resolución de 1 de marzo de 2024, por la que se resuelve el concurso general.",
    "resolution correction",
  ],
  [
    by("se anula la Resolución de 1 de marzo de 2024, por la que se convoca concurso general"),
    "resolution annulment",
  ],
  [
    decree("designa Embajadora de España en la República de Cuba a doña Persona Ejemplo"),
    "resolution appointment",
  ],
  [
    decree("dispone el cese de don Persona Ejemplo como Embajador de España ante la Santa Sede"),
    "resolution dismissal",
  ],
])("%s", (title, expected) => expect(`${read(title).kind} ${read(title).nature}`).toBe(expected));

test.each([
  by("se convoca proceso selectivo para ingreso en la Carrera Diplomática"),
  by("se convocan plazas para la estabilización de empleo temporal, por concurso"),
  by("se aprueban las bases y se convoca la provisión de plaza de Coordinador/a General"),
  decree("asciende a la categoría de Embajador al Ministro Plenipotenciario don Persona Ejemplo"),
  decree("designa Embajador en Misión Especial para el Sahel a don Persona Ejemplo"),
  decree("nombra Directora General para África a doña Persona Ejemplo"),
])("not taken: %s", (title) => expect(read(title)).toBeNull());

test("a correction cites its item by the date that it was signed", () => {
  const day = fc
    .date({ min: new Date("2012-01-01"), max: new Date("2024-03-05"), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(day, (cited) => {
      expect(
        read(by(`se corrigen errores en la de ${spelled(cited)}, por la que se convoca concurso general`)),
      ).toMatchObject({ signedOn: "2024-03-05", citedOn: cited });
    }),
  );
});

test("any words give an item or none, and a person only with an office", () => {
  const word = fc.oneof(
    fc.string(),
    fc.constantFrom(
      "designa",
      "cese de don",
      "como",
      "a doña",
      "Embajador",
      "en",
      "concurso",
      "convoca",
      "anula",
      "31 de febrero de 2024",
      ",",
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30 }), (words) => {
      const item = read(words.join(" "));
      expect(Boolean(item?.person)).toBe(Boolean(item?.office));
    }),
  );
});

describe("the daily summary", () => {
  const item = {
    identificador: "BOE-A-2024-1",
    titulo: "Título",
    url_pdf: { texto: "https://www.boe.es/a.pdf" },
  };
  const ministry = { codigo: "9562", nombre: "MINISTERIO" };
  const parse = (...sections) =>
    parseDailySummary(
      JSON.stringify({ data: { sumario: { diario: sections.map((seccion) => ({ seccion })) } } }),
    );
  const contents = [{ epigrafe: [{ item }] }, { epigrafe: [{ item: [item] }] }, { item }, { item: [item] }];
  const shapes = [
    ...contents.map((content) => [{ codigo: "2A", departamento: [{ ...ministry, ...content }] }]),
    ...contents.map((content) => [{ codigo: "2B", departamento: { ...ministry, texto: content } }]),
    { codigo: "2A", texto: { departamento: { ...ministry, texto: contents[0] } } },
  ];

  test.each(shapes.map((shape) => [shape]))("shape %#", (shape) =>
    expect(parse(shape)).toEqual([{ gazetteRef: "BOE-A-2024-1", title: "Título", pdfPath: "/a.pdf" }]),
  );

  test("reads an extraordinary issue too, knows the ministry by name, and skips other sections and departments", () => {
    const section = (codigo, department) => [{ codigo, departamento: [{ ...department, item }] }];
    expect(
      parse(
        shapes[0],
        section("2B", { codigo: "1", nombre: "Ministerio de Asuntos Exteriores" }),
        section("3", ministry),
        section("2A", { codigo: "2", nombre: "DEFENSA" }),
      ),
    ).toHaveLength(2);
  });

  test("refuses a reply in another format", () =>
    expect(() => parseDailySummary('{"data":{"sumario":{}}}')).toThrow("not a daily summary"));
});
