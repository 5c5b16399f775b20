import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { issuerSettings, startIssuer } from "../server/testing/issuer.ts";
import { serverProcess } from "../server/testing/processes.ts";

export const WEB_DIR = fileURLToPath(new URL("../mobile/dist/web", import.meta.url));

/** Each worker has a sandbox of its own, because tests move its clock and add to its sources. */
export async function withSandbox(provide) {
  const folder = mkdtempSync(join(tmpdir(), "destinos-e2e-"));
  const issuer = await startIssuer();
  const env = {
    WEB_DIR,
    SANDBOX_DIR: folder,
    OPERATOR_NAME: "Example Operator",
    OPERATOR_CONTACT: "operator@example.org",
    ...issuerSettings(issuer),
  };
  const server = await serverProcess([], env, [], "dev/sandbox");
  await provide({ url: server.url, folder, issuer });
  await Promise.all([server.stop(), issuer.close()]);
  rmSync(folder, { recursive: true });
}
