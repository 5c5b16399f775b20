// The composition root: which adapter serves each port, by mode and settings.
import { mailboxSender } from "../application/alerts/mailbox.ts";
import { listingModel } from "../application/assistant/listingModel.ts";
import { Rounds } from "../application/outbox/rounds.ts";
import type { Context } from "../application/ports.ts";
import { type Mode } from "../db/schema.ts";
import { InputError } from "../domain/errors.ts";
import { chatModel } from "./chatModel.ts";
import type { Database } from "./database/connection.ts";
import { loadLocalMode } from "./localMode.ts";
import { identityProvider } from "./openId.ts";
import { allOrNone, type Settings } from "./settings.ts";
import { smtpSender } from "./smtp.ts";
import { appStore } from "./stores/appStore.ts";
import { playStore } from "./stores/playStore.ts";

export async function createContext(
  { db, locks }: Database,
  settings: Settings,
  mode: Mode,
  log: Context["log"],
): Promise<Context> {
  const local = mode === "local" ? await (await loadLocalMode()).standIns(db) : undefined;
  const clock = local?.clock ?? { now: () => new Date() };
  const mail = allOrNone(settings, "SMTP_URL", "MAIL_FROM");
  const model = allOrNone(settings, "MODEL_BASE_URL", "MODEL_NAME");
  if (!local && (mail ?? settings.GOOGLE_CLIENT_IDS ?? settings.APPLE_CLIENT_IDS) && !settings.PUBLIC_URL) {
    throw new InputError("Set PUBLIC_URL: mail links to it, and the sign-in providers return to it.");
  }
  return {
    db,
    locks,
    clock,
    mode,
    log,
    publicUrl: settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`,
    operator: {
      name: settings.OPERATOR_NAME ?? null,
      contact: settings.OPERATOR_CONTACT ?? null,
      email: settings.OPERATOR_EMAIL ?? null,
    },
    senders: {
      push: local?.push ?? mailboxSender(db),
      email: mail ? smtpSender(mail.SMTP_URL, mail.MAIL_FROM) : local?.email,
    },
    rounds: new Rounds(),
    stores: {
      apple: appStore(settings, clock),
      google: playStore(settings, clock),
      local: local?.store,
    },
    providers: {
      apple: identityProvider(settings, "apple", clock),
      google: identityProvider(settings, "google", clock),
    },
    identifyLocally: local?.identify,
    model: model
      ? chatModel({
          baseUrl: model.MODEL_BASE_URL,
          name: model.MODEL_NAME,
          apiKey: settings.MODEL_API_KEY,
          timeoutMs: settings.MODEL_TIMEOUT_MS,
        })
      : listingModel,
  };
}
