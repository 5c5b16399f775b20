import { isDeepStrictEqual } from "node:util";
import { collapseSpace, wordsOf } from "@destinos/core";
import { InputError } from "../../domain/errors.ts";
import { Cell } from "./cell.ts";
import { findHeader, type SourceFile } from "./sheet.ts";

/** Each column's accepted headers. Case, accents, spaces and punctuation do not matter. */
export interface Columns<Name extends string> {
  headers: Record<Name, string[]>;
  required: NoInfer<Name>[];
  /** Columns whose line breaks matter. */
  multiline?: NoInfer<Name>[];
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
  return (await findHeader(file, (row) => +complete(row))) !== null;
}

/** Reads a .csv, .tsv or .xlsx table by its header, passing over title rows, empty rows and notes below it. */
export async function readTable<Name extends string>(
  file: SourceFile,
  columns: Columns<Name>,
): Promise<Row<Name>[]> {
  const found = await findHeader(file, (row) => positionsIn(row, columns).filter(([, at]) => at >= 0).length);
  const header = found?.rows[found.headerAt] ?? [];
  const positions = positionsIn(header, columns);
  const missing = positions.filter(([name, at]) => at < 0 && columns.required.includes(name));
  if (!found || missing.length > 0) {
    throw new InputError(
      `${file.name} has no column ${missing.map(([name]) => `"${columns.headers[name][0]}"`).join(", ")}.`,
    );
  }
  const keys = header.map(headerKey);
  const repeated = positions.find(([, at]) => at >= 0 && keys.lastIndexOf(keys[at] ?? "") !== at);
  if (repeated) throw new InputError(`${file.name} has two columns named "${header[repeated[1]]}".`);

  const filled = (cells: string[]): number => cells.filter(Boolean).length;
  const lastData = found.rows.findLastIndex((cells) => filled(cells) > 1);
  const rows = found.rows.flatMap((cells, index) => {
    const isNote = index > lastData && filled(cells) === 1 && /\p{L}{3}/u.test(cells[0] ?? "");
    if (index <= found.headerAt || filled(cells) === 0 || isNote || isDeepStrictEqual(cells, header))
      return [];
    if (filled(cells.slice(header.length)) > 0) {
      throw new InputError(
        `Row ${index + 1} has more values than the header has columns. A value that contains the separator needs quotes.`,
      );
    }
    if (
      cells.length <=
      Math.max(...positions.filter(([name]) => columns.required.includes(name)).map(([, at]) => at))
    ) {
      throw new InputError(
        `Row ${index + 1} has fewer values than the header has columns. Is the file cut short?`,
      );
    }
    const cellAt = (name: Name, at: number): Cell => {
      const text = cells[at] ?? "";
      return new Cell(
        columns.multiline?.includes(name) ? text.replace(/\r\n?/g, "\n") : collapseSpace(text),
        index + 1,
        header[at] ?? columns.headers[name][0] ?? name,
      );
    };
    return [Object.fromEntries(positions.map(([name, at]) => [name, cellAt(name, at)])) as Row<Name>];
  });
  if (rows.length === 0) throw new InputError(`${file.name} has no rows below its header.`);
  return rows;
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
