import { type alertsEndpoints } from "@destinos/core";
import { setPushToken } from "../../application/alerts/phones.ts";
import { OK, type AppParts, type HandlersOf } from "../handlers.ts";

export function alertsHandlers({ context }: AppParts): HandlersOf<typeof alertsEndpoints> {
  return {
    pushToken: async ({ body }, caller) =>
      setPushToken(context, (await caller.user()).id, caller.token, body.pushToken).then(() => OK),
  };
}
