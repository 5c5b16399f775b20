import { z } from "zod";
import { LANGUAGES } from "../format.ts";
import { givenText, instant, type Endpoint } from "./common.ts";

export const MAX_QUESTION_LENGTH = 500;

export const usageSchema = z.object({
  remaining: z.int().nullable().describe("Null when there is no limit"),
  resetsAt: instant,
  serverTime: instant,
});
export type Usage = z.infer<typeof usageSchema>;

export const citationSchema = z.object({
  type: z.enum(["posting", "gazette"]),
  id: z.string(),
  label: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

export const answerSchema = usageSchema.extend({ text: z.string(), citations: z.array(citationSchema) });
export type Answer = z.infer<typeof answerSchema>;

export const assistantEndpoints = {
  ask: {
    method: "POST",
    path: "/assistant",
    summary: "Ask a question about the platform's data",
    body: z.object({ question: givenText(MAX_QUESTION_LENGTH), language: z.enum(LANGUAGES).optional() }),
    response: answerSchema,
  },
  usage: {
    method: "GET",
    path: "/assistant/usage",
    summary: "The questions left today",
    response: usageSchema,
  },
} as const satisfies Record<string, Endpoint>;
