import { type accountEndpoints } from "@destinos/core";
import { deleteUser } from "../../application/accounts/deletion.ts";
import { changePreferences, describeUser } from "../../application/accounts/profile.ts";
import { signIn, signOut, startSignIn } from "../../application/accounts/sessions.ts";
import { redeemReceipt } from "../../application/billing/ledger.ts";
import { openTicket } from "../../application/support.ts";
import { OK, type AppParts, type HandlersOf } from "../handlers.ts";

export function accountHandlers({ context }: AppParts): HandlersOf<typeof accountEndpoints> {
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
    deleteMe: async (_, caller) => deleteUser(context, await caller.user(), caller.token).then(() => OK),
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
