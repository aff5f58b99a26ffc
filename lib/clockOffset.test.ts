import { estimateClockOffsetMs } from './clockOffset';

test('a prompt reply gives the midpoint of the round trip', () => {
  expect(estimateClockOffsetMs(0, { sentAtMs: 0, receivedAtMs: 1000, serverTimeMs: 60_000 })).toBe(
    59_500,
  );
});

test('an offset that the reply does not contradict stays', () => {
  expect(estimateClockOffsetMs(0, { sentAtMs: 0, receivedAtMs: 9000, serverTimeMs: 8000 })).toBe(0);
});

test('a slow reply corrects the offset only as far as it proves', () => {
  expect(estimateClockOffsetMs(0, { sentAtMs: 0, receivedAtMs: 9000, serverTimeMs: 60_000 })).toBe(
    51_000,
  );
});

test('a reply across a clock that was set back is ignored', () => {
  expect(estimateClockOffsetMs(7, { sentAtMs: 9000, receivedAtMs: 0, serverTimeMs: 60_000 })).toBe(
    7,
  );
});
