// Local mode's stand-ins for the phone's purchase sheet and push service.
import { BILLING_PERIODS, type OutboxItem, type PlanId, type Receipt, type StorePlan } from "@destinos/core";
import { router } from "expo-router";
import { z } from "zod";
import { Observable } from "@/application/observable";
import type { Api, Billing, PurchaseResult, Push, PushPermission } from "@/application/ports";
import type { Stored } from "@/application/stored";

export const localDeviceSchema = z.object({
  pendingPlan: z.enum(BILLING_PERIODS).nullable(),
  notificationsAllowed: z.boolean(),
  lastPushId: z.string().nullable(),
});
export type LocalDevice = z.infer<typeof localDeviceSchema>;
export const NEW_LOCAL_DEVICE: LocalDevice = {
  pendingPlan: null,
  notificationsAllowed: true,
  lastPushId: null,
};

export class LocalBilling implements Billing {
  /** The purchase sheet, while it waits for a choice. */
  readonly sheet = new Observable<{
    plan: StorePlan;
    choose(outcome: PurchaseResult["outcome"]): void;
  } | null>(null);

  /** As on a phone, the store account belongs to the device and not to the app's user. */
  constructor(
    private readonly api: Api,
    readonly account: string,
    private readonly device: Stored<LocalDevice>,
  ) {}

  async getPlans(): Promise<StorePlan[]> {
    return (await this.api("localStoreAccount", { query: { account: this.account } })).plans;
  }

  async charge(planId: PlanId): Promise<Receipt> {
    const { receipt } = await this.api("localPurchase", { body: { account: this.account, planId } });
    this.device.update({ pendingPlan: null });
    return { store: "local", receipt };
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    const plan = (await this.getPlans()).find(({ id }) => id === planId);
    if (!plan) return { outcome: "failed" };
    const outcome = await new Promise<PurchaseResult["outcome"]>((choose) =>
      this.sheet.set({ plan, choose }),
    );
    this.sheet.set(null);
    if (outcome === "pending") this.device.update({ pendingPlan: planId });
    return outcome === "charged" ? { outcome, receipt: await this.charge(planId) } : { outcome };
  }

  async restore(): Promise<Receipt[]> {
    return (await this.api("localStoreAccount", { query: { account: this.account } })).receipts.map(
      (receipt) => ({ store: "local", receipt }),
    );
  }

  async openManagement(): Promise<void> {
    router.push("/local");
  }
}

export class LocalPush implements Push {
  /** The push on screen. */
  readonly shown = new Observable<OutboxItem | null>(null);
  private readonly handlers = new Set<(gazetteItemId: string) => void>();

  constructor(
    private readonly api: Api,
    private readonly token: string,
    private readonly device: Stored<LocalDevice>,
  ) {}

  async requestPermission(): Promise<PushPermission> {
    return this.device.get().notificationsAllowed ? "granted" : "denied";
  }

  async getToken(): Promise<string> {
    return this.token;
  }

  onOpen(handler: (gazetteItemId: string) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Shows the next push that the server has recorded for this device. */
  async poll(): Promise<void> {
    const { items } = await this.api("localOutbox", { query: { to: this.token } });
    if (!this.shown.get())
      this.shown.set(items[items.findIndex(({ id }) => id === this.device.get().lastPushId) + 1] ?? null);
  }

  close(open: boolean): void {
    const push = this.shown.get();
    this.device.update({ lastPushId: push?.id ?? null });
    this.shown.set(null);
    if (open && push?.gazetteItemId) for (const handler of this.handlers) handler(push.gazetteItemId);
  }
}
