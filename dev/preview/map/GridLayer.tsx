import { useId, type ReactElement } from 'react';

import type { MapCamera } from '@/adapters';
import { projectToWorld } from '@/lib/mapProjection';

import type { MapPalette } from './mapPalette';

const MIN_CELL_POINTS = 32;

interface GridLayerProps {
  camera: MapCamera;
  palette: MapPalette;
}

/** Lines that are fixed to the ground. A cell splits in four at each whole zoom level. */
export function GridLayer({ camera, palette }: GridLayerProps): ReactElement {
  const patternId = useId();
  const cellPoints = MIN_CELL_POINTS * 2 ** (camera.zoom % 1);
  const center = projectToWorld(camera.center, camera.zoom);

  return (
    <>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        x={-(center.x % cellPoints)}
        y={-(center.y % cellPoints)}
        width={cellPoints}
        height={cellPoints}
      >
        <path
          d={`M0 ${cellPoints}V0H${cellPoints}`}
          fill="none"
          stroke={palette.gridLine}
          strokeWidth={2}
        />
      </pattern>
      <rect x="-50%" y="-50%" width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
