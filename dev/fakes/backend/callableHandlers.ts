import { base64urlnopad } from '@scure/base';

import type { PlaceSearch } from '@/adapters';
import { AppError } from '@/lib/appError';
import { findSuccessor } from '@/lib/memberActivity';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  MIN_FIND_REQUEST_INTERVAL_MS,
} from '@/packages/shared';

import { createCrew, joinCrew } from './admission';
import {
  addNotification,
  type Database,
  deleteMember,
  isOrganizer,
  requireCrew,
  requireOrganizedCrew,
  setOrganizer,
} from './database';
import { issueInvitation, requireInvitingCrew, stopInvitations } from './invitations';

type HandlerResult<Name extends CallableName> = Omit<CallableResponse<Name>, 'serverTimeMs'>;

type CallableHandlers = {
  [Name in CallableName]: (
    request: CallableRequest<Name>,
    callerUid: string,
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>;
};

/** The in-memory counterparts of the Cloud Functions in `functions/src`. */
export function createCallableHandlers(
  database: Database,
  placeSearch: PlaceSearch,
): CallableHandlers {
  return {
    createCrew: (request, callerUid) => createCrew(database, request, callerUid),
    joinCrew: (request, callerUid) => joinCrew(database, request, callerUid),

    previewInvitation({ token }, callerUid) {
      const { id, document, members } = requireInvitingCrew(database, token, callerUid);
      const encName = base64urlnopad.encode(document.encName);
      return { crewId: id, encName, memberCount: members.size };
    },

    createInvitation: ({ crewId, supersedes }, callerUid) => ({
      invitation: issueInvitation(
        database,
        requireOrganizedCrew(database, crewId, callerUid),
        ({ token, state }) =>
          token === supersedes?.token && (state !== 'stopped' || supersedes.state === 'stopped'),
      ),
    }),

    replaceInvitation: ({ crewId, supersedes }, callerUid) => ({
      invitation: issueInvitation(
        database,
        requireOrganizedCrew(database, crewId, callerUid),
        ({ token, state }) => token === supersedes.token && state !== 'stopped',
      ),
    }),

    stopInvitations: (request, callerUid) => ({
      invitation: stopInvitations(database, request, callerUid),
    }),

    getMembershipStatus({ crewId }, callerUid) {
      if (crewId === null) return { status: null };
      const crew = database.crews.get(crewId);
      if (!crew) return { status: 'crew-deleted' };
      return { status: crew.members.has(callerUid) ? 'member' : 'removed' };
    },

    leaveCrew({ crewId, joinedAtMs }, callerUid) {
      const crew = database.crews.get(crewId);
      if (crew?.members.get(callerUid)?.joinedAtMs !== joinedAtMs) return {};

      const successor = findSuccessor([...crew.members.values()], callerUid);
      if (!successor) database.crews.delete(crewId);
      else if (isOrganizer(crew, callerUid)) setOrganizer(crew, successor.uid);
      deleteMember(crew, callerUid);
      return {};
    },

    removeMember({ crewId, uid, joinedAtMs }, callerUid) {
      if (uid === callerUid) throw new AppError('invalid-request');
      const crew = requireOrganizedCrew(database, crewId, callerUid);
      if (crew.members.get(uid)?.joinedAtMs !== joinedAtMs) return {};

      deleteMember(crew, uid);
      crew.document = { ...crew.document, keySalt: database.generateId() };
      if (crew.invitations.length > 0) {
        issueInvitation(database, crew, ({ state }) => state === 'active');
      }
      return {};
    },

    transferOrganizerRole({ crewId, uid }, callerUid) {
      const crew = requireCrew(database, crewId);
      const isRepeated = crew.members.has(callerUid) && isOrganizer(crew, uid);
      if (isRepeated) return {};

      requireOrganizedCrew(database, crewId, callerUid);
      if (!crew.members.has(uid)) throw new AppError('member-not-found');
      setOrganizer(crew, uid);
      return {};
    },

    deleteCrew({ crewId }, callerUid) {
      if (!database.crews.has(crewId)) return {};
      requireOrganizedCrew(database, crewId, callerUid);
      database.crews.delete(crewId);
      return {};
    },

    deleteAccount(_request, callerUid) {
      for (const crew of database.crews.values()) {
        if (isOrganizer(crew, callerUid)) database.crews.delete(crew.id);
        else deleteMember(crew, callerUid);
      }
      database.accountUids.delete(callerUid);
      return {};
    },

    searchPlaces: async ({ query }) => ({ places: await placeSearch.searchPlaces(query) }),

    sendFindRequest({ crewId }, callerUid) {
      const crew = database.crews.get(crewId);
      if (!crew?.members.has(callerUid)) throw new AppError('not-member');

      const nowMs = database.clock.getNowMs();
      const elapsedMs = nowMs - (crew.findRequestTimesMs.get(callerUid) ?? -Infinity);
      if (elapsedMs < MIN_FIND_REQUEST_INTERVAL_MS) throw new AppError('rate-limited');
      crew.findRequestTimesMs.set(callerUid, nowMs);
      addNotification(database, crew, { type: 'find-request', uid: callerUid });
      return {};
    },
  };
}
