import { decodeJwt } from "jose";
import { readFileSync } from "node:fs";
import { z } from "zod";
import type { RefreshTokens } from "../application/accounts/ports.ts";
import type { Clock } from "../application/ports.ts";
import { callProvider, jwtSigner } from "./providerCalls.ts";
import { allOrNone, type Settings } from "./settings.ts";

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Sign in with Apple's REST API. Undefined unless its key is configured. */
export function appleRefreshTokens(settings: Settings, clock: Clock): RefreshTokens | undefined {
  const config = allOrNone(settings, "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_KEY_FILE");
  if (!config) return undefined;
  const sign = jwtSigner(
    readFileSync(config.APPLE_KEY_FILE, "utf8"),
    { alg: "ES256", kid: config.APPLE_KEY_ID },
    clock,
  );
  const secretClaims = { iss: config.APPLE_TEAM_ID, aud: settings.APPLE_ISSUER };

  async function post<T>(
    path: string,
    clientId: string,
    fields: Record<string, string>,
    schema: z.ZodType<T>,
  ): Promise<T> {
    const secret = await sign({ ...secretClaims, sub: clientId });
    const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    return callProvider("Apple", settings.APPLE_ISSUER + path, { method: "POST", body }, schema);
  }

  return {
    async exchange(clientId, code, redirectUri) {
      const fields = {
        grant_type: "authorization_code",
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      };
      const grant = await post("/auth/token", clientId, fields, grantSchema);
      // This ID token came straight from Apple, so its signature needs no check.
      return { subject: String(decodeJwt(grant.id_token).sub), refreshToken: grant.refresh_token };
    },
    async revoke(clientId, token) {
      await post("/auth/revoke", clientId, { token, token_type_hint: "refresh_token" }, z.unknown());
    },
  };
}
