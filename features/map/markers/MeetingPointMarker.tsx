import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { useNativeViews } from '@/contexts/NativeViewsContext';
import { MeetingPointPin, PIN_ANCHOR } from '@/features/shared/MeetingPointPin';
import type { MeetingPoint } from '@/lib/model';

import { useMeetingPointGuidance } from '../useMeetingPointGuidance';

export const MeetingPointMarker = memo(function MeetingPointMarker({
  meetingPoint,
}: {
  meetingPoint: MeetingPoint;
}): ReactElement {
  const { MapMarker } = useNativeViews();
  const { spokenLabel } = useMeetingPointGuidance(meetingPoint);

  return (
    <MapMarker coordinates={meetingPoint} anchor={PIN_ANCHOR}>
      <MeetingPointPin
        label={meetingPoint.label}
        aria-label={spokenLabel}
        onPress={() => router.navigate('/direct/meeting-point')}
      />
    </MapMarker>
  );
});
