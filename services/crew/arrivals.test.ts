import { MEETING_TARGET, MINUTE_MS } from '@/packages/shared';
import { createCrewScenario, getState, ORIGIN, relaunch } from '@/tests/support/crewScenario';

async function createMeetingScenario() {
  const scenario = await createCrewScenario();
  await scenario.alex.services.meetingPoint.setMeetingPoint({ ...ORIGIN, label: 'Sound desk' });
  await scenario.clock.advance(1000);
  return scenario;
}

function getToastTexts(phone) {
  return getState(phone, 'inbox').toasts.map((toast) => toast.text);
}

function getSeenArrival(viewer, friend) {
  return getState(viewer, 'crew').arrivals[friend.account.uid];
}

describe('meeting point', () => {
  test('clearing it reaches the crew', async () => {
    const { clock, alex, sam } = await createMeetingScenario();
    await alex.services.meetingPoint.clearMeetingPoint();
    await clock.advance(0);
    expect(getState(sam, 'crew').meetingPoint).toBeNull();
  });

  test('a failed change keeps the current one', async () => {
    const { alex } = await createMeetingScenario();
    alex.link.setMode('failing');
    await expect(alex.services.meetingPoint.clearMeetingPoint()).rejects.toMatchObject({
      code: 'no-connection',
    });
    expect(getState(alex, 'crew').meetingPoint.label).toBe('Sound desk');
  });
});

describe('arrivals', () => {
  test('one at the meeting point names that meeting point', async () => {
    const { clock, alex, sam } = await createMeetingScenario();
    sam.services.arrivals.recordArrival(MEETING_TARGET);
    await clock.advance(0);
    expect(getSeenArrival(alex, sam).meetingPointSetAtMs).toBe(
      getState(alex, 'crew').meetingPoint.setAtMs,
    );
  });

  test('an offline one survives a restart and is sent on reconnect', async () => {
    const { clock, alex, sam } = await createMeetingScenario();
    sam.setOnline(false);
    sam.services.arrivals.recordArrival(alex.account.uid);
    await relaunch(sam);
    await clock.advance(9 * MINUTE_MS);
    sam.setOnline(true);
    await clock.advance(0);
    expect(getSeenArrival(alex, sam).target).toBe(alex.account.uid);
  });

  test('one that is over 10 min old is dropped', async () => {
    const { clock, alex, sam } = await createMeetingScenario();
    sam.setOnline(false);
    sam.services.arrivals.recordArrival(MEETING_TARGET);
    await clock.advance(10 * MINUTE_MS + 5000);
    sam.setOnline(true);
    await clock.advance(0);
    expect(getSeenArrival(alex, sam)).toBeUndefined();
    expect(getState(sam, 'crew').pendingArrival).toBeNull();
  });

  test('a retry after a lost reply notifies once', async () => {
    const { clock, alex, sam } = await createMeetingScenario();
    sam.link.setMode('reply-lost');
    sam.services.arrivals.recordArrival(MEETING_TARGET);
    await clock.advance(30_000);
    expect(getToastTexts(alex)).toEqual(['Sam joined the crew', 'Sam is at the meeting point']);
  });
});

describe('notifications', () => {
  test('are shown to the crew and never to their author', async () => {
    const { alex, sam } = await createMeetingScenario();
    expect(getToastTexts(alex)).toEqual(['Sam joined the crew']);
    expect(getToastTexts(sam)).toEqual(['Alex set the meeting point']);
  });

  test('are not shown again after a restart', async () => {
    const { sam } = await createMeetingScenario();
    await relaunch(sam);
    expect(getToastTexts(sam)).toEqual([]);
  });
});
