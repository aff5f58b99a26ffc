import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';
import { colorsByScheme, type ColorScheme } from '@/theme/colors';

import { systemClock } from '../clock';
import { lifecycle } from '../lifecycle';

const STYLE_IDS: Record<ColorScheme, string> = {
  light: 'mapbox/streets-v12',
  dark: 'mapbox/dark-v11',
};
const STYLE_TIMEOUT_MS = 3 * SECOND_MS;
const PROBE_INTERVAL_MS = 10 * SECOND_MS;

type StyleStatus = 'loading' | 'loaded' | 'timed-out';

interface MapStyle {
  status: StyleStatus;
  /** Exactly one of the two, because `styleURL` takes precedence. */
  styleProps: { styleURL: string } | { styleJSON: string };
  handleStyleLoaded(): void;
}

/** Needs no network. The grid and the rings are added to it as layers. */
function buildBundledStyle(colorScheme: ColorScheme): string {
  const paint = { 'background-color': colorsByScheme[colorScheme].background };
  const layers = [{ id: 'background', type: 'background', paint }];
  return JSON.stringify({ version: 8, sources: {}, layers });
}

/** Calls `onReachable` once a request for `url` has succeeded within the style's timeout. */
function probeUntilReachable(url: string, onReachable: () => void): Unsubscribe {
  let isActive = true;

  async function probe(): Promise<void> {
    const controller = new AbortController();
    const cancelTimeout = systemClock.setTimer(STYLE_TIMEOUT_MS, () => controller.abort());
    const response = await fetch(url, { signal: controller.signal }).catch(() => null);
    cancelTimeout();
    if (isActive && response?.ok) onReachable();
  }

  const interval = setInterval(probe, PROBE_INTERVAL_MS);
  return () => {
    isActive = false;
    clearInterval(interval);
  };
}

/**
 * Markers draw only once a style has loaded, so a bundled style replaces one that takes over 3 s.
 * Each further attempt hides the markers again, so it waits until Mapbox's server answers in time.
 * `onMapLoadingError` is of no use here: it also fires on maps that loaded.
 */
export function useMapStyle(colorScheme: ColorScheme, accessToken: string): MapStyle {
  const styleId = STYLE_IDS[colorScheme];
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const [attempt, setAttempt] = useState({ styleId, status: 'loading' as StyleStatus });
  if (attempt.styleId !== styleId) setAttempt({ styleId, status: 'loading' });
  const { status } = attempt;

  useEffect(() => {
    if (!isForeground || status === 'loaded') return;
    if (status === 'loading') {
      return systemClock.setTimer(STYLE_TIMEOUT_MS, () =>
        setAttempt({ styleId, status: 'timed-out' }),
      );
    }
    const url = `https://api.mapbox.com/styles/v1/${styleId}?access_token=${accessToken}`;
    return probeUntilReachable(url, () => setAttempt({ styleId, status: 'loading' }));
  }, [accessToken, isForeground, status, styleId]);

  return {
    status,
    styleProps:
      status === 'timed-out'
        ? { styleJSON: buildBundledStyle(colorScheme) }
        : { styleURL: `mapbox://styles/${styleId}` },
    handleStyleLoaded() {
      // The bundled style reports its load too.
      if (status === 'loading') setAttempt({ styleId, status: 'loaded' });
    },
  };
}
