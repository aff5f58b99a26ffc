import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/ServicesContext';
import { estimatePinSize } from '@/features/shared/MeetingPointPin';
import { OWN_DOT_SIZE } from '@/features/shared/OwnMarker';
import type { Coordinates } from '@/lib/model';
import { spacing } from '@/theme';

import { listMapMarkers } from '../layout/mapMarkers';
import { placeMarkers, type LayoutItem } from '../layout/markerLayout';
import { ClusterMarker } from './ClusterMarker';
import { MeetingPointMarker } from './MeetingPointMarker';
import { MemberMarker } from './MemberMarker';
import { SpotMarker } from './SpotMarker';

function createPinObstacle(coordinates: Coordinates, label: string): LayoutItem {
  const { width, height } = estimatePinSize(label);
  const footprint = { left: width / 2, right: width / 2, top: height, bottom: spacing.sm };
  return { coordinates, footprint };
}

function createOwnObstacle(coordinates: Coordinates): LayoutItem {
  const radius = OWN_DOT_SIZE / 2;
  return { coordinates, footprint: { left: radius, right: radius, top: radius, bottom: radius } };
}

interface MarkerLayerProps {
  zoom: number;
  onClusterPress(uids: string[]): void;
}

/** Lays out every marker on each change; a marker is memoized and renders only if it differs. */
export function MarkerLayer({ zoom, onClusterPress }: MarkerLayerProps): ReactElement {
  const { t } = useTranslation('map');
  const members = useAppStore('crew', (crew) => crew.members);
  const positions = useAppStore('crew', (crew) => crew.positions);
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const spots = useAppStore('personal', (personal) => personal.spots);
  const ownFix = useAppStore('device', (device) => device.ownFix);

  const obstacles = [
    meetingPoint && createPinObstacle(meetingPoint, meetingPoint.label || t('meetingPoint.name')),
    ownFix && createOwnObstacle(ownFix),
  ].filter((obstacle) => obstacle !== null);
  const markers = placeMarkers(
    listMapMarkers({ members, positions }, spots, zoom),
    obstacles,
    zoom,
  );

  // A later marker draws on top, so reversing puts the leader lines under the markers they pass.
  return (
    <>
      {markers.reverse().map(({ item, placement }) => {
        switch (item.kind) {
          case 'member':
            return <MemberMarker key={item.uid} uid={item.uid} {...placement} />;
          case 'cluster':
            return (
              <ClusterMarker
                key={item.uids[0]}
                uids={item.uids}
                onPress={onClusterPress}
                {...placement}
              />
            );
          case 'spot':
            return <SpotMarker key={item.spot.id} spot={item.spot} {...placement} />;
        }
      })}
      {meetingPoint && <MeetingPointMarker meetingPoint={meetingPoint} />}
    </>
  );
}
