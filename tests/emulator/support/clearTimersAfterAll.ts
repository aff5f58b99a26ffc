import { setTimeout } from 'node:timers';

/**
 * The client SDKs leave timers of up to 45 s behind after a failed request or a closed stream.
 * Clearing them when the test file ends lets Jest exit.
 */
export function clearTimersAfterAll(): void {
  const timers: NodeJS.Timeout[] = [];

  beforeEach(() => {
    jest.spyOn(globalThis, 'setTimeout').mockImplementation((...parameters) => {
      const timer = setTimeout(...parameters);
      timers.push(timer);
      return timer;
    });
  });

  afterAll(() => timers.forEach(clearTimeout));
}
