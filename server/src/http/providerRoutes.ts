// Routes that the stores and the sign-in providers call. The app never does.
import formBody from "@fastify/formbody";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { SIGN_IN_CALLBACK_PATH } from "../application/accounts/sessions.ts";
import { receiveNotification } from "../application/billing/ledger.ts";
import type { Context } from "../application/ports.ts";
import { OK } from "./handlers.ts";

const callbackSchema = z.object({
  state: z.string().max(200),
  id_token: z.string().max(8000).optional(),
  code: z.string().max(1000).optional(),
  error: z.string().max(200).optional(),
});

export async function addProviderRoutes(api: FastifyInstance, context: Context): Promise<void> {
  for (const store of ["apple", "google"] as const) {
    api.post(
      `/stores/${store}/notifications`,
      { schema: { summary: `Receives the ${store} store's notifications` } },
      async ({ body, headers }) => {
        await receiveNotification(context, store, body, headers.authorization);
        return OK;
      },
    );
  }

  await api.register(async (forms) => {
    await forms.register(formBody);
    // The providers post only to an https address. This hands their reply to the app, and to nowhere else.
    forms.post<{ Body: z.infer<typeof callbackSchema> }>(
      SIGN_IN_CALLBACK_PATH,
      { schema: { summary: "Returns a provider's reply to the app", body: callbackSchema } },
      ({ body }, reply) => {
        const target = body.state.startsWith("web.")
          ? `${context.publicUrl}/signed-in`
          : "destinos://signed-in";
        return reply.redirect(`${target}#${new URLSearchParams(body)}`, 303);
      },
    );
  });
}
