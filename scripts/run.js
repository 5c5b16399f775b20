// The project's commands. Each installs and builds what it needs, so that it works on a fresh clone.
import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import buildServer from "./buildServer.js";
import { buildWeb, expo, expoExport, install, root, run, webDir } from "./steps.js";

const [command, ...args] = process.argv.slice(2);

/** Runs a built program in this process, so that it gets this process's signals. */
async function become(program) {
  const file = join(root, "server/dist", program);
  process.argv = [process.argv[0], file, ...args];
  await import(pathToFileURL(file).href);
}

function withWebApp() {
  buildWeb();
  process.env.WEB_DIR = webDir;
}

const jest = (...more) =>
  run(process.execPath, [
    "--experimental-vm-modules",
    "--no-warnings",
    "node_modules/jest/bin/jest.js",
    ...more,
  ]);

const commands = {
  install() {},
  server: () => become("server.js"),
  admin() {
    // In the project, unlike an installed package, there is no doubt where a new database goes.
    process.env.DATA_DIR ||= ".data";
    return become("admin.js");
  },
  start() {
    withWebApp();
    return become("destinos.js");
  },
  sandbox() {
    withWebApp();
    return become("dev/sandbox.js");
  },
  bench() {
    withWebApp();
    return become("dev/bench.js");
  },
  typecheck() {
    // This writes the types of the app's routes.
    expo(["customize", "tsconfig.json"]);
    for (const project of ["core", "server", "mobile", "bench"]) run("npx", ["tsc", "-p", project]);
  },
  jest: () => jest(...args),
  test() {
    jest();
    run("npm", ["test", "--workspace", "mobile"]);
    commands.e2e();
  },
  e2e() {
    buildWeb();
    run("npx", ["playwright", "test", ...args]);
  },
  phone: () =>
    run("npx", ["expo", "start", ...args], { cwd: join(root, "mobile"), env: { LOCAL_MODE: "on" } }),
  export: () => expoExport(["web", "ios", "android"], join(root, "mobile/dist/release")),
  build() {
    buildWeb();
    const shipped = join(root, "server/dist/web");
    rmSync(shipped, { recursive: true, force: true });
    cpSync(webDir, shipped, { recursive: true });
  },
  package() {
    commands.build();
    run("npm", ["pack", "--workspace", "server", "--loglevel=error", ...args]);
  },
};

const TOOL_OF = { sandbox: "sandbox", test: "sandbox", e2e: "sandbox", bench: "bench" };

install();
await buildServer(TOOL_OF[command]);
await commands[command]();
