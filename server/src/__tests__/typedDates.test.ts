import { foldInPlace } from "@destinos/core";
import { readDates } from "../domain/typedDates.ts";

// A Wednesday.
const read = (text) => readDates(foldInPlace(text), "2027-01-13");

test.each([
  ["marzo de 2024", "2024-03-01", "2024-03-31"],
  ["in February 2024", "2024-02-01", "2024-02-29"],
  ["en mayo", "2026-05-01", "2026-05-31"],
  ["3 de marzo de 2024", "2024-03-03", "2024-03-03"],
  ["March 3rd, 2024", "2024-03-03", "2024-03-03"],
  ["05/03/2024", "2024-03-05", "2024-03-05"],
  ["2024-03-05", "2024-03-05", "2024-03-05"],
  ["publicadas hoy", "2027-01-13", "2027-01-13"],
  ["ayer", "2027-01-12", "2027-01-12"],
  ["esta semana", "2027-01-11", "2027-01-17"],
  ["este mes", "2027-01-01", "2027-01-31"],
  ["del mes pasado", "2026-12-01", "2026-12-31"],
  ["last year", "2026-01-01", "2026-12-31"],
  ["en los últimos tres meses", "2026-10-13", "2027-01-13"],
  ["en el último año", "2026-01-13", "2027-01-13"],
  ["desde 2024", "2024-01-01", undefined],
  ["después de junio de 2025", "2025-07-01", undefined],
  ["antes de 2024", undefined, "2023-12-31"],
  ["entre 2022 y 2024", "2022-01-01", "2024-12-31"],
  ["de marzo a mayo de 2024", "2024-03-01", "2024-05-31"],
])("%j is from %s to %s", (text, min, max) => {
  const criterion = { type: "published", anyOf: [{ min, max }] };
  expect(read(`ceses ${text}`)).toEqual([{ criterion, start: 6, end: 6 + text.length }]);
});

test.each([
  ["cierran en febrero", "2027-02-01", "2027-02-28"],
  ["cierra la semana que viene", "2027-01-18", "2027-01-24"],
  ["closing before 1 February", "2027-01-13", "2027-01-31"],
])("%j is a closing date from %s to %s", (text, min, max) => {
  expect(read(text).map(({ criterion }) => criterion)).toEqual([{ type: "closes", anyOf: [{ min, max }] }]);
});

test.each(["don Julio Gil", "may I apply", "276/2024", "31/02/2024", "lima"])("%j has no date", (text) =>
  expect(read(text)).toEqual([]),
);
