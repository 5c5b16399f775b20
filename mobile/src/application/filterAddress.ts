// A list's address holds its filter under the API's names, so that a search can be shared.
import type { z } from "zod";

export type FilterSchema<Filter> = z.ZodType<Filter> & { shape: Record<string, z.ZodType> };
export type FilterAddress = Record<string, string | undefined>;

/** A value that its field does not accept is left out, so that the rest of a damaged link still works. */
export function filterFrom<Filter>(schema: FilterSchema<Filter>, params: Record<string, unknown>): Filter {
  const fields = Object.entries(schema.shape).flatMap(([name, field]) => {
    const given = [params[name]].flat().at(-1);
    const value = given ? field.safeParse(given).data : undefined;
    return value === undefined ? [] : [[name, value]];
  });
  return Object.fromEntries(fields) as Filter;
}

/** Has every name, in one order. An empty one is undefined, which takes it out of the address. */
export function addressFor<Filter>(schema: FilterSchema<Filter>, filter: Filter): FilterAddress {
  const values = filter as Record<string, unknown>;
  return Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, `${values[name] ?? ""}`.trim() || undefined]),
  );
}

/** Such as "?q=lima&open=true". */
export function queryString(address: FilterAddress): string {
  const given = Object.entries(address).flatMap(([name, value]) => (value ? [[name, value]] : []));
  return given.length > 0 ? `?${new URLSearchParams(given).toString()}` : "";
}
