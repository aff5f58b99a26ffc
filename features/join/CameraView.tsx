import boltIcon from '@iconify-icons/uil/bolt';
import timesIcon from '@iconify-icons/uil/times';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { useNativeViews } from '@/contexts/NativeViewsContext';
import { sizes, spacing, useTheme } from '@/theme';

import { Viewfinder } from './Viewfinder';

interface CameraViewProps {
  footer: ReactNode;
  onCodeScanned(text: string): void;
  onClose(): void;
}

/** The scanner with the camera permission granted. */
export function CameraView({ footer, onCodeScanned, onClose }: CameraViewProps): ReactElement {
  const { t } = useTranslation(['join', 'common']);
  const { colors } = useTheme();
  const { QrCamera } = useNativeViews();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill}>
        {isFocused && <QrCamera isTorchOn={isTorchOn} onCodeScanned={onCodeScanned} />}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.bar}>
          <IconButton icon={timesIcon} label={t('common:close')} onPress={onClose} />
          <Text role="heading" variant="bar">
            {t('barTitle')}
          </Text>
          <IconButton
            icon={boltIcon}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            variant={isTorchOn ? 'accent' : 'filled'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View style={styles.center}>
          <Viewfinder />
          <Text variant="bodyStrong" align="center">
            {t('scanner.instruction')}
          </Text>
        </View>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    zIndex: 1,
  },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
