// Tells a post abroad from one in Spain by its unit's name and its locality.
// A post is abroad only on evidence, because nearly every row of every annex is in Spain.
import { fold, phraseOf } from "@destinos/core";
import type { AnnexRow, DocumentFacts } from "./gazetteFacts.ts";
import { missionTypeIn, type MissionDirectory } from "./missions.ts";
import { countryIn } from "./places.ts";

export type Whereabouts = "abroad" | "spain" | "unknown";
export type RowPlace = Pick<AnnexRow, "headings" | "unit" | "locality">;

function anyOf(names: string, flags = ""): RegExp {
  return new RegExp(`\\b(${names.trim().replace(/,\s+/g, "|")})\\b`, flags);
}

/** The provinces and their capitals, less those with a namesake abroad. */
const SPANISH_PLACE = anyOf(`
  (?<!puerto |de )espana, madrid, alava, araba, albacete, alicante, almeria, asturias, avila, badajoz, baleares, balears,
  barcelona, bilbao, bizkaia, burgos, caceres, cadiz, canaria, cantabria, castellon, ceuta, ciudad real, compostela,
  coruna, cuenca, gerona, gipuzkoa, girona, guipuzcoa, huelva, huesca, jaen, lanzarote, (?<!nuevo )leon, lerida, lleida, logrono,
  lugo, malaga, mallorca, melilla, murcia, navarra, orense, ourense, oviedo, palencia, palmas, pamplona, pontevedra,
  rioja, salamanca, san sebastian, santander, segovia, sevilla, soria, tarragona, tenerife, teruel, toledo, valencia,
  valladolid, vitoria, vizcaya, zamora, zaragoza`);

/** Names that a foreign city or country shares with a place in Spain. Alone, they prove nothing. */
const NAMESAKES = anyOf(
  `andorra(?! la v), bahia(?! blanca), bayona, cabo(?! verde), cartagena(?! de indias), cordoba, gibraltar, granada,
  guadalajara, guadalupe, montserrat, porto(?! alegre), rosario, san bartolome, san juan, san martin, san pablo,
  santa cruz(?! de la sierra), santa elena, santa lucia, santiago`,
  "g",
);

/** The kinds of office that ministries keep abroad. Regions have "consejerías" too, so the name needs a place. */
const OFFICE_KIND = new RegExp(
  `^(${[
    "consejerias?|cons(?! gral)|consej|agr\\w*durias?|agreg|ofecomes?|oet|otc",
    "(oficinas?|of|ofic) (econ\\w*|ec|comercial(es)?|(espanolas? )?de turismo|laboral(es)?|tecnicas? de coop\\w*|de (la )?coop\\w*)",
    "representacion(es)?|seccion(es)? (laboral(es)?|de (trabajo|empleo))",
    "centros? (de formacion|cultural(es)?) de (la cooperacion|espana)|centros? de cultura",
    "(colegio|academia|real academia|casa) de espana",
  ].join("|")})\\b`,
);

export function namesAnOffice(heading: string): boolean {
  return OFFICE_KIND.test(phraseOf(heading));
}

/** The headings from the row's office inward, or else from its mission, or else the unit alone. */
export function officeHeadings({ headings, unit }: RowPlace): string[] {
  const chain = unit && !headings.includes(unit) ? [...headings, unit] : headings;
  const office = chain.findLastIndex(namesAnOffice);
  const start = office >= 0 ? office : chain.findLastIndex(missionTypeIn);
  return start >= 0 ? chain.slice(start) : unit ? [unit] : [];
}

export function namesForeignPlace(text: string, directory: MissionDirectory): boolean {
  return directory.placesIn(fold(text).replace(NAMESAKES, "")).found.length > 0;
}

/** "Lima" and "Almaty (Kazajistán)" are foreign localities, but "Avenida de Portugal" is not. */
function isForeignLocality(locality: string, directory: MissionDirectory): boolean {
  const isOnlyAPlace = (part: string): boolean =>
    directory.placesIn(part).rest.length === 0 && namesForeignPlace(part, directory);
  return /\bextranjero\b/i.test(locality) || [locality, ...locality.split(/[-–—(),./]/)].some(isOnlyAPlace);
}

/** Valencia and León are also abroad, and then the country follows in brackets. */
export function isInSpain(locality: string): boolean {
  const country = /\((.*)\)/.exec(locality)?.[1] ?? "";
  return SPANISH_PLACE.test(phraseOf(locality)) && !countryIn(phraseOf(country).replace(NAMESAKES, ""));
}

export function whereaboutsOf(row: RowPlace, directory: MissionDirectory): Whereabouts {
  const locality = row.locality ?? "";
  if (isInSpain(locality)) return "spain";
  if (isForeignLocality(locality, directory)) return "abroad";

  const headings = officeHeadings(row);
  const unit = headings.join(" - ");
  if (headings.some(startsWithMission)) return "abroad";
  const signs = [
    namesAnOffice(unit),
    missionTypeIn(unit),
    namesForeignPlace(`${unit} ${locality}`, directory),
  ];
  // One sign alone also fits a unit in Spain: a region's "consejería", or the desk for a country.
  return signs.filter(Boolean).length >= 2 ? "abroad" : "unknown";
}

/** "Embajada en Perú" does, but "División de Consulados" is an office in Madrid. */
function startsWithMission(heading: string): boolean {
  const start = phraseOf(heading).split(" ").slice(0, 3).join(" ");
  return (
    missionTypeIn(start) !== null &&
    !/ (de|a|para) (consulados|embajadas)$|^\w+ de (oficinas|misiones)/.test(start)
  );
}

export function hasPostAbroad(document: Pick<DocumentFacts, "rows">, directory: MissionDirectory): boolean {
  return document.rows.some((row) => whereaboutsOf(row, directory) === "abroad");
}
