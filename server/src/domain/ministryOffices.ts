// Other ministries' offices abroad. No directory lists them, so each is read from its published name,
// which is often abbreviated or misspelt and may give only a country or only a city.
import { fold, LINKING_WORDS, onlyOne, phraseOf, wordsOf, type MissionType } from "@destinos/core";
import { namesForeignPlace } from "./abroad.ts";
import {
  cityIn,
  missionTypeIn,
  organisationIn,
  type Mission,
  type MissionDirectory,
  type Place,
} from "./missions.ts";
import { titleCase } from "./names.ts";
import { cityKey, countryName, joinInitials, wordsOutsideCountries } from "./places.ts";

export interface PublishedOffice {
  ministry: string;
  name: string;
  locality: string | null;
  /** Where the source gives a country code. */
  countryId?: string | null;
}

/** The words of offices' names. An abbreviation stands for the first word that it begins. */
const VOCABULARY =
  `Consejería Agricultura Agregaduría Alimentación Economía Económica Comercio Comercial Oficina Educación
  Turismo Trabajo Migraciones Seguridad Social Finanzas Defensa Industria Energía Pesca Técnica Cooperación
  Representación Permanente Española Sección Ambiente`
    .split(/\s+/)
    .map((word) => ({ word, folded: fold(word) }));

/** Spells out an abbreviation, mends a slip inside a known word, and puts the accents back. */
function spelledOut(token: string): string {
  const [, letters = "", mark = ""] = /^([\p{L}\d]+)(.*)$/u.exec(token) ?? [];
  const word = fold(letters).replace(/(?<=^(consejeria|agregaduria|oficina))s$/, "");
  const isAbbreviation = mark !== "" && word.length > 1;
  const isSlipOf = (folded: string): boolean =>
    word.length > 8 && folded.startsWith(word.slice(0, 5)) && folded.endsWith(word.slice(-2));
  const known =
    VOCABULARY.find(({ folded }) => folded === word) ??
    VOCABULARY.find(({ folded }) => (isAbbreviation && folded.startsWith(word)) || isSlipOf(folded));
  if (known) return known.word + mark.replace(".", "");
  if (LINKING_WORDS.has(word) && !mark) return word;
  return titleCase(letters) + (word.length > 4 ? mark.replace(".", "") : mark);
}

const INITIALS: [RegExp, string][] = [
  [/\bM(ED)?\. ?A(MB(IENTE)?)?\b\.?/i, "Medio Ambiente"],
  [/\bS\. ?S\./i, "Seguridad Social"],
  [/\bR\. ?P\./i, "Rep. Permanente"],
  [/\bOFECOME\b/i, "Oficina Económica y Comercial"],
  [/\bOET\b/, "Oficina Española de Turismo"],
  [/\bOTC\b/, "Oficina Técnica de Cooperación"],
];
const STARTS_THE_PLACE = /^(ante|embajada|emb|consulado|mision|mis|delegacion|republica|rep|reino)$/;

/** Splits a name into what the office is, as in "Consejería de Turismo", and the words that say where. */
function splitName(name: string, directory: MissionDirectory): { what: string; where: string } {
  const expanded = INITIALS.reduce((text, [initials, words]) => text.replace(initials, ` ${words} `), name);
  const tokens: string[] = expanded.match(/[\p{L}\d]+\.?,?|[-–—(]/gu) ?? [];
  const outsidePlaces = new Set(directory.placesIn(tokens.join(" ")).rest);
  const startsThePlace = (token: string, at: number): boolean => {
    const word = phraseOf(token);
    // One word is no name yet: "Representación en el Centro Interamericano…" goes on.
    if (word === "en") return at > 1;
    return STARTS_THE_PLACE.test(word) || !(LINKING_WORDS.has(word) || outsidePlaces.has(word));
  };
  const end = [...tokens, "-"].findIndex(startsThePlace);
  const words = tokens.slice(0, end).map(spelledOut);
  while (LINKING_WORDS.has(words.at(-1) ?? "")) words.pop();
  const what = words.join(" ").replace(/^(Consejería|Agregaduría) (?=\p{Lu}\p{Ll}+,)/u, "$1 de ");
  return { what: what.replace(/,$/, ""), where: tokens.slice(end).join(" ") };
}

/** Organisations at which only other ministries have a unit. */
const AGENCIES: [string, RegExp][] = [
  ["el PNUMA", /\bpnuma\b|programa de (las )?nac/],
  ["la OACI", /\boaci\b|aviacion civil/],
  ["la OMC", /\bomc\b|mundial del? comercio/],
  ["la OMI", /\bomi\b|maritima internacional/],
  ["la OIT", /\boit\b|internacional del trabajo/],
];

function organisationOf(where: string): string | undefined {
  const text = joinInitials(where).replace(/\bN\. ?UNIDAS\b/i, "Naciones Unidas");
  return AGENCIES.find(([, pattern]) => pattern.test(phraseOf(text)))?.[0] ?? organisationIn(text);
}

const NO_CITY =
  /\b(varias|extranjero|espana|rep(ublica)?|reino|mis|mision|embajada|perm\w*|delegacion|centros?)\b/;

function asCity(text: string | null | undefined): string | null {
  return text && !NO_CITY.test(phraseOf(text)) && !organisationOf(text) ? titleCase(text) : null;
}

/** The city in "ALMATY", "Almaty (Kazajistán)" or "KAZAJISTAN ALMATY", if it is none of the directory's. */
function newCityIn(
  locality: string,
  countryId: string | undefined,
  directory: MissionDirectory,
): string | null {
  const spare = wordsOutsideCountries(locality);
  const withoutCountry = (part: string): string => {
    const words = part
      .split(" ")
      .filter((word) => wordsOf(word).every((own) => spare.includes(own) || LINKING_WORDS.has(own)));
    return words
      .join(" ")
      .trim()
      .replace(/ del?$/i, "");
  };
  const parts = locality.split(/ - |[–—(),]/).map(withoutCountry);
  const city = parts.map((part) => asCity(/\p{L}{3}/u.test(part) ? part : null)).find(Boolean);
  return city && !directory.cityNamed(city, countryId) && !namesForeignPlace(city, directory) ? city : null;
}

/** Cities that the sources file under either of two countries. */
const TERRITORIES: Record<string, string[]> = {
  "Hong Kong": ["HK", "CN"],
  "San Juan de Puerto Rico": ["US", "PR"],
};

/** `seat` is the representation that the office's name points to, if any. */
function placeOf(
  { name, countryId: coded, ...office }: PublishedOffice,
  seat: Mission | undefined,
  directory: MissionDirectory,
): { countryId: string; city: string } | undefined {
  const locality = office.locality ?? "";
  const phrases = [locality, name].flatMap((text) => directory.placesIn(text).found);
  const stated = coded ?? phrases.flat().find((place) => !place.city)?.countryId;
  // "Guatemala" and "Panamá" name the capital only where no other city is named.
  const cities = phrases.filter((places) => places.every((place) => place.city)).flat();
  const territory = phrases.flat().find(({ city }) => city && TERRITORIES[city]?.includes(stated ?? ""));
  const known: Place | undefined =
    territory ??
    cities.find((place) => (stated ? place.countryId === stated : place.countryId !== "VA")) ??
    (!stated || stated === seat?.countryId ? seat : undefined);

  // The locality is the post's own, so it counts before the city in its unit's name.
  const newLocality = newCityIn(locality, known?.countryId ?? stated, directory);
  if (known?.city && !newLocality) return { countryId: known.countryId, city: known.city };
  const countryId = stated ?? known?.countryId;
  if (!countryId) return undefined;
  const fresh = newLocality ?? asCity(cityIn(name.replace(/\.EN /i, ". EN ")));
  const city = fresh && (directory.cityLike(fresh, countryId) ?? fresh);
  return { countryId, city: city ?? directory.embassyIn(countryId)?.city ?? countryName(countryId) };
}

/** What an office deals with. It outlasts the office's renamings and its moves between ministries. */
const SUBJECTS: [string, RegExp][] = [
  ["turismo", /turismo/],
  ["comercio", /comerci/],
  ["trabajo", /trabajo|empleo|laboral/],
  ["formacion", /centro de formacion/],
  ["cultura", /centro cultural/],
];

export function ministryOffice(office: PublishedOffice, directory: MissionDirectory): Mission | undefined {
  const { what, where } = splitName(office.name, directory);
  const isRepresentation = missionTypeIn(office.name) === "permanent_representation";
  // Only the words after the office's own count: "Agricultura y Alimentación" is not the FAO.
  const organisation = organisationOf(/^Representación/.test(what) ? office.name : where);
  const seat = onlyOne(directory.representationsTo(organisation));
  const place = placeOf(office, seat, directory);
  if (!place) return undefined;

  const { countryId, city } = place;
  const type: MissionType =
    isRepresentation || organisation ? "permanent_representation" : directory.hostTypeIn(countryId, city);
  const isBare = what === "" || missionTypeIn(what) !== null;
  const host =
    type === "permanent_representation"
      ? `Representación Permanente ${organisation ? `ante ${organisation}` : `en ${city}`}`
      : `${type === "consulate" ? "Consulado" : "Embajada"} en ${city}`;
  const isHosted = type === "permanent_representation" && !what.startsWith("Representación");
  const name = isBare ? host : isHosted ? `${what}, ${host}` : `${what} en ${city}`;
  const subject = SUBJECTS.find(([, pattern]) => pattern.test(phraseOf(what)))?.[0] ?? office.ministry;
  const key = `office:${subject}:${cityKey(countryId, city)}:${phraseOf(organisation ?? "")}`;
  return { key, ministry: office.ministry, type, countryId, city, name };
}
