import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

function packageRoot(folder: string): string {
  return existsSync(join(folder, "package.json")) ? folder : packageRoot(dirname(folder));
}

const ROOT = packageRoot(dirname(fileURLToPath(import.meta.url)));

/** A file that ships with the server, whether it runs from its sources or from `dist`. */
export function packageFile(...parts: string[]): string {
  return join(ROOT, ...parts);
}
