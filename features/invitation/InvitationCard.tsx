import clockIcon from '@iconify-icons/uil/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, Icon, Text } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { describeTimeLeft } from '@/lib/lastSeen';
import { radii, sizes, spacing, ThemeProvider, useTheme } from '@/theme';

/** The QR standard asks for 4 modules. A link's code is at least 41 modules wide. */
const QUIET_ZONE_RATIO = 4 / 41;

interface InvitationCardProps {
  link: string;
  expiresAtMs: number;
}

/** White in both themes, because many scanners do not read an inverted code. */
export function InvitationCard({ link, expiresAtMs }: InvitationCardProps): ReactElement {
  const { t } = useTranslation('invitation');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const timeLeft = useAppStore('time', ({ correctedNowMs }) => {
    const { unit, count } = describeTimeLeft(expiresAtMs - correctedNowMs);
    return unit === 'expired' ? t('expired.title') : t(`timeLeft.${unit}`, { count });
  });
  const codeSize = useIsCompactWindow() ? sizes.qrCodeCompact : sizes.qrCode;
  const size = Math.min(codeSize * (1 + 2 * QUIET_ZONE_RATIO), width - 2 * spacing.xxl);

  return (
    <ThemeProvider scheme="light">
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t('qrCode')}>
          <QRCode
            value={link}
            ecl="M"
            size={size}
            quietZone={size * QUIET_ZONE_RATIO}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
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
  card: { alignItems: 'center', paddingTop: 0, borderRadius: radii.cardLarge, overflow: 'hidden' },
  expiry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
