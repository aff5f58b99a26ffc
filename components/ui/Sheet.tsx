import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import timesIcon from '@iconify-icons/uil/times';
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, spacing, ThemeProvider, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ANIMATION_CONFIG = { duration: durationsMs.slow };

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, a tap outside, a swipe down, Android's back and VoiceOver's escape. */
  onClose(): void;
  title: string;
  body?: string;
  /** Pass false while an action runs. */
  isDismissible?: boolean;
  /**
   * Rendered in a portal, so they see the app's providers but not the route's. Keep a field's
   * state in a component among them: props cross the portal one render late.
   */
  children?: ReactNode;
}

/** The app's one modal sheet. It is as tall as its content, and scrolls when that is too tall. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // On unmount the library slides the sheet out with its last content.
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  body,
  isDismissible = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);

  useEffect(() => modalRef.current?.present(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isDismissible, onClose]);

  function handleDismiss(): void {
    // The ref is null after an unmount, when `onClose` could close the caller's next sheet.
    if (modalRef.current) onClose();
  }

  const renderContainer = useCallback(
    (containerProps: PropsWithChildren) => (
      <ThemeProvider scheme={scheme}>
        <SheetContainer {...containerProps} />
      </ThemeProvider>
    ),
    [scheme],
  );

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[backdropProps.style, { backgroundColor: colors.scrim }]}
      />
    ),
    [colors.scrim, isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={renderContainer}
      handleComponent={SheetHandle}
      enableBlurKeyboardOnGesture
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="sheetTitle" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={timesIcon}
                label={t('close')}
                isDisabled={!isDismissible}
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            {body ? <Text tone="secondary">{body}</Text> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', marginRight: -spacing.sm },
});
