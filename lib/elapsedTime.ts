/** A missing timestamp counts as elapsed. So does one in the future: the clock was set back. */
export function hasElapsed(durationMs: number, sinceMs: number | null, nowMs: number): boolean {
  return sinceMs === null || sinceMs > nowMs || nowMs - sinceMs >= durationMs;
}
