import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import type { FakePhone } from '@/dev/fakes/createFakePhone';
import fixtures from '@/dev/fixtures/radar';
import { getState } from '@/tests/support/crewScenario';
import { createRadarScenario, getRadar, getUid } from '@/tests/support/radarScenario';
import { advanceTime, renderApp, renderFixture, testFixtures } from '@/tests/support/renderFixture';

function renderNamedFixture(name: string): Promise<FakePhone> {
  return renderFixture(fixtures.find((fixture) => fixture.name === `radar-${name}`)!);
}

async function pressButton(phone: FakePhone, name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(phone);
}

describe('states', () => {
  testFixtures(fixtures);

  test('a measurement with a direction has an arrow and is announced', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderNamedFixture('precision-measuring');
    expect(screen.getByRole('img', { name: 'Sam, 2.4 metres, ahead to your left' })).toBeVisible();
    expect(screen.getByTestId('precision-arrow', { includeHiddenElements: true })).toBeTruthy();
    expect(announce).toHaveBeenCalledWith('Sam, 2 metres, ahead to your left');
  });

  test.each(['found', 'precision-distance-only'])('%s has no arrow', async (name) => {
    await renderNamedFixture(name);
    expect(screen.queryByTestId('precision-arrow', { includeHiddenElements: true })).toBeNull();
  });

  test('"Found them" is absent while there is nobody to name', async () => {
    await renderNamedFixture('nobody-nearby');
    expect(screen.queryByRole('button', { name: 'Found them' })).toBeNull();
  });

  test('with Bluetooth off, the button opens settings', async () => {
    const phone = await renderNamedFixture('bluetooth-off');
    await pressButton(phone, 'Open settings');
    expect(phone.systemSettings.openedPages).toEqual(['bluetooth']);
  });
});

describe('with two phones', () => {
  /** Renders Alex's app at `getUrl(sam's uid)` for 3 s. */
  async function renderRadar(
    getUrl: (samUid: string) => string = () => '/radar',
    settings?: Parameters<typeof createRadarScenario>[0],
  ) {
    const scenario = await createRadarScenario(settings);
    await renderApp(scenario.alex, getUrl(getUid(scenario.sam)));
    await advanceTime(scenario.alex, 3000);
    return scenario;
  }

  test('allowing Bluetooth lists the friend', async () => {
    const { alex } = await renderRadar(undefined, {
      alex: { bluetoothPermission: 'undetermined' },
    });
    await pressButton(alex, 'Allow Bluetooth');
    await advanceTime(alex, 3000);
    expect(screen.getByRole('button', { name: 'Sam, very close' })).toBeVisible();
  });

  test('resuming lists the friend', async () => {
    const { alex } = await renderRadar();
    await act(() => alex.services.sharing.pauseSharing());
    await pressButton(alex, 'Resume sharing');
    await advanceTime(alex, 3000);
    expect(screen.getByRole('button', { name: 'Sam, very close' })).toBeVisible();
  });

  test('pressing a row shows metres', async () => {
    const { alex } = await renderRadar();
    await pressButton(alex, 'Sam, very close');
    await advanceTime(alex, 1000);
    expect(screen.getByText(/^[45]\.\d m$/)).toBeVisible();
  });

  test('the Direct target is highlighted', async () => {
    await renderRadar((samUid) => `/radar?uid=${samUid}`);
    expect(screen.getByRole('button', { name: 'Sam, very close, finding' })).toBeVisible();
  });

  test('an unknown uid is ignored', async () => {
    const { alex } = await renderRadar(() => '/radar?uid=unknown');
    expect(getRadar(alex)).toMatchObject({ isRadarOpen: true, targetUid: null });
  });

  test('"Found them" records the arrival, stops the scan and returns to the map', async () => {
    const { alex, sam } = await renderRadar();
    await pressButton(alex, 'Found them');
    expect(getState(sam, 'crew').arrivals[getUid(alex)]).toMatchObject({ target: getUid(sam) });
    expect(alex.radios.activity.isScanning).toBe(false);
    expect(screen).toHavePathname('/map');
  });

  test('the chosen friend is still the target after lighting up the screen', async () => {
    const { alex, sam } = await renderRadar();
    await pressButton(alex, 'Sam, very close');
    await pressButton(alex, 'Light up my screen');
    expect(screen).toHavePathname('/light');
    act(() => router.back());
    expect(getRadar(alex).targetUid).toBe(getUid(sam));
  });

  test('the screen stays awake', async () => {
    const { alex } = await renderRadar();
    expect(alex.display.isKeptAwake()).toBe(true);
  });

  test('the seeker banner opens Radar with the seeker as the target', async () => {
    const { alex, sam } = await renderRadar(() => '/settings');
    sam.services.radar.openRadar(getUid(alex));
    await advanceTime(alex, 2000);
    await pressButton(alex, 'Open Radar');
    await advanceTime(alex, 1000);
    expect(screen.getByText('Sam · precision finding')).toBeVisible();
    expect(screen.queryByText('Sam is looking for you')).toBeNull();
  });
});
