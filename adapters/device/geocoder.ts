import { geocodeAsync } from 'expo-location';

import type { Geocoder } from '@/adapters';
import { AppError } from '@/lib/appError';

/** Android refuses to geocode without the foreground location permission. */
const MISSING_PERMISSION_CODE = 'ERR_LOCATION_UNAUTHORIZED';

function toAppError(cause: unknown): AppError {
  const isPermissionMissing =
    cause instanceof Error && 'code' in cause && cause.code === MISSING_PERMISSION_CODE;
  // Both platforms geocode on a server, and answer an unknown address with an empty list.
  return new AppError(isPermissionMissing ? 'geocoder-needs-location' : 'no-connection', { cause });
}

export const geocoder: Geocoder = {
  async geocodeAddress(address) {
    try {
      const matches = await geocodeAsync(address);
      return matches.map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }));
    } catch (error) {
      throw toAppError(error);
    }
  },
};
