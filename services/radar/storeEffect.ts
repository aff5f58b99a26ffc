import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/adapters';

interface StoreEffect<Input> {
  /** The stores that `getInput` reads. */
  sources: { subscribe(listener: () => void): Unsubscribe }[];
  /** Null while the effect must not run. */
  getInput(): Input | null;
  start(input: Input): Unsubscribe;
}

/** Runs `start` while there is an input, and restarts it when the input changes shallowly. */
export function runStoreEffect<Input>(effect: StoreEffect<Input>): Unsubscribe {
  let currentInput: Input | null = null;
  let stop: Unsubscribe | null = null;

  function applyInput(input: Input | null): void {
    if (shallow(input, currentInput)) return;
    // Assigned first, because `stop` and `start` may write to a source and re-enter this function.
    currentInput = input;
    stop?.();
    stop = input === null ? null : effect.start(input);
  }

  const subscriptions = effect.sources.map((source) =>
    source.subscribe(() => applyInput(effect.getInput())),
  );
  applyInput(effect.getInput());

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    applyInput(null);
  };
}
