// Reads a column's or a field's label. Ministries abbreviate freely ("Compto. esp.", "NV CD", "SUBGP."), so each
// word is first matched to the full word that it is short for, and roles are decided from full words alone.
import { LINKING_WORDS, phraseOf } from "@destinos/core";
import { cached } from "./cached.ts";
import { holdsFigure } from "./values.ts";

export type Role =
  | "order"
  | "code"
  | "post"
  | "unit"
  | "level"
  | "allowance"
  | "groups"
  | "administration"
  | "corps"
  | "locality"
  | "duties"
  | "merits"
  | "person"
  | "givenName"
  /** Something that is known not to be wanted, such as courses or points. */
  | "other";

/** The words that give a label a role. An abbreviation that fits several is taken for the first. */
const WORDS: Record<Role, string> = {
  level: "nivel",
  groups: "grupo subgrupo",
  allowance: "especifico",
  order: "orden",
  code: "codigo rcp rpt map referencia identificador",
  post: "puesto denominacion",
  administration: "administracion",
  corps: "cuerpo escala",
  locality: "localidad provincia municipio residencia ciudad ubicacion pais",
  unit: "centro unidad destino organismo organo mision representacion ministerio dependencia",
  duties: "descripcion funciones tareas cometidos caracteristicas especificacion",
  merits: "meritos requisitos requerimientos perfil experiencia",
  person: "apellidos funcionario funcionaria adjudicatario adjudicataria",
  givenName: "nombre",
  other: `plazas vacantes dotacion cursos materias formacion titulacion observaciones tipo puntuacion puntos maxima fecha
    situacion provision idiomas ingles frances sueldo categoria grado nrp dni nif registro memoria entrevista`,
};
/** Words that occur in labels and decide nothing alone. */
const COMPANIONS = `numero complemento adscripcion trabajo anual mensual mes euros directivo subdireccion general adjudicado
  convocado convocatoria procedencia cese anterior origen actual nuevo datos personales primer segundo requerida otros preferentes
  clasificacion principales importe cuantia`;
const INITIALS: Record<string, string> = {
  n: "numero",
  no: "numero",
  c: "complemento",
  cd: "nivel",
  ncd: "nivel",
  nc: "nivel",
  ce: "especifico",
  sb: "subgrupo",
  sg: "subgrupo",
  ad: "administracion",
  aapp: "administracion",
  id: "codigo",
};

const ROLE_OF_WORD = new Map(
  Object.entries(WORDS).flatMap(([role, words]) =>
    words.split(/\s+/).map((word) => [word, role as Role] as const),
  ),
);
const VOCABULARY = [...ROLE_OF_WORD.keys(), ...COMPANIONS.split(/\s+/)];
const FIGURES: Role[] = ["order", "code", "level", "allowance", "groups"];
/** A label that opens with one of these is about nothing else: "Descripción del puesto", "Cursos específicos". */
const DECISIVE: Role[] = ["duties", "merits", "other"];
const MAX_LABEL_LENGTH = 120;

/** An abbreviation keeps a word's first letter and some of the others, in order. */
function abbreviates(short: string, word: string): boolean {
  let at = 0;
  return short[0] === word[0] && [...short].every((letter) => (at = word.indexOf(letter, at) + 1) > 0);
}

function fullWord(word: string): string | undefined {
  if (word in INITIALS || word.length < 2) return INITIALS[word];
  return (
    VOCABULARY.find((full) => word === full || word === `${full}s` || word === `${full}es`) ??
    VOCABULARY.find((full) => full.startsWith(word)) ??
    VOCABULARY.find((full) => abbreviates(word, full))
  );
}

interface Label {
  /** Its full words, in order. */
  words: string[];
  /** How many of its words are not in the vocabulary. */
  strangers: number;
  /** What it may stand for. The values under it choose. */
  roles: Role[];
}

function rolesFrom(words: string[], phrase: string): Role[] {
  const roles = new Set(words.flatMap((word) => ROLE_OF_WORD.get(word) ?? []));
  const [first] = roles;
  const has = (word: string): boolean => words.includes(word);
  if (first && DECISIVE.includes(first)) return [first];
  for (const role of DECISIVE) roles.delete(role);

  if (has("complemento") && has("destino")) roles.add("level").delete("unit");
  else if (has("complemento") && !has("nivel")) roles.add("allowance");
  if (has("adscripcion") && roles.size === 0) return ["groups", "administration"];
  if (has("numero") && !has("orden") && !has("denominacion")) {
    if (/\b(puestos|ptos)$/.test(phrase)) return ["other"];
    if (roles.size === 0 || first === "post") roles.add("order");
  }
  if (roles.has("unit") && !roles.has("post") && roles.has("code")) return ["other"];
  if (roles.has("person") || roles.has("post") || roles.has("unit")) roles.delete("givenName");
  return [...roles];
}

function readLabel(text: string): Label {
  const phrase = phraseOf(
    text.replace(/(?<=\p{L})- (?=\p{L}{2})/gu, "").replace(/\b([Nn])\.? ?[º°o]\.?(?!\p{Ll})/gu, "$1o "),
  );
  // Letters that stand alone are initials ("C. E.", "N.R.P.") or a word set downwards.
  const spelled = phrase.replace(/\b([a-z]) (?=[a-z]\b)/g, "$1").split(" ");
  const words = spelled.filter((word) => !LINKING_WORDS.has(word) && !/^\d*$/.test(word)).map(fullWord);
  const known = words.filter((word) => word !== undefined);
  const strangers = words.length - known.length;
  const isProse = strangers > known.length + 2 || (words[0] === undefined && strangers > known.length);
  return { words: known, strangers, roles: isProse ? [] : rolesFrom(known, phrase) };
}

const NO_LABEL: Label = { words: [], strangers: 1, roles: [] };
const knownLabel = cached(readLabel);

export function labelOf(text: string): Label {
  return text.length > MAX_LABEL_LENGTH || holdsFigure(text) ? NO_LABEL : knownLabel(text);
}

export const rolesOf = (text: string): Role[] => labelOf(text).roles;

/** True for a text made only of the words of labels. */
export function isLabel(text: string): boolean {
  const { words, strangers } = labelOf(text);
  return words.length > 0 && strangers === 0;
}

/** True for the labels that stand over a list of posts, given the texts of a row's filled cells. */
export function isHeaderRow(texts: string[]): boolean {
  if (texts.length < 2 || texts.some(holdsFigure)) return false;
  const labels = texts.map(rolesOf).filter((roles) => roles.length > 0);
  const namesFigure = labels.flat().some((role) => FIGURES.includes(role) || role === "person");
  const groupsAward = texts.some((text) => isLabel(text) && labelOf(text).words.includes("adjudicado"));
  return groupsAward || (namesFigure && (labels.length >= 3 || labels.length === texts.length));
}
