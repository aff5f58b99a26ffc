import { shallow } from 'zustand/vanilla/shallow';

import type { RawFix, Unsubscribe } from '@/adapters';
import { hasElapsed } from '@/lib/elapsedTime';
import { isValidFix, selectFix } from '@/lib/fixFilter';
import { SECOND_MS } from '@/packages/shared';

import { applyTimeout } from '../concurrency';
import type { ServiceContext } from '../context';
import { combineSubscriptions } from '../runWhile';
import { isSharingPaused } from './pause';

/** Leaves time for the write within the background task's 15 s budget. */
const FIX_TIMEOUT_MS = 4 * SECOND_MS;

/** Keeps the best recent fix in the device store. */
export interface OwnFixTracker {
  receiveFix(rawFix: RawFix): void;
  /** A stationary phone may deliver no fixes, and an old one is never restamped. Never rejects. */
  requestFixIfOlderThan(maxAgeMs: number): Promise<void>;
  start(): Unsubscribe;
}

export function isCollecting(context: ServiceContext): boolean {
  const { shouldWatchLocation, shouldRunBackgroundTask } = context.stores.collection.getState();
  return (shouldWatchLocation || shouldRunBackgroundTask) && !isSharingPaused(context);
}

export function createOwnFixTracker(context: ServiceContext): OwnFixTracker {
  const { adapters, stores } = context;
  let lastRequestedAtMs: number | null = null;

  function receiveFix({ lat, lon, accuracyM, timestampMs }: RawFix): void {
    if (!isCollecting(context) || !isValidFix({ lat, lon }) || !Number.isFinite(timestampMs))
      return;
    const nowMs = context.getCorrectedNowMs();
    const candidate = {
      lat,
      lon,
      // iOS reports an unknown accuracy as a negative number.
      accuracyM: accuracyM !== null && accuracyM >= 0 ? accuracyM : null,
      fixAtMs: Math.min(timestampMs + stores.profile.getState().clockOffsetMs, nowMs),
    };
    const current = stores.device.getState().ownFix;
    const ownFix = selectFix(current, candidate, nowMs);
    // In the foreground, the watcher and the background task each deliver the same fix.
    if (!shallow(ownFix, current)) stores.device.setState({ ownFix });
  }

  /** The fix was dated either before or after the clock went wrong: assume the older of the two. */
  function handleOffsetChange(offsetChangeMs: number): void {
    const { ownFix } = stores.device.getState();
    if (!ownFix || offsetChangeMs >= 0) return;
    stores.device.setState({ ownFix: { ...ownFix, fixAtMs: ownFix.fixAtMs + offsetChangeMs } });
  }

  /** Without the background permission, the last fix stays while the app is closed. */
  function discardFixUnlessPermitted(): void {
    const { ownFix, locationPermission } = stores.device.getState();
    const isPermitted =
      stores.session.getState().status === 'in-crew' &&
      !stores.profile.getState().sharingPaused &&
      locationPermission.foreground === 'granted';
    if (ownFix && !isPermitted) stores.device.setState({ ownFix: null });
  }

  return {
    receiveFix,

    async requestFixIfOlderThan(maxAgeMs) {
      const nowMs = context.getCorrectedNowMs();
      const fixAtMs = stores.device.getState().ownFix?.fixAtMs ?? null;
      const isDue =
        hasElapsed(maxAgeMs, fixAtMs, nowMs) && hasElapsed(maxAgeMs, lastRequestedAtMs, nowMs);
      if (!isDue || !isCollecting(context)) return;
      lastRequestedAtMs = nowMs;
      const request = adapters.location.requestFix().then(receiveFix);
      // Having no fix is normal indoors: the label ages, and the next interval asks again.
      await applyTimeout(
        request,
        adapters.clock,
        FIX_TIMEOUT_MS,
        () => new Error(`No fix within ${FIX_TIMEOUT_MS} ms`),
      ).catch(() => undefined);
    },

    start: () =>
      combineSubscriptions([
        stores.profile.subscribe((current, previous) => {
          handleOffsetChange(current.clockOffsetMs - previous.clockOffsetMs);
          discardFixUnlessPermitted();
        }),
        stores.session.subscribe(discardFixUnlessPermitted),
        stores.device.subscribe(discardFixUnlessPermitted),
      ]),
  };
}
