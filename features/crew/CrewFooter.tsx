import signOutIcon from '@iconify-icons/uil/sign-out-alt';
import trashIcon from '@iconify-icons/uil/trash-alt';
import userPlusIcon from '@iconify-icons/uil/user-plus';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ListRow, SectionLabel } from '@/components/ui';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import { spacing } from '@/theme';

import { MeetingPointRow } from './MeetingPointRow';
import { useMemberCount } from './useMemberCount';

interface CrewFooterProps {
  onLeave(): void;
  onDelete(): void;
}

export function CrewFooter({ onLeave, onDelete }: CrewFooterProps): ReactElement {
  const { t } = useTranslation(['crew', 'map']);
  const router = useRouter();
  const isOrganizer = useIsOrganizer();
  const memberCount = useMemberCount();

  return (
    <View style={styles.footer}>
      {isOrganizer && memberCount === 1 && (
        <ListRow
          hasDivider
          leading={<IconTile icon={userPlusIcon} tint="accentSoft" />}
          title={t('members.aloneTitle')}
          subtitle={t('members.aloneBody')}
          onPress={() => router.navigate('/invite')}
        />
      )}
      {/* Without members the crew has not synced, so its meeting point is unknown. */}
      {memberCount > 0 && (
        <>
          <SectionLabel style={styles.label}>{t('map:meetingPoint.name')}</SectionLabel>
          <MeetingPointRow />
        </>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('leave.action')}
          icon={signOutIcon}
          variant="secondary"
          onPress={onLeave}
        />
        {isOrganizer && (
          <Button
            label={t('delete.action')}
            icon={trashIcon}
            variant="destructiveOutline"
            onPress={onDelete}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  label: { marginTop: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.lg },
});
