import { isUtf8 } from "node:buffer";
import { Readable } from "node:stream";
import { collapseSpace } from "@destinos/core";
import { parse } from "csv-parse";
import { InputError, reasonOf } from "../../domain/errors.ts";
import { textsOf, type Line, type Lines } from "./lines.ts";
import { workbookSheets } from "./workbook.ts";

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
const MAX_ROWS = 500_000;
/** Counts empty rows too. It is the height of a sheet in Excel. */
const MAX_LINES = 1_048_576;
const HEADER_SEARCH_ROWS = 50;
const PIECE_BYTES = 64 * 1024;

export interface SourceFile {
  name: string;
  bytes: Buffer;
}

/** A row that is not empty, with its values as text. */
export interface FilledLine extends Line {
  cells: string[];
}

export const isWorkbook = (file: SourceFile): boolean => /\.xlsx$/i.test(file.name);

function unreadable(file: SourceFile, error: unknown): InputError {
  return new InputError(
    `${file.name} is not a readable ${isWorkbook(file) ? ".xlsx workbook" : "table"}: ${reasonOf(error)}`,
  );
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

async function* textLines(bytes: Buffer, delimiter: string): AsyncGenerator<Line> {
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: 1_000_000,
  });
  let number = 0;
  for await (const values of Readable.from(piecesOf(bytes)).pipe(parser)) yield { number: ++number, values };
}

/** The ways to read a file: each sheet of a workbook, or a text file under each separator. */
async function readingsOf(file: SourceFile): Promise<Lines[]> {
  if (/\.(xls|ods|numbers)$/i.test(file.name))
    throw new InputError(`${file.name} is in a format that cannot be read. Save it as .xlsx or .csv.`);
  if (isWorkbook(file))
    return workbookSheets(file.bytes).catch((error: unknown) => Promise.reject(unreadable(file, error)));
  if (!isUtf8(file.bytes))
    throw new InputError(`${file.name} is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.`);
  return ["\t", ";", ",", "|"]
    .filter((delimiter) => file.bytes.includes(delimiter))
    .map((delimiter) => () => textLines(file.bytes, delimiter));
}

async function* filledLines(file: SourceFile, lines: Lines, after = 0): AsyncGenerator<FilledLine> {
  let [seen, filled] = [0, 0];
  try {
    for await (const line of lines()) {
      if (++seen > MAX_LINES || filled > MAX_ROWS) throw new Error(`it has over ${MAX_ROWS} rows`);
      const cells = textsOf(line);
      if (line.number <= after || !cells.some(Boolean)) continue;
      filled++;
      yield { ...line, cells };
    }
  } catch (error) {
    throw unreadable(file, error);
  }
}

export interface OpenSheet {
  /** The text of the rows above the header. */
  title: string;
  header: FilledLine;
  /** The rows below it, read as they are asked for. */
  body: AsyncIterable<FilledLine>;
}

type HeaderScore = (row: string[]) => number;

/** Opens the reading with the row that looks most like the wanted header. `score` gives 0 for a row that is none. */
export async function openAtHeader(file: SourceFile, score: HeaderScore): Promise<OpenSheet | null> {
  let best: OpenSheet | null = null;
  let bestScore = 0;
  let problem: unknown;
  for (const lines of await readingsOf(file)) {
    const above: string[] = [];
    try {
      for await (const header of filledLines(file, lines)) {
        const value = score(header.cells.map(collapseSpace));
        if (value > bestScore) {
          best = { title: above.join("\n"), header, body: filledLines(file, lines, header.number) };
          bestScore = value;
        }
        above.push(collapseSpace(header.cells.join(" ")));
        if (above.length === HEADER_SEARCH_ROWS) break;
      }
    } catch (error) {
      // Text that is broken under one separator may be sound under another.
      problem ??= error;
    }
  }
  if (!best && problem) throw problem;
  return best;
}
