import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakePhone } from '@/dev/fakes/createFakePhone';
import fixtures from '@/dev/fixtures/map';
import { TENT_SPOT } from '@/dev/fixtures/mapSamples';
import { createCrewScenario, getPointEast, getState } from '@/tests/support/crewScenario';
import { advanceTime, renderFixture } from '@/tests/support/renderFixture';

import { MapScreen } from './MapScreen';

function renderNamedFixture(name: string): Promise<FakePhone> {
  return renderFixture(fixtures.find((fixture) => fixture.name === name)!);
}

/** Renders the organizer's Map, with the services of both phones running. */
async function renderLiveMap() {
  const scenario = await createCrewScenario();
  await renderFixture({ render: () => <MapScreen /> }, { phone: scenario.alex });
  return scenario;
}

async function pressControl(phone: FakePhone, name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime(phone);
}

function longPressMap(): void {
  fireEvent(screen.getByTestId('base-map'), 'longPress', getPointEast(300));
}

async function saveSpot(phone: FakePhone, label: string): Promise<void> {
  await pressControl(phone, /Save where I'm standing/);
  fireEvent.changeText(screen.getByLabelText('Name'), label);
  await pressControl(phone, 'Save spot');
}

describe('navigation', () => {
  test.each([
    ['map-crew', 'Crew: Main Stage, 6 people', '/crew'],
    ['map-crew', /^Kofi/, '/direct/member/kofi'],
    ['map-crew', /^Meeting point, Left/, '/direct/meeting-point'],
    ['map-crew', /Change the meeting point/, '/meeting-point'],
    ['map-alone', 'Invite friends', '/invite'],
    ['map-no-pin-organizer', /Set a meeting point/, '/meeting-point'],
    ['map-statuses', /^Saved spot, Tent/, `/direct/spot/${TENT_SPOT.id}`],
  ])('in %s, %s opens %s', async (fixtureName, controlName, expectedPath) => {
    const phone = await renderNamedFixture(fixtureName);

    await pressControl(phone, controlName);

    expect(screen).toHavePathname(expectedPath);
  });

  test('a large crew lists everyone on request', async () => {
    const phone = await renderNamedFixture('map-full-crew');
    const rowCountBefore = screen.getAllByTestId(/^member-row-/).length;

    await pressControl(phone, 'Show all 49 friends');

    expect(screen.getAllByTestId(/^member-row-/).length).toBeGreaterThan(rowCountBefore);
  });
});

describe('sharing', () => {
  test('pauses from the chip', async () => {
    const { alex } = await renderLiveMap();

    await pressControl(alex, 'Sharing');
    await pressControl(alex, 'Pause sharing');

    expect(screen.getByRole('button', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('resumes from the chip', async () => {
    const phone = await renderNamedFixture('map-paused');

    await pressControl(phone, 'Paused');
    await pressControl(phone, 'Resume sharing');

    expect(getState(phone, 'profile').sharingPaused).toBe(false);
  });

  test('the chip shows the end of a chosen timer', async () => {
    const { alex } = await renderLiveMap();

    await pressControl(alex, 'Sharing');
    await pressControl(alex, 'Until 6 am', 'radio');

    expect(screen.getByRole('button', { name: /^Sharing until 0?6:00/ })).toBeOnTheScreen();
  });

  test.each([
    ['map-blocked', 'Open settings', 'app'],
    ['map-services-off', 'Turn on location', 'location-services'],
  ])('in %s, "%s" opens the %s settings', async (fixtureName, buttonName, expectedPage) => {
    const phone = await renderNamedFixture(fixtureName);

    await pressControl(phone, buttonName);

    expect(phone.systemSettings.openedPages).toEqual([expectedPage]);
  });

  test('field case 27: the chip says "Approximate" and leads to settings', async () => {
    const phone = await renderNamedFixture('map-approximate');

    await pressControl(phone, 'Approximate');
    await pressControl(phone, 'Turn on precise location');

    expect(phone.systemSettings.openedPages).toEqual(['app']);
  });

  test('allowing location turns the chip to "Sharing"', async () => {
    const phone = await renderNamedFixture('map-not-asked');

    await pressControl(phone, 'Allow location');

    expect(screen.getByRole('button', { name: 'Sharing' })).toBeOnTheScreen();
  });

  test('a charging phone shows no low-battery note', async () => {
    const { services } = await renderNamedFixture('map-low-battery');

    act(() => services.stores.device.setState({ battery: { percent: 14, isCharging: true } }));

    expect(screen.queryByText('Saving your battery')).toBeNull();
  });
});

describe('set-up card', () => {
  test('asks for a permission only after its explanation', async () => {
    const phone = await renderNamedFixture('map-setup-card');

    await pressControl(phone, /Be easier to find/);
    expect(await phone.localNotifications.getPermission()).toBe('undetermined');
    await pressControl(phone, 'Allow: Notifications');

    expect(await phone.localNotifications.getPermission()).toBe('granted');
  });

  test('can be dismissed', async () => {
    const phone = await renderNamedFixture('map-setup-card');

    await pressControl(phone, 'Hide the set-up card');

    expect(screen.queryByText('Be easier to find')).toBeNull();
  });
});

describe('status', () => {
  test('one tap sets it', async () => {
    const { alex } = await renderLiveMap();

    await pressControl(alex, 'On my way', 'checkbox');

    expect(getState(alex, 'crew').ownStatus.status).toBe('on-my-way');
  });

  test('a tap on the active status clears it', async () => {
    const phone = await renderNamedFixture('map-statuses');

    await pressControl(phone, 'Staying here', 'checkbox');

    expect(getState(phone, 'crew').ownStatus.status).toBeNull();
  });

  test('says why it failed without a position', async () => {
    const phone = await renderNamedFixture('map-blocked');

    await pressControl(phone, 'On my way', 'checkbox');

    expect(screen.getByText("Your position isn't known yet")).toBeOnTheScreen();
  });
});

describe('position links', () => {
  test('the offline banner shares one', async () => {
    const { alex } = await renderLiveMap();
    act(() => alex.setOnline(false));

    await pressControl(alex, 'Text my position');

    expect(alex.shareSheet.sharedTexts).toEqual([expect.stringContaining('/p#')]);
  });

  test('a paused phone is not offered one', async () => {
    await renderNamedFixture('map-offline-paused');

    expect(screen.queryByText('Text my position')).toBeNull();
  });

  test("a friend's link on the clipboard opens Direct to them", async () => {
    const { alex, sam } = await renderLiveMap();
    await sam.services.positionLinks.sharePositionLink();
    await alex.clipboard.writeText(`I'm here: ${sam.shareSheet.sharedTexts[0]}`);

    await pressControl(alex, /Paste a position link/);
    await pressControl(alex, 'Paste from clipboard');

    expect(screen).toHavePathname(`/direct/member/${sam.account.uid}`);
  });

  test.each([
    ['see you at the gate', "That isn't a whole position link"],
    ['', /nothing to paste/],
  ])('the clipboard text "%s" gets its own message', async (clipboardText, expectedMessage) => {
    const phone = await renderNamedFixture('map-position-link');
    await phone.clipboard.writeText(clipboardText);

    await pressControl(phone, 'Paste from clipboard');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('long press', () => {
  test('lets the organizer draft the meeting point', async () => {
    const phone = await renderNamedFixture('map-crew');
    longPressMap();

    await pressControl(phone, /Set meeting point here/);

    expect(screen).toHavePathname('/meeting-point');
  });

  test('offers a member no meeting point', async () => {
    await renderNamedFixture('map-no-pin-member');

    longPressMap();

    expect(screen.getByText('Save a spot here')).toBeOnTheScreen();
    expect(screen.queryByText('Set meeting point here')).toBeNull();
  });

  test('saves a spot at the pressed coordinates', async () => {
    const { alex } = await renderLiveMap();
    longPressMap();

    await pressControl(alex, /Save a spot here/);
    fireEvent.changeText(screen.getByLabelText('Name'), '  Car ');
    await pressControl(alex, 'Save spot');

    expect(getState(alex, 'personal').spots).toMatchObject([
      { ...getPointEast(300), label: 'Car' },
    ]);
  });
});

describe('spots', () => {
  test('a spot needs a name', async () => {
    const { alex } = await renderLiveMap();

    await saveSpot(alex, '   ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a failed save keeps the typed name', async () => {
    const { alex } = await renderLiveMap();
    alex.storage.failWrites();

    await saveSpot(alex, 'Tent');

    expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tent');
  });

  test('renames a spot', async () => {
    const { alex } = await renderLiveMap();
    await saveSpot(alex, 'Tent');

    await pressControl(alex, 'Edit Tent');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Camp');
    await pressControl(alex, 'Save name');

    expect(getState(alex, 'personal').spots).toMatchObject([{ label: 'Camp' }]);
  });

  test('deletes a spot after a confirmation', async () => {
    const { alex } = await renderLiveMap();
    await saveSpot(alex, 'Tent');

    await pressControl(alex, 'Edit Tent');
    await pressControl(alex, 'Delete spot');
    expect(screen.getByText('Delete Tent?')).toBeOnTheScreen();
    await pressControl(alex, 'Delete spot');

    expect(getState(alex, 'personal').spots).toEqual([]);
  });
});
