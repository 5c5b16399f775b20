import { KeyObject } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import type { AppleAuthority } from "./appleAuthority.ts";
import { scratch } from "./harness.ts";
import type { Environment } from "./processes.ts";

/** Settings that make a server trust this authority, and call the App Store's API at `apiUrl` with `apiKey`. */
export function appStoreSettings(authority: AppleAuthority, apiUrl: string, apiKey: CryptoKey): Environment {
  const folder = scratch();
  const [root, key] = [join(folder, "root.cer"), join(folder, "key.p8")];
  writeFileSync(root, Buffer.from(authority.root.rawData));
  writeFileSync(key, KeyObject.from(apiKey).export({ type: "pkcs8", format: "pem" }));
  return {
    APP_STORE_BUNDLE_ID: "org.example.app",
    APP_STORE_APP_ID: "1234",
    APP_STORE_ROOT_CERTS: root,
    APP_STORE_KEY_FILE: key,
    APP_STORE_KEY_ID: "key",
    APP_STORE_ISSUER_ID: "issuer",
    APP_STORE_API_URL: apiUrl,
    APP_STORE_SANDBOX_API_URL: apiUrl,
  };
}
