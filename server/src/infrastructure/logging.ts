import pino from "pino";
import { reasonOf } from "../domain/errors.ts";

/** Progress and faults for the operator. Never a token, receipt, address or question. */
export type Log = (line: string, fault?: unknown) => void;

/** Text from a source or a user could otherwise move the cursor, retitle the terminal or reorder a line. */
export function withoutEscapes(text: string): string {
  return text.replace(/(?![\n\t])[\p{Control}\p{Bidi_Control}]/gu, " ");
}

/** A stack starts with its error's message, and a failed query's message holds its parameters. */
function stackOf(fault: unknown): string {
  const { name, message, stack = "" } = fault instanceof Error ? fault : new Error(reasonOf(fault));
  const calls = stack.replace(message, "").match(/^ +at .*/gm) ?? [];
  return [`${name}: ${withoutEscapes(reasonOf(fault))}`, ...calls].join("\n");
}

/** Writes one line of JSON for each entry, to standard output unless told otherwise. */
export function jsonLog(destination?: pino.DestinationStream): Log {
  const logger = pino({ timestamp: pino.stdTimeFunctions.isoTime }, destination);
  return (line, fault) => {
    if (fault) logger.error({ stack: stackOf(fault) }, withoutEscapes(line));
    else logger.info(withoutEscapes(line));
  };
}
