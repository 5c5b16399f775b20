import { once } from "node:events";
import type { Command } from "commander";
import { reasonOf } from "../domain/errors.ts";
import type { RunningServer } from "../http/server.ts";

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Runs a command line. A failure prints its reason and exits with 1. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.showHelpAfterError("Pass --help to see the usage.").parseAsync();
  } catch (error) {
    process.stderr.write(`${reasonOf(error)}\n`);
    process.exitCode = 1;
  }
}

export async function serveUntilSignal(server: RunningServer): Promise<void> {
  // A terminal and a parent process may each send the signal, and the second must not cut the shutdown short.
  const signals = ["SIGINT", "SIGTERM"].map((signal) =>
    once(
      process.on(signal, () => undefined),
      signal,
    ),
  );
  await Promise.race(signals);
  await server.stop();
}
