import type { Unsubscribe } from '@/adapters';
import { AppError } from '@/lib/appError';
import { computeSharingEndMs } from '@/lib/sharingTimer';

import type { ServiceContext } from '../context';
import type { Session } from '../crew/session';
import { observeStores } from '../runWhile';
import type { Records } from '../storage/records';
import type { SharingService } from '../types';

export interface PauseControl extends SharingService {
  /** Pauses, before it returns, if the sharing timer has run out. Never rejects. */
  enforceSharingTimer(): Promise<void>;
  start(): Unsubscribe;
}

/** True if paused, or if the sharing timer has run out and the pause is yet to be applied. */
export function isSharingPaused({ stores, getCorrectedNowMs }: ServiceContext): boolean {
  const { sharingPaused, sharingEndsAtMs } = stores.profile.getState();
  return sharingPaused || (sharingEndsAtMs !== null && getCorrectedNowMs() >= sharingEndsAtMs);
}

export function createPauseControl(
  context: ServiceContext,
  records: Records,
  session: Session,
): PauseControl {
  const { stores } = context;
  let pauseCount = 0;

  async function writePauseMarker(): Promise<boolean> {
    try {
      await records.pauseMarker.write(true);
      return true;
    } catch (error) {
      context.reportError('save-pause-marker', error);
      return false;
    }
  }

  async function pauseSharing(): Promise<void> {
    pauseCount++;
    stores.profile.setState({ sharingPaused: true, sharingEndsAtMs: null });
    const saveResults = await Promise.all([writePauseMarker(), session.saveProfile()]);
    if (!saveResults.includes(true)) throw new AppError('storage-failure');
  }

  async function enforceSharingTimer(): Promise<void> {
    if (stores.profile.getState().sharingPaused || !isSharingPaused(context)) return;
    await pauseSharing().catch((error: unknown) => context.reportError('end-sharing-timer', error));
  }

  return {
    pauseSharing,
    enforceSharingTimer,

    async resumeSharing() {
      const pauseCountAtStart = pauseCount;
      await records.pauseMarker.remove();
      // A Pause that came while the marker was being removed is the later decision.
      if (pauseCount !== pauseCountAtStart) return;
      const { sharingEndsAtMs } = stores.profile.getState();
      const isTimerRunning = (sharingEndsAtMs ?? 0) > context.getCorrectedNowMs();
      stores.profile.setState({
        sharingPaused: false,
        sharingEndsAtMs: isTimerRunning ? sharingEndsAtMs : null,
      });
    },

    setSharingDuration(duration) {
      const sharingEndsAtMs = computeSharingEndMs(duration, context.getCorrectedNowMs());
      stores.profile.setState({ sharingEndsAtMs });
    },

    start: () => observeStores([stores.time, stores.device], () => void enforceSharingTimer()),
  };
}
