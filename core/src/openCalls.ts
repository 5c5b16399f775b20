// What is open on a given day. The server and the phone both work it out from the closing days,
// so it turns over at midnight with no new data. `today` is the day in Madrid.
import type { Catalogue } from "./api/catalogue.ts";
import type { GazetteItem } from "./api/gazette.ts";
import type { Posting } from "./api/postings.ts";

type Dated = Pick<GazetteItem, "closingDates">;

/** The next day on which a call for this posting closes, or null where none is open. */
export function openUntil(posting: Pick<Posting, "closingDays">, today: string): string | null {
  return posting.closingDays.find((day) => day >= today) ?? null;
}

/** The next closing day to come, or else the last one. Null where no deadline is known. */
export function closesOn({ closingDates }: Dated, today: string): string | null {
  return (closingDates.find(({ day }) => day >= today) ?? closingDates.at(-1))?.day ?? null;
}

/** A call is open through its last closing day, unless it was annulled. */
export function isOpenCall(item: Dated & Pick<GazetteItem, "annulled">, today: string): boolean {
  return !item.annulled && item.closingDates.some(({ day }) => day >= today);
}

export type CallState = "open" | "closed" | "resolved" | "annulled";

/** Null for an item that is no call, and for a call of which neither a deadline nor a result is known. */
export function callState(
  item: Dated & Pick<GazetteItem, "annulled" | "resolved">,
  today: string,
): CallState | null {
  if (item.annulled) return "annulled";
  if (isOpenCall(item, today)) return "open";
  if (item.resolved) return "resolved";
  return item.closingDates.length > 0 ? "closed" : null;
}

/** When the last call closed. A catalogue kept offline is brought up to `today` by its postings. */
export function lastClosedOn(
  catalogue: Pick<Catalogue, "lastClosedOn" | "postings">,
  today: string,
): string | null {
  const lastDays = catalogue.postings.map((posting) => posting.closingDays.at(-1));
  const past = [catalogue.lastClosedOn, ...lastDays].filter((day) => day && day < today);
  return past.sort().at(-1) ?? null;
}
