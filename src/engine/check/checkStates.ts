import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { Template } from '../../types/template';
import { convertDpToCells } from '../../utils/gridSize';
import { compileTemplate } from '../template/compileTemplate';
import { convertToCelsius } from '../variables/units';
import type { PreviewState } from './previewState';
import { findLongestDate, findSixWeekMonthEnd, getLocalTimeMs } from './worstCaseDates';

export interface CheckState {
  readonly id: string;
  readonly label: string;
  readonly previewState: PreviewState;
}

const LIVE_CHECK_STATE: CheckState = { id: 'live', label: 'Right now', previewState: {} };

/** In the user's unit. */
const COLD_TEMPERATURE = -25;
const HEAVY_SNOW_CODE = 602;

/**
 * The width that the template's columns get in portrait and the height that its rows get in landscape, on the 5 × 4
 * launcher grid of Android's widget sizing guide. Never larger than the template.
 */
export function getSmallestSize({ widthDp, heightDp }: WidgetSize): WidgetSize {
  return {
    widthDp: Math.min(73 * convertDpToCells(widthDp) - 16, widthDp),
    heightDp: Math.min(66 * convertDpToCells(heightDp) - 15, heightDp),
  };
}

function listDateStates(snapshot: Snapshot): CheckState[] {
  return [
    {
      id: 'longestDate',
      label: 'Longest date',
      // 20:38 has wide digits, and is long in words.
      previewState: { nowMs: getLocalTimeMs(snapshot, 20, 38, findLongestDate(snapshot)) },
    },
    {
      id: 'sixWeekMonth',
      label: 'Six-week month',
      previewState: { nowMs: getLocalTimeMs(snapshot, 12, 0, findSixWeekMonthEnd(snapshot)) },
    },
  ];
}

function listClockStates(snapshot: Snapshot): CheckState[] {
  const nowMs = getLocalTimeMs(snapshot, 22, 48);
  return [
    { id: 'twelveHourTime', label: '12-hour time', previewState: { nowMs, is24Hour: false } },
    { id: 'twentyFourHourTime', label: '24-hour time', previewState: { nowMs, is24Hour: true } },
  ];
}

const BATTERY_STATES: readonly CheckState[] = [
  { id: 'emptyBattery', label: 'Battery at 0%', previewState: { batteryPercent: 0, isCharging: false } },
  { id: 'fullBattery', label: 'Battery at 100%', previewState: { batteryPercent: 100, isCharging: true } },
];

function createColdState({ units }: Snapshot): CheckState {
  const temperatureC = convertToCelsius(COLD_TEMPERATURE, units);
  return { id: 'coldDay', label: '−25° and snow', previewState: { temperatureC, weatherCode: HEAVY_SNOW_CODE } };
}

function createAppearanceState({ isDarkMode }: Snapshot): CheckState {
  return isDarkMode
    ? { id: 'lightMode', label: 'Light mode', previewState: { isDarkMode: false } }
    : { id: 'darkMode', label: 'Dark mode', previewState: { isDarkMode: true } };
}

const NO_DATA_STATE: CheckState = { id: 'noData', label: 'No data', previewState: { hasNoData: true } };

function createSmallestState(template: Template): CheckState {
  return { id: 'smallestSize', label: 'Smallest size', previewState: { size: getSmallestSize(template) } };
}

/** Returns `LIVE_CHECK_STATE`, then each worst-case state that can change the template's layout or colours. */
export function listCheckStates(template: Template, snapshot: Snapshot): CheckState[] {
  const { triggers, sources, locationReferences } = compileTemplate(template).dependencies;
  // A day-level value, such as a sunrise, and the next alarm are also shown as times of day.
  const readsTime = triggers.has('minute') || triggers.has('day') || sources.has('system');
  const readsData = [...sources].some(source => source !== 'palette') || locationReferences.size > 0;
  return [
    LIVE_CHECK_STATE,
    ...(readsTime ? [...listDateStates(snapshot), ...listClockStates(snapshot)] : []),
    ...(sources.has('battery') ? BATTERY_STATES : []),
    ...(sources.has('weather') ? [createColdState(snapshot)] : []),
    ...(triggers.has('appearance') ? [createAppearanceState(snapshot)] : []),
    ...(readsData ? [NO_DATA_STATE] : []),
    // The other modes scale the design down, which cannot clip it.
    ...(template.scaleMode === 'responsive' ? [createSmallestState(template)] : []),
  ];
}
