import { type CrewDocument, getCrewRef, getDocumentRef } from './crews/documents';
import { defineCallable } from './runtime/defineCallable';

/** Bills one read for a member, two for anyone else, and none for a probe. */
export const getMembershipStatus = defineCallable(
  'getMembershipStatus',
  async ({ crewId }, callerUid) => {
    if (crewId === null) return { status: null };

    const member = await getDocumentRef(crewId, 'members', callerUid).get();
    if (member.exists) return { status: 'member' };

    const crew = (await getCrewRef(crewId).get()).data() as CrewDocument | undefined;
    return { status: !crew || crew.deleted ? 'crew-deleted' : 'removed' };
  },
);
