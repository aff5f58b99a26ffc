import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';

import { hasInvitationLink } from './invitationText';

interface LinkEntrySheetProps {
  isOpen: boolean;
  /** Called only with text that holds an invitation link. */
  onSubmit(text: string): void;
  onClose(): void;
}

export function LinkEntrySheet({ isOpen, onSubmit, onClose }: LinkEntrySheetProps): ReactElement {
  const { t } = useTranslation('join');
  return (
    <Sheet isOpen={isOpen} title={t('linkEntry.title')} onClose={onClose}>
      <LinkEntryForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function LinkEntryForm({ onSubmit }: Pick<LinkEntrySheetProps, 'onSubmit'>): ReactElement {
  const { t } = useTranslation('join');
  const [text, setText] = useState('');
  const [isRejected, setIsRejected] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setIsRejected(false);
  }

  function submitText(): void {
    if (hasInvitationLink(text)) onSubmit(text);
    else setIsRejected(true);
  }

  return (
    <>
      <TextField
        label={t('linkEntry.label')}
        hint={t('linkEntry.hint')}
        error={isRejected ? t('linkEntry.error') : null}
        value={text}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={t('continue')} onPress={submitText} />
    </>
  );
}
