// A thread is a call with its corrections, results and annulments.
import { compareText, groupBy, onlyOne, remembered, shiftDay } from "@destinos/core";
import type { AnnexRow, ClosingDate, HolderMention } from "../gazetteFacts.ts";
import type { ItemFacts } from "../itemFacts.ts";
import { ministryOf } from "../ministries.ts";

export interface StoredItem extends ItemFacts {
  /** An item with no post abroad that was signed on the same day as a listed one. A title that cites the day may mean either. */
  isUnlistedTwin?: true;
  title: string;
  unreadReason: string | null;
  ingestedAt: Date;
}

/** An item as it stands today. Corrections change these fields, and leave `document` as it was published. */
export interface Item extends StoredItem {
  ministry: string;
  rows: AnnexRow[];
  mentions: HolderMention[];
  closingDates: ClosingDate[];
  deadlineText: string | null;
  /** The call that it corrects, annuls or resolves. */
  call: Item | undefined;
  annulled: boolean;
  /** Its rows that a later item took back. */
  withdrawn: AnnexRow[];
  /** For a correction or annulment, the rows of earlier items that it changed. */
  touched: AnnexRow[];
}

export function isAmendment({ nature }: Pick<ItemFacts, "nature">): boolean {
  return nature === "correction" || nature === "annulment";
}

function oldestFirst(a: ItemFacts, b: ItemFacts): number {
  return (
    compareText(a.publishedOn, b.publishedOn) ||
    a.gazetteRef.length - b.gazetteRef.length ||
    compareText(a.gazetteRef, b.gazetteRef)
  );
}

/** Oldest first, and ready to be amended. */
export function itemsOf(stored: readonly StoredItem[]): Item[] {
  const ministries = new Map<string, string>();
  return stored.toSorted(oldestFirst).map((item) => ({
    ...item,
    ministry: remembered(ministries, item.department, () => ministryOf(item.department)),
    rows: item.document?.rows.map((row) => ({ ...row })) ?? [],
    closingDates: item.document?.closingDates ?? [],
    deadlineText: item.document?.deadlineText ?? null,
    call: undefined,
    annulled: false,
    withdrawn: [],
    touched: [],
  }));
}

/** Every post code that an item quotes. */
export function codesOf({ rows, document }: Pick<Item, "rows" | "document">): string[] {
  const references = [...rows, ...(document?.changes ?? []), ...(document?.withdrawn ?? [])];
  return [...references.flatMap(({ postCode }) => postCode ?? []), ...(document?.mentionedCodes ?? [])];
}

type WithProcedure = Pick<ItemFacts, "procedure" | "concursoType">;

/** What a title leaves unsaid agrees with anything. */
export function haveOneProcedure(a: WithProcedure, b: WithProcedure): boolean {
  const agree = (first: string | null, second: string | null): boolean =>
    !first || !second || first === second;
  return agree(a.procedure, b.procedure) && agree(a.concursoType, b.concursoType);
}

function sharingACode(item: Item, others: readonly Item[]): Item[] {
  const codes = new Set(codesOf(item));
  return others.filter((other) => codesOf(other).some((code) => codes.has(code)));
}

/** The candidates that fit an item's procedure. Where several do, those that share a post code with it. */
export function fitting(item: Item, candidates: readonly Item[]): Item[] {
  const alike = candidates.filter(
    (other) =>
      other.publishedOn <= item.publishedOn &&
      !(other.isUnlistedTwin && item.rows.length > 0) &&
      haveOneProcedure(item, other),
  );
  const byCode = alike.length > 1 ? sharingACode(item, alike) : [];
  const narrowed = byCode.length > 0 ? byCode : alike;
  // A ministry's posts may pass to another between a call and its result. Only a shared code shows that.
  const own = narrowed.filter((other) => other.ministry === item.ministry);
  return own.length > 0 ? own : sharingACode(item, narrowed);
}

/** A title that cites no date is matched by post codes with the calls of this many days before it. */
const UNDATED_REACH_DAYS = 365;

/** Ties each item to its call: by the date and procedure that its title cites, then by post codes. */
export function tieToCalls(items: readonly Item[]): void {
  const calls = items.filter((item) => item.nature === "call");
  const bySignature = groupBy(calls, (call) => call.signedOn);
  const byCode = new Map<string, Set<Item>>();
  for (const call of calls)
    for (const code of codesOf(call)) remembered(byCode, code, () => new Set()).add(call);

  const withItsPosts = (item: Item): Item[] => {
    const since = shiftDay(item.publishedOn, -UNDATED_REACH_DAYS);
    const found = new Set(codesOf(item).flatMap((code) => [...(byCode.get(code) ?? [])]));
    return [...found].filter((call) => call.publishedOn >= since);
  };
  for (const item of items) {
    if (item.nature === "call" || item.office) continue;
    const candidates = item.callSignedOn ? (bySignature.get(item.callSignedOn) ?? []) : withItsPosts(item);
    item.call = onlyOne(fitting(item, candidates));
  }
}
