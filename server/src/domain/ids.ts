import { createHash, randomBytes } from "node:crypto";
import { parse, v5 } from "uuid";

const NAMESPACE = parse("6f1d2c7e-3b0a-4c59-9d43-5a8e7b1c2f60");

/** The same parts give the same UUID in every database and release. */
export function stableId(...parts: (string | number)[]): string {
  return v5(parts.join("\n"), NAMESPACE);
}

export function digestOf(content: string | Buffer): string {
  return createHash("sha256").update(content).digest("base64url");
}

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}
