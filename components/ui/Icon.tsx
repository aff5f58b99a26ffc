import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { sizes } from '@/theme';

import { useToneColor, type Tone } from './tones';

/** The default export of `@iconify-icons/uil/<name>`: SVG markup on a 24×24 grid. */
export interface IconSource {
  body: string;
}

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({
  icon,
  size = sizes.icon,
  tone = 'primary',
  color,
}: IconProps): ReactElement {
  const toneColor = useToneColor(tone);
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 24 24">${icon.body}</svg>`}
        width={size}
        height={size}
        color={color ?? toneColor}
      />
    </View>
  );
}
