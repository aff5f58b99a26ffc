import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, IconTile, ListRow, type IconSource } from '@/components/ui';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { sizes, spacing, useTheme } from '@/theme';

interface PermissionRowProps {
  icon: IconSource;
  title: string;
  status: string;
  isWorking: boolean;
  action?: { label: string; run(): Promise<void> };
  hasDivider?: boolean;
}

/** A working permission's action is the row itself; any other gets a button that resolves it. */
export function PermissionRow({
  icon,
  title,
  status,
  isWorking,
  action,
  hasDivider = false,
}: PermissionRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const request = useAsyncAction(() => action?.run());
  const actionLabel = action && t('permissionAction.label', { action: action.label, title });
  const isRowPressable = isWorking && action !== undefined;

  return (
    <View style={hasDivider && [styles.divider, { borderBottomColor: colors.divider }]}>
      <ListRow
        leading={<IconTile icon={icon} tint={isWorking ? 'accentSoft' : 'amber'} />}
        title={title}
        subtitle={status}
        aria-label={isRowPressable ? `${actionLabel}. ${status}` : undefined}
        onPress={isRowPressable ? request.run : undefined}
      />
      <ErrorBanner error={request.error} style={styles.control} />
      {action && !isWorking && (
        <Button
          isSmall
          variant="secondary"
          label={action.label}
          aria-label={actionLabel}
          isLoading={request.isPending}
          onPress={request.run}
          style={styles.control}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: sizes.border },
  control: { marginBottom: spacing.md },
});
