import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);

/** Hosts every `Sheet` above `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          // Without it, a change of the next prop would reparent every native child view.
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

/** Confines screen readers to `children`. `accessibilityViewIsModal` does so on iOS only. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const registerSheet = use(RegisterSheetContext);
  if (!registerSheet) throw new Error('SheetContainer was rendered outside SheetProvider');
  useEffect(() => registerSheet(), [registerSheet]);

  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
