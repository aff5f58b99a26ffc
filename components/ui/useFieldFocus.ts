import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/**
 * Tracks an input's focus. Inside a bottom sheet it also registers the input as the keyboard's
 * target, which the library requires of a custom input before it lifts the sheet.
 */
export function useFieldFocus({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  focusHandlers: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  return {
    isFocused,
    focusHandlers: {
      onFocus(event) {
        const { target } = event.nativeEvent;
        keyboardState?.set({ ...keyboardState.get(), target });
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        keyboardState?.set({ ...keyboardState.get(), target: undefined });
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
