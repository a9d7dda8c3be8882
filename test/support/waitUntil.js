import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Resolves once the possibly asynchronous `predicate` is true. */
export async function waitUntil(predicate) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await predicate())) {
    if (signal.aborted) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${predicate}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
