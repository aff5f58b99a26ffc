/** Longer than any promise chain in the services. */
const FLUSH_MICROTASK_COUNT = 500;

/** Lets pending promise chains settle. It uses no real timer, so it works under Jest's fake ones. */
export async function flushPromises(): Promise<void> {
  for (let index = 0; index < FLUSH_MICROTASK_COUNT; index += 1) await undefined;
}

/** Runs `callback` after the current call stack, as a native event would arrive. */
export function deferCallback(callback: () => void): void {
  void Promise.resolve().then(callback);
}

/** Returns a promise that never settles. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
