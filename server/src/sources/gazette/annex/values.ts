// What each kind of figure looks like. Columns are told apart by these as well as by their labels.
import {
  collapseSpace,
  distinct,
  MAX_LEVEL,
  onlyOne,
  parseDecimal,
  parseGroups,
  PAYMENTS_PER_YEAR,
  phraseOf,
  toCents,
  type Group,
} from "@destinos/core";
import { tidyPostCode } from "../../../domain/facts.ts";
import { tidyPersonName } from "../../../domain/names.ts";
import { MAX_YEARLY_ALLOWANCE_EUR } from "../../staffing/staffingFile.ts";
import { cached } from "./cached.ts";

/** Seven digits at most, perhaps padded with a zero or grouped by points. Registry numbers are longer, or masked. */
export const CODE =
  /(?<![\p{L}\d*/]|\d[.,])(?:0?\d{5,7}|\d\.\d{3}\.\d{3})(?![\p{L}\d]|[.,/]\d|\*\*|\*\d| ?€)/gu;
const AMOUNT = /(?<![\d.,])(?:\d{1,3}(?:[., ]\d{3})|\d{3,6})[,.'’´]\d\d?(?![.,]?\d)/g;
const BARE_AMOUNT = /^(\d{1,3}[. ]\d{3}|\d{3,6}) ?(€|euros?|$)/i;
const GROUP = /\b(?:[AC][ -]?[12]|B|E)+\b/g;
/** The administration and corps codes that share a cell with a group: AE, A3, EX11, 0001. */
const OTHER_ASSIGNMENT = /\b(?:A[ACEM3-9]|EX ?\d\d|\d{4})\b/g;
/** The groups in a cell that labels each of its codes: "AD: A1. GR: A2/C1. Cuerpo: EX11". */
const LABELLED_GROUPS = /\b(?:gr|sb|(?:sub)?grupos?)\.?:\s?([^:]{1,30}?)(?:\s\S+:|$)/i;
const FOOTNOTE_MARK = /\(\s?(?:\*{1,3}|\d|[a-z])\s?\)|\*+|[¹²³]/g;
/** No specific allowance is this low in a year, so such an amount is monthly or misread. */
export const MIN_YEARLY_ALLOWANCE_EUR = 1500;

export function withoutFootnoteMarks(text: string): string {
  return collapseSpace(text.replace(FOOTNOTE_MARK, " "));
}

/** True for an empty cell, or one that only has a dash. */
export function isBlank(text: string): boolean {
  return !/[\p{L}\d]/u.test(text);
}

export function codesIn(text: string): string[] {
  return distinct((text.match(CODE) ?? []).map((digits) => tidyPostCode(digits.replaceAll(".", ""))));
}

/** The amounts with cents in a text, in euros. */
export function amountsIn(text: string): number[] {
  return (text.match(AMOUNT) ?? []).flatMap(
    (amount) => parseDecimal(amount.replace(/[., ](?=\d{3})/, "").replace(/['’´]/, ",")) ?? [],
  );
}

/** True for a cell that a header cannot have: a bare number, a code, an amount or a numbered group. */
export function holdsFigure(text: string): boolean {
  return /\d/.test(text) && (!/\p{L}{2}|[ºª€]/u.test(text) || /\d{5}|\d,\d\d|^EX/.test(text));
}

/** The level in "22", "N22", "Nivel 22", or a cell shared with other figures. */
export const readLevel = cached((text): number | null => {
  const rest = withoutFootnoteMarks(text)
    .replace(AMOUNT, " ")
    .replace(GROUP, " ")
    .replace(/\b(nivel|nv|n\.? ?c\.? ?d|c\.? ?d|n|euros?)(?=\d|\b)|[€./:–—-]/gi, " ");
  const level = onlyOne(distinct(rest.trim().split(/ +/))) ?? "";
  return /^\d\d?$/.test(level) && +level >= 1 && +level <= MAX_LEVEL ? +level : null;
});

/** The yearly amount in cents. `label` is the column's, which may say that its amounts are monthly. */
export function readAllowance(text: string, label = ""): number | null {
  const payments = /\b(mes|mensual(es)?)\b/i.test(`${label} ${text}`) ? PAYMENTS_PER_YEAR : 1;
  const bare = BARE_AMOUNT.exec(text)?.[1]?.replace(/\D/g, "");
  // A narrow column breaks an amount at any figure.
  const unbroken = /^[\d., ]+€?$/.test(text) && !/^\d\d \d+\./.test(text) ? text.replaceAll(" ", "") : text;
  const yearly = (onlyOne(distinct(amountsIn(unbroken))) ?? Number(bare)) * payments;
  return yearly >= MIN_YEARLY_ALLOWANCE_EUR && yearly <= MAX_YEARLY_ALLOWANCE_EUR ? toCents(yearly) : null;
}

/** The groups in "A2/C1", "Subgrupos A1 y A2" or "C1 C2 AE EX11". */
export const readGroups = cached((text): Group[] | null => {
  const bare = withoutFootnoteMarks(LABELLED_GROUPS.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(OTHER_ASSIGNMENT, "")
    .replace(/\b(SUB)?GRUPOS?\b|\b(GR|SB)\b|[:()]/g, "");
  const groups = parseGroups(bare);
  // A post's groups are neighbours, so in "A1/C1" the first is the code of an administration.
  const skipsA2 = groups?.includes("A1") && groups.length > 1 && !groups.includes("A2");
  return skipsA2 ? null : groups;
});

/** The groups that a sentence names. */
export function groupsIn(text: string): Group[] | null {
  return parseGroups((text.match(GROUP) ?? []).join(" "));
}

/** The codes of the administrations whose staff may apply. "A1" and "A2" are two of them, and are also groups. */
export function namesAdministration(text: string): boolean {
  return /\bA[ACEM3-9]\b/.test(text);
}

/** The order numbers in "7", "7.", "3 y 4" or "12-15". */
export function readOrders(text: string): number[] {
  if (/^\d{0,4}$/.test(text)) return text ? [Number(text)] : [];
  const bare = withoutFootnoteMarks(text).replace(/^n[.úºomer° ]{1,6}/i, "");
  if (!/^\d{1,4}(?!\d|[.,]\d{2,3}\b(?!,))/.test(bare)) return [];
  const [, from, to] = /^(\d{1,4}) ?(?:[-–]|al?) ?(\d{1,4})\.?$/.exec(bare)?.map(Number) ?? [];
  if (from && to && to > from && to - from < 100)
    return Array.from({ length: to - from + 1 }, (_, at) => from + at);
  return (bare.match(/(?<![.\d])\d{1,4}\b/g) ?? []).map(Number);
}

/** Null for an empty cell, or one that says the post went unfilled. What follows a registry number is dropped. */
export function readPerson(text: string): string | null {
  if (!text) return null;
  const name = tidyPersonName(
    text
      .slice(0, 200)
      .replace(/^[\d*\s.-]*(?:[A-Z]?\d+[A-Z]?\s)?/, "")
      .replace(/[.,;]? \(?(?:N\.? ?R\.? ?P\b|D\.?N\.?I\b|NIF\b|\S*[\d*]).*$/, "")
      .replace(/,? con$/, ""),
  );
  const unfilled = /\b(desiert[oa]|vacante|sin adjudicar|no adjudicad[oa]|anulad[oa])\b/.test(phraseOf(name));
  return name.includes(" ") && !unfilled ? name : null;
}

export function readLocality(text: string): string | null {
  return isBlank(text) ? null : withoutFootnoteMarks(text.slice(0, 200)).replace(/[. ]+$/, "");
}
