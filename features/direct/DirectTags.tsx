import batteryIcon from '@iconify-icons/uil/battery-empty';
import clockIcon from '@iconify-icons/uil/clock';
import commentIcon from '@iconify-icons/uil/comment';
import compassIcon from '@iconify-icons/uil/compass';
import crosshairIcon from '@iconify-icons/uil/crosshair';
import pauseIcon from '@iconify-icons/uil/pause';
import wifiSlashIcon from '@iconify-icons/uil/wifi-slash';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/contexts/ServicesContext';
import type { MemberSummary } from '@/features/shared/useMemberSummary';
import { useOwnFixAgeLabel } from '@/features/shared/useOwnFixAgeLabel';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import { spacing } from '@/theme';

import type { DirectState, DirectTarget } from './directState';
import { Tag, type TagProps } from './Tag';

/** By React key, in display order. A falsy entry does not apply. */
type Tags = Record<string, TagProps | false | null>;

function describeMember(summary: MemberSummary, t: TFunction<'direct'>): Tags {
  const { name, status, state, tone, lowBattery } = summary;
  return {
    status: status !== null && {
      label: status,
      icon: commentIcon,
      tint: 'accentSoft',
      announcement: t('spoken.status', { name, status }),
    },
    paused: state === 'paused' && {
      label: t('tags.paused'),
      icon: pauseIcon,
      tint: 'amber',
      announcement: t('spoken.status', { name, status: t('tags.paused') }),
    },
    battery: lowBattery !== null && { label: lowBattery, icon: batteryIcon, tint: 'amber' },
    outdated: tone !== 'fresh' && { label: t('tags.outdated'), icon: clockIcon, tint: 'neutral' },
  };
}

function useGuidanceTags(target: DirectTarget, state: DirectState): Tags {
  const { t } = useTranslation('direct');
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const hasCompass = useAppStore('heading', ({ headingDeg }) => headingDeg !== null);
  const ownFixAge = useOwnFixAgeLabel();
  const guidance = state.kind === 'guiding' ? state.guidance : null;
  const hasArrow = guidance !== null && guidance.proximity !== 'close';

  // Only a member's position needs the network to stay current.
  const offlineTag: TagProps | false =
    target.kind === 'member'
      ? { label: t('tags.offlineMember'), icon: wifiSlashIcon, tint: 'amber' }
      : hasArrow && { label: t('tags.offline'), icon: wifiSlashIcon, tint: 'neutral' };

  return {
    offline: isOffline && offlineTag && { ...offlineTag, announcement: offlineTag.label },
    ownFixAge: ownFixAge !== null && {
      label: t('tags.ownFixAged', { age: ownFixAge }),
      icon: crosshairIcon,
      tint: 'amber',
      announcement: t('spoken.ownFixAged'),
    },
    imprecise: guidance?.proximity === 'imprecise' && {
      label: t('tags.imprecise', { distance: formatDistanceLabel(guidance.errorM) }),
      icon: crosshairIcon,
      tint: 'amber',
      announcement: t('spoken.imprecise'),
    },
    noCompass: hasArrow &&
      !hasCompass && { label: t('tags.noCompass'), icon: compassIcon, tint: 'neutral' },
  };
}

interface DirectTagsProps {
  target: DirectTarget;
  state: DirectState;
}

/** The target's status and every reason to doubt the arrow. Renders nothing if there are none. */
export function DirectTags({ target, state }: DirectTagsProps): ReactElement | null {
  const { t } = useTranslation('direct');
  const guidanceTags = useGuidanceTags(target, state);
  const memberTags = target.kind === 'member' ? describeMember(target.summary, t) : {};
  const elements = Object.entries({ ...guidanceTags, ...memberTags }).flatMap(([key, tag]) =>
    tag ? [<Tag key={key} {...tag} />] : [],
  );
  return elements.length > 0 ? <View style={styles.tags}>{elements}</View> : null;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
