import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, useAnnouncement } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useTheme, type Colors } from '@/theme';

import { isPublishingPosition, type SharingMode } from './sharingMode';
import { useSharingEndTime } from './useSharingEndTime';
import { useSharingMode } from './useSharingMode';

function getDotColor(mode: SharingMode, isOffline: boolean): keyof Colors {
  if (mode === 'paused') return 'textStale';
  if (!isPublishingPosition(mode)) return 'destructive';
  return isOffline || mode === 'approximate' ? 'amberStrong' : 'accentStrong';
}

export function SharingChip({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const mode = useSharingMode();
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
      detail={detail}
      aria-label={detail ? `${label} ${detail}` : label}
      dotColor={colors[getDotColor(mode, isOffline)]}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
