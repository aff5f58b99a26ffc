import userPlusIcon from '@iconify-icons/uil/user-plus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LoadingState, Text } from '@/components/ui';
import { useOwnMember } from '@/features/shared/useOwnMember';
import { spacing } from '@/theme';

export function NoFriendsState(): ReactElement {
  const { t } = useTranslation('map');
  const ownMember = useOwnMember();
  if (!ownMember) {
    return (
      <View style={styles.loading}>
        <LoadingState label={t('sheet.waitingForSync')} />
      </View>
    );
  }

  return (
    <View style={styles.state}>
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {t('sheet.aloneTitle')}
        </Text>
        <Text tone="secondary">{t('sheet.aloneBody')}</Text>
      </View>
      {ownMember.role === 'organizer' && (
        <Button
          icon={userPlusIcon}
          label={t('sheet.invite')}
          onPress={() => router.navigate('/invite')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.lg, paddingTop: spacing.xs },
  loading: { paddingTop: spacing.lg },
  button: { marginHorizontal: -spacing.sm },
  texts: { gap: spacing.xs },
});
