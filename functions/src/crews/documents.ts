import type { CollectionReference, DocumentReference, Timestamp } from 'firebase-admin/firestore';

import {
  type CrewSubcollection,
  getCrewPath,
  getDocumentPath,
  getSubcollectionPath,
  type Role,
  type SharingState,
} from '@/packages/shared';

import { firestore } from '../runtime/admin';

export interface CrewDocument {
  organizerUid: string;
  encName: Buffer;
  keySalt: string;
  createdAt: Timestamp;
  deleted: boolean;
  /** Incremented by every change of members, roles or invitations. See `startCrewBatch`. */
  revision: number;
}

export interface MemberDocument {
  uid: string;
  encDisplayName: Buffer;
  role: Role;
  colorIndex: number;
  joinedAt: Timestamp;
  sharingState: SharingState;
  sharingRevision: number;
  findRequestedAt?: Timestamp;
}

export interface MeetingPointDocument {
  /** Null once the author has left the crew. */
  setBy: string | null;
  setAt: Timestamp;
}

export interface ArrivalDocument {
  arrivalId: string;
  target: string;
  meetingPointSetAt: Timestamp | null;
  at: Timestamp;
}

export function getCrewRef(crewId: string): DocumentReference {
  return firestore.doc(getCrewPath(crewId));
}

export function getSubcollectionRef(crewId: string, name: CrewSubcollection): CollectionReference {
  return firestore.collection(getSubcollectionPath(crewId, name));
}

export function getDocumentRef(
  crewId: string,
  subcollection: CrewSubcollection,
  documentId: string,
): DocumentReference {
  return firestore.doc(getDocumentPath(crewId, subcollection, documentId));
}
