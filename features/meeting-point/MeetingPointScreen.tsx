import { useEffect, type ReactElement } from 'react';

import { useAppStore } from '@/contexts/ServicesContext';
import { useMeetingPointDraft } from '@/features/shared/MeetingPointDraftContext';

import { MeetingPointView } from './MeetingPointView';
import { EMPTY_SEARCH_STEP, OVERVIEW_STEP, type Step } from './step';

export function MeetingPointScreen(): ReactElement {
  const { draft, setDraft } = useMeetingPointDraft();
  const hasMeetingPoint = useAppStore('crew', (crew) => crew.meetingPoint !== null);
  // The view keeps the draft in its first step, so the next visit starts without it.
  useEffect(() => setDraft(null), [setDraft]);

  function getInitialStep(): Step {
    if (draft) return { kind: 'confirm', coordinates: draft, initialLabel: '', previous: null };
    return hasMeetingPoint ? OVERVIEW_STEP : EMPTY_SEARCH_STEP;
  }

  return <MeetingPointView initialStep={getInitialStep()} />;
}
