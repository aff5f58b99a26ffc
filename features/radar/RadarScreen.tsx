import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';

import { useAppStore, useServices } from '@/contexts/ServicesContext';

import { RadarView } from './RadarView';

/** The `uid` parameter names the Direct target. The own uid and an unknown one are ignored. */
function useRouteTargetUid(): string | null {
  const { uid } = useLocalSearchParams<{ uid?: string }>();
  const ownUid = useAppStore('profile', (profile) => profile.uid);
  return useAppStore('crew', ({ members }) =>
    uid !== undefined && uid !== ownUid ? (members[uid]?.uid ?? null) : null,
  );
}

export function RadarScreen(): ReactElement {
  const { device, radar, stores } = useServices();
  const routeTargetUid = useRouteTargetUid();
  // Restores the member chosen from the list after a screen such as Light has covered this one.
  const lastChoiceRef = useRef({ routeTargetUid, targetUid: routeTargetUid });

  useFocusEffect(
    useCallback(() => {
      const isSameRoute = lastChoiceRef.current.routeTargetUid === routeTargetUid;
      const closeRadar = radar.openRadar(
        isSameRoute ? lastChoiceRef.current.targetUid : routeTargetUid,
      );
      // A locked screen would stop the radios.
      const allowSleep = device.display.keepAwake();
      return () => {
        lastChoiceRef.current = { routeTargetUid, targetUid: stores.radar.getState().targetUid };
        closeRadar();
        allowSleep();
      };
    }, [device, radar, routeTargetUid, stores]),
  );

  return <RadarView />;
}
