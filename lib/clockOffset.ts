import { SECOND_MS } from '@/packages/shared';

const MAX_PRECISE_ROUND_TRIP_MS = 2 * SECOND_MS;

/** `sentAtMs` and `receivedAtMs` are on the phone's clock. */
export interface ClockSample {
  sentAtMs: number;
  receivedAtMs: number;
  serverTimeMs: number;
}

/**
 * Estimates server time minus the phone's time. The server read its clock between the request and
 * the reply, which bounds the offset: the current one stays while it is within those bounds.
 */
export function estimateClockOffsetMs(currentOffsetMs: number, sample: ClockSample): number {
  const minOffsetMs = sample.serverTimeMs - sample.receivedAtMs;
  const maxOffsetMs = sample.serverTimeMs - sample.sentAtMs;
  const roundTripMs = maxOffsetMs - minOffsetMs;
  const isWithinBounds = currentOffsetMs >= minOffsetMs && currentOffsetMs <= maxOffsetMs;
  if (isWithinBounds || roundTripMs < 0) return currentOffsetMs;
  if (roundTripMs < MAX_PRECISE_ROUND_TRIP_MS) return Math.round(minOffsetMs + roundTripMs / 2);
  return currentOffsetMs < minOffsetMs ? minOffsetMs : maxOffsetMs;
}
