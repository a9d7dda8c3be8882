const BASE_DELAY_MS = 1000;

/** Exponential back-off with jitter, so that phones which failed together do not retry together. */
export function getBackoffDelay(failureCount, maxDelayMs) {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return ceilingMs * (0.5 + Math.random() / 2);
}
