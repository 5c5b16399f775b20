// A post's cell may hold its units, its name and its code, cut into lines anywhere.
import { collapseSpace } from "@destinos/core";
import { missionTypeIn } from "../../../domain/missions.ts";
import { countryIn } from "../../../domain/places.ts";
import { MAX_CELL_LENGTH } from "../layout.ts";
import { BOTH_GENDERS, continues, isUnfinished, joinLines, namesPost, namesUnit } from "./phrases.ts";
import { CODE, codesIn, withoutFootnoteMarks } from "./values.ts";

export interface PostCell {
  /** The units that the cell names, outermost first. */
  headings: string[];
  name: string;
  codes: string[];
  /** What follows the name and is no unit, such as a town. */
  rest: string[];
  /** A mission named after the post may be the heading of the next one. */
  hasMissionAfter: boolean;
}

/** Stands where a code stood, which ends a name. */
const CODE_MARK = "\0";
const CODE_WORDS = String.raw`(?:c[oó]d(?:igo|\.)?|n(?:[.úºo°]|mero){1,4})?(?: del?)?(?: ?(?:puesto|pto\.?|map|rcp|rpt))?(?: de trabajo)?`;
const AROUND_CODE = new RegExp(
  String.raw`[ (\[–—-]{0,4}(?<!\p{L})${CODE_WORDS}[ :(\[–—-]{0,4}\0[ )\]–—.,-]{0,5}`,
  "giu",
);
const CODE_LABEL = /^\(?c[oó]d(igo|\.)( del?)?( puesto)?( de trabajo)?:?$/i;
/** A full stop that ends a name, unlike those of "Mis. Perm. España" or "Jefe Secc. Visados". */
const FULL_STOP = /(?<=\p{L}{4}[aeiolnrsd]|\))\.$/iu;
/** Words that can name a post, but after a unit's name are the rest of it: "Secretaría General / Técnica". */
const ADJECTIVE = /^((t[eé]cnica|administrativa|delegada|adjunta|oficial del)(?! ?\/)\b|t[eé]cnico\.?$)/i;
/** Capitals drop the accent, so this may be a unit or a post. */
const MAYBE_SECRETARIAT = /^secretaria (?!\/)/i;
/** An office abroad, whose name ends with its place however many paragraphs it takes. */
const OFFICE = /^(embajada|consulado|oficina|consejer[ií]a|agregadur[ií]a|representaci[oó]n|misi[oó]n)\b/i;
/** What may stand under a post's name and is no part of it: a sentence about its work, "Perú-Lima" or "Lima (Perú)". */
const DESCRIPTION = /^\p{Lu}\p{Ll}+(,? \p{Ll}+){6}/u;
const PLACE = /^[\p{L} ]+(-| - | \()[\p{L} ]+\)?\.?$/u;
const AWARDEE = /,? (?:(?:se )?adjudicad?[oa] )?a (?:don|doña|D\.ª?|Dña\.) .*/i;
const MISSION_AFTER_POST =
  /^(.{3,200}?)(?:[.,:] | [-–] | (?:en|de) (?:la|el) | del | en )((?:embajada (?:de españa|en|ante)|consulado|oficina (?:consular|económica y comercial|española de turismo|técnica de cooperación) (?:de españa )?en|misi[oó]n (?:permanente|diplomática en)|representaci[oó]n permanente|delegaci[oó]n permanente)\b.+)$/i;

const opensName = (text: string): boolean => namesPost(text) || namesUnit(text);

/** True for the two halves of "Cons. Técnico/a" or "Ayte. Administrativo", which are one name. */
function qualifiesAbbreviation(before: string, piece: string): boolean {
  return /^(t[eé]cnic|adjunt|administrativ)/i.test(piece) && !FULL_STOP.test(before) && !namesUnit(before);
}

/** Cuts a line where a second name starts in it. */
function piecesOf(line: string): string[] {
  const pieces: string[] = [];
  for (const piece of line.split(/(?<=\0|[\p{L})]{2}\.) (?=[\p{Lu}(])/u)) {
    const last = pieces.at(-1);
    if (
      last === undefined ||
      last.endsWith(CODE_MARK) ||
      (opensName(piece) && !qualifiesAbbreviation(last, piece)) ||
      (namesPost(last) && FULL_STOP.test(last))
    )
      pieces.push(piece);
    else pieces[pieces.length - 1] += ` ${piece}`;
  }
  return pieces.flatMap((piece) => {
    const start = piece.includes("/") && namesUnit(piece) ? piece.search(BOTH_GENDERS) : -1;
    return start > 0 ? [piece.slice(0, start).replace(/[ ,:–-]+$/, ""), piece.slice(start)] : piece;
  });
}

/** `postIsKnown` is false where a line of unknown words may be the post's name, and so not part of a unit's. */
function markedNames(paragraphs: readonly string[], postIsKnown: boolean): string[] {
  const names: string[] = [];
  for (const paragraph of paragraphs.slice(0, 40)) {
    const lines = paragraph.slice(0, MAX_CELL_LENGTH).split("\n");
    lines.forEach((line, at) => {
      const marked = withoutFootnoteMarks(line).replace(CODE, CODE_MARK);
      const bare = marked.includes(CODE_MARK) ? marked.replace(AROUND_CODE, `${CODE_MARK} `).trim() : marked;
      piecesOf(bare).forEach((piece, part) => {
        const last = names.at(-1);
        if (!/[\p{L}\d\0]/u.test(piece) || CODE_LABEL.test(piece)) return;
        if (
          last !== undefined &&
          part === 0 &&
          joins(last, piece, at > 0 || (postIsKnown && OFFICE.test(last)))
        )
          names[names.length - 1] = joinLines([last, piece]);
        else names.push(piece);
      });
    });
  }
  return names;
}

/** Whether a line is more of the name before it. `wrapped` is true where the line before had no room for it. */
function joins(last: string, line: string, wrapped: boolean): boolean {
  if (line.startsWith(CODE_MARK)) return true;
  if (last.endsWith(CODE_MARK)) return false;
  if (continues(last, line)) return true;
  if (FULL_STOP.test(last)) return false;
  const isNewName = opensName(line) && !ADJECTIVE.test(line);
  if (namesUnit(last)) return wrapped && !isNewName;
  // A name with no known first word ends at a stop, or where a known one starts.
  if (!namesPost(last)) return !isNewName && (wrapped || (line.includes(CODE_MARK) && !last.endsWith(".")));
  if (MAYBE_SECRETARIAT.test(last) && isNewName) return false;
  if (!wrapped && (DESCRIPTION.test(line) || (PLACE.test(line) && countryIn(line)))) return false;
  // "Jefe de Servicio / Inspección" is one name, and "Canciller / Embajada en Perú" is two.
  if (namesUnit(line)) return wrapped && !last.endsWith(".") && !missionTypeIn(line) && !/ en /i.test(line);
  return wrapped || !last.endsWith(".") || namesPost(line);
}

const unmarked = (text: string): string => collapseSpace(text.replaceAll(CODE_MARK, " "));

/** The names in a cell, each whole, however the lines fell. */
export function namesIn(paragraphs: readonly string[]): string[] {
  return markedNames(paragraphs, true).map(unmarked).filter(Boolean);
}

/** Which of a cell's names is the post's. */
function postAmong(names: string[]): number {
  const candidates = [
    (text: string): boolean => namesPost(text) && text.includes("/"),
    (text: string): boolean => namesPost(text) && !MAYBE_SECRETARIAT.test(text),
    namesPost,
    (text: string): boolean => text.includes(CODE_MARK) && !namesUnit(text) && /\p{L}{2}/u.test(text),
  ];
  const known = candidates.map((fits) => names.findIndex(fits)).find((at) => at >= 0);
  return known ?? names.findLastIndex((text) => !namesUnit(text) && /\p{L}{2}/u.test(text));
}

/** A cell with no post may name it on its unit's line: "Embajada en Cuba - Canciller". */
function partedFromUnit(text: string): string[] {
  const start = [...text.matchAll(/ (?=\p{Lu})/gu)].find(
    ({ index }) =>
      !isUnfinished(text.slice(0, index).replace(/[,-]$/, "")) &&
      namesPost(text.slice(index + 1)) &&
      !ADJECTIVE.test(text.slice(index + 1)),
  )?.index;
  return start ? [text.slice(0, start).replace(/[ ,:–-]+$/, ""), text.slice(start + 1)] : [text];
}

export function readPostCell(paragraphs: readonly string[]): PostCell {
  const whole = markedNames(paragraphs, paragraphs.some(namesPost));
  const marked = postAmong(whole) < 0 ? whole.flatMap(partedFromUnit) : whole;
  const at = postAmong(marked);
  const names = marked.map(unmarked);
  const post = (names[at] ?? "").replace(AWARDEE, "");
  const [, name = post, mission] = MISSION_AFTER_POST.exec(post) ?? [];
  const [, consul, city] = /^(c[oó]nsul[^.]{0,40}?) (?:de España )?en (.+)$/i.exec(name) ?? [];
  const after = names.slice(at + 1).filter(Boolean);
  return {
    headings: [
      ...names.slice(0, Math.max(at, 0)).filter(Boolean),
      ...after.filter(namesUnit),
      ...(mission ? [mission] : city ? [`Consulado en ${city}`] : []),
    ],
    name: consul ?? name,
    codes: codesIn(paragraphs.join(" ").slice(0, MAX_CELL_LENGTH)),
    hasMissionAfter: after.some(missionTypeIn),
    rest: after.filter((text) => !namesUnit(text)),
  };
}
