// Invented posts, laid out in every way that the gazette is known to. A reading is right, or says that it is not.
import { formatNumber } from "@destinos/core";
import fc from "fast-check";
import { pageOf } from "../../../../testing/inventedPages.ts";
import { tablePdf } from "../../../../testing/tablePdf.ts";
import { readDocument } from "../document.ts";

const TERM = "<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p>";
const LABELS = {
  order: ["N.º", "Nº orden", "Núm. de orden", "ORD.", "N.O."],
  code: ["Código", "Cód. pto.", "CODIGO PUESTO", "Cód. RCP", "N.º puesto"],
  post: ["Puesto de trabajo", "Denominación", "Centro directivo/Denominación del puesto", "DENOM. PTO."],
  count: ["N.º plazas", "Dot.", "Número de puestos"],
  level: ["Nivel", "NV CD", "Nv/CD", "N.C.D.", "Niv.", "Nivel compl. destino"],
  allowance: ["C. específico", "Compto. espec. anual €", "C.E.", "CE", "Complemento específico (euros)"],
  groups: ["Grupo", "GR/SB", "SUBGP.", "Ads. subgrupo", "Gr./Sb.", "Grup."],
  administration: ["ADM", "Admón.", "AD", "Adsc. admón."],
  locality: ["Localidad", "Provincia/Localidad", "Loc.", "Residencia"],
  duties: ["Descripción del puesto", "Funciones"],
  points: ["Punt. máx.", "MAX"],
};
const KINDS = Object.keys(LABELS);
const DUTIES = "Gestión de los expedientes de visado y atención al público en la oficina.";

const post = fc.record({
  name: fc.constantFrom(
    "Canciller",
    "Jefe/Jefa de Negociado de Registro Civil y Nacionalidad",
    "Secretario/Secretaria de Embajada",
    "Operador/Operadora de Comunicaciones",
    "Jefe/Jefa de Oficina Técnica",
    "Consejero Técnico/Consejera Técnica de Cooperación",
    "Auxiliar de Oficina",
  ),
  mission: fc.constantFrom(
    ["Embajada en la República Democrática Federal de Etiopía", "Adís Abeba"],
    ["Consulado General en Santa Cruz de la Sierra (Bolivia)", "Santa Cruz de la Sierra"],
    ["EMBAJADA EN JAPÓN-TOKIO", "Tokio"],
  ),
  level: fc.integer({ min: 14, max: 30 }),
  cents: fc.integer({ min: 300_000, max: 4_000_000 }),
  groups: fc.constantFrom(["A1"], ["A2"], ["A1", "A2"], ["A2", "C1"], ["C1", "C2"]),
  administration: fc.constantFrom("AE", "A1", "A3"),
});
const annexOf = (label) =>
  fc.record({
    posts: fc.array(post, { minLength: 1, maxLength: 5 }),
    columns: fc.shuffledSubarray(KINDS, { minLength: KINDS.length }),
    labels: fc.record(Object.fromEntries(KINDS.map((kind) => [kind, label(kind)]))),
    codeInName: fc.boolean(),
    unitInCell: fc.boolean(),
  });
const knownLabels = annexOf((kind) => fc.constantFrom(...LABELS[kind]));
const strangeLabels = annexOf((kind) =>
  fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...LABELS[kind]) },
    { weight: 1, arbitrary: fc.constantFrom("Xyz", "Ref. W", "Dato Z", "") },
  ),
);

function tableOf({ posts, columns, labels, codeInName, unitInCell }) {
  const shown = columns.filter((kind) => kind !== "code" || !codeInName);
  const rows = posts.flatMap(({ name, mission: [unit, city], level, cents, groups, administration }, at) => {
    const code = `${7000001 + at}`;
    const cells = {
      order: `${at + 1}`,
      code,
      post: `${unitInCell ? `${unit}\n` : ""}${name}${codeInName ? ` (${code})` : ""}`,
      count: "1",
      level: `${level}`,
      allowance: formatNumber(cents / 100, "es", 2),
      groups: groups.join("/"),
      administration,
      locality: city,
      duties: DUTIES,
      points: "12",
    };
    return [...(unitInCell ? [] : [{ post: unit }]), cells];
  });
  return [labels, ...rows].map((row) => shown.map((kind) => row[kind] ?? ""));
}

const figuresOf = ({ posts }) =>
  posts.map(({ name, level, cents, groups }, at) => ({
    postCode: `${7000001 + at}`,
    postName: name,
    level,
    groups,
    yearlyAllowanceCents: cents,
  }));
const wholeOf = (annex) =>
  figuresOf(annex).map((row, at) => {
    const [unit, locality] = annex.posts[at].mission;
    return { ...row, order: at + 1, unit: expect.stringContaining(unit.slice(0, 16)), locality };
  });

/** Cuts every cell into lines of about `width` letters. */
async function readPage(annex, width) {
  const wrap = (text) => text.replace(new RegExp(`(.{${width}}\\S*) `, "g"), "$1\n").replaceAll("\n", "<br>");
  const rows = tableOf(annex).map(
    (row) => `<tr>${row.map((text) => `<td>${wrap(text)}</td>`).join("")}</tr>`,
  );
  return (await readDocument(pageOf(`${TERM}<table>${rows.join("")}</table>`), "call", async () => null))
    .facts;
}

async function readPdf(annex, style) {
  const pdf = await tablePdf(tableOf(annex), style);
  return (await readDocument(pageOf(`${TERM}<img>`), "call", async () => pdf)).facts;
}

const pdfStyle = (lines) =>
  fc.record({
    lines,
    sideways: fc.boolean(),
    centred: fc.boolean(),
    repeatsHeader: fc.boolean(),
    pageLines: fc.integer({ min: 4, max: 30 }),
    maxWidth: fc.integer({ min: 60, max: 160 }),
  });
const fewerRuns = { numRuns: Math.ceil((fc.readConfigureGlobal().numRuns ?? 100) / 3) };

test("a page is read whole in any order of columns, spelling of labels and wrapping of cells", async () => {
  await fc.assert(
    fc.asyncProperty(knownLabels, fc.integer({ min: 6, max: 80 }), async (annex, width) => {
      expect(await readPage(annex, width)).toMatchObject({ rows: wholeOf(annex), problems: [] });
    }),
  );
});

test("with labels that mean nothing, the figures are right or the reading is flagged", async () => {
  await fc.assert(
    fc.asyncProperty(strangeLabels, async (annex) => {
      const { rows, problems } = await readPage(annex, 80);
      if (problems.length === 0) expect(rows).toMatchObject(figuresOf(annex));
    }),
  );
});

test("a ruled PDF is read whole, however it is turned, wrapped and cut into pages", async () => {
  await fc.assert(
    fc.asyncProperty(
      knownLabels,
      pdfStyle(fc.constant("all")),
      fc.boolean(),
      async (annex, style, narrowLabels) => {
        expect(await readPdf(annex, { ...style, narrowLabels })).toMatchObject({
          rows: wholeOf(annex).map((row) => ({ ...row, duties: DUTIES })),
          problems: [],
        });
      },
    ),
    fewerRuns,
  );
});

test("a PDF that lacks lines is right or flagged", async () => {
  await fc.assert(
    fc.asyncProperty(knownLabels, pdfStyle(fc.constantFrom("columns", "none")), async (annex, style) => {
      const { rows, problems } = await readPdf(annex, style);
      if (problems.length === 0) expect(rows).toMatchObject(wholeOf(annex));
    }),
    fewerRuns,
  );
});
