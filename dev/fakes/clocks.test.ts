import { createManualClock } from './manualClock';
import { createPhoneClock } from './phoneClock';

describe('manual clock', () => {
  test('fires due timers in order, each at its own time', async () => {
    const clock = createManualClock(0);
    const firedAtMs: number[] = [];
    for (const delayMs of [30, 10, 99, 20]) {
      clock.setTimer(delayMs, () => firedAtMs.push(clock.getNowMs()));
    }
    await clock.advance(30);
    expect(firedAtMs).toEqual([10, 20, 30]);
  });

  test('fires a timer that a promise sets after an earlier timer', async () => {
    const clock = createManualClock(0);
    const callback = jest.fn();
    void new Promise<void>((resolve) => clock.setTimer(10, resolve)).then(() =>
      clock.setTimer(10, callback),
    );
    await clock.advance(20);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});

describe('phone clock', () => {
  test('adds its skew to the true time', () => {
    const clock = createPhoneClock(createManualClock(1000));
    clock.setSkewMs(-400);
    expect(clock.getNowMs()).toBe(600);
  });

  test('holds due timers until resumed', async () => {
    const trueClock = createManualClock(0);
    const clock = createPhoneClock(trueClock);
    const callback = jest.fn();
    clock.setTimer(10, callback);
    clock.suspendTimers();
    await trueClock.advance(100);
    expect(callback).not.toHaveBeenCalled();
    clock.resumeTimers();
    expect(callback).toHaveBeenCalledTimes(1);
  });
});
