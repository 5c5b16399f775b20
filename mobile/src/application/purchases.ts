import { receiptSchema, Refusal, type PlanId } from "@destinos/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Billing, StoreReceipt } from "./billing";
import type { KeptStore } from "./keptStore";
import type { Api } from "./ports";
import type { Session } from "./session";

/** Apple drops a request to buy that nobody approves in a day, and never tells the app of a refusal. */
const PENDING_FOR_MS = 24 * 3_600_000;

const receiptList = z.lazy(() =>
  z.array(receiptSchema.extend({ userId: z.string(), transactionId: z.string().optional() })),
);
const heldSchema = z.lazy(() =>
  z.object({
    /** What the store has charged for and the server has not yet confirmed. */
    receipts: receiptList,
    /** A purchase that waits for a parent's or a bank's approval. */
    pending: z.object({ userId: z.string(), until: z.number() }).optional(),
  }),
);
export type Held = z.infer<typeof heldSchema>;

/** Format 1 has the bare list of receipts. */
export const heldReceiptsSchema: z.ZodType<Held> = z.lazy(() =>
  heldSchema.or(receiptList.transform((receipts) => ({ receipts }))),
);

export type PurchaseOutcome =
  | "active"
  | "cancelled"
  | "pending"
  | "failed"
  | "unconfirmed"
  | "refused"
  | "nothingToRestore"
  | "unavailable"
  | "keptElsewhere";

/** Asks whether to move a subscription from another account to this one. */
export type ConfirmTransfer = () => Promise<boolean>;

const isSame = (a: StoreReceipt, b: StoreReceipt): boolean =>
  (a.transactionId ?? a.receipt) === (b.transactionId ?? b.receipt);

/** Takes each purchase from the store to the server, and finishes it once the server has it. */
export class Purchases {
  /** How many receipts are on their first way to the server. Those are not worth a warning yet. */
  readonly firstTries = createStore<number>(() => 0);

  constructor(
    private readonly api: Api,
    private readonly session: Session,
    private readonly billing: Billing,
    readonly held: KeptStore<Held>,
  ) {}

  /** Follows the store and the account for as long as the app runs. */
  listen(): void {
    this.billing.onPurchase((receipt) => void this.redeem(receipt));
    this.session.account.subscribe(({ me: now }, { me: was }) => {
      if (now?.plan === "go" && this.held.getState().pending) void this.held.setState({ pending: undefined });
      if (now && now.id !== was?.id) void this.catchUp();
    });
  }

  /** What the signed-in user is still waiting for, if anything. */
  waitingFor(): "unconfirmed" | "pending" | null {
    const { me } = this.session;
    const { receipts, pending } = this.held.getState();
    if (!me || this.firstTries.getState() > 0) return null;
    if (receipts.some(({ userId }) => userId === me.id)) return "unconfirmed";
    return pending?.userId === me.id && pending.until > this.session.serverNow() ? "pending" : null;
  }

  async buy(planId: PlanId, confirm: ConfirmTransfer): Promise<PurchaseOutcome> {
    const userId = this.session.me?.id;
    if (!userId) return "failed";
    const result = await this.billing.purchase(planId, userId).catch(() => ({ outcome: "failed" as const }));
    if (result.outcome === "pending")
      await this.held.setState({ pending: { userId, until: this.session.serverNow() + PENDING_FOR_MS } });
    return result.outcome === "charged" ? this.redeem(result.receipt, confirm) : result.outcome;
  }

  async restore(confirm: ConfirmTransfer): Promise<PurchaseOutcome> {
    const receipts = await this.billing.restore();
    if (receipts === "cancelled") return receipts;
    if (receipts === "unavailable" || receipts.length === 0) {
      // The account may have a GO that was bought in another store.
      await this.session.refresh();
      if (this.session.me?.plan === "go") return "active";
    }
    if (receipts === "unavailable") return receipts;
    const outcomes: PurchaseOutcome[] = [];
    for (const receipt of receipts) outcomes.push(await this.redeem(receipt, confirm));
    return outcomes.includes("active") ? "active" : (outcomes[0] ?? "nothingToRestore");
  }

  /** Also collects what the store delivered while the app was closed or nobody was signed in. */
  async catchUp(): Promise<void> {
    await this.retryHeld();
    for (const receipt of await this.billing.unfinished().catch(() => []))
      if (!this.held.getState().receipts.some((other) => isSame(other, receipt))) await this.redeem(receipt);
  }

  async retryHeld(): Promise<void> {
    for (const receipt of this.held.getState().receipts)
      if (receipt.userId === this.session.me?.id) await this.settle(receipt);
  }

  private heldExcept(receipt: StoreReceipt): Held["receipts"] {
    return this.held.getState().receipts.filter((other) => !isSame(other, receipt));
  }

  /** The receipt reaches the disk before the server, so that a crash cannot lose what was paid for. */
  private async redeem(receipt: StoreReceipt, confirm?: ConfirmTransfer): Promise<PurchaseOutcome> {
    const userId = this.session.me?.id;
    if (!userId) return "unconfirmed";
    this.firstTries.setState((count) => count + 1);
    try {
      await this.held.setState({ receipts: [...this.heldExcept(receipt), { ...receipt, userId }] });
      return await this.settle(receipt, confirm);
    } finally {
      this.firstTries.setState((count) => count - 1);
    }
  }

  private async settle(receipt: StoreReceipt, confirm?: ConfirmTransfer): Promise<PurchaseOutcome> {
    const outcome = await this.verify(receipt, confirm);
    if (outcome === "unconfirmed") return outcome;
    // A refused purchase stays unfinished: the server's settings may be at fault, and the store will offer it again.
    if (outcome !== "refused") await this.billing.finish(receipt).catch(() => undefined);
    await this.held.setState({ receipts: this.heldExcept(receipt) });
    return outcome;
  }

  private async verify(
    { store, receipt }: StoreReceipt,
    confirm?: ConfirmTransfer,
    transfer = false,
  ): Promise<PurchaseOutcome> {
    try {
      const me = await this.api("verifyReceipt", { body: { store, receipt, transfer } });
      this.session.accept(me);
      return me.plan === "go" ? "active" : "nothingToRestore";
    } catch (error) {
      const code = error instanceof Refusal ? error.code : null;
      if (code === "owned_elsewhere")
        return (await confirm?.()) ? this.verify({ store, receipt }, undefined, true) : "keptElsewhere";
      return code === "invalid_receipt" ? "refused" : "unconfirmed";
    }
  }
}
