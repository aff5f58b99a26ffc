import brightnessIcon from '@iconify-icons/uil/brightness';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, useHaptics } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { spacing } from '@/theme';

interface LightButtonProps {
  variant: 'primary' | 'secondary' | 'ghost';
  /** Shortens the label, to share a row with another button. */
  isCompact?: boolean;
}

export function LightButton({ variant, isCompact = false }: LightButtonProps): ReactElement {
  const { t } = useTranslation('radar');
  const router = useRouter();
  return (
    <Button
      label={t(isCompact ? 'lightUp' : 'lightUpMyScreen')}
      aria-label={t('lightUpMyScreen')}
      icon={brightnessIcon}
      variant={variant}
      onPress={() => router.navigate('/light')}
      style={isCompact && styles.secondary}
    />
  );
}

/** `uid` is the member whom "Found them" names. */
export function RadarActions({ uid }: { uid: string | null }): ReactElement {
  const { t } = useTranslation('radar');
  const { arrivals } = useServices();
  const haptics = useHaptics();
  const router = useRouter();
  const arrival = useAsyncAction((foundUid: string) => {
    arrivals.recordArrival(foundUid);
    haptics.play('success');
    router.dismissTo('/map');
  });

  if (uid === null) return <LightButton variant="secondary" />;
  return (
    <>
      <ErrorBanner error={arrival.error} />
      <View style={styles.row}>
        <LightButton variant="secondary" isCompact />
        <Button label={t('foundThem')} onPress={() => arrival.run(uid)} style={styles.primary} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3 },
});
