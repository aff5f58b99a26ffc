import { usePathname, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useErrorText } from '@/features/shared/useErrorText';

/** Opens the screen that a link or a notification asked for, or explains why there is none. */
export function NavigationRequestHandler(): ReactElement | null {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const getErrorText = useErrorText();
  const isInCrew = useAppStore('session', ({ status }) => status === 'in-crew');
  // At launch `/` is about to be replaced by the Map, which would replace the requested screen.
  const isRedirecting = isInCrew && pathname === '/';
  const request = useAppStore('inbox', (state) => (isRedirecting ? null : state.navigationRequest));

  useEffect(() => {
    if (request === null || request.kind === 'position-link-error') return;
    inbox.clearNavigationRequest();
    if (request.kind === 'join') router.navigate('/join');
    else if (isInCrew) router.navigate(`/direct/member/${request.uid}`);
  }, [request, inbox, isInCrew, router]);

  if (request?.kind !== 'position-link-error') return null;
  return (
    <Sheet isOpen {...getErrorText(request.code)} onClose={inbox.clearNavigationRequest}>
      <Button label={t('done')} onPress={inbox.clearNavigationRequest} />
    </Sheet>
  );
}
