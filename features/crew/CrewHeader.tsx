import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { spacing } from '@/theme';

import { CrewCard } from './CrewCard';
import { useMemberCount } from './useMemberCount';

export function CrewHeader(): ReactElement {
  const { t } = useTranslation('crew');
  const hasMembers = useMemberCount() > 0;
  return (
    <View style={styles.header}>
      <CrewCard />
      {hasMembers && (
        <>
          <OfflineNote body={t('offline.body')} />
          <SectionLabel style={styles.label}>{t('members.heading')}</SectionLabel>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  label: { marginTop: spacing.sm },
});
