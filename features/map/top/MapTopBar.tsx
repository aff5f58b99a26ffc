import usersIcon from '@iconify-icons/uil/users-alt';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { spacing } from '@/theme';

import { SharingChip } from './SharingChip';

/** The sharing chip wraps onto a second line before the crew button gets narrower than this. */
const MIN_CREW_BUTTON_WIDTH = 128;

export function MapTopBar({ onSharingPress }: { onSharingPress(): void }): ReactElement {
  const { t } = useTranslation(['common', 'map']);
  const name = useAppStore('crew', (crew) => crew.name) ?? t('crew.unnamed');
  const memberCount = useAppStore('crew', (crew) => Object.keys(crew.members).length);

  return (
    <View style={styles.bar}>
      <View style={styles.crewSlot}>
        <Chip
          variant="floating"
          icon={usersIcon}
          label={name}
          detail={memberCount > 0 ? String(memberCount) : undefined}
          aria-label={t('map:crewButton.label', { name, count: memberCount })}
          onPress={() => router.navigate('/crew')}
          style={styles.crewButton}
        />
      </View>
      <SharingChip onPress={onSharingPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
  crewSlot: {
    flexGrow: 1,
    flexBasis: MIN_CREW_BUTTON_WIDTH,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  crewButton: { flexShrink: 1 },
});
