import type { Clock } from '@/adapters';

/** Returns a function that runs tasks one at a time, in call order, even after one has failed. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Wraps `task` so that a call made while it is running gets the running call's promise. */
export function deduplicateCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let runningCall: Promise<Result> | null = null;
  return () => {
    runningCall ??= Promise.resolve()
      .then(task)
      .finally(() => {
        runningCall = null;
      });
    return runningCall;
  };
}

/** Rejects with `createError()` after `timeoutMs`. The work behind `promise` is not cancelled. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  clock: Clock,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(timeoutMs, () => reject(createError()));
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}
