import { createInstance, type TFunction } from "i18next";
import type { Language } from "./format.ts";

/** One i18next function for each language. The server and the app each give it their own words. */
export function translators(words: Record<Language, object>): Record<Language, TFunction> {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: words.en }, es: { translation: words.es } },
    lng: "en",
    initAsync: false,
    // The result is plain text. Whatever puts it in a page escapes it, as React does.
    interpolation: { escapeValue: false },
  });
  return { en: i18n.getFixedT("en"), es: i18n.getFixedT("es") };
}
