import { memo } from 'react';
import { ChipRow } from '../../../components/ChipRow';
import type { Option } from '../../../components/option';
import type { PreviewState } from '../../../engine/check/previewState';
import { getLocalTimeMs } from '../../../engine/check/worstCaseDates';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../engine/time/timeUnits';
import { getEpochDay, toWallMs } from '../../../engine/time/zones';
import { resolveLocationReference } from '../../../engine/variables/locationReferences';
import { convertTemperature, convertToCelsius } from '../../../engine/variables/units';
import { findWeatherCache } from '../../../engine/variables/weatherAge';
import { getWeatherConditionName } from '../../../engine/variables/weatherConditions';
import { usePreviewOverride } from '../../../hooks/editor/usePreviewState';
import type { Dependencies } from '../../../types/dependencies';
import type { Snapshot } from '../../../types/snapshot';
import { formatGridSize, PRESET_SIZES } from '../../../utils/gridSize';
import { FieldFrame } from '../fields/FieldFrame';
import { ToggleControl } from '../fields/ToggleControl';
import { formatPreviewDate, formatPreviewTime, formatTemperature } from './describePreview';
import { PreviewSlider } from './PreviewSlider';

/** Relative to today. The range includes every date of the template check. */
const DAY_OFFSET_RANGE = { min: -31, max: 366 };
const MINUTE_OF_DAY_RANGE = { min: 0, max: MS_PER_DAY / MS_PER_MINUTE - 1 };
const PERCENT_RANGE = { min: 0, max: 100 };
const TEMPERATURE_RANGES = { metric: { min: -40, max: 50 }, imperial: { min: -40, max: 120 } };

// A snapshot has no reading of a source that the template does not use.
const DEFAULT_BATTERY_PERCENT = 100;
const DEFAULT_TEMPERATURE_C = 20;

/** Removes the override. */
const LIVE_OPTION = { value: 'live', label: 'Actual' } as const;
/** OpenWeatherMap condition ids, from clear to heavy snow. */
const CONDITION_CODES = [800, 802, 804, 741, 300, 501, 200, 611, 601, 602];
const CONDITION_OPTIONS: readonly Option<number | 'live'>[] = [
  LIVE_OPTION,
  ...CONDITION_CODES.map(code => ({ value: code, label: getWeatherConditionName(code) ?? '' })),
];
const SIZE_OPTIONS: readonly Option<number | 'live'>[] = [
  LIVE_OPTION,
  ...PRESET_SIZES.map((size, index) => ({ value: index, label: formatGridSize(size) })),
];

/** Each control is memoised and selects its own overrides, so that scrubbing one renders no other. */
export interface PreviewControlProps {
  liveSnapshot: Snapshot;
  dependencies: Dependencies;
  onChange: (changes: PreviewState) => void;
}

/** Switching back to the live value removes the override. */
function toOverride(value: boolean, liveValue: boolean): boolean | undefined {
  return value === liveValue ? undefined : value;
}

/** Returns the temperature at the first location that the template reads. */
function findTemperatureC(snapshot: Snapshot, dependencies: Dependencies): number | undefined {
  const [reference] = dependencies.weatherLocationReferences;
  const location = reference === undefined ? null : resolveLocationReference(reference, snapshot.locations);
  return location ? findWeatherCache(snapshot, location.id)?.current.tempC : undefined;
}

export const TimeControls = memo(function TimeControls({ liveSnapshot, onChange }: PreviewControlProps) {
  const nowMs = usePreviewOverride('nowMs') ?? liveSnapshot.nowMs;
  const is24Hour = usePreviewOverride('is24Hour') ?? liveSnapshot.is24Hour;
  const snapshot = { ...liveSnapshot, nowMs, is24Hour };
  const { timeZone } = snapshot;
  const today = getEpochDay(liveSnapshot.nowMs, timeZone);
  const minuteOfDay = Math.floor((toWallMs(nowMs, timeZone) % MS_PER_DAY) / MS_PER_MINUTE);

  return (
    <>
      <PreviewSlider
        {...DAY_OFFSET_RANGE}
        label="Date"
        value={getEpochDay(nowMs, timeZone) - today}
        valueText={formatPreviewDate(snapshot, 'ddd D MMMM YYYY')}
        onChange={dayOffset => onChange({ nowMs: getLocalTimeMs(snapshot, 0, minuteOfDay, today + dayOffset) })}
      />
      <PreviewSlider
        {...MINUTE_OF_DAY_RANGE}
        label="Time of day"
        value={minuteOfDay}
        valueText={formatPreviewTime(snapshot)}
        onChange={minute => onChange({ nowMs: getLocalTimeMs(snapshot, 0, minute) })}
      />
    </>
  );
});

export const BatteryControls = memo(function BatteryControls({ liveSnapshot, onChange }: PreviewControlProps) {
  const { battery } = liveSnapshot;
  const percent = usePreviewOverride('batteryPercent') ?? Math.round(battery?.percent ?? DEFAULT_BATTERY_PERCENT);
  const isLiveCharging = battery?.isCharging ?? false;
  const isCharging = usePreviewOverride('isCharging') ?? isLiveCharging;

  return (
    <>
      <PreviewSlider
        {...PERCENT_RANGE}
        label="Battery"
        value={percent}
        valueText={`${percent}%`}
        onChange={batteryPercent => onChange({ batteryPercent })}
      />
      <ToggleControl
        label="Charging"
        value={isCharging}
        onChange={value => onChange({ isCharging: toOverride(value, isLiveCharging) })}
      />
    </>
  );
});

export const TemperatureControl = memo(function TemperatureControl({
  liveSnapshot,
  dependencies,
  onChange,
}: PreviewControlProps) {
  const { units } = liveSnapshot;
  const temperatureC =
    usePreviewOverride('temperatureC') ?? findTemperatureC(liveSnapshot, dependencies) ?? DEFAULT_TEMPERATURE_C;

  return (
    <PreviewSlider
      {...TEMPERATURE_RANGES[units]}
      label="Temperature"
      value={Math.round(convertTemperature(temperatureC, units))}
      valueText={formatTemperature(temperatureC, units)}
      onChange={temperature => onChange({ temperatureC: convertToCelsius(temperature, units) })}
    />
  );
});

export const ConditionControl = memo(function ConditionControl({ onChange }: PreviewControlProps) {
  const weatherCode = usePreviewOverride('weatherCode');

  return (
    <FieldFrame label="Weather">
      <ChipRow
        options={CONDITION_OPTIONS}
        value={weatherCode ?? LIVE_OPTION.value}
        onChange={code => onChange({ weatherCode: code === LIVE_OPTION.value ? undefined : code })}
      />
    </FieldFrame>
  );
});

export const DarkModeControl = memo(function DarkModeControl({ liveSnapshot, onChange }: PreviewControlProps) {
  const isDarkMode = usePreviewOverride('isDarkMode') ?? liveSnapshot.isDarkMode;

  return (
    <ToggleControl
      label="Dark mode"
      value={isDarkMode}
      onChange={value => onChange({ isDarkMode: toOverride(value, liveSnapshot.isDarkMode) })}
    />
  );
});

export const OfflineControl = memo(function OfflineControl({ onChange }: PreviewControlProps) {
  const isOffline = usePreviewOverride('isOffline') ?? false;
  return (
    <ToggleControl
      label="Offline"
      value={isOffline}
      onChange={value => onChange({ isOffline: toOverride(value, false) })}
    />
  );
});

export const SizeControl = memo(function SizeControl({ onChange }: PreviewControlProps) {
  const size = usePreviewOverride('size');

  return (
    <FieldFrame label="Widget size">
      <ChipRow
        options={SIZE_OPTIONS}
        value={size ? PRESET_SIZES.indexOf(size) : LIVE_OPTION.value}
        onChange={index => onChange({ size: index === LIVE_OPTION.value ? undefined : PRESET_SIZES[index] })}
      />
    </FieldFrame>
  );
});
