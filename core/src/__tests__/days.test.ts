import { madridDay } from "../days.ts";

test("the day in Madrid agrees with the system's time zone rules, at every half hour of a year", () => {
  const reference = new Intl.DateTimeFormat("sv-SE", { timeZone: "Europe/Madrid" });
  const instants = Array.from(
    { length: 366 * 48 },
    (_, step) => new Date(Date.UTC(2027, 0, 1, 0, step * 30)),
  );
  expect(instants.filter((now) => madridDay(now) !== reference.format(now))).toEqual([]);
});
