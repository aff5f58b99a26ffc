import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import type { CallableResponse } from '@/packages/shared';

import type { Crew } from './crew';
import { getCrewRef, getDocumentRef, type MemberDocument } from './documents';

export type Membership = Omit<CallableResponse<'joinCrew'>, 'serverTimeMs'>;

interface NewMember extends Pick<MemberDocument, 'uid' | 'role' | 'colorIndex'> {
  /** In base64url, as in the request. */
  encDisplayName: string;
}

export function buildMemberDocument(member: NewMember): MemberDocument {
  return {
    ...member,
    encDisplayName: Buffer.from(member.encDisplayName, 'base64url'),
    joinedAt: Timestamp.now(),
    sharingState: 'none',
    sharingRevision: 0,
  };
}

export function toMembership(keySalt: string, member: MemberDocument): Membership {
  return {
    keySalt,
    member: {
      uid: member.uid,
      encDisplayName: member.encDisplayName.toString('base64url'),
      role: member.role,
      colorIndex: member.colorIndex,
      joinedAtMs: member.joinedAt.toMillis(),
      sharingState: member.sharingState,
      sharingRevision: member.sharingRevision,
    },
  };
}

export function stageOrganizerChange(batch: WriteBatch, crew: Crew, successorUid: string): void {
  batch.update(getCrewRef(crew.id), { organizerUid: successorUid });
  batch.update(getDocumentRef(crew.id, 'members', crew.organizerUid), { role: 'member' });
  batch.update(getDocumentRef(crew.id, 'members', successorUid), { role: 'organizer' });
}
