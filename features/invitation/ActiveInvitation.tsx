import exclamationIcon from '@iconify-icons/uil/exclamation-circle';
import shareIcon from '@iconify-icons/uil/share-alt';
import offlineIcon from '@iconify-icons/uil/wifi-slash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ErrorBanner, Headline, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useCrewName } from '@/features/shared/useCrewName';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { spacing } from '@/theme';

import { InvitationChangeSheet, type InvitationChange } from './InvitationChangeSheet';
import { InviteLayout } from './InviteLayout';
import type { SavedReason } from './inviteState';
import { QrCodeCard } from './QrCodeCard';

interface ActiveInvitationProps {
  link: string;
  expiresAtMs: number;
  savedReason: SavedReason | null;
  onRetry(): void;
}

export function ActiveInvitation({
  link,
  expiresAtMs,
  savedReason,
  onRetry,
}: ActiveInvitationProps): ReactElement {
  const { t } = useTranslation(['invitation', 'common']);
  const { shareSheet } = useServices().device;
  const crewName = useCrewName();
  const isCompact = useIsCompactWindow();
  const [change, setChange] = useState<InvitationChange | null>(null);
  const share = useAsyncAction(() => shareSheet.shareText(t('shareMessage', { link })));
  const isOffline = savedReason === 'offline';

  const footer = (
    <>
      <ErrorBanner error={share.error} />
      <Button label={t('share')} icon={shareIcon} isLoading={share.isPending} onPress={share.run} />
    </>
  );

  return (
    <InviteLayout footer={footer}>
      {/* On a small phone the code comes first, so that it can be scanned without scrolling. */}
      {!isCompact && (
        <Headline title={t('headline', { crewName })} body={savedReason ? undefined : t('body')} />
      )}
      <QrCodeCard link={link} expiresAtMs={expiresAtMs} />
      {isOffline && (
        <Banner icon={offlineIcon} title={t('savedNote.offlineTitle')} body={t('savedNote.body')} />
      )}
      {savedReason === 'load-failed' && (
        <Banner
          icon={exclamationIcon}
          title={t('savedNote.failedTitle')}
          body={t('savedNote.failedBody')}
          action={{ label: t('common:tryAgain'), onPress: onRetry }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          isSmall
          label={t('replace.action')}
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => setChange('replace')}
          style={styles.button}
        />
        <Button
          isSmall
          label={t('stop.action')}
          variant="destructiveOutline"
          isDisabled={isOffline}
          onPress={() => setChange('stop')}
          style={styles.button}
        />
      </View>
      {isCompact && (
        <Text variant="subline" tone="secondary" align="center" style={styles.note}>
          {t('body')}
        </Text>
      )}
      {change && <InvitationChangeSheet change={change} onClose={() => setChange(null)} />}
    </InviteLayout>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
