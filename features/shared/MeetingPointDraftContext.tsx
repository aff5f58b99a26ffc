import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { Coordinates } from '@/lib/model';

interface MeetingPointDraft {
  draft: Coordinates | null;
  setDraft(draft: Coordinates | null): void;
}

const MeetingPointDraftContext = createContext<MeetingPointDraft | null>(null);

export function MeetingPointDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const [draft, setDraft] = useState<Coordinates | null>(null);
  const value = useMemo(() => ({ draft, setDraft }), [draft]);
  return <MeetingPointDraftContext value={value}>{children}</MeetingPointDraftContext>;
}

/**
 * Carries the coordinates of a long press from the Map to the Meeting point screen, which clears
 * them. They stay out of route parameters, which get logged.
 */
export function useMeetingPointDraft(): MeetingPointDraft {
  const value = use(MeetingPointDraftContext);
  if (!value) throw new Error('useMeetingPointDraft was called outside MeetingPointDraftProvider');
  return value;
}
