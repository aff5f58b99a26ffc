import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, ErrorBanner, LoadingState, Screen } from '@/components/ui';
import { DisplayNameField } from '@/features/shared/DisplayNameField';
import { NeedsInternetBanner } from '@/features/shared/NeedsInternetBanner';
import type { AsyncAction } from '@/features/shared/useAsyncAction';
import { useGoBack } from '@/features/shared/useGoBack';
import { displayNameSchema } from '@/lib/textInput';

import { InvitationCard } from './InvitationCard';
import { InvitationErrorView } from './InvitationErrorView';
import { SwitchCrewSheet } from './SwitchCrewSheet';
import type { PreviewState } from './useInvitationPreview';

const formSchema = z.object({ displayName: displayNameSchema });

interface JoinViewProps {
  state: PreviewState;
  defaultDisplayName?: string;
  isOffline?: boolean;
  join: Pick<AsyncAction<[displayName: string]>, 'run' | 'isPending' | 'error'>;
  onRetry(): void;
}

/** Holds the form in every state, so that the typed name outlives a failure or a newer link. */
export function JoinView({
  state,
  defaultDisplayName = '',
  isOffline = false,
  join,
  onRetry,
}: JoinViewProps): ReactElement {
  const { t } = useTranslation('join');
  const goBack = useGoBack();
  const [unconfirmedName, setUnconfirmedName] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: defaultDisplayName },
  });

  if (state.kind === 'failed') return <InvitationErrorView code={state.code} onRetry={onRetry} />;
  if (state.kind === 'loading' || state.preview.relation === 'current') {
    return (
      <Screen title={t('barTitle')} onBack={goBack}>
        <LoadingState label={t('loading')} />
      </Screen>
    );
  }

  const { preview } = state;
  const isConfirming = unconfirmedName !== null;

  function submitForm(): void {
    void handleSubmit(({ displayName }) => {
      Keyboard.dismiss();
      if (preview.relation === 'switch') setUnconfirmedName(displayName);
      else join.run(displayName);
    })();
  }

  const footer = (
    <>
      {isOffline && <NeedsInternetBanner />}
      {!isOffline && !isConfirming && <ErrorBanner error={join.error} />}
      <Button
        label={t(preview.relation === 'rejoin' ? 'form.rejoin' : 'form.join')}
        isDisabled={isOffline}
        isLoading={join.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t('barTitle')} onBack={goBack} footer={footer}>
      <InvitationCard preview={preview} />
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submitForm} />
      {isConfirming && (
        <SwitchCrewSheet
          newCrewName={preview.crewName}
          isPending={join.isPending}
          error={join.error}
          onConfirm={() => join.run(unconfirmedName)}
          onClose={() => setUnconfirmedName(null)}
        />
      )}
    </Screen>
  );
}
