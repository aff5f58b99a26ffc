import type {
  AppLifecycle,
  Clock,
  LocationPermission,
  LocationProvider,
  PermissionStatus,
  RawFix,
  Unsubscribe,
} from '@/adapters';
import type { Coordinates } from '@/lib/model';

import { createEmitter } from './emitter';
import { resolvePrompt } from './fakeSystem';
import { deferCallback } from './promises';

export interface FakeLocationState extends LocationPermission {
  /** Null when the phone has no GPS signal. */
  position: Coordinates | null;
  accuracyM: number | null;
  /** Null when the phone has no compass. */
  headingDeg: number | null;
  /** The user's answer to the next permission prompt. */
  promptAnswer: PermissionStatus;
  isBackgroundTaskRegistered: boolean;
}

export interface FakeLocation extends LocationProvider {
  getState(): Readonly<FakeLocationState>;
  /** A `headingDeg` reaches the heading watcher at once; a `position` waits for `emitFix`. */
  setState(changes: Partial<FakeLocationState>): void;
  subscribeToState(listener: (state: FakeLocationState) => void): Unsubscribe;
  /** Returns the current reading, stamped now. Throws without a position. */
  createFix(overrides?: Partial<RawFix>): RawFix;
  /** Delivers `createFix(overrides)` to the foreground watchers and the registered task. */
  emitFix(overrides?: Partial<RawFix>): void;
  /** Sets the position and emits a fix. */
  moveTo(position: Coordinates): void;
  /** Ends every position watcher with an error, as iOS does. */
  failStream(): void;
  getWatcherCount(): number;
  getHeadingWatcherCount(): number;
  /** Stands in for `TaskManager.defineTask`. */
  defineBackgroundTask(task: (fixes: RawFix[]) => Promise<void>): Unsubscribe;
}

/** A fresh install in Golden Gate Park, facing north. */
const DEFAULT_STATE: FakeLocationState = {
  position: { lat: 37.7694, lon: -122.4686 },
  accuracyM: 5,
  headingDeg: 0,
  foreground: 'undetermined',
  background: 'undetermined',
  isPrecise: true,
  areServicesEnabled: true,
  promptAnswer: 'granted',
  isBackgroundTaskRegistered: false,
};

export function createFakeLocation(
  clock: Clock,
  lifecycle: AppLifecycle,
  initialState: Partial<FakeLocationState> = {},
): FakeLocation {
  const watchers = new Set<{ onFix(fix: RawFix): void; onError(error: unknown): void }>();
  const headings = createEmitter<number>();
  const backgroundFixes = createEmitter<RawFix>();
  const stateChanges = createEmitter<FakeLocationState>();
  let state = { ...DEFAULT_STATE, ...initialState };

  function isAvailable(): boolean {
    return state.foreground === 'granted' && state.areServicesEnabled;
  }

  function emitHeading(): void {
    if (state.headingDeg !== null) headings.emit(state.headingDeg);
  }

  function setState(changes: Partial<FakeLocationState>): void {
    state = { ...state, ...changes };
    if ('headingDeg' in changes) emitHeading();
    stateChanges.emit(state);
  }

  function createFix(overrides: Partial<RawFix> = {}): RawFix {
    const { lat = state.position?.lat, lon = state.position?.lon } = overrides;
    if (lat === undefined || lon === undefined) throw new Error('position is null');
    return { accuracyM: state.accuracyM, timestampMs: clock.getNowMs(), ...overrides, lat, lon };
  }

  function emitFix(overrides?: Partial<RawFix>): void {
    if (!isAvailable()) return;
    const fix = createFix(overrides);
    if (lifecycle.isForeground()) [...watchers].forEach((watcher) => watcher.onFix(fix));
    if (state.isBackgroundTaskRegistered && state.background === 'granted') {
      backgroundFixes.emit(fix);
    }
  }

  return {
    async getPermission() {
      const { foreground, background, isPrecise, areServicesEnabled } = state;
      return { foreground, background, isPrecise, areServicesEnabled };
    },
    async requestForegroundPermission() {
      setState({ foreground: resolvePrompt(state.foreground, state.promptAnswer) });
    },
    async requestBackgroundPermission() {
      if (state.foreground !== 'granted') return;
      setState({ background: resolvePrompt(state.background, state.promptAnswer) });
    },
    watchPosition(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      deferCallback(() => {
        if (watchers.has(watcher) && isAvailable() && state.position) onFix(createFix());
      });
      return () => void watchers.delete(watcher);
    },
    async requestFix() {
      if (!isAvailable()) throw new Error('Location permission is missing or services are off');
      return createFix();
    },
    watchHeading(onHeading) {
      if (headings.getListenerCount() > 0) throw new Error('A heading watcher already exists');
      deferCallback(emitHeading);
      return headings.subscribe(onHeading);
    },
    async startBackgroundUpdates() {
      if (!lifecycle.isForeground()) throw new Error('The task cannot start in the background');
      if (state.background !== 'granted') {
        throw new Error(`Background permission is "${state.background}"; expected "granted"`);
      }
      setState({ isBackgroundTaskRegistered: true });
    },
    stopBackgroundUpdates: async () => setState({ isBackgroundTaskRegistered: false }),

    getState: () => state,
    setState,
    subscribeToState: stateChanges.subscribe,
    createFix,
    emitFix,
    moveTo(position) {
      setState({ position });
      emitFix();
    },
    failStream() {
      const endedWatchers = [...watchers];
      watchers.clear();
      endedWatchers.forEach((watcher) => watcher.onError(new Error('Injected stream failure')));
    },
    getWatcherCount: () => watchers.size,
    getHeadingWatcherCount: headings.getListenerCount,
    defineBackgroundTask: (task) => backgroundFixes.subscribe((fix) => void task([fix])),
  };
}
