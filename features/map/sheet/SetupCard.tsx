import boltIcon from '@iconify-icons/uil/bolt-alt';
import timesIcon from '@iconify-icons/uil/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, IconTile, ListRow } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { spacing, useTheme } from '@/theme';

import { useSetupPermissions } from '../overlays/useSetupPermissions';

/** Appears once location is allowed, so that the app asks for one thing at a time. */
export function SetupCard({ onPress }: { onPress(): void }): ReactElement | null {
  const { t } = useTranslation('map');
  const { account } = useServices();
  const backgroundColor = useTheme().colors.accentBackground;
  const isDismissed = useAppStore('profile', (profile) => profile.isSetupCardDismissed);
  const isLocationGranted = useAppStore(
    'device',
    (device) => device.locationPermission.foreground === 'granted',
  );
  const missingCount = Object.values(useSetupPermissions()).filter(
    (status) => status !== 'granted',
  ).length;
  if (isDismissed || !isLocationGranted) return null;

  return (
    <Card style={[styles.card, { backgroundColor }]}>
      <ListRow
        leading={<IconTile icon={boltIcon} tint="accent" />}
        title={t('setup.title')}
        subtitle={
          missingCount > 0
            ? t('setup.cardBody', { count: missingCount })
            : t('setup.cardBodyComplete')
        }
        trailing={null}
        onPress={onPress}
        style={styles.row}
      />
      <IconButton
        variant="plain"
        icon={timesIcon}
        label={t('setup.dismiss')}
        onPress={account.dismissSetupCard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});
