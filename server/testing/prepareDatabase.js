import { rmSync } from "node:fs";
import { join } from "node:path";
import { root, run } from "../../scripts/steps.js";

/** Creates one embedded database, which each test copies. */
export default function prepareDatabase() {
  const DATA_DIR = join(root, "server/dist/dev/template");
  rmSync(DATA_DIR, { recursive: true, force: true });
  run(process.execPath, ["server/dist/admin.js", "job-pages", "list"], {
    env: { DATA_DIR, DATABASE_URL: "" },
    quiet: true,
  });
}
