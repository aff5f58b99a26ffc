import { firestore } from '@/functions/src/runtime/admin';
import { MAX_CREW_MEMBERS, MAX_ORGANIZED_CREWS } from '@/packages/shared';
import { findDatabaseTraces } from '@/tests/support/databaseScan';

import { generateId } from '../support/generateId';
import {
  callAs,
  createAccount,
  createCrewAs,
  createTestCrew,
  ENCODED_NAME,
  expectOnlyOrganizer,
  expectRefusal,
  expireInvitation,
  joinCrewAs,
  leaveCrewAs,
  readMemberUids,
  readSubcollection,
  runBeforeNextCommit,
  type TestCrew,
} from '../support/server';

afterAll(() => firestore.terminate());

function createAccounts(accountCount: number): Promise<string[]> {
  return Promise.all(Array.from({ length: accountCount }, createAccount));
}

function stopInvitations({ crewId, token, organizer }: TestCrew): Promise<unknown> {
  return callAs(organizer.uid, 'stopInvitations', { crewId, token });
}

function replaceInvitation({ crewId, token, organizer }: TestCrew): Promise<unknown> {
  const supersedes = { token, state: 'active' } as const;
  return callAs(organizer.uid, 'replaceInvitation', { crewId, supersedes });
}

function deleteCrew({ crewId, organizer }: TestCrew): Promise<unknown> {
  return callAs(organizer.uid, 'deleteCrew', { crewId });
}

async function fillCrew({ crewId }: TestCrew, memberCount: number): Promise<void> {
  const members = await readSubcollection(crewId, 'members');
  const batch = firestore.batch();
  for (let colorIndex = members.length; colorIndex < memberCount; colorIndex += 1) {
    const uid = generateId();
    const member = { ...members[0], uid, colorIndex, role: 'member' };
    batch.create(firestore.doc(`crews/${crewId}/members/${uid}`), member);
  }
  await batch.commit();
}

describe('createCrew', () => {
  it('makes the caller the organizer, not yet sharing', async () => {
    const [uid, crewId] = [await createAccount(), generateId()];
    const { member } = await createCrewAs(uid, crewId);
    expect(member).toMatchObject({ colorIndex: 0, sharingState: 'none', sharingRevision: 0 });
    await expectOnlyOrganizer(crewId, uid);
  });

  it('creates one crew for simultaneous repeats', async () => {
    const [uid, crewId] = [await createAccount(), generateId()];
    const [first, second] = await Promise.all([
      createCrewAs(uid, crewId),
      createCrewAs(uid, crewId),
    ]);
    expect(second).toMatchObject({ keySalt: first.keySalt, member: first.member });
  });

  it("refuses the id of someone else's crew", async () => {
    const { crewId } = await createTestCrew();
    await expectRefusal(createCrewAs(await createAccount(), crewId), 'crew-id-conflict');
  });

  it('refuses an 11th crew, and still answers a repeat of the 10th', async () => {
    const uid = await createAccount();
    const crewIds = Array.from({ length: MAX_ORGANIZED_CREWS }, generateId);
    for (const crewId of crewIds) await createCrewAs(uid, crewId);
    await expectRefusal(createCrewAs(uid), 'crew-limit-reached');
    await expect(createCrewAs(uid, crewIds.at(-1))).resolves.toMatchObject({ member: { uid } });
  });

  it("refuses a deleted account's token", async () => {
    await expectRefusal(createCrewAs(generateId()), 'account-deleted');
  });

  it('leaves nothing behind when it races deleteAccount', async () => {
    const uid = await createAccount();
    runBeforeNextCommit(() => callAs(uid, 'deleteAccount', {}));
    await expectRefusal(createCrewAs(uid), 'account-deleted');
    expect(await findDatabaseTraces(uid)).toEqual([]);
  });
});

describe('previewInvitation', () => {
  it('gives the encrypted name and the size, and admits nobody', async () => {
    const { crewId, token } = await createTestCrew();
    const preview = await callAs(generateId(), 'previewInvitation', { token });
    expect(preview).toMatchObject({ crewId, encName: ENCODED_NAME, memberCount: 3 });
    expect(await readMemberUids(crewId)).toHaveLength(3);
  });
});

describe('an invitation that admits nobody', () => {
  const closedStates = [
    ['invitation-expired', (crew: TestCrew) => expireInvitation(crew.token)],
    ['invitation-stopped', stopInvitations],
    ['invitation-replaced', replaceInvitation],
    ['crew-full', (crew: TestCrew) => fillCrew(crew, MAX_CREW_MEMBERS)],
  ] as const;

  it.each([...closedStates, ['invitation-not-found', deleteCrew] as const])(
    'fails preview and join with %s',
    async (code, closeInvitation) => {
      const [crew, uid] = [await createTestCrew(), await createAccount()];
      await closeInvitation(crew);
      await expectRefusal(callAs(uid, 'previewInvitation', { token: crew.token }), code);
      await expectRefusal(joinCrewAs(uid, crew.token), code);
    },
  );

  it.each(closedStates)('recognizes an existing member despite %s', async (_code, close) => {
    const crew = await createTestCrew();
    await close(crew);
    const preview = await callAs(crew.member.uid, 'previewInvitation', { token: crew.token });
    expect(preview.crewId).toBe(crew.crewId);
    expect(await joinCrewAs(crew.member.uid, crew.token)).toEqual(crew.member);
  });
});

describe('joinCrew', () => {
  it('admits a member who is not yet sharing', async () => {
    const { member } = await createTestCrew();
    expect(member).toMatchObject({ role: 'member', sharingState: 'none', sharingRevision: 0 });
  });

  it('reuses the lowest free colorIndex', async () => {
    const { crewId, token, member } = await createTestCrew();
    await leaveCrewAs(member, crewId);
    expect(await joinCrewAs(await createAccount(), token)).toMatchObject({ colorIndex: 1 });
  });

  it('creates one member and one notification for simultaneous repeats', async () => {
    const [{ crewId, token }, uid] = [await createTestCrew(), await createAccount()];
    const [first, second] = await Promise.all([joinCrewAs(uid, token), joinCrewAs(uid, token)]);
    expect(second).toEqual(first);
    const notifications = await readSubcollection(crewId, 'notifications');
    expect(notifications.filter((entry) => entry.uid === uid)).toMatchObject([{ type: 'joined' }]);
  });

  it('admits 30 simultaneous joins, each with its own colorIndex', async () => {
    const [{ crewId, token }, uids] = [await createTestCrew(), await createAccounts(30)];
    await Promise.all(uids.map((uid) => joinCrewAs(uid, token)));
    const members = await readSubcollection(crewId, 'members');
    expect(new Set(members.map((member) => member.colorIndex)).size).toBe(33);
  });

  it('refuses the 51st member among simultaneous joins', async () => {
    const [crew, uids] = [await createTestCrew(), await createAccounts(6)];
    await fillCrew(crew, MAX_CREW_MEMBERS - 2);
    const results = await Promise.allSettled(uids.map((uid) => joinCrewAs(uid, crew.token)));
    expect(results.filter((result) => result.status === 'rejected')).toMatchObject(
      Array(4).fill({ reason: { details: { code: 'crew-full' } } }),
    );
    expect(await readMemberUids(crew.crewId)).toHaveLength(MAX_CREW_MEMBERS);
  });

  it("refuses a deleted account's token", async () => {
    const { token } = await createTestCrew();
    await expectRefusal(joinCrewAs(generateId(), token), 'account-deleted');
  });

  it('is refused when a stop commits first', async () => {
    const [crew, uid] = [await createTestCrew(), await createAccount()];
    runBeforeNextCommit(() => stopInvitations(crew));
    await expectRefusal(joinCrewAs(uid, crew.token), 'invitation-stopped');
    expect(await readMemberUids(crew.crewId)).not.toContain(uid);
  });

  it('leaves nothing behind when a crew deletion commits first', async () => {
    const [crew, uid] = [await createTestCrew(), await createAccount()];
    runBeforeNextCommit(() => deleteCrew(crew));
    await expectRefusal(joinCrewAs(uid, crew.token), 'invitation-not-found');
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });

  it('leaves nothing behind when it commits during a crew deletion', async () => {
    const [crew, uid] = [await createTestCrew(), await createAccount()];
    runBeforeNextCommit(() => joinCrewAs(uid, crew.token));
    await deleteCrew(crew);
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });

  it('leaves nothing behind when it races deleteAccount', async () => {
    const [{ token }, uid] = [await createTestCrew(), await createAccount()];
    runBeforeNextCommit(() => callAs(uid, 'deleteAccount', {}));
    await expectRefusal(joinCrewAs(uid, token), 'account-deleted');
    expect(await findDatabaseTraces(uid)).toEqual([]);
  });
});
