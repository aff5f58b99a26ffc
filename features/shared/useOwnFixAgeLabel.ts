import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/packages/shared';

import { formatAge } from './memberText';

const MAX_RECENT_AGE_MS = 2 * MINUTE_MS;

/** The age of the own fix, such as "4 min ago"; null while it is recent or there is none. */
export function useOwnFixAgeLabel(): string | null {
  const { t } = useTranslation();
  const fixAtMs = useAppStore('device', ({ ownFix }) => ownFix?.fixAtMs);
  return useAppStore('time', ({ correctedNowMs }) => {
    const ageMs = correctedNowMs - (fixAtMs ?? correctedNowMs);
    return ageMs < MAX_RECENT_AGE_MS ? null : formatAge(t, ageMs);
  });
}
