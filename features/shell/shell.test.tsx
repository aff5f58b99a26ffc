import { router } from 'expo-router';
import { act, fireEvent, screen, testRouter } from 'expo-router/testing-library';

import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import { createFakeViews } from '@/dev/fakes/fakeViews';
import fixtures from '@/dev/fixtures/shell';
import {
  createCrewScenario,
  getInvitationLink,
  GRANTED,
  startPhone,
} from '@/tests/support/crewScenario';
import { advanceTime, pressButton, renderApp, testFixtures } from '@/tests/support/renderFixture';

const CREW_PATHS = [
  '/map',
  '/location',
  '/crew',
  '/invite',
  '/meeting-point',
  '/direct/member/sam',
  '/direct/meeting-point',
  '/direct/spot/tent',
  '/radar',
  '/light',
];

async function runInApp(phone: FakePhone, action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await advanceTime(phone);
}

testFixtures(fixtures);

describe('launch', () => {
  test('keeps the opened route while the session loads', async () => {
    const { sam } = await createCrewScenario();
    sam.restart();
    await renderApp(sam, '/crew');

    await runInApp(sam, () => sam.services.start());

    expect(screen).toHavePathname('/crew');
  });

  test('a saved crew opens the Map, also offline', async () => {
    const { sam } = await createCrewScenario();
    sam.setOnline(false);
    await sam.restart().start();

    await renderApp(sam);

    expect(screen).toHavePathname('/map');
  });

  test('Try again recovers from unreadable storage', async () => {
    const phone = createFakePhone();
    phone.storage.failReads(1);
    await phone.services.start();
    await renderApp(phone);

    await pressButton(phone, 'Try again');

    expect(screen.getByRole('button', { name: 'Create crew' })).toBeOnTheScreen();
  });
});

describe('a route that is opened directly', () => {
  test.each(CREW_PATHS)('%s shows Home without a crew', async (path) => {
    await renderApp(await startPhone(createFakeServer()), path);

    expect(screen.getByRole('button', { name: 'Create crew' })).toBeOnTheScreen();
  });

  test.each(['/invite', '/create', '/location'])('%s shows a member the Map', async (path) => {
    const { sam } = await createCrewScenario();

    await renderApp(sam, path);

    expect(screen).toHavePathname('/map');
  });

  test('/join without an invitation shows the scanner', async () => {
    await renderApp(await startPhone(createFakeServer()), '/join');

    expect(screen).toHavePathname('/scan');
  });

  test('Back without history goes to the first screen', async () => {
    const phone = await startPhone(createFakeServer());
    await renderApp(phone, '/create');

    await pressButton(phone, 'Back');

    expect(screen).toHavePathname('/');
  });

  test('an unknown path offers the way to the Map', async () => {
    const { sam } = await createCrewScenario();
    await renderApp(sam, '/nowhere');

    await pressButton(sam, 'Go to map');

    expect(screen).toHavePathname('/map');
  });
});

describe('creating a crew', () => {
  async function createCrewInApp(location = {}): Promise<FakePhone> {
    const phone = await startPhone(createFakeServer(), location);
    await renderApp(phone);
    await pressButton(phone, 'Create crew');
    fireEvent.changeText(screen.getByLabelText('Crew name'), 'Main Stage');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Alex');
    await pressButton(phone, 'Create crew');
    return phone;
  }

  test('leads to Invite', async () => {
    await createCrewInApp();

    expect(screen).toHavePathname('/invite');
  });

  test('explains location between Invite and the Map', async () => {
    await pressButton(await createCrewInApp(), 'Go to map');

    expect(screen).toHavePathname('/location');
  });

  test('skips the explanation when the permission is decided', async () => {
    await pressButton(await createCrewInApp(GRANTED), 'Go to map');

    expect(screen).toHavePathname('/map');
  });

  test.each([
    ['Continue', 'granted'],
    ['Not now', 'undetermined'],
  ])('"%s" ends on the Map with the permission %s', async (answer, permission) => {
    const phone = await createCrewInApp();
    await pressButton(phone, 'Go to map');

    await pressButton(phone, answer);

    expect(phone.location.getState().foreground).toBe(permission);
    expect(screen).toHavePathname('/map');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('typed names', () => {
  async function typeNamesAndGoBack(phone: FakePhone): Promise<void> {
    await renderApp(phone);
    await pressButton(phone, 'Create crew');
    fireEvent.changeText(screen.getByLabelText('Crew name'), 'Main Stage');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Kofi');
    await pressButton(phone, 'Back');
  }

  test('are restored when Create crew is reopened', async () => {
    const phone = await startPhone(createFakeServer());
    await typeNamesAndGoBack(phone);

    await pressButton(phone, 'Create crew');

    expect(screen.getByLabelText('Crew name')).toHaveDisplayValue('Main Stage');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Kofi');
  });

  test('are restored when Join is reopened', async () => {
    const { alex, server } = await createCrewScenario();
    const link = await getInvitationLink(alex);
    const phone = await startPhone(server);
    await renderApp(phone);
    await runInApp(phone, () => phone.links.openUrl(link));
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Kofi');
    await pressButton(phone, 'Back');

    await runInApp(phone, () => phone.links.openUrl(link));

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Kofi');
  });

  test('are erased with the account', async () => {
    const phone = await startPhone(createFakeServer());
    await typeNamesAndGoBack(phone);
    await pressButton(phone, 'Settings');
    await pressButton(phone, /^Delete account and data/);
    await pressButton(phone, 'Delete everything');

    await pressButton(phone, 'Create crew');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
  });
});

describe('links', () => {
  test('field case 13: an invitation at cold start opens Join with no route parameter', async () => {
    const { alex, server } = await createCrewScenario();
    const phone = createFakePhone({ server });
    phone.links.openUrl(await getInvitationLink(alex));
    await renderApp(phone);

    await runInApp(phone, () => phone.services.start());

    expect(screen).toHavePathnameWithParams('/join');
    expect(screen.getByText('Join Main Stage?')).toBeOnTheScreen();
  });

  test('a link at cold start with a saved crew opens above the Map', async () => {
    const { sam } = await createCrewScenario();
    sam.links.openUrl('thataway://join#damaged');
    await renderApp(sam);
    expect(screen).toHavePathname('/join');

    await pressButton(sam, 'Back');

    expect(screen).toHavePathname('/map');
  });

  test('the same link opened twice opens one Join', async () => {
    const { alex, server } = await createCrewScenario();
    const link = await getInvitationLink(alex);
    const phone = await startPhone(server);
    await renderApp(phone);
    await runInApp(phone, () => phone.links.openUrl(link));
    await runInApp(phone, () => phone.links.openUrl(link));

    await pressButton(phone, 'Back');

    expect(screen).toHavePathname('/');
  });

  test('joining leads to the location explanation', async () => {
    const { alex, server } = await createCrewScenario();
    const phone = await startPhone(server);
    phone.links.openUrl(await getInvitationLink(alex));
    await renderApp(phone);

    fireEvent.changeText(screen.getByLabelText('Your name'), 'Kofi');
    await pressButton(phone, 'Join crew');

    expect(screen).toHavePathname('/location');
  });

  test("a friend's position link opens Direct", async () => {
    const { alex, sam } = await createCrewScenario();
    await alex.services.positionLinks.sharePositionLink();
    const [link] = alex.shareSheet.sharedTexts[0].match(/https:\S+/);
    await renderApp(sam);

    await runInApp(sam, () => sam.links.openUrl(link));

    expect(screen).toHavePathname(`/direct/member/${alex.account.uid}`);
  });

  test('a damaged position link is explained on the current screen', async () => {
    const { sam } = await createCrewScenario();
    await renderApp(sam, '/crew');

    await runInApp(sam, () => sam.links.openUrl('thataway://p#damaged'));

    expect(screen.getByText("That isn't a whole position link")).toBeOnTheScreen();
    expect(screen).toHavePathname('/crew');
  });
});

test.each(['/crew', '/settings'])('%s gives way to Home when the crew is deleted', async (path) => {
  const { alex, sam } = await createCrewScenario();
  await renderApp(sam);
  testRouter.push(path);

  await runInApp(sam, () => alex.services.membership.deleteCrew());

  expect(screen.getByText('Crew deleted')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

describe('notices', () => {
  test('"Come find me" shows on any screen and opens Direct', async () => {
    const { alex, sam } = await createCrewScenario();
    await renderApp(sam, '/settings');
    await runInApp(sam, () => alex.services.status.setStatus('come-find-me'));

    await pressButton(sam, 'Point me there');

    expect(screen).toHavePathname(`/direct/member/${alex.account.uid}`);
    expect(screen.queryByText('Alex says “Come find me”')).toBeNull();
  });

  test('toasts show one at a time, each for four seconds', async () => {
    const phone = await startPhone(createFakeServer());
    await renderApp(phone);
    await runInApp(phone, () => ['First', 'Second'].forEach(phone.services.inbox.showToast));
    expect(screen.queryByText('Second')).toBeNull();

    await advanceTime(phone, 4000);

    expect(screen.queryByText('First')).toBeNull();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function openFailingScanner(): Promise<FakePhone> {
    const phone = await startPhone(createFakeServer());
    function QrCamera(): never {
      throw new TypeError('Sam is at 37.7669');
    }
    await renderApp(phone, '/', { ...createFakeViews(), QrCamera });
    await pressButton(phone, 'Join crew');
    return phone;
  }

  test('reaches the crash reporter without its message', async () => {
    const { reports } = (await openFailingScanner()).crashReporter;

    expect(reports).toMatchObject([{ operation: 'render', errorName: 'TypeError' }]);
    expect(JSON.stringify(reports)).not.toContain('37.7669');
  });

  test('Reload returns to the first screen', async () => {
    await pressButton(await openFailingScanner(), 'Reload');

    expect(screen.getByRole('button', { name: 'Create crew' })).toBeOnTheScreen();
  });
});
