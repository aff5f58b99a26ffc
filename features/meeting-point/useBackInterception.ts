import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useHardwareBack } from '@/features/shared/useHardwareBack';

/** While `isActive`, Android's back button calls `onBack`, and the iOS back swipe is off. */
export function useBackInterception(isActive: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: !isActive }), [isActive, navigation]);
  useHardwareBack(isActive, onBack);
}
