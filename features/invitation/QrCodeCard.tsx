import clockIcon from '@iconify-icons/uil/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, Icon, Text } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { describeTimeLeft } from '@/lib/lastSeen';
import { radii, sizes, spacing, ThemeProvider, useTheme } from '@/theme';

/** The QR standard asks for 4 modules. A link's code is at least 41 modules wide. */
const QUIET_ZONE_RATIO = 4 / 41;

interface QrCodeCardProps {
  link: string;
  expiresAtMs: number;
}

/**
 * White in both themes, because many scanners do not read an inverted code. The code takes the
 * height that the rest of the screen leaves, so that the buttons below it stay in view.
 */
export function QrCodeCard({ link, expiresAtMs }: QrCodeCardProps): ReactElement {
  const { t } = useTranslation('invitation');
  const { colors } = useTheme();
  const [size, setSize] = useState<number>(sizes.qrCodeMin);
  const timeLeft = useAppStore('time', ({ correctedNowMs }) => {
    const { unit, count } = describeTimeLeft(expiresAtMs - correctedNowMs);
    return unit === 'expired' ? t('expired.title') : t(`timeLeft.${unit}`, { count });
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.floor(Math.min(layout.width, layout.height)));
  }

  return (
    <ThemeProvider scheme="light">
      <Card style={styles.card}>
        <View style={styles.codeArea} onLayout={handleLayout}>
          <View accessible role="img" aria-label={t('qrCode')} style={styles.code}>
            <QRCode
              value={link}
              ecl="M"
              size={size}
              quietZone={size * QUIET_ZONE_RATIO}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
            />
          </View>
        </View>
        <View style={styles.expiry}>
          <Icon icon={clockIcon} size={sizes.iconSmall} tone="secondary" />
          <Text variant="subline" tone="secondary" isTabular>
            {timeLeft}
          </Text>
        </View>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: sizes.qrCardMaxHeight,
    alignItems: 'center',
    paddingTop: 0,
    paddingHorizontal: 0,
    borderRadius: radii.cardLarge,
    overflow: 'hidden',
  },
  codeArea: {
    flexGrow: 1,
    minHeight: sizes.qrCodeMin,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  code: { position: 'absolute' },
  expiry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
