import {
  assertMember,
  assertOrganizer,
  findMember,
  loadActiveCrew,
  startCrewBatch,
} from './crews/crew';
import { stageOrganizerChange } from './crews/members';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';
import { ServerError } from './runtime/serverError';

export const transferOrganizerRole = defineCallable(
  'transferOrganizerRole',
  ({ crewId, uid }, callerUid) =>
    retryOnConflict(async () => {
      const crew = await loadActiveCrew(crewId);
      assertMember(crew, callerUid);
      // A repeated request comes from the previous organizer, and succeeds without a change.
      if (crew.organizerUid === uid) return {};
      assertOrganizer(crew, callerUid);
      if (!findMember(crew, uid)) throw new ServerError('member-not-found');

      const batch = startCrewBatch(crew);
      stageOrganizerChange(batch, crew, uid);
      await batch.commit();
      return {};
    }),
);
