import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, sizes, useTheme } from '@/theme';

/** Four corners on a 250×250 grid, whose arcs follow the window's radius. */
const CORNERS_PATH =
  'M2 52V24A22 22 0 0 1 24 2H52 M198 2H226A22 22 0 0 1 248 24V52 ' +
  'M248 198V226A22 22 0 0 1 226 248H198 M52 248H24A22 22 0 0 1 2 226V198';
const CORNER_STROKE_WIDTH = 4;
const MAX_WINDOW_HEIGHT_RATIO = 0.36;

/** The scanner's window. It dims the whole screen around it, so render it before the controls. */
export function Viewfinder(): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const size = Math.min(sizes.scannerWindow, height * MAX_WINDOW_HEIGHT_RATIO);

  return (
    <View
      aria-hidden
      style={[
        styles.window,
        { width: size, height: size, boxShadow: `0 0 0 ${height}px ${colors.scrim}` },
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 250 250">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={CORNER_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: radii.cardLarge, pointerEvents: 'none' },
});
