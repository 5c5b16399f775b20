import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { root } from "./steps.js";

const PROGRAMS = {
  destinos: "server/src/cli/destinos.ts",
  server: "server/src/cli/server.ts",
  admin: "server/src/cli/admin.ts",
  ingestionThread: "server/src/infrastructure/ingestionThread.ts",
  embeddedThread: "server/src/infrastructure/database/embeddedThread.ts",
};
const TOOLS = { sandbox: "server/testing/sandbox.ts", bench: "bench/main.ts" };
// The three libraries have thousands of files, which are slow to install and to load.
const BUNDLED = ["@destinos/core", "chrono-node", "date-fns", "drizzle-orm"];

/** Bundles the server, and one development tool if asked. Packages that are not in BUNDLED stay outside. */
export default async function buildServer(tool) {
  const { build, stop } = await import("esbuild");
  const packages = ["package.json", "server/package.json"]
    .map((path) => JSON.parse(readFileSync(join(root, path), "utf8")))
    .flatMap(({ dependencies, devDependencies }) => Object.keys({ ...dependencies, ...devDependencies }));
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: { ...PROGRAMS, ...(tool && { [`dev/${tool}`]: TOOLS[tool] }) },
    outdir: "server/dist",
    bundle: true,
    format: "esm",
    platform: "node",
    target: "node20.19",
    external: packages.filter((name) => !BUNDLED.includes(name)),
    write: false,
  });
  await stop();
  // Renamed into place, because a running server may be starting a thread from one of these files.
  for (const { path, contents } of outputFiles) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
    renameSync(`${path}.${process.pid}`, path);
  }
}
