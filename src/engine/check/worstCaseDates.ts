import type { Snapshot } from '../../types/snapshot';
import { getDaysInMonth, getWeekdayIndex, toCalendarDate, toEpochDay } from '../time/calendarDates';
import { formatDatePattern } from '../time/datePattern';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR, MS_PER_DAY, MS_PER_MINUTE } from '../time/timeUnits';
import { getWeekRule } from '../time/weekRule';
import { getEpochDay, toEpochMs } from '../time/zones';

/** The days 22 to 28 have two wide digits, and include every weekday. */
const FIRST_WIDE_DAY = 22;
const FIVE_WEEKS_DAY_COUNT = 5 * DAYS_PER_WEEK;

function getToday({ nowMs, timeZone }: Snapshot): number {
  return getEpochDay(nowMs, timeZone);
}

/** Returns the first of `epochDays` whose text in `pattern` is the longest. */
function findLongestDay(epochDays: readonly number[], pattern: string, locale: string): number {
  const getLength = (epochDay: number): number =>
    formatDatePattern(epochDay * MS_PER_DAY, 'UTC', pattern, locale).length;
  return epochDays.reduce((longest, epochDay) => (getLength(epochDay) > getLength(longest) ? epochDay : longest));
}

/** Returns the instant at which the device's clock shows `hour`:`minute`, by default today. */
export function getLocalTimeMs(
  snapshot: Snapshot,
  hour: number,
  minute: number,
  epochDay = getToday(snapshot),
): number {
  return toEpochMs(epochDay * MS_PER_DAY + (hour * 60 + minute) * MS_PER_MINUTE, snapshot.timeZone);
}

/** Returns an epoch day within a year that has the longest month name and weekday name of the snapshot's language. */
export function findLongestDate(snapshot: Snapshot): number {
  const { year, month } = toCalendarDate(getToday(snapshot));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => toEpochDay(year, month + index, FIRST_WIDE_DAY));
  const firstDay = findLongestDay(months, 'MMMM', snapshot.locale);
  const week = Array.from({ length: DAYS_PER_WEEK }, (_, index) => firstDay + index);
  return findLongestDay(week, 'dddd', snapshot.locale);
}

/** Returns the last epoch day of the first month, from this one, whose grid has six rows in the snapshot's region. */
export function findSixWeekMonthEnd(snapshot: Snapshot): number {
  const { firstDay } = getWeekRule(snapshot.locale);
  const { year, month: currentMonth } = toCalendarDate(getToday(snapshot));
  for (let month = currentMonth; ; month++) {
    const leadingDayCount = getWeekdayIndex(toEpochDay(year, month, 1), firstDay);
    if (leadingDayCount + getDaysInMonth(year, month) > FIVE_WEEKS_DAY_COUNT) {
      return toEpochDay(year, month + 1, 0);
    }
  }
}
