import { z } from 'zod';
import type { IconSet } from '../../types/assets';
import type { CollectionDefinition } from '../repository';

/** Every icon set that is not bundled. */
export const ICON_SET_COLLECTION: CollectionDefinition<IconSet> = {
  directory: 'icon-sets',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    type: z.enum(['ttf', 'png']),
    mode: z.enum(['static', 'weather', 'battery', 'moon']),
    origin: z.enum(['user', 'theme']),
    fontId: z.string().nullable(),
    map: z.record(z.string(), z.string()),
  }),
};
