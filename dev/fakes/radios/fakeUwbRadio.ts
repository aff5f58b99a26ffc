import type { Unsubscribe, UwbMeasurement, UwbObserver, UwbRadio, UwbRole } from '@/adapters';
import { computeBearingDeg, computeDistanceM, computeShortestTurnDeg } from '@/lib/geo';
import type { Coordinates } from '@/lib/model';
import { repeatEvery } from '@/services/runWhile';

import { promptForPermission, type FakeRadioContext } from './fakeRadioContext';

const RANGING_INTERVAL_MS = 200;
const MAX_RANGE_M = 30;
const DISTANCE_STANDARD_DEVIATION_M = 0.05;
const AZIMUTH_STANDARD_DEVIATION_DEG = 2;

/** An address is `<platform>/<role>/<radioId>/<session index>`. */
function canRange(localAddress: string, peerAddress: string): boolean {
  const [localPlatform, localRole] = localAddress.split('/');
  const [peerPlatform, peerRole] = peerAddress.split('/');
  return localPlatform === peerPlatform && (localPlatform === 'ios' || localRole !== peerRole);
}

export function createFakeUwbRadio(context: FakeRadioContext): UwbRadio {
  const { activity, clock, getHeadingDeg, getPosition, medium, sampleNoise, settings } = context;
  let sessionCount = 0;

  function createAddress(role: UwbRole): string {
    sessionCount += 1;
    return [settings.getState().platform, role, context.radioId, sessionCount].join('/');
  }

  function measurePeer(position: Coordinates, peerPosition: Coordinates): UwbMeasurement | null {
    const distanceM = computeDistanceM(position, peerPosition);
    if (distanceM > MAX_RANGE_M) return null;
    const bearingDeg =
      computeBearingDeg(position, peerPosition) + sampleNoise(AZIMUTH_STANDARD_DEVIATION_DEG);
    const hasDirection = settings.getState().uwbSupport === 'direction';
    return {
      distanceM: Math.max(0, distanceM + sampleNoise(DISTANCE_STANDARD_DEVIATION_M)),
      azimuthDeg: hasDirection ? computeShortestTurnDeg(getHeadingDeg() ?? 0, bearingDeg) : null,
    };
  }

  /** Measurements flow only while each phone runs a session with the other's address. */
  function startRanging(address: string, peerAddress: string, observer: UwbObserver): Unsubscribe {
    const unsubscribe = medium.subscribe((frame) => {
      if (!('destinationAddress' in frame) || frame.destinationAddress !== address) return;
      const position = getPosition();
      if (!position) return;
      if (frame.type === 'ranging-response') {
        const measurement = measurePeer(position, frame.position);
        if (measurement) observer.onMeasurement(measurement);
      } else if (frame.sourceAddress === peerAddress && canRange(address, peerAddress)) {
        medium.send({ type: 'ranging-response', destinationAddress: peerAddress, position });
      }
    });
    const stopPolling = repeatEvery(clock, RANGING_INTERVAL_MS, () =>
      medium.send({
        type: 'ranging-request',
        sourceAddress: address,
        destinationAddress: peerAddress,
      }),
    );
    return () => {
      stopPolling();
      unsubscribe();
    };
  }

  return {
    isSupported: async () => settings.getState().uwbSupport !== 'none',
    getPermission: async () => settings.getState().uwbPermission,

    async requestPermission() {
      const { platform, uwbPermission } = settings.getState();
      if (platform === 'android') return promptForPermission(context, 'uwbPermission');
      return uwbPermission === 'granted' ? 'granted' : 'undetermined';
    },

    async openSession(role) {
      if (settings.getState().uwbSupport === 'none') throw new Error('uwbSupport is "none"');
      const address = createAddress(role);
      let stopRanging: Unsubscribe | null = null;
      activity.openUwbSessionCount += 1;
      return {
        localParameters: address,
        async start(peerAddress, observer) {
          if (promptForPermission(context, 'uwbPermission') === 'granted') {
            stopRanging = startRanging(address, peerAddress, observer);
          } else {
            observer.onEnd('permission-denied');
          }
        },
        close() {
          activity.openUwbSessionCount -= 1;
          stopRanging?.();
        },
      };
    },
  };
}
