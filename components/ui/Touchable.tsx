import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/theme';

import { useHaptics, type HapticKind } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, pressed feedback and a haptic. */
export function Touchable({
  onPress,
  haptic = 'light',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const haptics = useHaptics();

  function handlePress(): void {
    haptics.play(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });
