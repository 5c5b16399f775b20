import { type alertsEndpoints } from "@destinos/core";
import { openMailbox } from "../../application/alerts/mailbox.ts";
import { pastAlerts } from "../../application/alerts/pastAlerts.ts";
import { setPushToken, type CallingPhone } from "../../application/alerts/phones.ts";
import { deleteSearch, saveSearch, searchesOf } from "../../application/alerts/savedSearches.ts";
import type { Caller } from "../caller.ts";
import { OK, type AppParts, type HandlersOf } from "../handlers.ts";

async function phoneOf(caller: Caller): Promise<CallingPhone> {
  return { userId: (await caller.user()).id, sessionToken: caller.token, deviceKey: caller.deviceKey };
}

export function alertsHandlers({ context }: AppParts): HandlersOf<typeof alertsEndpoints> {
  return {
    pushToken: async ({ body }, caller) =>
      setPushToken(context, await phoneOf(caller), body.pushToken).then(() => OK),
    mailbox: async (_, caller) => openMailbox(context, await caller.user(), await phoneOf(caller)),
    pastAlerts: async ({ query }, caller) => pastAlerts(context, await caller.user(), query),
    async searches({ query }, caller) {
      const all = await searchesOf(context, (await caller.user()).id);
      return { items: all.slice(query.offset, query.offset + query.limit), total: all.length };
    },
    saveSearch: async ({ body }, caller) => saveSearch(context, (await caller.user()).id, body),
    deleteSearch: async ({ params }, caller) =>
      deleteSearch(context, (await caller.user()).id, params.id).then(() => OK),
  };
}
