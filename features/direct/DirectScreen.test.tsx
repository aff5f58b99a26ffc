import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Profiler, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { FakePhone } from '@/dev/fakes/createFakePhone';
import directFixtures from '@/dev/fixtures/direct';
import { arrangeCrew, createSamplePosition } from '@/dev/fixtures/sampleCrew';
import { useHeadingRotation } from '@/features/shared/useHeadingRotation';
import type { Position } from '@/lib/model';
import { MEETING_TARGET } from '@/packages/shared';
import { advanceTime, renderFixture, testFixtures } from '@/tests/support/renderFixture';

import { MemberDirectScreen } from './DirectScreen';

function renderState(name: string): Promise<FakePhone> {
  return renderFixture(directFixtures.find((fixture) => fixture.name === `direct-${name}`)!);
}

function renderInCrew(element: ReactElement): Promise<FakePhone> {
  return renderFixture({ arrange: arrangeCrew, render: () => element });
}

function setHeading(phone: FakePhone, headingDeg: number | null): void {
  act(() => phone.services.stores.heading.setState({ headingDeg }));
}

function moveSam(phone: FakePhone, sam: Position): void {
  act(() => phone.services.stores.crew.setState({ positions: { sam } }));
}

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

testFixtures(directFixtures);

describe('guidance', () => {
  test('shows the distance, arrow, estimate and note for a pin 540 m away', async () => {
    await renderState('pin');

    expect(screen.getByText('540 m')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /540 metres/ })).toBeOnTheScreen();
    expect(screen.getByText('≈ 8 min walk (estimate)')).toBeOnTheScreen();
    expect(screen.getByText(/not a route/)).toBeOnTheScreen();
  });

  test.each([
    ['member', 'Sam, 210 metres, ahead to your right'],
    ['no-compass', 'Sam, 210 metres, to the north-east'],
    ['spot', 'Our tent, 1.2 kilometres, ahead to your left'],
  ])('labels the arrow of "%s" as "%s"', async (stateName, name) => {
    await renderState(stateName);

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test("names the colour of the member's screen", async () => {
    await renderState('member');

    expect(screen.getByText('Look for their pink screen')).toBeOnTheScreen();
  });

  test('names no colour for a member who is out of sight', async () => {
    await renderState('member-distant');

    expect(screen.queryByText(/^Look for their/)).toBeNull();
  });

  test('field case 14: shows no distance without an own fix', async () => {
    await renderState('no-own-fix');

    expect(screen.queryByText(/\d k?m$/)).toBeNull();
  });

  test('field case 15: shows no arrow 6 m apart with fixes accurate to 15 m', async () => {
    await renderState('close');

    expect(screen.queryByRole('img')).toBeNull();
  });

  test('does not call two poor fixes 900 m apart close', async () => {
    await renderState('imprecise');

    expect(screen.queryByText("You're close")).toBeNull();
  });

  test('stays close when jitter moves the target just past the GPS error', async () => {
    const phone = await renderState('close');

    moveSam(phone, createSamplePosition(24, 0, 0, { accuracyM: 15 }));

    expect(screen.getByText("You're close")).toBeOnTheScreen();
  });

  test('brings the arrow back when the target walks away', async () => {
    const phone = await renderState('close');

    moveSam(phone, createSamplePosition(30, 0, 0, { accuracyM: 15 }));

    expect(screen.getByText('30 m')).toBeOnTheScreen();
  });
});

describe('heading', () => {
  test('renders nothing for 30 headings within one sector', async () => {
    const onRender = jest.fn();
    const phone = await renderInCrew(
      <Profiler id="direct" onRender={onRender}>
        <MemberDirectScreen uid="sam" />
      </Profiler>,
    );
    onRender.mockClear();

    for (let headingDeg = 0; headingDeg < 30; headingDeg += 1) setHeading(phone, headingDeg);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('changes the words when the sector changes', async () => {
    const phone = await renderState('member');

    setHeading(phone, 233);

    expect(screen.getByText('Behind you')).toBeOnTheScreen();
  });

  test('field case 16: turns 2° across north instead of spinning back', async () => {
    const onRotation = jest.fn();
    function RotationConsumer(): null {
      onRotation(useHeadingRotation());
      return null;
    }
    const phone = await renderInCrew(<RotationConsumer />);
    const [rotationDeg] = onRotation.mock.lastCall;
    setHeading(phone, 359);
    const startDeg = rotationDeg.get();

    const turnsDeg = [1, 361].map((headingDeg) => {
      setHeading(phone, headingDeg);
      return rotationDeg.get() - startDeg;
    });

    expect(turnsDeg).toEqual([2, 2]);
  });
});

describe('announcements', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  async function renderAnnouncedState(): Promise<FakePhone> {
    const phone = await renderState('member');
    await advanceTime(phone, 2000);
    announce.mockClear();
    return phone;
  }

  test('announces only the sector where a turn ends', async () => {
    const phone = await renderAnnouncedState();

    for (const headingDeg of [53, 100, 143]) {
      setHeading(phone, headingDeg);
      await advanceTime(phone, 300);
    }
    await advanceTime(phone, 5000);

    expect(announce.mock.calls).toEqual([['Sam, 210 metres, to your left']]);
  });

  test('does not announce a small change of distance', async () => {
    const phone = await renderAnnouncedState();

    moveSam(phone, createSamplePosition(160, 120, 0));
    await advanceTime(phone, 5000);

    expect(announce).not.toHaveBeenCalled();
  });

  test('announces a large change of distance', async () => {
    const phone = await renderAnnouncedState();

    moveSam(phone, createSamplePosition(80, 60, 0));
    await advanceTime(phone, 5000);

    expect(announce.mock.calls).toEqual([['Sam, 100 metres, ahead to your right']]);
  });
});

describe('arrival', () => {
  async function renderWithArrivalSpy(name: string): Promise<[FakePhone, jest.SpyInstance]> {
    const phone = await renderState(name);
    return [phone, jest.spyOn(phone.services.arrivals, 'recordArrival').mockImplementation()];
  }

  test.each([
    ['member', 'Found them', 'sam'],
    ['pin', "I'm here", MEETING_TARGET],
  ])('records one arrival for a double tap in "%s"', async (stateName, name, expectedTarget) => {
    const [, recordArrival] = await renderWithArrivalSpy(stateName);
    const button = screen.getByRole('button', { name });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(recordArrival.mock.calls).toEqual([[expectedTarget]]);
  });

  test('closes Direct with a success haptic', async () => {
    const [phone] = await renderWithArrivalSpy('member');

    await pressButton('Found them');

    expect(phone.haptics.playedKinds).toContain('success');
    expect(screen).toHavePathname('/');
  });

  test('records none at a saved spot', async () => {
    const [, recordArrival] = await renderWithArrivalSpy('spot');

    await pressButton('Done');

    expect(recordArrival).not.toHaveBeenCalled();
  });
});

describe('controls', () => {
  test('keeps the screen awake until Direct closes', async () => {
    const phone = await renderState('member');
    expect(phone.display.isKeptAwake()).toBe(true);

    await pressButton('Back');

    expect(phone.display.isKeptAwake()).toBe(false);
  });

  test('opens Radar for the member', async () => {
    await renderState('member');

    await pressButton('Radar');

    expect(screen).toHavePathnameWithParams('/radar?uid=sam');
  });

  test.each(['member', 'close'])('opens the light from "%s"', async (stateName) => {
    await renderState(stateName);

    await pressButton('Light up my screen');

    expect(screen).toHavePathname('/light');
  });

  test('resumes sharing', async () => {
    const phone = await renderState('own-paused');
    const resumeSharing = jest.spyOn(phone.services.sharing, 'resumeSharing').mockResolvedValue();

    await pressButton('Resume sharing');

    expect(resumeSharing).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['permission-not-asked', 'Allow location'],
    ['permission-blocked', 'Open settings'],
    ['permission-approximate', 'Turn on precise location'],
    ['services-off', 'Open settings'],
  ])('requests the location permission from "%s"', async (stateName, buttonName) => {
    const { services } = await renderState(stateName);
    const request = jest.spyOn(services.permissions, 'requestLocationPermission');

    await pressButton(buttonName);

    expect(request).toHaveBeenCalledTimes(1);
  });
});
