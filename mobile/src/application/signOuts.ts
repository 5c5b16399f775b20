import { ERROR_STATUS, Refusal } from "@destinos/core";
import pLimit from "p-limit";
import type { Api, KeyValueStore } from "./ports";

const KEY = "signedOut.1";

/** Sessions that have ended on this phone. Each token stays in the keychain until the server has revoked it, and its pushes with it. */
export class SignOuts {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly api: Api,
    private readonly secrets: KeyValueStore,
  ) {}

  private async waiting(): Promise<string[]> {
    return JSON.parse((await this.secrets.getItem(KEY)) ?? "[]") as string[];
  }

  private edit(change: (tokens: string[]) => string[]): Promise<void> {
    return this.inTurn(async () => {
      const tokens = change(await this.waiting());
      await (tokens.length > 0
        ? this.secrets.setItem(KEY, JSON.stringify(tokens))
        : this.secrets.removeItem(KEY));
    });
  }

  add(token: string): Promise<void> {
    return this.edit((tokens) => [...tokens, token]);
  }

  /** A failure leaves the token waiting for the next call. */
  async send(): Promise<void> {
    for (const token of await this.waiting().catch(() => [])) {
      const revoked = await this.api("signOut", {}, { token }).then(
        () => true,
        (error: unknown) => error instanceof Refusal && ERROR_STATUS[error.code] === 401,
      );
      if (revoked) await this.edit((tokens) => tokens.filter((other) => other !== token));
    }
  }
}
