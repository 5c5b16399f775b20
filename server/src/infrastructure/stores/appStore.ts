import { Refusal, type LedgerFact } from "@destinos/core";
import { X509Certificate } from "@peculiar/x509";
import { importPKCS8, SignJWT } from "jose";
import { readFileSync } from "node:fs";
import { z } from "zod";
import type { Store, StoreStatement } from "../../application/billing/ports.ts";
import type { Clock } from "../../application/ports.ts";
import { allOrNone, type Settings } from "../settings.ts";
import { verifyAppleData, type AppleTrust } from "./appleSignature.ts";
import { callStore, planOfProduct } from "./storeCalls.ts";

const SANDBOX_PREFIX = "sandbox:";
const [EXPIRED, IN_BILLING_RETRY, REVOKED] = [2, 3, 5];

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  transactionId: z.string(),
  webOrderLineItemId: z.string().optional(),
  productId: z.string(),
  environment: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
});
const renewalSchema = z.object({
  signedDate: z.number(),
  autoRenewStatus: z.number(),
  isInBillingRetryPeriod: z.boolean().optional(),
  gracePeriodExpiresDate: z.number().optional(),
});
const signedPair = z
  .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string(), status: z.number() })
  .partial();
const notificationSchema = z.object({ notificationType: z.string(), data: signedPair.optional() });
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(signedPair) })) });

/** Undefined unless the App Store is configured. */
export function appStore(settings: Settings, clock: Clock): Store | undefined {
  const config = allOrNone(
    settings,
    "APP_STORE_BUNDLE_ID",
    "APP_STORE_APP_ID",
    "APP_STORE_ROOT_CERTS",
    "APP_STORE_KEY_FILE",
    "APP_STORE_KEY_ID",
    "APP_STORE_ISSUER_ID",
  );
  if (!config) return undefined;
  const privateKey = readFileSync(config.APP_STORE_KEY_FILE, "utf8");
  const trust: AppleTrust = {
    roots: config.APP_STORE_ROOT_CERTS.map((file) => new X509Certificate(readFileSync(file))),
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APP_ID,
    environments: settings.APP_STORE_SANDBOX ? ["Production", "Sandbox"] : ["Production"],
  };
  const verified = (jws: string, kind: Parameters<typeof verifyAppleData>[1]): Promise<unknown> =>
    verifyAppleData(jws, kind, trust, clock.now().getTime());

  /** Dates decide, not the notification's name. Empty for another product or no transaction. */
  async function statementsOf({
    signedTransactionInfo,
    signedRenewalInfo,
    status,
  }: z.infer<typeof signedPair>): Promise<StoreStatement[]> {
    const transaction = signedTransactionInfo
      ? transactionSchema.safeParse(await verified(signedTransactionInfo, "transaction")).data
      : undefined;
    const planId = planOfProduct(settings, transaction?.productId);
    if (!transaction || !planId) return [];
    const renewal = signedRenewalInfo
      ? renewalSchema.safeParse(await verified(signedRenewalInfo, "renewalInfo")).data
      : undefined;
    // A restore can give one period a new transaction id, but keeps this one.
    const periodId = transaction.webOrderLineItemId ?? transaction.transactionId;
    const over = status === EXPIRED || status === IN_BILLING_RETRY || status === REVOKED;
    const facts: LedgerFact[] = [
      {
        kind: "period",
        periodId,
        planId,
        signedAt: transaction.signedDate,
        startsAt: transaction.purchaseDate,
        expiresAt:
          status === EXPIRED
            ? Math.min(transaction.expiresDate, transaction.signedDate)
            : transaction.expiresDate,
        trial: transaction.offerType === 1 && transaction.offerDiscountType === "FREE_TRIAL",
        refunded: transaction.revocationDate !== undefined,
      },
    ];
    if (renewal) {
      const graceUntil =
        !over && (renewal.gracePeriodExpiresDate ?? 0) > transaction.expiresDate
          ? (renewal.gracePeriodExpiresDate ?? null)
          : null;
      facts.push({
        kind: "renewal",
        periodId,
        signedAt: renewal.signedDate,
        autoRenew: renewal.autoRenewStatus === 1,
        billingIssue: graceUntil !== null || renewal.isInBillingRetryPeriod === true,
        graceUntil,
      });
    }
    return [
      {
        subscriptionId:
          (transaction.environment === "Sandbox" ? SANDBOX_PREFIX : "") + transaction.originalTransactionId,
        facts,
      },
    ];
  }

  async function lookUp(subscriptionId: string): Promise<StoreStatement[]> {
    const now = Math.floor(clock.now().getTime() / 1000);
    const bearer = await new SignJWT({ bid: trust.bundleId })
      .setProtectedHeader({ alg: "ES256", kid: config?.APP_STORE_KEY_ID, typ: "JWT" })
      .setIssuer(config?.APP_STORE_ISSUER_ID ?? "")
      .setAudience("appstoreconnect-v1")
      .setIssuedAt(now)
      .setExpirationTime(now + 300)
      .sign(await importPKCS8(privateKey, "ES256"));
    const base = subscriptionId.startsWith(SANDBOX_PREFIX)
      ? settings.APP_STORE_SANDBOX_API_URL
      : settings.APP_STORE_API_URL;
    const url = `${base}/inApps/v1/subscriptions/${encodeURIComponent(subscriptionId.replace(SANDBOX_PREFIX, ""))}`;
    const reply = await callStore(url, { headers: { authorization: `Bearer ${bearer}` } }, statusesSchema);
    return (
      await Promise.all((reply?.data ?? []).flatMap((group) => group.lastTransactions).map(statementsOf))
    ).flat();
  }

  return {
    lookUp,
    async verifyReceipt(receipt) {
      const [statement] = await statementsOf({ signedTransactionInfo: receipt });
      if (!statement) throw new Refusal("invalid_receipt", "This transaction is not for a GO subscription.");
      // The receipt may predate a refund that no notification reported. If Apple does not answer, reconciliation asks later.
      const latest = await lookUp(statement.subscriptionId).catch(() => []);
      const added = latest
        .filter(({ subscriptionId }) => subscriptionId === statement.subscriptionId)
        .flatMap(({ facts }) => facts);
      return { ...statement, facts: [...statement.facts, ...added] };
    },
    async readNotification(body) {
      const signedPayload = z.object({ signedPayload: z.string() }).safeParse(body).data?.signedPayload ?? "";
      return statementsOf(
        notificationSchema.safeParse(await verified(signedPayload, "notification")).data?.data ?? {},
      );
    },
  };
}
