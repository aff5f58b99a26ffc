import { AppError } from '@/lib/appError';
import {
  type CallableRequest,
  INVITATION_LIFETIME_MS,
  type Invitation,
  MAX_CREW_MEMBERS,
} from '@/packages/shared';

import { type CrewRecord, type Database, requireOrganizedCrew } from './database';

/** Returns a copy, with the state `expired` if that follows from the time. */
function readInvitation(database: Database, invitation: Invitation): Invitation {
  const isExpired =
    invitation.state === 'active' && invitation.expiresAtMs <= database.clock.getNowMs();
  return { ...invitation, state: isExpired ? 'expired' : invitation.state };
}

/** Creates an invitation if the crew has none or `canSupersede` its newest; returns the newest. */
export function issueInvitation(
  database: Database,
  crew: CrewRecord,
  canSupersede: (newest: Invitation) => boolean,
): Invitation {
  const stored = crew.invitations.at(-1);
  if (stored) {
    const newest = readInvitation(database, stored);
    if (!canSupersede(newest)) return newest;
    if (newest.state === 'active') stored.state = 'replaced';
  }
  const invitation: Invitation = {
    token: database.generateId(),
    expiresAtMs: database.clock.getNowMs() + INVITATION_LIFETIME_MS,
    state: 'active',
  };
  crew.invitations.push(invitation);
  return readInvitation(database, invitation);
}

export function stopInvitations(
  database: Database,
  { crewId, token }: CallableRequest<'stopInvitations'>,
  callerUid: string,
): Invitation {
  const { invitations } = requireOrganizedCrew(database, crewId, callerUid);
  const named = invitations.find((invitation) => invitation.token === token);
  const newest = invitations.at(-1);
  if (!named || !newest) throw new AppError('invitation-not-found');
  if (named.state !== 'stopped') {
    named.state = 'stopped';
    newest.state = 'stopped';
  }
  return readInvitation(database, newest);
}

/** Returns the crew that `token` admits `uid` to. A member passes in any invitation state. */
export function requireInvitingCrew(database: Database, token: string, uid: string): CrewRecord {
  for (const crew of database.crews.values()) {
    const invitation = crew.invitations.find((candidate) => candidate.token === token);
    if (!invitation) continue;
    if (crew.members.has(uid)) return crew;

    const { state } = readInvitation(database, invitation);
    if (state !== 'active') throw new AppError(`invitation-${state}`);
    if (crew.members.size >= MAX_CREW_MEMBERS) throw new AppError('crew-full');
    return crew;
  }
  throw new AppError('invitation-not-found');
}
