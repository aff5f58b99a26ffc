import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, type NotificationType } from '@/packages/shared';

import { firestore } from '../runtime/admin';
import { getDocumentRef, type MemberDocument } from './documents';

const NOTIFICATION_LIFETIME_MS = DAY_MS;

interface NotificationDocument {
  type: NotificationType;
  uid: string;
  createdAt: FieldValue;
  deleteAt: Timestamp;
}

interface NotificationEvent {
  crewId: string;
  /** The same for every delivery of one event. */
  notificationId: string;
  type: NotificationType;
  authorUid: string;
  occurredAt: Timestamp;
}

export function buildNotificationDocument(
  type: NotificationType,
  authorUid: string,
): NotificationDocument {
  return {
    type,
    uid: authorUid,
    createdAt: FieldValue.serverTimestamp(),
    deleteAt: Timestamp.fromMillis(Date.now() + NOTIFICATION_LIFETIME_MS),
  };
}

/**
 * For triggers, which can run late or twice. Writes nothing if the notification exists or the
 * author's membership has ended, so that no record reappears after a leave or a deletion.
 */
export async function createNotificationOnce(event: NotificationEvent): Promise<void> {
  const authorRef = getDocumentRef(event.crewId, 'members', event.authorUid);
  const notificationRef = getDocumentRef(event.crewId, 'notifications', event.notificationId);

  await firestore.runTransaction(async (transaction) => {
    const author = (await transaction.get(authorRef)).data() as MemberDocument | undefined;
    if (!author || author.joinedAt.toMillis() > event.occurredAt.toMillis()) return;
    if ((await transaction.get(notificationRef)).exists) return;
    transaction.create(notificationRef, buildNotificationDocument(event.type, event.authorUid));
  });
}
