const FAILURES_AT_EACH_END = 3;

/** Tells a few broken pages from a source that is down, which must not be asked for thousands more. */
export class Patience {
  private failuresInARow = 0;

  note(isSourceDown: boolean): void {
    this.failuresInARow = isSourceDown ? this.failuresInARow + 1 : 0;
  }

  /**
   * Takes from the front of the queue, and after three failures in a row from its back. After three more, the
   * rest is left in the queue. Every queue gets at least one try, which notices a source that has recovered.
   */
  *takeFrom<T>(queue: T[]): Generator<T> {
    do {
      const next = this.failuresInARow < FAILURES_AT_EACH_END ? queue.shift() : queue.pop();
      if (next === undefined) return;
      yield next;
    } while (this.failuresInARow < 2 * FAILURES_AT_EACH_END);
  }
}
