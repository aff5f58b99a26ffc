import { MINUTE_MS } from '@/packages/shared';
import { createCrew, getState, relaunch, setForeground } from '@/tests/support/crewScenario';
import { createRadarScenario, getRadar, getUid, moveEast } from '@/tests/support/radarScenario';

const ALL_RADIOS_OFF = { advertisedUuid: null, isScanning: false, openUwbSessionCount: 0 };

function listNearbyUids(phone): string[] {
  return getRadar(phone).nearbyMembers.map(({ uid }) => uid);
}

/** Alex has had Radar open for 3 s. */
async function createScanScenario(settings?: Parameters<typeof createRadarScenario>[0]) {
  const scenario = await createRadarScenario(settings);
  const closeRadar = scenario.alex.services.radar.openRadar(null);
  await scenario.clock.advance(3000);
  return { ...scenario, closeRadar };
}

describe('the list', () => {
  test('a friend at 5 m is very close without opening Radar', async () => {
    const { alex, sam } = await createScanScenario();
    expect(getRadar(alex).nearbyMembers).toEqual([{ uid: getUid(sam), band: 'very-close' }]);
  });

  test('a friend disappears once their app is in the background', async () => {
    const { alex, sam, clock } = await createScanScenario();
    await setForeground(sam, false);
    await clock.advance(8000);
    expect(listNearbyUids(alex)).toEqual([]);
  });

  test('both phones can start with no internet', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    for (const phone of [alex, sam]) {
      phone.setOnline(false);
      await relaunch(phone);
    }
    alex.services.radar.openRadar(null);
    await clock.advance(3000);
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });

  test('a phone of another crew is ignored', async () => {
    const { alex, sam, clock, startPhone } = await createScanScenario();
    const stranger = await startPhone(1);
    await createCrew(stranger, 'Other crew');
    await clock.advance(3000);
    expect(stranger.radios.activity.advertisedUuid).not.toBeNull();
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });

  test('all 49 friends of a crew of 50 are listed', async () => {
    const { alex, clock, addMember } = await createRadarScenario();
    const friends = [];
    for (let index = 0; index < 48; index++) {
      const friend = await addMember(`Friend ${index}`, 1 + index / 2);
      // In the background a phone does not sync each later join, which keeps the test fast.
      await setForeground(friend, false);
      friends.push(friend);
    }
    for (const friend of friends) await setForeground(friend, true);
    alex.services.radar.openRadar(null);
    await clock.advance(3000);
    expect(new Set(listNearbyUids(alex)).size).toBe(49);
  });

  test('a steady list is not written to the store again', async () => {
    const { alex, clock } = await createScanScenario();
    const { nearbyMembers } = getRadar(alex);
    await clock.advance(30_000);
    expect(getRadar(alex).nearbyMembers).toBe(nearbyMembers);
  });

  test('the search settles after 8 s', async () => {
    const { alex, clock } = await createScanScenario();
    expect(getRadar(alex).scanStatus).toBe('searching');
    await clock.advance(5000);
    expect(getRadar(alex).scanStatus).toBe('settled');
  });

  test("a haptic plays when the target's band improves, and not when it worsens", async () => {
    const { alex, sam, clock } = await createRadarScenario();
    alex.services.radar.openRadar(getUid(sam));
    await clock.advance(5000);
    const initialCount = alex.haptics.playedKinds.length;
    moveEast(sam, 28);
    await clock.advance(5000);
    expect(alex.haptics.playedKinds).toHaveLength(initialCount);
    moveEast(sam, 2);
    await clock.advance(5000);
    expect(alex.haptics.playedKinds).toHaveLength(initialCount + 1);
  });
});

describe('identifiers', () => {
  test('the identifier changes with the window, and the friend stays listed', async () => {
    const { alex, sam, clock } = await createScanScenario();
    const firstUuid = sam.radios.activity.advertisedUuid;
    const listLengths = new Set<number>();
    alex.services.stores.radar.subscribe((radar) => listLengths.add(radar.nearbyMembers.length));
    await clock.advance(11 * MINUTE_MS);
    expect(sam.radios.activity.advertisedUuid).not.toBe(firstUuid);
    expect([...listLengths]).toEqual([1]);
  });

  test.each([
    [9, 1],
    [-9, 1],
    [21, 0],
  ])('with %i minutes of uncorrected skew, %i friend is listed', async (skewMinutes, count) => {
    const { alex, sam, clock } = await createScanScenario();
    sam.setOnline(false);
    sam.clock.setSkewMs(skewMinutes * MINUTE_MS);
    await clock.advance(2 * MINUTE_MS);
    expect(listNearbyUids(alex)).toHaveLength(count);
  });

  describe('after a removal that the removed phone has not learned of', () => {
    async function createRemovalScenario() {
      const scenario = await createScanScenario();
      const bo = await scenario.addMember('Bo', 3);
      scenario.sam.setOnline(false);
      bo.setOnline(false);
      bo.services.radar.openRadar(null);
      await scenario.alex.services.membership.removeMember(getUid(bo));
      await scenario.clock.advance(10_000);
      return { ...scenario, bo };
    }

    test('the removed member is not listed', async () => {
      const { alex, bo } = await createRemovalScenario();
      expect(bo.radios.activity.advertisedUuid).not.toBeNull();
      expect(listNearbyUids(alex)).not.toContain(getUid(bo));
    });

    test("the removed member's key does not match an identifier with the new salt", async () => {
      const { alex, bo } = await createRemovalScenario();
      expect(getState(bo, 'radar').isRadarOpen).toBe(true);
      expect(listNearbyUids(bo)).not.toContain(getUid(alex));
    });

    test('an offline friend who still has the previous salt stays listed', async () => {
      const { alex, sam } = await createRemovalScenario();
      expect(listNearbyUids(alex)).toContain(getUid(sam));
    });
  });
});

describe('when the radios run', () => {
  test('closing Radar stops the scan and keeps the advertisement', async () => {
    const { alex, closeRadar } = await createScanScenario();
    closeRadar();
    expect(alex.radios.activity).toMatchObject({
      isScanning: false,
      advertisedUuid: expect.any(String),
    });
  });

  test.each([
    ['Pause', (phone) => phone.services.sharing.pauseSharing()],
    ['the background', (phone) => setForeground(phone, false)],
    ['Leave', (phone) => phone.services.membership.leaveCrew()],
    ['a process exit', (phone) => phone.services.stop()],
  ])('%s stops every radio', async (_, stopRadios) => {
    const { alex, sam, clock } = await createScanScenario();
    await alex.services.radar.chooseTarget(getUid(sam));
    await clock.advance(1000);
    expect(getRadar(alex).precision.status).toBe('measuring');
    await stopRadios(alex);
    expect(alex.radios.activity).toMatchObject(ALL_RADIOS_OFF);
  });

  test('a paused phone starts no radio after a restart', async () => {
    const { alex, clock } = await createRadarScenario();
    await alex.services.sharing.pauseSharing();
    await relaunch(alex);
    alex.services.radar.openRadar(null);
    await clock.advance(3000);
    expect(alex.radios.activity).toMatchObject(ALL_RADIOS_OFF);
  });

  test('Resume restarts an open Radar', async () => {
    const { alex, sam, clock } = await createScanScenario();
    await alex.services.sharing.pauseSharing();
    await alex.services.sharing.resumeSharing();
    await clock.advance(3000);
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });

  test('Radar starts when Bluetooth is turned on', async () => {
    const { alex, sam, clock } = await createScanScenario({ alex: { bluetoothPower: 'off' } });
    expect(alex.radios.activity).toMatchObject(ALL_RADIOS_OFF);
    alex.radios.configure({ bluetoothPower: 'on' });
    await clock.advance(3000);
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });

  test('a phone that cannot advertise says so and still finds friends', async () => {
    const { alex, sam } = await createScanScenario({ alex: { canAdvertise: false } });
    expect(getRadar(alex).hasAdvertisingFailed).toBe(true);
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });
});

describe('scan limits', () => {
  test('on Android, a sixth start within 30 s is deferred and then finds the friend', async () => {
    const { alex, sam, clock } = await createRadarScenario({ alex: { platform: 'android' } });
    for (let index = 0; index < 7; index++) alex.services.radar.openRadar(null)();
    alex.services.radar.openRadar(null);
    await clock.advance(30_000);
    expect(alex.radios.activity.scanStartCount).toBe(5);
    await clock.advance(3000);
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });

  test('a scan is restarted before it has run for 30 minutes', async () => {
    const { alex, clock } = await createScanScenario();
    await clock.advance(29 * MINUTE_MS);
    expect(alex.radios.activity.scanStartCount).toBe(2);
  });

  test('a failed scan is shown, then retried', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    jest
      .spyOn(alex.bluetooth, 'scan')
      .mockImplementationOnce((_, onError) => clock.setTimer(0, () => onError(new Error())));
    alex.services.radar.openRadar(null);
    await clock.advance(1000);
    expect(getRadar(alex).scanStatus).toBe('failed');
    await clock.advance(10_000);
    expect(getRadar(alex)).toMatchObject({
      scanStatus: 'searching',
      nearbyMembers: [{ uid: getUid(sam) }],
    });
  });
});

describe('the permission', () => {
  const UNDETERMINED = { alex: { bluetoothPermission: 'undetermined' } } as const;

  test('opening Radar shows no prompt', async () => {
    const { alex } = await createScanScenario(UNDETERMINED);
    expect(alex.radios.activity).toMatchObject({ ...ALL_RADIOS_OFF, promptCount: 0 });
  });

  test('granting it starts the radios', async () => {
    const { alex, sam, clock } = await createScanScenario(UNDETERMINED);
    await alex.services.radar.requestPermission();
    await clock.advance(3000);
    expect(listNearbyUids(alex)).toEqual([getUid(sam)]);
  });

  test('requesting a blocked permission opens settings', async () => {
    const { alex } = await createScanScenario({ alex: { bluetoothPermission: 'blocked' } });
    await alex.services.radar.requestPermission();
    expect(alex.systemSettings.openedPages).toHaveLength(1);
  });

  test('a change in settings is read on the return to the foreground', async () => {
    const { alex } = await createScanScenario({ alex: { bluetoothPermission: 'blocked' } });
    await setForeground(alex, false);
    alex.radios.configure({ bluetoothPermission: 'granted' });
    await setForeground(alex, true);
    expect(alex.radios.activity.isScanning).toBe(true);
  });

  test('a permission reset in the background shows no prompt on the return', async () => {
    const { alex } = await createScanScenario();
    await setForeground(alex, false);
    alex.radios.configure({ bluetoothPermission: 'undetermined' });
    await setForeground(alex, true);
    expect(alex.radios.activity).toMatchObject({ ...ALL_RADIOS_OFF, promptCount: 0 });
  });
});
