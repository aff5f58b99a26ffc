import eyeSlashIcon from '@iconify-icons/uil/eye-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner, Screen } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useGoBack } from '@/features/shared/useGoBack';

import { MemberReadout } from './MemberReadout';
import { NearbyList } from './NearbyList';
import { PrecisionNote } from './PrecisionNote';
import { RadarActions } from './RadarActions';
import type { RadarViewState } from './radarViewState';
import { SearchReadout, SearchTips } from './SearchReadout';

interface ScanViewProps {
  state: Exclude<RadarViewState, { kind: 'blocked' }>;
}

export function ScanView({ state }: ScanViewProps): ReactElement {
  const { t } = useTranslation('radar');
  const { radar } = useServices();
  const goBack = useGoBack();
  const hasAdvertisingFailed = useAppStore(
    'radar',
    (radarState) => radarState.hasAdvertisingFailed,
  );
  const choice = useAsyncAction((uid: string) => radar.chooseTarget(uid));

  return (
    <Screen title={t('title')} onBack={goBack} footer={<RadarActions uid={state.uid} />}>
      {state.kind === 'found' ? (
        <>
          <MemberReadout uid={state.uid} />
          <PrecisionNote onStart={() => choice.run(state.uid)} />
        </>
      ) : (
        <SearchReadout uid={state.uid} hasSettled={state.kind === 'nobody-nearby'} />
      )}
      <ErrorBanner error={choice.error} />
      {hasAdvertisingFailed && (
        <Banner
          icon={eyeSlashIcon}
          title={t('cannotAdvertise.title')}
          body={t('cannotAdvertise.body')}
        />
      )}
      <NearbyList onChoose={choice.run} />
      {state.kind === 'nobody-nearby' && <SearchTips />}
    </Screen>
  );
}
