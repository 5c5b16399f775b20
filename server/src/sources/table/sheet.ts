import { collapseSpace } from "@destinos/core";
import { parse } from "csv-parse/sync";
import readWorkbook from "read-excel-file/node";
import { InputError, reasonOf } from "../../domain/errors.ts";

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
const MAX_ROWS = 500_000;

export interface SourceFile {
  name: string;
  bytes: Buffer;
}

/** Rows of text cells. Blank rows are kept, so that an index is a spreadsheet's row number less one. */
export type Sheet = string[][];

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Four decimals keep a typed number from looking like one with a thousands separator.
  if (typeof value === "number")
    return Number.isInteger(value) ? String(value) : value.toFixed(6).replace(/0{1,2}$/, "");
  return String(value ?? "")
    .replaceAll("\0", "")
    .trim();
}

function decode(file: SourceFile): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(file.bytes);
  } catch {
    throw new InputError(`${file.name} is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.`);
  }
}

/** The ways to read a file: each sheet of a workbook, or a text file under each separator. */
async function* readings(file: SourceFile, problems: string[]): AsyncGenerator<Sheet> {
  if (/\.(xls|ods|numbers)$/i.test(file.name))
    throw new InputError(`${file.name} is in a format that cannot be read. Save it as .xlsx or .csv.`);
  if (/\.xlsx$/i.test(file.name)) {
    const sheets = await readWorkbook(file.bytes).catch((error: unknown) => {
      throw new InputError(`${file.name} is not a readable .xlsx workbook: ${reasonOf(error)}`);
    });
    for (const { data } of sheets) yield data.map((row) => row.map(cellText));
    return;
  }
  const text = decode(file);
  for (const delimiter of ["\t", ";", ",", "|"].filter((candidate) => text.includes(candidate))) {
    try {
      const rows: string[][] = parse(text, {
        delimiter,
        record_delimiter: ["\r\n", "\n", "\r"],
        relax_column_count: true,
        relax_quotes: true,
        to: MAX_ROWS + 1,
      });
      yield rows.map((row) => row.map(cellText));
    } catch (error) {
      problems.push(reasonOf(error));
    }
  }
}

const HEADER_SEARCH_ROWS = 50;

export interface FoundSheet {
  rows: Sheet;
  headerAt: number;
}

/** The reading and row that look most like the wanted header. `score` gives 0 for a row that is none. */
export async function findHeader(
  file: SourceFile,
  score: (row: string[]) => number,
): Promise<FoundSheet | null> {
  const problems: string[] = [];
  let best: (FoundSheet & { score: number }) | null = null;
  for await (const rows of readings(file, problems)) {
    if (rows.length > MAX_ROWS) throw new InputError(`${file.name} has over ${MAX_ROWS} rows.`);
    for (const [headerAt, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
      const value = score(row.map(collapseSpace));
      if (value > (best?.score ?? 0)) best = { rows, headerAt, score: value };
    }
  }
  if (!best && problems[0]) throw new InputError(`${file.name} is not a readable table: ${problems[0]}`);
  return best;
}
