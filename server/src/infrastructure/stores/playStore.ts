import { Refusal } from "@destinos/core";
import { importPKCS8, SignJWT } from "jose";
import { readFileSync } from "node:fs";
import { z } from "zod";
import type { Store, StoreStatement } from "../../application/billing/ports.ts";
import type { Clock } from "../../application/ports.ts";
import { InputError } from "../../domain/errors.ts";
import { idTokenVerifier } from "../openId.ts";
import { allOrNone, type Settings } from "../settings.ts";
import { callStore, planOfProduct } from "./storeCalls.ts";

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const time = z.iso.datetime({ offset: true }).transform(Date.parse);
const purchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace("SUBSCRIPTION_STATE_", "")),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: time.optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerDetails: z.object({ basePlanId: z.string().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
const purchaseRef = z.object({ purchaseToken: z.string() }).optional();
const noticeSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseRef,
  voidedPurchaseNotification: purchaseRef,
});
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });

function accessTokens(keyFile: string, clock: Clock): () => Promise<string> {
  const account = serviceAccountSchema.safeParse(JSON.parse(readFileSync(keyFile, "utf8"))).data;
  if (!account) throw new InputError("PLAY_KEY_FILE is not a service account's JSON key.");
  let cached = { token: "", until: 0 };
  return async () => {
    const now = Math.floor(clock.now().getTime() / 1000);
    if (now < cached.until) return cached.token;
    const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(now + 3600)
      .sign(await importPKCS8(account.private_key, "RS256"));
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const grant = await callStore(
      account.token_uri,
      { method: "POST", body },
      z.object({ access_token: z.string(), expires_in: z.number() }),
    );
    if (!grant) throw new Refusal("unavailable", "The store refused this server's key.");
    cached = { token: grant.access_token, until: now + grant.expires_in - 60 };
    return cached.token;
  };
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
  let lastAskedAt = 0;

  async function lookUp(token: string): Promise<StoreStatement[]> {
    // Dated when asked, and never twice alike, so that a slow old reply cannot replace a newer one.
    const signedAt = (lastAskedAt = Math.max(clock.now().getTime(), lastAskedAt + 1));
    const purchase = await callStore(
      `${purchases}/subscriptionsv2/tokens/${encodeURIComponent(token)}`,
      { headers: await headers() },
      purchaseSchema,
    );
    const planOf = (line: z.infer<typeof purchaseSchema>["lineItems"][number]) =>
      planOfProduct(settings, line.productId, `${line.productId}:${line.offerDetails?.basePlanId}`);
    const line = purchase?.lineItems
      .filter(planOf)
      .sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0))[0];
    if (!purchase || !line || (purchase.testPurchase && !settings.PLAY_TEST_PURCHASES)) return [];

    const state = purchase.subscriptionState;
    // Nothing is paid yet, so it grants nothing and retires nothing. Its owner is kept for when it is.
    if (state.startsWith("PENDING") || !line.expiryTime) return [{ subscriptionId: token, facts: [] }];
    const grants = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"].includes(state);
    const periodId = line.latestSuccessfulOrderId ?? "order";
    const acknowledge = async (): Promise<void> => {
      const url = `${purchases}/subscriptions/${encodeURIComponent(line.productId)}/tokens/${encodeURIComponent(token)}:acknowledge`;
      await callStore(url, { method: "POST", headers: await headers(), body: "{}" }, z.unknown());
    };
    return [
      {
        subscriptionId: token,
        replaces: purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken,
        acknowledge:
          grants && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING"
            ? acknowledge
            : undefined,
        facts: [
          // Play gives no start for a renewal. Renewals' order ids end in "..0", "..1" and so on, which orders them.
          {
            kind: "period",
            periodId,
            signedAt,
            planId: planOf(line),
            startsAt: Number(/\.\.(\d+)$/.exec(periodId)?.[1] ?? -1) + 1,
            expiresAt: grants ? line.expiryTime : Math.min(line.expiryTime, signedAt - 1000),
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
          },
        ],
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
      let notice;
      try {
        notice = noticeSchema.parse(
          JSON.parse(Buffer.from(pushSchema.parse(body).message.data, "base64").toString()),
        );
      } catch {
        throw new Refusal("invalid_request", "The body is not a Play notification.");
      }
      const token = (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
      return token && notice.packageName === config.PLAY_PACKAGE ? lookUp(token) : [];
    },
  };
}
