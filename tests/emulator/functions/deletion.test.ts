import * as logger from 'firebase-functions/logger';

import { auth, firestore } from '@/functions/src/runtime/admin';
import { findDatabaseTraces } from '@/tests/support/databaseScan';

import {
  callAs,
  createAccount,
  createTestCrew,
  expectOnlyOrganizer,
  expectRefusal,
  joinCrewAs,
  leaveCrewAs,
  readMemberUids,
  runBeforeNextCommit,
  seedRecords,
  type TestCrew,
} from '../support/server';

jest.mock('firebase-functions/logger');

let crew: TestCrew;

beforeEach(async () => {
  crew = await createTestCrew();
  await seedRecords(crew.crewId, crew.member.uid, crew.organizer.uid);
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => firestore.terminate());

function deleteCrew(): Promise<unknown> {
  return callAs(crew.organizer.uid, 'deleteCrew', { crewId: crew.crewId });
}

function deleteAccount(uid: string): Promise<unknown> {
  return callAs(uid, 'deleteAccount', {});
}

/** Fails `deletion` after the crew is marked as deleted and before its records are gone. */
async function interruptDeletion(deletion: () => Promise<unknown>): Promise<void> {
  const deleteSpy = jest.spyOn(firestore, 'recursiveDelete');
  deleteSpy.mockRejectedValue(new Error('Simulated outage'));
  await expect(deletion()).rejects.toMatchObject({ code: 'unknown' });
  deleteSpy.mockRestore();
  expect(await findDatabaseTraces(crew.crewId)).toContain(`crews/${crew.crewId}`);
}

describe('deleteCrew', () => {
  it('leaves no trace of the crew, and succeeds when repeated', async () => {
    await deleteCrew();
    await deleteCrew();
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });

  it('spares other crews', async () => {
    const otherCrew = await createTestCrew();
    await deleteCrew();
    expect(await readMemberUids(otherCrew.crewId)).toHaveLength(3);
  });

  it('logs the fault that stops it', async () => {
    await interruptDeletion(deleteCrew);
    expect(logger.error).toHaveBeenCalledWith('Callable deleteCrew failed', expect.any(Error));
  });

  it('reads as deleted once it has stopped halfway', async () => {
    await interruptDeletion(deleteCrew);
    const response = await callAs(crew.member.uid, 'getMembershipStatus', { crewId: crew.crewId });
    expect(response.status).toBe('crew-deleted');
  });

  it('admits nobody while it is marked as deleted', async () => {
    await firestore.doc(`crews/${crew.crewId}`).update({ deleted: true });
    await expectRefusal(joinCrewAs(await createAccount(), crew.token), 'crew-deleted');
  });

  it.each([
    ['deleteCrew', deleteCrew],
    ['leaveCrew', () => leaveCrewAs(crew.organizer, crew.crewId)],
    ['deleteAccount', () => deleteAccount(crew.organizer.uid)],
  ])('is completed by %s after it stopped halfway', async (_name, sendRequest) => {
    await interruptDeletion(deleteCrew);
    await sendRequest();
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });
});

describe('deleteAccount', () => {
  it('deletes the auth user, and succeeds when repeated', async () => {
    await deleteAccount(crew.member.uid);
    await deleteAccount(crew.member.uid);
    await expect(auth.getUser(crew.member.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('leaves no trace of a member, and keeps their crew', async () => {
    await deleteAccount(crew.member.uid);
    expect(await findDatabaseTraces(crew.member.uid)).toEqual([]);
    await expectOnlyOrganizer(crew.crewId, crew.organizer.uid);
  });

  it('deletes the organized crew and the membership of another', async () => {
    const otherCrew = await createTestCrew();
    await joinCrewAs(crew.organizer.uid, otherCrew.token);
    await seedRecords(otherCrew.crewId, crew.organizer.uid, otherCrew.member.uid);
    await deleteAccount(crew.organizer.uid);
    expect(await findDatabaseTraces(crew.organizer.uid)).toEqual([]);
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
    expect(await readMemberUids(otherCrew.crewId)).toHaveLength(3);
  });

  it("clears a member's references in a crew whose deletion stopped halfway", async () => {
    await interruptDeletion(deleteCrew);
    await deleteAccount(crew.member.uid);
    expect(await findDatabaseTraces(crew.member.uid)).toEqual([]);
  });

  it('keeps the account when it stops halfway, and completes when repeated', async () => {
    const { uid } = crew.organizer;
    await interruptDeletion(() => deleteAccount(uid));
    expect(await auth.getUser(uid)).toMatchObject({ uid });
    await deleteAccount(uid);
    expect(await findDatabaseTraces(uid)).toEqual([]);
  });

  it('deletes a membership that is created while it runs', async () => {
    const otherCrew = await createTestCrew();
    runBeforeNextCommit(() => joinCrewAs(crew.member.uid, otherCrew.token));
    await deleteAccount(crew.member.uid);
    expect(await findDatabaseTraces(crew.member.uid)).toEqual([]);
  });

  it('leaves no crew without an organizer when the role arrives as it runs', async () => {
    runBeforeNextCommit(() => leaveCrewAs(crew.organizer, crew.crewId));
    await deleteAccount(crew.member.uid);
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });
});
