import { Timestamp } from 'firebase-admin/firestore';

import { MIN_FIND_REQUEST_INTERVAL_MS } from '@/packages/shared';

import { getDocumentRef, getSubcollectionRef, type MemberDocument } from './crews/documents';
import { buildNotificationDocument } from './crews/notifications';
import { firestore } from './runtime/admin';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';
import { ServerError } from './runtime/serverError';

export const sendFindRequest = defineCallable('sendFindRequest', ({ crewId }, callerUid) =>
  retryOnConflict(async () => {
    const member = await getDocumentRef(crewId, 'members', callerUid).get();
    if (!member.updateTime) throw new ServerError('not-member');

    const { findRequestedAt } = member.data() as MemberDocument;
    const elapsedMs = Date.now() - (findRequestedAt?.toMillis() ?? 0);
    if (elapsedMs < MIN_FIND_REQUEST_INTERVAL_MS) throw new ServerError('rate-limited');

    await firestore
      .batch()
      .update(
        member.ref,
        { findRequestedAt: Timestamp.now() },
        { lastUpdateTime: member.updateTime },
      )
      .create(
        getSubcollectionRef(crewId, 'notifications').doc(),
        buildNotificationDocument('find-request', callerUid),
      )
      .commit();
    return {};
  }),
);
