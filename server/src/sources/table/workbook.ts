// Reads the cells of an .xlsx workbook (ECMA-376) row by row. The usual libraries build each sheet whole,
// which takes a gigabyte for the staffing list of all ministries, or for one stray cell in a far corner.
import { posix } from "node:path";
import { shiftDay } from "@destinos/core";
import type { Line, Lines, Value } from "./lines.ts";
import { WorkbookParts } from "./workbookParts.ts";

/** No table of ours is this wide, so a cell further right is a stray one. */
const MAX_COLUMNS = 512;
const MAX_SHEETS = 100;
const MAX_SHARED_CHARACTERS = 50_000_000;
const MAX_SHARED_TEXTS = 2_000_000;
const BUILT_IN_DATE_FORMATS = ["14", "15", "16", "17", "22"];

/** What cells refer to, outside their sheet. */
interface Shared {
  texts: string[];
  /** By style number. A date is a number of days, and only its style tells it from an amount. */
  isDateStyle: boolean[];
  dayZero: string;
}

/** Control characters are written as "_x000D_". */
function unescaped(text: string): string {
  return text.replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

async function readTexts(parts: WorkbookParts, path: string): Promise<string[]> {
  const texts: string[] = [];
  let current = "";
  let characters = 0;
  await parts.read(path, {
    close(name, text) {
      if (name === "t") {
        current += text;
        characters += text.length;
      } else if (name === "si") {
        texts.push(unescaped(current));
        current = "";
      }
      if (characters > MAX_SHARED_CHARACTERS || texts.length > MAX_SHARED_TEXTS)
        throw new Error("it holds too much text");
    },
  });
  return texts;
}

async function readDateStyles(parts: WorkbookParts, path: string): Promise<boolean[]> {
  const dateFormats = new Set(BUILT_IN_DATE_FORMATS);
  const isDateStyle: boolean[] = [];
  let inCellStyles = false;
  await parts.read(path, {
    open(name, { numFmtId = "", formatCode = "" }) {
      const withoutLiterals = formatCode.replace(/"[^"]*"|\[[^[\]]*\]|[\\_*]./g, "");
      if (name === "numFmt" && /[dy]/i.test(withoutLiterals)) dateFormats.add(numFmtId);
      if (name === "cellXfs") inCellStyles = true;
      if (name === "xf" && inCellStyles) isDateStyle.push(dateFormats.has(numFmtId));
    },
    close(name) {
      if (name === "cellXfs") inCellStyles = false;
    },
  });
  return isDateStyle;
}

/** "A7" is in column 0, and "AB7" in column 27. */
function columnOf(reference: string): number {
  let column = 0;
  for (const letter of reference) {
    if (letter < "A") break;
    column = column * 26 + parseInt(letter, 36) - 9;
  }
  return column - 1;
}

function valueOf(text: string, { t: type = "n", s: style }: Record<string, string>, shared: Shared): Value {
  if (text === "") return text;
  if (type === "s") return shared.texts[Number(text)] ?? "";
  if (type === "b") return String(text === "1");
  if (type !== "n") return unescaped(text);
  return shared.isDateStyle[Number(style)]
    ? shiftDay(shared.dayZero, Math.floor(Number(text)))
    : Number(text);
}

async function* readSheet(parts: WorkbookParts, path: string, shared: Shared): AsyncGenerator<Line> {
  const finished: Line[] = [];
  let line: Line = { number: 0, values: [] };
  let cell: Record<string, string> = {};
  let column = -1;
  let content = "";
  let isWhole = false;
  const pieces = parts.readInPieces(path, {
    open(name, attributes) {
      // A row or a cell that does not give its place follows the one before.
      if (name === "row") {
        line = { number: Number(attributes.r ?? line.number + 1), values: [] };
        column = -1;
      } else if (name === "c") {
        cell = attributes;
        column = cell.r ? columnOf(cell.r) : column + 1;
        content = "";
      }
    },
    close(name, text) {
      if (name === "v" || name === "t") content += text;
      else if (name === "c" && content && column < MAX_COLUMNS)
        line.values[column] = valueOf(content, cell, shared);
      else if (name === "row") finished.push(line);
      else if (name === "worksheet") isWhole = true;
    },
  });
  for await (const _piece of pieces) yield* finished.splice(0);
  if (!isWhole) throw new Error("a sheet is cut short");
}

/** The workbook's sheets, in the order of their tabs. */
export async function workbookSheets(bytes: Buffer): Promise<Lines[]> {
  const parts = await WorkbookParts.open(bytes);
  const links: { id: string; kind: string; path: string }[] = [];
  await parts.read("xl/_rels/workbook.xml.rels", {
    open(_, { Id: id = "", Type = "", Target = "" }) {
      const path = posix.resolve("/xl", Target).slice(1);
      if (parts.has(path)) links.push({ id, kind: posix.basename(Type), path });
    },
  });

  const shared: Shared = { texts: [], isDateStyle: [], dayZero: "1899-12-30" };
  const sheetIds: (string | undefined)[] = [];
  await parts.read("xl/workbook.xml", {
    open(name, attributes) {
      if (name === "sheet")
        sheetIds.push(Object.entries(attributes).find(([key]) => key.endsWith(":id"))?.[1]);
      if (["1", "true"].includes(attributes.date1904 ?? "")) shared.dayZero = "1904-01-01";
    },
  });
  if (sheetIds.length > MAX_SHEETS) throw new Error(`it has over ${MAX_SHEETS} sheets`);

  const [texts, styles] = ["sharedStrings", "styles"].map((wanted) =>
    links.find(({ kind }) => kind === wanted),
  );
  if (texts) shared.texts = await readTexts(parts, texts.path);
  if (styles) shared.isDateStyle = await readDateStyles(parts, styles.path);
  return sheetIds
    .flatMap((sheetId) => links.find(({ id, kind }) => id === sheetId && kind === "worksheet") ?? [])
    .map(
      ({ path }) =>
        () =>
          readSheet(parts, path, shared),
    );
}
