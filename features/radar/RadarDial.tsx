import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { radii, sizes, useTheme } from '@/theme';

/** Innermost first, as fractions of the dial's size. */
const RING_DIAMETER_RATIOS = [0.42, 0.71, 1];
const RING_FILL_OPACITY = { lit: 0.11, unlit: 0.02 };
const RING_STROKE_OPACITY = { lit: 0.45, unlit: 0.18 };
const PULSE_DURATION_MS = 2400;
const CONTENT_SIZE_RATIO = 0.3;

export function useDialSizes(): { dialSize: number; contentSize: number } {
  const isCompact = useIsCompactWindow();
  const dialSize = isCompact ? sizes.radarDialCompact : sizes.radarDial;
  return { dialSize, contentSize: Math.round(dialSize * CONTENT_SIZE_RATIO) };
}

/** Under Reduce Motion the progress jumps to 1, where the ring is transparent. */
function PulseRing(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.pulse, { borderColor: colors.accent }, animatedStyle]}
    />
  );
}

interface RadarDialProps {
  /** How many rings are lit, from the centre outwards: 0 to 3. */
  litRingCount: number;
  isPulsing?: boolean;
  children: ReactNode;
}

/** Concentric rings, because signal strength has no direction. Decorative. */
export function RadarDial({ litRingCount, isPulsing, children }: RadarDialProps): ReactElement {
  const { colors } = useTheme();
  const { dialSize } = useDialSizes();
  const center = dialSize / 2;

  return (
    <View aria-hidden style={[styles.dial, { width: dialSize, height: dialSize }]}>
      <Svg width={dialSize} height={dialSize} style={StyleSheet.absoluteFill}>
        {RING_DIAMETER_RATIOS.map((ratio, index) => {
          const ringState = index < litRingCount ? 'lit' : 'unlit';
          return (
            <Circle
              key={ratio}
              cx={center}
              cy={center}
              r={center * ratio - sizes.border}
              fill={colors.accent}
              fillOpacity={RING_FILL_OPACITY[ringState]}
              stroke={colors.accent}
              strokeOpacity={RING_STROKE_OPACITY[ringState]}
              strokeWidth={sizes.border}
            />
          );
        })}
      </Svg>
      {isPulsing && <PulseRing />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  pulse: { borderRadius: radii.pill, borderWidth: sizes.focusRing },
});
