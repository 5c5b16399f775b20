// Calendar days, written YYYY-MM-DD. Deadlines and daily limits go by the day in Madrid.

export const MADRID = "Europe/Madrid";
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

// Time zone libraries need parts of Intl that Hermes lacks. This much works on phones too.
const madridDate = new Intl.DateTimeFormat("en-US", {
  timeZone: MADRID,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

export function madridDay(now: Date): string {
  const [month, day, year] = madridDate.format(now).split("/");
  return `${year}-${month}-${day}`;
}

export function startOfMadridDay(day: string): Date {
  // Madrid is two hours ahead of UTC in summer, and one in winter.
  const inSummer = new Date(Date.parse(day) - 2 * HOUR_MS);
  return madridDay(inSummer) === day ? inSummer : new Date(Date.parse(day) - HOUR_MS);
}

export function nextMadridMidnight(now: Date): Date {
  return startOfMadridDay(shiftDay(madridDay(now), 1));
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` comes first. */
export function daysFromTo(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function yearOf(day: string): number {
  return Number(day.slice(0, 4));
}
