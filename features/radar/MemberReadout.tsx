import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { UwbMeasurement } from '@/adapters';
import { BrandArrow, Text, useAnnouncement } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { useBearingRotation } from '@/features/shared/useHeadingRotation';
import { useMemberName } from '@/features/shared/useMemberName';
import { getDirectionSector, type DirectionSector } from '@/lib/direction';
import { SIGNAL_LEVEL_BY_BAND } from '@/stores/radarStore';
import { spacing } from '@/theme';

import { RadarDial, useDialSizes } from './RadarDial';

const ARROW_SIZE_RATIO = 1.2;

function PrecisionArrow({ azimuthDeg }: { azimuthDeg: number }): ReactElement {
  const { contentSize } = useDialSizes();
  const rotationDeg = useBearingRotation(azimuthDeg);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));
  return (
    <Animated.View testID="precision-arrow" style={animatedStyle}>
      <BrandArrow size={contentSize * ARROW_SIZE_RATIO} />
    </Animated.View>
  );
}

function useAzimuthSector(azimuthDeg: number | null): DirectionSector | undefined {
  const [previousSector, setPreviousSector] = useState<DirectionSector>();
  const sector =
    azimuthDeg === null ? undefined : getDirectionSector(azimuthDeg, 0, previousSector);
  if (sector !== previousSector) setPreviousSector(sector);
  return sector;
}

/** Whole metres that change only after a full metre, because speech is slower than ranging. */
function useAnnouncedDistanceM(distanceM: number): number {
  const [announcedM, setAnnouncedM] = useState(Math.round(distanceM));
  if (Math.abs(distanceM - announcedM) >= 1) setAnnouncedM(Math.round(distanceM));
  return announcedM;
}

/** Returns the label that a screen reader reads, and announces each larger change. */
function useSpokenMeasurement(name: string, measurement: UwbMeasurement | null): string | null {
  const { t } = useTranslation(['radar', 'direct']);
  const sector = useAzimuthSector(measurement?.azimuthDeg ?? null);
  const announcedM = useAnnouncedDistanceM(measurement?.distanceM ?? 0);
  const direction = sector && t(`direct:spoken.direction.${sector}`);

  function formatLabel(distanceM: number): string {
    const value = t('direct:spoken.metres', { count: distanceM });
    return direction
      ? t('readout.spokenWithDirection', { name, value, direction })
      : t('readout.spoken', { name, value });
  }

  useAnnouncement(measurement && formatLabel(announcedM));
  return measurement && formatLabel(Number(measurement.distanceM.toFixed(1)));
}

/** The dial and headline of a member in range: metres if there are any, or else the band. */
export function MemberReadout({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation('radar');
  const { contentSize } = useDialSizes();
  const member = useAppStore('crew', ({ members }) => members[uid]);
  const name = useMemberName(uid) ?? '';
  const precision = useAppStore('radar', (radar) => radar.precision);
  const band = useAppStore(
    'radar',
    ({ nearbyMembers }) => nearbyMembers.find((nearby) => nearby.uid === uid)?.band ?? 'in-range',
  );
  const measurement = precision.status === 'measuring' ? precision : null;
  const azimuthDeg = measurement?.azimuthDeg ?? null;
  const spokenMeasurement = useSpokenMeasurement(name, measurement);
  const spokenBand = t('readout.spoken', { name, value: t(`band.${band}`) });
  useAnnouncement(measurement ? null : spokenBand);
  const fallbackSource = precision.status === 'connecting' ? 'connecting' : 'bluetooth';

  return (
    <View accessible role="img" aria-label={spokenMeasurement ?? spokenBand} style={styles.readout}>
      <RadarDial litRingCount={SIGNAL_LEVEL_BY_BAND[band]}>
        {azimuthDeg !== null && <PrecisionArrow azimuthDeg={azimuthDeg} />}
        {azimuthDeg === null && member && <MemberAvatar member={member} size={contentSize} />}
      </RadarDial>
      <View>
        <Text variant="displaySmall" align="center" isTabular>
          {measurement
            ? t('readout.distance', { value: measurement.distanceM.toFixed(1) })
            : t(`bandHeadline.${band}`)}
        </Text>
        <Text tone="secondary" align="center">
          {t(`readout.${measurement ? 'measuring' : fallbackSource}`, { name })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ readout: { gap: spacing.sm } });
