import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { useIsLargeText } from '@/features/shared/useIsLargeText';
import { spacing } from '@/theme';

import type { DirectTarget } from './directState';

interface DetailLineProps {
  text: string;
  target: DirectTarget;
}

/** `text`, then a member's last-seen age: "seen now", "seen 12 min ago" or "stale 32 min". */
export function DetailLine({ text, target }: DetailLineProps): ReactElement {
  const { t } = useTranslation('direct');
  const variant = useIsCompactWindow() ? 'subline' : 'body';
  const isLargeText = useIsLargeText();
  const summary = target.kind === 'member' ? target.summary : null;

  return (
    <View style={!isLargeText && styles.line}>
      <Text variant={variant} tone="secondary" align="center" isTabular>
        {text}
      </Text>
      {summary && (
        <>
          {!isLargeText && (
            <Text aria-hidden variant={variant} tone="secondary">
              ·
            </Text>
          )}
          <Text variant={variant} tone={summary.textTone} align="center" isTabular>
            {summary.tone === 'stale' ? summary.lastSeen : t('seen', { age: summary.lastSeen })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xs },
});
