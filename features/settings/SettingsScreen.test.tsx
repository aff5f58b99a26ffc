import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { createFakePhone } from '@/dev/fakes/createFakePhone';
import fixtures from '@/dev/fixtures/settings';
import {
  createCrewScenario,
  getSeenMember,
  getState,
  startPhone,
} from '@/tests/support/crewScenario';
import { pressDialogButton } from '@/tests/support/pressDialogButton';
import { pressButton, renderApp, testFixtures } from '@/tests/support/renderFixture';

testFixtures(fixtures);

async function openSettingsWithoutCrew(location) {
  const phone = await startPhone(createFakeServer(), location);
  await renderApp(phone, '/');
  await pressButton(phone, 'Settings');
  return phone;
}

async function openSettingsAsSam() {
  const scenario = await createCrewScenario();
  await renderApp(scenario.sam, '/settings');
  return scenario;
}

async function submitDisplayName(phone, displayName) {
  await pressButton(phone, /Change your name/);
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  await pressDialogButton(phone, 'Save name');
}

async function confirmAccountDeletion(phone) {
  await pressButton(phone, /^Delete account and data/);
  await pressDialogButton(phone, 'Delete everything');
}

describe('permissions', () => {
  test('Allow location shows the system prompt and then the new state', async () => {
    const phone = await openSettingsWithoutCrew();

    await pressButton(phone, /^Allow location/);

    expect(screen.getByText('Allowed while the app is open')).toBeOnTheScreen();
  });

  test('a blocked location permission opens system settings', async () => {
    const phone = await openSettingsWithoutCrew({ foreground: 'blocked' });

    await pressButton(phone, 'Open settings: Location');

    expect(phone.systemSettings.openedPages).toEqual(['app']);
  });

  test('Allow notifications grants the permission', async () => {
    const phone = await openSettingsWithoutCrew();

    await pressButton(phone, /^Allow notifications/);

    expect(screen.getByText('On. A paused or closed app gets none.')).toBeOnTheScreen();
  });

  test('Allow Bluetooth grants the permission', async () => {
    const phone = await openSettingsWithoutCrew();

    await pressButton(phone, /^Allow Bluetooth/);

    expect(getState(phone, 'radar').bluetoothPermission).toBe('granted');
  });

  test('background sharing can be turned on from its guidance', async () => {
    const phone = await openSettingsWithoutCrew({ foreground: 'granted' });

    await pressButton(phone, /^Background sharing/);
    await pressButton(phone, 'Turn on background sharing');

    expect(screen.getByText('Background sharing is on')).toBeOnTheScreen();
  });

  test('the Android guidance opens the battery settings', async () => {
    const phone = createFakePhone({ appInfo: { platform: 'android' } });
    await phone.services.start();
    await renderApp(phone, '/settings/background');

    await pressButton(phone, 'Open battery settings');

    expect(phone.systemSettings.openedPages).toEqual(['battery']);
  });
});

describe('display name', () => {
  test('the crew sees the normalized name', async () => {
    const { alex, sam } = await openSettingsAsSam();

    await submitDisplayName(sam, '  Sam   K ');

    expect(getSeenMember(alex, sam).displayName).toBe('Sam K');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(25), 'Use 24 characters or fewer.'],
  ])('the name "%s" is refused with its reason', async (displayName, expectedError) => {
    const { sam } = await openSettingsAsSam();

    await submitDisplayName(sam, displayName);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('the typed name is restored when the sheet is reopened', async () => {
    const { sam } = await openSettingsAsSam();
    await pressButton(sam, /Change your name/);
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Sammy');
    await pressDialogButton(sam, 'Close');

    await pressButton(sam, /Change your name/);

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sammy');
  });

  test('a failed save shows the error and keeps the typed name', async () => {
    const { sam } = await openSettingsAsSam();
    sam.link.setMode('failing');

    await submitDisplayName(sam, 'Sammy');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sammy');
  });
});

test('choosing an appearance saves it', async () => {
  const phone = await openSettingsWithoutCrew();

  await pressButton(phone, /^Appearance/);
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(getState(phone, 'profile').appearance).toBe('dark');
});

describe('Delete account and data', () => {
  test('in a crew, it ends the membership and shows Home', async () => {
    const { alex, sam } = await openSettingsAsSam();
    const deletedUid = sam.account.uid;

    await confirmAccountDeletion(sam);

    expect(screen).toHavePathname('/');
    expect(getState(alex, 'crew').members).not.toHaveProperty([deletedUid]);
  });

  test('without a crew, it shows Home with a new guest account', async () => {
    const phone = await openSettingsWithoutCrew();
    const deletedUid = phone.account.uid;

    await confirmAccountDeletion(phone);

    expect(screen).toHavePathname('/');
    expect(phone.account.uid).not.toBe(deletedUid);
  });

  test('a failed request shows the error and keeps the crew', async () => {
    const { sam } = await openSettingsAsSam();
    sam.link.setMode('failing');

    await confirmAccountDeletion(sam);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getState(sam, 'session').status).toBe('in-crew');
  });

  test('a failed local wipe is reported on Home', async () => {
    const { sam } = await openSettingsAsSam();
    sam.storage.failWrites();

    await confirmAccountDeletion(sam);

    expect(screen.getByText(/some data is still on this phone/)).toBeOnTheScreen();
  });
});
