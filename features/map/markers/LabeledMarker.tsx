import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable, type Tone } from '@/components/ui';
import { useNativeViews } from '@/contexts/NativeViewsContext';
import { radii, shadows, spacing, useTheme } from '@/theme';

import type { Placement } from '../layout/markerLayout';
import {
  computeMarkerHeight,
  MARKER_HEAD_SIZE,
  MARKER_LABEL_GAP,
  MARKER_LABEL_MAX_WIDTH,
  MARKER_LABEL_PADDING,
} from '../layout/markerMetrics';
import { LeaderLine } from './LeaderLine';

interface LabeledMarkerProps {
  placement: Placement;
  label: string;
  /** A line above `label`. */
  caption?: string | null;
  tone?: Tone;
  onPress(): void;
  'aria-label': string;
  testID?: string;
  /** The head, which sits on the coordinates. */
  children: ReactNode;
}

/** The label ignores the system text size, because the anchor and the layout rely on its height. */
export function LabeledMarker({
  placement,
  label,
  caption,
  tone = 'primary',
  children,
  ...touchableProps
}: LabeledMarkerProps): ReactElement {
  const { colors } = useTheme();
  const { MapMarker } = useNativeViews();
  const lines = caption ? [caption, label] : [label];
  const height = computeMarkerHeight(lines.length);
  const backgroundColor = tone === 'amber' ? colors.amberBackground : colors.card;

  return (
    <MapMarker coordinates={placement} anchor={{ x: 0.5, y: MARKER_HEAD_SIZE / 2 / height }}>
      <Touchable {...touchableProps} haptic="selection" style={[styles.marker, { height }]}>
        <View style={styles.head}>
          <LeaderLine offsetX={placement.offsetX} offsetY={placement.offsetY} />
          {children}
        </View>
        <View style={[styles.label, { backgroundColor }]}>
          {lines.map((line) => (
            <Text
              key={line}
              variant="captionStrong"
              tone={tone}
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
              isTabular
            >
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: MARKER_LABEL_GAP },
  head: {
    minWidth: MARKER_HEAD_SIZE,
    height: MARKER_HEAD_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    maxWidth: MARKER_LABEL_MAX_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: MARKER_LABEL_PADDING,
    borderRadius: radii.toast,
    boxShadow: shadows.floating,
  },
});
