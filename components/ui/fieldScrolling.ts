import { createContext, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

import { spacing } from '@/theme';

/** A field inside a `Screen` reports its view when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FieldScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  bodyRef: RefObject<View | null>;
  setFocusedField(field: View | null): void;
  handleViewportLayout(event: LayoutChangeEvent): void;
}

/** Keeps the focused field and its error in view when the keyboard shrinks the scroll view. */
export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedField(): void {
    if (!bodyRef.current || viewportHeightRef.current === 0) return;
    focusedFieldRef.current?.measureLayout(bodyRef.current, (_x, y, _width, height) => {
      const overflowHeight = y + height + spacing.sm - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(y, overflowHeight)) });
    });
  }

  return {
    scrollViewRef,
    bodyRef,
    setFocusedField(field) {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    handleViewportLayout(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
      scrollToFocusedField();
    },
  };
}
