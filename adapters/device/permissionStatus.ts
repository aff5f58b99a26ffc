import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/adapters';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'denied' ? 'denied' : 'undetermined';
}
