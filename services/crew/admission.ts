import { base64urlnopad } from '@scure/base';

import { AppError, getErrorCode } from '@/lib/appError';
import { hasElapsed } from '@/lib/elapsedTime';
import type { InvitationSecret } from '@/lib/model';
import { CREW_ID_BYTES, CREW_KEY_BYTES, MINUTE_MS } from '@/packages/shared';

import { createTaskQueue } from '../concurrency';
import type { ServiceContext } from '../context';
import { createCrewNameCipher } from '../payloads';
import type { PendingAdmission, Records } from '../storage/records';
import { getFoundValue } from '../storage/storedFormat';
import { isTransportFailure } from '../sync/requests';
import type { AdmissionService, InvitationPreview, MembershipService } from '../types';
import { enterAdmittedCrew, sendAdmission } from './admissionRequests';
import type { PendingLeaves } from './pendingLeaves';
import type { Session } from './session';

/** After this long, a create or join that has not reached the server no longer will. */
const MAX_REQUEST_DELAY_MS = 10 * MINUTE_MS;

interface Dependencies {
  records: Records;
  session: Session;
  pendingLeaves: PendingLeaves;
  membership: MembershipService;
}

export interface Admission extends AdmissionService {
  /** Completes a create or join that reached the server without its reply reaching the phone. */
  recoverPendingAdmission(): Promise<void>;
}

export function createAdmission(
  context: ServiceContext,
  { records, session, pendingLeaves, membership }: Dependencies,
): Admission {
  const { adapters, stores, callFunction } = context;
  const enqueue = createTaskQueue();

  async function readPendingAdmission(): Promise<PendingAdmission | null> {
    return getFoundValue(await records.pendingAdmission.read());
  }

  async function getSignedInUid(): Promise<string> {
    return (
      stores.connection.getState().signedInUid ?? context.sendRequest(() => adapters.auth.signIn())
    );
  }

  async function hasReachedServer({ crewId }: PendingAdmission): Promise<boolean> {
    const isKnownCrew =
      context.getCredentials()?.crewId === crewId ||
      stores.profile.getState().pendingLeaves.some((leave) => leave.crewId === crewId);
    if (isKnownCrew) return false;
    return (await callFunction('getMembershipStatus', { crewId })).status === 'member';
  }

  /** The user has moved on to another crew, so a membership that `admission` created must end. */
  async function abandonAdmission(admission: PendingAdmission): Promise<void> {
    if (!(await hasReachedServer(admission))) return;
    const { member } = await sendAdmission(context, admission, await getSignedInUid());
    const leave = { crewId: admission.crewId, uid: member.uid, joinedAtMs: member.joinedAtMs };
    stores.profile.setState((profile) => ({ pendingLeaves: [...profile.pendingLeaves, leave] }));
  }

  async function completeAdmission(admission: PendingAdmission): Promise<void> {
    const uid = await getSignedInUid();
    const response = await sendAdmission(context, admission, uid);
    // The next launch recovers from whichever of these steps did not happen.
    if (await enterAdmittedCrew(context, session, admission, response)) {
      await records.pendingAdmission
        .remove()
        .catch((error: unknown) => context.reportError('remove-pending-admission', error));
    }
    // An existing member keeps their old name on the server until it is changed.
    if (stores.crew.getState().members[uid]?.displayName !== admission.displayName) {
      void membership
        .changeDisplayName(admission.displayName)
        .catch((error: unknown) => context.reportError('change-display-name', error));
    }
  }

  async function admit(fields: Omit<PendingAdmission, 'sentAtMs'>): Promise<void> {
    const previous = await readPendingAdmission();
    if (previous && previous.crewId !== fields.crewId) await abandonAdmission(previous);
    await pendingLeaves.completeLeave(fields.crewId);

    const admission = { ...fields, sentAtMs: context.getCorrectedNowMs() };
    await records.pendingAdmission.write(admission);
    try {
      await completeAdmission(admission);
    } catch (error) {
      if (getErrorCode(error) !== 'account-deleted') throw error;
      // The account's deletion was never acknowledged to this phone: continue as a new guest.
      await adapters.auth.signOut();
      stores.connection.setState({ signedInUid: null });
      await completeAdmission(admission);
    }
  }

  function getRelation(crewId: string): InvitationPreview['relation'] {
    const { activeCrewId } = stores.profile.getState();
    if (activeCrewId === null) return 'new';
    if (activeCrewId !== crewId) return 'switch';
    return context.getCredentials() ? 'current' : 'rejoin';
  }

  let latestPreview: { secret: InvitationSecret; preview: InvitationPreview } | null = null;

  async function previewInvitation(secret: InvitationSecret): Promise<InvitationPreview> {
    const { token, crewKey } = secret;
    const { crewId, encName, memberCount } = await callFunction('previewInvitation', { token });
    let crewName: string;
    try {
      crewName = createCrewNameCipher({ crewId, crewKey }).decrypt(base64urlnopad.decode(encName));
    } catch (cause) {
      throw new AppError('invitation-malformed', { cause });
    }
    const preview = { crewId, crewName, memberCount, relation: getRelation(crewId) };
    latestPreview = { secret, preview };
    return preview;
  }

  return {
    previewInvitation,

    createCrew: ({ crewName, displayName }) =>
      enqueue(async () => {
        const previous = await readPendingAdmission();
        const isRetry = previous?.token === null && previous.crewName === crewName;
        const { crewId, crewKey } = isRetry
          ? previous
          : {
              crewId: base64urlnopad.encode(adapters.random.getBytes(CREW_ID_BYTES)),
              crewKey: adapters.random.getBytes(CREW_KEY_BYTES),
            };
        await admit({ crewId, crewKey, crewName, displayName, token: null });
      }),

    joinCrew: (secret, displayName) =>
      enqueue(async () => {
        const { crewId, crewName } =
          latestPreview?.secret === secret
            ? latestPreview.preview
            : await previewInvitation(secret);
        await admit({ ...secret, crewId, crewName, displayName });
        latestPreview = null;
      }),

    recoverPendingAdmission: () =>
      enqueue(async () => {
        try {
          const admission = await readPendingAdmission();
          if (!admission) return;
          if (await hasReachedServer(admission)) await completeAdmission(admission);
          else if (
            hasElapsed(MAX_REQUEST_DELAY_MS, admission.sentAtMs, context.getCorrectedNowMs())
          ) {
            await records.pendingAdmission.remove();
          }
        } catch (error) {
          if (!isTransportFailure(error)) context.reportError('recover-admission', error);
        }
      }),
  };
}
