import type { LedgerFact } from "@destinos/core";
import type { Command } from "commander";
import { eq } from "drizzle-orm";
import { describeUser } from "../application/accounts/profile.ts";
import type { User } from "../application/accounts/sessions.ts";
import { subscriptionsOf } from "../application/billing/entitlement.ts";
import { reconcile } from "../application/billing/ledger.ts";
import { findUser, grantGo, revokeGo } from "../application/operator/grants.ts";
import type { Context } from "../application/ports.ts";
import { answerTicket, closeTicket, listTickets, type Ticket } from "../application/support.ts";
import { sessions } from "../db/schema.ts";
import { argument, wholeArgument, withContext } from "./commandContext.ts";

const USER = ["<user>", "a user's id or e-mail address"] as const;

function describeFact(fact: LedgerFact): string {
  const time = (value: number): string => new Date(value).toISOString();
  const parts =
    fact.kind === "period"
      ? [
          fact.planId,
          `until ${time(fact.expiresAt)}`,
          fact.trial && "trial",
          fact.refunded && "refunded or revoked",
        ]
      : [
          fact.autoRenew ? "renews" : "does not renew",
          fact.billingIssue && "payment problem",
          fact.graceUntil && `grace until ${time(fact.graceUntil)}`,
        ];
  return `    ${fact.periodId}: ${parts.filter(Boolean).join(", ")}`;
}

/** Changes a user, if asked to, then prints their plan and ledger. */
function showLedger(
  idOrEmail: string,
  change?: (context: Context, user: User) => Promise<unknown>,
): Promise<void> {
  return withContext(async (context) => {
    const user = await findUser(context, idOrEmail);
    await change?.(context, user);
    const { plan, planStatus, planExpiresAt } = await describeUser(context, user);
    const ledger = (await subscriptionsOf(context, user.id)).flatMap(({ store, id, facts }) => [
      `  ${store} ${id.slice(0, 24)}`,
      ...facts.map(describeFact),
    ]);
    return [
      `${user.id} (${user.provider}): ${plan}, ${planStatus}${planExpiresAt ? `, until ${planExpiresAt}` : ""}`,
      ...ledger,
    ].join("\n");
  });
}

/** The user's own text is indented, so that no line of it can pass for another ticket. */
function describeTicket({ id, status, createdAt, email, subject, message }: Ticket): string {
  const body = `${subject}\n${message}`.replace(/^/gm, "    ");
  return `${id} ${status} ${createdAt.toISOString()} ${email ?? "(no address)"}\n${body}`;
}

export function addUserCommands(program: Command): void {
  const user = program.command("user").description("plans and sessions");
  user
    .command("ledger")
    .description("show a user's plan and subscriptions")
    .argument(...USER)
    .action((who: string) => showLedger(who));
  user
    .command("grant")
    .description("give GO from now")
    .argument(...USER)
    .requiredOption("--days <days>", "for how long", wholeArgument(1, 3660))
    .action((who: string, { days }: { days: number }) =>
      showLedger(who, (context, { id }) => grantGo(context, id, days)),
    );
  user
    .command("revoke")
    .description("end GO now; a store keeps billing until the user cancels there")
    .argument(...USER)
    .action((who: string) => showLedger(who, (context, { id }) => revokeGo(context, id)));
  user
    .command("sign-out")
    .description("revoke all of a user's sessions")
    .argument(...USER)
    .action((who: string) =>
      showLedger(who, ({ db }, { id }) => db.delete(sessions).where(eq(sessions.userId, id))),
    );
  program
    .command("reconcile")
    .description("ask the stores about the subscriptions that are due a check")
    .action(() => withContext(async (context) => `${await reconcile(context)} subscriptions were due.`));

  const tickets = program.command("tickets").description("priority support");
  tickets
    .command("list")
    .description("show tickets, oldest first")
    .option("--all", "include closed tickets")
    .action(({ all = false }: { all?: boolean }) =>
      withContext(
        async (context) =>
          (await listTickets(context, { withClosed: all })).map(describeTicket).join("\n") || "No tickets.",
      ),
    );
  tickets
    .command("answer")
    .description("reply by e-mail")
    .argument("<id>", "the ticket")
    .argument(
      "<text>",
      "the reply",
      argument((text) => text.trim() || null, "some text"),
    )
    .action((id: string, text: string) =>
      withContext((context) => answerTicket(context, id, text).then(() => "Answered.")),
    );
  tickets
    .command("close")
    .description("close a ticket")
    .argument("<id>", "the ticket")
    .action((id: string) => withContext((context) => closeTicket(context, id).then(() => "Closed.")));
}
