import { Refusal, type Charge, type LedgerFact, type PlanId } from "@destinos/core";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { isFinalRefusal, type Store, type StoreStatement } from "../../application/billing/ports.ts";
import type { Clock } from "../../application/ports.ts";
import { InputError } from "../../domain/errors.ts";
import { idTokenVerifier } from "../openId.ts";
import { callProvider, jwtSigner } from "../providerCalls.ts";
import { allOrNone, type Settings } from "../settings.ts";
import { planOfProduct } from "./products.ts";

const PLAY = "Google Play";
const STATES_WITH_ACCESS = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const moneySchema = z.object({
  currencyCode: z.string(),
  units: z.coerce.number().default(0),
  nanos: z.number().default(0),
});
const lineSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
  latestSuccessfulOrderId: z.string().default("order"),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean(), recurringPrice: moneySchema })
    .partial()
    .optional(),
  offerDetails: z.object({ basePlanId: z.string().optional() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});
const purchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace("SUBSCRIPTION_STATE_", "")),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(lineSchema),
});
const purchaseRef = z.object({ purchaseToken: z.string() }).optional();
const noticeSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseRef,
  voidedPurchaseNotification: purchaseRef,
});
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });

type Line = z.infer<typeof lineSchema>;

/** 400 is a malformed token and 410 one that is gone for good. 404 is not final: it may mean a wrong PLAY_PACKAGE. */
const isFinal = (status: number): boolean => status === 400 || status === 410;

function accessTokens(keyFile: string, clock: Clock): () => Promise<string> {
  const account = serviceAccountSchema.safeParse(JSON.parse(readFileSync(keyFile, "utf8"))).data;
  if (!account) throw new InputError("PLAY_KEY_FILE is not a service account's JSON key.");
  const sign = jwtSigner(account.private_key, { alg: "RS256" }, clock);
  const scope = "https://www.googleapis.com/auth/androidpublisher";
  let cached = { token: "", until: 0 };
  return async () => {
    const now = clock.now().getTime();
    if (now < cached.until) return cached.token;
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion: await sign({ iss: account.client_email, aud: account.token_uri, scope }),
    });
    const grant = await callProvider("Google", account.token_uri, { method: "POST", body }, grantSchema);
    cached = { token: grant.access_token, until: now + (grant.expires_in - 60) * 1000 };
    return cached.token;
  };
}

function chargeOf({ autoRenewingPlan }: Line, planId: PlanId): Charge | undefined {
  const price = autoRenewingPlan?.recurringPrice;
  return price && { planId, amount: (price.units * 1e9 + price.nanos) / 1e9, currency: price.currencyCode };
}

function factsOf(line: Line, planId: PlanId, state: string, signedAt: number): LedgerFact[] {
  const periodId = line.latestSuccessfulOrderId;
  return [
    {
      kind: "period",
      periodId,
      signedAt,
      planId,
      // Play gives no start for a renewal. Renewals' order ids end in "..0", "..1" and so on, which orders them.
      startsAt: Number(/\.\.(\d+)$/.exec(periodId)?.[1] ?? -1) + 1,
      expiresAt: STATES_WITH_ACCESS.includes(state)
        ? line.expiryTime
        : Math.min(line.expiryTime, signedAt - 1000),
      trial: Boolean(line.offerPhase?.freeTrial),
      refunded: false,
    },
    {
      kind: "renewal",
      periodId,
      signedAt,
      autoRenew: line.autoRenewingPlan?.autoRenewEnabled ?? false,
      billingIssue: state === "IN_GRACE_PERIOD" || state === "ON_HOLD",
      graceUntil: null,
      nextCharge: chargeOf(line, planId),
    },
  ];
}

function noticeIn(body: unknown): z.infer<typeof noticeSchema> {
  try {
    return noticeSchema.parse(
      JSON.parse(Buffer.from(pushSchema.parse(body).message.data, "base64").toString()),
    );
  } catch {
    throw new Refusal("invalid_request", "The body is not a Play notification.");
  }
}

/** Undefined unless Google Play is configured. A notification only says that something changed; the look-up is the truth. */
export function playStore(settings: Settings, clock: Clock): Store | undefined {
  const config = allOrNone(settings, "PLAY_PACKAGE", "PLAY_KEY_FILE");
  if (!config) return undefined;
  const push = allOrNone(settings, "PLAY_PUSH_AUDIENCE", "PLAY_PUSH_EMAIL");
  const verifyPush = push && idTokenVerifier(settings, "google", [push.PLAY_PUSH_AUDIENCE], clock);
  const accessToken = accessTokens(config.PLAY_KEY_FILE, clock);
  const purchases = `${settings.PLAY_API_URL}/androidpublisher/v3/applications/${config.PLAY_PACKAGE}/purchases`;
  const headers = async (): Promise<Record<string, string>> => ({
    authorization: `Bearer ${await accessToken()}`,
    "content-type": "application/json",
  });
  const planOf = ({ productId, offerDetails }: Line): PlanId | null =>
    planOfProduct(settings, productId, `${productId}:${offerDetails?.basePlanId}`);
  let lastAskedAt = 0;

  /** No refusal is final here: Play refunds a purchase that goes unacknowledged for three days. */
  async function acknowledge(productId: string, token: string): Promise<void> {
    const url = `${purchases}/subscriptions/${encodeURIComponent(productId)}/tokens/${encodeURIComponent(token)}:acknowledge`;
    await callProvider(PLAY, url, { method: "POST", headers: await headers(), body: "{}" }, z.unknown());
  }

  async function lookUp(token: string): Promise<StoreStatement[]> {
    // Dated when asked, and never twice alike, so that a slow old reply cannot replace a newer one.
    lastAskedAt = Math.max(clock.now().getTime(), lastAskedAt + 1);
    const signedAt = lastAskedAt;
    const url = `${purchases}/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
    const purchase = await callProvider(PLAY, url, { headers: await headers(), isFinal }, purchaseSchema);
    const [line] = purchase.lineItems.filter(planOf).sort((a, b) => b.expiryTime - a.expiryTime);
    const planId = line && planOf(line);
    if (!line || !planId || (purchase.testPurchase && !settings.PLAY_TEST_PURCHASES)) return [];

    const state = purchase.subscriptionState;
    // Nothing is paid yet, so it grants nothing and retires nothing. Its owner is kept for when it is.
    if (state.startsWith("PENDING") || !line.expiryTime)
      return [{ subscriptionId: token, facts: [], askAgain: state === "PENDING" }];
    const unacknowledged =
      STATES_WITH_ACCESS.includes(state) && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
    return [
      {
        subscriptionId: token,
        replaces: purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken,
        acknowledge: unacknowledged ? () => acknowledge(line.productId, token) : undefined,
        facts: factsOf(line, planId, state, signedAt),
      },
    ];
  }

  return {
    lookUp,
    async verifyReceipt(token) {
      const [statement] = await lookUp(token);
      if (!statement)
        throw new Refusal("invalid_receipt", "Google Play knows no GO subscription with this token.");
      return statement;
    },
    async readNotification(body, authorization) {
      const sender = await verifyPush?.(authorization?.replace(/^Bearer /i, "") ?? "");
      if (!push || sender?.verifiedEmail !== push.PLAY_PUSH_EMAIL)
        throw new Refusal("invalid_token", "The notification is not from this app's service account.");
      const notice = noticeIn(body);
      const token = (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
      if (!token || notice.packageName !== config.PLAY_PACKAGE) return [];
      // Pub/Sub delivers again after any error, which is of no use for a token that is gone.
      return lookUp(token).catch((error: unknown) => (isFinalRefusal(error) ? [] : Promise.reject(error)));
    },
  };
}
