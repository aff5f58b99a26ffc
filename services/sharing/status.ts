import { AppError, getErrorCode } from '@/lib/appError';
import { hasElapsed } from '@/lib/elapsedTime';
import { getActiveStatus } from '@/lib/memberActivity';
import type { Fix, StatusUpdate } from '@/lib/model';
import { MIN_FIND_REQUEST_INTERVAL_MS } from '@/packages/shared';

import type { ServiceContext } from '../context';
import type { CreateSender, Sender } from '../sync/sender';
import type { StatusService } from '../types';
import { isSharingPaused } from './pause';

/** Throws `sharing-paused` or `no-position` unless there is a fix that may be shared. */
export function requireShareableFix(context: ServiceContext): Fix {
  if (isSharingPaused(context)) throw new AppError('sharing-paused');
  const { ownFix } = context.stores.device.getState();
  if (!ownFix) throw new AppError('no-position');
  return ownFix;
}

export function createStatusControl(
  context: ServiceContext,
  createSender: CreateSender,
): StatusService & Sender {
  const { adapters, stores } = context;
  /** The "Come find me" that the crew has not been alerted to. */
  let unannouncedStatus: StatusUpdate | null = null;
  let lastAnnouncedAtMs: number | null = null;

  async function sendFindRequest(crewId: string): Promise<void> {
    try {
      await adapters.callables.call('sendFindRequest', { crewId });
    } catch (error) {
      // An attempt that timed out has reached the server after all.
      if (getErrorCode(error) !== 'rate-limited') throw error;
    }
    unannouncedStatus = null;
    lastAnnouncedAtMs = context.getCorrectedNowMs();
  }

  const findRequestSender = createSender({
    getWrite() {
      const credentials = context.getCredentials();
      const { ownStatus } = stores.crew.getState();
      if (!credentials || ownStatus !== unannouncedStatus || isSharingPaused(context)) return null;
      const isActive = getActiveStatus(ownStatus, context.getCorrectedNowMs()) !== null;
      return isActive ? () => sendFindRequest(credentials.crewId) : null;
    },
  });

  return {
    ...findRequestSender,

    setStatus(status) {
      if (status !== null) requireShareableFix(context);
      const ownStatus = { status, statusAtMs: context.getCorrectedNowMs() };
      stores.crew.setState({ ownStatus });
      if (
        status === 'come-find-me' &&
        hasElapsed(MIN_FIND_REQUEST_INTERVAL_MS, lastAnnouncedAtMs, ownStatus.statusAtMs)
      ) {
        unannouncedStatus = ownStatus;
        void findRequestSender.flush();
      }
    },
  };
}
