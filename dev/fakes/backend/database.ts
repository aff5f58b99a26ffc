import { base64urlnopad } from '@scure/base';

import type {
  ArrivalDocument,
  Clock,
  CrewDocument,
  CrewNotification,
  MeetingPointDocument,
  MemberDocument,
  PayloadDocument,
} from '@/adapters';
import { AppError } from '@/lib/appError';
import type { Invitation, NotificationType } from '@/packages/shared';

import { createSeededRandom } from '../seededRandom';

const ID_BYTES = 16;

/** Documents are replaced and never mutated, so a listener detects a change by identity. */
export interface CrewRecord {
  id: string;
  document: CrewDocument;
  /** By uid, longest-joined first. */
  members: Map<string, MemberDocument>;
  locations: Map<string, PayloadDocument>;
  arrivals: Map<string, ArrivalDocument>;
  rangingSessions: Map<string, PayloadDocument & { peerUid: string }>;
  findRequestTimesMs: Map<string, number>;
  meetingPoint: MeetingPointDocument | null;
  /** Oldest first, as are the invitations. */
  notifications: CrewNotification[];
  invitations: Invitation[];
}

export interface Database {
  clock: Clock;
  accountUids: Set<string>;
  crews: Map<string, CrewRecord>;
  generateId(): string;
  /** Strictly increasing even while the clock stands still, for times that identify an event. */
  generateTimestampMs(): number;
}

export function createDatabase(clock: Clock): Database {
  const random = createSeededRandom('server');
  let lastTimestampMs = 0;
  return {
    clock,
    accountUids: new Set(),
    crews: new Map(),
    generateId: () => base64urlnopad.encode(random.getBytes(ID_BYTES)),
    generateTimestampMs() {
      lastTimestampMs = Math.max(clock.getNowMs(), lastTimestampMs + 1);
      return lastTimestampMs;
    },
  };
}

export function isOrganizer(crew: CrewRecord, uid: string): boolean {
  return crew.members.get(uid)?.role === 'organizer';
}

export function requireCrew(database: Database, crewId: string): CrewRecord {
  const crew = database.crews.get(crewId);
  if (!crew) throw new AppError('crew-deleted');
  return crew;
}

export function requireOrganizedCrew(database: Database, crewId: string, uid: string): CrewRecord {
  const crew = requireCrew(database, crewId);
  if (!crew.members.has(uid)) throw new AppError('not-member');
  if (!isOrganizer(crew, uid)) throw new AppError('not-organizer');
  return crew;
}

export function addNotification(
  database: Database,
  crew: CrewRecord,
  { id = database.generateId(), type, uid }: { id?: string; type: NotificationType; uid: string },
): void {
  if (crew.notifications.some((notification) => notification.id === id)) return;
  crew.notifications.push({ id, type, uid, createdAtMs: database.generateTimestampMs() });
}

export function setOrganizer(crew: CrewRecord, organizerUid: string): void {
  for (const [uid, member] of crew.members) {
    crew.members.set(uid, { ...member, role: uid === organizerUid ? 'organizer' : 'member' });
  }
}

/** Deletes the member and every document that refers to `uid`. */
export function deleteMember(crew: CrewRecord, uid: string): void {
  crew.members.delete(uid);
  crew.locations.delete(uid);
  crew.findRequestTimesMs.delete(uid);
  for (const arrival of crew.arrivals.values()) {
    if (arrival.uid === uid || arrival.target === uid) crew.arrivals.delete(arrival.uid);
  }
  for (const session of crew.rangingSessions.values()) {
    if (session.uid === uid || session.peerUid === uid) crew.rangingSessions.delete(session.uid);
  }
  crew.notifications = crew.notifications.filter((notification) => notification.uid !== uid);
}
