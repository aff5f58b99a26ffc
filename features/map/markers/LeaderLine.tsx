import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';

import type { Placement } from '../layout/markerLayout';

const LINE_WIDTH = 1.5;
const DOT_SIZE = 6;

/**
 * Joins a displaced marker to its true position. It is drawn from the centre of its parent and
 * overflows it, so it adds nothing to the marker's touch area.
 */
export function LeaderLine({
  offsetX,
  offsetY,
}: Pick<Placement, 'offsetX' | 'offsetY'>): ReactElement | null {
  const fill = { backgroundColor: useTheme().colors.textStale };
  const length = Math.hypot(offsetX, offsetY);
  if (length === 0) return null;

  const rotate = `${Math.atan2(-offsetY, -offsetX)}rad`;
  return (
    <View style={[styles.origin, { transform: [{ rotate }] }]}>
      <View style={[styles.line, fill, { width: length }]} />
      <View style={[styles.dot, fill, { left: length - DOT_SIZE / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  line: { position: 'absolute', top: -LINE_WIDTH / 2, height: LINE_WIDTH },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
  },
});
