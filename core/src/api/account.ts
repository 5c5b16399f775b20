import { z } from "zod";
import { LANGUAGES } from "../format.ts";
import { BILLING_PERIODS, PLAN_STATUSES, PLANS, STORES } from "../plans.ts";
import { done, givenText, instant, type Endpoint } from "./common.ts";
import { OIDC_PROVIDERS } from "./service.ts";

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

const storeAccount = givenText(200);
const language = z.enum(LANGUAGES);

export const accountEndpoints = {
  startSignIn: {
    method: "POST",
    path: "/auth/start",
    summary: "A single-use nonce and the provider's request values",
    body: z.object({ provider: z.enum(OIDC_PROVIDERS) }),
    response: z.object({
      nonce: z.string(),
      clientId: z.string(),
      authorizationEndpoint: z.string(),
      redirectUri: z.string(),
    }),
  },
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Exchange a provider's token for a session token",
    body: z.object({
      provider: z.enum([...OIDC_PROVIDERS, "local"]),
      token: givenText(8000),
      code: givenText(1000)
        .optional()
        .describe("Apple's authorization code, which lets deletion revoke access"),
      language: language.optional(),
    }),
    response: z.object({ token: z.string(), me: meSchema }),
  },
  signOut: {
    method: "POST",
    path: "/auth/signout",
    summary: "Revoke this session",
    needs: "account",
    response: done,
  },
  me: {
    method: "GET",
    path: "/me",
    summary: "The account and its plan",
    needs: "account",
    response: meSchema,
  },
  updateMe: {
    method: "PATCH",
    path: "/me",
    summary: "Choose the alerts' channels, kinds and language",
    needs: "account",
    body: z
      .object({
        emailAlerts: z.boolean(),
        pushAlerts: z.boolean(),
        callAlerts: z.boolean(),
        reminderAlerts: z.boolean(),
        resultAlerts: z.boolean(),
        language,
      })
      .partial(),
    response: meSchema,
  },
  deleteMe: {
    method: "DELETE",
    path: "/me",
    summary: "Delete the account and every row about it",
    needs: "account",
    response: done,
  },
  verifyReceipt: {
    method: "POST",
    path: "/entitlements/verify",
    summary: "Check a store receipt and update the plan",
    needs: "account",
    body: receiptSchema.extend({ transfer: z.boolean().optional() }),
    response: meSchema,
  },
  support: {
    method: "POST",
    path: "/support",
    summary: "Open a priority support ticket. The same text within a day is the same ticket",
    needs: "support",
    body: ticketFormSchema,
    response: z.object({ id: z.string() }),
  },
  localStoreAccount: {
    method: "GET",
    path: "/local/store/account",
    summary: "A store account's plans on offer and its receipts",
    query: z.object({ account: storeAccount }),
    response: z.object({ plans: z.array(storePlanSchema), receipts: z.array(z.string()) }),
  },
  localPurchase: {
    method: "POST",
    path: "/local/store/purchase",
    summary: "Buy a plan in the local store",
    body: z.object({ account: storeAccount, planId: z.enum(BILLING_PERIODS) }),
    response: z.object({ receipt: z.string() }),
  },
  localStoreEvent: {
    method: "POST",
    path: "/local/store/events",
    summary: "Deliver a store notification",
    body: z.object({ account: storeAccount, type: z.enum(LOCAL_STORE_EVENTS) }),
    response: done,
  },
} as const satisfies Record<string, Endpoint>;
