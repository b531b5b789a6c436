import { toEpochDay } from './calendarDates';
import { getWeekOfYear, getWeekRule } from './weekRule';

test.each([
  ['en-US', 0, 1],
  ['en-DE', 1, 4],
  ['en_gb', 1, 4],
  ['en-AU', 1, 1],
  ['pt-PT', 0, 4],
  ['ar-EG', 6, 1],
  ['zh-Hant-TW', 0, 1],
  ['es-419', 1, 1],
  ['de', 1, 4],
  ['en', 0, 1],
  ['en-US-u-fw-mon-mu-celsius', 1, 1],
])('in %s the week starts on day %d and week 1 needs %d days', (locale, firstDay, minDays) => {
  expect(getWeekRule(locale)).toEqual({ firstDay, minDays });
});

test.each([
  ['de-DE', [2021, 1, 3], { week: 53, year: 2020 }],
  ['de-DE', [2021, 1, 4], { week: 1, year: 2021 }],
  ['en-US', [2021, 12, 26], { week: 1, year: 2022 }],
  ['en-AU', [2021, 12, 26], { week: 52, year: 2021 }],
  ['de-DE', [1969, 12, 29], { week: 1, year: 1970 }],
])('in %s, %j is in %j', (locale, [year, month, day], expected) => {
  expect(getWeekOfYear(toEpochDay(year, month, day), getWeekRule(locale))).toEqual(expected);
});
