import eyeIcon from '@iconify-icons/uil/eye';
import infoIcon from '@iconify-icons/uil/info-circle';
import lockIcon from '@iconify-icons/uil/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline, Screen } from '@/components/ui';
import { useGoBack } from '@/features/shared/useGoBack';

import { FactRow } from './FactRow';
import { SettingsSection } from './SettingsSection';

const SECTIONS = [
  { key: 'hidden', icon: lockIcon, tone: 'accent' },
  { key: 'visible', icon: eyeIcon, tone: 'amber' },
  { key: 'others', icon: infoIcon, tone: 'secondary' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const goBack = useGoBack();

  return (
    <Screen title={t('title')} onBack={goBack}>
      <Headline title={t('headline')} body={t('body')} />
      {SECTIONS.map(({ key, icon, tone }) => {
        const { heading, ...facts } = t(key, { returnObjects: true });
        return (
          <SettingsSection key={key} heading={heading}>
            {Object.values(facts).map((fact) => (
              <FactRow key={fact} icon={icon} tone={tone} text={fact} />
            ))}
          </SettingsSection>
        );
      })}
    </Screen>
  );
}
