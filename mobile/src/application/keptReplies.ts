// Which replies the phone keeps, in what form, and which give way when it runs out of room.
import {
  catalogueSchema,
  endpoints,
  serviceInfoSchema,
  type Catalogue,
  type EndpointName,
} from "@destinos/core";
import type { QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import { fromColumns, toColumns, type PostingColumns } from "./postingColumns";
import { PAID, PUBLIC } from "./queries";

export function isKept([scope]: QueryKey): boolean {
  return scope === PUBLIC || scope === PAID;
}

/** How many replies of a sort are kept, and how many characters: for all of them, and for one. */
export type Room = { max: number; maxSize: number; maxEntrySize?: number };

// Each sort has its own room, so that searching never pushes out what was viewed. Android gives an app 6 MB in all.
const ROOMS = {
  catalogue: { max: 2, maxSize: 2_050_000, maxEntrySize: 2_000_000 },
  list: { max: 10, maxSize: 1_050_000, maxEntrySize: 340_000 },
  detail: { max: 150, maxSize: 900_000, maxEntrySize: 300_000 },
  search: { max: 20, maxSize: 200_000 },
};

export function roomFor([, name, argument]: QueryKey): Room {
  if (name === "catalogue" || name === "info") return ROOMS.catalogue;
  if (typeof argument === "string") return ROOMS.detail;
  // The kind only chooses between the gazette's two lists.
  const narrowed = Object.entries(argument ?? {}).some(([field, value]) => field !== "kind" && value);
  return narrowed ? ROOMS.search : ROOMS.list;
}

export function toKeptForm([, name]: QueryKey, reply: unknown): unknown {
  if (name !== "catalogue") return reply;
  const catalogue = reply as Catalogue;
  return { ...catalogue, postings: [], columns: toColumns(catalogue.postings) };
}

/** For a schema that checks one object, compiling a parser takes longer than the check. */
const ONCE = { jitless: true };

/** Throws unless the reply fits its endpoint's schema, whose defaults fill the fields that an older reply lacks. */
export function fromKeptForm([, name]: QueryKey, kept: object): unknown {
  if (name === "catalogue" && "columns" in kept)
    return { ...catalogueSchema.parse(kept, ONCE), postings: fromColumns(kept.columns as PostingColumns) };
  // The first screen needs this one too, and need not wait for every endpoint's schema to be built.
  if (name === "info") return serviceInfoSchema.parse(kept, ONCE);
  const { response } = endpoints[name as EndpointName];
  const paged = "pageParams" in kept;
  return (paged ? z.object({ pages: z.array(response), pageParams: z.array(z.int()) }) : response).parse(
    kept,
  );
}

/** False for a reply, of those that are kept, whose shape this app does not know. */
export function isUsable(queryKey: QueryKey, reply: unknown): boolean {
  try {
    if (isKept(queryKey) && reply) fromKeptForm(queryKey, reply);
    return true;
  } catch {
    return false;
  }
}
