import { z } from "zod";
import { distinct } from "../collections.ts";
import { givenText, type Endpoint } from "./common.ts";

const MAX_FAVOURITE_EDITS = 1000;

const favouriteIds = z.array(givenText(100)).max(MAX_FAVOURITE_EDITS);
export const favouriteEditsSchema = z.object({
  add: favouriteIds.default([]),
  remove: favouriteIds.default([]),
  order: favouriteIds.optional().describe("Favourites to put first, in this order; the others follow"),
});
export type FavouriteEdits = z.infer<typeof favouriteEditsSchema>;

/** The same ids, with those that `order` names first. It may name others, which another phone has removed. */
export function inPreferredOrder(ids: readonly string[], order: readonly string[]): string[] {
  return distinct([...order.filter((id) => ids.includes(id)), ...ids]);
}

export const savedFavouritesSchema = z.object({
  postingIds: z.array(z.string()),
  notSaved: z.array(z.string()).describe("Additions that did not fit under the maximum, or name no posting"),
});
export type SavedFavourites = z.infer<typeof savedFavouritesSchema>;

export const favouritesEndpoints = {
  favourites: {
    method: "GET",
    path: "/favourites",
    summary: "The saved postings, in order of preference",
    needs: "account",
    response: savedFavouritesSchema.pick({ postingIds: true }),
  },
  editFavourites: {
    method: "PUT",
    path: "/favourites",
    summary: "Remove, then add, then order saved postings",
    needs: "account",
    body: favouriteEditsSchema,
    response: savedFavouritesSchema,
  },
} as const satisfies Record<string, Endpoint>;
