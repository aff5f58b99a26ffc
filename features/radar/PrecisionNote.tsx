import crosshairIcon from '@iconify-icons/uil/crosshair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useAnnouncement } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useIsLargeText } from '@/features/shared/useIsLargeText';
import type { PrecisionFailure, RadarState } from '@/stores/radarStore';
import { spacing } from '@/theme';

type NoteKey = PrecisionFailure | 'unsupported' | 'distanceOnly';

/** `offline` retries by itself, and `permission-denied` has its own row of buttons. */
const RETRYABLE_NOTES: NoteKey[] = ['no-answer', 'signal-lost', 'failed'];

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
  const isLargeText = useIsLargeText();
  const settings = useAsyncAction(() => systemSettings.openAppSettings());
  const note = noteKey && t(`precision.${noteKey}`, { platform: appInfo.platform });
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

  const retryButton = (
    <Button label={t('common:tryAgain')} variant="filled" isSmall onPress={onStart} />
  );
  const isRetryable = RETRYABLE_NOTES.includes(noteKey);
  const hasInlineRetry = isRetryable && !isLargeText;
  return (
    <>
      <View style={styles.note}>
        <Text
          variant="subline"
          tone="secondary"
          align={hasInlineRetry ? 'left' : 'center'}
          style={styles.text}
        >
          {note}
        </Text>
        {hasInlineRetry && retryButton}
      </View>
      {isRetryable && isLargeText && retryButton}
      {noteKey === 'permission-denied' && (
        <View style={styles.actions}>
          <Button
            label={t('common:openSettings')}
            variant="filled"
            isSmall
            onPress={settings.run}
          />
          {retryButton}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  startButton: { alignSelf: 'center' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
