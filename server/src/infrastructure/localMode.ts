import { InputError } from "../domain/errors.ts";

/** The only way into `server/local`. The server builds and runs in production without that folder. */
export function loadLocalMode(): Promise<typeof import("../../local/index.ts")> {
  return import("../../local/index.ts").catch(() => {
    throw new InputError("This server was built without local mode.");
  });
}
