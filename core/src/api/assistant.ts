import { z } from "zod";
import { LANGUAGES } from "../format.ts";
import { FEATURES } from "../plans.ts";
import { givenText, type Endpoint } from "./common.ts";
import { instant } from "./values.ts";

export const MAX_QUESTION_LENGTH = 500;

export const usageSchema = z.object({
  remaining: z.int().nullable().describe("Null when there is no limit"),
  resetsAt: instant,
  serverTime: instant,
});
export type Usage = z.infer<typeof usageSchema>;

export const citationSchema = z.object({
  type: z.enum(["posting", "gazette", "job"]),
  id: z.string(),
  label: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

export const answerLinkSchema = z.object({
  type: z
    .enum(["list", "calls", "resolutions", "calculator", "go"])
    .describe("Calls and resolutions are two lists"),
  path: z.string().nullable().describe("A screen of the app, with its query. Null for an offer of GO"),
  needs: z.enum(FEATURES).nullable().describe("What a free user must buy first"),
});
export type AnswerLink = z.infer<typeof answerLinkSchema>;

export const replySchema = z.object({
  text: z.string(),
  citations: z.array(citationSchema).describe("In the answer's order"),
  total: z.int().describe("How many rows were found. The best of them are cited"),
  links: z.array(answerLinkSchema),
});
export type Reply = z.infer<typeof replySchema>;

export const answerSchema = usageSchema.extend(replySchema.shape);
export type Answer = z.infer<typeof answerSchema>;

export const assistantEndpoints = {
  ask: {
    method: "POST",
    path: "/assistant",
    summary: "Ask a question about the platform's data",
    body: z.object({
      question: givenText(MAX_QUESTION_LENGTH),
      language: z.enum(LANGUAGES).optional(),
      requestId: givenText(100).optional().describe("Sent again, it gives the same answer at no cost"),
    }),
    response: answerSchema,
  },
  usage: {
    method: "GET",
    path: "/assistant/usage",
    summary: "The questions left today",
    response: usageSchema,
  },
} as const satisfies Record<string, Endpoint>;
