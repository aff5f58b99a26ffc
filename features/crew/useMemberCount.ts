import { useAppStore } from '@/contexts/ServicesContext';

/** Returns 0 between the loss of the cache and the first sync. */
export function useMemberCount(): number {
  return useAppStore('crew', (crew) => Object.keys(crew.members).length);
}
