import { MS_PER_HOUR } from '../../../engine/time/timeUnits';
import type { HourlyWeather } from '../../../types/weatherRequest';
import { convertToKph, type ForecastStep } from '../forecastDays';
import type { TimeSeriesEntry } from './responseSchema';
import { convertSymbolToCode } from './symbolCodes';

function getConditionCode({ data }: TimeSeriesEntry): number | null {
  const summary = data.next_1_hours?.summary ?? data.next_6_hours?.summary ?? data.next_12_hours?.summary;
  return summary === undefined ? null : convertSymbolToCode(summary.symbol_code);
}

export function convertToForecastStep(entry: TimeSeriesEntry): ForecastStep {
  const sixHourDetails = entry.data.next_6_hours?.details;
  return {
    timeMs: Date.parse(entry.time),
    tempC: entry.data.instant.details.air_temperature,
    code: getConditionCode(entry),
    precipPct: entry.data.next_1_hours?.details?.probability_of_precipitation,
    period: {
      durationMs: 6 * MS_PER_HOUR,
      minC: sixHourDetails?.air_temperature_min,
      maxC: sixHourDetails?.air_temperature_max,
      precipPct: sixHourDetails?.probability_of_precipitation,
    },
  };
}

/** Entries without a known symbol are left out. */
export function convertToHourlyWeather(entries: readonly TimeSeriesEntry[]): HourlyWeather[] {
  return entries.flatMap(entry => {
    const code = getConditionCode(entry);
    const { air_temperature: tempC, relative_humidity: humidity, wind_speed: windSpeed } = entry.data.instant.details;
    return code === null
      ? []
      : { timeMs: Date.parse(entry.time), tempC, code, humidity, windKph: convertToKph(windSpeed) };
  });
}

/** Starts with the latest step that is not after `nowMs`, or with the first step if all are. */
export function dropPastSteps(steps: readonly HourlyWeather[], nowMs: number): HourlyWeather[] {
  const startedCount = steps.filter(step => step.timeMs <= nowMs).length;
  return steps.slice(Math.max(startedCount - 1, 0));
}
