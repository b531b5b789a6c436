import { z } from 'zod';
import type { ThemePackage } from '../../types/themePackage';
import type { CollectionDefinition } from '../repository';

export const THEME_PACKAGE_COLLECTION: CollectionDefinition<ThemePackage> = {
  directory: 'themes',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    author: z.string(),
    templates: z.array(z.object({ id: z.string(), path: z.string() })),
    fontIds: z.array(z.string()),
    iconSetIds: z.array(z.string()),
    locationIds: z.record(z.string(), z.string()),
  }),
};
