import brightnessIcon from '@iconify-icons/uil/brightness';
import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, Screen, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/features/shared/useGoBack';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { sizes, spacing } from '@/theme';

import { ArrowReadout } from './ArrowReadout';
import { BlockedMessage } from './BlockedMessage';
import { CloseReadout } from './CloseReadout';
import { ColorHint } from './ColorHint';
import { DirectFooter } from './DirectFooter';
import { isWithinRadarRange, type DirectState, type DirectTarget } from './directState';
import { DirectTags } from './DirectTags';
import { TargetAvatar } from './TargetAvatar';
import { useDirectState } from './useDirectState';

/** Further away, nobody can see a lit screen. */
const MAX_COLOR_HINT_DISTANCE_M = 1000;

function Readout({ target, state }: { target: DirectTarget; state: DirectState }): ReactElement {
  if (state.kind === 'blocked') return <BlockedMessage target={target} reason={state.reason} />;
  return state.guidance.proximity === 'close' ? (
    <CloseReadout target={target} guidance={state.guidance} />
  ) : (
    <ArrowReadout target={target} guidance={state.guidance} />
  );
}

export function DirectView({ target }: { target: DirectTarget }): ReactElement {
  const { t } = useTranslation('direct');
  const { display } = useServices().device;
  const router = useRouter();
  const goBack = useGoBack();
  const isCompact = useIsCompactWindow();
  const state = useDirectState(target);
  useEffect(() => display.keepAwake(), [display]);

  const lightButtonProps = {
    icon: brightnessIcon,
    label: t('light.open'),
    onPress: () => router.navigate('/light'),
  };
  // Within sight of the target the button leaves the corner and shows its label, if there is room.
  const isLightProminent = isWithinRadarRange(state) && target.kind !== 'spot' && !isCompact;
  const isColorHintUseful =
    state.kind === 'guiding' && state.guidance.distanceM <= MAX_COLOR_HINT_DISTANCE_M;

  return (
    <Screen
      title={
        <View style={styles.title}>
          <TargetAvatar target={target} size={sizes.avatarSmall} />
          <Text role="heading" variant="bar" numberOfLines={2} style={styles.name}>
            {target.name}
          </Text>
        </View>
      }
      onBack={goBack}
      action={!isLightProminent && <IconButton {...lightButtonProps} />}
      footer={<DirectFooter target={target} state={state} />}
      contentStyle={isCompact ? styles.compactContent : styles.content}
    >
      <Readout target={target} state={state} />
      <DirectTags target={target} state={state} />
      {target.kind === 'member' && isColorHintUseful && (
        <ColorHint colorIndex={target.summary.colorIndex} />
      )}
      {isLightProminent && <Chip {...lightButtonProps} style={styles.lightChip} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.md },
  compactContent: { justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  lightChip: { alignSelf: 'center' },
});
