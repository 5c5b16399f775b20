import { existsSync } from "node:fs";
import { readdir, readFile, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import type { Sources } from "../../application/ingestion/ports.ts";
import { dayOf } from "../../domain/calendar.ts";
import { InputError } from "../../domain/errors.ts";
import { MAX_FILE_BYTES, type SourceFile } from "../../sources/table/sheet.ts";

export async function readSourceFile(path: string): Promise<SourceFile> {
  const info = await stat(path).catch(() => null);
  if (!info?.isFile()) throw new InputError(`${path} is not a file.`);
  if (info.size > MAX_FILE_BYTES)
    throw new InputError(`${path} is over the limit of ${MAX_FILE_BYTES / 1024 / 1024} MB.`);
  return { name: basename(path), bytes: await readFile(path) };
}

/** A folder with `boe/sumario/AAAAMMDD.json`, `boe/documents/<reference>.html` or `.pdf`, and perhaps `staffing.xlsx`. */
export function savedSources(folder: string): Sources {
  const summaries = join(folder, "boe", "sumario");
  if (!existsSync(summaries))
    throw new InputError(`${folder} is not a sources folder: it has no boe/sumario.`);
  const saved = async (...parts: string[]): Promise<SourceFile | null> =>
    existsSync(join(folder, ...parts)) ? readSourceFile(join(folder, ...parts)) : null;
  const text = async (...parts: string[]): Promise<string | null> => {
    const file = await saved("boe", ...parts);
    return file && new TextDecoder().decode(file.bytes);
  };
  return {
    gazette: {
      savedDays: async () =>
        (await readdir(summaries)).flatMap((name) => {
          const [, year, month, date] = /^(\d{4})(\d\d)(\d\d)\.json$/.exec(name) ?? [];
          return dayOf(Number(year), Number(month), Number(date)) ?? [];
        }),
      summary: (day) => text("sumario", `${day.replaceAll("-", "")}.json`),
      page: (gazetteRef) => text("documents", `${gazetteRef}.html`),
      pdf: async (gazetteRef) => (await saved("boe", "documents", `${gazetteRef}.pdf`))?.bytes ?? null,
    },
    staffing: () => saved("staffing.xlsx"),
  };
}
