import { planAllows } from "@destinos/core";
import { editFavourites, favouritesOf } from "../application/accounts/favourites.ts";
import {
  changePreferences,
  deleteUser,
  describeUser,
  setPushToken,
} from "../application/accounts/profile.ts";
import { signIn, signOut, startSignIn } from "../application/accounts/sessions.ts";
import { admitDevice, type Asker } from "../application/assistant/allowance.ts";
import { ask, usageOf } from "../application/assistant/ask.ts";
import { redeemReceipt } from "../application/billing/ledger.ts";
import type { LiveCatalogue } from "../application/catalogue/liveCatalogue.ts";
import type { Context } from "../application/ports.ts";
import { openTicket } from "../application/support.ts";
import { addressOf, type Caller } from "./caller.ts";
import { OK, type Handlers } from "./handlers.ts";

type AccountEndpoint =
  | "startSignIn"
  | "signIn"
  | "signOut"
  | "me"
  | "updateMe"
  | "deleteMe"
  | "pushToken"
  | "favourites"
  | "editFavourites"
  | "ask"
  | "usage"
  | "verifyReceipt"
  | "support";

async function askerOf(caller: Caller): Promise<Asker> {
  return { userId: (await caller.userOrGuest())?.id ?? null, deviceKey: caller.device() };
}

export function accountHandlers(
  context: Context,
  live: LiveCatalogue,
  capDevices: boolean,
): Handlers<AccountEndpoint> {
  return {
    startSignIn: ({ body }, caller) => startSignIn(context, body.provider, caller.device()),
    async signIn({ body }, caller) {
      const { token, user } = await signIn(context, body, caller.deviceKey);
      return { token, me: await describeUser(context, user) };
    },
    signOut: (_, caller) => signOut(context, caller.token).then(() => OK),
    me: async (_, caller) => describeUser(context, await caller.user()),
    updateMe: async ({ body }, caller) =>
      describeUser(context, await changePreferences(context, await caller.user(), body)),
    deleteMe: async (_, caller) => deleteUser(context, (await caller.user()).id).then(() => OK),
    pushToken: async ({ body }, caller) =>
      setPushToken(context, (await caller.user()).id, caller.token, body.pushToken).then(() => OK),
    favourites: async (_, caller) => ({
      postingIds: await favouritesOf(context.db, (await caller.user()).id),
    }),
    editFavourites: async ({ body }, caller) => editFavourites(context, (await caller.user()).id, body),
    async ask({ body }, caller) {
      const [asker, plan] = [await askerOf(caller), await caller.plan()];
      if (capDevices && !planAllows(plan, "unlimitedQuestions"))
        await admitDevice(context, asker.deviceKey, addressOf(caller.request));
      return ask(context, live.snapshot, asker, plan, body.question, body.language ?? "en");
    },
    usage: async (_, caller) => usageOf(context, await askerOf(caller), await caller.plan()),
    async verifyReceipt({ body }, caller) {
      const user = await caller.user();
      await redeemReceipt(context, body.store, body.receipt, {
        userId: user.id,
        transfer: body.transfer ?? false,
      });
      return describeUser(context, user);
    },
    support: async ({ body }, caller) => openTicket(context, (await caller.user()).id, body),
  };
}
