import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text, useAnnouncement } from '@/components/ui';
import type { InvitationPreview } from '@/services/types';
import { radii, spacing } from '@/theme';

import { MemberStack } from './MemberStack';

export function InvitationCard({ preview }: { preview: InvitationPreview }): ReactElement {
  const { t } = useTranslation('join');
  const { crewName, memberCount, relation } = preview;
  const title = t(relation === 'rejoin' ? 'form.rejoinTitle' : 'form.title', { crewName });
  useAnnouncement(title);

  return (
    <Card variant="dark" style={styles.card}>
      <Badge tint="accent" label={t('form.invited')} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={styles.note}>
        <MemberStack memberCount={memberCount} />
        <Text variant="subline" tone="secondary" style={styles.noteText}>
          {t('form.memberCount', { count: memberCount })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.cardLarge },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
});
