import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/theme';

import { BlockedView } from './BlockedView';
import { deriveViewState } from './radarViewState';
import { ScanView } from './ScanView';

/** Renders the radar store. It starts no radio. */
export function RadarView(): ReactElement {
  const isPaused = useAppStore('profile', (profile) => profile.sharingPaused);
  const state = useAppStore(
    'radar',
    useShallow((radar) => deriveViewState(radar, isPaused)),
  );
  return (
    <ThemeProvider scheme="dark">
      {state.kind === 'blocked' ? (
        <BlockedView reason={state.reason} />
      ) : (
        <ScanView state={state} />
      )}
    </ThemeProvider>
  );
}
