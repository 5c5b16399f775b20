const ignore = (): void => undefined;

/** One process's rounds of sending: one at a time, and none after `stop`. */
export class Rounds {
  /** A round that sees this finishes the messages in flight, and starts no other. */
  stopping = false;
  private latest: Promise<void> = Promise.resolve();
  private waiting?: Promise<void>;

  /** Runs a round after the current one. Everyone who asks meanwhile shares that one round. */
  run(round: () => Promise<void>): Promise<void> {
    this.waiting ??= this.latest.then(async () => {
      this.waiting = undefined;
      if (!this.stopping) await round();
    });
    this.latest = this.waiting.catch(ignore);
    return this.waiting;
  }

  /** Resolves when the rounds asked for so far have ended, well or badly. */
  ended(): Promise<void> {
    return this.latest;
  }

  stop(): Promise<void> {
    this.stopping = true;
    return this.latest;
  }
}
