import pLimit from "p-limit";

/** One process's rounds of sending: one at a time, and none after `stop`. */
export class Rounds {
  /** A round that sees this finishes the messages in flight, and starts no other. */
  stopping = false;
  private readonly inTurn = pLimit(1);
  private waiting?: Promise<void>;

  /** Runs a round after the current one. Everyone who asks meanwhile shares that one round. */
  run(round: () => Promise<void>): Promise<void> {
    this.waiting ??= this.inTurn(async () => {
      this.waiting = undefined;
      if (!this.stopping) await round();
    });
    return this.waiting;
  }

  /** Resolves when the rounds asked for so far have ended, well or badly. */
  ended(): Promise<void> {
    return this.inTurn(() => undefined);
  }

  stop(): Promise<void> {
    this.stopping = true;
    return this.ended();
  }
}
