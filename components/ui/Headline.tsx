import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface HeadlineProps {
  title: string;
  body?: string;
  align?: 'left' | 'center';
}

/** A screen's large title with the sentence under it. */
export function Headline({ title, body, align }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      {body ? (
        <Text tone="secondary" align={align}>
          {body}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ headline: { alignSelf: 'stretch', gap: spacing.sm } });
