/** The sources that the app can name in both languages. Any other shows as the operator wrote it. */
export const CITY_SOURCES = {
  coefficients: "Eurostat, correction coefficients",
  rents: "Eurostat, rents of two-bedroom flats",
  journal: "Official Journal of the EU, weightings",
  food: "World Bank, International Comparison Program",
  development: "UNDP, Human Development Index × 100",
} as const;

type SourceKey = keyof typeof CITY_SOURCES;

export function citySourceKey(source: string): SourceKey | undefined {
  return (Object.keys(CITY_SOURCES) as SourceKey[]).find((key) => CITY_SOURCES[key] === source);
}
