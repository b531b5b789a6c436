import { z } from 'zod';
import { actionSchema } from '../../engine/template/layerSchema';
import type { WidgetInstance } from '../../types/widgetInstance';
import type { CollectionDefinition } from '../repository';

export const INSTANCE_COLLECTION: CollectionDefinition<WidgetInstance> = {
  directory: 'instances',
  schema: z.object({
    id: z.string(),
    hostId: z.number().int(),
    templateId: z.string(),
    widthDp: z.number(),
    heightDp: z.number(),
    surface: z.enum(['home', 'lock', 'launcher']),
    locked: z.boolean(),
    tapAction: actionSchema.nullable(),
    createdAt: z.string(),
  }),
};
