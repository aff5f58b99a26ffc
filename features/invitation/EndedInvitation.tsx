import clockIcon from '@iconify-icons/uil/clock';
import linkBrokenIcon from '@iconify-icons/uil/link-broken';
import qrCodeIcon from '@iconify-icons/uil/qrcode-scan';
import offlineIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner, MessageState } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

import { InviteLayout } from './InviteLayout';

const ICONS = { expired: clockIcon, stopped: linkBrokenIcon };

interface EndedInvitationProps {
  reason: keyof typeof ICONS;
  isOffline: boolean;
}

export function EndedInvitation({ reason, isOffline }: EndedInvitationProps): ReactElement {
  const { t } = useTranslation('invitation');
  const { invitations } = useServices();
  const renewal = useAsyncAction(() => invitations.renewInvitation());

  const footer = (
    <>
      {isOffline ? (
        <Banner icon={offlineIcon} title={t('renewOffline')} />
      ) : (
        <ErrorBanner error={renewal.error} />
      )}
      <Button
        label={t('renew')}
        icon={qrCodeIcon}
        isLoading={renewal.isPending}
        isDisabled={isOffline}
        onPress={renewal.run}
      />
    </>
  );

  return (
    <InviteLayout footer={footer}>
      <MessageState
        icon={ICONS[reason]}
        tint="amber"
        title={t(`${reason}.title`)}
        body={t(`${reason}.body`)}
      />
    </InviteLayout>
  );
}
