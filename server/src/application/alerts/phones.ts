import { and, desc, eq, inArray, isNull, ne, or, type SQL } from "drizzle-orm";
import { phones } from "../../db/schema.ts";
import { digestOf } from "../../domain/ids.ts";
import type { Context } from "../ports.ts";

/** The phone that is making a request. */
export interface CallingPhone {
  userId: string;
  sessionToken: string;
  deviceKey: string | null;
}

const MAX_PHONES = 20;

/** A condition on `phones`. One that was registered with no device id is known by its session. */
export function isCallingPhone({ userId, sessionToken, deviceKey }: CallingPhone): SQL | undefined {
  const bySession = and(isNull(phones.deviceKey), eq(phones.session, digestOf(sessionToken)));
  return and(
    eq(phones.userId, userId),
    deviceKey ? or(eq(phones.deviceKey, deviceKey), bySession) : bySession,
  );
}

/** Sets or clears this phone's token, and leaves the user's other phones alone. */
export async function setPushToken(
  { db }: Context,
  phone: CallingPhone,
  token: string | null,
): Promise<void> {
  const { userId, deviceKey } = phone;
  if (token === null) {
    await db.delete(phones).where(isCallingPhone(phone));
    return;
  }
  await db.transaction(async (tx) => {
    const replaced = and(isCallingPhone(phone), ne(phones.token, token));
    // A token belongs to the last account that registered it, and the earlier account's pushes go with its row.
    const takenOver = and(eq(phones.token, token), ne(phones.userId, userId));
    await tx.delete(phones).where(or(replaced, takenOver));
    const owner = { userId, deviceKey, session: digestOf(phone.sessionToken) };
    await tx
      .insert(phones)
      .values({ token, ...owner })
      .onConflictDoUpdate({ target: phones.token, set: owner });
    const oldest = tx
      .select({ token: phones.token })
      .from(phones)
      .where(eq(phones.userId, userId))
      .orderBy(desc(phones.position))
      .offset(MAX_PHONES);
    await tx.delete(phones).where(inArray(phones.token, oldest));
  });
}
