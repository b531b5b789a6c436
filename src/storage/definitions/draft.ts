import { z } from 'zod';
import { actionSchema } from '../../engine/template/layerSchema';
import { templateSchema } from '../../engine/template/templateSchema';
import type { StoredDraft } from '../../types/draft';
import type { CollectionDefinition } from '../repository';

/** The Editor's unsaved changes, kept until they are saved or discarded. */
export const DRAFT_COLLECTION: CollectionDefinition<StoredDraft> = {
  directory: 'drafts',
  schema: z.object({
    id: z.string(),
    templateId: z.string().nullable(),
    hostId: z.int().nullable(),
    draft: z.object({ template: templateSchema, tapAction: actionSchema.nullable(), locked: z.boolean() }),
    updatedAtMs: z.number(),
  }),
};
