import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { Stack, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '@/contexts/ServicesContext';
import { MeetingPointDraftProvider } from '@/features/shared/MeetingPointDraftContext';
import type { StackNavigation } from '@/features/shared/stackNavigation';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import { useTheme } from '@/theme';

import { NavigationRequestHandler } from './NavigationRequestHandler';
import { NoticeOverlay } from './NoticeOverlay';
import { useSessionNavigation } from './useSessionNavigation';

/** A route whose guard is false leaves the history. With nothing left, the first route shows. */
export function AppNavigator(): ReactElement {
  const { colors } = useTheme();
  const status = useAppStore('session', (session) => session.status);
  const isOrganizer = useIsOrganizer();
  const isMotionReduced = useReducedMotion();

  return (
    <MeetingPointDraftProvider>
      <Stack
        layout={({ navigation, children }) => (
          <>
            <RouteEffects navigation={navigation} />
            {children}
          </>
        )}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={status !== 'rejoin-required'}>
          <Stack.Screen name="create" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'in-crew'}>
          <Stack.Screen name="map" options={{ animation: 'none' }} />
          <Stack.Screen name="location" />
          <Stack.Screen name="crew" />
          <Stack.Screen name="meeting-point" />
          <Stack.Screen name="direct/member/[uid]" />
          <Stack.Screen name="direct/meeting-point" />
          <Stack.Screen name="direct/spot/[id]" />
          <Stack.Screen name="radar" />
          <Stack.Screen name="light" />
          <Stack.Protected guard={isOrganizer}>
            <Stack.Screen name="invite" />
          </Stack.Protected>
        </Stack.Protected>
      </Stack>
      <NoticeOverlay />
      <NavigationRequestHandler />
    </MeetingPointDraftProvider>
  );
}

/** A separate component, so that a change of path does not render the navigator again. */
function RouteEffects({ navigation }: { navigation: StackNavigation }): null {
  const pathname = usePathname();
  const { dismissAll } = useBottomSheetModal();
  useSessionNavigation(navigation);

  // A sheet lies above the navigator, and would cover a screen that a link opens.
  useEffect(() => dismissAll(), [pathname, dismissAll]);

  return null;
}
