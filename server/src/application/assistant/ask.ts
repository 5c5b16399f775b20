import {
  distinct,
  nextMadridMidnight,
  planAllows,
  Refusal,
  type Answer,
  type Language,
  type Plan,
  type Usage,
} from "@destinos/core";
import { assistantMessages } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import type { CatalogueSnapshot } from "../catalogue/snapshot.ts";
import type { Context } from "../ports.ts";
import { questionsLeft, reserveQuestion, type Asker } from "./allowance.ts";
import type { AnswerModel } from "./ports.ts";
import { retrieve } from "./retrieve.ts";
import { Wording } from "./wording.ts";

/** The model used when the operator hosts none: it lists the retrieved rows. */
export const listingModel: AnswerModel = {
  answer: async ({ lead, evidence }) => ({
    text: [lead, ...evidence.map(({ text }) => `• ${text}`)].filter(Boolean).join("\n\n"),
    cited: evidence.map((_, index) => index),
  }),
};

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
  question: string,
  language: Language,
): Promise<Answer> {
  const giveBack = planAllows(plan, "unlimitedQuestions") ? null : await reserveQuestion(context, asker);
  const wording = new Wording(language);
  let reply: Pick<Answer, "text" | "citations"> = { text: wording.noData, citations: [] };
  let answered = false;
  try {
    const { lead, evidence } = await retrieve(context, snapshot, question, plan, wording);
    if (evidence.length > 0) {
      const { text, cited } = await context.model
        .answer({ question, language, lead, evidence })
        .catch((error: unknown) => {
          context.log(`assistant: the model failed. ${reasonOf(error)}`);
          throw new Refusal("unavailable", "The assistant could not answer. The question was not counted.");
        });
      const citations = distinct(cited)
        .flatMap((index) => evidence[index] ?? [])
        .map(({ type, id, label }) => ({ type, id, label }));
      // An answer that rests on no retrieved row is not one that the platform can stand behind.
      if (citations.length > 0) reply = { text, citations };
    }
    const stored = { userId: asker.userId, createdAt: context.clock.now() };
    await context.db.insert(assistantMessages).values([
      { ...stored, role: "user", text: question, citations: [] },
      {
        ...stored,
        role: "assistant",
        text: reply.text,
        citations: reply.citations.map(({ type, id }) => ({ type, id })),
      },
    ]);
    answered = reply.citations.length > 0;
  } finally {
    if (!answered) await giveBack?.();
  }
  return { ...reply, ...(await usageOf(context, asker, plan)) };
}
