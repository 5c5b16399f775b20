import { setTimeout as sleep } from "node:timers/promises";
import type { Locks } from "./ports.ts";

const RETRY_MS = 100;

/** Runs the work unless another process is doing it. False if it was skipped. */
export async function unlessBusy(locks: Locks, name: string, work: () => Promise<void>): Promise<boolean> {
  const release = await locks.tryAcquire(name);
  if (!release) return false;
  try {
    await work();
    return true;
  } finally {
    await release();
  }
}

/** Runs the work as soon as no other process is doing it. */
export async function inTurn(
  locks: Locks,
  name: string,
  work: () => Promise<void>,
  onWait?: () => void,
): Promise<void> {
  for (let tries = 0; !(await unlessBusy(locks, name, work)); tries++) {
    if (tries === 0) onWait?.();
    await sleep(RETRY_MS);
  }
}
