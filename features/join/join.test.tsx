import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import { createFakeViews, type FakeViewOptions } from '@/dev/fakes/fakeViews';
import fixtures from '@/dev/fixtures/join';
import { buildInvitationLink } from '@/lib/invitationLink';
import { DAY_MS } from '@/packages/shared';
import {
  createCrew,
  createCrewScenario,
  getInvitationLink,
  getSeenMember,
  getState,
  startPhone,
} from '@/tests/support/crewScenario';
import {
  advanceTime,
  pressButton,
  renderFixture,
  testFixtures,
} from '@/tests/support/renderFixture';

import { JoinScreen } from './JoinScreen';
import { ScannerScreen } from './ScannerScreen';

testFixtures(fixtures);

describe('the scanner', () => {
  const SECRET = { token: 'A'.repeat(22), crewKey: new Uint8Array(32) };
  const LINK = buildInvitationLink('https://thataway.example', SECRET);

  function renderScanner(viewOptions?: FakeViewOptions): Promise<FakePhone> {
    return renderFixture(
      { render: () => <ScannerScreen /> },
      { views: createFakeViews(viewOptions) },
    );
  }

  async function pasteText(phone: FakePhone, text: string): Promise<void> {
    await phone.clipboard.writeText(text);
    await pressButton(phone, 'Paste link');
  }

  test('one code reported many times opens Join once', async () => {
    const phone = await renderScanner();
    const receiveText = jest.spyOn(phone.services.inbox, 'receiveInvitationText');
    const camera = screen.getByTestId('qr-camera');

    act(() => {
      for (let frame = 0; frame < 5; frame += 1) fireEvent(camera, 'codeScanned', LINK);
    });

    expect(receiveText).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathnameWithParams('/join');
  });

  test('a foreign code gets a message, and scanning continues', async () => {
    await renderScanner();

    fireEvent(screen.getByTestId('qr-camera'), 'codeScanned', 'https://tickets.example/123');

    expect(screen.getByText("That's not a Thataway code")).toBeOnTheScreen();
    expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
  });

  test('the torch button toggles the torch', async () => {
    const views = createFakeViews();
    const phone = await renderFixture({ render: () => <ScannerScreen /> }, { views });

    await pressButton(phone, 'Turn on the torch');

    expect(screen.UNSAFE_getByType(views.QrCamera).props.isTorchOn).toBe(true);
  });

  test('the camera starts only after its explanation is accepted', async () => {
    const phone = await renderScanner({ cameraPermission: 'undetermined' });
    expect(screen.queryByTestId('qr-camera')).toBeNull();

    await pressButton(phone, 'Use camera');

    expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
  });

  test('a blocked camera offers system settings', async () => {
    const phone = await renderScanner({ cameraPermission: 'blocked' });

    await pressButton(phone, 'Open settings');

    expect(phone.systemSettings.openedPages).toEqual(['app']);
  });

  test('field case 11: a link inside a pasted message reaches Join', async () => {
    const phone = await renderScanner({ cameraPermission: 'blocked' });

    await pasteText(phone, `Join us! ${LINK} see you there`);

    expect(getState(phone, 'inbox').invitation).toEqual(SECRET);
    expect(screen).toHavePathname('/join');
  });

  test('a truncated link inside a pasted message reaches Join as malformed', async () => {
    const phone = await renderScanner();

    await pasteText(phone, `Join us! ${LINK.slice(0, -5)}`);

    expect(getState(phone, 'inbox').invitation).toBe('malformed');
  });

  test('an empty clipboard gets a message', async () => {
    await pasteText(await renderScanner(), '');

    expect(screen.getByText('No invitation link to paste')).toBeOnTheScreen();
  });

  test.each([
    ['a link opens Join', LINK, '/join'],
    ['other text stays on the scanner', 'hello', '/fixture'],
  ])('in the link field, %s', async (_title, text, pathname) => {
    const phone = await renderScanner();
    await pressButton(phone, 'Enter link');

    fireEvent.changeText(screen.getByLabelText('Invitation link'), text);
    await pressButton(phone, 'Continue');

    expect(screen).toHavePathname(pathname);
  });
});

describe('Join', () => {
  async function createInvitedPhone() {
    const scenario = await createCrewScenario();
    const link = await getInvitationLink(scenario.alex);
    return { ...scenario, link, kofi: await startPhone(scenario.server) };
  }

  async function renderJoin(phone: FakePhone, link: string): Promise<void> {
    phone.services.inbox.receiveInvitationText(link);
    await renderFixture({ render: () => <JoinScreen /> }, { phone });
  }

  async function submitName(phone: FakePhone, displayName: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
    await pressButton(phone, 'Join crew');
  }

  test("shows the crew's name before anyone is admitted", async () => {
    const { alex, kofi, link } = await createInvitedPhone();

    await renderJoin(kofi, link);

    expect(screen.getByText('Join Main Stage?')).toBeOnTheScreen();
    expect(getSeenMember(alex, kofi)).toBeUndefined();
  });

  test('admits the user under the typed name', async () => {
    const { alex, kofi, link } = await createInvitedPhone();
    await renderJoin(kofi, link);

    await submitName(kofi, ' Kofi ');

    expect(getSeenMember(alex, kofi).displayName).toBe('Kofi');
  });

  test('drops the invitation from memory when it closes', async () => {
    const { kofi, link } = await createInvitedPhone();
    await renderJoin(kofi, link);

    await pressButton(kofi, 'Back');

    expect(getState(kofi, 'inbox').invitation).toBeNull();
  });

  test('names an expired invitation', async () => {
    const { alex, sam, kofi, link, clock } = await createInvitedPhone();
    for (const phone of [alex, sam, kofi]) phone.lifecycle.setForeground(false);
    await clock.advance(DAY_MS + 1000);

    await renderJoin(kofi, link);

    expect(screen.getByText('Invitation expired')).toBeOnTheScreen();
  });

  test('an invitation stopped after the preview is explained, and the name is kept', async () => {
    const { alex, kofi, link } = await createInvitedPhone();
    await renderJoin(kofi, link);
    await alex.services.invitations.stopInvitations();

    await submitName(kofi, 'Kofi');

    expect(screen.getByText('Invitation stopped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Kofi');
  });

  test('a newer link clears the error and keeps the name', async () => {
    const { alex, kofi, link } = await createInvitedPhone();
    await renderJoin(kofi, link);
    await alex.services.invitations.replaceInvitation();
    await submitName(kofi, 'Kofi');
    const newLink = await getInvitationLink(alex);

    act(() => kofi.services.inbox.receiveInvitationText(newLink));
    await advanceTime(kofi);

    expect(screen.queryByText('Invitation replaced')).toBeNull();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Kofi');
  });

  test('field case 12: a truncated key is malformed before any request', async () => {
    const phone = createFakePhone();

    await renderJoin(phone, `https://thataway.example/join#${'A'.repeat(22)}.AAAA`);

    expect(screen.getByText('Invitation link is incomplete')).toBeOnTheScreen();
    expect(phone.link.requests).toEqual([]);
  });

  test('Try again repeats a failed preview', async () => {
    const { kofi, link } = await createInvitedPhone();
    kofi.link.setMode('failing');
    await renderJoin(kofi, link);
    kofi.link.setMode('online');

    await pressButton(kofi, 'Try again');

    expect(screen.getByText('Join Main Stage?')).toBeOnTheScreen();
  });

  test('a failed preview repeats by itself when the connection returns', async () => {
    const { kofi, link } = await createInvitedPhone();
    kofi.setOnline(false);
    await renderJoin(kofi, link);
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    act(() => kofi.setOnline(true));
    await advanceTime(kofi);

    expect(screen.getByText('Join Main Stage?')).toBeOnTheScreen();
  });

  test('an invitation to the current crew opens the Map', async () => {
    const { sam, link } = await createInvitedPhone();

    await renderJoin(sam, link);

    expect(screen).toHavePathname('/map');
  });

  test.each([
    ['Stay in my crew', 'Night Owls'],
    ['Leave and join', 'Main Stage'],
  ])('answering a switch with "%s" leaves the user in %s', async (answer, crewName) => {
    const { kofi, link } = await createInvitedPhone();
    await createCrew(kofi, 'Night Owls');
    await renderJoin(kofi, link);
    await submitName(kofi, 'Kofi');

    await pressButton(kofi, answer);

    expect(getState(kofi, 'crew').name).toBe(crewName);
  });
});
