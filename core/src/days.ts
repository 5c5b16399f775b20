// Calendar days, written YYYY-MM-DD. Deadlines and daily limits go by the day in Madrid.

export const MADRID = "Europe/Madrid";
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

let madridDate: Intl.DateTimeFormat | undefined;

export function madridDay(now: Date): string {
  // Madrid is one or two hours ahead of UTC, and which it is decides the day only from 22:00 to 23:00 UTC.
  // Loading the zone's rules is slow, so it is left for that hour.
  if (now.getUTCHours() !== 22) return new Date(now.getTime() + HOUR_MS).toISOString().slice(0, 10);

  // Time zone libraries need parts of Intl that Hermes lacks. This much works on phones too.
  madridDate ??= new Intl.DateTimeFormat("en-US", {
    timeZone: MADRID,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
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
