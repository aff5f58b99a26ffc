import pauseIcon from '@iconify-icons/uil/pause';
import playIcon from '@iconify-icons/uil/play';
import qrCodeIcon from '@iconify-icons/uil/qrcode-scan';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, ErrorBanner, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { isPublishingPosition } from '@/features/shared/sharingMode';
import { useSharingMode } from '@/features/shared/useSharingMode';
import { formatElapsedTime, joinLabels } from '@/features/shared/memberSummary';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useCrewName } from '@/features/shared/useCrewName';
import { useOwnMember } from '@/features/shared/useOwnMember';
import { radii, spacing } from '@/theme';

import { useMemberCount } from './useMemberCount';

/** Says when the crew last received this phone's position, or why it receives none. */
function useDeliveryText(): string {
  const { t } = useTranslation('crew');
  const { t: translateTime } = useTranslation(['common', 'map']);
  const sharingMode = useSharingMode();
  const deliveredAtMs = useAppStore('profile', (profile) => profile.lastDeliveredAtMs);

  return useAppStore('time', ({ labelNowMs }) => {
    if (sharingMode === 'paused') return t('delivery.paused');
    if (!isPublishingPosition(sharingMode)) return t('delivery.noLocation');
    if (deliveredAtMs === null) return t('delivery.notSent');
    const time = formatElapsedTime(translateTime, labelNowMs - deliveredAtMs);
    return t('delivery.sent', { time });
  });
}

export function CrewCard(): ReactElement {
  const { t } = useTranslation('crew');
  const router = useRouter();
  const { sharing } = useServices();
  const crewName = useCrewName();
  const role = useOwnMember()?.role;
  const memberCount = useMemberCount();
  const isPaused = useAppStore('profile', (profile) => profile.sharingPaused);
  const deliveryText = useDeliveryText();
  const toggle = useAsyncAction(() =>
    isPaused ? sharing.resumeSharing() : sharing.pauseSharing(),
  );
  const countText = memberCount > 0 ? t('memberCount', { count: memberCount }) : null;

  return (
    <Card variant="dark" style={styles.card}>
      {role && <Badge label={t(`role.${role}`)} tint="accent" />}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {crewName}
        </Text>
        <Text variant="subline" tone="secondary" isTabular>
          {joinLabels([countText, deliveryText])}
        </Text>
      </View>
      <ErrorBanner error={toggle.error} />
      <View style={styles.buttons}>
        <Button
          isSmall
          variant="inverse"
          icon={isPaused ? playIcon : pauseIcon}
          label={t(isPaused ? 'resume' : 'pause')}
          aria-label={t(isPaused ? 'resumeLabel' : 'pauseLabel')}
          isLoading={toggle.isPending}
          onPress={toggle.run}
          style={styles.button}
        />
        {role === 'organizer' && (
          <Button
            isSmall
            icon={qrCodeIcon}
            label={t('invite')}
            onPress={() => router.navigate('/invite')}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.cardLarge },
  texts: { gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
