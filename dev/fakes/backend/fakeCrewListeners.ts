import type { CrewListeners, PayloadDocument } from '@/adapters';

import type { CrewRecord } from './database';
import type { ListenerStream } from './listenerStream';

/** Returns a function that calls `report` at first, and then only when a document was replaced. */
function createChangeFilter<Document>(
  report: (documents: Document[]) => void,
): (documents: Document[]) => void {
  let previous: Document[] | null = null;
  return (documents) => {
    const isUnchanged =
      previous?.length === documents.length &&
      previous.every((document, index) => document === documents[index]);
    previous = documents;
    if (!isUnchanged) report([...documents]);
  };
}

/** `readCrew` returns null unless the signed-in account may read the crew. */
export function createFakeCrewListeners(
  stream: ListenerStream,
  readCrew: (crewId: string) => CrewRecord | null,
): CrewListeners {
  return {
    connect: stream.connect,
    disconnect: stream.disconnect,

    observeCrew({ crewId, uid }, observer) {
      const deliveredLocations = new WeakSet<PayloadDocument>();
      const reportCrew = createChangeFilter<CrewRecord['document']>(([document]) =>
        observer.onCrew(document ?? null),
      );
      const reportMembers = createChangeFilter(observer.onMembers);
      const reportLocations = createChangeFilter<PayloadDocument>((locations) => {
        const changedLocations = locations.filter((location) => !deliveredLocations.has(location));
        changedLocations.forEach((location) => deliveredLocations.add(location));
        observer.onLocationChanges(changedLocations);
      });
      const reportMeetingPoint = createChangeFilter<CrewRecord['meetingPoint']>(([document]) =>
        observer.onMeetingPoint(document ?? null),
      );
      const reportArrivals = createChangeFilter(observer.onArrivals);

      const unsubscribe = stream.listen(() => {
        const crew = readCrew(crewId);
        if (!crew?.members.has(uid)) {
          unsubscribe();
          observer.onAccessLost();
          return;
        }
        reportCrew([crew.document]);
        reportMembers([...crew.members.values()]);
        reportLocations([...crew.locations.values()]);
        reportMeetingPoint([crew.meetingPoint]);
        reportArrivals([...crew.arrivals.values()]);
      });
      return unsubscribe;
    },

    observeRangingSessions({ crewId, uid }, onSessions) {
      const reportSessions = createChangeFilter(onSessions);
      return stream.listen(() => {
        const sessions = readCrew(crewId)?.rangingSessions.values();
        if (sessions) reportSessions([...sessions].filter((session) => session.peerUid === uid));
      });
    },
  };
}
