import { MS_PER_HOUR } from '../../engine/time/timeUnits';
import type { BatterySample } from '../../types/battery';

const MAX_SAMPLE_COUNT = 12;
const MAX_SAMPLE_AGE_MS = 24 * MS_PER_HOUR;
/** The level is an integer, so a rate over a single percent is mostly rounding error. */
const MIN_PERCENT_CHANGE = 2;

/** False if the charger or the clock changed between the two samples. */
function isSameRun(earlier: BatterySample, later: BatterySample): boolean {
  const isMonotonic = later.isCharging ? later.percent >= earlier.percent : later.percent <= earlier.percent;
  const ageMs = later.timeMs - earlier.timeMs;
  return earlier.isCharging === later.isCharging && isMonotonic && ageMs >= 0 && ageMs <= MAX_SAMPLE_AGE_MS;
}

/** Keeps one sample per level of the current charge or discharge. Returns `samples` itself if the level is unchanged. */
export function addBatterySample(samples: readonly BatterySample[], sample: BatterySample): readonly BatterySample[] {
  const lastSample = samples[samples.length - 1];
  if (!lastSample || !isSameRun(lastSample, sample)) return [sample];
  if (lastSample.percent === sample.percent) return samples;
  return [...samples.filter(earlier => isSameRun(earlier, sample)), sample].slice(-MAX_SAMPLE_COUNT);
}

/** The time to empty, or to full while charging, at the mean rate of `samples`. Null until there is a usable rate. */
export function estimateRemainingMs(samples: readonly BatterySample[]): number | null {
  const firstSample = samples[0];
  const lastSample = samples[samples.length - 1];
  if (!firstSample || !lastSample) return null;

  const remainingPercent = lastSample.isCharging ? 100 - lastSample.percent : lastSample.percent;
  if (remainingPercent === 0) return 0;

  const percentChange = Math.abs(lastSample.percent - firstSample.percent);
  const elapsedMs = lastSample.timeMs - firstSample.timeMs;
  if (percentChange < MIN_PERCENT_CHANGE || elapsedMs === 0) return null;
  return Math.round((remainingPercent * elapsedMs) / percentChange);
}
