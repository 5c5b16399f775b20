import { randomUUID } from "node:crypto";
import type { TicketForm } from "@destinos/core";
import { subDays } from "date-fns/subDays";
import { and, eq, gt, ne, sql } from "drizzle-orm";
import { supportTickets, users } from "../db/schema.ts";
import { InputError } from "../domain/errors.ts";
import { digestOf } from "../domain/ids.ts";
import { sendMail } from "./alerts/sendAlerts.ts";
import { lockUser } from "./accounts/lockUser.ts";
import type { Context } from "./ports.ts";

/** The same text within a day is the same ticket, so a double tap or a retry after a lost reply adds nothing. */
export function openTicket(
  { db, clock }: Context,
  userId: string,
  form: TicketForm,
): Promise<{ id: string }> {
  const createdAt = clock.now();
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [sent] = await tx
      .select({ id: supportTickets.id })
      .from(supportTickets)
      .where(
        and(
          eq(supportTickets.userId, userId),
          eq(supportTickets.subject, form.subject),
          eq(supportTickets.message, form.message),
          gt(supportTickets.createdAt, subDays(createdAt, 1)),
        ),
      );
    if (sent) return sent;
    const id = randomUUID();
    await tx.insert(supportTickets).values({ ...form, id, userId, priority: true, createdAt });
    return { id };
  });
}

export type Ticket = typeof supportTickets.$inferSelect & { email: string | null };

export async function listTickets(
  { db }: Context,
  filter: { id: string } | { withClosed: boolean },
): Promise<Ticket[]> {
  const wanted =
    "id" in filter
      ? sql`${supportTickets.id}::text = ${filter.id}`
      : filter.withClosed
        ? undefined
        : ne(supportTickets.status, "closed");
  const rows = await db
    .select()
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .where(wanted)
    .orderBy(supportTickets.createdAt);
  return rows.map((row) => ({ ...row.support_tickets, email: row.users.email }));
}

async function findTicket(context: Context, id: string): Promise<Ticket> {
  const [ticket] = await listTickets(context, { id });
  if (!ticket) throw new InputError(`No ticket has the id ${id}.`);
  return ticket;
}

export async function answerTicket(context: Context, id: string, text: string): Promise<void> {
  const { email, userId, subject } = await findTicket(context, id);
  if (!email) throw new InputError("This user has no verified e-mail address.");
  if (!context.senders.email)
    throw new InputError("No mail sender is configured. Set SMTP_URL and MAIL_FROM.");
  // The same reply to the same ticket goes once, so the command can be repeated.
  const key = `${id} ${digestOf(text)}`;
  const { status, reason } = await sendMail(context, {
    kind: "support",
    key,
    userId,
    subject: `Re: ${subject}`,
    text,
  });
  if (status !== "sent")
    throw new InputError(
      `The reply was not sent${status === "queued" ? " yet, and will be tried again" : ""}. ${reason ?? ""}`,
    );
  await context.db.update(supportTickets).set({ status: "answered" }).where(eq(supportTickets.id, id));
}

export async function closeTicket(context: Context, id: string): Promise<void> {
  await findTicket(context, id);
  await context.db.update(supportTickets).set({ status: "closed" }).where(eq(supportTickets.id, id));
}
