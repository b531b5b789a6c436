import { MS_PER_HOUR, MS_PER_MINUTE } from '../../engine/time/timeUnits';
import type { BatterySample } from '../../types/battery';
import { addBatterySample, estimateRemainingMs } from './batteryEstimate';

const discharging = (minute: number, percent: number) => ({
  timeMs: minute * MS_PER_MINUTE,
  percent,
  isCharging: false,
});
const charging = (minute: number, percent: number) => ({ ...discharging(minute, percent), isCharging: true });
const collectSamples = (...samples: BatterySample[]) => samples.reduce(addBatterySample, []);
const estimateFrom = (...samples: BatterySample[]) => estimateRemainingMs(collectSamples(...samples));

test('estimates the time to empty from the discharge rate', () => {
  expect(estimateFrom(discharging(0, 66), discharging(30, 63), discharging(60, 60))).toBe(10 * MS_PER_HOUR);
});

test('estimates the time to full while charging', () => {
  expect(estimateFrom(charging(0, 40), charging(10, 50))).toBe(50 * MS_PER_MINUTE);
});

test('a full battery has no charging time left', () => {
  expect(estimateFrom(charging(0, 100))).toBe(0);
});

test('gives no estimate from a change of one percent', () => {
  expect(estimateFrom(discharging(0, 66), discharging(1, 65))).toBeNull();
});

test('returns the same array while the level is unchanged', () => {
  const samples = collectSamples(discharging(0, 66));
  expect(addBatterySample(samples, discharging(5, 66))).toBe(samples);
});

test.each([
  ['the charger is connected', charging(70, 60)],
  ['the battery was charged between two samples', discharging(300, 95)],
  ['the clock is set back', discharging(20, 59)],
  ['the last sample is over a day old', discharging(60 * 26, 20)],
])('discards earlier samples when %s', (_, sample) => {
  expect(collectSamples(discharging(0, 66), discharging(60, 60), sample)).toEqual([sample]);
});

test('only the 12 latest levels determine the rate', () => {
  const recentSamples = Array.from({ length: 12 }, (_, index) => discharging(600 + index, 61 - index));
  expect(estimateFrom(discharging(0, 62), ...recentSamples)).toBe(50 * MS_PER_MINUTE);
});
