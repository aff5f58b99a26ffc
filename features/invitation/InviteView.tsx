import exclamationIcon from '@iconify-icons/uil/exclamation-circle';
import offlineIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadingState, MessageState } from '@/components/ui';
import { useErrorText } from '@/features/shared/useErrorText';

import { ActiveInvitation } from './ActiveInvitation';
import { EndedInvitation } from './EndedInvitation';
import { InviteLayout } from './InviteLayout';
import type { InviteState } from './inviteState';

interface InviteViewProps {
  state: InviteState;
  onRetry(): void;
}

export function InviteView({ state, onRetry }: InviteViewProps): ReactElement {
  const { t } = useTranslation(['invitation', 'common']);
  const getErrorText = useErrorText();

  switch (state.kind) {
    case 'loading':
      return (
        <InviteLayout>
          <LoadingState label={t('loading')} />
        </InviteLayout>
      );
    case 'offline':
      return (
        <InviteLayout>
          <MessageState
            icon={offlineIcon}
            tint="amber"
            title={t('offline.title')}
            body={t('offline.body')}
          />
        </InviteLayout>
      );
    case 'failed':
      return (
        <InviteLayout footer={<Button label={t('common:tryAgain')} onPress={onRetry} />}>
          <MessageState
            icon={exclamationIcon}
            tint="destructive"
            {...getErrorText(state.errorCode)}
          />
        </InviteLayout>
      );
    case 'expired':
    case 'stopped':
      return <EndedInvitation reason={state.kind} isOffline={state.isOffline} />;
    case 'active':
      return <ActiveInvitation {...state} onRetry={onRetry} />;
  }
}
