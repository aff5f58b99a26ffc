import { firestore } from '@/functions/src/runtime/admin';
import { findDatabaseTraces } from '@/tests/support/databaseScan';

import { generateId } from '../support/generateId';
import {
  callAs,
  createAccount,
  createTestCrew,
  expectOnlyOrganizer,
  expectRefusal,
  joinCrewAs,
  leaveCrewAs,
  readDocument,
  readMemberUids,
  readSubcollection,
  removeMember,
  runBeforeNextCommit,
  seedRecords,
  type TestCrew,
} from '../support/server';

let crew: TestCrew;

beforeEach(async () => {
  crew = await createTestCrew();
});

afterAll(() => firestore.terminate());

function transferRoleTo(uid: string): Promise<unknown> {
  return callAs(crew.organizer.uid, 'transferOrganizerRole', { crewId: crew.crewId, uid });
}

async function readKeySalt(): Promise<string> {
  return (await readDocument(`crews/${crew.crewId}`))?.keySalt;
}

describe('leaveCrew', () => {
  it.each(['member', 'organizer'] as const)('leaves no trace of the %s', async (role) => {
    const { uid } = crew[role];
    await seedRecords(crew.crewId, uid, crew.secondMember.uid);
    expect(await findDatabaseTraces(uid)).not.toEqual([]);
    await leaveCrewAs(crew[role], crew.crewId);
    expect(await findDatabaseTraces(uid)).toEqual([]);
  });

  it("keeps the meeting point and the other members' positions", async () => {
    await seedRecords(crew.crewId, crew.organizer.uid, crew.member.uid);
    await leaveCrewAs(crew.organizer, crew.crewId);
    expect(await readSubcollection(crew.crewId, 'meetingPoints')).toMatchObject([{ setBy: null }]);
    expect(await readSubcollection(crew.crewId, 'locations')).toHaveLength(1);
  });

  it("passes the organizer's role to the longest-joined member", async () => {
    await leaveCrewAs(crew.organizer, crew.crewId);
    await expectOnlyOrganizer(crew.crewId, crew.member.uid);
  });

  it('passes the role to the next member when the successor leaves first', async () => {
    runBeforeNextCommit(() => leaveCrewAs(crew.member, crew.crewId));
    await leaveCrewAs(crew.organizer, crew.crewId);
    await expectOnlyOrganizer(crew.crewId, crew.secondMember.uid);
  });

  it('passes the role on when the leaving member has just received it', async () => {
    runBeforeNextCommit(() => leaveCrewAs(crew.organizer, crew.crewId));
    await leaveCrewAs(crew.member, crew.crewId);
    await expectOnlyOrganizer(crew.crewId, crew.secondMember.uid);
  });

  it('deletes the crew when all members leave at once', async () => {
    const members = [crew.organizer, crew.member, crew.secondMember];
    await Promise.all(members.map((member) => leaveCrewAs(member, crew.crewId)));
    expect(await findDatabaseTraces(crew.crewId)).toEqual([]);
  });

  it('keeps the crew for someone who joins as the last member leaves', async () => {
    await leaveCrewAs(crew.member, crew.crewId);
    await leaveCrewAs(crew.secondMember, crew.crewId);
    const uid = await createAccount();
    runBeforeNextCommit(() => joinCrewAs(uid, crew.token));
    await leaveCrewAs(crew.organizer, crew.crewId);
    await expectOnlyOrganizer(crew.crewId, uid);
  });

  it('succeeds when repeated', async () => {
    await leaveCrewAs(crew.member, crew.crewId);
    await leaveCrewAs(crew.member, crew.crewId);
    expect(await readMemberUids(crew.crewId)).toHaveLength(2);
  });

  it('does not undo a rejoin when it arrives late', async () => {
    await leaveCrewAs(crew.member, crew.crewId);
    await joinCrewAs(crew.member.uid, crew.token);
    await leaveCrewAs(crew.member, crew.crewId);
    expect(await readMemberUids(crew.crewId)).toContain(crew.member.uid);
  });

  it('completes a leave that stopped after the member document', async () => {
    await seedRecords(crew.crewId, crew.member.uid, crew.secondMember.uid);
    for (const subcollection of ['members', 'locations', 'arrivals', 'rangingSessions']) {
      await firestore.doc(`crews/${crew.crewId}/${subcollection}/${crew.member.uid}`).delete();
    }
    await leaveCrewAs(crew.member, crew.crewId);
    expect(await findDatabaseTraces(crew.member.uid)).toEqual([]);
  });
});

describe('removeMember', () => {
  it('leaves no trace of the member', async () => {
    await seedRecords(crew.crewId, crew.member.uid, crew.secondMember.uid);
    await removeMember(crew, crew.member);
    expect(await findDatabaseTraces(crew.member.uid)).toEqual([]);
  });

  it('replaces keySalt, once for a repeated request', async () => {
    const originalSalt = await readKeySalt();
    await removeMember(crew, crew.member);
    const replacedSalt = await readKeySalt();
    await removeMember(crew, crew.member);
    expect(replacedSalt).not.toBe(originalSalt);
    expect(await readKeySalt()).toBe(replacedSalt);
  });

  it('keeps the old link from bringing the member back', async () => {
    await removeMember(crew, crew.member);
    await expectRefusal(joinCrewAs(crew.member.uid, crew.token), 'invitation-replaced');
  });

  it('does not reopen stopped invitations', async () => {
    const { crewId, token, organizer } = crew;
    await callAs(organizer.uid, 'stopInvitations', { crewId, token });
    await removeMember(crew, crew.member);
    const response = await callAs(organizer.uid, 'createInvitation', { crewId, supersedes: null });
    expect(response.invitation).toMatchObject({ token, state: 'stopped' });
  });

  it('does not undo a rejoin by a new link when it arrives late', async () => {
    await removeMember(crew, crew.member);
    const request = { crewId: crew.crewId, supersedes: null };
    const { invitation } = await callAs(crew.organizer.uid, 'createInvitation', request);
    await joinCrewAs(crew.member.uid, invitation.token);
    await removeMember(crew, crew.member);
    expect(await readMemberUids(crew.crewId)).toContain(crew.member.uid);
  });

  it('refuses to remove the organizer', async () => {
    await expectRefusal(removeMember(crew, crew.organizer), 'invalid-request');
  });

  it('is refused when the member becomes the organizer first', async () => {
    runBeforeNextCommit(() => transferRoleTo(crew.member.uid));
    await expectRefusal(removeMember(crew, crew.member), 'not-organizer');
    await expectOnlyOrganizer(crew.crewId, crew.member.uid);
  });
});

describe('transferOrganizerRole', () => {
  it('moves the role, and succeeds when repeated', async () => {
    await transferRoleTo(crew.member.uid);
    await transferRoleTo(crew.member.uid);
    await expectOnlyOrganizer(crew.crewId, crew.member.uid);
  });

  it('refuses a uid that is not a member', async () => {
    await expectRefusal(transferRoleTo(generateId()), 'member-not-found');
  });

  it('keeps the organizer when the successor leaves first', async () => {
    runBeforeNextCommit(() => leaveCrewAs(crew.member, crew.crewId));
    await expectRefusal(transferRoleTo(crew.member.uid), 'member-not-found');
    await expectOnlyOrganizer(crew.crewId, crew.organizer.uid);
  });

  it('applies one of two competing transfers', async () => {
    runBeforeNextCommit(() => transferRoleTo(crew.secondMember.uid));
    await expectRefusal(transferRoleTo(crew.member.uid), 'not-organizer');
    await expectOnlyOrganizer(crew.crewId, crew.secondMember.uid);
  });
});
