import { collapseSpace, distinct, fold, LINKING_WORDS, phraseOf, wordsOf } from "@destinos/core";
import { digestOf } from "./ids.ts";
import { capitalised, personCase } from "./personCase.ts";

/** The staffing list has no accents. These are the words of its post names that need one. */
const ACCENTED = new Map(
  "cónsul vicecónsul técnico técnica área tecnológico informático informática económico económica político política diplomático diplomática jurídico jurídica intérprete médico médica"
    .split(" ")
    .map((word) => [fold(word), word]),
);

/** "JEFE DE SECCION" becomes "Jefe de Sección". Text that already has lower case is left as written. */
export function titleCase(text: string): string {
  if (/\p{Ll}/u.test(text)) return text;
  return text.replace(/[\p{L}\d]+/gu, (word, at: number) => {
    const lower = word.toLowerCase();
    if (/\d|^(UE|ONU|OTAN|OCDE|OSCE|OEA|TIC|AECID|II|III)$/.test(word)) return word;
    if (at > 0 && LINKING_WORDS.has(lower)) return lower;
    return capitalised(ACCENTED.get(lower) ?? lower.replace(/(?<=..[cst])ion$/, "ión"));
  });
}

export function tidyPostName(text: string): string {
  return titleCase(
    collapseSpace(text)
      .replace(/ ?\/ ?/g, "/")
      .replace(/^[\s.,;:–—-]+|[\s.,;:–—-]+$/g, ""),
  );
}

export const HEAD_POST = "head";
export const DEPUTY_POST = "deputy";

/** Equal for "JEFE / JEFA DE VISADOS N18", "Jefe/a de Visados" and "Jefa de visados". */
export function postNameKey(name: string): string {
  const stems = wordsOf(name)
    .filter((word) => !LINKING_WORDS.has(word) && !/^(n\d\d|as|espana)$/.test(word))
    .map((word) => word.replace(/[aeo]$/, ""));
  const key = distinct(stems).join(" ");
  if (/^(embajador )?(representant|delegad) permanent adjunt$/.test(key)) return DEPUTY_POST;
  const head =
    /^(embajador|(embajador )?(jef mision( diplomatic)?|(representant|delegad|observador) permanent|jef (representacion|delegacion)( permanent)?))$/;
  return head.test(key) ? HEAD_POST : key;
}

/** "PRIMERA EJEMPLO, ANA MARÍA." and "doña Ana María Primera Ejemplo" both give the latter name. */
export function tidyPersonName(text: string): string {
  const [surnames = "", given = ""] = collapseSpace(text.replace(/\S*[\d*]\S*/g, ""))
    .replace(/[. ]+$/, "")
    .split(/ ?, ?/);
  return personCase(collapseSpace(`${given} ${surnames}`).replace(/^(don|doña|d\.ª?|dña\.) /i, ""));
}

/** Recognises a person's name again without keeping it. */
export function personKey(name: string): string {
  return digestOf(phraseOf(name));
}

/** Allows for one word spelled another way, as between a decree that appoints and one that dismisses. */
export function isSamePerson(a: string | null, b: string | null): boolean {
  if (a === null || b === null) return a === b;
  const [first = [], second = []] = [a, b].map((name) =>
    distinct(wordsOf(name)).filter((word) => !LINKING_WORDS.has(word)),
  );
  const shared = first.filter((word) => second.includes(word)).length;
  const shorter = Math.min(first.length, second.length);
  return shared === shorter || (shared >= 3 && shared === shorter - 1);
}

export const MASKED_NAME = "[nombre suprimido]";
