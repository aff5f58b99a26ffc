import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/lib/model';

import { SpotNameForm } from './SpotNameForm';

interface NewSpotSheetProps {
  coordinates: Coordinates;
  onClose(): void;
}

export function NewSpotSheet({ coordinates, onClose }: NewSpotSheetProps): ReactElement {
  const { t } = useTranslation('spots');
  const { inbox, spots } = useServices();

  async function addSpot(label: string): Promise<void> {
    await spots.addSpot({ lat: coordinates.lat, lon: coordinates.lon, label });
    inbox.showToast(t('form.created', { label }));
    onClose();
  }

  return (
    <Sheet isOpen title={t('form.createTitle')} body={t('form.createBody')} onClose={onClose}>
      <SpotNameForm initialLabel="" submitLabel={t('form.create')} saveLabel={addSpot} />
    </Sheet>
  );
}
