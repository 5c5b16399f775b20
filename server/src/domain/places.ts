import { countrySpellings, LINKING_WORDS, phraseOf, wordsOf } from "@destinos/core";
import isoCountries from "i18n-iso-countries/index.js";

/** Finds known phrases in a text, longest first, so that "Guinea Ecuatorial" is not "Guinea". */
export class Phrasebook<T> {
  private readonly entries = new Map<string, T[]>();
  private longest = 0;

  add(phrase: string, value: T): void {
    const words = tellingWords(phrase);
    const key = words.join(" ");
    const values = this.entries.get(key) ?? [];
    if (words.length > 0 && !values.includes(value)) this.entries.set(key, [...values, value]);
    this.longest = Math.max(this.longest, words.length);
  }

  /** The values of each phrase found, in order, and the words that belong to no phrase. */
  scan(text: string): { found: T[][]; rest: string[] } {
    const words = tellingWords(text);
    const found: T[][] = [];
    const rest: string[] = [];
    for (let at = 0; at < words.length;) {
      let length = Math.min(this.longest, words.length - at);
      let values: T[] | undefined;
      while (length > 0 && !(values = this.entries.get(words.slice(at, at + length).join(" ")))) length--;
      if (values) found.push(values);
      else rest.push(words[at] as string);
      at += length || 1;
    }
    return { found, rest };
  }
}

/** "N.Y." and "O.C.D.E." become one word each. */
export function joinInitials(text: string): string {
  return text.replace(/(?<![\p{L}\d])(?:\p{L}\. ?)+\p{L}(?![\p{L}\d])/gu, (initials) =>
    initials.replace(/[. ]/g, ""),
  );
}

function tellingWords(text: string): string[] {
  return wordsOf(joinInitials(text)).filter((word) => !LINKING_WORDS.has(word));
}

const regionNames = {
  es: new Intl.DisplayNames(["es"], { type: "region" }),
  en: new Intl.DisplayNames(["en"], { type: "region" }),
};
const EVERYDAY_NAMES: Record<string, { es: string; en: string }> = {
  CD: { es: "República Democrática del Congo", en: "DR Congo" },
  CI: { es: "Costa de Marfil", en: "Côte d’Ivoire" },
  HK: { es: "Hong Kong", en: "Hong Kong" },
  VA: { es: "Santa Sede", en: "Holy See" },
};

export const COUNTRY_IDS = Object.keys(isoCountries.getAlpha2Codes());
const NAMES = new Map(
  COUNTRY_IDS.map((id) => [
    id,
    EVERYDAY_NAMES[id] ?? { es: regionNames.es.of(id) ?? id, en: regionNames.en.of(id) ?? id },
  ]),
);

export function countryName(id: string, language: "es" | "en" = "es"): string {
  return NAMES.get(id)?.[language] ?? id;
}

export function everydayNamesOf(id: string): string[] {
  return [countryName(id), countryName(id, "en"), ...countrySpellings(id)];
}

/** Names that only documents use. A search for "Estados Unidos" must not find Mexico by them. Model-labelled. */
const NAMES_IN_DOCUMENTS: Record<string, string> = {
  AZ: "Azerbayán",
  BH: "Bahréin",
  BT: "Bhután",
  BY: "Belarús",
  GB: "R. Unido",
  KM: "Comores",
  KN: "Saint Kitts y Nevis|San Cristóbal y Nevis",
  LA: "República Democrática Popular Lao",
  MD: "Moldova",
  MX: "Estados Unidos Mexicanos|Estados Unidos de México|Estados Unidos de Méjico",
  SZ: "Suazilandia|Swazilandia",
  TL: "Timor Oriental",
  VN: "Viet Nam",
};

/** Every name that a document may give a country. "Myanmar (Birmania)" is two. */
export function namesOfCountry(id: string): string[] {
  const [, first, second] = /^(\S+) \((\S+)\)$/.exec(countryName(id)) ?? [];
  const others = [
    first,
    second,
    isoCountries.getName(id, "es"),
    ...(NAMES_IN_DOCUMENTS[id]?.split("|") ?? []),
  ];
  return [...everydayNamesOf(id), ...others.flatMap((name) => name ?? [])];
}

const countries = new Phrasebook<string>();
for (const id of COUNTRY_IDS) for (const name of namesOfCountry(id)) countries.add(name, id);

/** The first foreign country that a text names. */
export function countryIn(text: string): string | null {
  return (
    countries
      .scan(text)
      .found.flat()
      .find((id) => id !== "ES") ?? null
  );
}

export function wordsOutsideCountries(text: string): string[] {
  return countries.scan(text).rest;
}

/** Reads an ISO 3166 code (two letters, three letters or numeric) or a country's name. */
export function readCountry(text: string): string | null {
  const code = text.trim().toUpperCase();
  const id = /^\d{1,3}$/.test(code)
    ? isoCountries.numericToAlpha2(code)
    : code.length === 3
      ? isoCountries.alpha3ToAlpha2(code)
      : code;
  if (id && NAMES.has(id)) return id;
  const { found, rest } = countries.scan(text);
  return rest.length === 0 ? (found[0]?.[0] ?? null) : null;
}

/** Identifies a city across missions and files. */
export function cityKey(countryId: string, city: string): string {
  return `${countryId}:${phraseOf(city)}`;
}
