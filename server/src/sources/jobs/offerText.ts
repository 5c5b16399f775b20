// Reads a mission's notice of a job for local staff. Its opening must announce a selection, a role and an office.
import { distinct, onlyOne, phraseOf, type JobOffer } from "@destinos/core";
import { cityIn, type MissionDirectory } from "../../domain/missions.ts";
import { titleCase } from "../../domain/names.ts";
import { offerDeadline } from "./offerDeadline.ts";

export type OfferFacts = Omit<JobOffer, "id" | "status">;
export const MAX_OFFER_LENGTH = 50_000;

/** A translation often has no title, and names the office only in its first rules. */
const OPENING_LENGTH = 1600;
const SELECTION =
  /personal laboral|proceso (selectivo|de seleccion)|pruebas selectivas|ofertas? de (empleo|trabajo)|convoca\w* (\w+ ){0,6}plazas?|selection process|vacancy|job offer/;

/** What comes before a role, the surest first. */
const ROLE_LEADS = [
  /\bcategor[ií]as?(?: (?:profesional(?:es)?|laboral))?(?: de\b|:)?/gi,
  /\b(?:plazas?|puestos?|vacantes?)(?: (?:fij[oa]s?|temporal(?:es)?|vacantes?|de trabajo))?(?: de\b|:)/gi,
  /\b(?:positions?|posts?|vacancy|category) (?:of|for|as)(?: an?\b)?/gi,
  /\boferta de (?:empleo|trabajo)(?::| para\b| de\b)/gi,
];
const ROLE_END =
  /[.,;:(]|\s[-–—]\s|\s\d|\s(?:en|para|por|con|mediante|bases|teniendo|que|se|in|at|is|are|with|for)\s|\s(?:en|bases)$/i;
const NOT_A_ROLE =
  /^(personal|trabajo|acceso|la|el|las|los|est[ae]|dich[ao]|cada|the|one|two|nuev[ao]|caracter)\b/;

const OFFICE =
  /\b(?:embajada|consulado|(?:representaci|delegaci)[oó]n permanente|misi[oó]n (?:permanente|diplom[aá]tica)|consejer[ií]a|agregadur[ií]a|oficina (?:econ[oó]mica|comercial|t[eé]cnica|espa[nñ]ola|de turismo|consular)|centro cultural|colegio|liceo|instituto|hospital|embassy|consulate)\b/giu;
const OFFICE_END =
  /,? (?:con|en|para) las? categor|,? (?:convoca|anuncia|ha|busca|ofrece|teniendo|bases|por el|mediante|para)\b|\.\s|\.$|\s\d\.|\n/i;
/** Another ministry's office keeps its own name. */
const IS_MISSION =
  /^(embajada|consulado|representacion|delegacion|mision|oficina consular|embassy|consulate)/;

/** Lists of candidates, marks and results carry the offer's title too, and they name people. */
export function isAboutCandidates(heading: string): boolean {
  // A selection may be held to draw up a list of stand-ins.
  const phrase = phraseOf(heading).replace(
    /\b(elaboracion de|elaborar|confeccionar) una (relacion|lista) de\b/g,
    "",
  );
  return /\b(admitid[oa]s|excluid[oa]s|aprobad[oa]s|(lista(do)?|relacion) (provisional|definitiv[oa]|de (aspirantes|candidat\w+))|calificaciones|puntuaciones|resultados?|acta|adjudicacion|(admitted|excluded|shortlisted) (candidates|applicants)|list of (\w+ )?(candidates|applicants)|results)\b/.test(
    phrase,
  );
}

/** The role, and where its words start. A role in capitals ends where they do. */
function roleIn(opening: string): { role: string; at: number } | undefined {
  for (const lead of ROLE_LEADS) {
    for (const match of opening.matchAll(lead)) {
      const at = match.index + match[0].length;
      const rest = opening.slice(at, at + 120).replace(/^[^\p{L}]+/u, "");
      const words = /^\p{Lu}{2}/u.test(rest)
        ? rest.replace(/\s\p{Lu}?\p{Ll}[\s\S]*/u, "")
        : (rest.split("\n")[0] ?? "");
      const role = words.replaceAll("\n", " ").split(ROLE_END)[0]?.trim() ?? "";
      if (role.length >= 3 && role.length <= 80 && !NOT_A_ROLE.test(phraseOf(role))) return { role, at };
    }
  }
  return undefined;
}

/** The city that a text names, or else the capital of its first country. */
function cityNamedIn(text: string, directory: MissionDirectory): string | undefined {
  const places = directory.placesIn(text).found.flat();
  const city = onlyOne(distinct(places.flatMap((place) => place.city ?? [])));
  return city ?? cityIn(text) ?? directory.embassyIn(places[0]?.countryId ?? "")?.city;
}

/** The first office that the opening names together with its place. */
function officeIn(
  opening: string,
  directory: MissionDirectory,
): Pick<OfferFacts, "missionName" | "city"> | undefined {
  for (const { index } of opening.matchAll(OFFICE)) {
    const name =
      opening
        .slice(index, index + 160)
        .split(OFFICE_END)[0]
        ?.trim() ?? "";
    const isMission = IS_MISSION.test(phraseOf(name));
    const inSpanish = name.replace(/^embassy/i, "Embajada").replace(/^consulate/i, "Consulado");
    const mission = isMission ? directory.locate(inSpanish) : undefined;
    if (mission) return { missionName: mission.name, city: mission.city };
    // A letterhead runs on into the title, which names the office again.
    if (name.split(OFFICE).length > 2 && /convocatoria/i.test(name)) continue;
    const city = directory.placesIn(name).found.length > 0 ? cityNamedIn(name, directory) : undefined;
    if (city) return { missionName: titleCase(name.replace(/ ?\(.*/, "")), city };
  }
  return undefined;
}

type Heading = Pick<OfferFacts, "missionName" | "city" | "role">;

function headingOf(opening: string, directory: MissionDirectory): (Heading & { at: number }) | undefined {
  const found = SELECTION.test(phraseOf(opening)) ? roleIn(opening) : undefined;
  const office = found && officeIn(opening, directory);
  return office && { ...office, role: titleCase(found.role.toUpperCase()), at: found.at };
}

export function offerKey({ missionName, role }: Pick<OfferFacts, "missionName" | "role">): string {
  return phraseOf(`${missionName} ${role}`);
}

function parseOffer(
  lines: string[],
  paragraphs: string[],
  sourceUrl: string,
  directory: MissionDirectory,
): OfferFacts[] {
  const heading = headingOf(paragraphs.join("\n").slice(0, OPENING_LENGTH), directory);
  if (!heading) return [];
  const { at, ...facts } = heading;
  // A list of candidates says so before its role, or in a short line just after it.
  const text = lines.join("\n");
  const [titleEnd = "", ...following] = text.slice(at).split("\n", 4);
  const title = [
    text.slice(0, at),
    titleEnd.split(". ")[0],
    ...following.filter((line) => line.length < 90 && !/^\d|^\p{Ll}/u.test(line)),
  ];
  if (isAboutCandidates(title.join(" "))) return [];
  return [
    {
      ...facts,
      deadline: offerDeadline(lines, paragraphs),
      sourceUrl,
      body: text.slice(0, MAX_OFFER_LENGTH),
    },
  ];
}

/** A PDF is one offer. Its lines break anywhere, so they are read as one paragraph. */
export function offersInPdf(lines: string[], sourceUrl: string, directory: MissionDirectory): OfferFacts[] {
  return parseOffer(lines, [lines.join(" ")], sourceUrl, directory);
}

/** A web page may list several offers, each under its own title and with its own deadline. */
export function offersOnPage(lines: string[], sourceUrl: string, directory: MissionDirectory): OfferFacts[] {
  const sections: string[][] = [[]];
  let current: string | undefined;
  for (const line of lines) {
    const heading = headingOf(line.slice(0, OPENING_LENGTH), directory);
    if (heading && current && offerKey(heading) !== current) sections.push([]);
    if (heading) current = offerKey(heading);
    sections.at(-1)?.push(line);
  }
  return sections.flatMap((section) => parseOffer(section, section, sourceUrl, directory));
}
