// Regions follow the United Nations' M49 standard. Taiwan and Kosovo, which it omits, go with their neighbours.
import { remembered } from "../collections.ts";
import type { Language } from "../format.ts";

const NORTH_AFRICA = "DZ EG EH LY MA SD TN";
const WEST_AFRICA = "BF BJ CI CV GH GM GN GW LR ML MR NE NG SH SL SN TG";
const CENTRAL_AFRICA = "AO CD CF CG CM GA GQ ST TD";
const EAST_AFRICA = "BI DJ ER ET IO KE KM MG MU MW MZ RE RW SC SO SS TF TZ UG YT ZM ZW";
const SOUTHERN_AFRICA = "BW LS NA SZ ZA";
const SUB_SAHARAN_AFRICA = `${WEST_AFRICA} ${CENTRAL_AFRICA} ${EAST_AFRICA} ${SOUTHERN_AFRICA}`;

const NORTH_AMERICA = "BM CA GL PM US";
const CENTRAL_AMERICA = "BZ CR GT HN MX NI PA SV";
const CARIBBEAN = "AG AI AW BB BL BQ BS CU CW DM DO GD GP HT JM KN KY LC MF MQ MS PR SX TC TT VC VG VI";
const SOUTH_AMERICA = "AR BO BR BV CL CO EC FK GF GS GY PE PY SR UY VE";
const LATIN_AMERICA = `${CENTRAL_AMERICA} ${CARIBBEAN} ${SOUTH_AMERICA}`;

const WEST_ASIA = "AE AM AZ BH CY GE IL IQ JO KW LB OM PS QA SA SY TR YE";
const CENTRAL_ASIA = "KG KZ TJ TM UZ";
const SOUTH_ASIA = "AF BD BT IN IR LK MV NP PK";
const EAST_ASIA = "CN HK JP KP KR MN MO TW";
const SOUTHEAST_ASIA = "BN ID KH LA MM MY PH SG TH TL VN";

const NORTHERN_EUROPE = "AX DK EE FI FO GB GG IE IM IS JE LT LV NO SE SJ";
const WESTERN_EUROPE = "AT BE CH DE FR LI LU MC NL";
const SOUTHERN_EUROPE = "AD AL BA ES GI GR HR IT ME MK MT PT RS SI SM VA XK";
const EASTERN_EUROPE = "BG BY CZ HU MD PL RO RU SK UA";

const OCEANIA = "AS AU CC CK CX FJ FM GU HM KI MH MP NC NF NR NU NZ PF PG PN PW SB TK TO TV UM VU WF WS";

/** The Spanish name, the English name and other everyday names (model-labelled); then the countries. */
const NAMES_AND_COUNTRIES = {
  europe: ["Europa|Europe", `${NORTHERN_EUROPE} ${WESTERN_EUROPE} ${SOUTHERN_EUROPE} ${EASTERN_EUROPE}`],
  northern_europe: ["Europa del Norte|Northern Europe|Norte de Europa|Europa septentrional", NORTHERN_EUROPE],
  western_europe: ["Europa Occidental|Western Europe|Europa del Oeste|Oeste de Europa", WESTERN_EUROPE],
  southern_europe: ["Europa del Sur|Southern Europe|Sur de Europa|Europa meridional", SOUTHERN_EUROPE],
  eastern_europe: ["Europa del Este|Eastern Europe|Este de Europa|Europa oriental", EASTERN_EUROPE],
  americas: ["América|Americas", `${NORTH_AMERICA} ${LATIN_AMERICA}`],
  north_america: ["Norteamérica|North America|América del Norte|Northern America", NORTH_AMERICA],
  latin_america: [
    "Latinoamérica y Caribe|Latin America and the Caribbean|Latinoamérica|Latino América|América Latina|Iberoamérica|Hispanoamérica|Latin America|Latam",
    LATIN_AMERICA,
  ],
  central_america: ["Centroamérica|Central America|América Central|Centro América", CENTRAL_AMERICA],
  caribbean: ["Caribe|Caribbean|Antillas", CARIBBEAN],
  south_america: ["Sudamérica|South America|Suramérica|América del Sur", SOUTH_AMERICA],
  africa: ["África|Africa", `${NORTH_AFRICA} ${SUB_SAHARAN_AFRICA}`],
  north_africa: [
    "Norte de África|North Africa|África del Norte|África septentrional|Northern Africa",
    NORTH_AFRICA,
  ],
  sub_saharan_africa: ["África Subsahariana|Sub-Saharan Africa|Subsahariana", SUB_SAHARAN_AFRICA],
  west_africa: ["África Occidental|West Africa|África del Oeste|Oeste de África|Western Africa", WEST_AFRICA],
  central_africa: ["África Central|Central Africa|Middle Africa", CENTRAL_AFRICA],
  east_africa: ["África Oriental|East Africa|África del Este|Este de África|Eastern Africa", EAST_AFRICA],
  southern_africa: ["África Austral|Southern Africa|Sur de África|África meridional", SOUTHERN_AFRICA],
  middle_east: [
    "Oriente Medio|Middle East|Medio Oriente|Oriente Próximo|Próximo Oriente|Near East",
    `${WEST_ASIA} IR EG`,
  ],
  asia: ["Asia|Asia", `${WEST_ASIA} ${CENTRAL_ASIA} ${SOUTH_ASIA} ${EAST_ASIA} ${SOUTHEAST_ASIA}`],
  west_asia: ["Asia Occidental|Western Asia|West Asia", WEST_ASIA],
  central_asia: ["Asia Central|Central Asia", CENTRAL_ASIA],
  south_asia: ["Asia del Sur|South Asia|Sur de Asia|Asia meridional|Southern Asia", SOUTH_ASIA],
  east_asia: [
    "Asia Oriental|East Asia|Asia del Este|Este de Asia|Extremo Oriente|Lejano Oriente|Eastern Asia|Far East",
    EAST_ASIA,
  ],
  southeast_asia: [
    "Sudeste Asiático|Southeast Asia|Sureste asiático|Asia sudoriental|South East Asia|South-eastern Asia",
    SOUTHEAST_ASIA,
  ],
  oceania: ["Oceanía|Oceania", OCEANIA],
} as const;

export type Region = keyof typeof NAMES_AND_COUNTRIES;
export const REGIONS = Object.keys(NAMES_AND_COUNTRIES) as Region[];

/** A short list for a picker. Together they hold every country. */
export const MAIN_REGIONS: readonly Region[] = [
  "europe",
  "latin_america",
  "north_america",
  "africa",
  "middle_east",
  "asia",
  "oceania",
];

export function regionNames(region: Region): string[] {
  return NAMES_AND_COUNTRIES[region][0].split("|");
}

export function regionName(region: Region, language: Language): string {
  return regionNames(region)[language === "es" ? 0 : 1] ?? region;
}

const regionsByCountry = new Map<string, Region[]>();

export function regionsOf(countryId: string): readonly Region[] {
  return remembered(regionsByCountry, countryId, () =>
    REGIONS.filter((region) => NAMES_AND_COUNTRIES[region][1].split(" ").includes(countryId)),
  );
}
