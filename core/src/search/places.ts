// The names of regions, countries and cities. Every country is known, whether or not it has a post,
// so that "Irak" is never taken for a slip of "Irán".
import english from "i18n-iso-countries/langs/en.json" with { type: "json" };
import spanish from "i18n-iso-countries/langs/es.json" with { type: "json" };
import { remembered } from "../collections.ts";
import { phraseOf } from "../text.ts";
import { Lexicon } from "./lexicon.ts";
import type { Area } from "./query.ts";
import { regionNames, REGIONS } from "./regions.ts";
import { citySpellings, countrySpellings, SPELLED_CITIES } from "./spellings.ts";
import { stemOf } from "./words.ts";

type CountryNames = Record<string, string | string[] | undefined>;

export function countryNames(countryId: string): string[] {
  const listed = [spanish, english].flatMap(({ countries }) => (countries as CountryNames)[countryId] ?? []);
  return [...listed, ...countrySpellings(countryId)];
}

export function cityNames(city: string): string[] {
  return [city, ...citySpellings(city)];
}

/** Where a row is, with the names that it shows. */
export interface RowPlace {
  city: string;
  countryId?: string;
  countryNameEs?: string;
  countryNameEn?: string;
}

/** "México" is the country, not only its capital. */
export function widestOf(areas: Area[]): Area[] {
  const countries = areas.filter(({ city }) => !city).map(({ countryId }) => countryId);
  if (countries.length === 0) return areas;
  return areas.filter(({ city, countryId }) => !city || (countryId && !countries.includes(countryId)));
}

/** The places that a list's reader knows: those of its rows, and the world's. */
export class Gazetteer {
  readonly names = new Lexicon<Area>();
  private readonly areas = new Map<string, Area>();
  /** The Spanish names of the rows' places. */
  private readonly shown = new Map<Area, string>();
  private readonly namesakes = new Map<string, Area[]>();
  private stems?: Set<string>;

  constructor(places: Iterable<RowPlace>) {
    for (const { city, countryId, countryNameEs, countryNameEn } of places) {
      this.shown.set(this.addCity(city, countryId), phraseOf(city));
      if (!countryId || !countryNameEs) continue;
      const country = this.add(countryId, { countryId }, [countryNameEs, countryNameEn ?? countryNameEs]);
      this.shown.set(country, phraseOf(countryNameEs));
    }
    for (const city of SPELLED_CITIES) this.addCity(city);
    // Every post is Spain's, so its name narrows nothing.
    for (const countryId of Object.keys(spanish.countries))
      if (countryId !== "ES") this.add(countryId, { countryId }, countryNames(countryId));
    for (const region of REGIONS) this.add(region, { region }, regionNames(region));
  }

  private add(key: string, area: Area, names: string[]): Area {
    const known = remembered(this.areas, key, () => area);
    for (const name of names) this.names.add(name, known);
    return known;
  }

  private addCity(city: string, countryId?: string): Area {
    return this.add(`city ${city}`, countryId ? { city, countryId } : { city }, cityNames(city));
  }

  /** Whether some place's name has this word, in any gender or number. */
  hasWord(word: string): boolean {
    this.stems ??= new Set([...this.names.words].map(stemOf));
    return this.stems.has(stemOf(word));
  }

  /** Places whose name holds or continues a place's: "Guinea Ecuatorial" for "guinea", "Nigeria" for "niger". */
  namesakesOf(phrase: string): Area[] {
    const isNamesake = (name: string): boolean =>
      name !== phrase && (name.startsWith(phrase) || ` ${name} `.includes(` ${phrase} `));
    return remembered(this.namesakes, phrase, () =>
      [...this.shown].filter(([, name]) => isNamesake(name)).map(([area]) => area),
    );
  }
}
