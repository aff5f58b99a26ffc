import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/adapters';

/** iOS is `inactive` behind a system prompt. A launch for the location task is `background`. */
function isOnScreen(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const lifecycle: AppLifecycle = {
  isForeground: () => isOnScreen(AppState.currentState),

  subscribe(listener) {
    let isForeground = isOnScreen(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isOnScreen(state) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
