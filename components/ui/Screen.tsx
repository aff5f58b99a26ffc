import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { FocusedFieldContext, useFieldScrolling } from './fieldScrolling';
import { TopBar, type TopBarProps } from './TopBar';

/** Above this text scale a pinned footer would leave the body too little room. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.4;

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** The screen's buttons. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body is a list. It then has no gutter, and pads for the bottom inset itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  title,
  onBack,
  action,
  children,
  footer,
  isScrollable = true,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { scrollViewRef, bodyRef, setFocusedField, handleViewportLayout } = useFieldScrolling();
  const isFooterPinned = !isScrollable || fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  const hasPinnedFooter = Boolean(footer) && isFooterPinned;
  // Without a pinned footer, the content scrolls under the home indicator.
  const bottomInsetStyle = { paddingBottom: insets.bottom };

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background },
        hasPinnedFooter && bottomInsetStyle,
      ]}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {Boolean(title || onBack || action) && (
          <TopBar title={title} onBack={onBack} action={action} />
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            // A hardware keyboard can then scroll a screen that holds only text.
            tabIndex={0}
            onLayout={handleViewportLayout}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, !hasPinnedFooter && bottomInsetStyle]}
          >
            <View ref={bodyRef} style={[styles.body, contentStyle]}>
              <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
            </View>
            {footer && !isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {hasPinnedFooter && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
