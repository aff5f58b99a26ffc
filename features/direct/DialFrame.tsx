import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useIsLargeText } from '@/features/shared/useIsLargeText';

const MIN_DIAMETER = 116;
/** Large text makes the screen scroll at any diameter, so the dial gives up less. */
const LARGE_TEXT_MIN_DIAMETER = 220;
const MAX_DIAMETER = 320;

interface DialFrameProps {
  /** What a screen reader says. Without it the dial is decorative. */
  label?: string;
  children(diameter: number): ReactNode;
}

/** A centred square that takes the height which the rest of the screen leaves. */
export function DialFrame({ label, children }: DialFrameProps): ReactElement {
  const minDiameter = useIsLargeText() ? LARGE_TEXT_MIN_DIAMETER : MIN_DIAMETER;
  const [diameter, setDiameter] = useState(minDiameter);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.floor(Math.min(layout.width, layout.height, MAX_DIAMETER)));
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, { minHeight: minDiameter }]}>
      <View
        accessible={label !== undefined}
        role="img"
        aria-label={label}
        aria-hidden={label === undefined}
        style={[styles.square, { width: diameter, height: diameter }]}
      >
        {children(diameter)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    maxHeight: MAX_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the square's size cannot feed back into the frame's.
  square: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
