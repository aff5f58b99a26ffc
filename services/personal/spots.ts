import { base64urlnopad } from '@scure/base';

import type { RandomSource } from '@/adapters';
import { AppError } from '@/lib/appError';
import { MAX_SPOTS } from '@/stores/personalStore';

import type { SpotService } from '../types';
import type { PersonalData } from './personalData';

const SPOT_ID_BYTES = 9;

export function createSpotService(personalData: PersonalData, random: RandomSource): SpotService {
  return {
    addSpot: ({ lat, lon, label }) =>
      personalData.update(({ spots }) => {
        if (spots.length >= MAX_SPOTS) throw new AppError('spot-limit-reached');
        const id = base64urlnopad.encode(random.getBytes(SPOT_ID_BYTES));
        return { spots: [...spots, { id, lat, lon, label }] };
      }),

    renameSpot: (id, label) =>
      personalData.update(({ spots }) => ({
        spots: spots.map((spot) => (spot.id === id ? { ...spot, label } : spot)),
      })),

    deleteSpot: (id) =>
      personalData.update(({ spots }) => ({ spots: spots.filter((spot) => spot.id !== id) })),
  };
}
