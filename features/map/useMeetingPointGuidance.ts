import { useTranslation } from 'react-i18next';

import type { MeetingPoint } from '@/lib/model';

import { useGuidance, type Guidance } from './useGuidance';

export function useMeetingPointGuidance(
  meetingPoint: MeetingPoint,
  details?: (string | null)[],
): Guidance {
  const { t } = useTranslation('map');
  const { label } = meetingPoint;
  const name = label ? t('meetingPoint.spokenName', { label }) : t('meetingPoint.name');
  return useGuidance(name, meetingPoint, details);
}
