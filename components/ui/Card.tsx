import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colorsByScheme, radii, spacing, ThemeProvider, useTheme } from '@/theme';

interface CardProps extends ViewProps {
  /** `inverse` takes the opposite colour scheme, and `dark` the dark one; so do the children. */
  variant?: 'default' | 'inverse' | 'dark';
}

export function Card({ variant = 'default', style, ...viewProps }: CardProps): ReactElement {
  const { scheme, colors } = useTheme();
  const oppositeScheme = scheme === 'dark' ? 'light' : 'dark';
  const cardScheme = { default: scheme, inverse: oppositeScheme, dark: 'dark' } as const;
  const contentScheme = cardScheme[variant];
  const backgroundColor =
    contentScheme === scheme ? colors.card : colorsByScheme[contentScheme].background;

  return (
    <ThemeProvider scheme={contentScheme}>
      <View {...viewProps} style={[styles.card, { backgroundColor }, style]} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card, padding: spacing.lg } });
