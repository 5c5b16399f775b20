// All the texts are invented.
import { pageOf } from "../../../../testing/inventedPages.ts";
import { readDocument } from "../document.ts";

const read = (paragraphs, nature = "correction") =>
  readDocument(
    pageOf(paragraphs.map((text) => (text.startsWith("<") ? text : `<p>${text}</p>`)).join("")),
    nature,
    async () => null,
    "2025-09-08",
  );
const OPENING =
  "Advertidos errores en la Resolución de 2 de septiembre de 2025, por la que se convoca la provisión de puestos de trabajo, se transcriben las oportunas rectificaciones:";
const SIGNATURE = "Madrid, 5 de septiembre de 2025.–La Subsecretaria, Persona Firmante Inventada.";
const table = (...rows) =>
  `<table><tr><th>N.º</th><th>Puesto</th><th>Nivel</th></tr>${rows.map((row) => `<tr><td>${row.join("</td><td>")}</td></tr>`).join("")}</table>`;

test.each([
  [
    ["En el puesto número de orden 3, donde dice: «Nivel: 18», debe decir: «Nivel: 20»."],
    [{ order: 3, field: "level", was: 18, now: 20 }],
  ],
  [
    ["En la página 120345, puesto n.º 3, en la columna «Nivel», donde dice «18» debe decir «20»."],
    [{ order: 3, postCode: null, field: "level", was: 18, now: 20 }],
  ],
  [
    ["En el puesto 7000001, grupo, donde dice: C1/C2; debe decir: A2/C1."],
    [{ postCode: "7000001", field: "groups", was: ["C1", "C2"], now: ["A2", "C1"] }],
  ],
  [
    [
      "En el puesto con código 7000001:",
      "Donde dice:",
      "«Embajada en Perú - Lima».",
      "Debe decir:",
      "«Consulado General en Lima (Perú)».",
    ],
    [
      {
        postCode: "7000001",
        field: "unit",
        was: "Embajada en Perú - Lima",
        now: "Consulado General en Lima (Perú)",
      },
    ],
  ],
  [
    ["En el puesto número 2, localidad, donde dice: «Rabat», debe decir: «Tánger»."],
    [{ order: 2, field: "locality", was: "Rabat", now: "Tánger" }],
  ],
  [
    [
      "Donde dice: «Canciller (7000001). Nivel 22. 8.400,00 €. A2/C1», debe decir: «Vicecanciller (7000002). Nivel 20. 7.000,00 €. A2/C1».",
    ],
    [
      { postCode: "7000001", field: "level", now: 20 },
      { postCode: "7000001", field: "yearlyAllowanceCents", now: 700_000 },
      { postCode: "7000001", field: "postName", now: "Vicecanciller" },
      { postCode: "7000001", field: "postCode", now: "7000002" },
    ],
  ],
  [
    [
      "En los puestos números 4 y 5, donde dice: «5.000,00», debe decir: «6.000,00», y donde dice: «C2», debe decir: «C1».",
    ],
    [
      { order: 4, field: "yearlyAllowanceCents" },
      { order: 5, field: "yearlyAllowanceCents" },
      { order: 4, field: "groups" },
      { order: 5, field: "groups" },
    ],
  ],
  [["En el puesto 3, columna ADM, donde dice: «A1», debe decir: «A2»."], []],
  [["En los méritos del puesto 3, donde dice: «Inglés, nivel C1», debe decir: «Inglés, nivel C2»."], []],
  [
    [
      "Donde dice:",
      table([1, "Canciller (7000001)", 22]),
      "Debe decir:",
      table([1, "Canciller (7000009)", 22]),
    ],
    [{ field: "postCode", was: "7000001", now: "7000009" }],
  ],
])("%j", async (paragraphs, changes) => {
  expect((await read([OPENING, ...paragraphs, SIGNATURE])).facts).toMatchObject({ changes, problems: [] });
});

test.each([
  "En el puesto 3, donde dice: «Lima», debe decir: «Cuzco».",
  "El nivel del puesto número 3 queda como figura en la relación de puestos.",
  "Se suprime el mérito segundo del puesto número 3.",
])("a correction that is not understood is reported: %s", async (sentence) => {
  const { facts } = await read([OPENING, sentence]);
  expect(facts).toMatchObject({ changes: [], withdrawn: [] });
  expect(facts.problems).toHaveLength(1);
});

test.each([
  [["Se anula el puesto número de orden 3, Canciller (7000003)."], [{ postCode: "7000003", order: 3 }]],
  [
    ["Quedan excluidos de la convocatoria los puestos números 2, 5 y 7."],
    [{ order: 2 }, { order: 5 }, { order: 7 }],
  ],
  [
    ["Se suprimen los siguientes puestos:", "– Canciller (7000003).", "– Vicecanciller (7000004)."],
    [{ postCode: "7000003" }, { postCode: "7000004" }],
  ],
  [
    ["Se suprimen los siguientes puestos:", table([3, "Canciller (7000003)", 22])],
    [{ postCode: "7000003", order: 3 }],
  ],
])("withdrawn: %j", async (paragraphs, withdrawn) => {
  expect((await read([OPENING, ...paragraphs, SIGNATURE])).facts).toMatchObject({
    withdrawn,
    rows: [],
    problems: [],
  });
});

test.each([
  [
    [
      "Dejar sin efecto la adjudicación del puesto 7000001 a don Luis Primero Ejemplo.",
      "Adjudicar dicho puesto a doña Ana de la Muestra Ejemplo.",
    ],
  ],
  [
    [
      "Se anula la adjudicación a don Luis Primero Ejemplo del puesto 7000001, que se adjudica a doña Ana de la Muestra Ejemplo, con NRP 1234567.",
    ],
  ],
  [
    [
      "La resolución adjudicó el puesto 7000001 a don Luis Primero Ejemplo.",
      "Procede adjudicar a D.ª Ana de la Muestra Ejemplo el puesto de Canciller (7000001).",
    ],
  ],
])("an award reassigned on appeal: %j", async (paragraphs) => {
  const { facts, mentions } = await read(paragraphs);
  expect(facts).toMatchObject({
    withdrawn: [{ postCode: "7000001" }],
    rows: [{ postCode: "7000001" }],
    problems: [],
  });
  expect(mentions).toEqual([{ name: "Ana de la Muestra Ejemplo", rowIndex: 0, replaces: null }]);
  expect(JSON.stringify(facts)).not.toMatch(/Ejemplo|1234567/);
});

test("a corrected name goes to the mentions alone", async () => {
  const { facts, mentions } = await read([
    "En el puesto adjudicado 7000001, donde dice: «Ejemplo Uno, Ana», debe decir: «Ejemplo Dos, Ana».",
  ]);
  expect(mentions).toEqual([{ name: "Ana Ejemplo Dos", replaces: "Ana Ejemplo Uno", rowIndex: null }]);
  expect(JSON.stringify(facts)).not.toMatch("Ejemplo");
});

test.each([
  ["correction", "Donde dice: «Ejemplo Uno, Ana. Canciller», debe decir: «Ejemplo Dos, Ana. Canciller»."],
  ["correction", "Donde dice: «Canciller. Ejemplo Uno, Ana», debe decir: «Vicecanciller. Ejemplo Dos, Ana»."],
  ["award", "Puesto: Canciller, adjudicado a doña Ana Ejemplo Uno. Nivel: 22."],
  [
    "award",
    "Puesto: Canciller. Nivel: 22. Méritos: los de Ana Ejemplo. Apellidos y nombre: Ejemplo Uno, Ana.",
  ],
])("no name reaches the facts of a %s: %s", async (nature, sentence) => {
  expect(JSON.stringify((await read([sentence], nature)).facts)).not.toMatch("Ejemplo");
});
