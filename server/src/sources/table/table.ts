import { isDeepStrictEqual } from "node:util";
import { collapseSpace, wordsOf } from "@destinos/core";
import { InputError } from "../../domain/errors.ts";
import { Cell } from "./cell.ts";
import { Convention } from "./convention.ts";
import { isWorkbook, openAtHeader, type FilledLine, type SourceFile } from "./sheet.ts";

/** Each column's accepted headers. Case, accents, spaces and punctuation do not matter. */
export interface Columns<Name extends string> {
  headers: Record<Name, string[]>;
  required: NoInfer<Name>[];
  /** Columns whose line breaks matter. */
  multiline?: NoInfer<Name>[];
  /** Drops unwanted rows as they are read, so that a large file takes little memory. Go by text and codes: the rest of each column is not known yet. */
  keep?: (row: Row<NoInfer<Name>>) => boolean;
}

export type Row<Name extends string> = Record<Name, Cell>;

export function headerKey(text: string): string {
  return wordsOf(text).join("");
}

function positionsIn<Name extends string>(row: string[], { headers }: Columns<Name>): [Name, number][] {
  const keys = row.map(headerKey);
  return (Object.keys(headers) as Name[]).map((name) => [
    name,
    headers[name].map((header) => keys.indexOf(headerKey(header))).find((at) => at >= 0) ?? -1,
  ]);
}

export async function hasColumns<Name extends string>(
  file: SourceFile,
  columns: Columns<Name>,
): Promise<boolean> {
  const complete = (row: string[]): boolean =>
    positionsIn(row, columns).every(([name, at]) => at >= 0 || !columns.required.includes(name));
  return (await openAtHeader(file, (row) => Number(complete(row)))) !== null;
}

interface Column<Name extends string> {
  name: Name;
  /** -1 for an optional column that the file lacks. */
  at: number;
  label: string;
  required: boolean;
  tidy(text: string): string;
  convention: Convention;
}

function columnsOf<Name extends string>(
  file: SourceFile,
  header: string[],
  wanted: Columns<Name>,
): Column<Name>[] {
  const columns = positionsIn(header, wanted).map(([name, at]) => ({
    name,
    at,
    label: header[at] ?? wanted.headers[name][0] ?? name,
    required: wanted.required.includes(name),
    tidy: wanted.multiline?.includes(name) ? (text: string) => text.replace(/\r\n?/g, "\n") : collapseSpace,
    convention: new Convention(),
  }));
  const missing = columns.filter(({ at, required }) => required && at < 0);
  if (missing.length > 0)
    throw new InputError(
      `${file.name} has no column ${missing.map(({ label }) => `"${label}"`).join(", ")}.`,
    );
  const keys = header.map(headerKey);
  const repeated = columns.find(({ at }) => at >= 0 && keys.lastIndexOf(keys[at] ?? "") !== at);
  if (repeated) throw new InputError(`${file.name} has two columns named "${repeated.label}".`);
  return columns;
}

/** In a text file, a row of the wrong width has its values under the wrong headers. */
function checkWidth({ number, cells }: FilledLine, width: number, columns: Column<string>[]): void {
  if (cells.slice(width).some(Boolean))
    throw new InputError(
      `Row ${number} has more values than the header has columns. A value that contains the separator needs quotes.`,
    );
  if (columns.some(({ at, required }) => required && at >= cells.length))
    throw new InputError(
      `Row ${number} has fewer values than the header has columns. Is the file cut short?`,
    );
}

/** Leaves out repeats of the header, notes beside the table, and notes below it. */
async function* dataLines(body: AsyncIterable<FilledLine>, header: string[]): AsyncGenerator<FilledLine> {
  // A lone text is a note if no data follows it, and otherwise a row that lacks its values.
  const loneTexts: FilledLine[] = [];
  for await (const line of body) {
    const filled = line.cells.slice(0, header.length).filter(Boolean).length;
    if (filled === 0 || isDeepStrictEqual(line.cells, header)) continue;
    if (filled === 1 && /\p{L}{3}/u.test(line.cells[0] ?? "")) loneTexts.push(line);
    else yield* [...loneTexts.splice(0), line];
  }
}

/** Reads a .csv, .tsv or .xlsx table by its header. `title` is the text above it. */
export async function readTitledTable<Name extends string>(
  file: SourceFile,
  wanted: Columns<Name>,
): Promise<{ title: string; rows: Row<Name>[] }> {
  const sheet = await openAtHeader(
    file,
    (row) => positionsIn(row, wanted).filter(([, at]) => at >= 0).length,
  );
  const header = sheet?.header.cells ?? [];
  const columns = columnsOf(file, header, wanted);
  if (!sheet) throw new InputError(`${file.name} has no header.`);

  const rows: Row<Name>[] = [];
  let isEmpty = true;
  for await (const line of dataLines(sheet.body, header)) {
    isEmpty = false;
    if (!isWorkbook(file)) checkWidth(line, header.length, columns);
    const row = {} as Row<Name>;
    for (const { name, at, label, tidy, convention } of columns)
      row[name] = new Cell(tidy(line.cells[at] ?? ""), line.number, label, convention);
    if (wanted.keep && !wanted.keep(row)) continue;
    rows.push(row);
    // A workbook's own numbers say nothing of how people typed the text beside them.
    for (const { name, at, convention } of columns)
      if (typeof line.values[at] === "string") convention.texts.push(row[name].text);
  }
  if (isEmpty) throw new InputError(`${file.name} has no rows below its header.`);
  return { title: sheet.title, rows };
}

export async function readTable<Name extends string>(
  file: SourceFile,
  wanted: Columns<Name>,
): Promise<Row<Name>[]> {
  return (await readTitledTable(file, wanted)).rows;
}

/** Collects one value per key. A repeated row is dropped, and a contradicting one is an error. */
export class UniqueRows<Value> {
  private readonly byKey = new Map<string, Value>();

  add(key: string, value: Value, cell: Cell): void {
    if (this.byKey.has(key) && !isDeepStrictEqual(this.byKey.get(key), value))
      cell.fail("appears in an earlier row with other values");
    this.byKey.set(key, value);
  }

  get(key: string): Value | undefined {
    return this.byKey.get(key);
  }

  values(): Value[] {
    return [...this.byKey.values()];
  }
}
