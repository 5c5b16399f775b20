import { z } from "zod";
import { givenText, type Endpoint } from "./common.ts";

const MAX_FAVOURITE_EDITS = 1000;

const favouriteIds = z.array(givenText(100)).max(MAX_FAVOURITE_EDITS).default([]);
export const favouriteEditsSchema = z.object({ add: favouriteIds, remove: favouriteIds });
export type FavouriteEdits = z.infer<typeof favouriteEditsSchema>;

export const savedFavouritesSchema = z.object({
  postingIds: z.array(z.string()),
  notSaved: z.array(z.string()).describe("Additions that did not fit under the maximum, or name no posting"),
});
export type SavedFavourites = z.infer<typeof savedFavouritesSchema>;

export const favouritesEndpoints = {
  favourites: {
    method: "GET",
    path: "/favourites",
    summary: "The saved postings",
    needs: "account",
    response: savedFavouritesSchema.pick({ postingIds: true }),
  },
  editFavourites: {
    method: "PUT",
    path: "/favourites",
    summary: "Remove, then add, saved postings",
    needs: "account",
    body: favouriteEditsSchema,
    response: savedFavouritesSchema,
  },
} as const satisfies Record<string, Endpoint>;
