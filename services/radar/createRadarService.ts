import type { Unsubscribe } from '@/adapters';
import { selectTargetBand } from '@/stores/radarStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { runBluetooth } from './bluetoothEffects';
import { runStoreEffect } from './storeEffect';
import { startRangingCoordinator, type RangingCoordinator } from './rangingCoordinator';
import { createScanScheduler } from './scanScheduler';

export interface RadarService {
  /** Runs the radios whenever `mayUseRadios` and the permission allow. It shows no prompt. */
  start(): Unsubscribe;
  /** Asks for Bluetooth, or opens system settings when the system would show no prompt. */
  requestPermission(): Promise<void>;
  /** Scans until the returned function is called. `targetUid` is the Direct target, if any. */
  openRadar(targetUid: string | null): Unsubscribe;
  /** Makes `uid` the target and starts or retries precision finding, asking for its permission. */
  chooseTarget(uid: string): Promise<void>;
  dismissSeeker(): void;
}

export function createRadarService(context: ServiceContext): RadarService {
  const { bluetooth, clock, systemSettings, uwb } = context.adapters;
  const { collection, device, profile, radar, session } = context.stores;
  const scanScheduler = createScanScheduler(bluetooth, clock);
  let coordinator: RangingCoordinator | null = null;

  async function refreshCapabilities(): Promise<void> {
    const [bluetoothPermission, isUwbSupported, uwbPermission] = await Promise.all([
      bluetooth.getPermission(),
      uwb.isSupported(),
      uwb.getPermission(),
    ]);
    radar.setState({ bluetoothPermission, isUwbSupported, uwbPermission });
  }

  function refreshCapabilitiesInForeground(): void {
    if (!device.getState().isForeground) return;
    refreshCapabilities().catch((error: unknown) =>
      context.reportError('radar.refreshCapabilities', error),
    );
  }

  /** Runs `start` for the active membership while the radios may run and `isEnabled` holds. */
  function runWhilePermitted(
    isEnabled: () => boolean,
    start: (credentials: CrewCredentials) => Unsubscribe,
  ): Unsubscribe {
    return runStoreEffect({
      sources: [collection, profile, radar, session],
      getInput() {
        const isPermitted = radar.getState().bluetoothPermission === 'granted';
        const mayRun = collection.getState().mayUseRadios && isPermitted && isEnabled();
        return mayRun ? context.getCredentials() : null;
      },
      start,
    });
  }

  function runRanging(credentials: CrewCredentials): Unsubscribe {
    const startedCoordinator = startRangingCoordinator(context, credentials);
    coordinator = startedCoordinator;
    return () => {
      coordinator = null;
      startedCoordinator.stop();
    };
  }

  /** The Direct target needs no second tap once they are heard, unless that would show a prompt. */
  function findTargetWhenHeard(): void {
    const state = radar.getState();
    const isReady = state.precision.status === 'idle' && state.uwbPermission === 'granted';
    if (isReady && selectTargetBand(state) !== null) coordinator?.findTarget();
  }

  function setTarget(targetUid: string | null): void {
    if (targetUid === radar.getState().targetUid) return;
    radar.setState({ targetUid, precision: { status: 'idle' } });
  }

  return {
    start() {
      const subscriptions = [
        device.subscribe((state, previous) => {
          if (state.isForeground !== previous.isForeground) refreshCapabilitiesInForeground();
        }),
        runWhilePermitted(
          () => true,
          (credentials) => runBluetooth(context, credentials, scanScheduler),
        ),
        runWhilePermitted(() => radar.getState().isUwbSupported, runRanging),
        radar.subscribe(findTargetWhenHeard),
      ];
      refreshCapabilitiesInForeground();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    async requestPermission() {
      if (radar.getState().bluetoothPermission === 'blocked') {
        return systemSettings.openAppSettings();
      }
      const bluetoothPermission = await bluetooth.requestPermission();
      // Android grants both radios through one "Nearby devices" prompt; iOS shows none here.
      if (bluetoothPermission === 'granted' && (await uwb.isSupported())) {
        await uwb.requestPermission();
      }
      await refreshCapabilities();
    },

    openRadar(targetUid) {
      setTarget(targetUid);
      radar.setState({ isRadarOpen: true });
      return () => {
        radar.setState({ isRadarOpen: false });
        setTarget(null);
      };
    },

    async chooseTarget(uid) {
      setTarget(uid);
      if (!radar.getState().isUwbSupported) return;
      const uwbPermission = await uwb.requestPermission();
      if (radar.getState().targetUid !== uid) return;
      if (uwbPermission === 'denied' || uwbPermission === 'blocked') {
        return radar.setState({ uwbPermission, precision: { status: 'permission-denied' } });
      }
      coordinator?.findTarget();
    },

    dismissSeeker: () => coordinator?.dismissSeeker(),
  };
}
