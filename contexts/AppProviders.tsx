import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { NativeViews } from '@/adapters';
import { HapticsContext, SheetProvider } from '@/components/ui';
import type { Services } from '@/services/types';
import { ThemeProvider } from '@/theme';

import { NameDraftsContext, type NameDrafts } from './NameDraftsContext';
import { NativeViewsContext } from './NativeViewsContext';
import { ServicesContext } from './ServicesContext';

interface AppProvidersProps {
  services: Services;
  views: NativeViews;
  children: ReactNode;
}

/** Goes outside the router, so that sheets and the recovery screen have these providers too. */
export function AppProviders({ services, views, children }: AppProvidersProps): ReactElement {
  const appearance = useStore(services.stores.profile, (profile) => profile.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [nameDrafts] = useState<NameDrafts>(() => new Map());

  return (
    <ServicesContext value={services}>
      <NativeViewsContext value={views}>
        <I18nextProvider i18n={services.i18n}>
          <HapticsContext value={services.device.haptics}>
            <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
              <GestureHandlerRootView style={styles.root}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <NameDraftsContext value={nameDrafts}>
                    <SheetProvider>{children}</SheetProvider>
                  </NameDraftsContext>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </ThemeProvider>
          </HapticsContext>
        </I18nextProvider>
      </NativeViewsContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
