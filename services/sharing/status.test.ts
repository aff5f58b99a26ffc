import {
  createCrewScenario,
  getSeenPosition,
  getState,
  recordRequests,
  relaunch,
  setForeground,
} from '@/tests/support/crewScenario';

describe('status', () => {
  test('reaches the crew without waiting for the interval', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.status.setStatus('on-my-way');
    await clock.advance(0);
    expect(getSeenPosition(alex, sam).status).toBe('on-my-way');
  });

  test('can be cleared', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.status.setStatus('on-my-way');
    await clock.advance(0);
    sam.services.status.setStatus(null);
    await clock.advance(2000);
    expect(getSeenPosition(alex, sam).status).toBeNull();
  });

  test('survives a restart', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.status.setStatus('staying-here');
    await relaunch(sam);
    await setForeground(alex, false);
    await clock.advance(20_000);
    expect(getState(sam, 'crew').ownStatus.status).toBe('staying-here');
  });

  test('cannot be set while paused', async () => {
    const { sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    expect(() => sam.services.status.setStatus('on-my-way')).toThrow('sharing-paused');
  });

  test('"Come find me" gives an open app a banner and a haptic', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.status.setStatus('come-find-me');
    await clock.advance(0);
    expect(getState(alex, 'inbox').findRequestUid).toBe(sam.account.uid);
    expect(alex.haptics.playedKinds).toEqual(['warning']);
  });

  test('"Come find me" alerts the crew at most once a minute', async () => {
    const { clock, sam } = await createCrewScenario();
    const getRequests = recordRequests(sam, 'sendFindRequest');
    for (let index = 0; index < 7; index++) {
      sam.services.status.setStatus('come-find-me');
      await clock.advance(10_000);
    }
    expect(getRequests()).toHaveLength(2);
  });
});
