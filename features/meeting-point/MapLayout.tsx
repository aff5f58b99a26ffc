import angleLeftIcon from '@iconify-icons/uil/angle-left';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { radii, shadows, sizes, spacing, useTheme } from '@/theme';

/** How much of the map's bottom edge lies under the panel's rounded corners. */
export const PANEL_OVERLAP = radii.sheet;
const MAX_HINT_FONT_SCALE = 1.3;
const MAX_CONTENT_PANEL_RATIO = 0.62;
const LIST_PANEL_FLEX = 1.2;
const COMPACT_LIST_PANEL_FLEX = 1.8;

interface MapLayoutProps {
  map: ReactNode;
  /** A short instruction over the map. */
  hint: string | null;
  /** `content`: as tall as its children. `list`: about half the screen. `full`: covers the map. */
  panelSize: 'content' | 'list' | 'full';
  onBack(): void;
  children: ReactNode;
}

/** A map above a panel. The map takes the height that the panel and the keyboard leave. */
export function MapLayout({
  map,
  hint,
  panelSize,
  onBack,
  children,
}: MapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const isMapCovered = panelSize === 'full';
  const minMapHeight = insets.top + sizes.topBar + PANEL_OVERLAP;
  const panelStyles = {
    content: [styles.contentPanel, { maxHeight: height * MAX_CONTENT_PANEL_RATIO }],
    list: { flex: isCompact ? COMPACT_LIST_PANEL_FLEX : LIST_PANEL_FLEX },
    full: [styles.fullPanel, { marginTop: -minMapHeight, paddingTop: insets.top + spacing.xs }],
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[!isMapCovered && styles.fill, { minHeight: minMapHeight }]}>
          {map}
          {!isMapCovered && (
            <View style={[styles.topBar, { top: insets.top }]}>
              <IconButton
                icon={angleLeftIcon}
                label={t('back')}
                variant="floating"
                onPress={onBack}
              />
              {hint && (
                <View style={[styles.hint, { backgroundColor: colors.card }]}>
                  <Text
                    variant="subline"
                    align="center"
                    maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
                  >
                    {hint}
                  </Text>
                </View>
              )}
              {!isCompact && <View style={styles.spacer} />}
            </View>
          )}
        </View>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.card, borderTopColor: colors.divider },
            panelStyles[panelSize],
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  spacer: { width: sizes.touchTarget },
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.xl,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  contentPanel: { flexShrink: 1 },
  fullPanel: { flex: 1, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
