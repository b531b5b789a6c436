import { z } from 'zod';
import type { BatterySample } from '../../types/battery';
import type { DocumentDefinition } from '../repository';

export const BATTERY_SAMPLES_DOCUMENT: DocumentDefinition<readonly BatterySample[]> = {
  path: 'battery-samples.json',
  schema: z.array(z.object({ timeMs: z.number(), percent: z.number(), isCharging: z.boolean() })),
  defaultValue: [],
};
