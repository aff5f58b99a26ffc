import type { LocationObject } from 'expo-location';

import type { RawFix } from '@/adapters';

export function toRawFix({ coords, timestamp }: LocationObject): RawFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.floor(timestamp),
  };
}
