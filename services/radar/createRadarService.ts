export interface RadarService {
  /** Asks for Bluetooth, or opens system settings when the system would show no prompt. */
  requestPermission(): Promise<void>;
}
