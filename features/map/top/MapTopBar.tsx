import usersIcon from '@iconify-icons/uil/users-alt';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, IconButton } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useCrewName } from '@/features/shared/useCrewName';
import { sizes, spacing } from '@/theme';

import { SharingChip } from './SharingChip';

// The crew button gives way to the sharing chip: it drops its count, then its name.
const MIN_WIDTH_FOR_COUNT = 160;
const MIN_WIDTH_FOR_NAME = 120;

export function MapTopBar({ onSharingPress }: { onSharingPress(): void }): ReactElement {
  const { t } = useTranslation('map');
  const { fontScale } = useWindowDimensions();
  const name = useCrewName();
  const memberCount = useAppStore('crew', (crew) => Object.keys(crew.members).length);
  const [slotWidth, setSlotWidth] = useState(Infinity);
  const label = t('crewButton.label', { name, count: memberCount });
  const hasCount = memberCount > 0 && slotWidth >= MIN_WIDTH_FOR_COUNT * fontScale;

  function openCrew(): void {
    router.navigate('/crew');
  }

  return (
    <View style={styles.bar}>
      <View
        style={styles.crewSlot}
        onLayout={(event) => setSlotWidth(event.nativeEvent.layout.width)}
      >
        {slotWidth >= MIN_WIDTH_FOR_NAME * fontScale ? (
          <Chip
            variant="floating"
            icon={usersIcon}
            label={name}
            detail={hasCount ? String(memberCount) : undefined}
            aria-label={label}
            onPress={openCrew}
            style={styles.crewButton}
          />
        ) : (
          <IconButton variant="floating" icon={usersIcon} label={label} onPress={openCrew} />
        )}
      </View>
      <SharingChip onPress={onSharingPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  crewSlot: {
    flex: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  crewButton: { flexShrink: 1 },
});
