import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { phraseOf } from "@destinos/core";
import { cleanUp, scratch } from "../../testing/harness.ts";
import { admin } from "../../testing/processes.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";
import { readBlocks, readDocument } from "../sources/gazette/document.ts";
import { pdfLayout } from "../sources/gazette/pdf/pdfLayout.ts";

const real = (path) => packageFile("../../shared/real", path);
const invented = fileURLToPath(
  new URL("cases/heading-as-post-name/boe/documents/BOE-A-2025-91003", import.meta.url),
);
afterAll(cleanUp);

test("read prints a call's date and rows, from the PDF beside a page of pictures, and makes no database", async () => {
  const PWD = scratch();
  const { code, output } = await admin({ PWD }, "read", `${invented}.html`, "--published", "2025-09-08");
  expect(code).toBe(0);
  expect(JSON.parse(output)).toMatchObject({
    closesOn: "2025-09-29",
    problems: [],
    rows: [
      {
        postCode: "9200301",
        postName: "Operador/Operadora de Comunicaciones",
        level: 18,
        groups: ["C1", "C2"],
        allowanceYearlyEur: 6300,
      },
      { postCode: "9200302" },
      { postCode: "9200303" },
    ],
  });
  expect(readdirSync(PWD)).toEqual([]);
});

test.each([
  ["call.pdf", "cannot be read: Invalid PDF"],
  ["call.html", "the page has no document text"],
  ["call.docx", "neither an .html nor a .pdf"],
])("read refuses a %s that is no call", async (name, reason) => {
  const path = join(scratch(), name);
  writeFileSync(path, "En mantenimiento");
  expect(await admin({}, "read", path)).toMatchObject({ code: 1, output: expect.stringContaining(reason) });
});

// These run on saved public data, where that folder exists.
(existsSync(real("")) ? describe : describe.skip)("real calls", () => {
  const readPdf = async (path) => {
    const { blocks, publishedOn } = await pdfLayout(readFileSync(path));
    return readBlocks(blocks, "call", publishedOn).facts;
  };
  const readPage = async (gazetteRef, pdf) => {
    const html = readFileSync(real(`boe/documents/${gazetteRef}.html`), "utf8");
    return (await readDocument(html, "call", async () => readFileSync(pdf), "2020-11-16")).facts;
  };

  test("every row and closing date is right", async () => {
    const closing = { "2019-12-24": "2020-01-17", "2020-09-15": "2020-10-06", "2020-11-16": "2020-12-07" };
    for (const [gazetteRef, call] of Object.entries(
      JSON.parse(readFileSync(real("concursos/expected.json"), "utf8")),
    )) {
      const { rows, problems, closingDates } = await readPdf(real(`concursos/${gazetteRef}.pdf`));
      expect({ problems, closingDates }).toEqual({
        problems: [],
        closingDates: [{ day: closing[call.publishedOn], label: null }],
      });
      expect(
        rows.map(({ postCode, level, groups, yearlyAllowanceCents, postName }) => ({
          postCode,
          level,
          groups,
          allowanceYearlyEur: yearlyAllowanceCents / 100,
          postNameStarts: phraseOf(postName).split(" ", 2).join(" "),
        })),
      ).toEqual(call.rows);
    }
  });

  test.each([14272, 14273, 14275, 14279, 14284, 14285, 14291])(
    "BOE-A-2020-%i's PDF agrees with its page",
    async (number) => {
      const gazetteRef = `BOE-A-2020-${number}`;
      const pdf = ["concursos", "boe/documents"]
        .map((folder) => real(`${folder}/${gazetteRef}.pdf`))
        .find(existsSync);
      const words = ({ rows, ...facts }) => ({
        ...facts,
        rows: rows.map((row) => ({
          ...row,
          duties: phraseOf(row.duties ?? ""),
          merits: phraseOf(row.merits ?? ""),
        })),
      });
      expect(words(await readPdf(pdf))).toEqual(words(await readPage(gazetteRef, pdf)));
    },
  );

  test("another ministry's posts abroad have their places", async () => {
    expect((await readPage("BOE-A-2020-14284")).rows).toMatchObject([
      {
        locality: "Nueva York",
        headings: ["Consejerías de Medio Ambiente", expect.stringContaining("Nac. Unid.")],
      },
      { locality: "Nairobi", headings: ["Consejerías de Medio Ambiente", expect.stringContaining("PNUMA")] },
    ]);
  });
});
