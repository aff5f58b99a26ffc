import type { CallableRequest } from '@/packages/shared';

import { runForExistingAccount } from './crews/accounts';
import { type Crew, findMember, startCrewBatch } from './crews/crew';
import { getDocumentRef, getSubcollectionRef } from './crews/documents';
import { loadInvitingCrew } from './crews/invitations';
import { buildMemberDocument, type Membership, toMembership } from './crews/members';
import { buildNotificationDocument } from './crews/notifications';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';

function findLowestUnusedColorIndex(crew: Crew): number {
  const usedIndexes = new Set(crew.members.map((member) => member.colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  return colorIndex;
}

async function joinCrewOnce(
  { token, encDisplayName }: CallableRequest<'joinCrew'>,
  uid: string,
): Promise<Membership> {
  const crew = await loadInvitingCrew(token, uid);
  const existingMember = findMember(crew, uid);
  if (existingMember) return toMembership(crew.keySalt, existingMember);

  const colorIndex = findLowestUnusedColorIndex(crew);
  const member = buildMemberDocument({ uid, encDisplayName, role: 'member', colorIndex });
  await startCrewBatch(crew)
    .create(getDocumentRef(crew.id, 'members', uid), member)
    .create(
      getSubcollectionRef(crew.id, 'notifications').doc(),
      buildNotificationDocument('joined', uid),
    )
    .commit();
  return toMembership(crew.keySalt, member);
}

export const joinCrew = defineCallable('joinCrew', (request, callerUid) =>
  runForExistingAccount(callerUid, () => retryOnConflict(() => joinCrewOnce(request, callerUid))),
);
