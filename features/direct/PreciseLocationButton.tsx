import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

/** Renders nothing unless the permission is for approximate location only. */
export function PreciseLocationButton(): ReactElement | null {
  const { t } = useTranslation('direct');
  const { permissions } = useServices();
  const isPrecise = useAppStore('device', (device) => device.locationPermission.isPrecise);
  const request = useAsyncAction(() => permissions.requestLocationPermission());
  if (isPrecise) return null;

  return (
    <>
      <ErrorBanner error={request.error} />
      <Button
        label={t('requestPreciseLocation')}
        variant="inverse"
        isSmall
        isLoading={request.isPending}
        onPress={request.run}
      />
    </>
  );
}
