import type { Unsubscribe } from '@/adapters';
import { deriveKey } from '@/lib/keyDerivation';
import { selectTargetBand, SIGNAL_LEVEL_BY_BAND, type RadarState } from '@/stores/radarStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { runStoreEffect } from './storeEffect';
import { startProximityScan } from './proximityScan';
import { computeRadarIdentifier, getWindowIndex } from './radarIdentifiers';
import type { ScanScheduler } from './scanScheduler';

/** Advertises this phone's identifier, and replaces it with each window and each new salt. */
function runAdvertising(context: ServiceContext, { crewKey, uid }: CrewCredentials): Unsubscribe {
  const { crew, radar, time } = context.stores;
  return runStoreEffect({
    sources: [crew, radar, time],
    getInput() {
      const [keySalt] = crew.getState().keySalts;
      if (keySalt === undefined || radar.getState().bluetoothPower !== 'on') return null;
      return { keySalt, windowIndex: getWindowIndex(context.getCorrectedNowMs()) };
    },
    start({ keySalt, windowIndex }) {
      const radarKey = deriveKey(crewKey, keySalt, 'radar');
      const serviceUuid = computeRadarIdentifier(radarKey, windowIndex, uid);
      radar.setState({ hasAdvertisingFailed: false });
      return context.adapters.bluetooth.advertise(serviceUuid, (error) => {
        context.reportError('radar.advertise', error);
        radar.setState({ hasAdvertisingFailed: true });
      });
    },
  });
}

function getTargetSignalLevel(state: RadarState): number {
  const band = selectTargetBand(state);
  return band === null ? 0 : SIGNAL_LEVEL_BY_BAND[band];
}

function runTargetHaptics({ adapters, stores }: ServiceContext): Unsubscribe {
  return stores.radar.subscribe((state, previousState) => {
    if (state.targetUid !== previousState.targetUid) return;
    if (getTargetSignalLevel(state) > getTargetSignalLevel(previousState)) {
      adapters.haptics.play('light');
    }
  });
}

/** Everything that uses Bluetooth. Run it only while the radios may run and are permitted. */
export function runBluetooth(
  context: ServiceContext,
  credentials: CrewCredentials,
  scheduler: ScanScheduler,
): Unsubscribe {
  const { radar } = context.stores;
  const subscriptions = [
    context.adapters.bluetooth.watchPower((bluetoothPower) => radar.setState({ bluetoothPower })),
    runAdvertising(context, credentials),
    runStoreEffect({
      sources: [radar],
      getInput() {
        const { bluetoothPower, isRadarOpen } = radar.getState();
        return isRadarOpen && bluetoothPower === 'on' ? credentials : null;
      },
      start: () => startProximityScan(context, credentials, scheduler),
    }),
    runTargetHaptics(context),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    radar.setState({ bluetoothPower: 'unknown' });
  };
}
