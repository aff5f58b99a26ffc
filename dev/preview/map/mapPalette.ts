import type { BaseMapProps } from '@/adapters';

import type { LayerName } from './streetMap';

export type MapPalette = Record<LayerName | 'land' | 'gridLine' | 'credit', string>;

export const MAP_PALETTES: Record<BaseMapProps['colorScheme'], MapPalette> = {
  light: {
    land: '#EDF1F0',
    park: '#D3ECDA',
    lawn: '#C0E3CA',
    water: '#BFDDF0',
    building: '#DFE5E4',
    footpath: '#F5FBF4',
    service: '#FFFFFF',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    gridLine: '#D9E1DF',
    credit: '#4C5B5C',
  },
  dark: {
    land: '#11181C',
    park: '#132420',
    lawn: '#173027',
    water: '#14303F',
    building: '#1C262B',
    footpath: '#274037',
    service: '#2B383D',
    street: '#2F3D43',
    avenue: '#3B4B52',
    gridLine: '#232D32',
    credit: '#B2BFC1',
  },
};
