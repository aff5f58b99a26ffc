import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import { createFakeViews } from '@/dev/fakes/fakeViews';
import meetingPointFixtures from '@/dev/fixtures/meetingPoint';
import { KEZAR_STADIUM, LONG_NAME_PLACE, STADIUMS } from '@/dev/fixtures/samplePlaces';
import { useMeetingPointDraft } from '@/features/shared/MeetingPointDraftContext';
import type { Coordinates, MeetingPoint } from '@/lib/model';
import type { Place } from '@/packages/shared';
import { advanceTime, pressButton, renderFixture } from '@/tests/support/renderFixture';

import { MeetingPointScreen } from './MeetingPointScreen';

const DEBOUNCE_MS = 300;
const KEZAR = { lat: KEZAR_STADIUM.lat, lon: KEZAR_STADIUM.lon };
const OWN_COORDINATES = { lat: 37.7672, lon: -122.4612 };
const MEADOW = { lat: 37.7694, lon: -122.458 };

let phone: FakePhone;

/** An organizer's phone with running services, on the fake server. */
async function startOrganizerPhone(): Promise<void> {
  phone = createFakePhone({ location: { foreground: 'granted', position: OWN_COORDINATES } });
  await phone.services.start();
  await phone.services.admission.createCrew({ crewName: 'Main Stage', displayName: 'Alex' });
  phone.server.placeSearch.setPlaces(STADIUMS);
}

async function renderScreen(element = <MeetingPointScreen />, views = createFakeViews()) {
  await renderFixture({ render: () => element }, { phone, views });
}

function typeQuery(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search for a venue or address'), text);
}

async function searchFor(text: string): Promise<void> {
  typeQuery(text);
  await advanceTime(phone, DEBOUNCE_MS);
}

async function typeLabel(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Label (optional)'), text);
  await advanceTime(phone);
}

function longPressMap(coordinates: Coordinates): void {
  fireEvent(screen.getByTestId('base-map'), 'longPress', coordinates);
}

async function setOnline(isOnline: boolean): Promise<void> {
  act(() => phone.setOnline(isOnline));
  await advanceTime(phone, 2000);
}

function getMeetingPoint(): MeetingPoint | null {
  return phone.services.stores.crew.getState().meetingPoint;
}

function demoteOrganizer(): void {
  const { crew } = phone.services.stores;
  const members = Object.values(crew.getState().members).map((member) => [
    member.uid,
    { ...member, role: 'member' },
  ]);
  act(() => crew.setState({ members: Object.fromEntries(members) }));
}

test.each(meetingPointFixtures)('renders $name', async (fixture) => {
  await advanceTime(await renderFixture(fixture), DEBOUNCE_MS);

  expect(screen.getAllByText(fixture.expectedText)[0]).toBeOnTheScreen();
});

describe('search', () => {
  beforeEach(async () => {
    await startOrganizerPhone();
    await renderScreen();
  });

  test('sends one query once typing pauses', async () => {
    for (const text of ['st', 'sta', 'stadium']) {
      typeQuery(text);
      await advanceTime(phone, DEBOUNCE_MS - 1);
    }
    await advanceTime(phone, 1);

    expect(phone.server.placeSearch.queries).toEqual(['stadium']);
  });

  test('lists results with their distance', async () => {
    await searchFor('stadium');

    const name = 'Kezar Stadium, Stadium · San Francisco, 458 m';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('ignores a slow reply to an earlier query', async () => {
    let resolveSlowReply = (_places: Place[]): void => {};
    phone.server.placeSearch.setHandler(
      () => new Promise((resolve) => (resolveSlowReply = resolve)),
    );
    await searchFor('davies');
    phone.server.placeSearch.setPlaces([KEZAR_STADIUM]);
    await searchFor('kezar');

    resolveSlowReply([LONG_NAME_PLACE]);
    await advanceTime(phone);

    expect(screen.getByText('Kezar Stadium')).toBeOnTheScreen();
    expect(screen.queryByText(LONG_NAME_PLACE.name)).toBeNull();
  });

  test('repeats a failed search on "Try again"', async () => {
    jest.spyOn(phone.services.search, 'searchPlaces').mockRejectedValueOnce(new Error('internal'));
    await searchFor('stadium');

    await pressButton(phone, 'Try again');
    await advanceTime(phone, DEBOUNCE_MS);

    expect(screen.getByText('Oracle Park')).toBeOnTheScreen();
  });

  test('searches by itself when the connection returns', async () => {
    await setOnline(false);
    await searchFor('stadium');

    await setOnline(true);
    await advanceTime(phone, DEBOUNCE_MS);

    expect(screen.getByText('Oracle Park')).toBeOnTheScreen();
  });

  test('sends no pasted coordinates to the server', async () => {
    await searchFor('geo:37.7669,-122.456');

    expect(phone.server.placeSearch.queries).toEqual([]);
  });

  test('selects pasted coordinates while offline', async () => {
    await setOnline(false);
    await searchFor('37,7669 -122,456');

    await pressButton(phone, /^These coordinates/);

    expect(screen.getByRole('button', { name: 'Use this position' })).toBeEnabled();
  });

  test('sends an address to the geocoder only on a tap', async () => {
    await searchFor('670 Kezar Dr');
    expect(phone.geocoder.addresses).toEqual([]);

    await pressButton(phone, /Look up as a street address/);

    expect(phone.geocoder.addresses).toEqual(['670 Kezar Dr']);
  });

  test('names the recipient of an address', async () => {
    await searchFor('670 Kezar Dr');

    expect(screen.getByText(/^Sends what you typed to/)).toBeOnTheScreen();
  });

  test('says when the geocoder finds nothing', async () => {
    await searchFor('0 Nowhere St');

    await pressButton(phone, /Look up as a street address/);

    expect(screen.getByText('No such address')).toBeOnTheScreen();
  });

  test('offers a search from the history once a result was selected', async () => {
    await searchFor('stadium');
    await pressButton(phone, /^Oracle Park/);

    await pressButton(phone, 'Clear text');

    expect(screen.getByRole('button', { name: 'stadium' })).toBeOnTheScreen();
  });

  test('clears the history', async () => {
    await act(() => phone.services.search.addHistoryEntry('stadium'));

    await pressButton(phone, 'Clear history');

    expect(phone.services.stores.personal.getState().searchHistory).toEqual([]);
  });
});

describe('setting the pin', () => {
  beforeEach(startOrganizerPhone);

  test('saves a search result under its name and closes', async () => {
    await renderScreen();
    await searchFor('stadium');

    await pressButton(phone, /^Kezar Stadium/);
    await pressButton(phone, 'Use Kezar Stadium');
    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject({ ...KEZAR, label: 'Kezar Stadium' });
    expect(screen).toHavePathname('/');
  });

  test('moves the camera to the selected result', async () => {
    const views = createFakeViews();
    await renderScreen(<MeetingPointScreen />, views);
    await searchFor('stadium');

    await pressButton(phone, /^Kezar Stadium/);

    expect(views.cameraMoves.map(({ center }) => center)).toEqual([KEZAR]);
  });

  test('shortens a venue name of more than 40 graphemes', async () => {
    phone.server.placeSearch.setPlaces([LONG_NAME_PLACE]);
    await renderScreen();
    await searchFor('davies');

    await pressButton(phone, /^Louise/);
    await pressButton(phone, /^Use Louise/);
    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()?.label).toBe('Louise M. Davies Symphony Hall and War…');
  });

  test('saves a geocoded address', async () => {
    phone.geocoder.resultsByAddress.set('670 Kezar Dr', [KEZAR]);
    await renderScreen();
    await searchFor('670 Kezar Dr');

    await pressButton(phone, /Look up as a street address/);
    await pressButton(phone, /^670 Kezar Dr/);
    await pressButton(phone, 'Use 670 Kezar Dr');
    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject({ ...KEZAR, label: '670 Kezar Dr' });
  });

  test('saves the own position', async () => {
    await renderScreen();

    await pressButton(phone, /Where I'm standing/);
    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject({ ...OWN_COORDINATES, label: '' });
  });

  test('offers the own position again after Resume', async () => {
    await phone.services.sharing.pauseSharing();
    await renderScreen();

    await pressButton(phone, 'Resume sharing');

    expect(screen.getByRole('button', { name: /Where I'm standing/ })).toBeOnTheScreen();
  });

  test('starts from the draft that the Map hands over', async () => {
    function DraftSender(): ReactElement | null {
      const { draft, setDraft } = useMeetingPointDraft();
      const [isOpen, setIsOpen] = useState(false);
      useEffect(() => setDraft(MEADOW), [setDraft]);
      if (draft && !isOpen) setIsOpen(true);
      return isOpen ? <MeetingPointScreen /> : null;
    }
    await renderScreen(<DraftSender />);

    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject(MEADOW);
  });
});

describe('confirming a long press', () => {
  beforeEach(async () => {
    await startOrganizerPhone();
    await renderScreen();
    longPressMap(MEADOW);
  });

  test('saves where the map was dragged to', async () => {
    fireEvent(screen.getByTestId('base-map'), 'cameraIdle', { center: KEZAR, zoom: 17 }, true);

    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject(KEZAR);
  });

  test('accepts a label of 40 joined emoji', async () => {
    await typeLabel('👩🏽‍🎤'.repeat(40));

    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject({ ...MEADOW, label: '👩🏽‍🎤'.repeat(40) });
  });

  test('refuses a label of 41 graphemes', async () => {
    await typeLabel('a'.repeat(41));

    await pressButton(phone, 'Set meeting point');

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(getMeetingPoint()).toBeNull();
  });

  test('keeps the label and explains a failed save', async () => {
    jest.spyOn(phone.services.meetingPoint, 'setMeetingPoint').mockRejectedValue(new Error());
    await typeLabel('Big wheel');

    await pressButton(phone, 'Set meeting point');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Big wheel')).toBeOnTheScreen();
  });

  test('closes no other screen when a slow save finishes', async () => {
    phone.link.setMode('delayed', 3000);
    await pressButton(phone, 'Set meeting point');
    act(() => router.push('/crew'));

    await advanceTime(phone, 5000);

    expect(getMeetingPoint()).toMatchObject(MEADOW);
    expect(screen).toHavePathname('/crew');
  });

  test('cannot be confirmed while offline', async () => {
    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Set meeting point' })).toBeDisabled();
  });

  test('asks before Back discards a typed label', async () => {
    await typeLabel('Big wheel');

    await pressButton(phone, 'Back');

    expect(screen.getByText('Discard this pin?')).toBeOnTheScreen();
  });

  test('ends when the organizer role passes to someone else', () => {
    demoteOrganizer();

    expect(screen.queryByRole('button', { name: 'Set meeting point' })).toBeNull();
  });
});

describe('an existing pin', () => {
  beforeEach(async () => {
    await startOrganizerPhone();
    await phone.services.meetingPoint.setMeetingPoint({ ...MEADOW, label: 'Big wheel' });
    await renderScreen();
  });

  test('keeps its label when it is adjusted', async () => {
    await pressButton(phone, 'Move');
    await pressButton(phone, /Adjust the current pin/);
    longPressMap(KEZAR);
    await pressButton(phone, 'Set meeting point');

    expect(getMeetingPoint()).toMatchObject({ ...KEZAR, label: 'Big wheel' });
  });

  test('is cleared only after a confirmation', async () => {
    await pressButton(phone, 'Clear');
    expect(getMeetingPoint()).not.toBeNull();

    await pressButton(phone, 'Clear meeting point');

    expect(getMeetingPoint()).toBeNull();
    expect(screen).toHavePathname('/');
  });

  test.each(['Move', 'Clear'])('disables "%s" while offline', async (name) => {
    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('opens Direct', async () => {
    await pressButton(phone, 'Point me there');

    expect(screen).toHavePathname('/direct/meeting-point');
  });

  test('offers a member no way to change it', () => {
    demoteOrganizer();

    longPressMap(KEZAR);

    expect(screen.queryByRole('button', { name: /Move|Clear|Set meeting point/ })).toBeNull();
  });

  test("returns from Move with the platform's back control", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(phone, 'Move');

    if (Platform.OS === 'android') act(() => void addEventListener.mock.lastCall?.[1]());
    else await pressButton(phone, 'Back');

    expect(screen.getByRole('button', { name: 'Move' })).toBeOnTheScreen();
  });
});
