import { FREE_QUESTIONS_PER_DAY, madridDay, Refusal, shiftDay } from "@destinos/core";
import { and, eq, inArray, lt, max, sql, type SQL } from "drizzle-orm";
import { assistantUsage, devices } from "../../db/schema.ts";
import { digestOf } from "../../domain/ids.ts";
import type { Context } from "../ports.ts";

/** A signed-in user's question counts for both the account and the device. */
export interface Asker {
  userId: string | null;
  deviceKey: string;
}

const NEW_DEVICES_PER_ADDRESS = 20;

function subjectsOf({ userId, deviceKey }: Asker): { subjectKey: string; userId: string | null }[] {
  return [
    { subjectKey: `device:${deviceKey}`, userId: null },
    ...(userId ? [{ subjectKey: `user:${userId}`, userId }] : []),
  ];
}

function usageOn(day: string, asker: Asker): SQL | undefined {
  return and(
    eq(assistantUsage.day, day),
    inArray(
      assistantUsage.subjectKey,
      subjectsOf(asker).map(({ subjectKey }) => subjectKey),
    ),
  );
}

export async function questionsLeft({ db, clock }: Context, asker: Asker): Promise<number> {
  const [row] = await db
    .select({ used: max(assistantUsage.count) })
    .from(assistantUsage)
    .where(usageOn(madridDay(clock.now()), asker));
  return Math.max(0, FREE_QUESTIONS_PER_DAY - (row?.used ?? 0));
}

/** Takes one of today's questions, or refuses. The result gives it back, to the day that it was taken from. */
export async function reserveQuestion({ db, clock }: Context, asker: Asker): Promise<() => Promise<void>> {
  const day = madridDay(clock.now());
  await db.transaction(async (tx) => {
    for (const subject of subjectsOf(asker)) {
      const taken = await tx
        .insert(assistantUsage)
        .values({ ...subject, day, count: 1 })
        .onConflictDoUpdate({
          target: [assistantUsage.subjectKey, assistantUsage.day],
          set: { count: sql`${assistantUsage.count} + 1` },
          setWhere: lt(assistantUsage.count, FREE_QUESTIONS_PER_DAY),
        })
        .returning();
      if (taken.length === 0)
        throw new Refusal("limit_reached", `The free plan has ${FREE_QUESTIONS_PER_DAY} questions a day.`);
    }
  });
  return async () => {
    // One row at a time, in the order that they are taken, so that this cannot deadlock with a reservation.
    for (const { subjectKey } of subjectsOf(asker)) {
      await db
        .update(assistantUsage)
        .set({ count: sql`${assistantUsage.count} - 1` })
        .where(and(eq(assistantUsage.day, day), eq(assistantUsage.subjectKey, subjectKey)));
    }
  };
}

/** A device id is free to invent, so each address may bring only so many new ones a day. */
export async function admitDevice({ db, clock }: Context, deviceKey: string, address: string): Promise<void> {
  if (await db.$count(devices, eq(devices.deviceKey, deviceKey))) return;
  const firstSeenOn = madridDay(clock.now());
  const addressKey = digestOf(`${firstSeenOn} ${address}`);
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${addressKey}))`);
    await tx.insert(devices).values({ deviceKey, addressKey, firstSeenOn }).onConflictDoNothing();
    if ((await tx.$count(devices, eq(devices.addressKey, addressKey))) > NEW_DEVICES_PER_ADDRESS) {
      throw new Refusal("too_many_devices", "Too many new devices have asked from this address today.");
    }
  });
}

/** Drops past days' counts and addresses. */
export async function forgetOldUsage({ db, clock }: Context): Promise<void> {
  const lastWeek = shiftDay(madridDay(clock.now()), -7);
  await db.delete(assistantUsage).where(lt(assistantUsage.day, lastWeek));
  await db
    .update(devices)
    .set({ addressKey: null })
    .where(and(lt(devices.firstSeenOn, lastWeek), sql`${devices.addressKey} is not null`));
}
