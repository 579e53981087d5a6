const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Returns an exponential delay with jitter, so that phones do not all retry at one instant. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
