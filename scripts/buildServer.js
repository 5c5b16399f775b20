import { readFileSync, renameSync, writeFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const server = fileURLToPath(new URL("../server", import.meta.url));

/** Bundles the server with `core`. Its dependencies stay outside the bundle. */
export default async function buildServer() {
  const { build } = await import("esbuild");
  const { dependencies } = JSON.parse(readFileSync(join(server, "package.json"), "utf8"));
  const { outputFiles } = await build({
    absWorkingDir: server,
    entryPoints: [
      "src/cli/server.ts",
      "src/cli/admin.ts",
      "src/infrastructure/ingestionThread.ts",
      "src/infrastructure/database/embeddedThread.ts",
    ],
    entryNames: "[name]",
    outdir: "dist",
    bundle: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    write: false,
  });
  mkdirSync(join(server, "dist"), { recursive: true });
  // Renamed into place, because a running server may be starting a thread from one of these files.
  for (const { path, contents } of outputFiles) {
    writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
    renameSync(`${path}.${process.pid}`, path);
  }
}
