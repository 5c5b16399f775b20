// Postings repeat their country, mission, dates and amounts. By column, with each value written once, they take a
// fifth of the room and are checked in a fraction of the time.
import { postingSchema, remembered, type Posting } from "@destinos/core";
import { z } from "zod";

interface Column {
  /** The field's distinct values. */
  values: unknown[];
  /** For each posting, its value's place in `values`. */
  places: number[];
}
export type PostingColumns = Partial<Record<string, Column>>;

export function toColumns(postings: Posting[]): PostingColumns {
  const fields = Object.keys(postings[0] ?? {}) as (keyof Posting)[];
  return Object.fromEntries(
    fields.map((field) => {
      const values: unknown[] = [];
      const seen = new Map<string, number>();
      const places = postings.map(({ [field]: value }) =>
        remembered(seen, JSON.stringify(value), () => values.push(value) - 1),
      );
      return [field, { values, places }];
    }),
  );
}

/** From this many values, compiling a column's check takes less time than it saves. */
const WORTH_COMPILING = 1000;

/** Throws unless every posting fits `postingSchema`. A missing column takes its field's default. */
export function fromColumns(columns: PostingColumns): Posting[] {
  const count = Object.values(columns)[0]?.places.length ?? 0;
  if (count === 0) return [];
  const checked = Object.entries<z.ZodType>(postingSchema.shape).map(([field, schema]) => {
    const { values, places } = columns[field] ?? {
      values: [undefined],
      places: Array<number>(count).fill(0),
    };
    const list = values.length > WORTH_COMPILING ? z.compile(z.array(schema)) : z.array(schema);
    return { field, values: list.parse(values), places };
  });

  // Most columns hardly vary, so every posting starts as a copy of their first values. Copies of one whole object
  // also share its layout, which makes them much faster to fill and to read.
  const first = Object.fromEntries(checked.map(({ field, values }) => [field, values[0]]));
  const postings = Array.from({ length: count }, () => ({ ...first }));
  for (const { field, values, places } of checked)
    for (let row = 0; row < count; row++) {
      const place = places[row] ?? -1;
      if (values[place] === undefined) throw new Error(`The column "${field}" is incomplete.`);
      if (place !== 0) (postings[row] as typeof first)[field] = values[place];
    }
  return postings as Posting[];
}
