import type { PermissionStatus } from '@/adapters';
import { useAppStore } from '@/contexts/ServicesContext';

export type SetupStep = 'background' | 'notifications' | 'bluetooth';

/** The optional permissions that the set-up card offers. */
export function useSetupPermissions(): Record<SetupStep, PermissionStatus> {
  return {
    background: useAppStore('device', (device) => device.locationPermission.background),
    notifications: useAppStore('device', (device) => device.notificationPermission),
    bluetooth: useAppStore('radar', (radar) => radar.bluetoothPermission),
  };
}
