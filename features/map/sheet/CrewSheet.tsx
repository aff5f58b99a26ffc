import BottomSheet from '@gorhom/bottom-sheet';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetBackground, SheetHandle, Touchable } from '@/components/ui';
import { useHardwareBack } from '@/features/shared/useHardwareBack';
import { durationsMs, spacing } from '@/theme';

import type { OpenOverlay } from '../mapOverlay';
import { CrewList } from './CrewList';

const ANIMATION_CONFIG = { duration: durationsMs.slow };

interface CrewSheetProps {
  collapsedHeight: number;
  /** The height above the expanded sheet that stays uncovered. */
  topInset: number;
  openOverlay: OpenOverlay;
}

/** The Map's persistent sheet. Its handle is a button, because not everyone can drag. */
export function CrewSheet({
  collapsedHeight,
  topInset,
  openOverlay,
}: CrewSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<FlashListRef<string>>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  useHardwareBack(isExpanded, () => sheetRef.current?.collapse());

  function handleSnap(snapIndex: number): void {
    setIsExpanded(snapIndex > 0);
    // The collapsed sheet does not scroll, so it must show the top of the list.
    if (snapIndex === 0) listRef.current?.scrollToTop();
  }

  const renderHandle = useCallback(
    () => (
      <Touchable
        aria-label={t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
        aria-expanded={isExpanded}
        haptic="selection"
        hitSlop={spacing.md}
        onPress={() => (isExpanded ? sheetRef.current?.collapse() : sheetRef.current?.expand())}
      >
        <SheetHandle />
      </Touchable>
    ),
    [isExpanded, t],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={topInset}
      onChange={handleSnap}
    >
      <CrewList ref={listRef} openOverlay={openOverlay} />
    </BottomSheet>
  );
}
