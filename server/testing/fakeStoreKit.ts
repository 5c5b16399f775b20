// One Apple account on one iPhone, as the app's StoreKit module shows it. It follows Apple's docs, and has met no real store.
import { millisecondsInDay } from "date-fns/constants";
import { randomUUID } from "node:crypto";
import type { AppleAuthority } from "./appleAuthority.ts";

interface Transaction {
  id: string;
  jws: string;
}

const FREE_WEEK = { free: true, unit: "weeks", length: 1 };
const PRODUCTS = [
  { id: "go.yearly", displayPrice: "39,99\u00a0€", offer: FREE_WEEK },
  { id: "go.monthly", displayPrice: "4,99\u00a0€", offer: null },
];

export class FakeStoreKit {
  /** What the user does in the next purchase sheet. */
  choice: "charged" | "cancelled" | "pending" | "failed" = "charged";
  givesPassword = true;
  syncs = 0;
  private readonly subscriptionId = randomUUID();
  private readonly listeners = new Set<(transaction: Transaction) => void>();
  private readonly notFinished = new Map<string, object>();
  private current: [id: string, payload: object] | null = null;
  private awaitingApproval: [productId: string, accountToken: string] | null = null;
  private trialUsed = false;

  constructor(private readonly authority: AppleAuthority) {}

  /** A transaction is signed anew each time that it is listed. */
  private async signed([id, payload]: [string, object]): Promise<Transaction> {
    return { id, jws: await this.authority.sign({ ...payload, signedDate: Date.now() }) };
  }

  private charge(productId: string, appAccountToken: string): Promise<Transaction> {
    const trial = productId === "go.yearly" && !this.trialUsed && !this.current;
    const id = randomUUID();
    this.trialUsed ||= trial;
    this.current = [
      id,
      {
        bundleId: "org.example.app",
        environment: "Production",
        originalTransactionId: this.subscriptionId,
        transactionId: id,
        productId,
        appAccountToken,
        purchaseDate: Date.now(),
        expiresDate: Date.now() + (trial ? 7 : 30) * millisecondsInDay,
        ...(trial && { offerType: 1, offerDiscountType: "FREE_TRIAL" }),
      },
    ];
    this.notFinished.set(...this.current);
    return this.signed(this.current);
  }

  async approvePending(): Promise<void> {
    if (!this.awaitingApproval) return;
    const transaction = await this.charge(...this.awaitingApproval);
    for (const listener of this.listeners) listener(transaction);
  }

  /** As on a phone, a monthly subscriber is still called eligible, although a switch gets no trial. */
  async products(ids: string[]): Promise<object[]> {
    return PRODUCTS.filter(({ id }) => ids.includes(id)).map(({ offer, ...product }) => ({
      ...product,
      ...(offer && { introductoryOffer: { ...offer, eligible: !this.trialUsed } }),
    }));
  }

  async purchase(productId: string, accountToken: string): Promise<object> {
    if (this.choice === "failed") throw new Error("The payment was declined.");
    if (this.choice === "pending") this.awaitingApproval = [productId, accountToken];
    if (this.choice !== "charged") return { result: this.choice };
    return { result: "success", transaction: await this.charge(productId, accountToken) };
  }

  async sync(): Promise<boolean> {
    this.syncs += 1;
    return this.givesPassword;
  }

  async currentEntitlements(): Promise<Transaction[]> {
    return this.current ? [await this.signed(this.current)] : [];
  }

  unfinished(): Promise<Transaction[]> {
    return Promise.all([...this.notFinished].map((entry) => this.signed(entry)));
  }

  async finish(id: string): Promise<void> {
    this.notFinished.delete(id);
  }

  addListener(_event: "transaction", listener: (transaction: Transaction) => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}
