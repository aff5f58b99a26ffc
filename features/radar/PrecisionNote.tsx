import crosshairIcon from '@iconify-icons/uil/crosshair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useAnnouncement } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import type { PrecisionFailure, RadarState } from '@/stores/radarStore';
import { spacing } from '@/theme';

type NoteKey = PrecisionFailure | 'unsupported' | 'distanceOnly';

/** `offline` is missing because it retries by itself. */
const RETRYABLE_NOTES: NoteKey[] = ['permission-denied', 'no-answer', 'signal-lost', 'failed'];

function selectNoteKey({ isUwbSupported, precision }: RadarState): NoteKey | null {
  if (!isUwbSupported) return 'unsupported';
  if (precision.status === 'measuring')
    return precision.azimuthDeg === null ? 'distanceOnly' : null;
  return precision.status === 'idle' || precision.status === 'connecting' ? null : precision.status;
}

/** Offers precision finding, or says why it gives less than a distance and an arrow. */
export function PrecisionNote({ onStart }: { onStart(): void }): ReactElement | null {
  const { t } = useTranslation(['radar', 'common']);
  const { appInfo, systemSettings } = useServices().device;
  const noteKey = useAppStore('radar', selectNoteKey);
  const isIdle = useAppStore('radar', ({ precision }) => precision.status === 'idle');
  const settings = useAsyncAction(() => systemSettings.openAppSettings());
  const note = noteKey && t(`precision.${noteKey}`, { context: appInfo.platform });
  useAnnouncement(note);

  if (noteKey === null) {
    if (!isIdle) return null;
    return (
      <Button
        label={t('precision.start')}
        icon={crosshairIcon}
        variant="filled"
        isSmall
        onPress={onStart}
        style={styles.startButton}
      />
    );
  }

  return (
    <View style={styles.note}>
      <Text variant="subline" tone="secondary" align="center">
        {note}
      </Text>
      {RETRYABLE_NOTES.includes(noteKey) && (
        <View style={styles.actions}>
          {noteKey === 'permission-denied' && (
            <Button
              label={t('common:openSettings')}
              variant="filled"
              isSmall
              onPress={settings.run}
            />
          )}
          <Button label={t('common:tryAgain')} variant="filled" isSmall onPress={onStart} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  startButton: { alignSelf: 'center' },
  note: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
