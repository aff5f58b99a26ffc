import {
  collection,
  type CollectionReference,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  query,
  where,
} from 'firebase/firestore';

import type { CrewListeners, CrewObserver, MemberRef } from '@/adapters/backend';
import type { Unsubscribe } from '@/adapters/subscription';
import {
  type CrewSubcollection,
  getCrewPath,
  getSubcollectionPath,
  MEETING_POINT_DOCUMENT_ID,
} from '@/packages/shared';

import {
  ignoreListenerError,
  observeConfirmedDocument,
  observeConfirmedQuery,
} from './confirmedSnapshots';
import {
  arrivalDocumentSchema,
  crewDocumentSchema,
  meetingPointDocumentSchema,
  memberDocumentSchema,
  parseDocuments,
  payloadDocumentSchema,
} from './documentSchemas';
import { withAppErrors } from './errors';

export function createCrewListeners(firestore: Firestore): CrewListeners {
  let isNetworkEnabled = true;

  function getSubcollection(crewId: string, name: CrewSubcollection): CollectionReference {
    return collection(firestore, getSubcollectionPath(crewId, name));
  }

  function observeCrew({ crewId, uid }: MemberRef, observer: CrewObserver): Unsubscribe {
    const reportAccessLost = (): void => observer.onAccessLost();
    const unsubscribes = [
      observeConfirmedDocument(
        doc(firestore, getCrewPath(crewId)),
        (document) => observer.onCrew(parseDocuments(crewDocumentSchema, [document])[0] ?? null),
        reportAccessLost,
      ),
      // A removal changes this query's result, so the own member document needs no listener.
      observeConfirmedQuery(
        getSubcollection(crewId, 'members'),
        ({ documents }) => {
          if (!documents.some((document) => document.id === uid)) return reportAccessLost();
          observer.onMembers(parseDocuments(memberDocumentSchema, documents));
        },
        reportAccessLost,
      ),
      observeConfirmedQuery(
        getSubcollection(crewId, 'locations'),
        ({ changedDocuments }) =>
          observer.onLocationChanges(parseDocuments(payloadDocumentSchema, changedDocuments)),
        reportAccessLost,
      ),
      observeConfirmedDocument(
        doc(getSubcollection(crewId, 'meetingPoints'), MEETING_POINT_DOCUMENT_ID),
        (document) =>
          observer.onMeetingPoint(
            parseDocuments(meetingPointDocumentSchema, [document])[0] ?? null,
          ),
        reportAccessLost,
      ),
      observeConfirmedQuery(
        getSubcollection(crewId, 'arrivals'),
        ({ documents }) => observer.onArrivals(parseDocuments(arrivalDocumentSchema, documents)),
        reportAccessLost,
      ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  async function setNetworkEnabled(isEnabled: boolean): Promise<void> {
    // `enableNetwork` on an open stream starts a second one, and the listeners fail.
    if (isEnabled === isNetworkEnabled) return;
    isNetworkEnabled = isEnabled;
    await withAppErrors(() => (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore)));
  }

  return {
    observeCrew,
    observeRangingSessions: ({ crewId, uid }, onSessions) =>
      observeConfirmedQuery(
        query(getSubcollection(crewId, 'rangingSessions'), where('peerUid', '==', uid)),
        ({ documents }) => onSessions(parseDocuments(payloadDocumentSchema, documents)),
        ignoreListenerError,
      ),
    disconnect: () => setNetworkEnabled(false),
    connect: () => setNetworkEnabled(true),
  };
}
