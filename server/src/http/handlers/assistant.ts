import { planAllows, type assistantEndpoints } from "@destinos/core";
import { ask, usageOf } from "../../application/assistant/ask.ts";
import { admitDevice, type Asker } from "../../application/assistant/quota.ts";
import { addressOf, type Caller } from "../caller.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

async function askerOf(caller: Caller): Promise<Asker> {
  return { userId: (await caller.userOrGuest())?.id ?? null, deviceKey: caller.device() };
}

export function assistantHandlers({
  context,
  catalogue,
  settings,
}: AppParts): HandlersOf<typeof assistantEndpoints> {
  return {
    async ask({ body }, caller) {
      const [asker, plan] = [await askerOf(caller), await caller.plan()];
      if (settings.RATE_LIMIT && !planAllows(plan, "unlimitedQuestions"))
        await admitDevice(context, asker.deviceKey, addressOf(caller.request));
      return ask(context, catalogue.snapshot, asker, plan, { ...body, language: body.language ?? "en" });
    },
    usage: async (_, caller) => usageOf(context, await askerOf(caller), await caller.plan()),
  };
}
