import { z } from "zod";
import { BILLING_PERIODS, PLAN_STATUSES, PLANS, STORES } from "../plans.ts";
import { givenText, instant } from "./common.ts";

export const MAX_QUESTION_LENGTH = 500;
export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
const MAX_FAVOURITE_EDITS = 1000;

export const meSchema = z.object({
  id: z.string(),
  email: z.string().nullable().describe("Only an address that the provider has verified"),
  provider: z.string(),
  plan: z.enum(PLANS),
  planExpiresAt: instant.nullable(),
  trial: z.boolean(),
  planStatus: z.enum(PLAN_STATUSES),
  planId: z.enum(BILLING_PERIODS).nullable(),
  autoRenew: z.boolean(),
  store: z.enum(STORES).nullable(),
  emailAlerts: z.boolean(),
  pushAlerts: z.boolean(),
  createdAt: instant,
  serverTime: instant,
});
export type Me = z.infer<typeof meSchema>;

const favouriteIds = z.array(givenText(100)).max(MAX_FAVOURITE_EDITS).default([]);
export const favouriteEditsSchema = z.object({ add: favouriteIds, remove: favouriteIds });
export type FavouriteEdits = z.infer<typeof favouriteEditsSchema>;

export const savedFavouritesSchema = z.object({
  postingIds: z.array(z.string()),
  notSaved: z.array(z.string()).describe("Additions that did not fit under the maximum, or name no posting"),
});
export type SavedFavourites = z.infer<typeof savedFavouritesSchema>;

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

export const ticketFormSchema = z.object({
  subject: givenText(MAX_SUBJECT_LENGTH),
  message: givenText(MAX_MESSAGE_LENGTH),
});
export type TicketForm = z.infer<typeof ticketFormSchema>;

export const receiptSchema = z.object({ store: z.enum(STORES), receipt: givenText(20_000) });
export type Receipt = z.infer<typeof receiptSchema>;

export const storePlanSchema = z.object({
  id: z.enum(BILLING_PERIODS),
  priceEur: z.number(),
  trialDays: z.int().nullable().describe("Null when this store account is not eligible"),
});
export type StorePlan = z.infer<typeof storePlanSchema>;

export const LOCAL_STORE_EVENTS = ["renew", "cancel", "grace", "expire", "refund"] as const;
export type LocalStoreEvent = (typeof LOCAL_STORE_EVENTS)[number];

export const localEmailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const outboxItemSchema = z.object({
  id: z.string(),
  channel: z.enum(["push", "email"]),
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  gazetteItemId: z.string().nullable(),
  sentAt: instant,
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;
