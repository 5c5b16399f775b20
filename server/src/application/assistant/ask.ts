// One question, with its cost: it is reserved first, and given back unless rows were cited.
import {
  nextMadridMidnight,
  planAllows,
  remembered,
  type Answer,
  type Language,
  type Plan,
  type Reply,
  type Usage,
} from "@destinos/core";
import type { CatalogueSnapshot } from "../catalogue/snapshot.ts";
import type { Context } from "../ports.ts";
import { lastUnderstood, requestKeyOf, storedReply, storeExchange } from "./conversation.ts";
import { questionsLeft, reserveQuestion, type Asker } from "./quota.ts";
import { replyTo } from "./reply.ts";

export interface Asking {
  question: string;
  language: Language;
  requestId?: string;
}

/** The requests that this server is answering. A retry waits for its first try, which may hold the last question. */
const underWay = new Map<string, Promise<Reply>>();

export async function usageOf(context: Context, asker: Asker, plan: Plan): Promise<Usage> {
  const now = context.clock.now();
  const remaining = planAllows(plan, "unlimitedQuestions") ? null : await questionsLeft(context, asker);
  return { remaining, resetsAt: nextMadridMidnight(now).toISOString(), serverTime: now.toISOString() };
}

export async function ask(
  context: Context,
  snapshot: CatalogueSnapshot,
  asker: Asker,
  plan: Plan,
  { question, language, requestId }: Asking,
): Promise<Answer> {
  const requestKey = requestId ? requestKeyOf(asker, plan, requestId) : null;
  const repeated = async (): Promise<Reply | null> => (requestKey ? storedReply(context, requestKey) : null);

  async function answer(): Promise<Reply> {
    const earlier = await repeated();
    if (earlier) return earlier;
    const giveBack = planAllows(plan, "unlimitedQuestions") ? null : await reserveQuestion(context, asker);
    let isSpent = false;
    try {
      const previous = await lastUnderstood(context, asker);
      const { reply, understood } = await replyTo(question, previous, { context, snapshot, plan, language });
      const isFirst = await storeExchange(context, asker, { question, reply, understood, requestKey });
      isSpent = isFirst && reply.citations.length > 0;
      return isFirst ? reply : ((await repeated()) ?? reply);
    } finally {
      if (!isSpent) await giveBack?.();
    }
  }

  const answerOnce = (key: string): Promise<Reply> =>
    remembered(underWay, key, () => answer().finally(() => underWay.delete(key)));
  const reply = await (requestKey ? answerOnce(requestKey) : answer());
  return { ...reply, ...(await usageOf(context, asker, plan)) };
}
