import type { ReactElement } from 'react';

import type { MapCamera } from '@/adapters';

import type { MapPalette } from './mapPalette';
import { AREA_LAYERS, LINE_LAYERS, type StreetMap } from './streetMap';
import { projectToView } from './viewport';

/** In the street map's units, of which about 4 make a metre. */
const LINE_WIDTHS = { footpath: 7, service: 12, street: 28, avenue: 40 };

interface StreetLayersProps {
  streetMap: StreetMap;
  camera: MapCamera;
  palette: MapPalette;
}

export function StreetLayers({ streetMap, camera, palette }: StreetLayersProps): ReactElement {
  const topLeft = projectToView(camera, streetMap.northWest);
  const sizePoints = projectToView(camera, streetMap.southEast).x - topLeft.x;
  const { layers, sizeUnits } = streetMap;

  return (
    <svg
      {...topLeft}
      width={sizePoints}
      height={sizePoints}
      viewBox={`0 0 ${sizeUnits} ${sizeUnits}`}
    >
      <rect width={sizeUnits} height={sizeUnits} fill={palette.land} />
      {AREA_LAYERS.map((name) => (
        <g key={name} fill={palette[name]}>
          {layers[name].map((pathData, tileIndex) => (
            <path key={tileIndex} d={pathData} />
          ))}
        </g>
      ))}
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        {LINE_LAYERS.map((name) => (
          <g key={name} stroke={palette[name]} strokeWidth={LINE_WIDTHS[name]}>
            {layers[name].map((pathData, tileIndex) => (
              <path key={tileIndex} d={pathData} />
            ))}
          </g>
        ))}
      </g>
    </svg>
  );
}
