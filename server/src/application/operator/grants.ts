import { millisecondsInDay } from "date-fns/constants";
import { sql } from "drizzle-orm";
import { users } from "../../db/schema.ts";
import { InputError } from "../../domain/errors.ts";
import type { User } from "../accounts/sessions.ts";
import { sendAlertsSoon } from "../alerts/sendAlerts.ts";
import { subscriptionsOf } from "../billing/entitlement.ts";
import { addFacts, setOwner } from "../billing/subscriptions.ts";
import type { Context } from "../ports.ts";

export async function findUser({ db }: Context, idOrEmail: string): Promise<User> {
  const found = await db
    .select()
    .from(users)
    .where(sql`${users.id}::text = ${idOrEmail} or lower(${users.email}) = lower(${idOrEmail})`);
  if (found.length > 1)
    throw new InputError(
      `Several users have that address. Use an id: ${found.map(({ id, provider }) => `${id} (${provider})`).join(", ")}.`,
    );
  if (!found[0]) throw new InputError("No user has that id or e-mail address.");
  return found[0];
}

/** A grant is a subscription of its own, so it never disturbs one bought in a store. */
export async function grantGo(context: Context, userId: string, days: number): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const [key, periodId, signedAt] = [
    { store: "operator" as const, id: userId },
    now.toISOString(),
    now.getTime(),
  ];
  await db.transaction(async (tx) => {
    await addFacts(
      tx,
      key,
      [
        {
          kind: "period",
          periodId,
          signedAt,
          planId: null,
          startsAt: signedAt,
          expiresAt: signedAt + days * millisecondsInDay,
          trial: false,
          refunded: false,
        },
        { kind: "renewal", periodId, signedAt, autoRenew: false, billingIssue: false, graceUntil: null },
      ],
      now,
    );
    await setOwner(tx, key, userId);
  });
  sendAlertsSoon(context);
}

/** Voids every period that the user has now. A period that a store bills later counts again. */
export async function revokeGo(context: Context, userId: string): Promise<void> {
  const owned = await subscriptionsOf(context, userId);
  await context.db.transaction(async (tx) => {
    for (const { store, id, facts } of owned) {
      const voided = facts.flatMap((fact) =>
        fact.kind === "period" ? [{ ...fact, refunded: true, signedAt: Number.MAX_SAFE_INTEGER }] : [],
      );
      await addFacts(tx, { store, id }, voided, context.clock.now());
    }
  });
}
