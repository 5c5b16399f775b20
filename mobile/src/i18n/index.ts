import { translators, type Language } from "@destinos/core";
import { accountEn, accountEs } from "./account";
import { alertsEn, alertsEs } from "./alerts";
import { assistantEn, assistantEs } from "./assistant";
import { calculatorEn, calculatorEs } from "./calculator";
import { cityEn, cityEs } from "./city";
import { commonEn, commonEs } from "./common";
import { compareEn, compareEs } from "./compare";
import { favouritesEn, favouritesEs } from "./favourites";
import { gazetteEn, gazetteEs } from "./gazette";
import { jobsEn, jobsEs } from "./jobs";
import { legalEn, legalEs } from "./legal";
import { payEn, payEs } from "./pay";
import { planEn, planEs } from "./plan";
import { postingsEn, postingsEs } from "./postings";
import { searchEn, searchEs } from "./search";
import { sourcesEn, sourcesEs } from "./sources";

export const en = {
  ...accountEn,
  ...alertsEn,
  ...assistantEn,
  ...calculatorEn,
  ...cityEn,
  ...commonEn,
  ...compareEn,
  ...favouritesEn,
  ...gazetteEn,
  ...jobsEn,
  ...legalEn,
  ...payEn,
  ...planEn,
  ...postingsEn,
  ...searchEn,
  ...sourcesEn,
};
export const es: typeof en = {
  ...accountEs,
  ...alertsEs,
  ...assistantEs,
  ...calculatorEs,
  ...cityEs,
  ...commonEs,
  ...compareEs,
  ...favouritesEs,
  ...gazetteEs,
  ...jobsEs,
  ...legalEs,
  ...payEs,
  ...planEs,
  ...postingsEs,
  ...searchEs,
  ...sourcesEs,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translate = translators({ en, es });

/** The app's language for a phone's, given most preferred first. */
export function languageOf(locales: readonly { languageCode: string | null }[]): Language {
  return locales[0]?.languageCode === "es" ? "es" : "en";
}
