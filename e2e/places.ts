import { fileURLToPath } from "node:url";

export const SANDBOX_PORT = process.env.E2E_PORT ?? "4317";
export const ISSUER_PORT = Number(SANDBOX_PORT) + 1;
export const ISSUER_URL = `http://127.0.0.1:${ISSUER_PORT}`;
export const SANDBOX_DIR = fileURLToPath(new URL("../test-results/sandbox", import.meta.url));
export const WEB_DIR = fileURLToPath(new URL("../mobile/dist/web", import.meta.url));
