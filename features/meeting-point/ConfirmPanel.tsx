import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, Text, useAnnouncement, useHaptics } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { NameField } from '@/features/shared/NameField';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useOwnDistanceLabel } from '@/features/shared/useOwnDistanceLabel';
import type { Coordinates } from '@/lib/model';
import { MAX_LABEL_GRAPHEMES } from '@/packages/shared';
import { spacing } from '@/theme';

import type { LabelForm } from './labelForm';
import { PanelBody, PanelFooter } from './Panel';

interface ConfirmPanelProps {
  coordinates: Coordinates;
  form: LabelForm;
  onSaved(): void;
}

export function ConfirmPanel({ coordinates, form, onSaved }: ConfirmPanelProps): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const services = useServices();
  const haptics = useHaptics();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const distanceLabel = useOwnDistanceLabel(coordinates);
  useAnnouncement(t('confirm.title'));

  const saving = useAsyncAction(
    form.handleSubmit(async ({ label }) => {
      await services.meetingPoint.setMeetingPoint({ ...coordinates, label });
      haptics.play('success');
      onSaved();
    }),
  );

  const sentences = [
    distanceLabel && t('confirm.distance', { distance: distanceLabel }),
    t('confirm.instruction'),
  ];

  return (
    <>
      <PanelBody>
        {isOffline ? <OfflineNote body={t('offlineNote')} /> : <ErrorBanner error={saving.error} />}
        <View style={styles.heading}>
          <Text role="heading" variant="sheetTitle">
            {t('confirm.title')}
          </Text>
          <Text variant="subline" tone="secondary" isTabular>
            {sentences.filter(Boolean).join(' ')}
          </Text>
        </View>
      </PanelBody>
      <PanelFooter>
        <NameField
          control={form.control}
          name="label"
          maxGraphemeCount={MAX_LABEL_GRAPHEMES}
          label={t('confirm.label')}
          placeholder={t('confirm.placeholder')}
          autoCapitalize="sentences"
          returnKeyType="done"
        />
        <Button
          label={t('confirm.submit')}
          isLoading={saving.isPending}
          isDisabled={isOffline}
          onPress={saving.run}
          style={styles.button}
        />
      </PanelFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  button: { marginTop: spacing.xs },
});
