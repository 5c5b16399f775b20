import { receiptSchema, Refusal, type PlanId, type Receipt } from "@destinos/core";
import { z } from "zod";
import type { Billing } from "./billing";
import type { Api } from "./ports";
import type { Session } from "./session";
import type { Stored } from "./stored";

/** Receipts that the store has charged for and the server has not yet confirmed. */
export const heldReceiptsSchema = z.array(receiptSchema.extend({ userId: z.string() }));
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
    readonly held: Stored<HeldReceipts>,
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
      this.held.set(this.held.get().filter((other) => other.receipt !== receipt.receipt));
    return outcome;
  }

  /** The receipt reaches the disk before the server, so that a crash cannot lose what was paid for. */
  async redeem(receipt: Receipt, confirm?: ConfirmTransfer): Promise<PurchaseOutcome> {
    const userId = this.session.me?.id;
    if (!userId) return "unconfirmed";
    this.held.set([...this.held.get(), { ...receipt, userId }]);
    await this.held.saved();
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
    for (const receipt of this.held.get())
      if (receipt.userId === this.session.me?.id) await this.settle(receipt);
  }
}
