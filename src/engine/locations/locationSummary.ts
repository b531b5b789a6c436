import type { Location } from '../../types/location';
import type { Snapshot } from '../../types/snapshot';
import { compileField } from '../expression/compileField';
import { createEvaluationContext } from '../expression/evaluationContext';
import { convertToDisplayText } from '../expression/fieldResults';
import { createRootScope } from '../expression/scope';
import { getEpochDay } from '../time/zones';
import { findWeatherCache, isWeatherExpired, isWeatherStale } from '../variables/weatherAge';

// Values come from the expression engine, so that they read exactly as they do on a widget.

export interface WeatherSummary {
  readonly temperature: string;
  readonly condition: string;
  readonly code: number;
  readonly isDay: boolean;
  readonly isStale: boolean;
  readonly ageMs: number;
}

function evaluateText(source: string, snapshot: Snapshot): string {
  const context = createEvaluationContext(snapshot, { widthDp: 0, heightDp: 0 });
  return convertToDisplayText(compileField(source, 'text', createRootScope()).evaluate(context), snapshot);
}

/** `18:41`, followed by `tomorrow` or `yesterday` if the date differs from the device's. */
export function formatLocalTime(snapshot: Snapshot, timeZone: string): string {
  const time = evaluateText(`$convertTimeZone({time.now}, "${timeZone}")$`, snapshot);
  const dayOffset = getEpochDay(snapshot.nowMs, timeZone) - getEpochDay(snapshot.nowMs, snapshot.timeZone);
  if (dayOffset === 0) {
    return time;
  }
  return `${time} ${dayOffset > 0 ? 'tomorrow' : 'yesterday'}`;
}

/** Null if nothing is cached for `location`, or the cache has expired. */
export function summarizeWeather(snapshot: Snapshot, { id }: Location): WeatherSummary | null {
  const cache = findWeatherCache(snapshot, id);
  if (cache === null || isWeatherExpired(cache, snapshot.nowMs)) {
    return null;
  }
  return {
    temperature: evaluateText(`{wx.${id}.temp:0}°`, snapshot),
    condition: evaluateText(`{wx.${id}.condition}`, snapshot),
    code: cache.current.code,
    isDay: evaluateText(`{sun.${id}.isAboveHorizon}`, snapshot) === 'true',
    isStale: isWeatherStale(snapshot, [id]),
    ageMs: snapshot.nowMs - Date.parse(cache.fetchedAt),
  };
}
