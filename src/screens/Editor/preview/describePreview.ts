import type { PreviewState } from '../../../engine/check/previewState';
import { formatDatePattern } from '../../../engine/time/datePattern';
import { convertTemperature, TEMPERATURE_UNITS } from '../../../engine/variables/units';
import { getWeatherConditionName } from '../../../engine/variables/weatherConditions';
import type { WidgetSize } from '../../../types/geometry';
import type { UnitSystem } from '../../../types/settings';
import type { Snapshot } from '../../../types/snapshot';
import { formatGridSize, PRESET_SIZES } from '../../../utils/gridSize';

const INTERFACE_LOCALE = 'en-GB';

export function formatPreviewDate({ nowMs, timeZone }: Snapshot, pattern: string): string {
  return formatDatePattern(nowMs, timeZone, pattern, INTERFACE_LOCALE);
}

export function formatPreviewTime(snapshot: Snapshot): string {
  return formatPreviewDate(snapshot, snapshot.is24Hour ? 'HH:mm' : 'h:mm A');
}

export function formatTemperature(temperatureC: number, units: UnitSystem): string {
  return `${Math.round(convertTemperature(temperatureC, units))}${TEMPERATURE_UNITS[units]}`.replace('-', '−');
}

function formatSize(size: WidgetSize): string {
  return PRESET_SIZES.includes(size)
    ? formatGridSize(size)
    : `${Math.round(size.widthDp)} × ${Math.round(size.heightDp)} dp`;
}

/** Lists the overrides: `22 Sep, 20:38 · 5% · Offline`. `snapshot` has `state` applied. */
export function describePreview(state: PreviewState, snapshot: Snapshot): string {
  const { nowMs, batteryPercent, isCharging, weatherCode, temperatureC, isDarkMode, size } = state;
  return [
    nowMs !== undefined && `${formatPreviewDate(snapshot, 'D MMM')}, ${formatPreviewTime(snapshot)}`,
    batteryPercent !== undefined && `${batteryPercent}%`,
    isCharging !== undefined && (isCharging ? 'Charging' : 'Unplugged'),
    temperatureC !== undefined && formatTemperature(temperatureC, snapshot.units),
    weatherCode !== undefined && getWeatherConditionName(weatherCode),
    isDarkMode !== undefined && (isDarkMode ? 'Dark mode' : 'Light mode'),
    state.isOffline && 'Offline',
    state.hasNoData && 'No data',
    size && formatSize(size),
  ]
    .filter(Boolean)
    .join(' · ');
}
