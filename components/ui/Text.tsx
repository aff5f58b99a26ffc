import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, type TextVariant } from '@/theme';

import { useToneColor, type Tone } from './tones';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Always explicit: natural alignment would move a right-to-left name to the far edge. */
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align = 'left',
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
