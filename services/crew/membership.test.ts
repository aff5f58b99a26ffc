import {
  createCrew,
  createCrewScenario,
  getInvitationLink,
  getSeenMember,
  getSeenPosition,
  getState,
  hasCrewKey,
  joinCrew,
  recordRequests,
  relaunch,
  setForeground,
  startPhone,
  walk,
} from '@/tests/support/crewScenario';

function expectWiped(phone) {
  expect(getState(phone, 'session').status).toBe('no-crew');
  expect(getState(phone, 'crew').members).toEqual({});
  expect(hasCrewKey(phone)).toBe(false);
  expect(phone.storage.getEntries()).not.toHaveProperty('crewCache');
}

describe('leaving', () => {
  test('wipes and stops sharing at once while offline', async () => {
    const { clock, sam } = await createCrewScenario();
    sam.setOnline(false);
    await sam.services.membership.leaveCrew();
    await clock.advance(0);
    expectWiped(sam);
    expect(sam.location.getWatcherCount()).toBe(0);
    expect(sam.location.getState().isBackgroundTaskRegistered).toBe(false);
  });

  test('finishes after a restart and a reconnect', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.setOnline(false);
    await sam.services.membership.leaveCrew();
    await relaunch(sam);
    sam.setOnline(true);
    await clock.advance(0);
    expect(getSeenMember(alex, sam)).toBeUndefined();
    expect(getSeenPosition(alex, sam)).toBeUndefined();
  });

  test('field case 18: after leaving crew A for crew B, one fix gives one write to B', async () => {
    const { server, sam } = await createCrewScenario();
    const kofi = await startPhone(server);
    await createCrew(kofi, 'Second Stage');
    const getRequests = recordRequests(sam, 'writeLocation');
    await sam.services.membership.leaveCrew();
    await joinCrew(sam, kofi, 'Sam');
    const crewIds = getRequests().map((request) => request.body.crewId);
    expect(crewIds).toEqual([getState(kofi, 'profile').activeCrewId]);
  });

  test('tells the user when nothing could be saved', async () => {
    const { sam } = await createCrewScenario();
    sam.storage.failWrites();
    sam.secureStorage.failWrites();
    await sam.services.membership.leaveCrew();
    expect(getState(sam, 'inbox').toasts[0].text).toMatch(/couldn’t save that you left/);
  });

  test('a key that could not be deleted is deleted at the next launch', async () => {
    const { sam } = await createCrewScenario();
    sam.secureStorage.failWrites(1);
    await sam.services.membership.leaveCrew();
    await relaunch(sam);
    expectWiped(sam);
  });
});

describe('removal and deletion', () => {
  test('a removed phone says so and wipes', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    await alex.services.membership.removeMember(sam.account.uid);
    await clock.advance(0);
    expectWiped(sam);
    expect(getState(sam, 'profile').crewEndReason).toBe('removed');
  });

  test('a pocketed phone learns of its removal from a refused write', async () => {
    const { alex, sam } = await createCrewScenario();
    await setForeground(sam, false);
    await alex.services.membership.removeMember(sam.account.uid);
    await walk(sam, 61, 1);
    expectWiped(sam);
  });

  test('a phone that was offline learns of the deletion on reconnect', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.setOnline(false);
    await alex.services.membership.deleteCrew();
    await clock.advance(60_000);
    sam.setOnline(true);
    await clock.advance(0);
    expectWiped(sam);
    expect(getState(sam, 'profile').crewEndReason).toBe('crew-deleted');
  });

  test('the organizer who deletes the crew gets no notice of it', async () => {
    const { clock, alex } = await createCrewScenario();
    await alex.services.membership.deleteCrew();
    await clock.advance(0);
    expectWiped(alex);
    expect(getState(alex, 'profile').crewEndReason).toBeNull();
  });

  test('a failed deletion keeps the crew', async () => {
    const { alex } = await createCrewScenario();
    alex.link.setMode('failing');
    await expect(alex.services.membership.deleteCrew()).rejects.toMatchObject({
      code: 'no-connection',
    });
    expect(hasCrewKey(alex)).toBe(true);
  });

  test('a previous organizer loses the invitation', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    await alex.services.membership.transferOrganizerRole(sam.account.uid);
    await clock.advance(0);
    expect(getState(alex, 'crew').invitation).toBeNull();
  });
});

describe('invitations', () => {
  test('replacing changes the link', async () => {
    const { alex } = await createCrewScenario();
    const previousLink = await getInvitationLink(alex);
    await alex.services.invitations.replaceInvitation();
    expect(await getInvitationLink(alex)).not.toBe(previousLink);
  });

  test('loading does not reopen a stopped invitation', async () => {
    const { alex } = await createCrewScenario();
    await alex.services.invitations.stopInvitations();
    await alex.services.invitations.loadInvitation();
    expect(getState(alex, 'crew').invitation.state).toBe('stopped');
  });

  test('renewing after the expiry gives an active link', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.stop();
    alex.restart();
    await clock.advance(25 * 3_600_000);
    await relaunch(alex);
    await alex.services.invitations.renewInvitation();
    expect(getState(alex, 'crew').invitation).toMatchObject({
      state: 'active',
      expiresAtMs: clock.getNowMs() + 24 * 3_600_000,
    });
  });
});
