// One-click unsubscribe (RFC 8058). Mail programs POST here with no session. They also open links to
// scan them, so a GET only asks.
import { Refusal } from "@destinos/core";
import type { FastifyInstance, FastifyReply } from "fastify";
import { z } from "zod";
import type { User } from "../application/accounts/sessions.ts";
import {
  stopMailAlerts,
  UNSUBSCRIBE_PATH,
  userWithUnsubscribeToken,
} from "../application/outbox/recipients.ts";
import type { Context } from "../application/ports.ts";
import { translate } from "../i18n/index.ts";

const params = z.object({ token: z.uuid() });
type Route = { Params: z.infer<typeof params> };

/** Only our own words go in the page, so nothing needs escaping. */
function sendPage(reply: FastifyReply, { language }: User, content: string): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .header("x-frame-options", "DENY")
    .send(
      `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Destinos</title>
<style>
:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
main { max-width: 28rem; margin: 15vh auto; padding: 16px }
button { font: inherit; min-height: 50px; padding: 0 24px; border: 0; border-radius: 14px; color: #fff; background: #123b5d }
</style>
<main><h1>Destinos</h1>${content}</main></html>`,
    );
}

export async function addUnsubscribeRoutes(api: FastifyInstance, context: Context): Promise<void> {
  const path = `${UNSUBSCRIBE_PATH}/:token`;
  const readerOf = async (token: string): Promise<User> => {
    const user = await userWithUnsubscribeToken(context, token);
    if (!user) throw new Refusal("not_found", "No account has this link.");
    return user;
  };

  await api.register(async (routes) => {
    // The body is multipart or URL-encoded, and says nothing that the address does not.
    routes.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);
    routes.get<Route>(
      path,
      { schema: { summary: "A page that offers to stop e-mail alerts", params } },
      async (request, reply) => {
        const user = await readerOf(request.params.token);
        const t = translate[user.language];
        const form = `<form method="post"><p>${t("unsubscribeQuestion")}</p><button>${t("unsubscribeButton")}</button></form>`;
        return sendPage(reply, user, form);
      },
    );
    routes.post<Route>(
      path,
      { schema: { summary: "Stop e-mail alerts", params } },
      async (request, reply) => {
        const user = await readerOf(request.params.token);
        await stopMailAlerts(context, user.id);
        return sendPage(reply, user, `<p>${translate[user.language]("unsubscribeDone")}</p>`);
      },
    );
  });
}
