import type {
  AppLifecycle,
  Battery,
  BatteryState,
  Links,
  LocalNotification,
  LocalNotifications,
  NetworkMonitor,
  PermissionStatus,
} from '@/adapters';

import { createEmitter, type Emitter } from './emitter';
import { deferCallback } from './promises';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) return;
      isForeground = nextIsForeground;
      changes.emit(isForeground);
    },
  };
}

/** Only what the radio reports. Whether requests get through is the backend link's mode. */
export interface FakeNetwork extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      let isSubscribed = true;
      const unsubscribe = changes.subscribe(listener);
      deferCallback(() => {
        if (isSubscribed) listener(isConnected);
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
    setConnected(nextIsConnected) {
      if (nextIsConnected === isConnected) return;
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}

export interface FakeBattery extends Battery {
  setState(changes: Partial<BatteryState>): void;
}

export function createFakeBattery(): FakeBattery {
  let state: BatteryState = { percent: 80, isCharging: false };
  return {
    readState: async () => state,
    setState(changes) {
      state = { ...state, ...changes };
    },
  };
}

/** An event without a subscriber is the one that launches the app: the next subscriber gets it. */
function createLaunchEmitter<Value>(): Pick<Emitter<Value>, 'subscribe' | 'emit'> {
  const events = createEmitter<Value>();
  const launchEvents: Value[] = [];
  return {
    subscribe(listener) {
      deferCallback(() => launchEvents.splice(0).forEach(events.emit));
      return events.subscribe(listener);
    },
    emit(value) {
      if (events.getListenerCount() === 0) launchEvents.push(value);
      else events.emit(value);
    },
  };
}

export interface FakeLinks extends Links {
  /** Before the services start, `url` is the URL that launches the app. */
  openUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createLaunchEmitter<string>();
  return { subscribe: urls.subscribe, openUrl: urls.emit };
}

/** Returns the permission after a request. The system prompts only while it can still ask. */
export function resolvePrompt(
  permission: PermissionStatus,
  promptAnswer: PermissionStatus,
): PermissionStatus {
  return permission === 'granted' || permission === 'blocked' ? permission : promptAnswer;
}

export interface FakeLocalNotifications extends LocalNotifications {
  /** What the notification centre holds, oldest first. */
  shown: LocalNotification[];
  setPermission(permission: PermissionStatus): void;
  setPromptAnswer(answer: PermissionStatus): void;
  tapNotification(targetUid: string | null): void;
  subscribeToShown(listener: (notification: LocalNotification) => void): () => void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const taps = createLaunchEmitter<string | null>();
  const shownEvents = createEmitter<LocalNotification>();
  const shown: LocalNotification[] = [];
  let permission: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';

  return {
    shown,
    getPermission: async () => permission,
    async requestPermission() {
      permission = resolvePrompt(permission, promptAnswer);
      return permission;
    },
    async show(notification) {
      if (permission !== 'granted') return;
      shown.push(notification);
      shownEvents.emit(notification);
    },
    async dismissAll() {
      shown.length = 0;
    },
    subscribeToTaps: taps.subscribe,
    subscribeToShown: shownEvents.subscribe,
    tapNotification: taps.emit,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}
