import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing, useTheme } from '@/theme';

// The library's own background and handle are sliders to a screen reader, with no action.

/** The `backgroundComponent` of every bottom sheet. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.background, { backgroundColor: colors.card }, style]} />;
}

/** The `handleComponent` of every bottom sheet. */
export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  indicator: {
    width: sizes.sheetHandleWidth,
    height: sizes.sheetHandleHeight,
    borderRadius: radii.pill,
  },
});
