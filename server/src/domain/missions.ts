import {
  citySpellings,
  collapseSpace,
  distinct,
  FOREIGN_MINISTRY,
  LINKING_WORDS,
  onlyOne,
  phraseOf,
  wordsOf,
  type MissionType,
} from "@destinos/core";
import { titleCase } from "./names.ts";
import {
  cityKey,
  COUNTRY_IDS,
  countryIn,
  countryName,
  namesOfCountry,
  Phrasebook,
  wordsOutsideCountries,
} from "./places.ts";

/** A row of the mission directory. A unit with no type is not a mission. */
export interface Unit {
  unitCode: string;
  publishedName: string;
  missionType: MissionType | null;
  countryId: string | null;
  city: string;
}

/** An embassy, consulate or permanent representation, or another ministry's office at one. */
export interface Mission {
  /** The same for every source that names this mission. */
  key: string;
  ministry: string;
  type: MissionType;
  countryId: string;
  city: string;
  name: string;
  /** Known only from an annex's heading. */
  unlisted?: true;
}

const TYPE_WORDS: [MissionType, RegExp][] = [
  [
    "permanent_representation",
    /\b(rep(res(ent(acion(es)?)?)?)?|r|mis(ion)?|delegacion) (observadora )?per(m(anentes?)?)?\b|\breper\b/,
  ],
  ["consulate", /\b(consulados?|oficinas? consular(es)?|cons gral)\b|^c g /],
  ["embassy", /(?<!\bde )\b(embajadas?|emb|mision(es)? diplomaticas?)\b/],
];

export function missionTypeIn(text: string): MissionType | null {
  const phrase = phraseOf(text);
  return TYPE_WORDS.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}

/** The first match wins, so the agencies of the United Nations come before it. */
const ORGANISATIONS: [string, RegExp][] = [
  ["la UNESCO", /unesco|educacion la ciencia/],
  ["la OTAN", /\botan\b|atlantico norte/],
  ["la OCDE", /\bocde\b|desarr\w* econom/],
  ["la OSCE", /\bosce\b|seguridad y (la )?cooperacion/],
  ["la OEA", /\boea\b|estados americanos/],
  ["el Consejo de Europa", /consejo de europa/],
  ["la Unión Europea", /union europea|\bue\b|\bu e\b|\breper\b/],
  ["la FAO", /\bfao\b|alimentacion/],
  ["las Naciones Unidas", /\bnac(io(nes)?)? unid|\bonu\b|\bnn ?uu\b|organismos internacionales/],
];

export function organisationIn(text: string): string | undefined {
  const phrase = phraseOf(text);
  return ORGANISATIONS.find(([, pattern]) => pattern.test(phrase))?.[0];
}

function missionOf(type: MissionType, countryId: string, city: string, publishedName: string): Mission {
  const place = { ministry: FOREIGN_MINISTRY, type, countryId, city };
  if (type === "consulate")
    return { ...place, key: `consulate:${cityKey(countryId, city)}`, name: `Consulado en ${city}` };
  if (type === "embassy") {
    return {
      ...place,
      key: `embassy:${countryId}`,
      name: countryId === "VA" ? "Embajada ante la Santa Sede" : `Embajada en ${countryName(countryId)}`,
    };
  }
  const organisation = organisationIn(publishedName);
  return {
    ...place,
    key: `representation:${cityKey(countryId, city)}:${phraseOf(organisation ?? publishedName)}`,
    name: organisation ? `Representación Permanente ante ${organisation}` : titleCase(publishedName),
  };
}

/** The city in "… EN MOLDAVIA - CHISINAU" or "… en Bangalore (India)": the part that is no country. */
export function cityIn(unitName: string): string | null {
  const place = collapseSpace(unitName).split(/ en /i).slice(1).at(-1) ?? "";
  const spare = wordsOutsideCountries(place);
  const city = place
    .split(/[-–—(),.]/)
    .map((part) => part.trim())
    .find((part) => {
      const words = wordsOf(part).filter((word) => !LINKING_WORDS.has(word));
      return (
        /^\D{3,30}$/.test(part) &&
        words.length > 0 &&
        words.every((word) => spare.includes(word)) &&
        !/^(rep(ublica)?|seccion|oficina)$/.test(words[0] ?? "")
      );
    });
  return city ? titleCase(city) : null;
}

export type Place = { countryId: string; city: string | null };

export class MissionDirectory {
  private readonly byUnit = new Map<string, Mission>();
  private readonly byKey = new Map<string, Mission>();
  private readonly places = new Phrasebook<Place>();

  constructor(units: readonly Unit[]) {
    for (const countryId of COUNTRY_IDS.filter((id) => id !== "ES")) {
      const country = { countryId, city: null };
      for (const name of namesOfCountry(countryId)) this.places.add(name, country);
    }
    for (const { unitCode, missionType, countryId, city, publishedName } of units) {
      if (!missionType || !countryId) continue;
      const fresh = missionOf(
        missionType,
        countryId,
        this.cityNamed(city, countryId)?.city ?? city,
        publishedName,
      );
      const mission = this.byKey.get(fresh.key) ?? fresh;
      this.byKey.set(mission.key, mission);
      this.byUnit.set(unitCode, mission);
      if (this.cityNamed(mission.city, countryId)) continue;
      const place = { countryId, city: mission.city };
      for (const name of [mission.city, ...citySpellings(mission.city)]) this.places.add(name, place);
    }
  }

  ofUnit(unitCode: string): Mission | undefined {
    return this.byUnit.get(unitCode);
  }

  embassyIn(countryId: string): Mission | undefined {
    return this.byKey.get(`embassy:${countryId}`);
  }

  representationsTo(organisation: string | undefined): Mission[] {
    if (!organisation) return [];
    return this.missions().filter(({ name }) => name === `Representación Permanente ante ${organisation}`);
  }

  /** The mission that hosts an office: the consulate in a city that has nothing else, and otherwise the embassy. */
  hostTypeIn(countryId: string, city: string): MissionType {
    const hasConsulate = this.byKey.has(`consulate:${cityKey(countryId, city)}`);
    return hasConsulate && this.embassyIn(countryId)?.city !== city ? "consulate" : "embassy";
  }

  /** The mission city of a country that a misspelt name stands for: the one that starts the same. */
  cityLike(name: string, countryId: string): string | undefined {
    const start = /^((san|santa|nueva|porto|puerto) )?.{0,5}/.exec(phraseOf(name))?.[0] ?? "";
    const startsAlike = (city: string): boolean =>
      [city, ...citySpellings(city)].some((spelling) => phraseOf(spelling).startsWith(start));
    return this.missions().find((mission) => mission.countryId === countryId && startsAlike(mission.city))
      ?.city;
  }

  private missions(): Mission[] {
    return [...this.byKey.values()];
  }

  /** The countries and mission cities that a text names, one list for each phrase. */
  placesIn(text: string): { found: Place[][]; rest: string[] } {
    return this.places.scan(text);
  }

  /** The mission city with exactly this name, in any known spelling. */
  cityNamed(name: string, countryId?: string | null): { countryId: string; city: string } | undefined {
    const { found, rest } = this.places.scan(name);
    const cities =
      rest.length > 0
        ? []
        : (onlyOne(found) ?? []).flatMap(({ city, countryId: id }) =>
            city && (!countryId || id === countryId) ? [{ countryId: id, city }] : [],
          );
    // Rome is both Italy's and the Holy See's, and means Italy unless the Holy See is named.
    return onlyOne(cities) ?? onlyOne(cities.filter((place) => place.countryId !== "VA"));
  }

  /** The cities that a text names. "México" in "México - Guadalajara" is the country. */
  private citiesIn(text: string): string[] {
    const { found } = this.places.scan(text);
    const plain = found.filter((places) => places.every((place) => place.city));
    const unknownCity = plain.length === 0 && cityIn(text) !== null;
    return distinct(
      (plain.length > 0 || unknownCity ? plain : found).flat().flatMap((place) => place.city ?? []),
    );
  }

  /** The one mission that an annex's heading and locality name. A new embassy or consulate is read from its name. */
  locate(
    heading: string,
    locality: string | null = null,
    type = missionTypeIn(heading),
  ): Mission | undefined {
    if (!type) return undefined;
    const named = this.citiesIn(heading);
    const stated = this.citiesIn(locality ?? "");
    if (named.length > 0 && stated.length > 0 && !stated.some((city) => named.includes(city)))
      return undefined;
    const cities = named.length > 0 ? named : stated;
    const all = this.missions().filter((mission) => mission.type === type);
    const inCity = all.filter((mission) => cities.includes(mission.city));

    if (type === "permanent_representation") {
      const organisation = organisationIn(heading);
      return onlyOne(
        (cities.length > 0 ? inCity : all).filter(
          (mission) => !organisation || mission.name.endsWith(organisation),
        ),
      );
    }

    const countries = this.places
      .scan(`${heading} ${locality ?? ""}`)
      .found.flat()
      .flatMap((place) => (place.city ? [] : place.countryId));
    const [countryId] = countries;
    // San Juan is in both the United States and Puerto Rico.
    const fitting = inCity.filter(
      (mission) =>
        !countryId || countries.some((id) => id === mission.countryId || id === countryIn(mission.city)),
    );
    const resident = type === "embassy" && countryId ? this.embassyIn(countryId) : undefined;
    if (resident) return inCity.length === 0 || inCity.includes(resident) ? resident : undefined;
    if (inCity.length > 0)
      return onlyOne(fitting) ?? onlyOne(fitting.filter((mission) => mission.countryId !== "VA"));

    const city =
      onlyOne(cities) ?? cityIn(heading) ?? (locality && !countryIn(locality) ? titleCase(locality) : null);
    const country = countryId ?? (city && this.cityNamed(city)?.countryId);
    if (!city || !country) return undefined;
    const alike = this.cityLike(city, country);
    const misspelled = all.some((mission) => mission.countryId === country && mission.city === alike);
    return misspelled ? undefined : { ...missionOf(type, country, city, heading), unlisted: true };
  }
}
