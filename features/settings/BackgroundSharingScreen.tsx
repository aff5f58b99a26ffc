import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { BackgroundSharingView } from './BackgroundSharingView';
import { useIsBackgroundAllowed } from './useIsBackgroundAllowed';

export function BackgroundSharingScreen(): ReactElement {
  const { platform } = useServices().device.appInfo;
  const isAllowed = useIsBackgroundAllowed();
  return <BackgroundSharingView platform={platform} isAllowed={isAllowed} />;
}
