import { Refusal, type LedgerFact, type PeriodFact, type PlanId, type RenewalFact } from "@destinos/core";
import { X509Certificate } from "@peculiar/x509";
import { readFileSync } from "node:fs";
import { z } from "zod";
import type { Store, StoreStatement } from "../../application/billing/ports.ts";
import type { Clock } from "../../application/ports.ts";
import { callProvider, jwtSigner } from "../providerCalls.ts";
import { allOrNone, type Settings } from "../settings.ts";
import { verifyAppleData, type AppleDataKind, type AppleTrust } from "./appleSignature.ts";
import { planOfProduct } from "./products.ts";
import { revocationCheck } from "./revocation.ts";

const SANDBOX_PREFIX = "sandbox:";
const [EXPIRED, IN_BILLING_RETRY, REVOKED] = [2, 3, 5];
/**
 * The API's codes for an invalid id, and for an account, app or transaction that does not exist.
 * Their neighbours 4040002, 4040004 and 4040006 also come with status 404, but ask for a retry.
 */
const FINAL_ERRORS = [4000006, 4000008, 4040001, 4040003, 4040005, 4040010];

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
  appAccountToken: z.guid().toLowerCase().optional().catch(undefined),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
});
const renewalSchema = z.object({
  signedDate: z.number(),
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().optional(),
  renewalPrice: z.number().optional(),
  currency: z.string().optional(),
  isInBillingRetryPeriod: z.boolean().optional(),
  gracePeriodExpiresDate: z.number().optional(),
});
const signedPair = z
  .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string(), status: z.number() })
  .partial();
const notificationSchema = z.object({ notificationType: z.string(), data: signedPair.optional() });
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(signedPair) })) });

type Transaction = z.infer<typeof transactionSchema>;

/** A restore can give one period a new transaction id, but keeps its line item id. */
const periodIdOf = (transaction: Transaction): string =>
  transaction.webOrderLineItemId ?? transaction.transactionId;

function periodFact(transaction: Transaction, planId: PlanId, status?: number): PeriodFact {
  const { expiresDate, signedDate } = transaction;
  return {
    kind: "period",
    periodId: periodIdOf(transaction),
    planId,
    signedAt: signedDate,
    startsAt: transaction.purchaseDate,
    expiresAt: status === EXPIRED ? Math.min(expiresDate, signedDate) : expiresDate,
    trial: transaction.offerType === 1 && transaction.offerDiscountType === "FREE_TRIAL",
    refunded: transaction.revocationDate !== undefined,
  };
}

function renewalFact(
  transaction: Transaction,
  renewal: z.infer<typeof renewalSchema>,
  nextPlanId: PlanId,
  status?: number,
): RenewalFact {
  const { gracePeriodExpiresDate: graceEnd = 0, renewalPrice: thousandths, currency } = renewal;
  const over = status === EXPIRED || status === IN_BILLING_RETRY || status === REVOKED;
  const inGrace = !over && graceEnd > transaction.expiresDate;
  return {
    kind: "renewal",
    periodId: periodIdOf(transaction),
    signedAt: renewal.signedDate,
    autoRenew: renewal.autoRenewStatus === 1,
    billingIssue: inGrace || renewal.isInBillingRetryPeriod === true,
    graceUntil: inGrace ? graceEnd : null,
    nextCharge:
      thousandths !== undefined && currency
        ? { planId: nextPlanId, amount: thousandths / 1000, currency }
        : undefined,
  };
}

function isFinal(_status: number, body: unknown): boolean {
  return FINAL_ERRORS.includes(z.object({ errorCode: z.number() }).safeParse(body).data?.errorCode ?? 0);
}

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
  const sign = jwtSigner(
    readFileSync(config.APP_STORE_KEY_FILE, "utf8"),
    { alg: "ES256", kid: config.APP_STORE_KEY_ID },
    clock,
  );
  const bearerClaims = {
    iss: config.APP_STORE_ISSUER_ID,
    aud: "appstoreconnect-v1",
    bid: config.APP_STORE_BUNDLE_ID,
  };
  const trust: AppleTrust = {
    roots: config.APP_STORE_ROOT_CERTS.map((file) => new X509Certificate(readFileSync(file))),
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APP_ID,
    environments: settings.APP_STORE_SANDBOX ? ["Production", "Sandbox"] : ["Production"],
    isRevoked: revocationCheck(clock),
  };

  /** Throws unless Apple signed it. Undefined if it is absent, or has another shape. */
  async function read<T>(
    jws: string | undefined,
    kind: AppleDataKind,
    schema: z.ZodType<T>,
  ): Promise<T | undefined> {
    if (jws === undefined) return undefined;
    return schema.safeParse(await verifyAppleData(jws, kind, trust, clock.now().getTime())).data;
  }

  /** Dates decide, not the notification's name. Empty for another product or no transaction. */
  async function statementsOf(pair: z.infer<typeof signedPair>): Promise<StoreStatement[]> {
    const transaction = await read(pair.signedTransactionInfo, "transaction", transactionSchema);
    const planId = planOfProduct(settings, transaction?.productId);
    if (!transaction || !planId) return [];
    const renewal = await read(pair.signedRenewalInfo, "renewalInfo", renewalSchema);
    const nextPlanId = planOfProduct(settings, renewal?.autoRenewProductId) ?? planId;
    const facts: LedgerFact[] = [periodFact(transaction, planId, pair.status)];
    if (renewal) facts.push(renewalFact(transaction, renewal, nextPlanId, pair.status));
    const prefix = transaction.environment === "Sandbox" ? SANDBOX_PREFIX : "";
    return [
      {
        subscriptionId: prefix + transaction.originalTransactionId,
        buyerId: transaction.appAccountToken,
        facts,
      },
    ];
  }

  async function lookUp(subscriptionId: string): Promise<StoreStatement[]> {
    const base = subscriptionId.startsWith(SANDBOX_PREFIX)
      ? settings.APP_STORE_SANDBOX_API_URL
      : settings.APP_STORE_API_URL;
    const url = `${base}/inApps/v1/subscriptions/${encodeURIComponent(subscriptionId.replace(SANDBOX_PREFIX, ""))}`;
    const headers = { authorization: `Bearer ${await sign(bearerClaims)}` };
    const { data } = await callProvider("The App Store", url, { headers, isFinal }, statusesSchema);
    return (await Promise.all(data.flatMap((group) => group.lastTransactions).map(statementsOf))).flat();
  }

  return {
    productIds: { monthly: settings.PRODUCT_MONTHLY, yearly: settings.PRODUCT_YEARLY },
    lookUp,
    async verifyReceipt(receipt) {
      const [statement] = await statementsOf({ signedTransactionInfo: receipt });
      if (!statement) throw new Refusal("invalid_receipt", "This transaction is not for a GO subscription.");
      // The receipt may predate a refund that no notification reported, and says nothing of the next charge.
      const latest = await lookUp(statement.subscriptionId).catch(() => null);
      if (!latest) return { ...statement, askAgain: true };
      const added = latest
        .filter(({ subscriptionId }) => subscriptionId === statement.subscriptionId)
        .flatMap(({ facts }) => facts);
      return { ...statement, facts: [...statement.facts, ...added] };
    },
    async readNotification(body) {
      const signedPayload = z.object({ signedPayload: z.string() }).safeParse(body).data?.signedPayload ?? "";
      return statementsOf((await read(signedPayload, "notification", notificationSchema))?.data ?? {});
    },
  };
}
