/// <reference types="expo/types" />

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { NativeViews } from '@/adapters';
import { AppProviders } from '@/contexts/AppProviders';
import type { Services } from '@/services/types';

interface AppDependencies {
  services: Services;
  views: NativeViews;
}

/** Starts `services` and registers the root component. Each entry point calls it once. */
export function registerApp({ services, views }: AppDependencies): void {
  const routeContext = require.context('./app');

  function App(): ReactElement {
    return (
      <AppProviders services={services} views={views}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void services.start();
  registerRootComponent(App);
}
