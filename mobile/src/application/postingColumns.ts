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

/** Throws unless every posting fits `postingSchema`. A missing column takes its field's default. */
export function fromColumns(columns: PostingColumns): Posting[] {
  const count = Object.values(columns)[0]?.places.length ?? 0;
  const fields: [string, z.ZodType][] = Object.entries(postingSchema.shape);
  // Copies of one whole object share its layout, which makes them much faster to fill and to read.
  const blank = Object.fromEntries<unknown>(fields.map(([field]) => [field, null]));
  const postings = Array.from({ length: count }, () => ({ ...blank }));

  for (const [field, schema] of fields) {
    const column = columns[field];
    const values = z.array(schema).parse(column?.values ?? (count > 0 ? [undefined] : []));
    for (let row = 0; row < count; row++) {
      const value = values[column ? (column.places[row] ?? -1) : 0];
      if (value === undefined) throw new Error(`The column "${field}" is incomplete.`);
      (postings[row] as typeof blank)[field] = value;
    }
  }
  return postings as Posting[];
}
