import type { TimeRange } from '../../services/DeviceDataSource';
import type { TrafficPeriod } from '../../types/snapshot';
import { toCalendarDate, toClampedEpochDay, toEpochDay } from '../time/calendarDates';
import { DAYS_PER_WEEK } from '../time/timeUnits';
import { getWeekRule, getWeekStartDay } from '../time/weekRule';
import { getDayStartMs, getEpochDay } from '../time/zones';

/**
 * A period that is still running ends in the future. A `billingDay` past the end of a month starts the cycle on that
 * month's last day.
 */
export function getTrafficPeriodRanges(
  nowMs: number,
  timeZone: string,
  locale: string,
  billingDay: number,
): Record<TrafficPeriod, TimeRange> {
  const createRange = (startDay: number, endDay: number): TimeRange => ({
    startMs: getDayStartMs(startDay, timeZone),
    endMs: getDayStartMs(endDay, timeZone),
  });

  const today = getEpochDay(nowMs, timeZone);
  const { year, month } = toCalendarDate(today);
  const weekStartDay = getWeekStartDay(today, getWeekRule(locale));
  const cycleMonth = toClampedEpochDay(year, month, billingDay) <= today ? month : month - 1;
  return {
    today: createRange(today, today + 1),
    yesterday: createRange(today - 1, today),
    week: createRange(weekStartDay, weekStartDay + DAYS_PER_WEEK),
    month: createRange(toEpochDay(year, month, 1), toEpochDay(year, month + 1, 1)),
    lastMonth: createRange(toEpochDay(year, month - 1, 1), toEpochDay(year, month, 1)),
    billingCycle: createRange(
      toClampedEpochDay(year, cycleMonth, billingDay),
      toClampedEpochDay(year, cycleMonth + 1, billingDay),
    ),
  };
}
