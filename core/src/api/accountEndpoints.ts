import { z } from "zod";
import { LANGUAGES } from "../format.ts";
import { BILLING_PERIODS } from "../plans.ts";
import { LOCAL_STORE_EVENTS, meSchema, receiptSchema, storePlanSchema, ticketFormSchema } from "./account.ts";
import { done, givenText, type Endpoint } from "./common.ts";
import { OIDC_PROVIDERS } from "./service.ts";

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
