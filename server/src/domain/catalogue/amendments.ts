// Applies corrections and annulments to the items that they cite. One that could mean several things changes nothing.
import { distinct, fold, groupBy, onlyOne, phraseOf } from "@destinos/core";
import { isDeepStrictEqual } from "node:util";
import { isForSomePosts, lastDayOf, termIn } from "../deadlines.ts";
import type { AnnexRow, ClosingDate, FigureChange, HolderMention, RowReference } from "../gazetteFacts.ts";
import { isSamePerson } from "../names.ts";
import { fitting, isAmendment, type Item } from "./threads.ts";

/** Something that a person has to look at. */
export interface Problem {
  gazetteRef: string;
  text: string;
}

/** A row of a cited item. */
interface Target {
  item: Item;
  row: AnnexRow;
}

/** The rows that one part of an amendment changed, or null if it did not identify what it changes. */
type Outcome = AnnexRow[] | null;

function targetsIn(cited: readonly Item[]): Target[] {
  return cited.flatMap((item) => item.rows.map((row) => ({ item, row })));
}

/** An annex with no codes is referred to by its order numbers. */
function refersTo({ postCode, order }: RowReference, row: AnnexRow): boolean {
  return postCode && row.postCode ? postCode === row.postCode : order !== null && order === row.order;
}

function holdsOldValue({ field, was }: FigureChange, row: AnnexRow): boolean {
  const value = row[field];
  if (typeof value !== "string" || typeof was !== "string" || field === "postCode")
    return isDeepStrictEqual(value, was);
  return ` ${phraseOf(value)} `.includes(` ${phraseOf(was)} `);
}

/** Puts the new words in place of the old ones, or gives undefined where the text lacks them. */
function reworded(text: string | null, was: string, now: string): string | undefined {
  const at = was ? fold(text ?? "").indexOf(fold(was)) : -1;
  return text && at >= 0 ? text.slice(0, at) + now + text.slice(at + was.length) : undefined;
}

/** A row names its place twice, in its unit and its locality. A correction of one must not contradict the other. */
function moveRow(row: AnnexRow, field: "unit" | "locality", was: string, now: string): void {
  const { unit, locality, headings } = row;
  if (field === "locality") {
    row.locality = now;
    row.unit = reworded(unit, locality ?? "", now) ?? unit;
  } else {
    row.unit = reworded(unit, was, now) ?? now;
    if (locality && fold(unit ?? "").includes(fold(locality)) && !fold(row.unit).includes(fold(locality)))
      row.locality = null;
  }
  const outer = headings.slice(0, Math.max(0, headings.indexOf(unit ?? "")));
  if (row.unit && row.unit !== unit) row.headings = [...outer, row.unit];
}

function changeField(change: FigureChange, cited: readonly Item[]): Outcome {
  const isReferred = change.postCode !== null || change.order !== null;
  const referred = targetsIn(cited).filter(({ row }) => !isReferred || refersTo(change, row));
  const holding = referred.filter(({ row }) => holdsOldValue(change, row));
  // An award also prints the figures of the person's previous post, so there the old value has to match.
  const targets =
    holding.length > 0 || !isReferred ? holding : referred.filter(({ item }) => item.kind === "call");
  const isOneHeading =
    change.field === "unit" &&
    distinct(targets.map(({ item, row }) => item.gazetteRef + row.unit)).length === 1;
  if (targets.length !== 1 && !isOneHeading) return null;

  for (const { row } of targets) {
    const { field, was, now } = change;
    if (field === "unit" || field === "locality") moveRow(row, field, `${was ?? ""}`, `${now ?? ""}`);
    else Object.assign(row, { [field]: now });
  }
  return targets.map(({ row }) => row);
}

function withdraw(reference: RowReference, cited: readonly Item[]): Outcome {
  const target = onlyOne(targetsIn(cited).filter(({ row }) => refersTo(reference, row)));
  target?.item.withdrawn.push(target.row);
  return target ? [target.row] : null;
}

/** An annulment that names no post annuls the whole item, unless it says that it is partial. */
function annul({ document, rows, title }: Item, cited: readonly Item[]): Outcome {
  const codes = [...(document?.mentionedCodes ?? []), ...rows.flatMap((row) => row.postCode ?? [])];
  if (codes.length > 0) {
    const named = codes.flatMap((postCode) => withdraw({ postCode, order: null }, cited) ?? []);
    return named.length > 0 ? named : null;
  }
  const isPartial = document?.partial || rows.length > 0 || /\b(anula|efecto|revoca),? parcial/i.test(title);
  const whole = isPartial ? undefined : onlyOne(cited);
  if (whole) whole.annulled = true;
  return whole?.rows ?? null;
}

function movesTerm({ closingDates, document }: Item): boolean {
  return closingDates.length > 0 || Boolean(document?.extension ?? document?.restartsTerm);
}

/** An amendment gives new dates, adds to the call's, or starts the call's own term again. */
function newDatesOf({ closingDates, document, publishedOn }: Item, call: Item): ClosingDate[] {
  if (closingDates.length > 0) return closingDates;
  const extension = document?.extension;
  if (extension) return call.closingDates.map((date) => ({ ...date, day: lastDayOf(extension, date.day) }));
  const term = termIn(call.document?.deadlineText ?? "");
  return term ? [{ day: lastDayOf(term, publishedOn), label: null }] : [];
}

function moveTerm(amendment: Item, call: Item | undefined): Outcome {
  const dates = call ? newDatesOf(amendment, call) : [];
  if (!call || dates.length === 0) return null;
  if (isForSomePosts(amendment.deadlineText)) {
    // The other posts close when they did, so the correction stands as a call for the posts that it names.
    amendment.closingDates = dates;
    amendment.call = undefined;
    return [];
  }
  call.closingDates = dates;
  call.deadlineText = amendment.deadlineText ?? call.deadlineText;
  // The call carries the dates, so that one call is not open twice.
  amendment.closingDates = [];
  return call.rows;
}

/** Mends a name in an award, or gives the post to another person. The amendment keeps only a new holder's mention. */
function changeHolder(mention: HolderMention, amendment: Item, cited: readonly Item[]): Outcome {
  const ownRow = amendment.rows[mention.rowIndex ?? -1];
  const awards = cited.flatMap((item) =>
    item.mentions.map((award) => ({ item, award, row: item.rows[award.rowIndex ?? -1] })),
  );
  const target = onlyOne(
    awards.filter(({ award, row }) =>
      ownRow ? row && refersTo(ownRow, row) : mention.replaces && isSamePerson(award.name, mention.replaces),
    ),
  );
  const isTakenBack = target?.row && target.item.withdrawn.includes(target.row);
  if (target && !isTakenBack) {
    target.item.mentions = target.item.mentions.map((award) =>
      award === target.award ? { ...award, name: mention.name } : award,
    );
  }
  // A table of annulled awards names the people who lose them.
  const isNewHolder = target
    ? isTakenBack && !isSamePerson(target.award.name, mention.name)
    : ownRow && amendment.nature === "correction";
  if (isNewHolder) amendment.mentions.push(mention);
  return target ? (target.row ? [target.row] : []) : isNewHolder ? [] : null;
}

/** A row that an amendment gives in a few words is at the place of the row that it refers to. */
function completeRows(amendment: Item, cited: readonly Item[]): void {
  for (const row of amendment.rows.filter(({ unit, locality }) => !unit && !locality)) {
    const original = onlyOne(targetsIn(cited).filter((target) => refersTo(row, target.row)))?.row;
    if (!original) continue;
    const { unit, headings, locality, postName, postCode } = original;
    Object.assign(row, { unit, headings, locality, postName, postCode: row.postCode ?? postCode });
  }
}

function apply(amendment: Item, cited: readonly Item[]): Outcome[] {
  const { document, mentions } = amendment;
  const withdrawn = document?.withdrawn ?? [];
  const outcomes = [
    ...withdrawn.map((reference) => withdraw(reference, cited)),
    ...(amendment.nature === "annulment" && withdrawn.length === 0 ? [annul(amendment, cited)] : []),
    ...(document?.changes ?? []).map((change) => changeField(change, cited)),
    ...(movesTerm(amendment) ? [moveTerm(amendment, amendment.call)] : []),
  ];
  amendment.mentions = [];
  if (amendment.nature === "correction" || amendment.rows.length > 0)
    outcomes.push(...mentions.map((mention) => changeHolder(mention, amendment, cited)));
  completeRows(amendment, cited);

  for (const item of cited)
    if (
      item.rows.length > 0 &&
      item.rows.every((row) => item.withdrawn.includes(row)) &&
      item.nature === "call"
    )
      item.annulled = true;
  return outcomes;
}

/** Changes the items in place, oldest amendment first, and reports the amendments that it could not apply. */
export function amend(items: readonly Item[]): Problem[] {
  const bySignature = groupBy(
    items.filter((item) => !isAmendment(item)),
    (item) => item.signedOn,
  );
  return items.filter(isAmendment).flatMap((amendment) => {
    const { gazetteRef, nature, document, citedOn, citedKind, kind, office, title } = amendment;
    const citesUnfilled = /\bdesiert[oa]s?\b/i.test(title) && !/\bresuelve\b/i.test(title);
    const signedThen = (citedOn ? (bySignature.get(citedOn) ?? []) : []).filter(
      (other) =>
        other.kind === (citedKind ?? kind) &&
        Boolean(other.office) === Boolean(office) &&
        (other.nature === "unfilled") === citesUnfilled,
    );
    const cited = fitting(amendment, signedThen);
    const only = onlyOne(cited);
    amendment.call ??= only?.nature === "call" ? only : only?.call;

    const outcomes = apply(amendment, cited);
    amendment.touched = outcomes.flatMap((rows) => rows ?? []);
    const saysNothing = document !== null && outcomes.length + amendment.rows.length === 0;
    return outcomes.includes(null) || saysNothing
      ? [{ gazetteRef, text: `this ${nature} does not identify what it changes` }]
      : [];
  });
}
