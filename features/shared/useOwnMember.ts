import { useAppStore } from '@/contexts/ServicesContext';
import type { Member } from '@/lib/model';

/** Null without a crew, and until the first sync if the cache was lost. */
export function useOwnMember(): Member | null {
  const uid = useAppStore('profile', (profile) => profile.uid);
  return useAppStore('crew', ({ members }) => (uid === null ? null : (members[uid] ?? null)));
}

export function useIsOrganizer(): boolean {
  return useOwnMember()?.role === 'organizer';
}
