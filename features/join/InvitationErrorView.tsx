import banIcon from '@iconify-icons/uil/ban';
import clockIcon from '@iconify-icons/uil/clock';
import exclamationIcon from '@iconify-icons/uil/exclamation-circle';
import linkBrokenIcon from '@iconify-icons/uil/link-broken';
import syncIcon from '@iconify-icons/uil/sync';
import usersIcon from '@iconify-icons/uil/users-alt';
import wifiIcon from '@iconify-icons/uil/wifi';
import wifiSlashIcon from '@iconify-icons/uil/wifi-slash';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageState, Screen, type IconSource } from '@/components/ui';
import { useErrorText } from '@/features/shared/useErrorText';
import { useGoBack } from '@/features/shared/useGoBack';
import type { AppErrorCode } from '@/lib/appError';

interface ErrorPresentation {
  icon: IconSource;
  /** False when only another invitation can help. */
  canRetry: boolean;
}

const PRESENTATIONS: Partial<Record<AppErrorCode, ErrorPresentation>> = {
  'invitation-expired': { icon: clockIcon, canRetry: false },
  'invitation-stopped': { icon: banIcon, canRetry: false },
  'invitation-replaced': { icon: syncIcon, canRetry: false },
  'invitation-malformed': { icon: linkBrokenIcon, canRetry: false },
  'invitation-not-found': { icon: linkBrokenIcon, canRetry: false },
  'crew-deleted': { icon: linkBrokenIcon, canRetry: false },
  'crew-full': { icon: usersIcon, canRetry: true },
  'no-connection': { icon: wifiSlashIcon, canRetry: true },
  'sign-up-quota': { icon: wifiIcon, canRetry: true },
};
const DEFAULT_PRESENTATION: ErrorPresentation = { icon: exclamationIcon, canRetry: true };

interface InvitationErrorViewProps {
  code: AppErrorCode;
  onRetry(): void;
}

export function InvitationErrorView({ code, onRetry }: InvitationErrorViewProps): ReactElement {
  const { t } = useTranslation(['join', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const getErrorText = useErrorText();
  const { icon, canRetry } = PRESENTATIONS[code] ?? DEFAULT_PRESENTATION;

  const footer = canRetry ? (
    <Button label={t('common:tryAgain')} onPress={onRetry} />
  ) : (
    <Button label={t('useAnotherInvitation')} onPress={() => router.replace('/scan')} />
  );

  return (
    <Screen title={t('barTitle')} onBack={goBack} footer={footer}>
      <MessageState icon={icon} tint="amber" {...getErrorText(code)} />
    </Screen>
  );
}
