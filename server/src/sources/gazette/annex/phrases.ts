// Tells a unit's name from a post's, and puts text that was cut into lines together again.
import { phraseOf } from "@destinos/core";
import { missionTypeIn, organisationIn } from "../../../domain/missions.ts";
import { countryIn } from "../../../domain/places.ts";
import { cached } from "./cached.ts";

const startingWith = (words: string): RegExp =>
  new RegExp(
    `^(${words
      .trim()
      .split(/\s*\n\s*/)
      .join("|")})\\b`,
  );

const UNIT = startingWith(`
  ministerios?|presidencia|(vice)?secretaria (de estado|general|gral)|subsecretaria|(sub)?direcc?(ion|iones)|subdir
  [ds] g|sg|dg|s de e|s e|gabinete|agencia|aecid|division|oficinas?|ofic|of|ofecomes?|oficialia|unidad(es)?|departamento
  escuela|inspeccion|intervencion|abogacia|servicios? (centrales|exterior|perifericos)|consejerias?|agregadurias?|centros?
  otc|oce|oet|obra pia|academia|hospital|instituto|gerencias?|(sub)?delegacion(es)?|confederacion|demarcacion|organismo
  cancilleria|seccion(es)? (consular|cultural|de (trabajo|empleo))|antena|museo|biblioteca|tesoreria|mutualidad`);
/** Only its accent tells a secretariat from a secretary. */
const SECRETARIAT = /^secretaría /i;
const MISSION = startingWith(
  `embajadas?|emb|consulados?|cons|c g|mis|mision(es)?|r|rep|repr(es)?|reper|representacion(es)?`,
);
const POST = startingWith(`
  jef[ea]s?|j (de|secc?|serv|neg|area)\\w*|segund[oa] jef\\w+|(vice)?secretari[oa]|(vice)?canciller|(vice)?consul|consejer[oa]|agregad[oa]
  (sub|vice)?directora?|coordinadora?|tecnic[oa]|vocal|asesora?|auxiliar|ayudante|adjunt[oa]|operadora?|analista
  programadora?|gestora?|(sub)?inspectora?|interventora?|administradora?|gerente|(sub)?delegad[oa]|cajer[oa]|habilitad[oa]
  abogad[oa]|letrad[oa]|traductora?|interprete|encargad[oa]|responsable|especialista|monitora?|supervisora?|embajadora?
  ministr[oa]|representante|(vice)?president[ea]|oficial|auditora?|medic[oa]|enfermer[oa]|conductora?|ordenanza|subalterno
  investigadora?|conservadora?|redactora?|comisari[oa]|expert[oa]|agente|administrativ[oa]|puesto de trabajo (n|nivel) ?\\d+`);
/** A title in both genders, as posts are named: "Jefe/Jefa", "Consejero Técnico/Consejera Técnica", "Director/a". */
export const BOTH_GENDERS =
  /(?<!\p{L})(?:(\p{L}{3,20}?)[oe]?(?:[- ]\p{L}{2,20}){0,2} ?\/ ?\1a|\p{L}{3,20}\/a)(?!\p{L})/iu;
const STARTS_IN_BOTH_GENDERS = new RegExp(`^${BOTH_GENDERS.source}`, BOTH_GENDERS.flags);
const LINK = "de|del|la|las|los|el|en|y|e|o|a|al|ante|para|por|con|sobre";
const ENDS_OPEN = new RegExp(`(?:[,/(]|\\p{L}-|(?<![\\p{L}.])(?:${LINK}))$`, "iu");
const STARTS_OPEN = /^(?:\p{Ll}|[/,)]|(?:DE|DEL|EN|Y|E|ANTE|PARA|CON) )/u;

const kindOf = cached((text): "unit" | "post" | "neither" => {
  if (text.includes("/") && STARTS_IN_BOTH_GENDERS.test(text)) return "post";
  const phrase = phraseOf(text);
  if (UNIT.test(phrase) || SECRETARIAT.test(text) || (MISSION.test(phrase) && missionTypeIn(phrase)))
    return "unit";
  return POST.test(phrase) ? "post" : "neither";
});
/** A name's first words say what it is. */
const OPENING_LENGTH = 70;

/** True for the name of a mission or of another unit. */
export function namesUnit(text: string): boolean {
  return kindOf(text.slice(0, OPENING_LENGTH)) === "unit";
}

/** True for a text that starts as the name of a post does. */
export function namesPost(text: string): boolean {
  return kindOf(text.slice(0, OPENING_LENGTH)) === "post";
}

/** True for a line that cannot be the end of a name, such as "Jefe de". */
export function isUnfinished(line: string): boolean {
  return ENDS_OPEN.test(line.slice(-12));
}

export function continues(above: string, line: string): boolean {
  return isUnfinished(above) || STARTS_OPEN.test(line);
}

/** Whether the hyphen that ends `above` belongs to the text, as in "Económico-Administrativa" or "ITALIA-ROMA". */
function keepsHyphen(above: string, line: string): boolean {
  if (/(?:mico|nico|dico|vo)-$/i.test(above) && line.length > 5) return true;
  if (/^\p{Ll}/u.test(line)) return false;
  const end = above.slice(-60);
  return /\p{Ll}-$/u.test(above) || Boolean(countryIn(end) ?? organisationIn(end) ?? countryIn(line));
}

/** Joins lines, mending the words that were split between them. */
export function joinLines(lines: readonly string[]): string {
  const parts = lines.map((line, at) => {
    const next = lines[at + 1];
    if (next === undefined || /\S\/$/.test(line.slice(-2))) return line;
    if (!/\p{L}[-\u00ad]$/u.test(line.slice(-2)) || !/^\p{L}/u.test(next)) return `${line} `;
    const soFar = lines.slice(Math.max(0, at - 2), at + 1).join(" ");
    return line.endsWith("-") && keepsHyphen(soFar, next.split(" ", 1)[0] as string)
      ? line
      : line.slice(0, -1);
  });
  return parts.join("");
}

/** Joins the paragraphs of a cell into one line. */
export function lineOf(paragraphs: readonly string[]): string {
  return joinLines(paragraphs.flatMap((paragraph) => paragraph.split("\n")));
}
