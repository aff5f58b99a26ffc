import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/contexts/ServicesContext';
import { isArrivalAtMeetingPoint } from '@/lib/memberActivity';

/** The members who arrived at the current meeting point, earliest first, pending one included. */
export function useArrivedUids(): string[] {
  const ownUid = useAppStore('profile', (profile) => profile.uid);
  return useAppStore(
    'crew',
    useShallow(({ arrivals, pendingArrival, meetingPoint, members }) => {
      const ownArrivals = ownUid && pendingArrival ? { [ownUid]: pendingArrival } : {};
      return Object.entries({ ...arrivals, ...ownArrivals })
        .filter(
          ([uid, arrival]) => uid in members && isArrivalAtMeetingPoint(arrival, meetingPoint),
        )
        .sort(([, first], [, second]) => first.atMs - second.atMs)
        .map(([uid]) => uid);
    }),
  );
}
