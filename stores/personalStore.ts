import { z } from 'zod';

import { searchHistoryEntrySchema, spotSchema } from '@/lib/model';

export const MAX_SPOTS = 10;

/** Data that never leaves the phone and outlives a crew. It is saved under the device key. */
export const personalStateSchema = z.object({
  spots: z.array(spotSchema),
  /** Newest first. */
  searchHistory: z.array(searchHistoryEntrySchema),
});
export type PersonalState = z.infer<typeof personalStateSchema>;

export const EMPTY_PERSONAL_STATE: PersonalState = { spots: [], searchHistory: [] };
