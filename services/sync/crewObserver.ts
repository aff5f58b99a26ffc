import { shallow } from 'zustand/vanilla/shallow';

import type { CrewObserver, MemberDocument } from '@/adapters';
import type { Member } from '@/lib/model';
import { mergePosition } from '@/lib/positionMerge';
import type { CrewState } from '@/stores/crewStore';

import type { CrewCredentials, ServiceContext } from '../context';
import {
  createCrewNameCipher,
  createDisplayNameCipher,
  createMeetingPointCipher,
  createPositionCipher,
  type PayloadCipher,
} from '../payloads';

interface Callbacks {
  onServerTimestamp(timestampMs: number): void;
  /** The members in the store are current, and include this phone's. */
  onMembersSynced(ownDocument: MemberDocument): void;
  onAccessLost(): void;
}

/** Keeps `current` if nothing changed, so that screens don't render it again. */
function keepIfEqual<Value>(current: Value | undefined, next: Value): Value {
  return current !== undefined && shallow(current, next) ? current : next;
}

function indexByUid<Value>(
  current: Record<string, Value>,
  entries: [uid: string, value: Value][],
): Record<string, Value> {
  return Object.fromEntries(entries.map(([uid, value]) => [uid, keepIfEqual(current[uid], value)]));
}

/** Decrypts the server's snapshots into the crew store. */
export function createCrewObserver(
  context: ServiceContext,
  credentials: CrewCredentials,
  callbacks: Callbacks,
): CrewObserver {
  const crewStore = context.stores.crew;

  function updateField<Field extends keyof CrewState>(field: Field, value: CrewState[Field]): void {
    if (!shallow(crewStore.getState()[field], value)) crewStore.setState({ [field]: value });
  }

  /** One bad payload must not hide the other members. */
  function tryDecrypt<Value>(cipher: PayloadCipher<Value>, envelope: Uint8Array): Value | null {
    try {
      return cipher.decrypt(envelope);
    } catch (error) {
      context.reportError('decrypt-payload', error);
      return null;
    }
  }

  function decryptMember(document: MemberDocument): Member {
    const { uid, role, colorIndex, joinedAtMs, sharingState, encDisplayName } = document;
    const displayName = tryDecrypt(createDisplayNameCipher(credentials, uid), encDisplayName);
    return { uid, displayName, role, colorIndex, joinedAtMs, sharingState };
  }

  function dropEndedMemberships(previous: CrewState['members']): void {
    const { members, positions } = crewStore.getState();
    const keptPositions = Object.entries(positions).filter(([uid, position]) => {
      const member = members[uid];
      // A position can arrive ahead of its new member.
      if (!previous[uid]) return true;
      if (!member) return false;
      const hasRejoined = member.joinedAtMs !== previous[uid].joinedAtMs;
      return !hasRejoined || position.fixAtMs >= member.joinedAtMs;
    });
    updateField('positions', Object.fromEntries(keptPositions));
  }

  return {
    onCrew(crew) {
      if (!crew || crew.deleted) return callbacks.onAccessLost();
      const { name, keySalts } = crewStore.getState();
      updateField('name', tryDecrypt(createCrewNameCipher(credentials), crew.encName) ?? name);
      if (keySalts[0] !== crew.keySalt) {
        updateField('keySalts', [crew.keySalt, ...keySalts.slice(0, 1)]);
      }
    },

    onMembers(documents) {
      const ownDocument = documents.find((document) => document.uid === credentials.uid);
      if (!ownDocument) return callbacks.onAccessLost();
      const previous = crewStore.getState().members;
      const entries = documents.map<[string, Member]>((document) => [
        document.uid,
        decryptMember(document),
      ]);
      updateField('members', indexByUid(previous, entries));
      dropEndedMemberships(previous);
      if (ownDocument.role !== 'organizer') updateField('invitation', null);
      callbacks.onMembersSynced(ownDocument);
    },

    onLocationChanges(locations) {
      const positions = { ...crewStore.getState().positions };
      for (const { uid, encPayload, sentAtMs } of locations) {
        callbacks.onServerTimestamp(sentAtMs);
        if (uid === credentials.uid) continue;
        const position = tryDecrypt(createPositionCipher('position', credentials, uid), encPayload);
        if (position) positions[uid] = mergePosition(positions[uid], position, sentAtMs);
      }
      updateField('positions', positions);
    },

    onMeetingPoint(document) {
      if (!document) return updateField('meetingPoint', null);
      const payload = tryDecrypt(createMeetingPointCipher(credentials), document.encPayload);
      updateField('meetingPoint', payload && { ...payload, setAtMs: document.setAtMs });
    },

    onArrivals(documents) {
      const { arrivals } = crewStore.getState();
      updateField(
        'arrivals',
        indexByUid(
          arrivals,
          documents.map(({ uid, ...arrival }) => [uid, arrival]),
        ),
      );
    },

    onAccessLost: callbacks.onAccessLost,
  };
}
