import { onDocumentWritten } from 'firebase-functions/firestore';

import { MEETING_POINT_DOCUMENT_ID, MEETING_TARGET } from '@/packages/shared';

import { type ArrivalDocument, getDocumentRef, type MeetingPointDocument } from './crews/documents';
import { createNotificationOnce } from './crews/notifications';
import { FUNCTION_OPTIONS } from './runtime/options';

async function isAtCurrentMeetingPoint(crewId: string, arrival: ArrivalDocument): Promise<boolean> {
  const snapshot = await getDocumentRef(crewId, 'meetingPoints', MEETING_POINT_DOCUMENT_ID).get();
  const meetingPoint = snapshot.data() as MeetingPointDocument | undefined;
  // In milliseconds, the precision that the app keeps.
  return meetingPoint?.setAt.toMillis() === arrival.meetingPointSetAt?.toMillis();
}

export const notifyArrival = onDocumentWritten(
  { ...FUNCTION_OPTIONS, document: 'crews/{crewId}/arrivals/{uid}' },
  async ({ data, params: { crewId, uid } }) => {
    const arrival = data?.after.data() as ArrivalDocument | undefined;
    if (!arrival) return;

    const isMeetingPointArrival = arrival.target === MEETING_TARGET;
    if (isMeetingPointArrival && !(await isAtCurrentMeetingPoint(crewId, arrival))) return;

    await createNotificationOnce({
      crewId,
      notificationId: `arrival-${uid}-${arrival.arrivalId}`,
      type: isMeetingPointArrival ? 'arrived-at-meeting-point' : 'found-friend',
      authorUid: uid,
      occurredAt: arrival.at,
    });
  },
);
