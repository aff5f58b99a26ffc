import { firestore } from '@/functions/src/runtime/admin';
import { DAY_MS, type Invitation, type InvitationState, MINUTE_MS } from '@/packages/shared';

import { generateId } from '../support/generateId';
import {
  callAs,
  createAccount,
  createCrewAs,
  createTestCrew,
  expectRefusal,
  expireInvitation,
  joinCrewAs,
  readDocument,
  readMemberUids,
  runBeforeNextCommit,
  type TestCrew,
} from '../support/server';

let crew: TestCrew;

beforeEach(async () => {
  crew = await createTestCrew();
});

afterAll(() => firestore.terminate());

async function loadInvitation(): Promise<Invitation> {
  const request = { crewId: crew.crewId, supersedes: null };
  return (await callAs(crew.organizer.uid, 'createInvitation', request)).invitation;
}

async function renewInvitation(state: InvitationState): Promise<Invitation> {
  const request = { crewId: crew.crewId, supersedes: { token: crew.token, state } };
  return (await callAs(crew.organizer.uid, 'createInvitation', request)).invitation;
}

async function replaceInvitation(state: InvitationState = 'active'): Promise<Invitation> {
  const request = { crewId: crew.crewId, supersedes: { token: crew.token, state } };
  return (await callAs(crew.organizer.uid, 'replaceInvitation', request)).invitation;
}

async function stopInvitations(token = crew.token): Promise<Invitation> {
  const request = { crewId: crew.crewId, token };
  return (await callAs(crew.organizer.uid, 'stopInvitations', request)).invitation;
}

describe('createInvitation', () => {
  it('expires in 24 hours', async () => {
    const remainingMs = (await loadInvitation()).expiresAtMs - Date.now();
    expect(remainingMs).toBeGreaterThan(DAY_MS - MINUTE_MS);
    expect(remainingMs).toBeLessThanOrEqual(DAY_MS);
  });

  it('is kept for 7 days after its expiry', async () => {
    const document = await readDocument(`invitations/${crew.token}`);
    expect(document?.deleteAt.toMillis() - document?.expiresAt.toMillis()).toBe(7 * DAY_MS);
  });

  it('creates one first invitation for simultaneous repeats', async () => {
    const [uid, crewId] = [await createAccount(), generateId()];
    await createCrewAs(uid, crewId);
    const sendRequest = () => callAs(uid, 'createInvitation', { crewId, supersedes: null });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect(second.invitation).toEqual(first.invitation);
  });

  it('reports an expired invitation without renewing it', async () => {
    await expireInvitation(crew.token);
    expect(await loadInvitation()).toMatchObject({ token: crew.token, state: 'expired' });
  });

  it('does not reopen stopped invitations when it supersedes none', async () => {
    await stopInvitations();
    expect(await loadInvitation()).toMatchObject({ token: crew.token, state: 'stopped' });
  });

  it('renews after an expiry, and the old link stays expired', async () => {
    await expireInvitation(crew.token);
    expect(await renewInvitation('expired')).toMatchObject({ state: 'active' });
    await expectRefusal(joinCrewAs(await createAccount(), crew.token), 'invitation-expired');
  });

  it('renews after a stop, once for a repeated request', async () => {
    await stopInvitations();
    const renewed = await renewInvitation('stopped');
    expect(renewed.state).toBe('active');
    expect(await renewInvitation('stopped')).toEqual(renewed);
  });

  it('does nothing when the superseded invitation has been stopped since', async () => {
    await expireInvitation(crew.token);
    await stopInvitations();
    expect(await renewInvitation('expired')).toMatchObject({ token: crew.token, state: 'stopped' });
  });

  it('renews after the TTL policy has deleted the last invitation', async () => {
    await firestore.doc(`invitations/${crew.token}`).delete();
    expect(await renewInvitation('expired')).toMatchObject({ state: 'active' });
  });
});

describe('replaceInvitation', () => {
  it('gives a new link that admits members', async () => {
    const { token } = await replaceInvitation();
    expect(token).not.toBe(crew.token);
    expect(await joinCrewAs(await createAccount(), token)).toMatchObject({ role: 'member' });
  });

  it('replaces once for a repeated request', async () => {
    const replacement = await replaceInvitation();
    expect(await replaceInvitation()).toEqual(replacement);
  });

  it.each(['active', 'stopped'] as const)(
    'never reopens a stopped invitation that it names as %s',
    async (state) => {
      await stopInvitations();
      expect(await replaceInvitation(state)).toMatchObject({ token: crew.token, state: 'stopped' });
    },
  );

  it('does nothing when a stop commits first', async () => {
    runBeforeNextCommit(stopInvitations);
    expect(await replaceInvitation()).toMatchObject({ token: crew.token, state: 'stopped' });
  });
});

describe('stopInvitations', () => {
  it('keeps the members', async () => {
    await stopInvitations();
    expect(await readMemberUids(crew.crewId)).toHaveLength(3);
  });

  it('also stops a replacement that the phone has not seen', async () => {
    const { token } = await replaceInvitation();
    expect(await stopInvitations()).toMatchObject({ token, state: 'stopped' });
    await expectRefusal(joinCrewAs(await createAccount(), token), 'invitation-stopped');
  });

  it('spares a renewed invitation when a duplicate arrives late', async () => {
    await stopInvitations();
    const renewed = await renewInvitation('stopped');
    expect(await stopInvitations()).toEqual(renewed);
  });

  it("refuses another crew's token", async () => {
    const otherCrew = await createTestCrew();
    await expectRefusal(stopInvitations(otherCrew.token), 'invitation-not-found');
  });
});
