import { hasElapsed } from '@/lib/elapsedTime';
import { MINUTE_MS } from '@/packages/shared';
import { getMembership, type Membership } from '@/stores/profileStore';

import { deduplicateCalls } from '../concurrency';
import type { ServiceContext } from '../context';
import { isTransportFailure, REQUEST_TIMEOUT_MS, type Requests } from '../sync/requests';
import type { Session } from './session';

/** A membership that ends this soon after an unanswered deletion is taken to be its result. */
const DELETION_WINDOW_MS = 10 * MINUTE_MS;

export interface MembershipCheck {
  /** Asks the server, and wipes the crew on a definite answer. Resolves with whether it replied. */
  checkMembership(): Promise<boolean>;
  /** Runs the user's own deletion, which must not be announced as a removal by someone else. */
  runWithoutWipe(action: () => Promise<void>): Promise<void>;
  /** If that deletion turns out to have landed, `announce` replaces the notice of a removal. */
  recordUnansweredDeletion(announce: () => void): void;
}

export function createMembershipCheck(
  context: ServiceContext,
  requests: Requests,
  session: Session,
): MembershipCheck {
  const { stores } = context;
  let isWipeSuppressed = false;
  let unansweredDeletion: { failedAtMs: number; announce(): void } | null = null;

  function takeRecentDeletion(): typeof unansweredDeletion {
    const deletion = unansweredDeletion;
    unansweredDeletion = null;
    const nowMs = context.getCorrectedNowMs();
    return deletion && !hasElapsed(DELETION_WINDOW_MS, deletion.failedAtMs, nowMs)
      ? deletion
      : null;
  }

  /** False if the user has rejoined since the request, or the reply is about another account. */
  function isCurrent({ crewId, uid, joinedAtMs }: Membership): boolean {
    const profile = stores.profile.getState();
    return (
      profile.activeCrewId === crewId &&
      profile.joinedAtMs === joinedAtMs &&
      stores.connection.getState().signedInUid === uid
    );
  }

  async function wipeEndedCrew(
    membership: Membership,
    reason: 'removed' | 'crew-deleted',
  ): Promise<void> {
    const { pendingLeaves } = stores.profile.getState();
    const isOrganizer = stores.crew.getState().members[membership.uid]?.role === 'organizer';
    const deletion = takeRecentDeletion();
    await session.wipeCrew({
      crewEndReason: deletion ? null : reason,
      // An organizer's `leaveCrew` completes a deletion that stopped halfway.
      pendingLeaves: isOrganizer ? [...pendingLeaves, membership] : pendingLeaves,
    });
    deletion?.announce();
  }

  async function checkMembership(): Promise<boolean> {
    const membership = getMembership(stores.profile.getState());
    try {
      const { status } = await requests.callFunction(
        'getMembershipStatus',
        { crewId: membership?.crewId ?? null },
        REQUEST_TIMEOUT_MS,
      );
      const hasEnded = status === 'removed' || status === 'crew-deleted';
      if (hasEnded && membership && isCurrent(membership) && !isWipeSuppressed) {
        await wipeEndedCrew(membership, status);
      }
      return true;
    } catch (error) {
      return !isTransportFailure(error);
    }
  }

  return {
    checkMembership: deduplicateCalls(checkMembership),

    async runWithoutWipe(action) {
      isWipeSuppressed = true;
      try {
        await action();
      } finally {
        isWipeSuppressed = false;
      }
    },

    recordUnansweredDeletion(announce) {
      unansweredDeletion = { failedAtMs: context.getCorrectedNowMs(), announce };
    },
  };
}
