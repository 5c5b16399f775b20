import { collapseSpace, MAX_LEVEL, parseDecimal, PAYMENTS_PER_YEAR, phraseOf, toCents } from "@destinos/core";
import { tidyPostCode } from "../../domain/facts.ts";
import { type AnnexRow } from "../../domain/gazetteFacts.ts";
import { missionTypeIn } from "../../domain/missions.ts";
import { tidyPersonName } from "../../domain/names.ts";
import { MAX_YEARLY_ALLOWANCE_EUR } from "../staffing/staffingFile.ts";
import { MAX_CELL_LENGTH } from "./layout.ts";

export type NamedRow = AnnexRow & { person: string | null };

export interface Annex {
  rows: NamedRow[];
  unread: string[];
}

const CODE =
  /(?:c[oó]d(?:igo|\.)(?: del?)?(?: puesto)?(?: de trabajo)?:? ?)?(?<![\d.,/*])\b(\d{5,8})\b(?![.,]\d|[/*])/i;
const UNIT =
  /^(ministerio|secretaria (de estado|general)|subsecretaria|direccion|subdireccion|[ds] g|gabinete|agencia|aecid|division|oficina|oficialia|unidad|departamento|escuela|inspeccion|servicios? (centrales|exterior)|consejerias?|centro|otc|obra pia|academia|hospital)\b/;
const MISSION_AFTER_POST =
  /^(.{3,200}?)(?:[.,:] | (?:en|de) (?:la|el) | del )((?:embajada|consulado|oficina consular|misi[oó]n|representaci[oó]n permanente|delegaci[oó]n permanente)\b.*)$/i;

/** True for the name of a mission or of another unit, as opposed to that of a post. */
export function namesUnit(text: string): boolean {
  const phrase = phraseOf(text);
  return (
    UNIT.test(phrase) ||
    (missionTypeIn(text) !== null &&
      /^(embajadas?|emb|consulados?|cons|c g|oficinas|mis|mision(es)?|r|rep|reper|representacion(es)?|delegacion)\b/.test(
        phrase,
      ))
  );
}

export function codeIn(text: string): string | null {
  const digits = CODE.exec(text)?.[1];
  return digits ? tidyPostCode(digits) : null;
}

/** Splits a post's cell into its unit headings, its name and its code. */
export function splitPostText(paragraphs: readonly string[]): {
  headings: string[];
  name: string;
  postCode: string | null;
} {
  const withCode = paragraphs.findIndex((paragraph) => CODE.test(paragraph));
  const parts = paragraphs
    .map((paragraph) =>
      collapseSpace(
        paragraph
          .slice(0, MAX_CELL_LENGTH)
          .replace(CODE, "\0")
          .replace(/[\s(–—-]{0,6}\0[\s)–—-]{0,6}/, " "),
      ),
    )
    .flatMap((paragraph) =>
      namesUnit(paragraph) ? paragraph.split(/(?<=\p{L}{4}\)?)\. (?=\p{Lu}\p{L}{3})/u) : [paragraph],
    )
    .filter((text) => /\p{L}{2}/u.test(text));
  const lastHeading = parts.findLastIndex(
    (text, at) => namesUnit(text) && parts.slice(at + 1).some((later) => !namesUnit(later)),
  );
  const posts = parts.slice(lastHeading + 1).filter((text) => !namesUnit(text));
  const named =
    withCode >= 0
      ? posts.findLast((text) =>
          paragraphs.slice(0, withCode + 1).some((paragraph) => paragraph.includes(text.slice(0, 8))),
        )
      : undefined;
  const post = named ?? posts[0] ?? "";
  const [, name = post, mission] = MISSION_AFTER_POST.exec(post) ?? [];
  const [, consul, city] = /^(c[oó]nsul[^.]{0,40}?) (?:de España )?en (.+)$/i.exec(name) ?? [];
  const headings = parts.filter((text, at) => text !== post && (at < parts.indexOf(post) || namesUnit(text)));
  return {
    headings: [...headings, ...(mission ? [mission] : city ? [`Consulado en ${city}`] : [])],
    name: consul ?? name,
    postCode: codeIn(paragraphs[withCode] ?? ""),
  };
}

export function readLevel(text: string): number | null {
  const level = Number(/^(?:n(?:ivel)?\.? ?)?(\d\d?)\.?$/i.exec(text.trim())?.[1]);
  return level >= 1 && level <= MAX_LEVEL ? level : null;
}

/** The yearly amount in cents. */
export function readAllowance(text: string, monthlyColumn = false): number | null {
  const amount = /^(\d[\d., ]{0,14}\d) ?(?:€|euros?)? ?(?:\/ ?|al )?(año|anuales|mes|mensuales)?\.?$/i.exec(
    text.trim(),
  );
  const euros = amount?.[1] ? parseDecimal(amount[1]) : null;
  const cents =
    toCents(euros ?? 0) * (monthlyColumn || /^m/i.test(amount?.[2] ?? "") ? PAYMENTS_PER_YEAR : 1);
  return cents > 0 && cents <= toCents(MAX_YEARLY_ALLOWANCE_EUR) ? cents : null;
}

/** Null for an empty cell, or one that says the post went unfilled. */
export function readPerson(text: string): string | null {
  const name = tidyPersonName(text.slice(0, 200));
  return / /.test(name) &&
    !/\b(desiert[oa]|vacante|sin adjudicar|no adjudicad[oa]|anulad[oa])\b/.test(phraseOf(name))
    ? name
    : null;
}

export function readLocality(text: string): string | null {
  return text.slice(0, 200).replace(/[. ]+$/, "") || null;
}
