import { z } from "zod";
import { instant } from "./values.ts";

export const SOURCE_NAMES = ["gazette", "staffing", "jobs"] as const;
export type SourceName = (typeof SOURCE_NAMES)[number];

export const OIDC_PROVIDERS = ["apple", "google"] as const;
export type OidcProvider = (typeof OIDC_PROVIDERS)[number];

export const serviceInfoSchema = z.object({
  mode: z.enum(["local", "production"]),
  testData: z.boolean(),
  minAppVersion: z
    .string()
    .default("1.0.0")
    .describe("The oldest version of the app that this server supports"),
  operator: z
    .object({ name: z.string().nullable(), contact: z.string().nullable() })
    .default({ name: null, contact: null }),
  sources: z.array(
    z.object({
      name: z.enum(SOURCE_NAMES),
      state: z.enum(["running", "ok", "failed"]),
      lastSuccessAt: instant.nullable(),
    }),
  ),
  citySources: z.array(z.string()),
  providers: z.array(z.enum(OIDC_PROVIDERS)),
  appStoreProducts: z
    .object({ monthly: z.string(), yearly: z.string() })
    .nullable()
    .default(null)
    .describe("GO's product ids. Null if this server cannot check the App Store's receipts"),
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;
