import { roundCents } from "../money.ts";
import type { LabelledEstimate } from "./postingPay.ts";

/** Posts can be ranked only when all of each one's pay is known. */
export function canBeRanked(estimates: readonly (LabelledEstimate | null)[]): boolean {
  return estimates.every((labelled) => labelled && !labelled.beforeIndemnity && !labelled.withoutAllowance);
}

/** The index of the post that pays more than every other. Null where none does, or they cannot be ranked. */
export function placeOfHighest(estimates: readonly (LabelledEstimate | null)[]): number | null {
  if (estimates.length < 2 || !canBeRanked(estimates)) return null;
  const nets = estimates.map((labelled) => labelled?.estimate.net ?? 0);
  const most = Math.max(...nets);
  return nets.indexOf(most) === nets.lastIndexOf(most) ? nets.indexOf(most) : null;
}

/** What would buy as much in Madrid as this net does in a city with this cost of living (Madrid = 100). */
export function netAtMadridPrices(cents: number, costOfLiving: number): number {
  return roundCents((cents * 100) / costOfLiving);
}
