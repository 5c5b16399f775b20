import { postingSchema } from "@destinos/core";
import { fromColumns, toColumns } from "@/application/postingColumns";
import { CATALOGUE } from "./phone";

const postingsOf = (count) =>
  Array.from({ length: count }, (_, row) =>
    postingSchema.parse({
      ...CATALOGUE.postings[row % 3],
      id: `posting-${row}`,
      specificAllowanceEur: row % 7 ? 400 + row / 100 : null,
      closingDays: [new Date(Date.UTC(2020, 0, row + 1)).toISOString().slice(0, 10)],
    }),
  );

test("no postings come back as none", () => {
  expect(fromColumns(toColumns([]))).toEqual([]);
});

// A long column is checked by compiled code, and a short one is not.
describe.each([5, 1500])("%i postings", (count) => {
  const postings = postingsOf(count);

  test("come back as they were", () => {
    expect(fromColumns(toColumns(postings))).toEqual(postings);
  });

  test("take a field's default where its column is missing", () => {
    const { closingDays: _left, ...columns } = toColumns(postings);
    expect(fromColumns(columns)).toEqual(postings.map((posting) => ({ ...posting, closingDays: [] })));
  });

  test.each([
    ["an amount as text", (columns) => columns.specificAllowanceEur.values.splice(-1, 1, "400")],
    ["a day that is none", (columns) => columns.closingDays.values.splice(-1, 1, ["2020-13-01"])],
    ["a column cut short", (columns) => columns.active.places.pop()],
    ["a column with no values", (columns) => (columns.active.values = [])],
    ["a place past the values", (columns) => columns.city.places.splice(-1, 1, 99)],
    ["a missing column that has no default", (columns) => delete columns.city],
  ])("are refused with %s", (_, damage) => {
    const columns = toColumns(postings);
    damage(columns);
    expect(() => fromColumns(columns)).toThrow();
  });
});
