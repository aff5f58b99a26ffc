import type { Arrival } from '@/lib/model';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  NotificationType,
  Place,
  Role,
  SharingState,
} from '@/packages/shared';

import type { Unsubscribe } from './subscription';

// Every promise here rejects with an `AppError`, and may hang: `services/requests.ts` times it out.

export interface GuestAuth {
  /** Restores the saved guest account, or creates one. Resolves with its uid. */
  signIn(): Promise<string>;
  signOut(): Promise<void>;
}

export interface Callables {
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

export interface MemberRef {
  crewId: string;
  uid: string;
}

/** One request per call: nothing is queued or replayed. The server sets every timestamp. */
export interface CrewWriter {
  writeLocation(author: MemberRef, encPayload: Uint8Array): Promise<void>;
  writeSharingState(author: MemberRef, state: SharingState, revision: number): Promise<void>;
  writeDisplayName(author: MemberRef, encDisplayName: Uint8Array): Promise<void>;
  writeMeetingPoint(author: MemberRef, encPayload: Uint8Array): Promise<void>;
  deleteMeetingPoint(author: MemberRef): Promise<void>;
  writeArrival(author: MemberRef, arrival: Omit<Arrival, 'atMs'>): Promise<void>;
  writeRangingSession(author: MemberRef, peerUid: string, encPayload: Uint8Array): Promise<void>;
  deleteRangingSession(author: MemberRef): Promise<void>;
}

export interface CrewDocument {
  encName: Uint8Array;
  keySalt: string;
  deleted: boolean;
}

export interface MemberDocument {
  uid: string;
  encDisplayName: Uint8Array;
  role: Role;
  colorIndex: number;
  joinedAtMs: number;
  sharingState: SharingState;
  sharingRevision: number;
}

/** A location or a ranging session, with its author's uid. */
export interface PayloadDocument {
  uid: string;
  encPayload: Uint8Array;
  sentAtMs: number;
}

export interface MeetingPointDocument {
  encPayload: Uint8Array;
  setAtMs: number;
}

export interface ArrivalDocument extends Arrival {
  uid: string;
}

/** Receives only snapshots that the server confirmed, never a `fromCache` one. */
export interface CrewObserver {
  onCrew(crew: CrewDocument | null): void;
  onMembers(members: MemberDocument[]): void;
  /** Only the documents added or modified since the previous call. */
  onLocationChanges(locations: PayloadDocument[]): void;
  onMeetingPoint(meetingPoint: MeetingPointDocument | null): void;
  onArrivals(arrivals: ArrivalDocument[]): void;
  /** The own member document is gone, or a listener failed and has ended. */
  onAccessLost(): void;
}

export interface CrewListeners {
  observeCrew(member: MemberRef, observer: CrewObserver): Unsubscribe;
  /** Reports all ranging sessions whose `peerUid` is `member.uid`, on each change. */
  observeRangingSessions(
    member: MemberRef,
    onSessions: (sessions: PayloadDocument[]) => void,
  ): Unsubscribe;
  /** Closes the listeners' connection, which otherwise idles open or stalls for a minute. */
  disconnect(): Promise<void>;
  connect(): Promise<void>;
}

export interface CrewNotification {
  id: string;
  type: NotificationType;
  /** The member whose action caused it. */
  uid: string;
  createdAtMs: number;
}

export interface NotificationQuery {
  crewId: string;
  /** Only notifications with a greater `createdAtMs` are delivered, oldest first. */
  afterMs: number;
}

export interface Notifier {
  /** Delivers live until unsubscribed. */
  register(query: NotificationQuery): Unsubscribe;
  /** Delivers what exists now, in one request and without a listener. */
  poll(query: NotificationQuery): Promise<void>;
  onMessage(handler: (notification: CrewNotification) => void): Unsubscribe;
}

export interface PlaceSearch {
  searchPlaces(query: string): Promise<Place[]>;
}

export interface BackendAdapters {
  auth: GuestAuth;
  callables: Callables;
  crewWriter: CrewWriter;
  crewListeners: CrewListeners;
  notifier: Notifier;
  placeSearch: PlaceSearch;
}
