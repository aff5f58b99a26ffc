import arrowUpIcon from '@iconify-icons/uil/arrow-up';
import bluetoothIcon from '@iconify-icons/uil/bluetooth-b';
import mapIcon from '@iconify-icons/uil/map';
import mobileIcon from '@iconify-icons/uil/mobile-android';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Headline, Icon, SectionLabel, Text, useAnnouncement } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { useMemberName } from '@/features/shared/useMemberName';
import { spacing } from '@/theme';

import { RadarDial, useDialSizes } from './RadarDial';

const TIPS = [
  { key: 'openApp', icon: mobileIcon },
  { key: 'holdUp', icon: arrowUpIcon },
  { key: 'getCloser', icon: mapIcon },
] as const;

export function SearchTips(): ReactElement {
  const { t } = useTranslation('radar');
  return (
    <Card style={styles.tips}>
      <SectionLabel>{t('tips.heading')}</SectionLabel>
      {TIPS.map(({ key, icon }) => (
        <View key={key} style={styles.tip}>
          <Icon icon={icon} tone="accent" />
          <Text variant="subline" style={styles.tipText}>
            {t(`tips.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

interface SearchReadoutProps {
  /** The target who is not heard yet, if there is one. */
  uid: string | null;
  hasSettled: boolean;
}

export function SearchReadout({ uid, hasSettled }: SearchReadoutProps): ReactElement {
  const { t } = useTranslation('radar');
  const { contentSize } = useDialSizes();
  const member = useAppStore('crew', ({ members }) => (uid === null ? undefined : members[uid]));
  const name = useMemberName(uid);
  const textKey = hasSettled ? 'nobodyNearby' : 'searching';
  const title = name === null ? t(`${textKey}.title`) : t(`${textKey}.titleWithName`, { name });
  useAnnouncement(title);

  return (
    <>
      <RadarDial litRingCount={0} isPulsing>
        {member ? (
          <MemberAvatar member={member} size={contentSize} isStale />
        ) : (
          <Icon icon={bluetoothIcon} size={contentSize} tone="accent" />
        )}
      </RadarDial>
      <Headline title={title} body={t(`${textKey}.body`)} align="center" />
    </>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
