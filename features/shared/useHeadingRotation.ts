import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/contexts/ServicesContext';
import { computeShortestTurnDeg } from '@/lib/geo';
import { durationsMs } from '@/theme';

/** Under Reduce Motion, Reanimated's default makes this jump straight to `targetDeg`. */
function animateTurn(targetDeg: number): number {
  return withTiming(targetDeg, { duration: durationsMs.normal, easing: Easing.out(Easing.quad) });
}

/**
 * The heading in degrees, smoothed and unwrapped (359 then 1 gives 361); north without a compass.
 * A heading change causes no React render.
 */
export function useHeadingRotation(): SharedValue<number> {
  const headingStore = useServices().stores.heading;
  const [initialHeadingDeg] = useState(() => headingStore.getState().headingDeg ?? 0);
  const rotationDeg = useSharedValue(initialHeadingDeg);

  useEffect(() => {
    let targetDeg = rotationDeg.get();

    function followHeading(): void {
      targetDeg += computeShortestTurnDeg(targetDeg, headingStore.getState().headingDeg ?? 0);
      rotationDeg.set(animateTurn(targetDeg));
    }

    followHeading();
    return headingStore.subscribe(followHeading);
  }, [headingStore, rotationDeg]);

  return rotationDeg;
}

/** `bearingDeg`, smoothed and unwrapped. An arrow's rotation is this minus the heading rotation. */
export function useBearingRotation(bearingDeg: number): SharedValue<number> {
  const rotationDeg = useSharedValue(bearingDeg);
  const targetDeg = useRef(bearingDeg);

  useEffect(() => {
    targetDeg.current += computeShortestTurnDeg(targetDeg.current, bearingDeg);
    rotationDeg.set(animateTurn(targetDeg.current));
  }, [bearingDeg, rotationDeg]);

  return rotationDeg;
}
