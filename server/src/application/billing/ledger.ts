import { mergeFacts, Refusal, standingOf, type LedgerFact, type StoreName } from "@destinos/core";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { and, eq, lte, type SQL } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { subscriptions } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import type { Context } from "../ports.ts";
import type { Store, StoreStatement } from "./ports.ts";

export type Subscription = typeof subscriptions.$inferSelect;
type Key = Pick<Subscription, "store" | "id">;

export interface Claim {
  userId: string;
  transfer: boolean;
}

const RETRY_MS = 10 * millisecondsInMinute;
/** Both stores retry a failed payment for up to this long. */
const RECOVERY_MS = 60 * millisecondsInDay;

const matching = ({ store, id }: Key): SQL | undefined =>
  and(eq(subscriptions.store, store), eq(subscriptions.id, id));

/** Daily, and at the moment of expiry. */
function nextCheck(facts: LedgerFact[], now: number): Date | null {
  const accessUntil = standingOf(facts)?.accessUntil ?? 0;
  if (accessUntil > now) return new Date(Math.min(accessUntil, now + millisecondsInDay));
  const lastEnd = Math.max(
    accessUntil,
    ...facts.map((fact) => (fact.kind === "period" ? fact.expiresAt : 0)),
  );
  return now - lastEnd < RECOVERY_MS ? new Date(now + millisecondsInDay) : null;
}

/** Merges facts into a subscription, which stays locked until the transaction ends. */
export async function addFacts(tx: Db, key: Key, added: LedgerFact[], now: Date): Promise<Subscription> {
  await tx
    .insert(subscriptions)
    .values({ ...key, facts: [], accessUntil: new Date(0) })
    .onConflictDoNothing();
  const [stored] = await tx.select().from(subscriptions).where(matching(key)).for("update");
  const facts = mergeFacts([...(stored?.facts ?? []), ...added]);
  const derived = {
    facts,
    accessUntil: new Date(standingOf(facts)?.accessUntil ?? 0),
    checkAt: nextCheck(facts, now.getTime()),
  };
  await tx.update(subscriptions).set(derived).where(matching(key));
  return { ...key, userId: stored?.userId ?? null, ...derived };
}

export async function setOwner(tx: Db, key: Key, userId: string): Promise<void> {
  await tx.update(subscriptions).set({ userId }).where(matching(key));
}

async function checkAgainSoon({ db, clock }: Context, key: Key): Promise<void> {
  await db
    .update(subscriptions)
    .set({ checkAt: new Date(clock.now().getTime() + RETRY_MS) })
    .where(matching(key));
}

/** The one way into the ledger, for receipts, notifications and reconciliation alike. */
async function recordStatement(
  context: Context,
  store: StoreName,
  statement: StoreStatement,
  claim?: Claim,
): Promise<void> {
  const now = context.clock.now();
  const key = { store, id: statement.subscriptionId };
  const ownedElsewhere = await context.db.transaction(async (tx) => {
    let { userId } = await addFacts(tx, key, statement.facts, now);
    if (statement.replaces) {
      // An empty period that starts after every other retires the old subscription for good.
      const retirement = {
        kind: "period",
        periodId: "replaced",
        planId: null,
        startsAt: Number.MAX_SAFE_INTEGER,
        expiresAt: 0,
        trial: false,
        refunded: false,
        signedAt: 0,
      } as const;
      const old = await addFacts(tx, { store, id: statement.replaces }, [retirement], now);
      userId ??= old.userId;
    }
    const refused = claim && userId !== null && userId !== claim.userId && !claim.transfer;
    const newOwner = claim && !refused ? claim.userId : userId;
    if (newOwner) await setOwner(tx, key, newOwner);
    // Stored before the store is told, so that a crash in between is retried.
    if (statement.acknowledge) await checkAgainSoon({ ...context, db: tx }, key);
    return refused;
  });
  await statement
    .acknowledge?.()
    .catch((error: unknown) =>
      context.log(`${store}: a purchase is not acknowledged yet. ${reasonOf(error)}`),
    );
  if (ownedElsewhere) throw new Refusal("owned_elsewhere", "This subscription belongs to another account.");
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
  await recordStatement(context, store, await configured(context, store).verifyReceipt(receipt), claim);
}

export async function receiveNotification(
  context: Context,
  store: StoreName,
  body: unknown,
  authorization?: string,
): Promise<void> {
  for (const statement of (await configured(context, store).readNotification?.(body, authorization)) ?? [])
    await recordStatement(context, store, statement);
}

/** Asks the store about one subscription. A store that does not answer leaves it as it is. */
export async function reconcileOne(context: Context, { store, id }: Key): Promise<void> {
  const lookUp = store === "operator" ? undefined : context.stores[store]?.lookUp;
  if (!lookUp || store === "operator") return;
  await checkAgainSoon(context, { store, id });
  try {
    const statements = await lookUp(id);
    await context.db.transaction((tx) => addFacts(tx, { store, id }, [], context.clock.now()));
    for (const statement of statements) await recordStatement(context, store, statement);
  } catch (error) {
    context.log(`${store}: a subscription could not be checked. ${reasonOf(error)}`);
  }
}

/** Catches what notifications missed. Gives the number of subscriptions that were due. */
export async function reconcile(context: Context): Promise<number> {
  const due = await context.db
    .select()
    .from(subscriptions)
    .where(lte(subscriptions.checkAt, context.clock.now()));
  for (const subscription of due) await reconcileOne(context, subscription);
  return due.length;
}
