import { useState } from 'react';

import { useAppStore } from '@/contexts/ServicesContext';
import { useLocationBlocker } from '@/features/shared/useLocationBlocker';
import { computeGuidance } from '@/lib/guidance';

import type { DirectState, DirectTarget } from './directState';

export function useDirectState({ position }: DirectTarget): DirectState {
  const blocker = useLocationBlocker();
  const ownFix = useAppStore('device', (device) => device.ownFix);
  const [wasClose, setWasClose] = useState(false);

  if (!position) return { kind: 'blocked', reason: 'no-target-position' };
  if (blocker) return { kind: 'blocked', reason: blocker };
  if (!ownFix) return { kind: 'blocked', reason: 'no-own-fix' };

  const guidance = computeGuidance(ownFix, position, { wasClose });
  const isClose = guidance.proximity === 'close';
  if (isClose !== wasClose) setWasClose(isClose);
  return { kind: 'guiding', guidance };
}
