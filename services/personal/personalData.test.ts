import {
  createCrew,
  createCrewScenario,
  getPointEast,
  getState,
  hasCrewKey,
  ORIGIN,
  relaunch,
  waitForErrorCode,
  setForeground,
} from '@/tests/support/crewScenario';

const TENT = { ...ORIGIN, label: 'Our tent' };

function getSpotLabels(phone) {
  return getState(phone, 'personal').spots.map((spot) => spot.label);
}

async function createSpotScenario() {
  const scenario = await createCrewScenario();
  await scenario.sam.services.spots.addSpot(TENT);
  return { ...scenario, spotId: getState(scenario.sam, 'personal').spots[0].id };
}

describe('saved spots', () => {
  test('survive leaving the crew and a restart', async () => {
    const { sam } = await createSpotScenario();
    await sam.services.membership.leaveCrew();
    await relaunch(sam);
    expect(getSpotLabels(sam)).toEqual(['Our tent']);
  });

  test('can be renamed', async () => {
    const { sam, spotId } = await createSpotScenario();
    await sam.services.spots.renameSpot(spotId, 'Blue tent');
    expect(getSpotLabels(sam)).toEqual(['Blue tent']);
  });

  test('can be deleted', async () => {
    const { sam, spotId } = await createSpotScenario();
    await sam.services.spots.deleteSpot(spotId);
    expect(getSpotLabels(sam)).toEqual([]);
  });

  test('the eleventh is refused', async () => {
    const { sam } = await createSpotScenario();
    for (let count = 1; count < 10; count++) await sam.services.spots.addSpot(TENT);
    await expect(sam.services.spots.addSpot(TENT)).rejects.toMatchObject({
      code: 'spot-limit-reached',
    });
  });

  test('one that was not saved is not shown', async () => {
    const { sam } = await createSpotScenario();
    sam.storage.failWrites();
    await expect(sam.services.spots.addSpot(TENT)).rejects.toMatchObject({
      code: 'storage-failure',
    });
    expect(getSpotLabels(sam)).toEqual(['Our tent']);
  });

  test('those that were unreadable at launch return with the next foreground', async () => {
    const { sam } = await createSpotScenario();
    sam.secureStorage.failReads(1);
    await relaunch(sam);
    await setForeground(sam, false);
    await setForeground(sam, true);
    expect(getSpotLabels(sam)).toEqual(['Our tent']);
  });

  test('those that were unreadable at launch are not overwritten', async () => {
    const { sam } = await createSpotScenario();
    sam.secureStorage.failReads(1);
    await relaunch(sam);
    await sam.services.spots.addSpot({ ...ORIGIN, label: 'Car' });
    expect(getSpotLabels(sam)).toEqual(['Our tent', 'Car']);
  });
});

describe('search', () => {
  test('sorts by match, then by distance', async () => {
    const { sam } = await createCrewScenario();
    jest.spyOn(sam.backend.adapters.placeSearch, 'searchPlaces').mockResolvedValue([
      { name: 'Far', matchRank: 0, ...getPointEast(9000) },
      { name: 'Near', matchRank: 0, ...getPointEast(500) },
      { name: 'Weak match', matchRank: 1, ...ORIGIN },
    ]);
    const places = await sam.services.search.searchPlaces('arena');
    expect(places.map((place) => place.name)).toEqual(['Near', 'Far', 'Weak match']);
  });

  test('a repeated query moves to the top of the history', async () => {
    const { sam } = await createCrewScenario();
    for (const text of ['kezar', 'arena', ' Kezar '])
      await sam.services.search.addHistoryEntry(text);
    expect(getState(sam, 'personal').searchHistory.map((entry) => entry.text)).toEqual([
      'Kezar',
      'arena',
    ]);
  });
});

describe('deleting the account', () => {
  test('leaves only a new profile on the phone', async () => {
    const { clock, sam } = await createSpotScenario();
    await sam.services.sharing.pauseSharing();
    await sam.services.account.deleteAccount();
    await clock.advance(10_000);
    expect(sam.secureStorage.getEntries()).toEqual({});
    expect(Object.keys(sam.storage.getEntries())).toEqual(['profile']);
    expect(getState(sam, 'profile')).toMatchObject({ activeCrewId: null, crewEndReason: null });
  });

  test('clears the map cache', async () => {
    const { sam } = await createSpotScenario();
    const clearSpy = jest.spyOn(sam.mapTileCache, 'clear');
    await sam.services.account.deleteAccount();
    expect(clearSpy).toHaveBeenCalledTimes(1);
  });

  test('continues as a new guest', async () => {
    const { server, clock, sam } = await createSpotScenario();
    const previousUid = sam.account.uid;
    await sam.services.account.deleteAccount();
    await clock.advance(0);
    expect(server.database.accountUids.has(previousUid)).toBe(false);
    expect(server.database.accountUids.has(getState(sam, 'profile').uid)).toBe(true);
  });

  test('loses nothing when the request fails', async () => {
    const { sam } = await createSpotScenario();
    sam.link.setMode('failing');
    await expect(sam.services.account.deleteAccount()).rejects.toMatchObject({
      code: 'no-connection',
    });
    expect(hasCrewKey(sam)).toBe(true);
    expect(getSpotLabels(sam)).toEqual(['Our tent']);
  });

  test('is announced as a deletion, not a removal, after its reply was lost', async () => {
    const { clock, sam } = await createSpotScenario();
    sam.link.setMode('reply-lost');
    await waitForErrorCode(clock, sam.services.account.deleteAccount());
    sam.link.setMode('online');
    await clock.advance(15_000);
    expect(getState(sam, 'profile')).toMatchObject({ activeCrewId: null, crewEndReason: null });
    expect(getState(sam, 'inbox').toasts).toMatchObject([
      { text: expect.stringContaining('Your account was deleted') },
    ]);
  });

  test('does not hide a removal 11 minutes after its request failed', async () => {
    const { clock, alex, sam } = await createSpotScenario();
    sam.link.setMode('failing');
    await waitForErrorCode(clock, sam.services.account.deleteAccount());
    sam.link.setMode('online');
    await clock.advance(11 * 60_000);
    await alex.services.membership.removeMember(sam.account.uid);
    await clock.advance(15_000);
    expect(getState(sam, 'profile').crewEndReason).toBe('removed');
  });

  test('a crew can be created after its reply was lost', async () => {
    const { clock, sam } = await createSpotScenario();
    sam.link.setMode('reply-lost');
    await waitForErrorCode(clock, sam.services.account.deleteAccount());
    sam.link.setMode('online');
    await clock.advance(15_000);
    await createCrew(sam, 'Second Stage');
    expect(getState(sam, 'crew').name).toBe('Second Stage');
  });
});
