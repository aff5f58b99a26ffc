import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/contexts/ServicesContext';
import { isolateRightToLeftText } from '@/lib/bidiText';
import type { Position } from '@/lib/model';
import type { SharingState } from '@/packages/shared';
import type { CrewState } from '@/stores/crewStore';

import { describeActivity, type ActivityLabels, type MemberActivity } from './memberSummary';
import { formatMemberName } from './memberText';
import { useMemberName } from './useMemberName';

export interface MemberSummary extends ActivityLabels {
  /** Unique within the crew: "Sam", or "Sam (pink)" if there are two. */
  name: string;
  displayName: string | null;
  colorIndex: number;
  /** False for a stale member whose colour is part of their `name`. */
  isAvatarStale: boolean;
  isOwn: boolean;
  position: Position | null;
}

/** The pause flag is authoritative for the own member, because the server's copy can lag. */
function getOwnSharingState(publishedState: SharingState, isPaused: boolean): SharingState {
  if (isPaused) return 'paused';
  return publishedState === 'paused' ? 'sharing' : publishedState;
}

/**
 * The texts that describe a member. It renders only when that member's data or one of the texts
 * changes. Once `uid` has left the crew it describes an unnamed member without a position.
 */
export function useMemberSummary(uid: string): MemberSummary {
  const { t } = useTranslation(['common', 'map']);
  const ownUid = useAppStore('profile', (profile) => profile.uid);
  const isOwn = uid === ownUid;
  const isOwnPaused = useAppStore('profile', (profile) => isOwn && profile.sharingPaused);

  function selectActivity(crew: CrewState): MemberActivity {
    const position = crew.positions[uid] ?? null;
    const publishedState = crew.members[uid]?.sharingState ?? 'none';
    const pendingArrival = isOwn ? crew.pendingArrival : null;
    const arrival = pendingArrival ?? crew.arrivals[uid] ?? null;
    return {
      isOwn,
      sharingState: isOwn ? getOwnSharingState(publishedState, isOwnPaused) : publishedState,
      position,
      statusUpdate: isOwn ? crew.ownStatus : position,
      arrival,
      isArrivalPending: pendingArrival !== null,
      foundName: arrival ? formatFoundName(crew, arrival.target) : '',
      meetingPoint: crew.meetingPoint,
    };
  }

  function formatFoundName(crew: CrewState, foundUid: string): string {
    if (foundUid === ownUid) return t('map:member.you');
    const member = crew.members[foundUid];
    return member ? formatMemberName(t, member, crew.members) : t('member.unnamed');
  }

  const name = useMemberName(uid) ?? t('member.unnamed');
  const displayName = useAppStore('crew', (crew) => crew.members[uid]?.displayName ?? null);
  const colorIndex = useAppStore('crew', (crew) => crew.members[uid]?.colorIndex ?? 0);
  const activity = useAppStore('crew', useShallow(selectActivity));
  const labels = useAppStore(
    'time',
    useShallow(({ labelNowMs }) => describeActivity(activity, labelNowMs, t)),
  );
  const isNameUnique = displayName !== null && name === isolateRightToLeftText(displayName);
  const isAvatarStale = labels.tone === 'stale' && isNameUnique;
  const { position } = activity;
  return { ...labels, name, displayName, colorIndex, isAvatarStale, isOwn, position };
}
