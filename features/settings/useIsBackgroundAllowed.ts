import { useAppStore } from '@/contexts/ServicesContext';

export function useIsBackgroundAllowed(): boolean {
  return useAppStore(
    'device',
    ({ locationPermission: { foreground, background, areServicesEnabled } }) =>
      areServicesEnabled && foreground === 'granted' && background === 'granted',
  );
}
