/** Input or a setting that cannot be used. Its message is written for the operator. */
export class InputError extends Error {}

/** The innermost message of an error. A failed query's own message would repeat its parameters. */
export function reasonOf(error: unknown): string {
  const { message, cause, code } = Object(error) as { message?: string; cause?: unknown; code?: string };
  return cause ? reasonOf(cause) : message || code || String(error);
}

/** A source that did not answer, or answered with a fault, after every retry. */
export class SourceDown extends Error {}

/** A page that its site's robots.txt bars. It was not asked for. */
export class SourceBlocked extends Error {}
