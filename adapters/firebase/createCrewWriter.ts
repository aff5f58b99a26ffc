import {
  Bytes,
  deleteDoc,
  doc,
  type DocumentData,
  type Firestore,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore/lite';

import type { CrewWriter, MemberRef } from '@/adapters/backend';
import { getDocumentPath, MEETING_POINT_DOCUMENT_ID } from '@/packages/shared';

import { withAppErrors } from './errors';

function getMeetingPointPath(crewId: string): string {
  return getDocumentPath(crewId, 'meetingPoints', MEETING_POINT_DOCUMENT_ID);
}

/** Uses the lite SDK: the full one queues offline writes, and would send a position after Pause. */
export function createCrewWriter(firestore: Firestore): CrewWriter {
  function setDocument(path: string, fields: DocumentData): Promise<void> {
    return withAppErrors(() => setDoc(doc(firestore, path), fields));
  }

  function deleteDocument(path: string): Promise<void> {
    return withAppErrors(() => deleteDoc(doc(firestore, path)));
  }

  function updateMember({ crewId, uid }: MemberRef, fields: DocumentData): Promise<void> {
    const path = getDocumentPath(crewId, 'members', uid);
    return withAppErrors(() => updateDoc(doc(firestore, path), fields));
  }

  return {
    writeLocation: ({ crewId, uid }, encPayload) =>
      setDocument(getDocumentPath(crewId, 'locations', uid), {
        encPayload: Bytes.fromUint8Array(encPayload),
        sentAt: serverTimestamp(),
      }),

    writeSharingState: (author, sharingState, sharingRevision) =>
      updateMember(author, { sharingState, sharingRevision }),

    writeDisplayName: (author, encDisplayName) =>
      updateMember(author, { encDisplayName: Bytes.fromUint8Array(encDisplayName) }),

    writeMeetingPoint: ({ crewId, uid }, encPayload) =>
      setDocument(getMeetingPointPath(crewId), {
        encPayload: Bytes.fromUint8Array(encPayload),
        setBy: uid,
        setAt: serverTimestamp(),
      }),

    deleteMeetingPoint: ({ crewId }) => deleteDocument(getMeetingPointPath(crewId)),

    writeArrival: ({ crewId, uid }, { arrivalId, target, meetingPointSetAtMs }) =>
      setDocument(getDocumentPath(crewId, 'arrivals', uid), {
        arrivalId,
        target,
        meetingPointSetAt:
          meetingPointSetAtMs === null ? null : Timestamp.fromMillis(meetingPointSetAtMs),
        at: serverTimestamp(),
      }),

    writeRangingSession: ({ crewId, uid }, peerUid, encPayload) =>
      setDocument(getDocumentPath(crewId, 'rangingSessions', uid), {
        peerUid,
        encPayload: Bytes.fromUint8Array(encPayload),
        sentAt: serverTimestamp(),
      }),

    deleteRangingSession: ({ crewId, uid }) =>
      deleteDocument(getDocumentPath(crewId, 'rangingSessions', uid)),
  };
}
