import type { ReactElement } from 'react';

import { EditSpotSheet } from '@/features/spots/EditSpotSheet';
import { NewSpotSheet } from '@/features/spots/NewSpotSheet';

import type { MapOverlay, OpenOverlay } from '../mapOverlay';
import { ClusterSheet } from './ClusterSheet';
import { LongPressSheet } from './LongPressSheet';
import { PositionLinkSheet } from './PositionLinkSheet';
import { SetupSheet } from './SetupSheet';
import { SharingSheet } from './SharingSheet';

interface MapOverlaySheetProps {
  overlay: MapOverlay;
  openOverlay: OpenOverlay;
  onClose(): void;
}

export function MapOverlaySheet({
  overlay,
  openOverlay,
  onClose,
}: MapOverlaySheetProps): ReactElement {
  switch (overlay.kind) {
    case 'sharing':
      return <SharingSheet onClose={onClose} />;
    case 'setup':
      return <SetupSheet onClose={onClose} />;
    case 'position-link':
      return <PositionLinkSheet onClose={onClose} />;
    case 'cluster':
      return <ClusterSheet uids={overlay.uids} onClose={onClose} />;
    case 'long-press':
      return (
        <LongPressSheet
          coordinates={overlay.coordinates}
          onSaveSpot={() => openOverlay({ kind: 'new-spot', coordinates: overlay.coordinates })}
          onClose={onClose}
        />
      );
    case 'new-spot':
      return <NewSpotSheet coordinates={overlay.coordinates} onClose={onClose} />;
    case 'edit-spot':
      return <EditSpotSheet spot={overlay.spot} onClose={onClose} />;
  }
}
