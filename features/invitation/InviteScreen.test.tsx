import { act, screen } from 'expo-router/testing-library';
import QRCode from 'react-native-qrcode-svg';

import fixtures from '@/dev/fixtures/invite';
import { parseInvitationLink } from '@/lib/invitationLink';
import { createCrewScenario, getState, startPhone } from '@/tests/support/crewScenario';
import { pressDialogButton } from '@/tests/support/pressDialogButton';
import { advanceTime, pressButton, renderApp, testFixtures } from '@/tests/support/renderFixture';

testFixtures(fixtures);

async function openInvite() {
  const scenario = await createCrewScenario();
  await renderApp(scenario.alex, '/invite');
  return scenario;
}

function getShownLink() {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

/** Resolves with the error code that a phone outside the crew gets for `link`; null if none. */
async function previewAsStranger(server, link) {
  const stranger = await startPhone(server);
  const errorCode = stranger.services.admission.previewInvitation(parseInvitationLink(link)).then(
    () => null,
    (error) => error.code,
  );
  await advanceTime(stranger);
  return errorCode;
}

test('the QR code holds a link that admits a stranger', async () => {
  const { server } = await openInvite();

  expect(await previewAsStranger(server, getShownLink())).toBeNull();
});

test('Share link shares the link of the QR code', async () => {
  const { alex } = await openInvite();

  await pressButton(alex, 'Share link');

  expect(alex.shareSheet.sharedTexts).toEqual([expect.stringContaining(getShownLink())]);
});

test('Go to map opens the map', async () => {
  const { alex } = await openInvite();

  await pressButton(alex, 'Go to map');

  expect(screen).toHavePathname('/map');
});

test('Replace link shows a new code and invalidates the old one', async () => {
  const { alex, server } = await openInvite();
  const oldLink = getShownLink();

  await pressButton(alex, 'Replace link');
  await pressDialogButton(alex, 'Replace link');

  expect(getShownLink()).not.toBe(oldLink);
  expect(await previewAsStranger(server, oldLink)).toBe('invitation-replaced');
});

test('cancelling the confirmation keeps the invitation active', async () => {
  const { alex, server } = await openInvite();

  await pressButton(alex, 'Stop invitations');
  await pressDialogButton(alex, 'Keep inviting');

  expect(await previewAsStranger(server, getShownLink())).toBeNull();
});

test('Stop invitations removes the code and invalidates its link', async () => {
  const { alex, server } = await openInvite();
  const oldLink = getShownLink();

  await pressButton(alex, 'Stop invitations');
  await pressDialogButton(alex, 'Stop invitations');

  expect(screen.getByText('Invitations are stopped')).toBeOnTheScreen();
  expect(await previewAsStranger(server, oldLink)).toBe('invitation-stopped');
});

test('a failed stop shows the error and keeps the code', async () => {
  const { alex } = await openInvite();
  const oldLink = getShownLink();
  await pressButton(alex, 'Stop invitations');
  alex.link.setMode('failing');

  await pressDialogButton(alex, 'Stop invitations');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(getShownLink()).toBe(oldLink);
});

test('one tap creates a new link after a stop', async () => {
  const { alex, server } = await openInvite();
  await pressButton(alex, 'Stop invitations');
  await pressDialogButton(alex, 'Stop invitations');

  await pressButton(alex, 'Create a new link');

  expect(await previewAsStranger(server, getShownLink())).toBeNull();
});

test('the code disappears when the invitation expires while it is shown', async () => {
  const { alex } = await openInvite();
  const { expiresAtMs } = getState(alex, 'crew').invitation;

  act(() => alex.services.stores.time.setState({ correctedNowMs: expiresAtMs }));

  expect(screen.getByText('This invitation expired')).toBeOnTheScreen();
});

test('offline, the saved code shows with a note', async () => {
  const { alex } = await createCrewScenario();
  alex.setOnline(false);

  await renderApp(alex, '/invite');

  expect(screen.getByRole('img', { name: 'Invitation QR code' })).toBeOnTheScreen();
  expect(screen.getByText(/This is your saved code/)).toBeOnTheScreen();
});

test('the invitation loads without a tap when the connection returns', async () => {
  const { alex } = await createCrewScenario();
  alex.services.stores.crew.setState({ invitation: null });
  alex.setOnline(false);
  await renderApp(alex, '/invite');
  expect(screen.getByText('Inviting needs internet')).toBeOnTheScreen();

  act(() => alex.setOnline(true));
  await advanceTime(alex);

  expect(screen.getByText('expires in 24 h')).toBeOnTheScreen();
});
