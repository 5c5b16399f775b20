// The gazette answers 404 both for a day with no issue and for a day that it has lost. These rules tell them apart.
import { compareText, groupBy, yearOf } from "@destinos/core";

/** A day whose summary has been asked for. */
export interface AskedDay {
  day: string;
  hasIssue: boolean;
  firstIssue: number | null;
  lastIssue: number | null;
}

/** Days, `from` and `to` included, that should have issues which we lack. */
export interface Hole {
  from: string;
  to: string;
  /** The first and last number that are missing, where the issues on both sides tell. */
  issues: [number, number] | null;
}

/** There is an issue from Monday to Saturday, holidays included, and seldom on a Sunday. */
export function isSunday(day: string): boolean {
  return new Date(day).getUTCDay() === 0;
}

function holeBetween(before: AskedDay | null, emptyDays: string[], after: AskedDay | null): Hole | null {
  if (after?.firstIssue === 1) return null;
  if (before?.lastIssue && after?.firstIssue) {
    const issues: [number, number] = [before.lastIssue + 1, after.firstIssue - 1];
    return issues[0] > issues[1] ? null : { from: before.day, to: after.day, issues };
  }
  const [from, to] = [emptyDays[0], emptyDays.at(-1)];
  return from && to && !emptyDays.every(isSunday) ? { from, to, issues: null } : null;
}

function holesInYear(days: AskedDay[]): Hole[] {
  const holes: (Hole | null)[] = [];
  let before: AskedDay | null = null;
  let emptyDays: string[] = [];
  for (const asked of days) {
    if (asked.hasIssue) {
      holes.push(holeBetween(before, emptyDays, asked));
      before = asked;
      emptyDays = [];
    } else emptyDays.push(asked.day);
  }
  holes.push(holeBetween(before, emptyDays, null));
  return holes.filter((hole) => hole !== null);
}

/** Oldest first. Issues are numbered from 1 each year. Today's may simply not be out yet. */
export function holesIn(days: AskedDay[], today: string): Hole[] {
  const answered = days
    .filter(({ day, hasIssue }) => hasIssue || day < today)
    .sort((a, b) => compareText(a.day, b.day));
  return [...groupBy(answered, ({ day }) => yearOf(day)).values()].flatMap(holesInYear);
}

export function describeHole({ from, to, issues }: Hole): string {
  if (!issues) return from === to ? `no issue on ${from}` : `no issue from ${from} to ${to}`;
  const [first, last] = issues;
  const missing = first === last ? `issue ${first} is` : `issues ${first} to ${last} are`;
  return `${missing} missing, between ${from} and ${to}`;
}
