import { createDate, createDateTime } from '../../expression/values';
import { getDayOfYear, getDaysInMonth, getWeekdayIndex, toCalendarDate, toEpochDay } from '../../time/calendarDates';
import { getWeekOfYear, getWeekRule, ISO_WEEK_RULE } from '../../time/weekRule';
import { getEpochDay, toWallMs } from '../../time/zones';
import { createVariableFactory, selectSnapshot, type VariableDefinition } from '../variableDefinition';

const defineClockVariable = createVariableFactory(
  { group: 'Time', triggers: ['day'], isRunningClock: true },
  selectSnapshot,
);

const defineTimeOfDayVariable = createVariableFactory(
  { group: 'Time', triggers: ['minute'] },
  ({ nowMs, timeZone }) => new Date(toWallMs(nowMs, timeZone)),
);

const defineDateVariable = createVariableFactory({ group: 'Time', triggers: ['day'] }, ({ nowMs, timeZone }) =>
  getEpochDay(nowMs, timeZone),
);

export const TIME_VARIABLES: readonly VariableDefinition[] = [
  defineClockVariable('time.now', 'dateTime', 'Time', ({ nowMs, timeZone }) => createDateTime(nowMs, timeZone)),
  defineDateVariable('time.today', 'date', 'Today', (today, { timeZone }) => createDate(today, timeZone)),
  defineTimeOfDayVariable('time.hour', 'number', 'Hour (0 to 23)', wallDate => wallDate.getUTCHours()),
  defineTimeOfDayVariable('time.minute', 'number', 'Minute', wallDate => wallDate.getUTCMinutes()),
  defineDateVariable('time.day', 'number', 'Day of the month', today => toCalendarDate(today).day),
  defineDateVariable(
    'time.weekday',
    'number',
    'Day of the week (1 is Monday)',
    today => getWeekdayIndex(today, ISO_WEEK_RULE.firstDay) + 1,
  ),
  defineDateVariable('time.month', 'number', 'Month', today => toCalendarDate(today).month),
  defineDateVariable('time.year', 'number', 'Year', today => toCalendarDate(today).year),
  defineDateVariable('time.dayOfYear', 'number', 'Day of the year', getDayOfYear),
  defineDateVariable(
    'time.week',
    'number',
    'Week number',
    (today, { locale }) => getWeekOfYear(today, getWeekRule(locale)).week,
  ),
  defineDateVariable('time.daysInMonth', 'number', 'Days in this month', today => {
    const { year, month } = toCalendarDate(today);
    return getDaysInMonth(year, month);
  }),
  defineDateVariable('time.daysInYear', 'number', 'Days in this year', today =>
    getDayOfYear(toEpochDay(toCalendarDate(today).year, 12, 31)),
  ),
];
