import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { BrandArrow, Text } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useBearingRotation, useHeadingRotation } from '@/features/shared/useHeadingRotation';
import { radii, sizes, useTheme } from '@/theme';

import { DialTicks } from './DialTicks';

// Fractions of the dial's diameter.
const ARROW_RATIO = 0.58;
const HALO_RATIO = 0.74;
const DOT_RATIO = 0.07;
const NORTH_OFFSET_RATIO = 0.06;

/** The halo is invisible at 30° off the heading and opaque within 10°. */
const HALO_COSINE_RANGE = [Math.cos(Math.PI / 6), Math.cos(Math.PI / 18)];

interface ArrowDialProps {
  diameter: number;
  bearingDeg: number;
  targetColor: string;
  /** Greys the arrow, for a bearing that cannot be trusted. */
  isUncertain: boolean;
}

/** Every rotation runs on the UI thread, so a heading change renders nothing. */
export function ArrowDial({
  diameter,
  bearingDeg,
  targetColor,
  isUncertain,
}: ArrowDialProps): ReactElement {
  const { t } = useTranslation('direct');
  const { colors } = useTheme();
  const hasCompass = useAppStore('heading', ({ headingDeg }) => headingDeg !== null);
  const headingRotationDeg = useHeadingRotation();
  const bearingRotationDeg = useBearingRotation(bearingDeg);

  const roseStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingRotationDeg.get()}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingRotationDeg.get()}deg` }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingRotationDeg.get() - headingRotationDeg.get()}deg` }],
  }));
  const haloStyle = useAnimatedStyle(() => {
    const cosine = Math.cos(
      ((bearingRotationDeg.get() - headingRotationDeg.get()) * Math.PI) / 180,
    );
    return { opacity: interpolate(cosine, HALO_COSINE_RANGE, [0, 1], 'clamp') };
  });

  const haloSize = diameter * HALO_RATIO;
  const dotSize = diameter * DOT_RATIO + 2 * sizes.focusRing;

  return (
    <>
      {hasCompass && !isUncertain && (
        <Animated.View
          style={[
            styles.halo,
            { width: haloSize, height: haloSize, backgroundColor: colors.accentBackground },
            haloStyle,
          ]}
        />
      )}
      <Animated.View style={[styles.layer, roseStyle]}>
        <DialTicks diameter={diameter} />
        <Animated.View style={[styles.north, { top: diameter * NORTH_OFFSET_RATIO }, uprightStyle]}>
          <Text variant="captionStrong" tone="secondary" allowFontScaling={false}>
            {t('northInitial')}
          </Text>
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.layer, arrowStyle]}>
        <View
          style={[
            styles.dot,
            { width: dotSize, height: dotSize, top: -dotSize / 6 },
            { backgroundColor: targetColor, borderColor: colors.background },
          ]}
        />
        <BrandArrow
          size={diameter * ARROW_RATIO}
          color={isUncertain ? colors.textStale : colors.accent}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.pill },
  north: { position: 'absolute' },
  dot: { position: 'absolute', borderRadius: radii.pill, borderWidth: sizes.focusRing },
});
