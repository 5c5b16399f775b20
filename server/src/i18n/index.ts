import { translators } from "@destinos/core";
import { alertsEn, alertsEs } from "./alerts.ts";
import { assistantEn } from "./assistant.ts";
import { assistantEs } from "./assistantEs.ts";

export const en = { ...alertsEn, ...assistantEn };
export const es: typeof en = { ...alertsEs, ...assistantEs };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translate = translators({ en, es });
