import { useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

type StackRouteName = 'index' | 'map' | 'invite';

/**
 * Replaces the whole history, bottom first. Call it from an effect: a guarded route exists only
 * once the navigator has rendered with the new session.
 */
export function useResetStack(): (...routeNames: StackRouteName[]) => void {
  const navigationRef = useNavigationContainerRef();
  return useCallback(
    (...routeNames) =>
      navigationRef.reset({
        index: routeNames.length - 1,
        routes: routeNames.map((name) => ({ name })),
      }),
    [navigationRef],
  );
}
