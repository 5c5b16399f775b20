import { z } from "zod";
import { address, list, onOff } from "./settingKinds.ts";

/** The settings of the sign-in providers and the stores. docs/plans.md describes them. */
export const providerSettings = {
  GOOGLE_CLIENT_IDS: list.optional(),
  GOOGLE_ISSUER: address.default("https://accounts.google.com"),
  GOOGLE_JWKS_URL: address.default("https://www.googleapis.com/oauth2/v3/certs"),
  GOOGLE_AUTHORIZE_URL: address.default("https://accounts.google.com/o/oauth2/v2/auth"),
  APPLE_CLIENT_IDS: list.optional(),
  APPLE_ISSUER: address.default("https://appleid.apple.com"),
  APPLE_JWKS_URL: address.default("https://appleid.apple.com/auth/keys"),
  APPLE_AUTHORIZE_URL: address.default("https://appleid.apple.com/auth/authorize"),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),

  PRODUCT_MONTHLY: z.string().default("go.monthly"),
  PRODUCT_YEARLY: z.string().default("go.yearly"),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number().int().optional(),
  APP_STORE_ROOT_CERTS: list.optional(),
  APP_STORE_SANDBOX: onOff.default(false),
  APP_STORE_KEY_FILE: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_API_URL: address.default("https://api.storekit.apple.com"),
  APP_STORE_SANDBOX_API_URL: address.default("https://api.storekit-sandbox.apple.com"),
  PLAY_PACKAGE: z.string().optional(),
  PLAY_KEY_FILE: z.string().optional(),
  PLAY_PUSH_AUDIENCE: z.string().optional(),
  PLAY_PUSH_EMAIL: z.string().optional(),
  PLAY_TEST_PURCHASES: onOff.default(false),
  PLAY_API_URL: address.default("https://androidpublisher.googleapis.com"),
};
