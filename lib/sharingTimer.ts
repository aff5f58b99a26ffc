import dayjs from 'dayjs';

import type { SharingDuration } from './model';

const MORNING_END_HOUR = 6;

/**
 * Returns when sharing ends, or null if it has no end. Hours are elapsed time; days and "6 am"
 * follow the phone's local calendar, also across a daylight-saving change.
 */
export function computeSharingEndMs(duration: SharingDuration, nowMs: number): number | null {
  const now = dayjs(nowMs);
  switch (duration) {
    case 'two-hours':
      return now.add(2, 'hour').valueOf();
    case 'until-6am': {
      const endDay = now.hour() < MORNING_END_HOUR ? now : now.add(1, 'day');
      return endDay.hour(MORNING_END_HOUR).startOf('hour').valueOf();
    }
    case 'three-days':
      return now.add(3, 'day').valueOf();
    case 'until-paused':
      return null;
  }
}
