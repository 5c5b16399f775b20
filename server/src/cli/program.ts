import type { Command } from "commander";
import { reasonOf } from "../domain/errors.ts";
import type { RunningServer } from "../http/server.ts";
import { withoutEscapes } from "../infrastructure/logging.ts";

export function print(line: string): void {
  process.stdout.write(`${withoutEscapes(line)}\n`);
}

/** For what is not a command's result, so that the result can be piped. */
export function printAside(line: string): void {
  process.stderr.write(`${withoutEscapes(line)}\n`);
}

/** Runs a command line. A failure prints its reason and exits with 1. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.showHelpAfterError("Pass --help to see the usage.").parseAsync();
  } catch (error) {
    printAside(reasonOf(error));
    process.exitCode = 1;
  }
}

let signalled: Promise<NodeJS.Signals> | undefined;

/** Resolves with the first request to stop. Once this is called, no such signal ends the process by itself. */
export function stopSignal(): Promise<NodeJS.Signals> {
  // A terminal and a parent process may each send the signal, and the second must not cut the shutdown short.
  return (signalled ??= new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve)));
}

export async function serveUntilSignal(server: RunningServer): Promise<void> {
  await stopSignal();
  await server.stop();
}
