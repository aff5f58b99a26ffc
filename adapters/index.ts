import type { BackendAdapters } from './backend';
import type { Geocoder, LocationProvider } from './location';
import type { RadioAdapters } from './radios';
import type {
  AppInfo,
  AppLifecycle,
  Battery,
  Clipboard,
  Clock,
  CrashReporter,
  Display,
  Haptics,
  KeyValueStorage,
  Links,
  LocalNotifications,
  MapTileCache,
  NetworkMonitor,
  RandomSource,
  ShareSheet,
  SystemSettings,
} from './system';

export type * from './backend';
export type * from './location';
export type * from './radios';
export type * from './subscription';
export type * from './system';
export type * from './views';

export interface DeviceAdapters extends RadioAdapters {
  appInfo: AppInfo;
  battery: Battery;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  display: Display;
  geocoder: Geocoder;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  localNotifications: LocalNotifications;
  location: LocationProvider;
  mapTileCache: MapTileCache;
  network: NetworkMonitor;
  random: RandomSource;
  secureStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}

export type Adapters = DeviceAdapters & BackendAdapters;
