import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SeekerBanner } from '@/features/radar/SeekerBanner';
import { sizes, spacing } from '@/theme';

import { FindRequestBanner } from './FindRequestBanner';
import { ToastHost } from './ToastHost';

/** Floats below the top bar, where it covers neither Back nor a screen's main button. */
export function NoticeOverlay(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top + sizes.topBar + spacing.xs }]}>
      <FindRequestBanner />
      <SeekerBanner />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
