import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Display } from '@/adapters';

import { ignoreError } from './ignoreError';

const MAX_BRIGHTNESS = 1;

/** Resolves with the function that restores the brightness. */
async function applyMaxBrightness(): Promise<() => Promise<void>> {
  if (Platform.OS === 'android') {
    // Android overrides this window only. Setting a level back would disable adaptive brightness.
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
    return () => Brightness.restoreSystemBrightnessAsync();
  }
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  return () => Brightness.setBrightnessAsync(previousBrightness);
}

export function createDisplay(): Display {
  let keepAwakeCount = 0;
  /** Changes run in order, or one could read the maximum as the brightness to restore. */
  let lastBrightnessChange: Promise<unknown> = Promise.resolve();

  return {
    keepAwake() {
      // The screen stays on while any tag is active, so stacked screens don't cancel each other.
      const tag = `screen-${++keepAwakeCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    },

    maximizeBrightness() {
      const change = lastBrightnessChange.then(applyMaxBrightness);
      lastBrightnessChange = change.catch(ignoreError);
      return () => {
        lastBrightnessChange = change.then((restore) => restore()).catch(ignoreError);
      };
    },
  };
}
