import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGroup, OptionRow, Sheet } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { appearanceSchema, type Appearance } from '@/lib/model';

export function AppearanceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const selectedAppearance = useAppStore('profile', (profile) => profile.appearance);

  function selectAppearance(appearance: Appearance): void {
    account.setAppearance(appearance);
    onClose();
  }

  return (
    <Sheet isOpen title={t('appearance.title')} body={t('appearance.body')} onClose={onClose}>
      <OptionGroup label={t('appearance.title')}>
        {appearanceSchema.options.map((appearance) => (
          <OptionRow
            key={appearance}
            title={t(`appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => selectAppearance(appearance)}
          />
        ))}
      </OptionGroup>
    </Sheet>
  );
}
