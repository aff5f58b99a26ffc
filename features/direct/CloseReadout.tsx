import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useAnnouncement, useHaptics } from '@/components/ui';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import type { Guidance } from '@/lib/guidance';
import { radii, spacing } from '@/theme';

import { DetailLine } from './DetailLine';
import { DialFrame } from './DialFrame';
import { isTargetOutdated, type DirectTarget } from './directState';
import { TargetAvatar, useTargetColor } from './TargetAvatar';

const AVATAR_RATIO = 0.34;
const RINGS = [
  { ratio: 1, opacity: 0.07 },
  { ratio: 0.76, opacity: 0.11 },
  { ratio: 0.54, opacity: 0.2 },
];

interface CloseReadoutProps {
  target: DirectTarget;
  guidance: Guidance;
}

/** Replaces the arrow once the distance is within the GPS error, where a bearing is noise. */
export function CloseReadout({ target, guidance }: CloseReadoutProps): ReactElement {
  const { t } = useTranslation('direct');
  const haptics = useHaptics();
  const backgroundColor = useTargetColor(target);
  useAnnouncement(t('close.title'));
  useEffect(() => haptics.play('light'), [haptics]);

  return (
    <>
      <DialFrame>
        {(diameter) => (
          <>
            {RINGS.map(({ ratio, opacity }) => (
              <View
                key={ratio}
                style={[
                  styles.ring,
                  { width: diameter * ratio, height: diameter * ratio, opacity, backgroundColor },
                ]}
              />
            ))}
            <TargetAvatar target={target} size={diameter * AVATAR_RATIO} />
          </>
        )}
      </DialFrame>
      <View style={styles.texts}>
        <Text role="heading" variant="displaySmall" align="center">
          {t('close.title')}
        </Text>
        <Text variant="heading" align="center">
          {t(isTargetOutdated(target) ? 'close.outdated' : 'close.instruction')}
        </Text>
        <DetailLine
          text={t('close.distance', {
            distance: formatDistanceLabel(guidance.distanceM + guidance.errorM),
          })}
          target={target}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radii.pill },
  texts: { gap: spacing.xs },
});
