import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { AppError } from '@/lib/appError';
import {
  createCrewScenario,
  expectSeenAt,
  getSeenPosition,
  getState,
  joinCrew,
  ORIGIN,
  recordRequests,
  relaunch,
  setForeground,
  startPhone,
  walk,
} from '@/tests/support/crewScenario';

describe('crew sync', () => {
  test('a paused phone notices a silent outage by probing', async () => {
    const { clock, sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await clock.advance(0);
    sam.link.setMode('hanging');
    await clock.advance(41_000);
    expect(getState(sam, 'connection').isOffline).toBe(true);
  });

  test('positions come in within seconds of a silent outage ending', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.link.setMode('hanging');
    await walk(alex, 60, 12);
    sam.link.setMode('online');
    await clock.advance(12_000);
    expectSeenAt(sam, alex, alex.location.getState().position);
  });

  test('returning to the foreground catches up', async () => {
    const { alex, sam } = await createCrewScenario();
    await setForeground(sam, false);
    await walk(alex, 3, 12);
    await setForeground(sam, true);
    expectSeenAt(sam, alex, alex.location.getState().position);
  });

  test('a phone without a crew comes back online by itself', async () => {
    const server = createFakeServer();
    const phone = await startPhone(server);
    phone.link.setMode('failing');
    await server.clock.advance(31_000);
    expect(getState(phone, 'connection').isOffline).toBe(true);
    phone.link.setMode('online');
    await server.clock.advance(2000);
    expect(getState(phone, 'connection').isOffline).toBe(false);
  });

  test('sharing restarts on foreground when the radio came back without an event', async () => {
    const { alex, sam } = await createCrewScenario({ foreground: 'granted' });
    sam.setOnline(false);
    await setForeground(sam, false);
    sam.link.setMode('online');
    await setForeground(sam, true);
    await walk(sam, 2, 50);
    expectSeenAt(alex, sam, sam.location.getState().position);
  });

  test('a server fault in one kind of write does not restart the listeners', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    const { crewWriter, crewListeners } = sam.backend.adapters;
    jest.spyOn(crewWriter, 'writeArrival').mockRejectedValue(new AppError('unknown'));
    const disconnectSpy = jest.spyOn(crewListeners, 'disconnect');
    sam.services.arrivals.recordArrival(alex.account.uid);
    await clock.advance(60_000);
    expect(disconnectSpy).not.toHaveBeenCalled();
  });

  test('an undelivered position stops counting as offline once collection stops', async () => {
    const { clock, sam } = await createCrewScenario({ foreground: 'granted' });
    sam.link.setMode('failing');
    await walk(sam, 1, 50);
    sam.location.setState({ areServicesEnabled: false });
    await clock.advance(5000);
    sam.link.setMode('online');
    await clock.advance(5000);
    expect(getState(sam, 'connection').isOffline).toBe(false);
  });

  test('a phone whose writes succeed sends no probes', async () => {
    const { sam } = await createCrewScenario();
    const getProbes = recordRequests(sam, 'getMembershipStatus');
    await walk(sam, 120, 1);
    expect(getProbes()).toEqual([]);
  });

  test('a payload that fails to decrypt is reported and hides nobody else', async () => {
    const { server, clock, alex, sam } = await createCrewScenario();
    const kofi = await startPhone(server);
    await joinCrew(kofi, alex, 'Kofi');
    const author = { crewId: getState(kofi, 'profile').activeCrewId, uid: kofi.account.uid };
    await kofi.backend.adapters.crewWriter.writeLocation(author, new Uint8Array(61).fill(1));
    await relaunch(alex);
    await clock.advance(0);
    expect(getSeenPosition(alex, kofi)).toBeUndefined();
    expectSeenAt(alex, sam, ORIGIN);
    expect(alex.crashReporter.reports[0].operation).toBe('decrypt-payload');
  });
});
