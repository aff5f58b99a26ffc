import type { Unsubscribe } from '@/adapters';
import { deriveKey } from '@/lib/keyDerivation';
import { selectTargetBand, SIGNAL_LEVEL_BY_BAND, type RadarState } from '@/stores/radarStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { combineSubscriptions, runWhile } from '../runWhile';
import { startProximityScan } from './proximityScan';
import { computeRadarIdentifier, getWindowIndex } from './radarIdentifiers';
import type { ScanScheduler } from './scanScheduler';

/** Advertises this phone's identifier, and replaces it with each window and each new salt. */
function runAdvertising(context: ServiceContext, { crewKey, uid }: CrewCredentials): Unsubscribe {
  const { crew, radar, time } = context.stores;
  function advertiseIdentifier(radarKey: Uint8Array, windowIndex: number): Unsubscribe {
    radar.setState({ hasAdvertisingFailed: false });
    const serviceUuid = computeRadarIdentifier(radarKey, windowIndex, uid);
    return context.adapters.bluetooth.advertise(serviceUuid, (error) => {
      context.reportError('radar.advertise', error);
      radar.setState({ hasAdvertisingFailed: true });
    });
  }

  return runWhile(
    [crew],
    () => crew.getState().keySalts[0],
    (keySalt) => {
      const radarKey = deriveKey(crewKey, keySalt, 'radar');
      return runWhile(
        [time],
        () => getWindowIndex(context.getCorrectedNowMs()),
        (windowIndex) => advertiseIdentifier(radarKey, windowIndex),
      );
    },
  );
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
  const isPoweredOn = (): boolean => radar.getState().bluetoothPower === 'on';
  return combineSubscriptions([
    runTargetHaptics(context),
    runWhile([radar], isPoweredOn, () => runAdvertising(context, credentials)),
    runWhile(
      [radar],
      () => isPoweredOn() && radar.getState().isRadarOpen,
      () => startProximityScan(context, credentials, scheduler),
    ),
    context.adapters.bluetooth.watchPower((bluetoothPower) => radar.setState({ bluetoothPower })),
    () => radar.setState({ bluetoothPower: 'unknown' }),
  ]);
}
