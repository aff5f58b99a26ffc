import timesIcon from '@iconify-icons/uil/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTint, type Tint } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  body?: string;
  icon?: IconSource;
  tint?: Tint;
  /** A text button under the body. */
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Announces its title. The body is not announced, because it often holds an age that ticks. */
export function Banner({
  title,
  body,
  icon,
  tint = 'amber',
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { backgroundColor, tone } = useTint(tint);
  useAnnouncement(title);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} tone={tone} size={sizes.iconLarge} />}
      <View style={styles.texts}>
        <Text variant="buttonSmall" tone={tone}>
          {title}
        </Text>
        {body ? (
          <Text variant="subline" tone={tone}>
            {body}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="buttonSmall" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={timesIcon}
          label={t('dismiss')}
          variant="plain"
          tone={tone}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  texts: { flex: 1, gap: spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
