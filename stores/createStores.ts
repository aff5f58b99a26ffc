import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_CREW_STATE, type CrewState } from './crewStore';
import { EMPTY_PERSONAL_STATE, type PersonalState } from './personalStore';
import { DEFAULT_PROFILE, type Profile } from './profileStore';
import { INITIAL_RADAR_STATE, type RadarState } from './radarStore';
import type {
  CollectionState,
  ConnectionState,
  DeviceState,
  HeadingState,
  InboxState,
  SessionState,
  TimeState,
} from './runtimeStores';

export interface StoreStates {
  collection: CollectionState;
  connection: ConnectionState;
  crew: CrewState;
  device: DeviceState;
  heading: HeadingState;
  inbox: InboxState;
  personal: PersonalState;
  profile: Profile;
  radar: RadarState;
  session: SessionState;
  time: TimeState;
}

/** Screens read these stores; only services write them. */
export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(): Stores {
  return {
    collection: createStore<CollectionState>(() => ({
      shouldWatchLocation: false,
      shouldRunBackgroundTask: false,
      mayUseRadios: false,
    })),
    connection: createStore<ConnectionState>(() => ({
      isRadioConnected: true,
      isOffline: false,
      recoveryCount: 0,
      signedInUid: null,
    })),
    crew: createStore(() => EMPTY_CREW_STATE),
    device: createStore<DeviceState>(() => ({
      isForeground: false,
      locationPermission: {
        foreground: 'undetermined',
        background: 'undetermined',
        isPrecise: true,
        areServicesEnabled: true,
      },
      notificationPermission: 'undetermined',
      battery: { percent: null, isCharging: false },
      ownFix: null,
    })),
    heading: createStore<HeadingState>(() => ({ headingDeg: null })),
    inbox: createStore<InboxState>(() => ({
      invitation: null,
      navigationRequest: null,
      toasts: [],
      findRequestUid: null,
    })),
    personal: createStore(() => EMPTY_PERSONAL_STATE),
    profile: createStore(() => DEFAULT_PROFILE),
    radar: createStore(() => INITIAL_RADAR_STATE),
    session: createStore<SessionState>(() => ({ status: 'loading' })),
    time: createStore<TimeState>(() => ({ labelNowMs: 0, correctedNowMs: 0 })),
  };
}
