import { z } from 'zod';
import { OPEN_WEATHER_MAP_APIS, WEATHER_FAILURE_CAUSES, type WeatherRecord } from '../../types/weatherRequest';
import type { CollectionDefinition } from '../repository';

const currentWeatherShape = { tempC: z.number(), code: z.int(), humidity: z.number(), windKph: z.number() };

const dailyForecastSchema = z.object({
  date: z.iso.date(),
  minC: z.number(),
  maxC: z.number(),
  code: z.int().nullable(),
  precipPct: z.number().nullable(),
});

export const weatherCacheSchema = z.object({
  locationId: z.string(),
  provider: z.enum(['metno', 'owm']),
  fetchedAt: z.iso.datetime(),
  current: z.object(currentWeatherShape),
  fetchDateForecast: dailyForecastSchema.nullish(),
  daily: z.array(dailyForecastSchema),
});

const requestStateSchema = z.object({
  signature: z.string(),
  requestedAtMs: z.number(),
  blockedUntilMs: z.number(),
  providerState: z.object({
    lastModified: z.string().optional(),
    hourly: z.array(z.object({ ...currentWeatherShape, timeMs: z.number() })).optional(),
    api: z.enum(OPEN_WEATHER_MAP_APIS).optional(),
  }),
  failure: z.object({ cause: z.enum(WEATHER_FAILURE_CAUSES), consecutiveCount: z.int().positive() }).nullable(),
});

export const WEATHER_COLLECTION: CollectionDefinition<WeatherRecord> = {
  directory: 'weather',
  schema: z.object({
    id: z.string(),
    cache: weatherCacheSchema.nullable(),
    lastRequest: requestStateSchema.nullable(),
  }),
};
