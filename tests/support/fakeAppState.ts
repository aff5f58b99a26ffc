import { AppState } from 'react-native';

/** Puts React Native's `AppState` in `initialState`. Returns the function that changes it. */
export function installFakeAppState(initialState: string): (state: string) => void {
  const listeners = new Set<(state: string) => void>();
  AppState.currentState = initialState;
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
