import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { packageFile } from "../src/infrastructure/packageFiles.ts";

export type Environment = Record<string, string | undefined>;

type Program = "destinos" | "server" | "admin" | "dev/sandbox";

export interface Started {
  child: ChildProcess;
  output(): string;
  exited: Promise<number | null>;
}

/** Nothing listens here, so a source that a test did not aim anywhere fails on loopback. */
const NOWHERE = "http://127.0.0.1:9";
export const TEST_SETTINGS = {
  PORT: "0",
  RATE_LIMIT: "off",
  BOE_BASE_URL: NOWHERE,
  STAFFING_BASE_URL: NOWHERE,
};

/** Runs a built program with these settings only. `PWD` is the folder to run in, and `CHECKOUT` another copy of the project. */
export function startProgram(
  program: Program,
  args: string[],
  env: Environment,
  prefix: string[] = [],
): Started {
  const [command = "", ...rest] = [
    ...prefix,
    process.execPath,
    join(env.CHECKOUT ? join(env.CHECKOUT, "server/dist") : packageFile("dist"), `${program}.js`),
    ...args,
  ];
  const child = spawn(command, rest, {
    cwd: env.PWD,
    env: { PATH: process.env.PATH, ...TEST_SETTINGS, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));
  return {
    child,
    output: () => output,
    exited: once(child, "close").then(([code]) => code as number | null),
  };
}

export async function admin(
  env: Environment,
  ...args: string[]
): Promise<{ code: number | null; output: string }> {
  const { exited, output } = startProgram("admin", args, env);
  // Every command first names its database, on standard error.
  return { code: await exited, output: output().replace(/^Database: .*\n/m, "") };
}

export async function until<T>(probe: () => T | Promise<T>, timeoutMs = 60_000): Promise<NonNullable<T>> {
  for (
    const deadline = Date.now() + timeoutMs;
    Date.now() < deadline;
    await new Promise((resolve) => setTimeout(resolve, 20))
  ) {
    const value = await probe();
    if (value) return value;
  }
  throw new Error(`Timed out waiting for ${probe}`);
}

export async function serverProcess(
  args: string[],
  env: Environment,
  prefix?: string[],
  program: Program = "server",
): Promise<Started & { url: string; stop(signal?: NodeJS.Signals): Promise<unknown> }> {
  const started = startProgram(program, args, env, prefix);
  const url = await until(() => {
    if (started.child.exitCode !== null) throw new Error(started.output());
    return /(?:API is at|Open) (http:[/\d.:]*\d)/.exec(started.output())?.[1];
  }, 300_000);
  return { ...started, url, stop: (signal) => Promise.all([started.child.kill(signal), started.exited]) };
}
