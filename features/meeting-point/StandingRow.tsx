import locationArrowIcon from '@iconify-icons/uil/location-arrow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListRow } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { LocationBlockerButton } from '@/features/shared/LocationBlockerButton';
import { useLocationBlocker } from '@/features/shared/useLocationBlocker';
import { useOwnFixAgeLabel } from '@/features/shared/useOwnFixAgeLabel';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import type { Coordinates } from '@/lib/model';
import { spacing } from '@/theme';

export function StandingRow({ onPick }: { onPick(coordinates: Coordinates): void }): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const blocker = useLocationBlocker();
  const ownFix = useAppStore('device', (device) => device.ownFix);
  const ownFixAge = useOwnFixAgeLabel();

  if (blocker || !ownFix) {
    return (
      <View style={styles.blocked}>
        <ListRow
          title={t('standing.title')}
          subtitle={t(`standing.unavailable.${blocker ?? 'no-fix'}`)}
          leading={<IconTile icon={locationArrowIcon} />}
        />
        {blocker && <LocationBlockerButton blocker={blocker} isSecondary />}
      </View>
    );
  }

  const { lat, lon, accuracyM } = ownFix;
  const accuracyText =
    accuracyM === null
      ? undefined
      : t('standing.accuracy', { distance: formatDistanceLabel(accuracyM) });

  return (
    <ListRow
      title={t('standing.title')}
      subtitle={ownFixAge ? t('standing.aged', { age: ownFixAge }) : accuracyText}
      subtitleTone={ownFixAge ? 'amber' : 'secondary'}
      leading={<IconTile icon={locationArrowIcon} tint="accentSoft" />}
      onPress={() => onPick({ lat, lon })}
    />
  );
}

const styles = StyleSheet.create({ blocked: { gap: spacing.xs, paddingBottom: spacing.sm } });
