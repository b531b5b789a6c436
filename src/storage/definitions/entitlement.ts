import { z } from 'zod';
import type { Entitlement } from '../../types/settings';
import type { DocumentDefinition } from '../repository';

export const ENTITLEMENT_DOCUMENT: DocumentDefinition<Entitlement> = {
  path: 'entitlement.json',
  schema: z.object({ paid: z.boolean(), verifiedAt: z.string().nullable() }),
  defaultValue: { paid: false, verifiedAt: null },
};
