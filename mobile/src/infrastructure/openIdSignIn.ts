// Gets an ID token from Apple or Google. Nothing here waits for our server: a browser blocks a popup that opens late.
import type { OidcProvider, ResponseOf } from "@destinos/core";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { AuthRequest } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

export type SignInStart = ResponseOf<"startSignIn">;

export interface Authorization {
  token: string;
  /** Apple's, which the server trades for the token that it revokes when the account is deleted. */
  code?: string;
}

/** Apple has no "id_token" response on its own, and no "openid" scope. */
const REQUESTS = {
  apple: { responseType: "code id_token", scopes: ["email"] },
  google: { responseType: "id_token", scopes: ["openid", "email"] },
};

async function askIphone({ nonce }: SignInStart): Promise<Authorization | null> {
  try {
    const credential = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
    return { token: credential.identityToken ?? "", code: credential.authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

/** The provider posts its reply to the server, which hands it back here. */
async function askInBrowser(provider: OidcProvider, start: SignInStart): Promise<Authorization | null> {
  const { nonce, clientId, redirectUri, authorizationEndpoint } = start;
  const request = new AuthRequest({
    ...REQUESTS[provider],
    clientId,
    redirectUri,
    usePKCE: false,
    state: `${Platform.OS === "web" ? "web" : "app"}.${randomUUID()}`,
    extraParams: { nonce, response_mode: "form_post" },
  });
  const browser = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    createURL("signed-in"),
  );
  if (browser.type !== "success") return null;
  const result = request.parseReturnUrl(browser.url);
  if (result.type === "success" && result.params.id_token)
    return { token: result.params.id_token, code: result.params.code };
  if (result.type === "error" && /cancel|denied/.test(result.params.error ?? "")) return null;
  throw new Error("The provider did not return a token.");
}

/** Null if the user backs out. */
export function askProvider(provider: OidcProvider, start: SignInStart): Promise<Authorization | null> {
  return provider === "apple" && Platform.OS === "ios" ? askIphone(start) : askInBrowser(provider, start);
}
