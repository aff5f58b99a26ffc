import historyIcon from '@iconify-icons/uil/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, IconTile, ListRow, SectionLabel } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { spacing } from '@/theme';

export function SearchHistory({ onPick }: { onPick(text: string): void }): ReactElement | null {
  const { t } = useTranslation('meetingPoint');
  const { search } = useServices();
  const entries = useAppStore('personal', (personal) => personal.searchHistory);
  const clearing = useAsyncAction(() => search.clearHistory());
  if (entries.length === 0) return null;

  return (
    <>
      <View style={styles.header}>
        <SectionLabel style={styles.title}>{t('history.title')}</SectionLabel>
        <Button
          label={t('history.clear')}
          variant="ghost"
          isSmall
          isLoading={clearing.isPending}
          onPress={clearing.run}
          style={styles.clearButton}
        />
      </View>
      <ErrorBanner error={clearing.error} />
      {entries.map(({ text }) => (
        <ListRow
          key={text}
          title={text}
          leading={<IconTile icon={historyIcon} />}
          trailing={null}
          hasDivider
          onPress={() => onPick(text)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  clearButton: { paddingHorizontal: 0 },
});
