import { z } from 'zod';
import type { Font } from '../../types/assets';
import type { CollectionDefinition } from '../repository';

/** Every font that is not bundled. */
export const FONT_COLLECTION: CollectionDefinition<Font> = {
  directory: 'font-records',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    path: z.string(),
    origin: z.enum(['folder', 'theme', 'imported']),
  }),
};
