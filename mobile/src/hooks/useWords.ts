import { Unreachable } from "@/application/ports";
import { translate } from "@/i18n";
import {
  formatDay,
  formatEuros,
  formatNumber,
  formatRate,
  Refusal,
  type Language,
  type Posting,
} from "@destinos/core";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import { createContext, useContext } from "react";

export interface Words {
  t: TFunction;
  language: Language;
  /** An unknown amount reads "not published". */
  euros(amount: number | null): string;
  number(value: number, decimals?: number): string;
  rate(value: number): string;
  /** A calendar date, which no time zone shifts. */
  day(day: string): string;
  /** The day and the time of an instant, in the phone's zone. */
  localDay(instant: string | number): string;
  localTime(instant: string | number): string;
  country(place: Pick<Posting, "countryNameEs" | "countryNameEn">): string;
  problem(error: unknown): string;
}

function wordsIn(language: Language): Words {
  const t = translate[language];
  return {
    t,
    language,
    euros: (amount) => (amount === null ? t("common.notPublished") : formatEuros(amount, language)),
    number: (value, decimals) => formatNumber(value, language, decimals),
    rate: (value) => formatRate(value, language),
    day: (day) => formatDay(day, language),
    localDay: (instant) => formatDay(format(new Date(instant), "yyyy-MM-dd"), language),
    localTime: (instant) => format(new Date(instant), "HH:mm"),
    country: (place) => (language === "es" ? place.countryNameEs : place.countryNameEn),
    problem(error) {
      if (error instanceof Unreachable) return t("problems.unreachable");
      const code = error instanceof Refusal ? error.code : null;
      const explained =
        code === "not_found" ||
        code === "rate_limited" ||
        code === "too_many_devices" ||
        code === "unauthorized" ||
        code === "plan_required";
      return t(explained ? `problems.${code}` : "problems.server");
    },
  };
}

const WORDS = { es: wordsIn("es"), en: wordsIn("en") };
export const LanguageContext = createContext<Language>("en");

export function useWords(): Words {
  return WORDS[useContext(LanguageContext)];
}
