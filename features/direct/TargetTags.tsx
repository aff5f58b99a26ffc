import batteryIcon from '@iconify-icons/uil/battery-empty';
import commentIcon from '@iconify-icons/uil/comment';
import compassIcon from '@iconify-icons/uil/compass';
import pauseIcon from '@iconify-icons/uil/pause';
import wifiSlashIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, useAnnouncement, useTint, type IconSource, type Tint } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { radii, sizes, spacing } from '@/theme';

import type { DirectTarget } from './directState';

interface TagProps {
  label: string;
  icon: IconSource;
  tint: Tint;
}

function Tag({ label, icon, tint }: TagProps): ReactElement {
  const { backgroundColor, tone } = useTint(tint);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon icon={icon} size={sizes.iconSmall} tone={tone} />
      <Text variant="sublineStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface TargetTagsProps {
  target: DirectTarget;
  hasArrow: boolean;
}

/** Short facts that qualify the guidance. Renders nothing when there are none. */
export function TargetTags({ target, hasArrow }: TargetTagsProps): ReactElement | null {
  const { t } = useTranslation('direct');
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const hasCompass = useAppStore('heading', ({ headingDeg }) => headingDeg !== null);
  const summary = target.kind === 'member' ? target.summary : null;
  useAnnouncement(
    summary?.status && t('spoken.status', { name: target.name, status: summary.status }),
  );

  const tags: TagProps[] = [];
  if (summary?.status) tags.push({ label: summary.status, icon: commentIcon, tint: 'accentSoft' });
  if (summary?.state === 'paused') {
    tags.push({ label: t('tags.paused'), icon: pauseIcon, tint: 'amber' });
  }
  if (summary?.lowBattery) {
    tags.push({ label: summary.lowBattery, icon: batteryIcon, tint: 'amber' });
  }
  if (hasArrow && !hasCompass) {
    tags.push({ label: t('tags.noCompass'), icon: compassIcon, tint: 'neutral' });
  }
  // For a member, whose position stops updating, being offline gets a banner instead.
  if (hasArrow && isOffline && !summary) {
    tags.push({ label: t('tags.offline'), icon: wifiSlashIcon, tint: 'neutral' });
  }
  if (tags.length === 0) return null;

  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.banner,
  },
  label: { flexShrink: 1 },
});
