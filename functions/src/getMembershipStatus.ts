import type { CallableResponse } from '@/packages/shared';

import { type CrewDocument, getCrewRef, getDocumentRef } from './crews/documents';
import { defineCallable } from './runtime/defineCallable';

type MembershipStatus = CallableResponse<'getMembershipStatus'>['status'];

/** Bills one read for a member, and two for anyone else. */
async function loadStatus(crewId: string, uid: string): Promise<MembershipStatus> {
  const member = await getDocumentRef(crewId, 'members', uid).get();
  if (member.exists) return 'member';

  const crew = (await getCrewRef(crewId).get()).data() as CrewDocument | undefined;
  return !crew || crew.deleted ? 'crew-deleted' : 'removed';
}

export const getMembershipStatus = defineCallable(
  'getMembershipStatus',
  async ({ crewId }, callerUid) => ({
    status: crewId === null ? null : await loadStatus(crewId, callerUid),
  }),
);
