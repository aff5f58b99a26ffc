import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '@/functions/src/runtime/admin';
import { type CallableName, callableSchemas, MINUTE_MS } from '@/packages/shared';

import { generateId } from '../support/generateId';
import {
  callAs,
  createTestCrew,
  expectRefusal,
  readSubcollection,
  removeMember,
  type TestCrew,
} from '../support/server';

const CALLABLE_NAMES = Object.keys(callableSchemas) as CallableName[];

afterAll(() => firestore.terminate());

describe.each(CALLABLE_NAMES)('%s', (name) => {
  it('refuses a caller who is not signed in', async () => {
    await expectRefusal(callAs(null, name, {}), 'unauthenticated');
  });

  it('refuses a request that does not match its schema', async () => {
    await expectRefusal(callAs(generateId(), name, { crewId: '../x' } as never), 'invalid-request');
  });
});

describe('calls for the organizer', () => {
  let crew: TestCrew;
  beforeAll(async () => {
    crew = await createTestCrew();
  });

  function buildRequest(name: string, crewId: string): never {
    const { token } = crew;
    const { uid, joinedAtMs } = crew.secondMember;
    return {
      createInvitation: { crewId, supersedes: null },
      replaceInvitation: { crewId, supersedes: { token, state: 'active' } },
      stopInvitations: { crewId, token },
      removeMember: { crewId, uid, joinedAtMs },
      transferOrganizerRole: { crewId, uid },
      deleteCrew: { crewId },
    }[name] as never;
  }

  const names = [
    'createInvitation',
    'replaceInvitation',
    'stopInvitations',
    'removeMember',
    'transferOrganizerRole',
  ] as const;

  it.each([...names, 'deleteCrew'] as const)('%s refuses a member', async (name) => {
    const call = callAs(crew.member.uid, name, buildRequest(name, crew.crewId));
    await expectRefusal(call, 'not-organizer');
  });

  it.each([...names, 'deleteCrew'] as const)('%s refuses an outsider', async (name) => {
    await expectRefusal(callAs(generateId(), name, buildRequest(name, crew.crewId)), 'not-member');
  });

  it.each(names)('%s reports a crew that no longer exists', async (name) => {
    const call = callAs(crew.organizer.uid, name, buildRequest(name, generateId()));
    await expectRefusal(call, 'crew-deleted');
  });
});

describe('getMembershipStatus', () => {
  async function getStatus(uid: string, crewId: string | null): Promise<string | null> {
    return (await callAs(uid, 'getMembershipStatus', { crewId })).status;
  }

  it('answers a probe with the server time', async () => {
    const startedAtMs = Date.now();
    const response = await callAs(generateId(), 'getMembershipStatus', { crewId: null });
    expect(response.status).toBeNull();
    expect(response.serverTimeMs).toBeGreaterThanOrEqual(startedAtMs);
  });

  it('answers "member" after one read', async () => {
    const { crewId, member } = await createTestCrew();
    const readSpy = jest.spyOn(firestore, 'getAll');
    expect(await getStatus(member.uid, crewId)).toBe('member');
    expect(readSpy).toHaveBeenCalledTimes(1);
    readSpy.mockRestore();
  });

  it('answers "removed" after a removal', async () => {
    const crew = await createTestCrew();
    await removeMember(crew, crew.member);
    expect(await getStatus(crew.member.uid, crew.crewId)).toBe('removed');
  });

  it('answers "crew-deleted" after a deletion', async () => {
    const { crewId, organizer, member } = await createTestCrew();
    await callAs(organizer.uid, 'deleteCrew', { crewId });
    expect(await getStatus(member.uid, crewId)).toBe('crew-deleted');
  });
});

describe('sendFindRequest', () => {
  async function readRequesterUids(crewId: string): Promise<string[]> {
    const notifications = await readSubcollection(crewId, 'notifications');
    return notifications.filter(({ type }) => type === 'find-request').map(({ uid }) => uid);
  }

  it('notifies once for simultaneous requests', async () => {
    const { crewId, member } = await createTestCrew();
    const sendRequest = () => callAs(member.uid, 'sendFindRequest', { crewId });
    await Promise.allSettled([sendRequest(), sendRequest(), sendRequest()]);
    expect(await readRequesterUids(crewId)).toEqual([member.uid]);
  });

  it('refuses a second request within a minute', async () => {
    const { crewId, member } = await createTestCrew();
    await callAs(member.uid, 'sendFindRequest', { crewId });
    await expectRefusal(callAs(member.uid, 'sendFindRequest', { crewId }), 'rate-limited');
  });

  it('accepts another request after a minute', async () => {
    const { crewId, member } = await createTestCrew();
    await callAs(member.uid, 'sendFindRequest', { crewId });
    await firestore
      .doc(`crews/${crewId}/members/${member.uid}`)
      .update({ findRequestedAt: Timestamp.fromMillis(Date.now() - MINUTE_MS) });
    await callAs(member.uid, 'sendFindRequest', { crewId });
    expect(await readRequesterUids(crewId)).toHaveLength(2);
  });

  it('refuses an outsider', async () => {
    const { crewId } = await createTestCrew();
    await expectRefusal(callAs(generateId(), 'sendFindRequest', { crewId }), 'not-member');
  });
});
