import type { AnswerModel } from "./ports.ts";

/** The model used when the operator hosts none: it lists the retrieved rows. */
export const listingModel: AnswerModel = {
  answer: async ({ evidence }) => ({
    text: evidence.map(({ text }) => `• ${text}`).join("\n\n"),
    cited: evidence.map((_, index) => index),
  }),
};
