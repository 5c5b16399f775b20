// Which replies the phone keeps, in what form, and which give way when it runs out of room.
import { catalogueSchema, endpoints, type Catalogue, type EndpointName } from "@destinos/core";
import type { QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import { fromColumns, toColumns, type PostingColumns } from "./postingColumns";
import { PAID, PUBLIC } from "./queries";

export function isKept([scope]: QueryKey): boolean {
  return scope === PUBLIC || scope === PAID;
}

/** From the first to be kept to the first to give way, with the most replies of each sort. */
export const SORTS_OF_REPLY = { catalogue: Infinity, list: Infinity, detail: 150, search: 20 };
export type SortOfReply = keyof typeof SORTS_OF_REPLY;

export function sortOfReply([, name, argument]: QueryKey): SortOfReply {
  if (name === "catalogue" || name === "info") return "catalogue";
  if (typeof argument === "string") return "detail";
  // The kind only chooses between the gazette's two lists.
  const narrowed = Object.entries(argument ?? {}).some(([field, value]) => field !== "kind" && value);
  return narrowed ? "search" : "list";
}

export function toKeptForm([, name]: QueryKey, reply: unknown): unknown {
  if (name !== "catalogue") return reply;
  const catalogue = reply as Catalogue;
  return { ...catalogue, postings: [], columns: toColumns(catalogue.postings) };
}

/** Throws unless the reply fits its endpoint's schema, whose defaults fill the fields that an older reply lacks. */
export function fromKeptForm([, name]: QueryKey, kept: object): unknown {
  if (name === "catalogue" && "columns" in kept)
    return { ...catalogueSchema.parse(kept), postings: fromColumns(kept.columns as PostingColumns) };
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
