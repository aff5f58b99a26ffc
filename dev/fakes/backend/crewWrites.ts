import type { MemberRef } from '@/adapters';
import { AppError } from '@/lib/appError';
import { isArrivalAtMeetingPoint } from '@/lib/memberActivity';
import type { Arrival } from '@/lib/model';
import {
  MAX_POSITION_ENVELOPE_BYTES,
  MAX_RANGING_ENVELOPE_BYTES,
  MAX_TEXT_ENVELOPE_BYTES,
  MEETING_TARGET,
  MIN_LOCATION_WRITE_INTERVAL_MS,
  type SharingState,
} from '@/packages/shared';

import { addNotification, type CrewRecord, type Database, isOrganizer } from './database';

/** One call of a `CrewWriter` method, as data. */
export type CrewWrite = MemberRef &
  (
    | { name: 'writeLocation' | 'writeMeetingPoint' | 'writeDisplayName'; envelope: Uint8Array }
    | { name: 'writeSharingState'; state: SharingState; revision: number }
    | { name: 'writeArrival'; arrival: Omit<Arrival, 'atMs'> }
    | { name: 'writeRangingSession'; peerUid: string; envelope: Uint8Array }
    | { name: 'deleteMeetingPoint' | 'deleteRangingSession' }
  );

function enforceRule(isAllowed: boolean): asserts isAllowed {
  if (!isAllowed) throw new AppError('refused');
}

function isOtherMember(crew: CrewRecord, authorUid: string, uid: string): boolean {
  return uid !== authorUid && crew.members.has(uid);
}

function applyArrival(
  database: Database,
  crew: CrewRecord,
  uid: string,
  arrival: Omit<Arrival, 'atMs'>,
): void {
  const isMeetingTarget = arrival.target === MEETING_TARGET;
  enforceRule(isMeetingTarget === (arrival.meetingPointSetAtMs !== null));
  enforceRule(isMeetingTarget || isOtherMember(crew, uid, arrival.target));
  crew.arrivals.set(uid, { ...arrival, uid, atMs: database.clock.getNowMs() });

  if (isMeetingTarget && !isArrivalAtMeetingPoint(arrival, crew.meetingPoint)) return;
  const type = isMeetingTarget ? 'arrived-at-meeting-point' : 'found-friend';
  addNotification(database, crew, { id: `arrival-${uid}-${arrival.arrivalId}`, type, uid });
}

/** Applies `write` and its triggers if `firestore.rules` would allow it; else throws `refused`. */
export function applyCrewWrite(
  database: Database,
  write: CrewWrite,
  callerUid: string | null,
): void {
  const { crewId, uid } = write;
  const crew = database.crews.get(crewId);
  const member = crew?.members.get(uid);
  enforceRule(uid === callerUid && crew !== undefined && member !== undefined);
  const nowMs = database.clock.getNowMs();

  switch (write.name) {
    case 'writeLocation': {
      const elapsedMs = nowMs - (crew.locations.get(uid)?.sentAtMs ?? -Infinity);
      enforceRule(member.sharingState !== 'paused' && elapsedMs >= MIN_LOCATION_WRITE_INTERVAL_MS);
      enforceRule(write.envelope.length <= MAX_POSITION_ENVELOPE_BYTES);
      crew.locations.set(uid, { uid, encPayload: write.envelope, sentAtMs: nowMs });
      return;
    }
    case 'writeSharingState': {
      const { state, revision } = write;
      const isRepeated = state === member.sharingState && revision === member.sharingRevision;
      if (isRepeated) return;
      enforceRule(revision > member.sharingRevision);
      crew.members.set(uid, { ...member, sharingState: state, sharingRevision: revision });
      return;
    }
    case 'writeDisplayName':
      enforceRule(write.envelope.length <= MAX_TEXT_ENVELOPE_BYTES);
      crew.members.set(uid, { ...member, encDisplayName: write.envelope });
      return;
    case 'writeMeetingPoint':
      enforceRule(isOrganizer(crew, uid) && write.envelope.length <= MAX_TEXT_ENVELOPE_BYTES);
      crew.meetingPoint = { encPayload: write.envelope, setAtMs: database.generateTimestampMs() };
      addNotification(database, crew, { type: 'meeting-point-set', uid });
      return;
    case 'deleteMeetingPoint':
      enforceRule(isOrganizer(crew, uid));
      if (crew.meetingPoint)
        addNotification(database, crew, { type: 'meeting-point-cleared', uid });
      crew.meetingPoint = null;
      return;
    case 'writeArrival':
      applyArrival(database, crew, uid, write.arrival);
      return;
    case 'writeRangingSession': {
      const { peerUid, envelope } = write;
      enforceRule(isOtherMember(crew, uid, peerUid));
      enforceRule(envelope.length <= MAX_RANGING_ENVELOPE_BYTES);
      crew.rangingSessions.set(uid, { uid, peerUid, encPayload: envelope, sentAtMs: nowMs });
      return;
    }
    case 'deleteRangingSession':
      crew.rangingSessions.delete(uid);
      return;
  }
}
