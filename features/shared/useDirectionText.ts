import { useTranslation } from 'react-i18next';

import type { DirectionSector } from '@/lib/direction';
import { formatDistanceParts } from '@/lib/distanceLabel';

interface DirectionText {
  /** "Ahead, to your right", or "To the north-east" without a compass. */
  formatDirection(sector: DirectionSector): string;
  /** "210 metres" or "1.2 kilometres". Screen readers read "m" as a letter or as minutes. */
  formatSpokenDistance(distanceM: number): string;
  /** "Sam, 210 metres, ahead to your right". */
  formatSpokenDirection(name: string, distanceM: number, sector: DirectionSector): string;
}

export function useDirectionText(): DirectionText {
  const { t } = useTranslation('direct');

  function formatSpokenDistance(distanceM: number): string {
    const { value, unit } = formatDistanceParts(distanceM);
    return t(unit === 'km' ? 'spoken.kilometres' : 'spoken.metres', { count: Number(value) });
  }

  return {
    formatDirection: (sector) => t(`direction.${sector}`),
    formatSpokenDistance,
    formatSpokenDirection: (name, distanceM, sector) =>
      t('spoken.target', {
        name,
        distance: formatSpokenDistance(distanceM),
        direction: t(`spoken.direction.${sector}`),
      }),
  };
}
