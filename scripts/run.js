// The project's commands. Each installs and builds what it needs, so that it works on a fresh clone.
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import buildServer from "./buildServer.js";
import { buildWeb, expo, expoExport, install, root, run, webDir } from "./steps.js";

const [command, ...args] = process.argv.slice(2);

/** Runs a built program in this process, so that it gets this process's signals. */
async function become(program, ...leading) {
  const file = join(root, "server/dist", program);
  process.argv = [process.argv[0], file, ...leading, ...args];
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
  admin: () => become("admin.js"),
  start() {
    withWebApp();
    return become("server.js", "--local");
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
  package: () => run("npm", ["pack", "--workspace", "server", "--loglevel=error", ...args]),
};

const TOOL_OF = { sandbox: "sandbox", test: "sandbox", e2e: "sandbox", bench: "bench" };

install();
await buildServer(TOOL_OF[command]);
await commands[command]();
