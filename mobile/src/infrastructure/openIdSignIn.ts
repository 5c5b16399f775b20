import type { OidcProvider } from "@destinos/core";
import { AuthRequest } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import type { Api } from "@/application/ports";

/** Apple has no "id_token" response on its own, and no "openid" scope. */
const REQUESTS = {
  apple: { responseType: "code id_token", scopes: ["email"] },
  google: { responseType: "id_token", scopes: ["openid", "email"] },
};

/** Gets an ID token in the system browser. The provider posts it to the server, which hands it back here. Null if the user backs out. */
export async function askProvider(api: Api, provider: OidcProvider): Promise<string | null> {
  const { nonce, clientId, redirectUri, authorizationEndpoint } = await api("startSignIn", {
    body: { provider },
  });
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
  if (result.type === "success" && result.params.id_token) return result.params.id_token;
  if (result.type === "error" && /cancel|denied/.test(result.params.error ?? "")) return null;
  throw new Error("The provider did not return a token.");
}
