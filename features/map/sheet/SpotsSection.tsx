import bookmarkIcon from '@iconify-icons/uil/bookmark';
import penIcon from '@iconify-icons/uil/pen';
import plusIcon from '@iconify-icons/uil/plus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, IconTile, ListRow, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import type { Spot } from '@/lib/model';
import { MAX_SPOTS } from '@/stores/personalStore';
import { sizes, spacing, useTheme } from '@/theme';

import type { OpenOverlay } from '../mapOverlay';
import { useGuidance } from '../useGuidance';
import { DistanceArrow } from './DistanceArrow';
import { SheetSection } from './SheetSection';

function SpotRow({ spot, onEdit }: { spot: Spot; onEdit(): void }): ReactElement {
  const { t } = useTranslation('spots');
  const borderBottomColor = useTheme().colors.divider;
  const { vector, spokenLabel } = useGuidance(spot.label, spot);

  return (
    <View style={[styles.spot, { borderBottomColor }]}>
      <ListRow
        aria-label={spokenLabel}
        leading={<IconTile icon={bookmarkIcon} tint="accentSoft" />}
        title={spot.label}
        trailing={vector && <DistanceArrow {...vector} />}
        onPress={() => router.navigate(`/direct/spot/${spot.id}`)}
        style={styles.row}
      />
      <IconButton
        variant="plain"
        tone="secondary"
        icon={penIcon}
        label={t('edit', { label: spot.label })}
        onPress={onEdit}
      />
    </View>
  );
}

export function SpotsSection({ openOverlay }: { openOverlay: OpenOverlay }): ReactElement {
  const { t } = useTranslation('spots');
  const { stores } = useServices();
  const spots = useAppStore('personal', (personal) => personal.spots);
  const hasOwnFix = useAppStore('device', (device) => device.ownFix !== null);

  function saveOwnPosition(): void {
    const { ownFix } = stores.device.getState();
    openOverlay(ownFix ? { kind: 'new-spot', coordinates: ownFix } : { kind: 'sharing' });
  }

  return (
    <SheetSection title={t('heading')}>
      {spots.map((spot) => (
        <SpotRow
          key={spot.id}
          spot={spot}
          onEdit={() => openOverlay({ kind: 'edit-spot', spot })}
        />
      ))}
      {spots.length < MAX_SPOTS ? (
        <ListRow
          leading={<IconTile icon={plusIcon} />}
          title={t('saveHere')}
          subtitle={t(hasOwnFix ? 'saveHereHint' : 'saveHereNoFix')}
          onPress={saveOwnPosition}
        />
      ) : (
        <Text variant="subline" tone="secondary" style={styles.limit}>
          {t('limitReached', { count: MAX_SPOTS })}
        </Text>
      )}
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  spot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: sizes.border,
  },
  row: { flex: 1 },
  limit: { marginTop: spacing.md },
});
