import { getBackoffDelay } from '../../api/backoff.js';

// A phone that leaves a dead spot gets no event, and a failed connection costs the server nothing.
const MAX_UNREACHABLE_DELAY_MS = 8000;
const MAX_OVERLOAD_DELAY_MS = 60_000;

function getRetryDelay({ status, retryAfterMs = 0 }, failureCount) {
  const maxDelayMs = status === 0 ? MAX_UNREACHABLE_DELAY_MS : MAX_OVERLOAD_DELAY_MS;
  return Math.max(getBackoffDelay(failureCount, maxDelayMs), Math.min(retryAfterMs, maxDelayMs));
}

/** Runs `runOnce` on demand, never twice at a time, and again with back-off while it rejects. */
export function createRetryLoop(runOnce, signal) {
  let timer = null;
  let activeRun = null;
  let nextRun = null;
  let isRunPending = false;
  let failureCount = 0;
  signal.addEventListener('abort', () => clearTimeout(timer));

  /** Asks for a run in `delayMs`. A back-off that is already counting down is respected. */
  function schedule(delayMs = 0) {
    isRunPending = true;
    if (!activeRun && !signal.aborted) {
      timer ??= setTimeout(runNow, delayMs);
    }
  }

  function handleSuccess() {
    activeRun = null;
    failureCount = 0;
    if (isRunPending) {
      schedule();
    }
  }

  function handleFailure(error) {
    activeRun = null;
    failureCount += 1;
    schedule(getRetryDelay(error, failureCount));
  }

  /** Skips any back-off. Resolves when a run that began after this call has ended. */
  async function runNow() {
    if (activeRun) {
      nextRun ??= activeRun.then(() => {
        nextRun = null;
        return runNow();
      });
      await nextRun;
    } else if (!signal.aborted) {
      clearTimeout(timer);
      timer = null;
      isRunPending = false;
      activeRun = Promise.resolve().then(runOnce).then(handleSuccess, handleFailure);
      await activeRun;
    }
  }

  return { schedule, runNow };
}
