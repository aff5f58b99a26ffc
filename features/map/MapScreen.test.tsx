import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createFakeViews } from '@/dev/fakes/fakeViews';
import fixtures from '@/dev/fixtures/map';
import { STACKED_NAMES } from '@/dev/fixtures/mapSamples';
import {
  arrangeCrew,
  createSamplePosition,
  FULL_CREW,
  OWN_COORDINATES,
  SAMPLE_CREW,
  SAMPLE_NOW_MS,
  SOLO_CREW,
} from '@/dev/fixtures/sampleCrew';
import { estimatePinSize } from '@/features/shared/MeetingPointPin';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { computeDistanceM, offsetCoordinates } from '@/lib/geo';
import { projectToWorld, type ViewportSize } from '@/lib/mapProjection';
import { MINUTE_MS, SECOND_MS } from '@/packages/shared';
import type { CrewState } from '@/stores/crewStore';
import { renderFixture, testFixtures } from '@/tests/support/renderFixture';
import { colorsByScheme } from '@/theme';

import { MapScreen } from './MapScreen';

// A member's marker and row each render one avatar, so its calls count their renders.
jest.mock('@/features/shared/MemberAvatar', () => ({
  MemberAvatar: jest.fn(jest.requireActual('@/features/shared/MemberAvatar').MemberAvatar),
}));

const SMALL_PHONE_SIZE = { width: 320, height: 568 };

function getFixture(name: string) {
  return fixtures.find((fixture) => fixture.name === name)!;
}

async function renderMap(crew: CrewState = SAMPLE_CREW) {
  const views = createFakeViews();
  const BaseMap = jest.fn(views.BaseMap as () => null);
  const onRender = jest.fn();
  const phone = await renderFixture(
    {
      arrange: (fakePhone) => arrangeCrew(fakePhone, crew),
      render: () => (
        <Profiler id="map" onRender={onRender}>
          <MapScreen />
        </Profiler>
      ),
    },
    { views: { ...views, BaseMap } },
  );
  return { stores: phone.services.stores, cameraMoves: views.cameraMoves, BaseMap, onRender };
}

function resizeScreen(layout: ViewportSize): void {
  fireEvent(screen.getByTestId('base-map'), 'layout', { nativeEvent: { layout } });
}

function restCamera(zoom: number, wasGesture: boolean): void {
  const camera = { center: OWN_COORDINATES, zoom };
  fireEvent(screen.getByTestId('base-map'), 'cameraIdle', camera, wasGesture);
}

function listRenderedNames(): (string | null)[] {
  return jest.mocked(MemberAvatar).mock.calls.map(([{ member }]) => member.displayName);
}

testFixtures(fixtures);

describe('markers', () => {
  test('a marker opens Direct to its member', async () => {
    await renderMap();

    fireEvent.press(screen.getByTestId('member-marker-sam'));

    expect(screen).toHavePathname('/direct/member/sam');
  });

  test('the pin opens Direct to the meeting point', async () => {
    await renderMap();

    fireEvent.press(within(screen.getByTestId('base-map')).getByText('Left of the sound desk'));

    expect(screen).toHavePathname('/direct/meeting-point');
  });

  test('a member without a location has a row and no marker', async () => {
    await renderMap();

    expect(screen.getByTestId('member-row-bo')).toHaveTextContent(/joined, no location yet/);
    expect(screen.queryByTestId('member-marker-bo')).toBeNull();
  });

  test('a row states the age once when the arrival is as old as the position', async () => {
    await renderMap();

    const row = within(screen.getByTestId('member-row-ines'));
    expect(row.getByText('reached the pin 4 min ago')).toBeOnTheScreen();
  });

  test('a label turns amber after 12 minutes', async () => {
    const { stores } = await renderMap();

    act(() => stores.time.setState({ labelNowMs: SAMPLE_NOW_MS + 12 * MINUTE_MS }));

    const label = within(screen.getByTestId('member-marker-sam')).getByText('12 min ago');
    expect(label).toHaveStyle({ color: colorsByScheme.light.amberText });
  });

  test('a screen reader hears the distance and the direction from the heading', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await renderMap();

    expect(screen.getByTestId('member-marker-sam')).toHaveAccessibleName(
      'Sam, 210 metres, ahead to your right, now',
    );
  });

  test('only a fix worse than 100 m gets a ring', async () => {
    const { BaseMap } = await renderMap();

    expect(BaseMap.mock.lastCall?.[0].rings).toMatchObject([{ id: 'kofi', radiusM: 120 }]);
  });

  test('field case 8: eight members and the pin at one coordinate are nine buttons', async () => {
    await renderFixture(getFixture('map-one-coordinate'));

    const buttons = within(screen.getByTestId('base-map')).getAllByRole('button');

    const names = buttons.map((button) => button.props.accessibilityLabel.split(',')[0]);
    expect(names.sort()).toEqual([...STACKED_NAMES, 'Meeting point'].sort());
  });

  test('eight members at one coordinate share a marker on a small phone', async () => {
    await renderFixture(getFixture('map-one-coordinate'));

    resizeScreen(SMALL_PHONE_SIZE);

    expect(screen.getByText('8 friends')).toBeOnTheScreen();
  });

  test('a crew of 50 at one coordinate shares a marker that lists everyone', async () => {
    const positions = Object.fromEntries(
      Object.keys(FULL_CREW.positions).map((uid) => [uid, createSamplePosition(90, 0, 0)]),
    );
    await renderMap({ ...FULL_CREW, positions });

    fireEvent.press(screen.getByText('48 friends'));
    fireEvent.press(screen.getByRole('button', { name: /^Omar T/ }));

    expect(screen).toHavePathname('/direct/member/member-49');
  });

  test('field case 10: two members called Sam get different names', async () => {
    await renderFixture(getFixture('map-long-names'));

    expect(screen.getByTestId('member-row-kofi')).toHaveTextContent(/Sam \(orange\)/);
    expect(screen.getByTestId('member-row-bo')).toHaveTextContent(/Sam \(green\)/);
  });

  test('field case 10: a joined emoji stays whole in the initials', async () => {
    await renderFixture(getFixture('map-long-names'));

    const marker = within(screen.getByTestId('member-marker-ines'));

    expect(marker.getByText('👩🏽‍🎤I', { includeHiddenElements: true })).toBeTruthy();
  });

  test('field case 27: an approximate own fix gets a ring', async () => {
    const { stores, BaseMap } = await renderMap(SOLO_CREW);
    const ownFix = { ...OWN_COORDINATES, accuracyM: 3000, fixAtMs: SAMPLE_NOW_MS };

    act(() => stores.device.setState({ ownFix }));

    expect(BaseMap.mock.lastCall?.[0].rings).toMatchObject([{ radiusM: 3000 }]);
  });
});

describe('camera', () => {
  const DISTANT_POSITIONS = { sam: createSamplePosition(2000, 0, 0) };
  const CREW_WITHOUT_POSITIONS = { ...SAMPLE_CREW, positions: {}, meetingPoint: null };

  test('refits when the first position arrives', async () => {
    const { stores, cameraMoves } = await renderMap(CREW_WITHOUT_POSITIONS);
    const zoomBefore = cameraMoves.at(-1)!.zoom;

    act(() => stores.crew.setState({ positions: DISTANT_POSITIONS }));

    expect(cameraMoves.at(-1)!.zoom).toBeLessThan(zoomBefore);
  });

  test.each([-2000, 2000])('keeps the label of a pin %d m east on the screen', async (eastM) => {
    const coordinates = offsetCoordinates(OWN_COORDINATES, eastM, 0);
    const meetingPoint = { ...SAMPLE_CREW.meetingPoint!, ...coordinates };
    const { cameraMoves } = await renderMap({ ...SAMPLE_CREW, meetingPoint });

    resizeScreen(SMALL_PHONE_SIZE);

    const { center, zoom } = cameraMoves.at(-1)!;
    const offsetX = projectToWorld(meetingPoint, zoom).x - projectToWorld(center, zoom).x;
    const labelExtent = Math.abs(offsetX) + estimatePinSize(meetingPoint.label).width / 2;
    expect(labelExtent).toBeLessThan(SMALL_PHONE_SIZE.width / 2);
  });

  test('stays where the user moved it when a position arrives', async () => {
    const { stores, cameraMoves } = await renderMap(CREW_WITHOUT_POSITIONS);
    restCamera(15, true);
    const moveCount = cameraMoves.length;

    act(() => stores.crew.setState({ positions: DISTANT_POSITIONS }));

    expect(cameraMoves).toHaveLength(moveCount);
  });

  test('recentres on the own position', async () => {
    const { cameraMoves, BaseMap } = await renderMap();

    fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));

    // The camera's centre is south of the position, which is centred above the sheet.
    const { center, zoom } = cameraMoves.at(-1)!;
    const { x, y } = projectToWorld(OWN_COORDINATES, zoom);
    const { bottomInset } = BaseMap.mock.lastCall![0];
    expect(projectToWorld(center, zoom).x).toBeCloseTo(x);
    expect(projectToWorld(center, zoom).y - y).toBeGreaterThan(0);
    expect(projectToWorld(center, zoom).y - y).toBeLessThan(bottomInset / 2);
  });

  test('explains a missing own position instead of recentring', async () => {
    await renderFixture(getFixture('map-paused'));

    fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));

    expect(screen.getByText('Sharing is paused')).toBeOnTheScreen();
  });

  test('field case 9: fits members either side of longitude 180 the short way round', async () => {
    const positions = { sam: createSamplePosition(0, 0, 0, { lat: -16.8, lon: -179.998 }) };
    const { stores, cameraMoves } = await renderMap({ ...CREW_WITHOUT_POSITIONS, positions });
    const ownFix = { lat: -16.8, lon: 179.998, accuracyM: 6, fixAtMs: SAMPLE_NOW_MS };
    act(() => stores.device.setState({ ownFix }));

    fireEvent.press(screen.getByRole('button', { name: 'Show the whole crew' }));

    expect(computeDistanceM(cameraMoves.at(-1)!.center, ownFix)).toBeLessThan(1000);
  });

  test('shows a scale with the grid', async () => {
    await renderMap();
    restCamera(16, true);

    fireEvent(screen.getByTestId('base-map'), 'gridChange', true);

    expect(screen.getByLabelText('Map scale: 100 m')).toBeOnTheScreen();
  });
});

describe('rendering cost', () => {
  test('one of 50 members moving renders one marker and one row', async () => {
    const { stores } = await renderMap(FULL_CREW);
    restCamera(19, true);
    jest.mocked(MemberAvatar).mockClear();
    const positions = { ...FULL_CREW.positions, sam: createSamplePosition(150, 110, 0) };

    act(() => stores.crew.setState({ positions }));

    expect(listRenderedNames()).toEqual(['Sam', 'Sam']);
  });

  test('a full turn of headings renders nothing', async () => {
    const { stores, onRender } = await renderMap(FULL_CREW);
    onRender.mockClear();

    for (let headingDeg = 0; headingDeg < 360; headingDeg += 12) {
      act(() => stores.heading.setState({ headingDeg }));
    }

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a time tick renders only the member whose label changed', async () => {
    const positions = { ...SAMPLE_CREW.positions, sam: createSamplePosition(168, 126, 0.95) };
    const { stores } = await renderMap({ ...SAMPLE_CREW, positions });
    jest.mocked(MemberAvatar).mockClear();

    act(() => stores.time.setState({ labelNowMs: SAMPLE_NOW_MS + 5 * SECOND_MS }));

    expect(listRenderedNames()).toEqual(['Sam', 'Sam']);
  });
});
