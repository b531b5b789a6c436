import { z } from 'zod';

const periodSchema = z
  .object({
    summary: z.object({ symbol_code: z.string() }).optional(),
    details: z
      .object({
        air_temperature_min: z.number().optional(),
        air_temperature_max: z.number().optional(),
        probability_of_precipitation: z.number().optional(),
      })
      .optional(),
  })
  .optional();

const stepSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({
      details: z.object({ air_temperature: z.number(), relative_humidity: z.number(), wind_speed: z.number() }),
    }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
    next_12_hours: periodSchema,
  }),
});

/** The fields that are read from Locationforecast 2.0. */
export const locationForecastSchema = z.object({ properties: z.object({ timeseries: z.array(stepSchema) }) });

export type TimeSeriesEntry = z.infer<typeof stepSchema>;
