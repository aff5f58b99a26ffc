import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { placeKindSchema } from '@/packages/shared';

const createAngleSchema = (limit: number): z.ZodType<number> =>
  z.string().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));

const venueSchema = z.object({
  name: z.string().min(1),
  kind: placeKindSchema.exclude(['town']),
  city: z.string().min(1),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  lat: createAngleSchema(90),
  lon: createAngleSchema(180),
  aliases: z.string().transform((aliases) => aliases.split(/\s*;\s*/).filter(Boolean)),
});
export type Venue = z.infer<typeof venueSchema>;

export function parseVenues(text: string): Venue[] {
  return text.split('\n').flatMap((line, index) => {
    if (line.trim() === '' || line.startsWith('#')) return [];
    const [name, kind, city, countryCode, lat, lon, aliases = ''] = line.trim().split(/\s*\|\s*/);
    const result = venueSchema.safeParse({ name, kind, city, countryCode, lat, lon, aliases });
    if (!result.success) {
      throw new Error(`Invalid venue on line ${index + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}

export function readVenues(): Venue[] {
  return parseVenues(readFileSync(path.join(__dirname, 'venues.txt'), 'utf8'));
}
