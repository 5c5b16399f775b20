import { z } from "zod";
import { InputError } from "../domain/errors.ts";
import { providerSettings } from "./providerSettings.ts";
import { proxyList } from "./proxies.ts";
import { address, milliseconds, onOff } from "./settingKinds.ts";

/** docs/deployment.md describes each of these. */
const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: address.optional(),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z.string().optional(),
  WEB_DIR: z.string().optional(),
  RATE_LIMIT: onOff.default(true),
  TRUST_PROXY: proxyList.optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),

  BOE_BASE_URL: address.default("https://www.boe.es"),
  STAFFING_BASE_URL: address.default("https://transparencia.gob.es"),
  SOURCE_PAUSE_MS: milliseconds.optional(),
  SOURCE_TIMEOUT_MS: milliseconds.min(1).default(30_000),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  MODEL_BASE_URL: address.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: milliseconds.min(1).default(20_000),

  ...providerSettings,
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success)
    throw new InputError(
      parsed.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("\n"),
    );
  return parsed.data;
}

/** Settings that only work together: null if none is set, and an error if only some are. */
export function allOrNone<Name extends keyof Settings>(
  settings: Settings,
  ...names: Name[]
): { [N in Name]-?: NonNullable<Settings[N]> } | null {
  const missing = names.filter((name) => settings[name] === undefined);
  if (missing.length === names.length) return null;
  if (missing.length > 0)
    throw new InputError(`Set ${missing.join(", ")} too: ${names.join(", ")} work together.`);
  return settings as unknown as { [N in Name]-?: NonNullable<Settings[N]> };
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(host);
}
