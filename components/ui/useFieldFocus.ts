import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { use, useRef, useState, type RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

import { FocusedFieldContext } from './fieldScrolling';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/**
 * Tracks an input's focus. Inside a bottom sheet it also registers the input as the keyboard's
 * target, which the library requires of a custom input before it lifts the sheet.
 */
export function useFieldFocus({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  /** For the view that a `Screen` keeps above the keyboard. */
  fieldRef: RefObject<View | null>;
  focusHandlers: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  return {
    isFocused,
    fieldRef,
    focusHandlers: {
      onFocus(event) {
        const { target } = event.nativeEvent;
        keyboardState?.set({ ...keyboardState.get(), target });
        setFocusedField?.(fieldRef.current);
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        keyboardState?.set({ ...keyboardState.get(), target: undefined });
        setFocusedField?.(null);
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
