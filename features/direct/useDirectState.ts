import { useAppStore } from '@/contexts/ServicesContext';
import { useLocationBlocker } from '@/features/shared/useLocationBlocker';
import { computeGuidance } from '@/lib/guidance';

import type { DirectState, DirectTarget } from './directState';

export function useDirectState(target: DirectTarget): DirectState {
  const blocker = useLocationBlocker();
  const ownFix = useAppStore('device', (device) => device.ownFix);

  if (!target.position) return { kind: 'blocked', reason: 'no-target-position' };
  if (blocker) return { kind: 'blocked', reason: blocker };
  if (!ownFix) return { kind: 'blocked', reason: 'no-own-fix' };
  return { kind: 'guiding', guidance: computeGuidance(ownFix, target.position) };
}
