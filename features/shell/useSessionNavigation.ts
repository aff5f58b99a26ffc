import { usePathname, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { resetStack, type StackNavigation } from '@/features/shared/stackNavigation';

/**
 * Returns to Home when the crew ends. After a crew is created or joined, it opens the location
 * explanation on the first visit to the Map.
 */
export function useSessionNavigation(navigation: StackNavigation): void {
  const { stores } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const isInCrew = useAppStore('session', ({ status }) => status === 'in-crew');
  const wasInCrewRef = useRef(isInCrew);
  const isExplanationDueRef = useRef(false);

  useEffect(() => {
    if (isInCrew === wasInCrewRef.current) return;
    wasInCrewRef.current = isInCrew;
    isExplanationDueRef.current = isInCrew;
    // Join stays, because its invitation does not depend on the crew that ended.
    if (!isInCrew && pathname !== '/join') resetStack(navigation, 'index');
  }, [isInCrew, pathname, navigation]);

  useEffect(() => {
    if (pathname !== '/map' || !isExplanationDueRef.current) return;
    isExplanationDueRef.current = false;
    const { foreground } = stores.device.getState().locationPermission;
    if (foreground === 'undetermined') router.push('/location');
  }, [pathname, router, stores]);
}
