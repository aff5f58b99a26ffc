import {
  createCrewScenario,
  expectSeenAt,
  getSeenMember,
  getSeenPosition,
  getState,
  ORIGIN,
} from '@/tests/support/crewScenario';

describe('location permission', () => {
  test('a member without it has no position', async () => {
    const { alex, sam } = await createCrewScenario({});
    expect(getSeenMember(alex, sam)).toMatchObject({ displayName: 'Sam', sharingState: 'none' });
    expect(getSeenPosition(alex, sam)).toBeUndefined();
  });

  test('granting it starts sharing', async () => {
    const { clock, alex, sam } = await createCrewScenario({});
    await sam.services.permissions.requestLocationPermission();
    await clock.advance(0);
    expectSeenAt(alex, sam, ORIGIN);
  });

  test('revoking it while running stops collection', async () => {
    const { clock, sam } = await createCrewScenario();
    sam.location.setState({ foreground: 'blocked', background: 'blocked' });
    await clock.advance(5000);
    expect(sam.location.getWatcherCount()).toBe(0);
    expect(getState(sam, 'device').ownFix).toBeNull();
  });

  test.each([
    { state: { foreground: 'blocked' }, expectedPage: 'app' },
    { state: { foreground: 'granted', isPrecise: false }, expectedPage: 'app' },
    {
      state: { foreground: 'granted', areServicesEnabled: false },
      expectedPage: 'location-services',
    },
  ])(
    'requesting it in $state opens the $expectedPage settings',
    async ({ state, expectedPage }) => {
      const { sam } = await createCrewScenario(state);
      await sam.services.permissions.requestLocationPermission();
      expect(sam.systemSettings.openedPages).toEqual([expectedPage]);
    },
  );

  test('granting the background permission starts the task', async () => {
    const { clock, sam } = await createCrewScenario({ foreground: 'granted' });
    await sam.services.permissions.requestBackgroundPermission();
    await clock.advance(0);
    expect(sam.location.getState().isBackgroundTaskRegistered).toBe(true);
  });
});
