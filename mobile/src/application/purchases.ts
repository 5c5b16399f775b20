import { receiptSchema, Refusal, type PlanId, type Receipt } from "@destinos/core";
import { z } from "zod";
import type { Billing } from "./billing";
import type { KeptStore } from "./keptStore";
import type { Api } from "./ports";
import type { Session } from "./session";

const receiptList = z.array(receiptSchema.extend({ userId: z.string() }));

/** Receipts that the store has charged for and the server has not yet confirmed. Format 1 has the bare list. */
export const heldReceiptsSchema = z
  .object({ receipts: receiptList })
  .or(receiptList.transform((receipts) => ({ receipts })));
export type HeldReceipts = z.infer<typeof heldReceiptsSchema>;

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

export class Purchases {
  constructor(
    private readonly api: Api,
    private readonly session: Session,
    private readonly billing: Billing,
    readonly held: KeptStore<HeldReceipts>,
  ) {}

  private async verify(
    { store, receipt }: Receipt,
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

  private async settle(receipt: Receipt, confirm?: ConfirmTransfer): Promise<PurchaseOutcome> {
    const outcome = await this.verify(receipt, confirm);
    if (outcome !== "unconfirmed")
      await this.held.setState(({ receipts }) => ({
        receipts: receipts.filter((other) => other.receipt !== receipt.receipt),
      }));
    return outcome;
  }

  /** The receipt reaches the disk before the server, so that a crash cannot lose what was paid for. */
  async redeem(receipt: Receipt, confirm?: ConfirmTransfer): Promise<PurchaseOutcome> {
    const userId = this.session.me?.id;
    if (!userId) return "unconfirmed";
    await this.held.setState(({ receipts }) => ({ receipts: [...receipts, { ...receipt, userId }] }));
    return this.settle(receipt, confirm);
  }

  async buy(planId: PlanId, confirm: ConfirmTransfer): Promise<PurchaseOutcome> {
    const result = await this.billing.purchase(planId).catch(() => ({ outcome: "failed" as const }));
    return result.outcome === "charged" ? this.redeem(result.receipt, confirm) : result.outcome;
  }

  async restore(confirm: ConfirmTransfer): Promise<PurchaseOutcome> {
    const receipts = await this.billing.restore();
    if (!receipts) return "unavailable";
    const outcomes: PurchaseOutcome[] = [];
    for (const receipt of receipts) outcomes.push(await this.redeem(receipt, confirm));
    return outcomes.find((outcome) => outcome === "active") ?? outcomes[0] ?? "nothingToRestore";
  }

  async retryHeld(): Promise<void> {
    for (const receipt of this.held.getState().receipts)
      if (receipt.userId === this.session.me?.id) await this.settle(receipt);
  }
}
