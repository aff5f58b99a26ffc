import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useHaptics } from '@/components/ui';
import { useDirectionSector } from '@/features/shared/useDirectionSector';
import { useDirectionText } from '@/features/shared/useDirectionText';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { formatDistanceParts } from '@/lib/distanceLabel';
import { estimateWalkMinutes } from '@/lib/geo';
import type { Guidance } from '@/lib/guidance';
import { spacing } from '@/theme';

import { ArrowDial } from './ArrowDial';
import { DetailLine } from './DetailLine';
import { DialFrame } from './DialFrame';
import type { DirectTarget } from './directState';
import { useTargetColor } from './TargetAvatar';
import { useGuidanceAnnouncement } from './useGuidanceAnnouncement';

/** A longer value, such as "8612.4", does not fit on one line in the display type. */
const MAX_DISPLAY_VALUE_LENGTH = 5;
const MINUTES_PER_HOUR = 60;
/** From here on the estimate is in whole hours. */
const MAX_ESTIMATE_MINUTES = 120;

function DistanceText({ distanceM }: { distanceM: number }): ReactElement {
  const { formatSpokenDistance } = useDirectionText();
  const isCompact = useIsCompactWindow();
  const { value, unit } = formatDistanceParts(distanceM);
  const isSmall = isCompact || value.length > MAX_DISPLAY_VALUE_LENGTH;

  return (
    <Text
      accessibilityLabel={formatSpokenDistance(distanceM)}
      role="heading"
      variant={isSmall ? 'displaySmall' : 'display'}
      align="center"
      isTabular
    >
      {value}
      <Text variant={isSmall ? 'sheetTitle' : 'hero'} tone="secondary" style={styles.unit}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

interface ArrowReadoutProps {
  target: DirectTarget;
  guidance: Guidance;
}

export function ArrowReadout({ target, guidance }: ArrowReadoutProps): ReactElement {
  const { t } = useTranslation('direct');
  const { formatDirection, formatSpokenDirection } = useDirectionText();
  const haptics = useHaptics();
  const targetColor = useTargetColor(target);
  const { distanceM, bearingDeg, proximity } = guidance;
  const sector = useDirectionSector(bearingDeg);
  const spokenDirection = formatSpokenDirection(target.name, distanceM, sector);
  useGuidanceAnnouncement(spokenDirection, { sector, distanceM });

  useEffect(() => {
    if (sector === 'ahead') haptics.play('selection');
  }, [haptics, sector]);

  const isStale = target.kind === 'member' && target.summary.tone === 'stale';
  const walkMinutes = estimateWalkMinutes(distanceM);
  const estimate =
    walkMinutes < MAX_ESTIMATE_MINUTES
      ? t('estimate.minutes', { count: walkMinutes })
      : t('estimate.hours', { count: Math.round(walkMinutes / MINUTES_PER_HOUR) });

  return (
    <>
      <DialFrame label={spokenDirection}>
        {(diameter) => (
          <ArrowDial
            diameter={diameter}
            bearingDeg={bearingDeg}
            targetColor={targetColor}
            isUncertain={isStale || proximity === 'imprecise'}
          />
        )}
      </DialFrame>
      <View style={styles.texts}>
        <DistanceText distanceM={distanceM} />
        <Text variant="heading" align="center">
          {formatDirection(sector)}
        </Text>
        <DetailLine text={estimate} target={target} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  // A nested line height would replace the outer one on Android and clip the digits.
  unit: { lineHeight: undefined },
});
