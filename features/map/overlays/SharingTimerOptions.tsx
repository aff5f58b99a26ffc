import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionGroup, OptionRow, SectionLabel } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import type { SharingDuration } from '@/lib/model';
import { spacing } from '@/theme';

import { inferSharingDuration } from '../top/sharingTimer';
import { useSharingEndTime } from '../top/useSharingEndTime';

const DURATIONS: SharingDuration[] = ['two-hours', 'until-6am', 'three-days', 'until-paused'];

export function SharingTimerOptions(): ReactElement {
  const { t } = useTranslation('map');
  const { sharing } = useServices();
  const endTime = useSharingEndTime();
  const endsAtMs = useAppStore('profile', (profile) => profile.sharingEndsAtMs);
  const selectedDuration = useAppStore('time', ({ correctedNowMs }) =>
    inferSharingDuration(endsAtMs, correctedNowMs),
  );
  const endText = endTime ? t('timer.endTime', { time: endTime }) : undefined;

  return (
    <View style={styles.section}>
      <SectionLabel>{t('timer.heading')}</SectionLabel>
      <OptionGroup label={t('timer.heading')}>
        {DURATIONS.map((duration) => (
          <OptionRow
            key={duration}
            title={t(`timer.${duration}`)}
            subtitle={duration === selectedDuration ? endText : undefined}
            isSelected={duration === selectedDuration}
            onPress={() => sharing.setSharingDuration(duration)}
          />
        ))}
      </OptionGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
