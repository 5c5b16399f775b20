import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { resolve } from "node:path";

/** The web export puts a hash of its content in the name of each script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Serves the web app's files. A browser keeps the hashed ones for good, so reopening the app fetches only its page. */
export async function addWebFiles(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(staticFiles, {
    root: resolve(folder),
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        "cache-control",
        HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      );
      response.setHeader("vary", "accept-encoding");
    },
  });
}
