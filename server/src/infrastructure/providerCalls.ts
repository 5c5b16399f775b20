// What the calls to Apple and Google have in common.
import { Refusal } from "@destinos/core";
import { SignJWT, type JWTPayload } from "jose";
import { createPrivateKey } from "node:crypto";
import type { z } from "zod";
import type { Clock } from "../application/ports.ts";

/** The app waits 15 seconds for a sign-in or a deletion, and each includes one such call. */
export const PROVIDER_TIMEOUT_MS = 8000;
const JWT_LIFE_SECONDS = 300;

export interface ProviderRequest extends RequestInit {
  /** Recognises a store's last word that there is no such purchase. */
  isFinal?(status: number, body: unknown): boolean;
}

/** Throws `invalid_receipt` for a final error, and `unavailable` for any other, which is worth a retry. */
export async function callProvider<Schema extends z.ZodType>(
  provider: string,
  url: string,
  { isFinal, ...request }: ProviderRequest,
  schema: Schema,
): Promise<z.output<Schema>> {
  const unavailable = (why: string): Refusal => new Refusal("unavailable", `${provider} ${why}.`);
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) }).catch(
    () => {
      throw unavailable("did not answer");
    },
  );
  const body: unknown = await response.json().catch(() => undefined);
  if (!response.ok) {
    const answer = `answered ${response.status}${errorNameIn(body)}`;
    throw isFinal?.(response.status, body)
      ? new Refusal("invalid_receipt", `${provider} knows no such purchase: it ${answer}.`)
      : unavailable(answer);
  }
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw unavailable("gave an unexpected reply");
  return parsed.data;
}

/** The App Store's or OAuth's name for an error. The message beside it is left out, as it may quote a token. */
function errorNameIn(body: unknown): string {
  const { errorCode, error } = Object(body) as { errorCode?: unknown; error?: unknown };
  const name = String(errorCode ?? error ?? "");
  return /^\w{1,40}$/.test(name) ? ` (${name})` : "";
}

/** Signs the short-lived tokens with which this server proves who it is. A bad key throws at once. */
export function jwtSigner(
  privateKeyPem: string,
  header: { alg: "ES256" | "RS256"; kid?: string },
  clock: Clock,
): (claims: JWTPayload) => Promise<string> {
  const key = createPrivateKey(privateKeyPem);
  return (claims) => {
    const iat = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({ ...claims, iat, exp: iat + JWT_LIFE_SECONDS })
      .setProtectedHeader({ ...header, typ: "JWT" })
      .sign(key);
  };
}
