import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

interface BrandArrowProps {
  size: number;
  /** Defaults to the accent. */
  color?: string;
  /** Clockwise from straight up. The arrow stays inside its square at every angle. */
  rotationDeg?: number;
}

export function BrandArrow({ size, color, rotationDeg = 0 }: BrandArrowProps): ReactElement {
  const { colors } = useTheme();
  const fill = color ?? colors.accent;
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M50 7 L80 79 L50 64 L20 79 Z"
          fill={fill}
          stroke={fill}
          strokeWidth={10}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
