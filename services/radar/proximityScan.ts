import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/adapters';
import type { NearbyMember } from '@/stores/radarStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { repeatEvery } from '../runWhile';
import { buildIdentifierTable, getWindowIndex } from './radarIdentifiers';
import type { ScanScheduler } from './scanScheduler';
import { createSignalTracker, ENTRY_EXPIRY_MS, TICK_INTERVAL_MS } from './signalTracker';

function areListsEqual(left: NearbyMember[], right: NearbyMember[]): boolean {
  return (
    left.length === right.length && left.every((member, index) => shallow(member, right[index]))
  );
}

/** Scans, and keeps `nearbyMembers` and `scanStatus` in the radar store up to date. */
export function startProximityScan(
  context: ServiceContext,
  { crewKey, uid: ownUid }: CrewCredentials,
  scheduler: ScanScheduler,
): Unsubscribe {
  const { clock } = context.adapters;
  const { crew, radar } = context.stores;
  const tracker = createSignalTracker();
  let uidByIdentifier = new Map<string, string>();
  let tableKey = '';
  let cancelSettleTimer: Unsubscribe | null = null;

  function refreshIdentifierTable(): void {
    const { keySalts, members } = crew.getState();
    const uids = Object.keys(members).filter((uid) => uid !== ownUid);
    const windowIndex = getWindowIndex(context.getCorrectedNowMs());
    const nextTableKey = JSON.stringify([windowIndex, keySalts, uids]);
    if (nextTableKey === tableKey) return;
    tableKey = nextTableKey;
    uidByIdentifier = buildIdentifierTable({ crewKey, keySalts, uids, windowIndex });
  }

  function handleTick(): void {
    refreshIdentifierTable();
    const { members } = crew.getState();
    const nearbyMembers = tracker.advanceTick().filter(({ uid }) => uid in members);
    if (!areListsEqual(nearbyMembers, radar.getState().nearbyMembers)) {
      radar.setState({ nearbyMembers });
    }
  }

  refreshIdentifierTable();
  const stopTicking = repeatEvery(clock, TICK_INTERVAL_MS, handleTick);
  const stopScan = scheduler.startScan({
    onStart() {
      cancelSettleTimer?.();
      cancelSettleTimer = clock.setTimer(ENTRY_EXPIRY_MS, () =>
        radar.setState({ scanStatus: 'settled' }),
      );
    },
    onAdvertisement({ serviceUuid, rssiDbm }) {
      if (radar.getState().scanStatus === 'failed') radar.setState({ scanStatus: 'searching' });
      const uid = uidByIdentifier.get(serviceUuid);
      if (uid !== undefined) tracker.addSample(uid, rssiDbm);
    },
    onError(error) {
      cancelSettleTimer?.();
      context.reportError('radar.scan', error);
      radar.setState({ scanStatus: 'failed' });
    },
  });

  return () => {
    stopScan();
    stopTicking();
    cancelSettleTimer?.();
    radar.setState({ nearbyMembers: [], scanStatus: 'searching' });
  };
}
