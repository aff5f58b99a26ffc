import { assertOrganizer, loadCrew, startCrewBatch } from './crews/crew';
import { purgeCrew, stageCrewDeletion } from './crews/deletion';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';

export const deleteCrew = defineCallable('deleteCrew', ({ crewId }, callerUid) =>
  retryOnConflict(async () => {
    const crew = await loadCrew(crewId);
    if (!crew) return {};

    if (!crew.deleted) {
      assertOrganizer(crew, callerUid);
      const batch = startCrewBatch(crew);
      stageCrewDeletion(batch, crew);
      await batch.commit();
    }
    await purgeCrew(crewId);
    return {};
  }),
);
