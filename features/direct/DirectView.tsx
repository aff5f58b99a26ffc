import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/features/shared/useGoBack';
import { sizes, spacing } from '@/theme';

import { ArrowReadout } from './ArrowReadout';
import { BlockedMessage } from './BlockedMessage';
import { CloseReadout } from './CloseReadout';
import { DirectFooter } from './DirectFooter';
import type { DirectTarget } from './directState';
import { GuidanceNotice } from './GuidanceNotice';
import { LightControls } from './LightControls';
import { TargetAvatar } from './TargetAvatar';
import { TargetTags } from './TargetTags';
import { useDirectState } from './useDirectState';

export function DirectView({ target }: { target: DirectTarget }): ReactElement {
  const { display } = useServices().device;
  const goBack = useGoBack();
  const state = useDirectState(target);
  useEffect(() => display.keepAwake(), [display]);

  const title = (
    <View style={styles.title}>
      <TargetAvatar target={target} size={sizes.avatarSmall} />
      <Text role="heading" variant="bar" numberOfLines={2} style={styles.name}>
        {target.name}
      </Text>
    </View>
  );

  return (
    <Screen
      title={title}
      onBack={goBack}
      footer={<DirectFooter target={target} state={state} />}
      contentStyle={styles.content}
    >
      {state.kind === 'blocked' ? (
        <>
          <BlockedMessage target={target} reason={state.reason} />
          <TargetTags target={target} hasArrow={false} />
        </>
      ) : (
        <>
          <GuidanceNotice target={target} guidance={state.guidance} />
          {state.guidance.proximity === 'close' ? (
            <CloseReadout target={target} guidance={state.guidance} />
          ) : (
            <ArrowReadout target={target} guidance={state.guidance} />
          )}
          <TargetTags target={target} hasArrow={state.guidance.proximity !== 'close'} />
        </>
      )}
      {target.kind !== 'spot' && <LightControls target={target} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: spacing.md, paddingBottom: spacing.sm },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
