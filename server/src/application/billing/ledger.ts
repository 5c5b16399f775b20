// The three ways in which a store's word reaches the ledger: a receipt, a notification, and our own question.
import { Refusal, STORES, type PeriodFact, type StoreName } from "@destinos/core";
import { and, eq, inArray, lte } from "drizzle-orm";
import pLimit from "p-limit";
import type { Db } from "../../db/queries.ts";
import { subscriptions, users } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import { sendAlertsSoon } from "../alerts/sendAlerts.ts";
import type { Context } from "../ports.ts";
import { addFacts, checkAgainSoon, nextCheck, setOwner, type Subscription } from "./subscriptions.ts";
import { isFinalRefusal, type Store, type StoreStatement } from "./ports.ts";
import { clearFault, noteFault } from "./storeFaults.ts";

export interface Claim {
  userId: string;
  transfer: boolean;
}

const LOOK_UPS_AT_ONCE = 4;

/** An empty period that starts after every other, and so ends a replaced subscription for good. */
const RETIREMENT: PeriodFact = {
  kind: "period",
  periodId: "replaced",
  planId: null,
  startsAt: Number.MAX_SAFE_INTEGER,
  expiresAt: 0,
  trial: false,
  refunded: false,
  signedAt: 0,
};

/** Stores a statement's facts. Gives the owner: its own, or else the replaced subscription's, or else the buyer. */
async function addStatement(
  tx: Db,
  store: StoreName,
  statement: StoreStatement,
  now: Date,
): Promise<string | null> {
  const { subscriptionId: id, facts, replaces, buyerId } = statement;
  const own = await addFacts(tx, { store, id }, facts, now);
  const replaced = replaces ? await addFacts(tx, { store, id: replaces }, [RETIREMENT], now) : null;
  const owner = own.userId ?? replaced?.userId;
  if (owner) return owner;
  return buyerId && (await tx.$count(users, eq(users.id, buyerId))) ? buyerId : null;
}

async function recordStatement(
  context: Context,
  store: StoreName,
  statement: StoreStatement,
  claim?: Claim,
): Promise<void> {
  const now = context.clock.now();
  const key = { store, id: statement.subscriptionId };
  const owner = await context.db.transaction(async (tx) => {
    const known = await addStatement(tx, store, statement, now);
    const userId = claim?.transfer ? claim.userId : (known ?? claim?.userId);
    if (userId) await setOwner(tx, key, userId);
    // The retry is booked before the store is told, so that a crash in between loses nothing.
    if (statement.askAgain || statement.acknowledge) await checkAgainSoon(tx, key, now);
    return userId;
  });
  try {
    await statement.acknowledge?.();
    await clearFault(context, key);
  } catch (error) {
    await noteFault(context, key, "A purchase is not acknowledged, and is refunded after three days.", error);
  }
  if (claim && owner !== claim.userId)
    throw new Refusal("owned_elsewhere", "This subscription belongs to another account.");
}

function configured({ stores }: Context, name: StoreName): Store {
  const store = stores[name];
  if (!store)
    throw new Refusal("store_unavailable", `This server does not accept purchases from the store "${name}".`);
  return store;
}

export async function redeemReceipt(
  context: Context,
  store: StoreName,
  receipt: string,
  claim: Claim,
): Promise<void> {
  const statement = await configured(context, store)
    .verifyReceipt(receipt)
    .catch((error: unknown) => {
      if (!isFinalRefusal(error)) context.log(`${store}: A receipt could not be checked. ${reasonOf(error)}`);
      throw error;
    });
  await recordStatement(context, store, statement, claim);
  sendAlertsSoon(context);
}

export async function receiveNotification(
  context: Context,
  store: StoreName,
  body: unknown,
  authorization?: string,
): Promise<void> {
  for (const statement of (await configured(context, store).readNotification?.(body, authorization)) ?? [])
    await recordStatement(context, store, statement);
  sendAlertsSoon(context);
}

/** Asks the store about one subscription. No error takes away what is stored. */
export async function reconcileOne(context: Context, subscription: Subscription): Promise<void> {
  const { store, id, facts } = subscription;
  if (store === "operator") return;
  const lookUp = context.stores[store]?.lookUp;
  if (!lookUp) return;
  const now = context.clock.now();
  const checkAtUsualTime = (): Promise<unknown> =>
    context.db.transaction((tx) => addFacts(tx, subscription, [], now));
  await checkAgainSoon(context.db, subscription, now);
  try {
    const statements = await lookUp(id);
    await checkAtUsualTime();
    for (const statement of statements) await recordStatement(context, store, statement);
    // It had lapsed, so a renewal may have brought GO back, and with it the alerts that waited.
    if (subscription.accessUntil <= now) sendAlertsSoon(context);
  } catch (error) {
    await noteFault(context, subscription, "A subscription could not be checked.", error);
    const longOver = facts.length > 0 && !nextCheck(facts, now.getTime());
    if (isFinalRefusal(error) || longOver) await checkAtUsualTime();
  }
}

/** Catches what notifications missed. Gives the number of subscriptions that were due. */
export async function reconcile(context: Context): Promise<number> {
  const askable = STORES.filter((name) => context.stores[name]?.lookUp);
  const due = await context.db
    .select()
    .from(subscriptions)
    .where(and(inArray(subscriptions.store, askable), lte(subscriptions.checkAt, context.clock.now())));
  await pLimit(LOOK_UPS_AT_ONCE).map(due, (subscription) => reconcileOne(context, subscription));
  return due.length;
}
