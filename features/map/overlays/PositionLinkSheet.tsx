import clipboardIcon from '@iconify-icons/uil/clipboard';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, Sheet, TextField } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { spacing } from '@/theme';

interface PositionLinkSheetProps {
  onClose(): void;
}

function PositionLinkForm({ onClose }: PositionLinkSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const { device, positionLinks } = useServices();
  const [text, setText] = useState('');
  const [wasClipboardEmpty, setWasClipboardEmpty] = useState(false);
  const hasText = text.trim() !== '';

  async function readLinkText(): Promise<string> {
    const linkText = hasText ? text : (await device.clipboard.readText()).trim();
    setText(linkText);
    setWasClipboardEmpty(linkText === '');
    return linkText;
  }

  const importLink = useAsyncAction(async () => {
    const linkText = await readLinkText();
    if (linkText === '') return;
    const uid = positionLinks.importPositionLink(linkText);
    onClose();
    router.navigate(`/direct/member/${uid}`);
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setWasClipboardEmpty(false);
    importLink.clearError();
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('positionLink.field')}
        value={text}
        error={wasClipboardEmpty ? t('positionLink.empty') : null}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={() => importLink.run()}
      />
      <ErrorBanner error={importLink.error} />
      <Button
        label={t(hasText ? 'positionLink.submit' : 'positionLink.pasteFromClipboard')}
        icon={hasText ? undefined : clipboardIcon}
        isLoading={importLink.isPending}
        onPress={importLink.run}
      />
    </View>
  );
}

export function PositionLinkSheet({ onClose }: PositionLinkSheetProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet
      isOpen
      title={t('positionLink.paste')}
      body={t('positionLink.pasteBody')}
      onClose={onClose}
    >
      <PositionLinkForm onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
