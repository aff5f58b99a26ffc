import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_SHORT_SCREEN_HEIGHT = 700;
const SHORT_SCREEN_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const TALL_SCREEN_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Provides an iPhone's safe-area insets, which a desktop browser lacks. */
export function PhoneInsets({ children }: PropsWithChildren): ReactElement {
  const isShort = useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
  return (
    <SafeAreaInsetsContext value={isShort ? SHORT_SCREEN_INSETS : TALL_SCREEN_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}
