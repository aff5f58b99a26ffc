import type { ReactElement } from 'react';

import type { MapCamera } from '@/adapters';
import { useAppStore } from '@/contexts/ServicesContext';
import { OwnMarker } from '@/features/shared/OwnMarker';

import type { MapViewport } from '../layout/cameraFit';
import { listMapMarkers } from '../layout/mapMarkers';
import { placeMarkers } from '../layout/markerLayout';
import {
  createControlsObstacle,
  createOwnObstacle,
  createPinObstacle,
  createScaleObstacle,
  createVisibleArea,
} from '../layout/obstacles';
import { ClusterMarker } from './ClusterMarker';
import { MeetingPointMarker } from './MeetingPointMarker';
import { MemberMarker } from './MemberMarker';
import { SpotMarker } from './SpotMarker';

/** A spot that friends displace by more points than this is hidden until a closer zoom. */
const MAX_SPOT_OFFSET = 100;

interface MarkerLayerProps {
  camera: MapCamera;
  viewport: MapViewport;
  isScaleVisible: boolean;
  onClusterPress(uids: string[]): void;
}

/** Lays out every marker on each change; a marker is memoized and renders only if it differs. */
export function MarkerLayer({
  camera,
  viewport,
  isScaleVisible,
  onClusterPress,
}: MarkerLayerProps): ReactElement {
  const members = useAppStore('crew', (crew) => crew.members);
  const positions = useAppStore('crew', (crew) => crew.positions);
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const spots = useAppStore('personal', (personal) => personal.spots);
  const ownFix = useAppStore('device', (device) => device.ownFix);

  const obstacles = [
    meetingPoint && createPinObstacle(meetingPoint),
    ownFix && createOwnObstacle(ownFix),
    createControlsObstacle(camera, viewport),
    isScaleVisible ? createScaleObstacle(camera, viewport) : null,
  ].filter((obstacle) => obstacle !== null);
  const items = listMapMarkers({ members, positions }, spots, viewport, camera.zoom);
  const markers = placeMarkers(items, obstacles, createVisibleArea(camera, viewport), camera.zoom);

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
            if (Math.hypot(placement.offsetX, placement.offsetY) > MAX_SPOT_OFFSET) return null;
            return <SpotMarker key={item.spot.id} spot={item.spot} {...placement} />;
        }
      })}
      <OwnMarker />
      {meetingPoint && <MeetingPointMarker meetingPoint={meetingPoint} />}
    </>
  );
}
