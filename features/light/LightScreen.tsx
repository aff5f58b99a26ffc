import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text, useAnnouncement } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/features/shared/useGoBack';
import { useMemberSummary } from '@/features/shared/useMemberSummary';
import { getMemberColor, spacing, ThemeProvider } from '@/theme';

import { computeNameFontSize, LINE_HEIGHT_RATIO } from './nameFontSize';

/** The rest is for the instruction and the button, and is under the hand that holds the phone. */
const NAME_HEIGHT_RATIO = 0.55;

/** iOS keeps an app's brightness after it leaves the screen, so the background undoes it too. */
function useFullBrightness(): void {
  const { display } = useServices().device;
  const isForeground = useAppStore('device', (device) => device.isForeground);
  useEffect(() => display.keepAwake(), [display]);
  useEffect(
    () => (isForeground ? display.maximizeBrightness() : undefined),
    [display, isForeground],
  );
}

export function LightScreen(): ReactElement {
  const { t } = useTranslation(['direct', 'common']);
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { name, displayName, colorIndex } = useMemberSummary(
    useAppStore('profile', ({ uid }) => uid ?? ''),
  );
  useFullBrightness();

  const color = getMemberColor(colorIndex);
  const instruction = t('light.instruction', { color: t(`common:colors.${color.name}`) });
  useAnnouncement(instruction);

  const fontSize = computeNameFontSize(displayName ?? name, {
    width: width - 2 * spacing.gutter,
    height: height * NAME_HEIGHT_RATIO,
  });

  return (
    <ThemeProvider scheme="light">
      <StatusBar style="dark" />
      <ScrollView
        testID="light-screen"
        style={{ backgroundColor: color.fill }}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={styles.name}>
          <Text
            role="heading"
            variant="display"
            align="center"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, letterSpacing: 0 }}
          >
            {name}
          </Text>
        </View>
        <Text variant="bodyStrong" align="center">
          {instruction}
        </Text>
        <Button label={t('light.close')} variant="inverse" onPress={goBack} />
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
  name: { flexGrow: 1, justifyContent: 'center' },
});
