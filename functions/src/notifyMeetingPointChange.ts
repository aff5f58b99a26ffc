import { Timestamp } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { type CrewDocument, getCrewRef, type MeetingPointDocument } from './crews/documents';
import { createNotificationOnce } from './crews/notifications';
import { FUNCTION_OPTIONS } from './runtime/options';

async function notifySet(crewId: string, { setBy, setAt }: MeetingPointDocument): Promise<void> {
  // The server cleared `setBy` after its author left; the meeting point itself is unchanged.
  if (setBy === null) return;

  await createNotificationOnce({
    crewId,
    notificationId: `meeting-point-set-${setAt.toMillis()}`,
    type: 'meeting-point-set',
    authorUid: setBy,
    occurredAt: setAt,
  });
}

async function notifyCleared(crewId: string, { setAt }: MeetingPointDocument): Promise<void> {
  const crew = (await getCrewRef(crewId).get()).data() as CrewDocument | undefined;
  if (!crew) return;

  await createNotificationOnce({
    crewId,
    notificationId: `meeting-point-cleared-${setAt.toMillis()}`,
    type: 'meeting-point-cleared',
    // A deletion records no author, and only the organizer may delete.
    authorUid: crew.organizerUid,
    occurredAt: Timestamp.now(),
  });
}

export const notifyMeetingPointChange = onDocumentWritten(
  { ...FUNCTION_OPTIONS, document: 'crews/{crewId}/meetingPoints/current' },
  async ({ data, params: { crewId } }) => {
    const before = data?.before.data() as MeetingPointDocument | undefined;
    const after = data?.after.data() as MeetingPointDocument | undefined;
    if (after) await notifySet(crewId, after);
    else if (before) await notifyCleared(crewId, before);
  },
);
