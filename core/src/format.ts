// These do not use Intl, because Hermes' differs between iOS and Android.

export const LANGUAGES = ["es", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

const MONTHS: Record<Language, string[]> = {
  es: "ene feb mar abr may jun jul ago sept oct nov dic".split(" "),
  en: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" "),
};

export function formatNumber(value: number, language: Language, decimals = 0): string {
  const [whole = "", fraction] = value.toFixed(decimals).split(".");
  const [thousands, point] = language === "es" ? [".", ","] : [",", "."];
  return whole.replace(/\B(?=(\d{3})+$)/g, thousands) + (fraction ? point + fraction : "");
}

export function formatEuros(euros: number, language: Language): string {
  const amount = formatNumber(euros, language, 2);
  return language === "es" ? `${amount}\u00a0€` : `€${amount}`;
}

export function formatRate(rate: number, language: Language): string {
  return formatNumber(rate * 100, language, 2) + (language === "es" ? "\u00a0%" : "%");
}

/** Formats a calendar date (YYYY-MM-DD) without a Date, so that no time zone can shift it. */
export function formatDay(day: string, language: Language): string {
  const [year, month, date] = day.split("-").map(Number);
  return `${date} ${MONTHS[language][Number(month) - 1]} ${year}`;
}
