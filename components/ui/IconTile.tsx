import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { useTint, type Tint } from './tones';

interface IconTileProps {
  icon: IconSource;
  tint?: Tint;
  isLarge?: boolean;
}

/** An icon on a rounded square, which leads a row or a message. */
export function IconTile({ icon, tint = 'neutral', isLarge = false }: IconTileProps): ReactElement {
  const { backgroundColor, tone } = useTint(tint);
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={isLarge ? sizes.iconHero : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.iconTileLarge, height: sizes.iconTileLarge, borderRadius: radii.cardLarge },
});
