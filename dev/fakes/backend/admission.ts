import { base64urlnopad } from '@scure/base';

import type { MemberDocument } from '@/adapters';
import { AppError } from '@/lib/appError';
import {
  type CallableRequest,
  type CallableResponse,
  MAX_ORGANIZED_CREWS,
} from '@/packages/shared';

import { addNotification, type CrewRecord, type Database, isOrganizer } from './database';
import { requireInvitingCrew } from './invitations';

type Membership = Omit<CallableResponse<'joinCrew'>, 'serverTimeMs'>;

function toMembership(crew: CrewRecord, member: MemberDocument): Membership {
  return {
    keySalt: crew.document.keySalt,
    member: { ...member, encDisplayName: base64urlnopad.encode(member.encDisplayName) },
  };
}

function addMember(
  database: Database,
  crew: CrewRecord,
  uid: string,
  encDisplayName: string,
): Membership {
  const usedColorIndexes = new Set([...crew.members.values()].map((member) => member.colorIndex));
  let colorIndex = 0;
  while (usedColorIndexes.has(colorIndex)) colorIndex += 1;

  const member: MemberDocument = {
    uid,
    encDisplayName: base64urlnopad.decode(encDisplayName),
    role: crew.members.size === 0 ? 'organizer' : 'member',
    colorIndex,
    joinedAtMs: database.generateTimestampMs(),
    sharingState: 'none',
    sharingRevision: 0,
  };
  crew.members.set(uid, member);
  return toMembership(crew, member);
}

export function createCrew(
  database: Database,
  { crewId, encName, encDisplayName }: CallableRequest<'createCrew'>,
  callerUid: string,
): Membership {
  if (!database.accountUids.has(callerUid)) throw new AppError('account-deleted');
  const existingCrew = database.crews.get(crewId);
  if (existingCrew) {
    const existingMember = existingCrew.members.get(callerUid);
    if (!existingMember) throw new AppError('crew-id-conflict');
    return toMembership(existingCrew, existingMember);
  }

  const organizedCrews = [...database.crews.values()].filter((crew) =>
    isOrganizer(crew, callerUid),
  );
  if (organizedCrews.length >= MAX_ORGANIZED_CREWS) throw new AppError('crew-limit-reached');

  const crew: CrewRecord = {
    id: crewId,
    document: {
      encName: base64urlnopad.decode(encName),
      keySalt: database.generateId(),
      deleted: false,
    },
    members: new Map(),
    locations: new Map(),
    arrivals: new Map(),
    rangingSessions: new Map(),
    findRequestTimesMs: new Map(),
    meetingPoint: null,
    notifications: [],
    invitations: [],
  };
  database.crews.set(crewId, crew);
  return addMember(database, crew, callerUid, encDisplayName);
}

export function joinCrew(
  database: Database,
  { token, encDisplayName }: CallableRequest<'joinCrew'>,
  callerUid: string,
): Membership {
  if (!database.accountUids.has(callerUid)) throw new AppError('account-deleted');
  const crew = requireInvitingCrew(database, token, callerUid);
  const existingMember = crew.members.get(callerUid);
  if (existingMember) return toMembership(crew, existingMember);

  const membership = addMember(database, crew, callerUid, encDisplayName);
  addNotification(database, crew, { type: 'joined', uid: callerUid });
  return membership;
}
