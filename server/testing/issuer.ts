import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";
import { serveOnLoopback, type Loopback } from "./loopback.ts";

export interface Issuer extends Loopback {
  sign(claims: JWTPayload): Promise<string>;
}

/** The server's settings that aim both providers at this issuer. */
export function issuerSettings({ url }: Issuer): Record<string, string> {
  return Object.fromEntries(
    ["GOOGLE", "APPLE"].flatMap((name) => [
      [`${name}_CLIENT_IDS`, "destinos-test"],
      [`${name}_ISSUER`, url],
      [`${name}_JWKS_URL`, `${url}/keys`],
      [`${name}_AUTHORIZE_URL`, `${url}/authorize`],
    ]),
  );
}

/** An OpenID provider that signs in whoever asks, and answers by form post as Apple and Google do. */
export async function startIssuer(port = 0): Promise<Issuer> {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const sign = (claims: JWTPayload): Promise<string> =>
    new SignJWT({
      iss: server.url,
      aud: "destinos-test",
      sub: "subject-1",
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256", kid: "key-1" })
      .sign(privateKey);

  const server: Loopback = await serveOnLoopback(async ({ url }, response) => {
    const { pathname, searchParams } = new URL(url, server.url);
    if (pathname === "/keys")
      return [200, { keys: [{ ...(await exportJWK(publicKey)), kid: "key-1", alg: "RS256" }] }];
    const { nonce, state, client_id, redirect_uri, response_mode } = Object.fromEntries(searchParams);
    if (pathname !== "/authorize" || response_mode !== "form_post") return [400, ""];
    const token = await sign({ nonce, aud: client_id, email: "provider@example.org", email_verified: true });
    response.setHeader("content-type", "text/html");
    return [
      200,
      `<form method="post" action="${redirect_uri}"><input name="state" value="${state}"><input name="id_token" value="${token}"><button>Allow</button></form>`,
    ];
  }, port);
  return { ...server, sign };
}
