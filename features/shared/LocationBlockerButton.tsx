import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

import { useAsyncAction } from './useAsyncAction';
import type { LocationBlocker } from './useLocationBlocker';

interface LocationBlockerButtonProps {
  blocker: LocationBlocker;
  /** For a button that is not the screen's main action. */
  isSecondary?: boolean;
}

/** The button that resolves `blocker`. */
export function LocationBlockerButton({
  blocker,
  isSecondary = false,
}: LocationBlockerButtonProps): ReactElement {
  const { t } = useTranslation('direct');
  const { permissions, sharing } = useServices();
  const action = useAsyncAction(() =>
    blocker === 'paused' ? sharing.resumeSharing() : permissions.requestLocationPermission(),
  );

  return (
    <>
      <ErrorBanner error={action.error} />
      <Button
        label={t(`unblock.${blocker}`)}
        variant={isSecondary ? 'filled' : 'primary'}
        isSmall={isSecondary}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </>
  );
}
