import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ErrorBanner, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useMemberSummary } from '@/features/shared/useMemberSummary';
import { getActiveStatus } from '@/lib/memberActivity';
import { memberStatusSchema } from '@/lib/model';
import { spacing } from '@/theme';

import { SheetSection } from './SheetSection';

export function OwnStatusSection({ ownUid }: { ownUid: string }): ReactElement {
  const { t } = useTranslation('map');
  const services = useServices();
  const { state, arrival } = useMemberSummary(ownUid);
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const ownStatus = useAppStore('crew', (crew) => crew.ownStatus);
  const activeStatus = useAppStore('time', (time) => getActiveStatus(ownStatus, time.labelNowMs));
  const setStatus = useAsyncAction(services.status.setStatus);
  const isPaused = state === 'paused';

  function getHint(): string {
    if (isPaused) return t('status.pausedHint');
    if (!activeStatus) return t('status.hint');
    return t(isOffline ? 'status.offlineHint' : 'status.activeHint');
  }

  return (
    <SheetSection title={t('status.heading')}>
      <View style={styles.content}>
        <View style={styles.chips}>
          {memberStatusSchema.options.map((status) => (
            <Chip
              key={status}
              label={t(`status.${status}`)}
              isSelected={status === activeStatus}
              isDisabled={isPaused}
              onPress={() => setStatus.run(status === activeStatus ? null : status)}
              style={styles.chip}
            />
          ))}
        </View>
        <ErrorBanner error={setStatus.error} />
        <Text variant="subline" tone="secondary">
          {getHint()}
        </Text>
        {arrival && (
          <Text variant="sublineStrong" tone="accent" isTabular>
            {t('status.ownArrival', { arrival })}
          </Text>
        )}
      </View>
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, marginTop: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
