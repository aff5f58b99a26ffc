import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, shadows, sizes, spacing, useTheme } from '@/theme';

const MAX_WIDTH = 208;
const PILL_HEIGHT = 36;
const STEM_HEIGHT = 16;
const STEM_WIDTH = 3;
const AVERAGE_CHARACTER_WIDTH = 8;
/** The length of "Meeting point", which an empty label shows. */
const DEFAULT_LABEL_LENGTH = 13;

/** The `anchor` of the `MapMarker` that holds the pin. */
export const PIN_ANCHOR = { x: 0.5, y: 1 };

/** The pin's approximate size in points, for keeping other markers clear of it. */
export function estimatePinSize(label: string): { width: number; height: number } {
  const chromeWidth = 2 * spacing.md + sizes.iconSmall + spacing.sm;
  const labelLength = label.length || DEFAULT_LABEL_LENGTH;
  return {
    width: Math.min(chromeWidth + labelLength * AVERAGE_CHARACTER_WIDTH, MAX_WIDTH),
    height: PILL_HEIGHT + STEM_HEIGHT,
  };
}

interface MeetingPointPinProps {
  /** An empty label shows as "Meeting point". */
  label: string;
  onPress?(): void;
  'aria-label'?: string;
}

export function MeetingPointPin({
  label,
  onPress,
  'aria-label': ariaLabel,
}: MeetingPointPinProps): ReactElement {
  const { t } = useTranslation('map');
  const fill = { backgroundColor: useTheme().colors.text };
  const content = (
    <>
      <View style={[styles.pill, fill]}>
        <Icon icon={mapMarkerIcon} size={sizes.iconSmall} tone="inverse" />
        <Text
          variant="buttonSmall"
          tone="inverse"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {label || t('meetingPoint.name')}
        </Text>
      </View>
      <View style={[styles.stem, fill]} />
      <View style={[styles.dot, fill]} />
    </>
  );

  return onPress ? (
    <Touchable aria-label={ariaLabel} haptic="selection" onPress={onPress} style={styles.pin}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.pin}>{content}</View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  pill: {
    maxWidth: MAX_WIDTH,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm + spacing.xxs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
  stem: { width: STEM_WIDTH, height: STEM_HEIGHT },
  dot: {
    position: 'absolute',
    bottom: -sizes.indicator / 2,
    width: sizes.indicator,
    height: sizes.indicator,
    borderRadius: radii.pill,
  },
});
