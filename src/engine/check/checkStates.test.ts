import { createSnapshot, createTemplate } from '../../../test/support/templates';
import { formatDatePattern } from '../time/datePattern';
import { getSmallestSize, listCheckStates } from './checkStates';

function listStates(text: string, locale = 'en-GB') {
  const template = createTemplate([{ id: 'text', kind: 'text', props: { text } }]);
  return listCheckStates(template, createSnapshot({ locale }));
}

function formatStateDate(stateId: string, pattern: string, locale: string) {
  const state = listStates('{time.today}', locale).find(({ id }) => id === stateId);
  return formatDatePattern(state?.previewState.nowMs ?? 0, 'UTC', pattern, locale);
}

test.each([
  ['Hello', ['live']],
  ['{batt.pct}', ['live', 'emptyBattery', 'fullBattery', 'noData']],
  ['{palette.primary}', ['live', 'darkMode']],
  ['{time.now}', ['live', 'longestDate', 'sixWeekMonth', 'twelveHourTime', 'twentyFourHourTime']],
])('%s is checked only in the states that can change it', (text, expectedIds) => {
  expect(listStates(text).map(state => state.id)).toEqual(expectedIds);
});

test.each([
  ['en-GB', 'Wednesday September'],
  ['de-DE', 'Donnerstag September'],
  ['ru-RU', 'воскресенье сентябрь'],
])('the longest date in %s is a %s', (locale, expectedText) => {
  expect(formatStateDate('longestDate', 'dddd MMMM', locale)).toBe(expectedText);
});

test.each([
  ['en-GB', '2027-05-31'],
  ['en-US', '2027-01-31'],
])('the six-week month follows the first weekday of %s', (locale, expectedDate) => {
  expect(formatStateDate('sixWeekMonth', 'YYYY-MM-DD', locale)).toBe(expectedDate);
});

test('the smallest size of a 4 × 2 template is 276 × 117 dp', () => {
  expect(getSmallestSize({ widthDp: 360, heightDp: 170 })).toEqual({ widthDp: 276, heightDp: 117 });
});
