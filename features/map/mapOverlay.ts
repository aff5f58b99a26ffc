import type { Coordinates, Spot } from '@/lib/model';

/** The modal sheet that is open over the Map. */
export type MapOverlay =
  | { kind: 'sharing' }
  | { kind: 'setup' }
  | { kind: 'position-link' }
  | { kind: 'cluster'; uids: string[] }
  | { kind: 'long-press'; coordinates: Coordinates }
  | { kind: 'new-spot'; coordinates: Coordinates }
  | { kind: 'edit-spot'; spot: Spot };

export type OpenOverlay = (overlay: MapOverlay) => void;
