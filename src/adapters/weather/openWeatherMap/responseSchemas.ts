import { z } from 'zod';

const MAX_EPOCH_SECONDS = 2 ** 32;

const epochSecondsSchema = z.number().min(0).max(MAX_EPOCH_SECONDS);
const conditionSchema = z.object({ id: z.int() });
const currentConditionsSchema = z.tuple([conditionSchema], conditionSchema);
const forecastShape = {
  dt: epochSecondsSchema,
  weather: z.array(conditionSchema).nullish(),
  /** Probability of precipitation, 0 to 1. */
  pop: z.number().nullish(),
};

const oneCallCurrentSchema = z.object({
  temp: z.number(),
  humidity: z.number(),
  wind_speed: z.number(),
  weather: currentConditionsSchema,
});
const oneCallDaySchema = z.object({ ...forecastShape, temp: z.object({ min: z.number(), max: z.number() }) });
const freeStepSchema = z.object({ ...forecastShape, main: z.object({ temp: z.number() }) });

// The `next` and `prev` links of One Call 4.0 contain the key. They are not declared, so parsing drops them.
export const oneCall4CurrentSchema = z.object({ data: z.tuple([oneCallCurrentSchema], z.unknown()) });
export const oneCall4DailySchema = z.object({ data: z.array(oneCallDaySchema) });
export const oneCall3Schema = z.object({ current: oneCallCurrentSchema, daily: z.array(oneCallDaySchema) });
export const freeCurrentSchema = z.object({
  main: z.object({ temp: z.number(), humidity: z.number() }),
  wind: z.object({ speed: z.number() }),
  weather: currentConditionsSchema,
});
export const freeForecastSchema = z.object({ list: z.array(freeStepSchema) });

export type OneCallCurrent = z.infer<typeof oneCallCurrentSchema>;
export type OneCallDay = z.infer<typeof oneCallDaySchema>;
export type FreeCurrent = z.infer<typeof freeCurrentSchema>;
export type FreeStep = z.infer<typeof freeStepSchema>;
