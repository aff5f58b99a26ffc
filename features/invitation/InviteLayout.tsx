import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';
import { useGoBack } from '@/features/shared/useGoBack';

interface InviteLayoutProps {
  children: ReactNode;
  /** Shown above "Go to map". */
  footer?: ReactNode;
}

export function InviteLayout({ children, footer }: InviteLayoutProps): ReactElement {
  const { t } = useTranslation('invitation');
  const router = useRouter();
  const goBack = useGoBack();

  return (
    <Screen
      title={t('title')}
      onBack={goBack}
      footer={
        <>
          {footer}
          <Button label={t('goToMap')} variant="ghost" onPress={() => router.dismissTo('/map')} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
