import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/ServicesContext';

import { formatEndTime } from './sharingTimer';

/** When the sharing timer ends, formatted; null without a timer. */
export function useSharingEndTime(): string | null {
  const { language } = useTranslation().i18n;
  const endsAtMs = useAppStore('profile', (profile) => profile.sharingEndsAtMs);
  return useAppStore('time', ({ correctedNowMs }) =>
    endsAtMs === null ? null : formatEndTime(endsAtMs, correctedNowMs, language),
  );
}
