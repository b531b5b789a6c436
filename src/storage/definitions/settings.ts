import { z } from 'zod';
import type { Settings } from '../../types/settings';
import type { DocumentDefinition } from '../repository';

export const SETTINGS_DOCUMENT: DocumentDefinition<Settings> = {
  path: 'settings.json',
  schema: z.object({
    provider: z.enum(['metno', 'owm']),
    openWeatherMapKey: z.string(),
    units: z.enum(['metric', 'imperial']),
    minIntervalMin: z.number().int().positive(),
    billingDay: z.number().int().min(1).max(31),
    lockScreen: z.boolean(),
    isPrivateDataOnLockScreen: z.boolean(),
    isSchedulerServiceEnabled: z.boolean(),
  }),
  defaultValue: {
    provider: 'metno',
    openWeatherMapKey: '',
    units: 'metric',
    minIntervalMin: 30,
    billingDay: 1,
    lockScreen: false,
    isPrivateDataOnLockScreen: false,
    isSchedulerServiceEnabled: true,
  },
};
