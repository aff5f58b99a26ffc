import { memo, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useNativeViews } from '@/contexts/NativeViewsContext';
import { useAppStore } from '@/contexts/ServicesContext';
import { radii, shadows, useTheme } from '@/theme';

import { useHeadingRotation } from './useHeadingRotation';

export const OWN_DOT_SIZE = 24;
const DOT_BORDER_WIDTH = 3;
const CONE_SIZE = 120;
/** A 60° sector that opens upwards from the centre of a 100×100 view box. */
const CONE_PATH = 'M50 50 L25 6.7 A50 50 0 0 1 75 6.7 Z';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function HeadingCone(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const rotationDeg = useHeadingRotation();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  return (
    <Animated.View style={[styles.cone, rotationStyle]}>
      <Svg width={CONE_SIZE} height={CONE_SIZE} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset={0.15} stopColor={colors.accentStrong} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.accentStrong} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={CONE_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

/** The own position as a child of `BaseMap`. It renders nothing without a fix. */
export const OwnMarker = memo(function OwnMarker(): ReactElement | null {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { MapMarker } = useNativeViews();
  const ownFix = useAppStore('device', (device) => device.ownFix);
  const hasCompass = useAppStore('heading', ({ headingDeg }) => headingDeg !== null);
  if (!ownFix) return null;

  return (
    <MapMarker coordinates={ownFix} anchor={CENTER_ANCHOR}>
      <View accessible role="img" aria-label={t('ownPosition')} style={styles.marker}>
        {hasCompass && <HeadingCone />}
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.accentStrong, borderColor: colors.markerBorder },
          ]}
        />
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  marker: { width: OWN_DOT_SIZE, height: OWN_DOT_SIZE },
  // The cone overflows the marker, whose bounds would otherwise take touches from its neighbours.
  cone: {
    position: 'absolute',
    top: (OWN_DOT_SIZE - CONE_SIZE) / 2,
    left: (OWN_DOT_SIZE - CONE_SIZE) / 2,
    pointerEvents: 'none',
  },
  dot: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: DOT_BORDER_WIDTH,
    boxShadow: shadows.floating,
  },
});
