import { distinct, groupBy, phraseOf } from "@destinos/core";
import type { AnnexRow } from "../../domain/gazetteFacts.ts";
import type { ItemFacts } from "../../domain/itemFacts.ts";
import { titleCase } from "../../domain/names.ts";
import { cached } from "./annex/cached.ts";

const LISTED_POSTS = 12;
const DECREE_WORDS: Partial<Record<ItemFacts["nature"], string>> = {
  appointment: "Designación",
  dismissal: "Cese",
  correction: "Corrección",
  annulment: "Anulación",
};

const phraseOfPlace = cached(phraseOf);
const nameOfPlace = cached(titleCase);

function placeOf({ unit, locality }: AnnexRow): string {
  const repeats = unit && locality && phraseOfPlace(unit).includes(phraseOfPlace(locality));
  return [unit, repeats ? null : locality].flatMap((text) => (text ? nameOfPlace(text) : [])).join(", ");
}

/** An item's posts, places and deadline sentence, in the gazette's language. It never names a person. */
export function summaryOf(
  { nature, office, deadlineText }: Pick<ItemFacts, "nature" | "office"> & { deadlineText: string | null },
  rows: readonly AnnexRow[],
): string {
  if (office) return `${DECREE_WORDS[nature]}: ${office}.`;
  const lines = [...groupBy(rows.slice(0, LISTED_POSTS), placeOf)].map(([place, posts]) => {
    const names = posts
      .map(({ postName, level }) => (level ? `${postName} (nivel ${level})` : postName))
      .join("; ");
    return place ? `${place}: ${names}.` : `${names}.`;
  });
  if (rows.length > LISTED_POSTS) lines.push(`Y ${rows.length - LISTED_POSTS} más.`);
  return [...lines, deadlineText].filter(Boolean).join("\n");
}

/** The posts of an annex, for the search index. */
export function annexWords(rows: readonly AnnexRow[]): string {
  return distinct(rows.flatMap((row) => [row.unit, row.locality, row.postName, row.postCode])).join(" ");
}
