import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, useAnnouncement } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { isPublishingPosition, type SharingMode } from '@/features/shared/sharingMode';
import { useIsLargeText } from '@/features/shared/useIsLargeText';
import { useSharingMode } from '@/features/shared/useSharingMode';
import { useTheme, type Colors } from '@/theme';

import { useSharingEndTime } from './useSharingEndTime';

function getDotColor(mode: SharingMode, isOffline: boolean): keyof Colors {
  if (mode === 'paused') return 'textStale';
  if (!isPublishingPosition(mode)) return 'destructive';
  return isOffline || mode === 'approximate' ? 'amberStrong' : 'accentStrong';
}

export function SharingChip({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const mode = useSharingMode();
  const isLargeText = useIsLargeText();
  const endTime = useSharingEndTime();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const label = t(`sharing.${mode}.chip`);
  useAnnouncement(label);

  function getDetail(): string | undefined {
    if (endTime && isPublishingPosition(mode)) return t('sharing.until', { time: endTime });
    return mode === 'foreground-only' ? t('sharing.whileOpen') : undefined;
  }
  const detail = getDetail();

  return (
    <Chip
      variant="floating"
      label={label}
      detail={isLargeText ? undefined : detail}
      aria-label={detail ? `${label} ${detail}` : label}
      dotColor={colors[getDotColor(mode, isOffline)]}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
