// The stored questions and answers. A follow-up builds on them, and a retry gets its answer from them.
import type { Plan, Reply } from "@destinos/core";
import { subDays } from "date-fns/subDays";
import { and, desc, eq, isNull, lt } from "drizzle-orm";
import { assistantMessages } from "../../db/schema.ts";
import { digestOf } from "../../domain/ids.ts";
import type { Question } from "../../domain/questions/question.ts";
import type { Context } from "../ports.ts";
import type { Asker } from "./quota.ts";

const GUESTS_KEPT_DAYS = 30;

function askerKeyOf({ userId, deviceKey }: Asker): string {
  return userId ? `user:${userId}` : `device:${deviceKey}`;
}

/** The plan is part of the key, so that an answer given to GO is not given again once GO has ended. */
export function requestKeyOf(asker: Asker, plan: Plan, requestId: string): string {
  return digestOf(JSON.stringify([askerKeyOf(asker), plan, requestId]));
}

export async function storedReply({ db }: Context, requestKey: string): Promise<Reply | null> {
  const [row] = await db.select().from(assistantMessages).where(eq(assistantMessages.requestKey, requestKey));
  return row?.reply ? { text: row.text, ...row.reply } : null;
}

export async function lastUnderstood({ db }: Context, asker: Asker): Promise<Question | null> {
  const [row] = await db
    .select({ understood: assistantMessages.understood })
    .from(assistantMessages)
    .where(eq(assistantMessages.askerKey, askerKeyOf(asker)))
    .orderBy(desc(assistantMessages.position))
    .limit(1);
  return row?.understood ?? null;
}

export interface Exchange {
  question: string;
  reply: Reply;
  understood: Question | null;
  requestKey: string | null;
}

/** False if another server has stored an answer to the same request meanwhile. */
export function storeExchange({ db, clock }: Context, asker: Asker, exchange: Exchange): Promise<boolean> {
  const { question, understood, requestKey } = exchange;
  const { text, ...reply } = exchange.reply;
  const shared = { userId: asker.userId, createdAt: clock.now() };
  const citations = reply.citations.map(({ type, id }) => ({ type, id }));
  return db.transaction(async (tx) => {
    const stored = await tx
      .insert(assistantMessages)
      .values({
        ...shared,
        role: "assistant",
        text,
        citations,
        askerKey: askerKeyOf(asker),
        requestKey,
        reply,
        understood,
      })
      .onConflictDoNothing()
      .returning({ id: assistantMessages.id });
    if (stored.length === 0) return false;
    await tx.insert(assistantMessages).values({ ...shared, role: "user", text: question, citations: [] });
    return true;
  });
}

/** A guest has no account to delete, so their messages go by age. */
export async function forgetOldMessages({ db, clock }: Context): Promise<void> {
  const oldest = subDays(clock.now(), GUESTS_KEPT_DAYS);
  await db
    .delete(assistantMessages)
    .where(and(isNull(assistantMessages.userId), lt(assistantMessages.createdAt, oldest)));
}
