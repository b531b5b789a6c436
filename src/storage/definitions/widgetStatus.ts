import { z } from 'zod';
import type { StoredWidgetStatus } from '../../types/widgetStatus';
import type { DocumentDefinition } from '../repository';

const activitySchema = z.object({
  lastUpdateAtMs: z.number().nullable(),
  epochDay: z.number(),
  redrawCount: z.number(),
  requestCount: z.number(),
  lastError: z.string().nullable(),
  imageHash: z.number().nullable(),
});

export const WIDGET_STATUS_DOCUMENT: DocumentDefinition<StoredWidgetStatus> = {
  path: 'widget-status.json',
  schema: z.object({ savedAtMs: z.number(), activitiesByInstanceId: z.record(z.string(), activitySchema) }),
  defaultValue: { savedAtMs: 0, activitiesByInstanceId: {} },
};
