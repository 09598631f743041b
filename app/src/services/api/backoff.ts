/** Doubles `baseDelayMs` for each earlier failure, up to `maxDelayMs`, less up to 25% of jitter. */
export function computeBackoffMs(
  failureCount: number,
  baseDelayMs: number,
  maxDelayMs: number,
): number {
  return Math.min(baseDelayMs * 2 ** failureCount, maxDelayMs) * (1 - Math.random() / 4);
}
