import { Redirect, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useNameDrafts } from '@/contexts/NameDraftsContext';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { resetStack, type StackNavigation } from '@/features/shared/stackNavigation';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

import { CreateCrewView, type CreateCrewValues } from './CreateCrewView';

export function CreateCrewScreen(): ReactElement {
  const { admission } = useServices();
  const drafts = useNameDrafts();
  const navigation = useNavigation<StackNavigation>();
  const isInCrew = useAppStore('session', ({ status }) => status === 'in-crew');
  const isRadioConnected = useAppStore('connection', (connection) => connection.isRadioConnected);
  const [isCreated, setIsCreated] = useState(false);

  const creation = useAsyncAction(async (values: CreateCrewValues) => {
    Keyboard.dismiss();
    await admission.createCrew(values);
    drafts.clear();
    setIsCreated(true);
  });

  useEffect(() => {
    if (isCreated) resetStack(navigation, 'map', 'invite');
  }, [isCreated, navigation]);

  const isBusy = creation.isPending || isCreated;
  if (isInCrew && !isBusy) return <Redirect href="/map" />;
  return (
    <CreateCrewView
      defaultValues={{
        crewName: drafts.get('crewName') ?? '',
        displayName: drafts.get('displayName') ?? '',
      }}
      isOffline={!isRadioConnected}
      isPending={isBusy}
      error={creation.error}
      onSubmit={creation.run}
    />
  );
}
