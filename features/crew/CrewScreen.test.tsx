import { act, fireEvent, screen } from 'expo-router/testing-library';

import fixtures from '@/dev/fixtures/crew';
import { MEETING_TARGET } from '@/packages/shared';
import {
  createCrewScenario,
  getSeenMember,
  getState,
  ORIGIN,
  recordRequests,
} from '@/tests/support/crewScenario';
import { pressDialogButton } from '@/tests/support/pressDialogButton';
import { advanceTime, pressButton, renderApp, testFixtures } from '@/tests/support/renderFixture';

testFixtures(fixtures);

async function openCrewAs(phoneName, samLocation) {
  const scenario = await createCrewScenario(samLocation);
  await renderApp(scenario[phoneName], '/crew');
  return scenario;
}

function getRow(phone) {
  return screen.getByTestId(`crew-row-${phone.account.uid}`);
}

describe('member list', () => {
  test('a member without a position is listed as joined', async () => {
    const { sam } = await openCrewAs('alex', { foreground: 'undetermined' });

    expect(getRow(sam)).toHaveTextContent(/joined, no location yet/);
  });

  test('the own row says that location is off after the permission is revoked', async () => {
    const { alex } = await openCrewAs('alex');

    alex.location.setState({ foreground: 'blocked' });
    await advanceTime(alex, 5000);

    expect(getRow(alex)).toHaveTextContent(/location is off/);
  });

  test('a row opens Direct', async () => {
    const { alex, sam } = await openCrewAs('alex');

    await pressButton(alex, /^Sam/);

    expect(screen).toHavePathname(`/direct/member/${sam.account.uid}`);
  });

  test('an arrival says where and when', async () => {
    const { alex, sam } = await openCrewAs('alex');
    void alex.services.meetingPoint.setMeetingPoint({ ...ORIGIN, label: 'Gate' });
    await advanceTime(alex);

    sam.services.arrivals.recordArrival(MEETING_TARGET);
    await advanceTime(alex);

    expect(getRow(sam)).toHaveTextContent(/reached the pin just now/);
  });

  test("a member sees none of the organizer's controls", async () => {
    await openCrewAs('sam');

    expect(screen.queryByRole('button', { name: /^(Invite|Manage|Delete crew)/ })).toBeNull();
  });
});

describe('pause', () => {
  test('Pause reaches the crew', async () => {
    const { alex, sam } = await openCrewAs('alex');

    await pressButton(alex, 'Pause sharing');

    expect(getSeenMember(sam, alex).sharingState).toBe('paused');
  });

  test('Resume reaches the crew', async () => {
    const { alex, sam } = await openCrewAs('alex');
    await pressButton(alex, 'Pause sharing');

    await pressButton(alex, 'Resume sharing');

    expect(getSeenMember(sam, alex).sharingState).toBe('sharing');
  });
});

describe("organizer's controls", () => {
  test('Remove takes the member out of the crew', async () => {
    const { alex, sam } = await openCrewAs('alex');

    await pressButton(alex, 'Manage Sam');
    await pressDialogButton(alex, /^Remove from crew/);
    await pressDialogButton(alex, 'Remove from crew');

    expect(screen.getByText(/^1 person/)).toBeOnTheScreen();
    expect(getState(sam, 'profile').crewEndReason).toBe('removed');
  });

  test('Make organizer hands over the role', async () => {
    const { alex, sam } = await openCrewAs('alex');

    await pressButton(alex, 'Manage Sam');
    await pressDialogButton(alex, /^Make organizer/);
    await pressDialogButton(alex, 'Make organizer');

    expect(screen.getByText("You're a member")).toBeOnTheScreen();
    expect(getSeenMember(sam, sam).role).toBe('organizer');
  });

  test("a member's sheet closes when that member leaves", async () => {
    const { alex, sam } = await openCrewAs('alex');
    await pressButton(alex, 'Manage Sam');

    void sam.services.membership.leaveCrew();
    await advanceTime(alex);

    expect(screen.queryByText('Make organizer')).toBeNull();
  });

  test('Delete crew deletes it on the server and shows Home', async () => {
    const { alex, server } = await openCrewAs('alex');

    await pressButton(alex, 'Delete crew');
    await pressDialogButton(alex, 'Delete for everyone');

    expect(screen).toHavePathname('/');
    expect(server.database.crews.size).toBe(0);
  });

  test('a failed deletion shows the error and keeps the crew', async () => {
    const { alex } = await openCrewAs('alex');
    await pressButton(alex, 'Delete crew');
    alex.link.setMode('failing');

    await pressDialogButton(alex, 'Delete for everyone');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getState(alex, 'session').status).toBe('in-crew');
  });

  test('a second tap during a deletion sends no second request', async () => {
    const { alex } = await openCrewAs('alex');
    await pressButton(alex, 'Delete crew');
    alex.link.setMode('hanging');
    const getDeleteRequests = recordRequests(alex, 'deleteCrew');

    await pressDialogButton(alex, 'Delete for everyone');
    await pressDialogButton(alex, 'Delete for everyone');

    expect(getDeleteRequests()).toHaveLength(1);
  });
});

describe('leave', () => {
  test('a member can leave while offline', async () => {
    const { sam } = await openCrewAs('sam');
    act(() => sam.setOnline(false));

    await pressButton(sam, 'Leave crew');
    await pressDialogButton(sam, 'Leave crew');

    expect(screen).toHavePathname('/');
    expect(getState(sam, 'session').status).toBe('no-crew');
  });

  test('an organizer hands the crew to the longest-joined member', async () => {
    const { alex, sam } = await openCrewAs('alex');

    await pressButton(alex, 'Leave crew');
    await pressDialogButton(alex, 'Hand over and leave');

    expect(getSeenMember(sam, sam).role).toBe('organizer');
  });

  test('an organizer can delete the crew instead', async () => {
    const { alex, server } = await openCrewAs('alex');

    await pressButton(alex, 'Leave crew');
    fireEvent.press(screen.getByRole('radio', { name: /^Delete it for everyone/ }));
    await pressDialogButton(alex, 'Delete for everyone');

    expect(server.database.crews.size).toBe(0);
  });

  test('an organizer who is alone deletes the crew by leaving', async () => {
    const { alex, sam, server } = await openCrewAs('alex');
    void sam.services.membership.leaveCrew();
    await advanceTime(alex);

    await pressButton(alex, 'Leave crew');
    await pressDialogButton(alex, 'Leave and delete crew');

    expect(server.database.crews.size).toBe(0);
  });
});
