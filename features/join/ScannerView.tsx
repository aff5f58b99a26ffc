import cameraSlashIcon from '@iconify-icons/uil/camera-slash';
import clipboardIcon from '@iconify-icons/uil/clipboard';
import exclamationIcon from '@iconify-icons/uil/exclamation-circle';
import qrCodeScanIcon from '@iconify-icons/uil/qrcode-scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraPermission } from '@/adapters';
import {
  Banner,
  Button,
  ErrorBanner,
  LoadingState,
  MessageState,
  Screen,
  type ErrorText,
} from '@/components/ui';
import { useGoBack } from '@/features/shared/useGoBack';
import { spacing } from '@/theme';

import { CameraView } from './CameraView';

export type ScannerNotice = 'foreign-code' | 'no-link-copied';

interface ScannerViewProps {
  permission: CameraPermission;
  notice?: ScannerNotice | null;
  error?: ErrorText | null;
  /** Requests the permission, or opens system settings when it is blocked. */
  onEnableCamera(): void;
  onCodeScanned(text: string): void;
  onPasteLink(): void;
  onEnterLink(): void;
}

export function ScannerView({
  permission,
  notice,
  error,
  onEnableCamera,
  onCodeScanned,
  onPasteLink,
  onEnterLink,
}: ScannerViewProps): ReactElement {
  const { t } = useTranslation('join');
  const goBack = useGoBack();

  const footer = (
    <>
      <ErrorBanner error={error} />
      {notice && (
        <Banner
          icon={exclamationIcon}
          title={t(`scanner.${notice}.title`)}
          body={t(`scanner.${notice}.body`)}
        />
      )}
      {(permission === 'undetermined' || permission === 'blocked') && (
        <Button label={t(`camera.${permission}.action`)} onPress={onEnableCamera} />
      )}
      <View style={styles.linkButtons}>
        <Button
          label={t('scanner.pasteLink')}
          icon={clipboardIcon}
          variant={permission === 'granted' ? 'inverse' : 'secondary'}
          onPress={onPasteLink}
          style={styles.linkButton}
        />
        <Button
          label={t('scanner.enterLink')}
          variant="secondary"
          onPress={onEnterLink}
          style={styles.linkButton}
        />
      </View>
    </>
  );

  if (permission === 'granted') {
    return <CameraView footer={footer} onCodeScanned={onCodeScanned} onClose={goBack} />;
  }
  return (
    <Screen title={t('barTitle')} onBack={goBack} footer={footer}>
      {permission === 'loading' ? (
        <LoadingState label={t('camera.loading')} />
      ) : (
        <MessageState
          icon={permission === 'blocked' ? cameraSlashIcon : qrCodeScanIcon}
          tint={permission === 'blocked' ? 'amber' : 'accentSoft'}
          title={t(`camera.${permission}.title`)}
          body={t(`camera.${permission}.body`)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  linkButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  linkButton: { flexGrow: 1 },
});
