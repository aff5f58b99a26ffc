import { type Position, positionSchema } from './model';

const POSITION_FIELDS = positionSchema.keyof().options;

/**
 * Merges the fix (with its battery level) by `fixAtMs` and the status by `statusAtMs`; a tie goes
 * to `incoming`. Both times are first clamped to `receivedAtMs`, so that a sender's fast clock
 * cannot block later updates. Returns `current` itself when no field changes.
 */
export function mergePosition(
  current: Position | undefined,
  incoming: Position,
  receivedAtMs: number,
): Position {
  const clamped: Position = {
    ...incoming,
    fixAtMs: Math.min(incoming.fixAtMs, receivedAtMs),
    statusAtMs: Math.min(incoming.statusAtMs, receivedAtMs),
  };
  if (current === undefined) return clamped;

  const fixSource = clamped.fixAtMs >= current.fixAtMs ? clamped : current;
  const { status, statusAtMs } = clamped.statusAtMs >= current.statusAtMs ? clamped : current;
  const merged: Position = { ...fixSource, status, statusAtMs };
  return POSITION_FIELDS.every((field) => merged[field] === current[field]) ? current : merged;
}
