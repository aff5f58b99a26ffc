import { createContext, use } from 'react';

export type HapticKind = 'selection' | 'light' | 'warning' | 'success';

interface HapticPlayer {
  play(kind: HapticKind): void;
}

export const HapticsContext = createContext<HapticPlayer | null>(null);

export function useHaptics(): HapticPlayer {
  const haptics = use(HapticsContext);
  if (!haptics) throw new Error('useHaptics was called outside HapticsContext');
  return haptics;
}
