import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { notifyArrival, notifyMeetingPointChange } from '@/functions/src';
import { firestore } from '@/functions/src/runtime/admin';
import { findDatabaseTraces } from '@/tests/support/databaseScan';

import {
  callAs,
  createTestCrew,
  joinCrewAs,
  leaveCrewAs,
  readSubcollection,
  type TestCrew,
} from '../support/server';
import { waitUntil } from '../support/waitUntil';

let crew: TestCrew;

beforeEach(async () => {
  crew = await createTestCrew();
});

afterAll(() => firestore.terminate());

function buildEvent(before: DocumentData | undefined, after: DocumentData | undefined): never {
  return {
    params: { crewId: crew.crewId, uid: crew.member.uid },
    data: { before: { data: () => before }, after: { data: () => after } },
  } as never;
}

function buildArrival(fields: DocumentData = {}): DocumentData {
  const target = crew.organizer.uid;
  return { arrivalId: 'first', target, meetingPointSetAt: null, at: Timestamp.now(), ...fields };
}

function buildMeetingPoint(): DocumentData {
  return { setBy: crew.organizer.uid, setAt: Timestamp.now() };
}

async function readNotifications(ignoredTypes = ['joined']): Promise<DocumentData[]> {
  const notifications = await readSubcollection(crew.crewId, 'notifications');
  return notifications
    .filter(({ type }) => !ignoredTypes.includes(type))
    .map(({ type, uid }) => ({ type, uid }));
}

describe('in the Functions emulator', () => {
  it('notifies of a new meeting point and of an arrival there', async () => {
    const meetingPoint = buildMeetingPoint();
    await firestore.doc(`crews/${crew.crewId}/meetingPoints/current`).set(meetingPoint);
    await firestore
      .doc(`crews/${crew.crewId}/arrivals/${crew.member.uid}`)
      .set(buildArrival({ target: 'meeting', meetingPointSetAt: meetingPoint.setAt }));

    await waitUntil(async () => {
      expect(await readNotifications()).toEqual([
        { type: 'arrived-at-meeting-point', uid: crew.member.uid },
        { type: 'meeting-point-set', uid: crew.organizer.uid },
      ]);
    });
  });
});

describe('notifyArrival', () => {
  it('notifies once for a retry with the same arrivalId', async () => {
    const arrival = buildArrival();
    await notifyArrival.run(buildEvent(undefined, arrival));
    await notifyArrival.run(buildEvent(arrival, buildArrival()));
    expect(await readNotifications()).toEqual([{ type: 'found-friend', uid: crew.member.uid }]);
  });

  it('notifies again for a new arrivalId', async () => {
    const arrival = buildArrival();
    await notifyArrival.run(buildEvent(undefined, arrival));
    await notifyArrival.run(buildEvent(arrival, buildArrival({ arrivalId: 'second' })));
    expect(await readNotifications()).toHaveLength(2);
  });

  it('ignores an arrival at a meeting point that has moved', async () => {
    await firestore.doc(`crews/${crew.crewId}/meetingPoints/current`).set(buildMeetingPoint());
    const arrival = buildArrival({ target: 'meeting', meetingPointSetAt: Timestamp.fromMillis(1) });
    await notifyArrival.run(buildEvent(undefined, arrival));
    expect(await readNotifications(['joined', 'meeting-point-set'])).toEqual([]);
  });

  it('ignores a deleted arrival', async () => {
    await notifyArrival.run(buildEvent(buildArrival(), undefined));
    expect(await readNotifications()).toEqual([]);
  });

  it('recreates nothing when it runs after a leave', async () => {
    const event = buildEvent(undefined, buildArrival());
    await leaveCrewAs(crew.member, crew.crewId);
    await notifyArrival.run(event);
    expect(await findDatabaseTraces(crew.member.uid)).toEqual([]);
  });

  it('ignores an arrival from an earlier membership', async () => {
    const event = buildEvent(undefined, buildArrival());
    await leaveCrewAs(crew.member, crew.crewId);
    await joinCrewAs(crew.member.uid, crew.token);
    await notifyArrival.run(event);
    expect(await readNotifications()).toEqual([]);
  });
});

describe('notifyMeetingPointChange', () => {
  it('notifies once for an event that is delivered twice', async () => {
    const event = buildEvent(undefined, buildMeetingPoint());
    await notifyMeetingPointChange.run(event);
    await notifyMeetingPointChange.run(event);
    expect(await readNotifications()).toHaveLength(1);
  });

  it('names the organizer when the meeting point is cleared', async () => {
    await notifyMeetingPointChange.run(buildEvent(buildMeetingPoint(), undefined));
    expect(await readNotifications()).toEqual([
      { type: 'meeting-point-cleared', uid: crew.organizer.uid },
    ]);
  });

  it('ignores a change that only clears setBy', async () => {
    const meetingPoint = buildMeetingPoint();
    await notifyMeetingPointChange.run(buildEvent(meetingPoint, { ...meetingPoint, setBy: null }));
    expect(await readNotifications()).toEqual([]);
  });

  it('recreates nothing when it runs after the crew is deleted', async () => {
    const meetingPoint = buildMeetingPoint();
    await callAs(crew.organizer.uid, 'deleteCrew', { crewId: crew.crewId });
    await notifyMeetingPointChange.run(buildEvent(undefined, meetingPoint));
    await notifyMeetingPointChange.run(buildEvent(meetingPoint, undefined));
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });
});
