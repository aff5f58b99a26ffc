import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/contexts/ServicesContext';

import { sortFriendUids } from './memberOrder';

/** Nearest first. The array keeps its identity while the order stays the same. */
export function useFriendUids(): string[] {
  const ownUid = useAppStore('profile', (profile) => profile.uid);
  const ownFix = useAppStore('device', (device) => device.ownFix);
  return useAppStore(
    'crew',
    useShallow((crew) => sortFriendUids(crew, ownUid, ownFix)),
  );
}
