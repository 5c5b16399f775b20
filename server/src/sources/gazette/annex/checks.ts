// A reading is compared with the document, so that a post is never lost or misread in silence.
import { distinct } from "@destinos/core";
import { isDeepStrictEqual } from "node:util";
import { isAnnexTitle, isGrid, isText, textOf, type Block } from "../layout.ts";
import type { Annex, Draft, NamedRow } from "./draft.ts";
import { amountsIn, codesIn, MIN_YEARLY_ALLOWANCE_EUR, readLevel, readOrders } from "./values.ts";

/** A call lists all its posts, and an award only some. An excerpt, in a correction, may give only their names. */
export type AnnexKind = "call" | "award" | "excerpt";

const FIGURES = ["level", "groups", "yearlyAllowanceCents"] as const;
const MONTHLY_NOTE = /^(\(?(\*+|\d\))|nota)[^.]{0,60}\b(importes?|cuantías?|específico|euros) mensual/i;
const isKnown = (value: unknown): boolean => (Array.isArray(value) ? value.length > 0 : value !== null);

/** True for the cells of a row with a level beside an amount or a code. */
export function looksLikePost(texts: string[]): boolean {
  const hasLevel = texts.some((text) => text.length < 10 && (readLevel(text) ?? 0) >= 10);
  return (
    hasLevel &&
    texts.some(
      (text) =>
        codesIn(text).length > 0 || amountsIn(text).some((euros) => euros >= MIN_YEARLY_ALLOWANCE_EUR),
    )
  );
}

/** Whether a row with no code only points back at the post of the same order number, by saying less about it. */
function recalls(row: NamedRow, first: NamedRow): boolean {
  const lacksAllowance = row.yearlyAllowanceCents === null && first.yearlyAllowanceCents !== null;
  return !row.postCode && (row.level === null || (lacksAllowance && row.postName === first.postName));
}

/** A later annex may list the posts again, with their merits. Each post keeps one row. */
export function withoutRepeats({ rows, problems }: Annex): Annex {
  const firsts = new Map<string, NamedRow>();
  const conflicts: string[] = [];
  const kept = rows.filter((row) => {
    const sameOrder = firsts.get(`order ${row.order}`);
    const first = sameOrder && recalls(row, sameOrder) ? sameOrder : firsts.get(`code ${row.postCode}`);
    if (!first) {
      if (row.postCode) firsts.set(`code ${row.postCode}`, row);
      if (row.order) firsts.set(`order ${row.order}`, row);
      return true;
    }
    const differs = (field: keyof NamedRow): boolean =>
      isKnown(first[field]) && isKnown(row[field]) && !isDeepStrictEqual(first[field], row[field]);
    if ([...FIGURES, "order" as const, "person" as const].some(differs)) {
      conflicts.push(`post ${row.postCode ?? row.order} is listed twice, with different details`);
      return true;
    }
    Object.assign(
      first,
      Object.fromEntries(Object.entries(row).filter(([field]) => !isKnown(first[field as keyof NamedRow]))),
    );
    return false;
  });
  return { rows: kept, problems: [...problems, ...conflicts] };
}

function listed(numbers: (string | number)[]): string {
  return numbers.slice(0, 5).join(", ") + (numbers.length > 5 ? ` and ${numbers.length - 5} more` : "");
}

function missingOrders(drafts: Draft[]): number[] {
  const orders = new Set(drafts.flatMap(({ fields }) => readOrders(textOf(fields.order))));
  const highest = [...orders].reduce((a, b) => Math.max(a, b), 0);
  return Array.from({ length: highest }, (_, at) => at + 1).filter((order) => !orders.has(order));
}

/** The texts of the annexes, which follow the bases. */
function annexTexts(blocks: readonly Block[]): string[] {
  const start = blocks.findIndex((block) => isAnnexTitle(block) || isGrid(block));
  return blocks
    .slice(Math.max(start, 0))
    .flatMap((block) =>
      isGrid(block) ? distinct(block.flat()).flatMap((cell) => cell.paragraphs) : isText(block) ? block : [],
    );
}

/** Figures that the annexes print and no row has. Those among duties and merits do not count. */
function strayFigures(rows: NamedRow[], drafts: Draft[], blocks: readonly Block[]): string[] {
  const described = new Set(
    drafts.flatMap(({ fields }) =>
      [fields.duties, fields.merits, fields.other].flatMap((texts) => texts ?? []),
    ),
  );
  const texts = annexTexts(blocks).filter(
    (paragraph) => !(described.has(paragraph) && /\p{L}{4}/u.test(paragraph)),
  );
  const text = texts.filter((paragraph) => /\d{3}/.test(paragraph)).join(" | ");
  const known = new Set(rows.map((row) => row.postCode));
  const codes = codesIn(text).filter((code) => code.length > 5 && !known.has(code));
  const read = new Set(drafts.flatMap(({ fields }) => amountsIn(textOf(fields.allowance))));
  const amounts = distinct(amountsIn(text)).filter(
    (euros) => euros >= MIN_YEARLY_ALLOWANCE_EUR && !read.has(euros),
  );
  const lacksGroups =
    rows.every(({ groups }) => groups.length === 0) && texts.some((text) => /\b(A1|A2|C1|C2)/.test(text));
  const isNotedMonthly =
    texts.some((note) => MONTHLY_NOTE.test(note)) &&
    !drafts.some(({ allowanceLabel }) => /mensual/i.test(allowanceLabel));
  return [
    ...(isNotedMonthly ? ["a note says that the amounts are monthly"] : []),
    ...(lacksGroups ? ["the annex names groups that are in no row"] : []),
    ...(codes.length > 0 ? [`the annex has post codes that are in no row: ${listed(codes)}`] : []),
    ...(amounts.length > 0 ? [`the annex has amounts that are in no row: ${listed(amounts)}`] : []),
  ];
}

export function problemsOf(
  rows: NamedRow[],
  drafts: Draft[],
  blocks: readonly Block[],
  kind: AnnexKind,
): string[] {
  const problems: string[] = [];
  const without = (has: (row: NamedRow) => unknown): (string | number)[] =>
    rows.flatMap((row, at) => (has(row) ? [] : (row.order ?? at + 1)));
  const noLevel = without((row) => row.level);
  if (noLevel.length > 0 && kind !== "excerpt") problems.push(`no level was read in row ${listed(noLevel)}`);
  // An award also prints the figures of the post that the awardee leaves, and numbers that may be personal.
  if (kind !== "call") return problems;

  const gaps = missingOrders(drafts);
  if (gaps.length > 0) problems.push(`order number ${listed(gaps)} is missing`);
  return rows.length > 0 ? [...problems, ...strayFigures(rows, drafts, blocks)] : problems;
}
