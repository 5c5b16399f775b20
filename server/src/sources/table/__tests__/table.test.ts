import { strToU8, unzipSync, zipSync } from "fflate";
import writeWorkbook from "write-excel-file/node";
import { readTable, readTitledTable } from "../table.ts";

const COLUMNS = { headers: { key: ["key"], value: ["value"] }, required: ["key", "value"] };
const csv = (values) => ({
  name: "file.csv",
  bytes: Buffer.from(["key;value", ...values.map((value) => `k;${value}`)].join("\n")),
});
const read = async (file, how) => (await readTable(file, COLUMNS)).map(({ value }) => value[how](1e7));

/** A workbook of these values, with its sheet's XML edited. */
async function workbook(values, edit = (xml) => xml) {
  const rows = [["Invented test data"], ["key", "value"], ...values.map((value) => ["k", value])];
  const parts = unzipSync(new Uint8Array(await writeWorkbook(rows).toBuffer()));
  const path = "xl/worksheets/sheet1.xml";
  parts[path] = new Uint8Array(strToU8(edit(Buffer.from(parts[path]).toString())));
  return { name: "file.xlsx", bytes: Buffer.from(zipSync(parts)) };
}
const addRows = (rows) => (xml) => xml.replace("</sheetData>", `${rows}</sheetData>`);

test.each([
  ["cents", ["1.500 €", "3.100,25 €"], [150_000, 310_025]],
  ["cents", ["1,500", "20.5"], [150_000, 2050]],
  ["cents", ["1.500", "1.250.000"], [150_000, 125_000_000]],
  ["number", ["61,538", "70,5"], [61.538, 70.5]],
  ["number", ["1.250", "0.975"], [1.25, 0.975]],
  [
    "day",
    ["31-ene-27", "1/Feb/2027", "3 dic. 26", "Jan 5, 27"],
    ["2027-01-31", "2027-02-01", "2026-12-03", "2027-01-05"],
  ],
  ["day", ["02/03/2027", "31/01/27"], ["2027-03-02", "2027-01-31"]],
  ["day", ["02/03/2027", "1/31/2027"], ["2027-02-03", "2027-01-31"]],
])("%s in a column that shows its convention: %j", async (how, values, expected) => {
  expect(await read(csv(values), how)).toEqual(expected);
  expect(await read(await workbook(values), how)).toEqual(expected);
});

test.each([
  ["number", ["1.500", "2000"], "thousands or decimals"],
  ["number", ["1.500", "2,5", "3.5"], "thousands or decimals"],
  ["cents", ["14.000", "5600.14"], "thousands or decimals"],
  ["day", ["02/03/2027"], "day or the month first"],
  ["day", ["02/03/2027", "31/01/2027", "01/31/2027"], "day or the month first"],
  ["day", ["31-feb-27"], "is not a date"],
  ["day", ["ene-27"], "is not a date"],
])("%s is refused in %j", (how, values, cause) => expect(read(csv(values), how)).rejects.toThrow(cause));

test("a workbook's own numbers do not settle how its text is read", async () => {
  await expect(read(await workbook(["1.500", 70.5]), "number")).rejects.toThrow("thousands or decimals");
});

test("a workbook's dates are told from its amounts by their format", async () => {
  const date = { value: new Date("2027-01-31"), type: Date, format: "dd/mm/yyyy" };
  const amount = { value: 46_418, type: Number, format: '#,##0.00 "dy";[Red]0' };
  expect(await read(await workbook([date, amount]), "required")).toEqual(["2027-01-31", "46418"]);
});

test("inline text, prefixes, formulas and cells with no reference are read", async () => {
  const rows =
    '<x:row><x:c t="inlineStr"><x:is><x:t>k</x:t></x:is></x:c><x:c t="inlineStr"><x:is><x:r><x:t>T&#225;n</x:t></x:r><x:r><x:t>ger_x000D_</x:t></x:r></x:is></x:c></x:row>' +
    '<row r="9"><c r="A9"><v>1</v></c><c r="B9"><f>2*7</f><v>14</v></c></row>';
  expect(await read(await workbook([], addRows(rows)), "required")).toEqual(["Tánger", "14"]);
});

test("stray cells beside the table and in the far corner are passed over", async () => {
  const strays =
    '<row r="7"><c r="F7"><v>1</v></c></row><row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  expect(await read(await workbook([5], addRows(strays)), "number")).toEqual([5]);
});

test.each([
  ["unpacks to", addRows("<row/>".repeat(2_000_000))],
  ["nested too deeply", addRows("<a>".repeat(100))],
  ["a cell has over", addRows(`<row><c><v>${"1".repeat(40_000)}</v></c></row>`)],
  ["cut short", (xml) => xml.slice(0, xml.indexOf("</sheetData>"))],
])("a workbook is refused: %s", async (cause, edit) => {
  await expect(read(await workbook([5], edit), "number")).rejects.toThrow(cause);
});

test("a long workbook gives its title, and only the rows that are kept, with their accents whole", async () => {
  const file = await workbook(Array.from({ length: 9000 }, (_, index) => `ñáéíóú ${index}`));
  const { title, rows } = await readTitledTable(file, {
    ...COLUMNS,
    keep: ({ value }) => !/^ñáéíóú \d*[1-9]0{0,2}$/.test(value.text),
  });
  expect(title).toBe("Invented test data");
  expect(rows.map(({ value }) => value.text)).toEqual(
    [0, 1, 2, 3, 4, 5, 6, 7, 8].map((n) => `ñáéíóú ${n * 1000}`),
  );
});
