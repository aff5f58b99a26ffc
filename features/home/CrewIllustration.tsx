import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';

import { Avatar, BrandArrow } from '@/components/ui';
import { getMemberColor, radii, sizes, useTheme } from '@/theme';

// The drawing's geometry, in points from its centre at a scale of 1.
const DRAWING_SIZE = { width: 330, height: 400 };
const MIN_SCALE = 0.45;
const ARROW = { size: 88, rotationDeg: 42 };
const RINGS = [
  { radius: 70, opacity: 0.34 },
  { radius: 135, opacity: 0.24 },
  { radius: 200, opacity: 0.12 },
];
const FRIENDS = [
  { initials: 'S', colorIndex: 0, x: 90, y: -100 },
  { initials: 'IR', colorIndex: 1, x: -129, y: 40 },
  { initials: 'Y', colorIndex: 2, x: -120, y: -160 },
  { initials: 'K', colorIndex: 3, x: 128, y: 154 },
];

/** The arrow pointing at a friend. It scales to the space that the screen's text leaves. */
export function CrewIllustration(): ReactElement {
  const { colors } = useTheme();
  const [scale, setScale] = useState(0);
  const avatarSize = Math.max(sizes.avatarSmall, sizes.touchTarget * scale);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / DRAWING_SIZE.width, layout.height / DRAWING_SIZE.height, 1));
  }

  function getRingStyle({ radius, opacity }: (typeof RINGS)[number]): ViewStyle {
    const diameter = 2 * radius * scale;
    return { width: diameter, height: diameter, opacity, borderColor: colors.accent };
  }

  return (
    <View aria-hidden style={styles.area} onLayout={handleLayout}>
      {scale >= MIN_SCALE && (
        <>
          {RINGS.map((ring) => (
            <View key={ring.radius} style={[styles.ring, getRingStyle(ring)]} />
          ))}
          <View style={styles.item}>
            <BrandArrow size={ARROW.size * scale} rotationDeg={ARROW.rotationDeg} />
          </View>
          {FRIENDS.map(({ initials, colorIndex, x, y }) => (
            <Avatar
              key={initials}
              initials={initials}
              color={getMemberColor(colorIndex).fill}
              size={avatarSize}
              style={[
                styles.item,
                { transform: [{ translateX: x * scale }, { translateY: y * scale }] },
              ]}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: radii.pill, borderWidth: sizes.border },
  item: { position: 'absolute' },
});
