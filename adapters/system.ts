import type { Unsubscribe } from './subscription';

export interface Clock {
  /** The phone's wall clock in epoch milliseconds. It can be wrong, and it can jump. */
  getNowMs(): number;
  /** Returns a function that cancels the timer. Timers do not fire while the app is suspended. */
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export interface RandomSource {
  getBytes(byteCount: number): Uint8Array;
}

/** A missing key reads as null. A locked keychain or a full disk rejects. */
export interface KeyValueStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface AppLifecycle {
  /** True while the app is on screen, including behind a system prompt. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Reports the radio's state after subscribing and on each change. It says nothing of throughput. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface BatteryState {
  percent: number | null;
  isCharging: boolean;
}

export interface Battery {
  readState(): Promise<BatteryState>;
}

export interface Links {
  /** Reports the raw URL that launched the app, if any, then each URL opened while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `denied` can be asked again; `blocked` changes only in system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocalNotification {
  title: string;
  body: string;
  /** The member whom Direct opens for when the notification is tapped. */
  targetUid: string | null;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports the tap that launched the app, if any, then each later tap. */
  subscribeToTaps(listener: (targetUid: string | null) => void): Unsubscribe;
}

/** Receives no error message, because a message can quote a name, a coordinate or a key. */
export interface CrashReport {
  operation: string;
  errorName: string;
  errorCode: string;
  stackFrames: string[];
}

export interface CrashReporter {
  report(report: CrashReport): void;
}

export type HapticKind = 'selection' | 'light' | 'warning' | 'success';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface Display {
  /** Each returns the function that undoes it. */
  keepAwake(): Unsubscribe;
  maximizeBrightness(): Unsubscribe;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openLocationServicesSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
}

export interface MapTileCache {
  clear(): Promise<void>;
}

export interface AppInfo {
  platform: 'ios' | 'android';
  version: string;
  languageTag: string;
  /** The https origin of invitation and position links, without a trailing slash. */
  linkOrigin: string;
}
