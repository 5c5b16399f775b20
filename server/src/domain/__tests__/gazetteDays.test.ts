import { shiftDay } from "@destinos/core";
import fc from "fast-check";
import { holesIn, isSunday } from "../gazetteDays.ts";

const issue = (day, firstIssue, lastIssue = firstIssue) => ({ day, hasIssue: true, firstIssue, lastIssue });
const empty = (day) => ({ day, hasIssue: false, firstIssue: null, lastIssue: null });

test.each([
  ["a Sunday", [issue("2024-02-17", 42, 43), empty("2024-02-18"), issue("2024-02-19", 44)]],
  [
    "a weekday that the numbers pass over",
    [issue("2024-03-28", 77), empty("2024-03-29"), issue("2024-03-30", 78)],
  ],
  [
    "the new year",
    [issue("2023-12-30", 313), empty("2023-12-31"), empty("2024-01-01"), issue("2024-01-02", 1)],
  ],
  ["today, before the issue is out", [issue("2024-06-03", 134), empty("2024-06-04")]],
  ["days of different years that were read alone", [issue("2020-11-16", 301), issue("2024-02-19", 44)]],
])("%s is no hole", (_, days) => expect(holesIn(days, "2024-06-04")).toEqual([]));

test("a lost extraordinary issue of a Sunday shows in the numbers", () =>
  expect(
    holesIn([issue("2026-07-25", 180), empty("2026-07-26"), issue("2026-07-27", 182)], "2026-08-01"),
  ).toEqual([{ from: "2026-07-25", to: "2026-07-27", issues: [181, 181] }]));

test("whichever days are lost, across a new year too, each lies in a hole", () => {
  const numbers = { 2023: 290, 2024: 0 };
  const published = Array.from({ length: 60 }, (_, n) => shiftDay("2023-12-05", n)).map((day) =>
    isSunday(day) ? empty(day) : issue(day, ++numbers[day.slice(0, 4)]),
  );
  fc.assert(
    fc.property(fc.subarray(published.filter(({ hasIssue }) => hasIssue)), (lost) => {
      const holes = holesIn(
        published.map((asked) => (lost.includes(asked) ? empty(asked.day) : asked)),
        "2024-06-01",
      );
      expect(lost.filter(({ day }) => !holes.some(({ from, to }) => from <= day && day <= to))).toEqual([]);
      expect(holes.length).toBeLessThanOrEqual(lost.length);
    }),
    { seed: 8 },
  );
});
