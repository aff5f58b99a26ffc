import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useAppStore } from '@/contexts/ServicesContext';
import { fontAssets } from '@/theme/fontAssets';

import { AppNavigator } from './AppNavigator';
import { LaunchScreen } from './LaunchScreen';
import { StorageErrorScreen } from './StorageErrorScreen';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const status = useAppStore('session', (session) => session.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app runs in the system font.
  const canRenderText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRenderText) SplashScreen.hide();
  }, [canRenderText]);

  if (!canRenderText) return null;
  // The navigator mounts after the session has loaded, so that its guards keep the opened route.
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'storage-error') return <StorageErrorScreen />;
  return <AppNavigator />;
}
