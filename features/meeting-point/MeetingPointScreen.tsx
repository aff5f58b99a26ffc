import { useEffect, type ReactElement } from 'react';

import { useMeetingPointDraft } from '@/features/shared/MeetingPointDraftContext';

import { MeetingPointView } from './MeetingPointView';
import { OVERVIEW_STEP, type Step } from './step';

export function MeetingPointScreen(): ReactElement {
  const { draft, setDraft } = useMeetingPointDraft();
  // The view keeps the draft in its first step, so the next visit starts without it.
  useEffect(() => setDraft(null), [setDraft]);

  const initialStep: Step = draft
    ? { kind: 'confirm', coordinates: draft, initialLabel: '', previous: null }
    : OVERVIEW_STEP;
  return <MeetingPointView initialStep={initialStep} />;
}
