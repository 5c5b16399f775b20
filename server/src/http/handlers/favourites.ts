import { type favouritesEndpoints } from "@destinos/core";
import { editFavourites, favouritesOf } from "../../application/accounts/favourites.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

export function favouritesHandlers({ context }: AppParts): HandlersOf<typeof favouritesEndpoints> {
  return {
    favourites: async (_, caller) => ({
      postingIds: await favouritesOf(context.db, (await caller.user()).id),
    }),
    editFavourites: async ({ body }, caller) => editFavourites(context, (await caller.user()).id, body),
  };
}
