import rssIcon from '@iconify-icons/uil/rss-alt';
import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useHaptics } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/features/shared/useGoBack';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { MEETING_TARGET } from '@/packages/shared';
import { spacing } from '@/theme';

import { isWithinRadarRange, type DirectState, type DirectTarget } from './directState';
import { PreciseLocationButton } from './PreciseLocationButton';

interface DirectFooterProps {
  target: DirectTarget;
  state: DirectState;
}

export function DirectFooter({ target, state }: DirectFooterProps): ReactElement {
  const { t } = useTranslation('direct');
  const { arrivals } = useServices();
  const haptics = useHaptics();
  const router = useRouter();
  const goBack = useGoBack();
  const isCompact = useIsCompactWindow();
  const hasArrivedRef = useRef(false);

  function handleArrival(): void {
    if (hasArrivedRef.current) return;
    hasArrivedRef.current = true;
    // A saved spot is private, so the crew learns of no arrival there.
    if (target.kind !== 'spot') {
      arrivals.recordArrival(target.kind === 'member' ? target.uid : MEETING_TARGET);
    }
    haptics.play('success');
    goBack();
  }

  function openRadar(): void {
    const params = target.kind === 'member' ? { uid: target.uid } : {};
    router.navigate({ pathname: '/radar', params });
  }

  const isRadarProminent =
    target.kind === 'member' && (isWithinRadarRange(state) || target.position === null);
  const isArrivalProminent = state.kind === 'guiding' && !isRadarProminent;

  return (
    <>
      {state.kind === 'guiding' && <PreciseLocationButton />}
      {state.kind === 'guiding' && state.guidance.proximity !== 'close' && (
        <Text variant={isCompact ? 'caption' : 'subline'} tone="secondary" align="center">
          {t('notARoute')}
        </Text>
      )}
      <View style={styles.buttons}>
        {target.kind !== 'spot' && (
          <Button
            label={t('radar')}
            icon={rssIcon}
            variant={isRadarProminent ? 'primary' : 'secondary'}
            onPress={openRadar}
            style={isRadarProminent ? styles.wide : styles.narrow}
          />
        )}
        <Button
          label={t(`arrival.${target.kind}`)}
          variant={isArrivalProminent ? 'primary' : 'secondary'}
          onPress={handleArrival}
          style={isRadarProminent ? styles.narrow : styles.wide}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrow: { flexGrow: 1 },
  wide: { flexGrow: 3 },
});
