import { compareText, shiftDay, type Holder } from "@destinos/core";
import type { AddedHolder } from "../facts.ts";
import { stableId } from "../ids.ts";
import { isSamePerson } from "../names.ts";

export interface Movement {
  /** The id of the holder that it gives. */
  id: string;
  postingId: string;
  type: "appointed" | "dismissed";
  name: string | null;
  on: string;
  /** The gazette item's id, or null for the operator's word. */
  sourceResolutionId: string | null;
}

/** A dismissal may be published this long after the successor's appointment. */
const HANDOVER_DAYS = 120;

export function gazetteItemId(gazetteRef: string): string {
  return stableId("gazette", gazetteRef);
}

export function movementsOfAdded({ fromDate, toDate, ...holder }: AddedHolder): Movement[] {
  const start: Movement = { ...holder, type: "appointed", on: fromDate, sourceResolutionId: null };
  return toDate ? [start, { ...start, type: "dismissed", on: toDate }] : [start];
}

/** A post's holders, oldest first. An erased person still ends the term before, and is then left out. */
export function holdersOf(postingId: string, movements: readonly Movement[]): Holder[] {
  const terms: (Omit<Holder, "displayName"> & { name: string | null })[] = [];
  const inOrder = [...movements].sort(
    (a, b) => compareText(a.on, b.on) || +(a.type === "appointed") - +(b.type === "appointed"),
  );

  for (const { id, type, name, on, sourceResolutionId } of inOrder) {
    const term = { id, postingId, name, sourceResolutionId };
    const open = terms.find((other) => other.toDate === null);
    const stays = open && isSamePerson(open.name, name);
    if (type === "appointed") {
      if (stays) continue;
      if (open) open.toDate = on;
      terms.push({ ...term, fromDate: on, toDate: null });
    } else if (stays) open.toDate = on;
    else if (sourceResolutionId) {
      // A decree dismisses someone who is not the known holder. The operator's word ends only its own term.
      const succeeded = open?.fromDate && open.fromDate >= shiftDay(on, -HANDOVER_DAYS);
      if (open && !succeeded) open.toDate = on;
      if (!terms.some((other) => isSamePerson(other.name, name)))
        terms.push({ ...term, fromDate: null, toDate: on });
    }
  }
  return terms.flatMap(({ name, ...term }) => (name === null ? [] : [{ ...term, displayName: name }]));
}

/** The current holder, then the others by the end of their terms. */
export function newestHolderFirst(a: Holder, b: Holder): number {
  return (
    compareText(b.toDate ?? "9999", a.toDate ?? "9999") || compareText(a.fromDate ?? "", b.fromDate ?? "")
  );
}
