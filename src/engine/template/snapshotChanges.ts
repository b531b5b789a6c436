import type { Dependencies } from '../../types/dependencies';
import type { DataSource, Snapshot } from '../../types/snapshot';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { getEpochDay } from '../time/zones';

/** Returns false only if a field with these dependencies has the same value in both snapshots. */
export type ChangeDetector = (dependencies: Dependencies) => boolean;

/** Any field may read these without declaring it. */
const AMBIENT_KEYS = ['timeZone', 'locale', 'is24Hour', 'isDarkMode', 'units', 'billingDay', 'locations'] as const;

/** The variables of these sources also read the time: a forecast ages, an event ends, a billing cycle starts. */
const TIME_DEPENDENT_SOURCES: ReadonlySet<DataSource> = new Set(['weather', 'calendar', 'system', 'traffic']);

function hasDateChanged(previous: Snapshot, current: Snapshot): boolean {
  const timeZones = [current.timeZone, ...current.locations.map(location => location.tz)];
  return timeZones.some(timeZone => getEpochDay(previous.nowMs, timeZone) !== getEpochDay(current.nowMs, timeZone));
}

export function createChangeDetector(previous: Snapshot, current: Snapshot): ChangeDetector {
  if (previous === current) {
    return () => false;
  }
  if (AMBIENT_KEYS.some(key => !isDeepEqual(previous[key], current[key]))) {
    return () => true;
  }

  const hasTimeChanged = previous.nowMs !== current.nowMs;
  const changesBySource: Partial<Record<DataSource, boolean>> = {};
  let isNewDate: boolean | undefined;

  function detectChange({ sources, triggers }: Dependencies): boolean {
    if (hasTimeChanged) {
      if (triggers.has('minute') || triggers.has('interval')) {
        return true;
      }
      if (triggers.has('day') && (isNewDate ??= hasDateChanged(previous, current))) {
        return true;
      }
    }
    for (const source of sources) {
      changesBySource[source] ??=
        (hasTimeChanged && TIME_DEPENDENT_SOURCES.has(source)) || !isDeepEqual(previous[source], current[source]);
      if (changesBySource[source]) {
        return true;
      }
    }
    return false;
  }

  // Most fields of a template share one of a few `Dependencies` objects.
  const results = new Map<Dependencies, boolean>();
  return dependencies => {
    let result = results.get(dependencies);
    if (result === undefined) {
      result = detectChange(dependencies);
      results.set(dependencies, result);
    }
    return result;
  };
}
