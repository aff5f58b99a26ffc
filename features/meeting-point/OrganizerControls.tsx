import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { spacing } from '@/theme';

interface OrganizerControlsProps {
  isDisabled: boolean;
  onMove(): void;
  onCleared(): void;
}

export function OrganizerControls({
  isDisabled,
  onMove,
  onCleared,
}: OrganizerControlsProps): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const { meetingPoint } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useAsyncAction(async () => {
    await meetingPoint.clearMeetingPoint();
    setIsConfirming(false);
    onCleared();
  });

  function closeSheet(): void {
    setIsConfirming(false);
    clearing.clearError();
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={t('overview.move')}
        variant="secondary"
        isSmall
        isDisabled={isDisabled}
        onPress={onMove}
        style={styles.button}
      />
      <Button
        label={t('overview.clear')}
        variant="destructiveOutline"
        isSmall
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('clear.title')}
        body={t('clear.body')}
        confirmLabel={t('clear.confirm')}
        cancelLabel={t('clear.cancel')}
        isDestructive
        isPending={clearing.isPending}
        error={clearing.error}
        onConfirm={clearing.run}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
