import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/adapters/subscription';

/** Without it, the SDK raises no event when the server confirms what the cache already held. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface ConfirmedQuerySnapshot {
  documents: QueryDocumentSnapshot[];
  /** Added or modified since the previous confirmed snapshot, in the query's order. */
  changedDocuments: QueryDocumentSnapshot[];
}

export function observeConfirmedDocument(
  reference: DocumentReference,
  onDocument: (document: DocumentSnapshot) => void,
  onError: () => void,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (document) => {
      if (!document.metadata.fromCache) onDocument(document);
    },
    onError,
  );
}

export function observeConfirmedQuery(
  query: Query,
  onConfirmed: (snapshot: ConfirmedQuerySnapshot) => void,
  onError: () => void,
): Unsubscribe {
  const changedIds = new Set<string>();
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      // A `fromCache` snapshot can carry changes that the next confirmed one does not repeat.
      for (const change of snapshot.docChanges()) changedIds.add(change.doc.id);
      if (snapshot.metadata.fromCache) return;

      const documents = snapshot.docs;
      const changedDocuments = documents.filter((document) => changedIds.has(document.id));
      changedIds.clear();
      onConfirmed({ documents, changedDocuments });
    },
    onError,
  );
}

/** For a listener beside `observeCrew`, which reports the same loss of access. */
export function ignoreListenerError(): void {}
