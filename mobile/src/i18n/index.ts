import { createInstance } from "i18next";
import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// React escapes text itself.
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
