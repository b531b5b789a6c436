import moment from 'moment';
import { LEAP_YEAR, parseDateTarget } from '../../time/dateTargets';
import { toWallMs } from '../../time/zones';

/** A `date` variable as the date picker edits it. */
export interface DateChoice {
  /** Ignored if `isYearly`, except to lay out the month. */
  readonly year: number;
  /** 1 to 12. */
  readonly month: number;
  readonly day: number;
  readonly isYearly: boolean;
  /** `HH:mm`, or null for the whole day. A yearly date has no time of day. */
  readonly time: string | null;
}

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_INPUT = /^(\d{1,2})(?:[:.,]?(\d\d))?\s*([ap])?\.?m?\.?$/i;

function createDate({ year, month, day, isYearly }: DateChoice): moment.Moment {
  return moment.utc([isYearly ? LEAP_YEAR : year, month - 1, day]).locale('en');
}

export function createDateChoice(epochMs: number, timeZone: string): DateChoice {
  const date = moment.utc(toWallMs(epochMs, timeZone));
  return { year: date.year(), month: date.month() + 1, day: date.date(), isYearly: false, time: null };
}

/** Returns null if `text` is not a countdown target. A yearly date is given `currentYear`. */
export function parseDateChoice(text: string, currentYear: number): DateChoice | null {
  const target = parseDateTarget(text);
  if (target === null) return null;
  const { year, month, day, timeOfDayMs } = target;
  const time = year === null || timeOfDayMs === null ? null : moment.utc(timeOfDayMs).format('HH:mm');
  return { year: year ?? currentYear, month, day, isYearly: year === null, time };
}

export function formatDateTarget(choice: DateChoice): string {
  if (choice.isYearly) return createDate(choice).format('MM-DD');
  return createDate(choice).format(DATE_PATTERN) + (choice.time === null ? '' : `T${choice.time}`);
}

export function describeDateChoice(choice: DateChoice): string {
  if (choice.isYearly) return createDate(choice).format('D MMMM, [every year]');
  return createDate(choice).format('D MMMM YYYY') + (choice.time === null ? '' : `, ${choice.time}`);
}

function getDayCount(choice: DateChoice): number {
  return createDate({ ...choice, day: 1 }).daysInMonth();
}

/** Moves the day to the month's last day if the month is too short for it. */
export function clampDay(choice: DateChoice): DateChoice {
  return { ...choice, day: Math.min(choice.day, getDayCount(choice)) };
}

export function addMonths(choice: DateChoice, monthCount: number): DateChoice {
  const date = moment.utc([choice.year, choice.month - 1]).add(monthCount, 'months');
  return clampDay({ ...choice, year: date.year(), month: date.month() + 1 });
}

/** Returns six weeks of day numbers; null is a cell outside the month. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(choice: DateChoice, firstWeekday: number): (number | null)[][] {
  const leadingCellCount = (moment.utc([choice.year, choice.month - 1]).day() - firstWeekday + 7) % 7;
  const dayCount = getDayCount(choice);
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from({ length: 7 }, (__, weekdayIndex) => {
      const day = weekIndex * 7 + weekdayIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? day : null;
    }),
  );
}

/** Accepts `18:30`, `18.30`, `1830`, `18` and `6:30 pm`. Returns `HH:mm`, or null. */
export function parseTimeInput(text: string): string | null {
  const [, hour, minute = '00', meridiem] = TIME_INPUT.exec(text.trim()) ?? [];
  const time = meridiem
    ? moment.utc(`${Number(hour)}:${minute} ${meridiem}m`, 'h:mm a', 'en', true)
    : moment.utc(`${Number(hour)}:${minute}`, 'H:mm', 'en', true);
  return time.isValid() ? time.format('HH:mm') : null;
}
