import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { parseInvitationLink } from '@/lib/invitationLink';
import {
  createCrew,
  createCrewScenario,
  getInvitationLink,
  getSeenMember,
  getState,
  joinCrew,
  relaunch,
  startPhone,
  waitForErrorCode,
} from '@/tests/support/crewScenario';

const NEW_CREW = { crewName: 'Main Stage', displayName: 'Alex' };

async function createWithLostReply() {
  const server = createFakeServer();
  const phone = await startPhone(server);
  phone.link.setMode('reply-lost');
  const errorCode = await waitForErrorCode(
    server.clock,
    phone.services.admission.createCrew(NEW_CREW),
  );
  expect(errorCode).toBe('no-connection');
  phone.link.setMode('online');
  return { server, phone };
}

async function getSecret(organizer) {
  return parseInvitationLink(await getInvitationLink(organizer));
}

describe('creating a crew whose reply is lost', () => {
  test('a retry creates no second crew', async () => {
    const { server, phone } = await createWithLostReply();
    await createCrew(phone);
    expect([...server.database.crews.keys()]).toEqual([getState(phone, 'profile').activeCrewId]);
  });

  test('the next launch enters the crew', async () => {
    const { phone } = await createWithLostReply();
    await relaunch(phone);
    expect(getState(phone, 'crew').name).toBe('Main Stage');
  });

  test('creating another one deletes the first', async () => {
    const { server, phone } = await createWithLostReply();
    await createCrew(phone, 'Second Stage');
    expect([...server.database.crews.keys()]).toEqual([getState(phone, 'profile').activeCrewId]);
  });
});

describe('joining', () => {
  test('the preview shows the decrypted name and admits nobody', async () => {
    const { server, alex } = await createCrewScenario();
    const kofi = await startPhone(server);
    const preview = await kofi.services.admission.previewInvitation(await getSecret(alex));
    expect(preview).toMatchObject({ crewName: 'Main Stage', memberCount: 2, relation: 'new' });
    expect(getSeenMember(alex, kofi)).toBeUndefined();
  });

  test('a wrong key is malformed, and admits nobody', async () => {
    const { server, alex } = await createCrewScenario();
    const kofi = await startPhone(server);
    const secret = { ...(await getSecret(alex)), crewKey: new Uint8Array(32) };
    await expect(kofi.services.admission.joinCrew(secret, 'Kofi')).rejects.toMatchObject({
      code: 'invitation-malformed',
    });
    expect(getSeenMember(alex, kofi)).toBeUndefined();
  });

  test('an invitation to the current crew is recognized', async () => {
    const { alex, sam } = await createCrewScenario();
    const preview = await sam.services.admission.previewInvitation(await getSecret(alex));
    expect(preview.relation).toBe('current');
  });

  test('the sign-up quota is reported as such', async () => {
    const { server, alex } = await createCrewScenario();
    server.setSignUpQuotaExceeded(true);
    const kofi = await startPhone(server);
    await expect(joinCrew(kofi, alex, 'Kofi')).rejects.toMatchObject({ code: 'sign-up-quota' });
  });

  test('switching crews leaves the previous one', async () => {
    const { server, alex, sam } = await createCrewScenario();
    const kofi = await startPhone(server);
    await createCrew(kofi, 'Second Stage');
    await joinCrew(sam, kofi, 'Sam');
    expect(getSeenMember(alex, sam)).toBeUndefined();
    expect(getSeenMember(kofi, sam).displayName).toBe('Sam');
  });

  test('a failed switch keeps the current crew', async () => {
    const { server, alex, sam } = await createCrewScenario();
    const kofi = await startPhone(server);
    await createCrew(kofi, 'Second Stage');
    const secret = await getSecret(kofi);
    await sam.services.admission.previewInvitation(secret);
    await kofi.services.invitations.stopInvitations();
    await expect(sam.services.admission.joinCrew(secret, 'Sam')).rejects.toMatchObject({
      code: 'invitation-stopped',
    });
    expect(getState(sam, 'crew').name).toBe('Main Stage');
    expect(getSeenMember(alex, sam)).toBeDefined();
  });

  test('a leave that lands late does not undo a rejoin', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.link.setMode('delayed', 30_000);
    await sam.services.membership.leaveCrew();
    await clock.advance(1000);
    sam.link.setMode('online');
    await joinCrew(sam, alex, 'Sam');
    await clock.advance(60_000);
    expect(getState(sam, 'session').status).toBe('in-crew');
    expect(getSeenMember(alex, sam)).toBeDefined();
  });

  test('a "removed" reply that arrives after a rejoin wipes nothing', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    const lateReply = new Promise((resolve) =>
      clock.setTimer(5000, () => resolve({ status: 'removed', serverTimeMs: clock.getNowMs() })),
    );
    jest.spyOn(sam.backend.adapters.callables, 'call').mockReturnValueOnce(lateReply);
    await alex.services.membership.removeMember(sam.account.uid);
    await clock.advance(1000);
    await sam.services.membership.leaveCrew();
    await joinCrew(sam, alex, 'Sam');
    await clock.advance(5000);
    expect(getState(sam, 'session').status).toBe('in-crew');
  });

  test('field case 26: without its key, a phone rejoins as the same member', async () => {
    const { alex, sam } = await createCrewScenario();
    await sam.secureStorage.remove('crewKey');
    await relaunch(sam);
    expect(getState(sam, 'session').status).toBe('rejoin-required');
    await joinCrew(sam, alex, 'Sammy');
    expect(getState(sam, 'session').status).toBe('in-crew');
    const names = Object.values(getState(alex, 'crew').members).map((member) => member.displayName);
    expect(names).toEqual(['Alex', 'Sammy']);
  });
});
