import { daysFromTo } from "@destinos/core";
import fc from "fast-check";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { spelled } from "../../../../testing/inventedPages.ts";
import { ministryOf } from "../../../domain/ministries.ts";
import { packageFile } from "../../../infrastructure/packageFiles.ts";
import { parseDailySummary } from "../dailySummary.ts";
import { hasStatePosts, readTitle, titleShowsPostAbroad } from "../title.ts";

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

test.each([
  ["en las Oficinas Económicas y Comerciales en el exterior", true],
  ["en las Consejerías de Turismo en las Misiones Diplomáticas de España", true],
  ["en las Consejerías de Trabajo, Migraciones y Seguridad Social", true],
  ["en la Unidad de Tramitación de Expedientes de Extranjería", false],
  ["en la Dirección General de la Ciudadanía Española en el Exterior", false],
  ["en la Dirección General de Comercio Exterior", false],
])("a call %s shows a post abroad: %s", (ending, expected) =>
  expect(titleShowsPostAbroad(by(`se convoca concurso específico ${ending}`))).toBe(expected),
);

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
      JSON.stringify({
        data: {
          sumario: { diario: sections.map((seccion, index) => ({ numero: `${43 - index}`, seccion })) },
        },
      }),
    );
  const contents = [{ epigrafe: [{ item }] }, { epigrafe: [{ item: [item] }] }, { item }, { item: [item] }];
  const shapes = [
    ...contents.map((content) => [{ codigo: "2A", departamento: [{ ...ministry, ...content }] }]),
    ...contents.map((content) => [{ codigo: "2B", departamento: { ...ministry, texto: content } }]),
    { codigo: "2A", texto: { departamento: { ...ministry, texto: contents[0] } } },
  ];

  test.each(shapes.map((shape) => [shape]))("shape %#", (shape) =>
    expect(parse(shape)).toMatchObject({
      issueNumbers: [43],
      items: [{ gazetteRef: "BOE-A-2024-1", title: "Título", pdfPath: "/a.pdf" }],
    }),
  );

  test("reads an extraordinary issue too, knows the foreign ministry by its code, and skips other sections", () => {
    const section = (codigo, department) => [{ codigo, departamento: [{ ...department, item }] }];
    expect(
      parse(shapes[0], section("3", ministry), section("2A", { codigo: "2", nombre: "DEFENSA" })),
    ).toMatchObject({
      issueNumbers: [41, 42, 43],
      items: [{ department: expect.stringContaining("ASUNTOS EXTERIORES") }, { department: "DEFENSA" }],
    });
  });

  test("refuses a reply in another format", () =>
    expect(() => parseDailySummary('{"data":{"sumario":{}}}')).toThrow("not a daily summary"));
});

const realSummaries = packageFile("../../shared/real/boe/sumario");
(existsSync(realSummaries) ? test : test.skip)(
  "every real title gives its procedure and its call's date",
  () => {
    const taken = readdirSync(realSummaries).flatMap((name) => {
      const publishedOn = name.replace(/(....)(..)(..)\.json/, "$1-$2-$3");
      return parseDailySummary(readFileSync(join(realSummaries, name), "utf8"))
        .items.filter(({ department }) => hasStatePosts(department))
        .map((item) => ({ ...item, publishedOn, ...readTitle(item.title, publishedOn) }))
        .filter(({ nature }) => nature);
    });
    const foreign = taken.filter(({ department }) => ministryOf(department) === "exteriores");
    const countOf = (wanted) => foreign.filter(({ kind }) => kind === wanted).length;
    expect([countOf("call"), countOf("resolution")]).toEqual([119, 391]);
    expect(taken.filter(({ procedure }) => !procedure)).toEqual([]);

    const followUps = taken.filter(({ nature, procedure }) => nature !== "call" && procedure !== "decree");
    const citesItsCall = ({ callSignedOn, publishedOn }) =>
      callSignedOn && callSignedOn < publishedOn && daysFromTo(callSignedOn, publishedOn) < 15 * 365;
    expect(followUps.length).toBeGreaterThan(800);
    expect(followUps.filter((item) => !citesItsCall(item))).toEqual([]);
    expect(
      taken.filter(
        ({ title }) => /docente|militar|selectiv/i.test(title.split(" a do")[0]) && !/Malta/.test(title),
      ),
    ).toEqual([]);
    expect(taken.find(({ gazetteRef }) => gazetteRef === "BOE-A-2024-7911")).toMatchObject({
      nature: "award",
      callSignedOn: taken.find(({ gazetteRef }) => gazetteRef === "BOE-A-2024-2877").signedOn,
    });
  },
);
