import { base64urlnopad } from '@scure/base';

import type { CallableResponse } from '@/packages/shared';
import { EMPTY_CREW_STATE } from '@/stores/crewStore';
import { getMembership } from '@/stores/profileStore';

import type { ServiceContext } from '../context';
import { createCrewNameCipher, createDisplayNameCipher } from '../payloads';
import type { PendingAdmission } from '../storage/records';
import type { Session } from './session';

type AdmissionResponse = CallableResponse<'joinCrew'>;

/** Sends the create or the join. Repeating it returns the existing membership. */
export async function sendAdmission(
  { adapters, callFunction }: ServiceContext,
  admission: PendingAdmission,
  uid: string,
): Promise<AdmissionResponse> {
  const { crewId, crewName, displayName, token } = admission;
  const encDisplayName = base64urlnopad.encode(
    createDisplayNameCipher(admission, uid).encrypt(displayName, adapters.random),
  );
  if (token !== null) return callFunction('joinCrew', { token, encDisplayName });
  const encName = base64urlnopad.encode(
    createCrewNameCipher(admission).encrypt(crewName, adapters.random),
  );
  return callFunction('createCrew', { crewId, encName, encDisplayName });
}

/** Makes the admitted crew the active one. Resolves with whether the profile was saved. */
export function enterAdmittedCrew(
  { stores }: ServiceContext,
  session: Session,
  admission: PendingAdmission,
  { keySalt, member, serverTimeMs }: AdmissionResponse,
): Promise<boolean> {
  const { crewId, crewKey, crewName } = admission;
  const { encDisplayName, sharingRevision, ...memberFields } = member;
  const { uid, joinedAtMs } = member;
  const displayName = createDisplayNameCipher(admission, uid).decrypt(
    base64urlnopad.decode(encDisplayName),
  );

  const profile = stores.profile.getState();
  const previous = getMembership(profile);
  const isSwitch = previous !== null && previous.crewId !== crewId;
  return session.enterCrew(
    { crewId, uid, joinedAtMs, crewKey },
    {
      ...EMPTY_CREW_STATE,
      name: crewName,
      keySalts: [keySalt],
      members: { [uid]: { ...memberFields, displayName } },
    },
    {
      pendingLeaves: isSwitch ? [...profile.pendingLeaves, previous] : profile.pendingLeaves,
      sharingEndsAtMs: profile.sharingEndsAtMs,
      acknowledgedSharingState: member.sharingState,
      sharingRevision: Math.max(profile.sharingRevision, sharingRevision),
      notificationCursorMs: serverTimeMs,
    },
  );
}
