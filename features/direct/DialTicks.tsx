import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { convertToRadians } from '@/lib/geo';
import { useTheme } from '@/theme';

// Lengths are in a view box whose origin is the dial's centre and whose radius is 100.
const OUTER_RADIUS = 98;
const MINOR_TICK_LENGTH = 5;
const CARDINAL_TICK_LENGTH = 10;
const TICK_WIDTH = 1.2;
const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);

function buildTicksPath(anglesDeg: number[], length: number): string {
  return anglesDeg
    .map(convertToRadians)
    .map((angleRad) => {
      const [x, y] = [Math.sin(angleRad), -Math.cos(angleRad)];
      return `M${x * OUTER_RADIUS} ${y * OUTER_RADIUS}l${-x * length} ${-y * length}`;
    })
    .join('');
}

const MINOR_TICKS_PATH = buildTicksPath(TICK_ANGLES_DEG, MINOR_TICK_LENGTH);
const CARDINAL_TICKS_PATH = buildTicksPath([0, 90, 180, 270], CARDINAL_TICK_LENGTH);

export function DialTicks({ diameter }: { diameter: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={diameter}
      height={diameter}
      viewBox="-100 -100 200 200"
      style={StyleSheet.absoluteFill}
    >
      <Path d={MINOR_TICKS_PATH} stroke={colors.outline} strokeWidth={TICK_WIDTH} />
      <Path d={CARDINAL_TICKS_PATH} stroke={colors.textSecondary} strokeWidth={TICK_WIDTH} />
    </Svg>
  );
}
