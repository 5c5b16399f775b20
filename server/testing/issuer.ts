import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { randomUUID } from "node:crypto";
import { serveOnLoopback, type Loopback } from "./loopback.ts";

export interface Issuer extends Loopback {
  sign(claims: JWTPayload): Promise<string>;
  /** A single-use code for a sign-in. One made through the browser names its redirect address. */
  codeFor(claims: JWTPayload, redirectUri?: string): string;
  /** The developer's private key, for APPLE_KEY_FILE. Its team is "team" and its id "key". */
  developerKey: string;
  /** The refresh tokens that are still valid, each with its client id. */
  refreshTokens: Map<string, string>;
  /** While set, the token and revocation endpoints answer 503. */
  down: boolean;
}

type Reply = [status: number, body: unknown];

const CLIENT_ID = "destinos-test";

/** The server's settings that aim both providers at this issuer. */
export function issuerSettings({ url }: Issuer): Record<string, string> {
  return Object.fromEntries(
    ["GOOGLE", "APPLE"].flatMap((name) => [
      [`${name}_CLIENT_IDS`, CLIENT_ID],
      [`${name}_ISSUER`, url],
      [`${name}_JWKS_URL`, `${url}/keys`],
      [`${name}_AUTHORIZE_URL`, `${url}/authorize`],
    ]),
  );
}

/**
 * An OpenID provider that signs in whoever asks, and answers by form post as Apple and Google do.
 * It also has the token and revocation endpoints of Sign in with Apple's REST API.
 */
export async function startIssuer(port = 0): Promise<Issuer> {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const developer = await generateKeyPair("ES256", { extractable: true });
  const codes = new Map<string, { claims: JWTPayload; redirectUri?: string }>();

  function sign(claims: JWTPayload): Promise<string> {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: issuer.url, aud: CLIENT_ID, sub: "subject-1", exp, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "key-1" })
      .sign(privateKey);
  }

  function codeFor(claims: JWTPayload, redirectUri?: string): string {
    const code = randomUUID();
    codes.set(code, { claims, redirectUri });
    return code;
  }

  async function consentPage({
    nonce,
    state,
    client_id,
    redirect_uri,
    response_type,
  }: Record<string, string>): Promise<string> {
    const claims = { nonce, aud: client_id, email: "provider@example.org", email_verified: true };
    const fields = {
      state,
      id_token: await sign(claims),
      ...(response_type?.includes("code") && { code: codeFor(claims, redirect_uri) }),
    };
    const inputs = Object.entries(fields).map(([name, value]) => `<input name="${name}" value="${value}">`);
    return `<form method="post" action="${redirect_uri}">${inputs.join("")}<button>Allow</button></form>`;
  }

  async function appleEndpoint(path: string, form: Record<string, string>): Promise<Reply> {
    if (issuer.down) return [503, ""];
    const { client_id: clientId = "", client_secret: secret = "", code = "", token = "" } = form;
    const expected = {
      issuer: "team",
      audience: issuer.url,
      subject: clientId,
      requiredClaims: ["iat", "exp"],
    };
    const client = await jwtVerify(secret, developer.publicKey, expected).catch(() => null);
    if (client?.protectedHeader.kid !== "key") return [400, { error: "invalid_client" }];
    if (path === "/auth/revoke") {
      // Apple answers 200 even when it revokes nothing.
      if (issuer.refreshTokens.get(token) === clientId) issuer.refreshTokens.delete(token);
      return [200, ""];
    }
    if (form.grant_type !== "authorization_code") return [400, { error: "unsupported_grant_type" }];
    const grant = codes.get(code);
    codes.delete(code);
    if (grant?.claims.aud !== clientId || grant.redirectUri !== form.redirect_uri)
      return [400, { error: "invalid_grant" }];
    const refreshToken = randomUUID();
    issuer.refreshTokens.set(refreshToken, clientId);
    const access = { access_token: randomUUID(), token_type: "Bearer", expires_in: 3600 };
    return [200, { ...access, refresh_token: refreshToken, id_token: await sign(grant.claims) }];
  }

  const server = await serveOnLoopback(async ({ url, body }, response) => {
    const { pathname, searchParams } = new URL(url, "http://127.0.0.1");
    if (pathname === "/keys")
      return [200, { keys: [{ ...(await exportJWK(publicKey)), kid: "key-1", alg: "RS256" }] }];
    if (pathname === "/auth/token" || pathname === "/auth/revoke")
      return appleEndpoint(pathname, Object.fromEntries(new URLSearchParams(body)));
    if (pathname !== "/authorize" || searchParams.get("response_mode") !== "form_post") return [400, ""];
    response.setHeader("content-type", "text/html");
    return [200, await consentPage(Object.fromEntries(searchParams))];
  }, port);
  const developerKey = await exportPKCS8(developer.privateKey);
  const issuer: Issuer = { ...server, sign, codeFor, developerKey, refreshTokens: new Map(), down: false };
  return issuer;
}
