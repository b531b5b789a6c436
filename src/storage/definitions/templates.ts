import { templateSchema } from '../../engine/template/templateSchema';
import type { Template } from '../../types/template';
import type { CollectionDefinition } from '../repository';

/** User and theme templates. Samples ship with the app and are not stored. */
export const TEMPLATE_COLLECTION: CollectionDefinition<Template> = { directory: 'templates', schema: templateSchema };
