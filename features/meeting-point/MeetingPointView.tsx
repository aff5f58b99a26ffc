import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet, useHaptics } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useGoBack } from '@/features/shared/useGoBack';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import type { Coordinates, LabeledCoordinates } from '@/lib/model';

import { ConfirmPanel } from './ConfirmPanel';
import { useLabelForm } from './labelForm';
import { MapLayout } from './MapLayout';
import { NoMeetingPointPanel, OverviewPanel } from './OverviewPanel';
import { PinMap } from './PinMap';
import { SearchPanel } from './SearchPanel';
import { EMPTY_SEARCH_STEP, getPreviousStep, resolveStep, type Step } from './step';
import { useBackInterception } from './useBackInterception';

export function MeetingPointView({ initialStep }: { initialStep: Step }): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const goBack = useGoBack();
  const navigation = useNavigation();
  const haptics = useHaptics();
  const isCompact = useIsCompactWindow();
  const isOrganizer = useIsOrganizer();
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const [chosenStep, setStep] = useState(initialStep);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const step = resolveStep(chosenStep, isOrganizer, meetingPoint !== null);

  const form = useLabelForm(step.kind === 'confirm' ? step.initialLabel : '');
  const label = useWatch({ control: form.control, name: 'label' });
  const hasTypedLabel = step.kind === 'confirm' && label !== step.initialLabel;
  const previousStep = getPreviousStep(step, meetingPoint !== null);

  function getPin(): LabeledCoordinates | null {
    if (step.kind === 'confirm') return { ...step.coordinates, label: label.trim() };
    if (step.kind === 'overview' || !step.selection) return meetingPoint;
    return { ...step.selection.coordinates, label: step.selection.label };
  }

  function startConfirming({ lat, lon }: Coordinates, initialLabel: string): void {
    Keyboard.dismiss();
    form.reset({ label: initialLabel });
    setStep({ kind: 'confirm', coordinates: { lat, lon }, initialLabel, previous: step });
  }

  function movePin(coordinates: Coordinates): void {
    if (step.kind === 'confirm') setStep({ ...step, coordinates });
  }

  function handleLongPress(coordinates: Coordinates): void {
    if (!isOrganizer) return;
    haptics.play('selection');
    if (step.kind === 'confirm') movePin(coordinates);
    else startConfirming(coordinates, '');
  }

  /** A slow request can finish after the user has left, when Back would close another screen. */
  function closeIfFocused(): void {
    if (navigation.isFocused()) goBack();
  }

  function leaveStep(): void {
    Keyboard.dismiss();
    setIsDiscarding(false);
    if (previousStep) setStep(previousStep);
    else goBack();
  }

  function handleBack(): void {
    if (!hasTypedLabel) return leaveStep();
    Keyboard.dismiss();
    setIsDiscarding(true);
  }

  useBackInterception(previousStep !== null || hasTypedLabel, handleBack);

  const pin = getPin();
  // On a short phone the hint would cover the pin.
  const isHintVisible = step.kind === 'search' && !(isCompact && pin);

  function renderPanel(): ReactElement {
    switch (step.kind) {
      case 'overview':
        return meetingPoint ? (
          <OverviewPanel
            meetingPoint={meetingPoint}
            onMove={() => setStep(EMPTY_SEARCH_STEP)}
            onCleared={closeIfFocused}
          />
        ) : (
          <NoMeetingPointPanel onClose={goBack} />
        );
      case 'search':
        return (
          <SearchPanel
            step={step}
            onChange={(changes) => setStep({ ...step, ...changes })}
            onPickLocation={startConfirming}
            onBack={handleBack}
          />
        );
      case 'confirm':
        return <ConfirmPanel coordinates={step.coordinates} form={form} onSaved={closeIfFocused} />;
    }
  }

  return (
    <MapLayout
      map={
        <PinMap
          pin={pin}
          isAdjusting={step.kind === 'confirm'}
          onAdjust={movePin}
          onLongPress={handleLongPress}
        />
      }
      hint={isHintVisible ? t('longPressHint') : null}
      panelSize={getPanelSize(step)}
      onBack={handleBack}
    >
      {renderPanel()}
      <ConfirmSheet
        isOpen={isDiscarding}
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
        onConfirm={leaveStep}
        onClose={() => setIsDiscarding(false)}
      />
    </MapLayout>
  );
}

function getPanelSize(step: Step): 'content' | 'list' | 'full' {
  if (step.kind !== 'search') return 'content';
  return step.isExpanded ? 'full' : 'list';
}
