import { collection, type Firestore, orderBy, query, where } from 'firebase/firestore';
import {
  collection as liteCollection,
  type Firestore as LiteFirestore,
  getDocs as getLiteDocs,
  orderBy as liteOrderBy,
  query as liteQuery,
  where as liteWhere,
} from 'firebase/firestore/lite';

import type { CrewNotification, Notifier } from '@/adapters/backend';
import { getSubcollectionPath } from '@/packages/shared';

import { ignoreListenerError, observeConfirmedQuery } from './confirmedSnapshots';
import { notificationDocumentSchema, parseDocuments } from './documentSchemas';
import { withAppErrors } from './errors';

/** `createdAt` has microseconds, so `> afterMs` would match the last delivered notification again. */
function getEarliestCreatedAt(afterMs: number): Date {
  return new Date(afterMs + 1);
}

export function createNotifier(firestore: Firestore, liteFirestore: LiteFirestore): Notifier {
  const handlers = new Set<(notification: CrewNotification) => void>();

  function deliverNotifications(notifications: CrewNotification[]): void {
    for (const notification of notifications) {
      handlers.forEach((handler) => handler(notification));
    }
  }

  return {
    register: ({ crewId, afterMs }) =>
      observeConfirmedQuery(
        query(
          collection(firestore, getSubcollectionPath(crewId, 'notifications')),
          where('createdAt', '>=', getEarliestCreatedAt(afterMs)),
          orderBy('createdAt'),
        ),
        ({ changedDocuments }) =>
          deliverNotifications(parseDocuments(notificationDocumentSchema, changedDocuments)),
        ignoreListenerError,
      ),

    async poll({ crewId, afterMs }) {
      const { docs } = await withAppErrors(() =>
        getLiteDocs(
          liteQuery(
            liteCollection(liteFirestore, getSubcollectionPath(crewId, 'notifications')),
            liteWhere('createdAt', '>=', getEarliestCreatedAt(afterMs)),
            liteOrderBy('createdAt'),
          ),
        ),
      );
      deliverNotifications(parseDocuments(notificationDocumentSchema, docs));
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
