import { getMembership, type Membership } from '@/stores/profileStore';

import { deduplicateCalls } from '../concurrency';
import type { ServiceContext } from '../context';
import { isTransportFailure, REQUEST_TIMEOUT_MS, type Requests } from '../sync/requests';
import type { Session } from './session';

export interface MembershipCheck {
  /** Asks the server, and wipes the crew on a definite answer. Resolves with whether it replied. */
  checkMembership(): Promise<boolean>;
  /** Runs the user's own deletion, which must not be announced as a removal by someone else. */
  runWithoutWipe(action: () => Promise<void>): Promise<void>;
}

export function createMembershipCheck(
  context: ServiceContext,
  requests: Requests,
  session: Session,
): MembershipCheck {
  const { stores } = context;
  let isWipeSuppressed = false;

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
    await session.wipeCrew({
      crewEndReason: reason,
      // An organizer's `leaveCrew` completes a deletion that stopped halfway.
      pendingLeaves: isOrganizer ? [...pendingLeaves, membership] : pendingLeaves,
    });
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
  };
}
