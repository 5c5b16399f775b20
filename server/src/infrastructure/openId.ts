import { Refusal, type OidcProvider } from "@destinos/core";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import type { Identity, IdentityProvider } from "../application/accounts/ports.ts";
import type { Clock } from "../application/ports.ts";
import { appleRefreshTokens } from "./appleTokens.ts";
import type { Settings } from "./settings.ts";

const PREFIX = { apple: "APPLE", google: "GOOGLE" } as const;
const CLOCK_SKEW_SECONDS = 60;

export type TokenVerifier = (token: string) => Promise<Identity>;

/** Checks an ID token's signature, issuer, audience and expiry. */
export function idTokenVerifier(
  settings: Settings,
  provider: OidcProvider,
  audience: string[],
  clock: Clock,
): TokenVerifier {
  const issuer = settings[`${PREFIX[provider]}_ISSUER`];
  const remoteKeys = createRemoteJWKSet(new URL(settings[`${PREFIX[provider]}_JWKS_URL`]));
  // A provider whose keys cannot be fetched has not said that the token is wrong.
  const keys: JWTVerifyGetKey = (header, token) =>
    remoteKeys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new Refusal("unavailable", "The sign-in provider cannot be reached. Try again.");
    });

  return async (token) => {
    const { payload } = await jwtVerify(token, keys, {
      // Google also writes its issuer without the scheme.
      issuer: provider === "google" ? [issuer, new URL(issuer).host] : issuer,
      audience,
      algorithms: ["RS256"],
      requiredClaims: ["sub", "exp"],
      clockTolerance: CLOCK_SKEW_SECONDS,
      currentDate: clock.now(),
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal("invalid_token", "The token is not valid.");
    });
    const { sub, aud, email, email_verified: verified, nonce } = payload;
    return {
      subject: String(sub),
      verifiedEmail: typeof email === "string" && email && String(verified) === "true" ? email : null,
      nonce: typeof nonce === "string" ? nonce : null,
      clientId: audience.find((id) => [aud].flat().includes(id)),
    };
  };
}

/** Undefined for a provider with no client id. */
export function identityProvider(
  settings: Settings,
  provider: OidcProvider,
  clock: Clock,
): IdentityProvider | undefined {
  const clientIds = settings[`${PREFIX[provider]}_CLIENT_IDS`];
  if (!clientIds?.[0]) return undefined;
  // On an iPhone, Apple issues its token to the app's bundle id.
  const bundleIds =
    provider === "apple" && settings.APP_STORE_BUNDLE_ID ? [settings.APP_STORE_BUNDLE_ID] : [];
  return {
    clientId: clientIds[0],
    authorizationEndpoint: settings[`${PREFIX[provider]}_AUTHORIZE_URL`],
    verify: idTokenVerifier(settings, provider, [...clientIds, ...bundleIds], clock),
    refreshTokens: provider === "apple" ? appleRefreshTokens(settings, clock) : undefined,
  };
}
