import { z } from "zod";
import { BILLING_PERIODS, PLAN_STATUSES, PLANS, STORES } from "../plans.ts";
import { givenText } from "./common.ts";
import { instant } from "./values.ts";

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;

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
  nextCharge: z
    .object({ planId: z.enum(BILLING_PERIODS), amount: z.number(), currency: z.string() })
    .nullable()
    .default(null)
    .describe("What the store will bill at planExpiresAt, if it renews and the store has said"),
  renewalUnconfirmed: z
    .boolean()
    .default(false)
    .describe("GO was due to renew, and the store could not be asked whether it did"),
  store: z.enum(STORES).nullable(),
  emailAlerts: z.boolean(),
  pushAlerts: z.boolean(),
  callAlerts: z.boolean().default(true),
  reminderAlerts: z.boolean().default(true),
  resultAlerts: z.boolean().default(true),
  createdAt: instant,
  serverTime: instant,
});
export type Me = z.infer<typeof meSchema>;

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
