import type {
  Clipboard,
  CrashReport,
  CrashReporter,
  Display,
  Geocoder,
  HapticKind,
  Haptics,
  MapTileCache,
  ShareSheet,
  SystemSettings,
  Unsubscribe,
} from '@/adapters';
import type { Coordinates } from '@/lib/model';

/** The fakes that only record their calls, oldest first. */
export interface RecordingFakes {
  clipboard: Clipboard;
  crashReporter: CrashReporter & { reports: CrashReport[] };
  display: Display & { isKeptAwake(): boolean; isBrightnessMaximized(): boolean };
  /** An address that is not in `resultsByAddress` has no result. */
  geocoder: Geocoder & { addresses: string[]; resultsByAddress: Map<string, Coordinates[]> };
  haptics: Haptics & { playedKinds: HapticKind[] };
  mapTileCache: MapTileCache & { getClearCount(): number };
  shareSheet: ShareSheet & { sharedTexts: string[] };
  systemSettings: SystemSettings & { openedPages: SettingsPage[] };
}

type SettingsPage = 'app' | 'location-services' | 'battery' | 'bluetooth';

function acquireLock(locks: Set<symbol>): Unsubscribe {
  const lock = Symbol();
  locks.add(lock);
  return () => void locks.delete(lock);
}

export function createRecordingFakes(): RecordingFakes {
  const reports: CrashReport[] = [];
  const wakeLocks = new Set<symbol>();
  const brightnessLocks = new Set<symbol>();
  const addresses: string[] = [];
  const resultsByAddress = new Map<string, Coordinates[]>();
  const playedKinds: HapticKind[] = [];
  const sharedTexts: string[] = [];
  const openedPages: SettingsPage[] = [];
  let clipboardText = '';
  let clearCount = 0;

  return {
    clipboard: {
      readText: async () => clipboardText,
      async writeText(text) {
        clipboardText = text;
      },
    },
    crashReporter: { reports, report: (report) => void reports.push(report) },
    display: {
      keepAwake: () => acquireLock(wakeLocks),
      maximizeBrightness: () => acquireLock(brightnessLocks),
      isKeptAwake: () => wakeLocks.size > 0,
      isBrightnessMaximized: () => brightnessLocks.size > 0,
    },
    geocoder: {
      addresses,
      resultsByAddress,
      async geocodeAddress(address) {
        addresses.push(address);
        return resultsByAddress.get(address) ?? [];
      },
    },
    haptics: { playedKinds, play: (kind) => void playedKinds.push(kind) },
    mapTileCache: {
      getClearCount: () => clearCount,
      async clear() {
        clearCount += 1;
      },
    },
    shareSheet: { sharedTexts, shareText: async (text) => void sharedTexts.push(text) },
    systemSettings: {
      openedPages,
      openAppSettings: async () => void openedPages.push('app'),
      openLocationServicesSettings: async () => void openedPages.push('location-services'),
      openBatterySettings: async () => void openedPages.push('battery'),
      openBluetoothSettings: async () => void openedPages.push('bluetooth'),
    },
  };
}
