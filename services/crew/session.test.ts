import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import {
  createCrewScenario,
  expectSeenAt,
  getSeenMember,
  getState,
  hasCrewKey,
  ORIGIN,
  relaunch,
  startPhone,
  walk,
} from '@/tests/support/crewScenario';

describe('launch', () => {
  test('field case 20: while sign-in hangs, the cached crew opens at once', async () => {
    const { alex, sam } = await createCrewScenario();
    await alex.services.meetingPoint.setMeetingPoint({ ...ORIGIN, label: 'Sound desk' });
    sam.link.setMode('hanging');
    await relaunch(sam);
    expect(getState(sam, 'session').status).toBe('in-crew');
    expect(getState(sam, 'crew').meetingPoint.label).toBe('Sound desk');
    expectSeenAt(sam, alex, ORIGIN);
  });

  test('field case 20: after sign-in has hung, the same account syncs again', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    const { uid } = getState(sam, 'profile');
    sam.link.setMode('hanging');
    await relaunch(sam);
    await walk(alex, 30, 12);
    sam.link.setMode('online');
    await clock.advance(12_000);
    expect(getState(sam, 'connection')).toMatchObject({ signedInUid: uid, isOffline: false });
    expectSeenAt(sam, alex, alex.location.getState().position);
  });

  test('field case 25: a cold start runs exactly one watcher', async () => {
    const { sam } = await createCrewScenario();
    await relaunch(sam);
    await sam.services.start();
    expect(sam.location.getWatcherCount()).toBe(1);
  });

  test('a new account asks to rejoin and keeps the key', async () => {
    const { clock, sam } = await createCrewScenario();
    sam.account.uid = null;
    await relaunch(sam);
    await clock.advance(60_000);
    expect(getState(sam, 'session').status).toBe('rejoin-required');
    expect(hasCrewKey(sam)).toBe(true);
  });

  test('stopping ends every timer', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    alex.services.stop();
    sam.services.stop();
    await clock.advance(0);
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('storage failures', () => {
  test.each(['storage', 'secureStorage'])('nothing runs while %s is unreadable', async (name) => {
    const { sam } = await createCrewScenario();
    sam[name].failReads();
    await relaunch(sam);
    expect(getState(sam, 'session').status).toBe('storage-error');
    expect(sam.location.getWatcherCount()).toBe(0);
  });

  test('a retry opens the crew once the keychain is readable', async () => {
    const { sam } = await createCrewScenario();
    sam.secureStorage.failReads();
    await relaunch(sam);
    sam.secureStorage.failReads(0);
    await sam.services.start();
    expect(getState(sam, 'crew').name).toBe('Main Stage');
  });

  test('a corrupt cache is rebuilt from the server', async () => {
    const { alex, sam } = await createCrewScenario();
    await sam.storage.write('crewCache', 'not an envelope');
    await relaunch(sam);
    expect(getSeenMember(sam, alex).displayName).toBe('Alex');
  });

  test('a corrupt profile keeps the crew, paused', async () => {
    const { sam } = await createCrewScenario();
    await sam.storage.write('profile', '{"version":1,"da');
    await relaunch(sam);
    expect(getState(sam, 'crew').name).toBe('Main Stage');
    expect(getState(sam, 'profile').sharingPaused).toBe(true);
  });

  test('a save that failed is repeated', async () => {
    const { clock, sam } = await createCrewScenario({});
    sam.storage.failWrites(1);
    sam.services.account.setAppearance('dark');
    await clock.advance(6000);
    await relaunch(sam);
    expect(getState(sam, 'profile').appearance).toBe('dark');
  });
});

describe('privacy', () => {
  test('ordinary storage holds no name or coordinate', async () => {
    const { clock, sam } = await createCrewScenario();
    await sam.services.spots.addSpot({ ...ORIGIN, label: 'Our tent' });
    await clock.advance(6000);
    expect(JSON.stringify(sam.storage.getEntries())).not.toMatch(
      /Main Stage|Alex|Our tent|37\.769/,
    );
  });

  test('a crash report holds no part of the error message', async () => {
    const phone = await startPhone(createFakeServer());
    phone.services.reportError('render', new Error('Sam is\n at 37.7694, -122.458'));
    expect(phone.crashReporter.reports).toHaveLength(1);
    expect(JSON.stringify(phone.crashReporter.reports)).not.toMatch(/Sam|37\.7694/);
  });
});
