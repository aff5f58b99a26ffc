import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { ErrorBanner, type ErrorText } from './ErrorBanner';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  /** What stops and what stays. */
  body: string;
  /** Names the outcome, such as "Leave crew". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: ErrorText | null;
  /** The sheet stays open: close it when the action has succeeded. */
  onConfirm(): void;
  onClose(): void;
  /** Shown between the body and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isDismissible={!isPending}>
      {children}
      <ErrorBanner error={error} />
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="ghost"
          isDisabled={isPending}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, marginTop: spacing.sm } });
