import { z } from 'zod';
import type { HostRecords } from '../../types/hostRecords';
import type { DocumentDefinition } from '../repository';
import { INSTANCE_COLLECTION } from './instances';

export const HOST_RECORDS_DOCUMENT: DocumentDefinition<HostRecords> = {
  path: 'host-records.json',
  schema: z.object({
    detachedInstances: z.array(INSTANCE_COLLECTION.schema),
    restoreJournal: z
      .object({ changeId: z.string(), hostIdsByInstanceId: z.record(z.string(), z.number()) })
      .nullable(),
  }),
  defaultValue: { detachedInstances: [], restoreJournal: null },
};
