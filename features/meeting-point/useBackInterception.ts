import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack`, and the iOS back swipe is off. */
export function useBackInterception(isActive: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => navigation.setOptions({ gestureEnabled: !isActive }), [isActive, navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);
}
