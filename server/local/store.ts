// A stand-in for an app store, for local mode. It renews only when told to.
import { TZDate } from "@date-fns/tz";
import {
  mergeFacts,
  Refusal,
  standingOf,
  type LedgerFact,
  type LocalStoreEvent,
  type PeriodFact,
  type PlanId,
  type RenewalFact,
  type StorePlan,
} from "@destinos/core";
import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { addFacts } from "../src/application/billing/subscriptions.ts";
import type { Store } from "../src/application/billing/ports.ts";
import type { Context } from "../src/application/ports.ts";
import type { Db } from "../src/db/queries.ts";
import { localReceipts, localStoreAccounts } from "../src/db/schema.ts";
import { randomToken } from "../src/domain/ids.ts";

type Account = typeof localStoreAccounts.$inferSelect;

/** Invented prices: the real ones are set in each store. */
const PRICES_EUR: Record<PlanId, number> = { monthly: 4.99, yearly: 39.99 };
const TRIAL_DAYS = 7;
const GRACE_DAYS = 16;

const isActive = (account: Account | undefined, now: number): boolean =>
  (standingOf(account?.facts ?? [])?.accessUntil ?? 0) > now;
const mayTry = (account: Account | undefined, now: number): boolean =>
  !account?.trialUsed && !isActive(account, now);
const periodEnd = (planId: PlanId | null, from: number): number =>
  addMonths(new TZDate(from, "UTC"), planId === "yearly" ? 12 : 1).getTime();
const currentPeriod = ({ facts }: Account): PeriodFact | undefined =>
  facts
    .filter((fact) => fact.kind === "period")
    .sort((a, b) => a.startsAt - b.startsAt)
    .at(-1);

/** Later than all that the account has, even if the clock was set back. */
const signingTime = ({ facts }: Account, now: number): number =>
  Math.max(now, ...facts.map((fact) => fact.signedAt + 1));

function renewing({ periodId, planId }: PeriodFact, signedAt: number): RenewalFact {
  return {
    kind: "renewal",
    periodId,
    signedAt,
    autoRenew: true,
    billingIssue: false,
    graceUntil: null,
    nextCharge: planId ? { planId, amount: PRICES_EUR[planId], currency: "EUR" } : undefined,
  };
}

function newPeriod(planId: PlanId | null, signedAt: number, expiresAt: number, trial = false): LedgerFact[] {
  const period: PeriodFact = {
    kind: "period",
    periodId: randomUUID(),
    planId,
    startsAt: signedAt,
    expiresAt,
    trial,
    refunded: false,
    signedAt,
  };
  return [period, renewing(period, signedAt)];
}

function eventFacts(type: LocalStoreEvent, period: PeriodFact, signedAt: number, now: number): LedgerFact[] {
  const ending = { ...renewing(period, signedAt), autoRenew: false };
  const paidUntil = period.refunded ? now : Math.max(period.expiresAt, now);
  switch (type) {
    case "renew":
      return newPeriod(period.planId, signedAt, periodEnd(period.planId, paidUntil));
    case "cancel":
      return [ending];
    case "grace":
      return [
        {
          ...ending,
          autoRenew: true,
          billingIssue: true,
          graceUntil: paidUntil + GRACE_DAYS * millisecondsInDay,
        },
      ];
    case "expire":
      return [{ ...period, signedAt, expiresAt: Math.min(period.expiresAt, now) }, ending];
    case "refund":
      return [{ ...period, signedAt, refunded: true }];
  }
}

async function lockAccount(tx: Db, name: string): Promise<Account> {
  const [account] = await tx
    .insert(localStoreAccounts)
    .values({ account: name })
    .onConflictDoUpdate({ target: localStoreAccounts.account, set: { account: name } })
    .returning();
  return account as Account;
}

async function issueReceipt(
  db: Db,
  { subscriptionId, facts }: Pick<Account, "subscriptionId" | "facts">,
): Promise<string[]> {
  if (!subscriptionId) return [];
  const receipt = `local.${randomToken()}`;
  await db.insert(localReceipts).values({ receipt, subscriptionId, facts });
  return [receipt];
}

export async function describeLocalAccount(
  { db, clock }: Context,
  name: string,
): Promise<{ plans: StorePlan[]; receipts: string[] }> {
  const [account] = await db.select().from(localStoreAccounts).where(eq(localStoreAccounts.account, name));
  const plans = (["monthly", "yearly"] as const).map((id) => ({
    id,
    priceEur: PRICES_EUR[id],
    trialDays: id === "yearly" && mayTry(account, clock.now().getTime()) ? TRIAL_DAYS : null,
  }));
  return { plans, receipts: account ? await issueReceipt(db, account) : [] };
}

export function buyLocally({ db, clock }: Context, name: string, planId: PlanId): Promise<string> {
  const now = clock.now().getTime();
  return db.transaction(async (tx) => {
    let account = await lockAccount(tx, name);
    const active = isActive(account, now);
    if (!active || currentPeriod(account)?.planId !== planId) {
      const trial = planId === "yearly" && mayTry(account, now);
      const bought = newPeriod(
        planId,
        signingTime(account, now),
        trial ? now + TRIAL_DAYS * millisecondsInDay : periodEnd(planId, now),
        trial,
      );
      const subscription = active
        ? { facts: [...account.facts, ...bought] }
        : { subscriptionId: randomUUID(), facts: bought };
      account = { ...account, ...subscription, trialUsed: account.trialUsed || trial };
      await tx.update(localStoreAccounts).set(account).where(eq(localStoreAccounts.account, name));
    }
    return (await issueReceipt(tx, account))[0] as string;
  });
}

/** Changes the subscription and tells the ledger, as a store's notification does. */
export async function sendLocalEvent(
  { db, clock }: Context,
  name: string,
  type: LocalStoreEvent,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const account = await lockAccount(tx, name);
    const period = currentPeriod(account);
    if (!period || !account.subscriptionId)
      throw new Refusal("not_found", "This store account has no subscription.");
    const facts = mergeFacts([
      ...account.facts,
      ...eventFacts(type, period, signingTime(account, now.getTime()), now.getTime()),
    ]);
    await tx.update(localStoreAccounts).set({ facts }).where(eq(localStoreAccounts.account, name));
    await addFacts(tx, { store: "local", id: account.subscriptionId }, facts, now);
  });
}

export function localStore(db: Db): Store {
  return {
    async verifyReceipt(receipt) {
      const [issued] = await db.select().from(localReceipts).where(eq(localReceipts.receipt, receipt));
      if (!issued) throw new Refusal("invalid_receipt", "The local store did not issue this receipt.");
      return issued;
    },
  };
}
