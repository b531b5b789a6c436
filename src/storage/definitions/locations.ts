import { z } from 'zod';
import type { SavedLocations } from '../../types/location';
import type { DocumentDefinition } from '../repository';

const locationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  tz: z.string(),
  isCurrent: z.boolean(),
});

export const LOCATIONS_DOCUMENT: DocumentDefinition<SavedLocations> = {
  path: 'locations.json',
  schema: z.object({
    locations: z.array(locationSchema),
    nextIdNumber: z.int().positive(),
    positionAttempt: z.object({ status: z.enum(['located', 'off', 'timeout']), attemptedAtMs: z.number() }).nullable(),
  }),
  defaultValue: { locations: [], nextIdNumber: 1, positionAttempt: null },
};
