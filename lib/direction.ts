import { computeShortestTurnDeg } from './geo';

const SECTOR_WIDTH_DEG = 45;
/** How far an angle must pass a sector's edge to leave it, so that compass noise changes no text. */
const SECTOR_HYSTERESIS_DEG = 4;

// Both lists run clockwise from 0°.
const RELATIVE_SECTORS = [
  'ahead',
  'ahead-right',
  'right',
  'behind-right',
  'behind',
  'behind-left',
  'left',
  'ahead-left',
] as const;

const COMPASS_SECTORS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export type DirectionSector = (typeof RELATIVE_SECTORS | typeof COMPASS_SECTORS)[number];

/**
 * The 45° sector that contains `bearingDeg`: relative to `headingDeg`, or a compass point when
 * `headingDeg` is null. `previousSector` is kept while the angle is just outside it.
 */
export function getDirectionSector(
  bearingDeg: number,
  headingDeg: number | null,
  previousSector?: DirectionSector,
): DirectionSector {
  const sectors: readonly DirectionSector[] =
    headingDeg === null ? COMPASS_SECTORS : RELATIVE_SECTORS;
  const angleDeg = bearingDeg - (headingDeg ?? 0);

  function getOffsetDeg(sector: DirectionSector): number {
    const offsetDeg = Math.abs(
      computeShortestTurnDeg(sectors.indexOf(sector) * SECTOR_WIDTH_DEG, angleDeg),
    );
    // The bias applies on both sides of an edge, so the edge moves by half of it.
    return sector === previousSector ? offsetDeg - 2 * SECTOR_HYSTERESIS_DEG : offsetDeg;
  }

  return sectors.reduce((nearest, sector) =>
    getOffsetDeg(sector) < getOffsetDeg(nearest) ? sector : nearest,
  );
}
