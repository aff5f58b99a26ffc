import type { Unsubscribe } from '@/adapters';
import { selectTargetBand } from '@/stores/radarStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { combineSubscriptions, runWhile } from '../runWhile';
import { runBluetooth } from './bluetoothEffects';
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
  /** False from each trip to the background, where the user can change them, until they are read. */
  let arePermissionsCurrent = false;

  async function refreshCapabilities(): Promise<void> {
    const [bluetoothPermission, isUwbSupported, uwbPermission] = await Promise.all([
      bluetooth.getPermission(),
      uwb.isSupported(),
      uwb.getPermission(),
    ]);
    arePermissionsCurrent = true;
    radar.setState({ bluetoothPermission, isUwbSupported, uwbPermission });
  }

  function handleAppState(): void {
    if (!device.getState().isForeground) {
      arePermissionsCurrent = false;
      return;
    }
    refreshCapabilities().catch((error: unknown) =>
      context.reportError('radar.refreshCapabilities', error),
    );
  }

  /** The crew whose radios may run now, or null. */
  function getRadioCrewId(): string | null {
    const isPermitted = arePermissionsCurrent && radar.getState().bluetoothPermission === 'granted';
    if (!isPermitted || !collection.getState().mayUseRadios) return null;
    return context.getCredentials()?.crewId ?? null;
  }

  function runRadios(): Unsubscribe {
    const credentials = context.getCredentials();
    if (!credentials) throw new Error('runRadios was called without credentials');
    return combineSubscriptions([
      runWhile(
        [radar],
        () => radar.getState().isUwbSupported,
        () => runRanging(credentials),
      ),
      runBluetooth(context, credentials, scanScheduler),
    ]);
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
      handleAppState();
      return combineSubscriptions([
        device.subscribe((state, previous) => {
          if (state.isForeground !== previous.isForeground) handleAppState();
        }),
        runWhile([collection, profile, radar, session], getRadioCrewId, runRadios),
        radar.subscribe(findTargetWhenHeard),
      ]);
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
