import { existsSync, readFileSync, statSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import type { Sources } from "../../application/ingestion/ports.ts";
import { dayOf } from "../../domain/calendar.ts";
import { InputError } from "../../domain/errors.ts";
import { MAX_FILE_BYTES, type SourceFile } from "../../sources/table/sheet.ts";
import { textOf } from "./text.ts";

/** Null if there is no such file. It blocks, which is several times quicker for many small files, and no server's main thread calls it. */
function bytesOf(path: string): Buffer | null {
  const info = statSync(path, { throwIfNoEntry: false });
  if (!info?.isFile()) return null;
  if (info.size > MAX_FILE_BYTES)
    throw new InputError(`${path} is over the limit of ${MAX_FILE_BYTES / 1024 / 1024} MB.`);
  return readFileSync(path);
}

export async function readSourceFile(path: string): Promise<SourceFile> {
  const bytes = bytesOf(path);
  if (!bytes) throw new InputError(`${path} is not a file.`);
  return { name: basename(path), bytes };
}

/** A folder with `boe/sumario/AAAAMMDD.json`, `boe/documents/<reference>.html` or `.pdf`, and perhaps `staffing.xlsx`. */
export function savedSources(folder: string): Sources {
  const summaries = join(folder, "boe", "sumario");
  const documents = join(folder, "boe", "documents");
  const staffing = join(folder, "staffing.xlsx");
  if (!existsSync(summaries))
    throw new InputError(`${folder} is not a sources folder: it has no boe/sumario.`);
  const text = async (path: string): Promise<string | null> => {
    const bytes = bytesOf(path);
    return bytes && textOf(bytes);
  };
  const readStaffing = async () => ({ ...(await readSourceFile(staffing)), etag: null, lastModified: null });
  return {
    gazette: {
      savedDays: async () =>
        (await readdir(summaries)).flatMap((name) => {
          const [, year, month, date] = /^(\d{4})(\d\d)(\d\d)\.json$/.exec(name) ?? [];
          return dayOf(Number(year), Number(month), Number(date)) ?? [];
        }),
      summary: (day) => text(join(summaries, `${day.replaceAll("-", "")}.json`)),
      page: (gazetteRef) => text(join(documents, `${gazetteRef}.html`)),
      pdf: async (gazetteRef) => bytesOf(join(documents, `${gazetteRef}.pdf`)),
    },
    staffing: async () => ({
      workbooks: existsSync(staffing)
        ? [{ name: basename(staffing), url: null, isMain: true, fetch: readStaffing }]
        : [],
      faults: [],
    }),
  };
}
