import locationOffIcon from '@iconify-icons/uil/map-marker-slash';
import userIcon from '@iconify-icons/uil/user';
import userRemovedIcon from '@iconify-icons/uil/user-times';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageState, Screen } from '@/components/ui';
import { useGoBack } from '@/features/shared/useGoBack';

import type { DirectTarget } from './directState';

const ICONS = {
  member: userRemovedIcon,
  'own-member': userIcon,
  'meeting-point': locationOffIcon,
  spot: locationOffIcon,
};

interface MissingTargetViewProps {
  kind: DirectTarget['kind'] | 'own-member';
  /** The target's name if it disappeared while Direct was open; null if it was never there. */
  formerName: string | null;
}

export function MissingTargetView({ kind, formerName }: MissingTargetViewProps): ReactElement {
  const { t } = useTranslation('direct');
  const router = useRouter();
  const goBack = useGoBack();
  const key =
    formerName === null || kind === 'own-member'
      ? (`unknownTarget.${kind}` as const)
      : (`removedTarget.${kind}` as const);

  return (
    <Screen
      onBack={goBack}
      footer={<Button label={t('backToMap')} onPress={() => router.dismissTo('/map')} />}
    >
      <MessageState
        icon={ICONS[kind]}
        tint="neutral"
        title={t(`${key}.title`, { name: formerName })}
        body={t(`${key}.body`)}
      />
    </Screen>
  );
}
