import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ViewportSize } from '@/lib/mapProjection';
import { sizes, spacing, useTheme } from '@/theme';

import { CompassProvider } from './CompassContext';
import { CrewMap } from './CrewMap';
import type { MapOverlay } from './mapOverlay';
import { MapOverlaySheet } from './overlays/MapOverlaySheet';
import { CrewSheet } from './sheet/CrewSheet';
import { MapNotice } from './top/MapNotice';
import { MapTopBar } from './top/MapTopBar';

/** The share of the screen's height that the collapsed sheet covers. */
const SHEET_HEIGHT_RATIO = { regular: 0.39, compact: 0.3 };

export function MapScreen(): ReactElement {
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<ViewportSize>(windowSize);
  const [overlay, setOverlay] = useState<MapOverlay | null>(null);
  const [topBarHeight, setTopBarHeight] = useState<number>(sizes.touchTarget);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const closeOverlay = useCallback(() => setOverlay(null), []);

  // A link or a notification can open another screen, which a modal sheet would cover.
  useFocusEffect(useCallback(() => closeOverlay, [closeOverlay]));

  const isCompact = height < sizes.compactWindowHeight || noticeHeight > 0;
  const sheetHeight = Math.round(height * SHEET_HEIGHT_RATIO[isCompact ? 'compact' : 'regular']);
  const topBarBottom = insets.top + spacing.sm + topBarHeight + spacing.sm;
  const viewport = useMemo(
    () => ({ width, height, topInset: topBarBottom + noticeHeight, bottomInset: sheetHeight }),
    [width, height, topBarBottom, noticeHeight, sheetHeight],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden under another can report no size.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <CompassProvider>
      <View style={[styles.screen, { backgroundColor: colors.background }]} onLayout={handleLayout}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <CrewMap viewport={viewport} openOverlay={setOverlay} />
        <View style={[styles.top, { top: insets.top + spacing.sm }]}>
          <View
            style={styles.topBar}
            onLayout={(event) => setTopBarHeight(event.nativeEvent.layout.height)}
          >
            <MapTopBar onSharingPress={() => setOverlay({ kind: 'sharing' })} />
          </View>
          {/* With very large text the notice scrolls, instead of running under the sheet. */}
          <ScrollView
            bounces={false}
            style={{ maxHeight: height - sheetHeight - topBarBottom - spacing.sm }}
            onLayout={(event) => setNoticeHeight(event.nativeEvent.layout.height)}
          >
            <MapNotice />
          </ScrollView>
        </View>
        <CrewSheet collapsedHeight={sheetHeight} topInset={topBarBottom} openOverlay={setOverlay} />
        {overlay && (
          <MapOverlaySheet overlay={overlay} openOverlay={setOverlay} onClose={closeOverlay} />
        )}
      </View>
    </CompassProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  topBar: { pointerEvents: 'box-none' },
});
