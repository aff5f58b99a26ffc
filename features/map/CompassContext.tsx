import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useHeadingRotation } from '@/features/shared/useHeadingRotation';

interface Compass {
  headingRotationDeg: SharedValue<number>;
  isScreenReaderEnabled: boolean;
}

const CompassContext = createContext<Compass | null>(null);

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

/** Holds the subscriptions that every row and marker would otherwise open for itself. */
export function CompassProvider({ children }: { children: ReactNode }): ReactElement {
  const headingRotationDeg = useHeadingRotation();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const compass = useMemo(
    () => ({ headingRotationDeg, isScreenReaderEnabled }),
    [headingRotationDeg, isScreenReaderEnabled],
  );
  return <CompassContext value={compass}>{children}</CompassContext>;
}

export function useCompass(): Compass {
  const compass = use(CompassContext);
  if (!compass) throw new Error('useCompass was called outside CompassProvider');
  return compass;
}
