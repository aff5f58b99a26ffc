import angleLeftIcon from '@iconify-icons/uil/angle-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  /** A string is set in the bar's type; an element is centred as it is. */
  title?: ReactNode;
  onBack?(): void;
  /** An `IconButton` for the right corner. */
  action?: ReactNode;
}

export function TopBar({ title, onBack, action }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.corner}>
        {onBack && <IconButton icon={angleLeftIcon} label={t('back')} onPress={onBack} />}
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="bar"
            align="center"
            numberOfLines={2}
            style={styles.titleText}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.corner}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  corner: { minWidth: sizes.touchTarget },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  titleText: { flexShrink: 1 },
});
