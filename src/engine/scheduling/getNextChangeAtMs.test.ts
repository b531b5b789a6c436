import { SAVED_MELBOURNE, SAVED_OSLO } from '../../../test/support/locations';
import type { Snapshot } from '../../types/snapshot';
import { createDependencies } from '../variables/dependencies';
import { getNextChangeAtMs } from './getNextChangeAtMs';
import { getRetryAtMs } from './getRetryAtMs';

function getNextChange(lists: Parameters<typeof createDependencies>[0], nowUtc: string, expiresAtUtc?: string) {
  const weather = [{ locationId: SAVED_OSLO.id, fetchedAt: '2027-01-10T06:00:00Z' }];
  const snapshot = {
    nowMs: Date.parse(nowUtc),
    timeZone: 'Europe/London',
    locations: [SAVED_OSLO, SAVED_MELBOURNE],
    weather,
  };
  const expiresAtMs = expiresAtUtc ? Date.parse(expiresAtUtc) : null;
  const changeAtMs = getNextChangeAtMs(createDependencies(lists), snapshot as unknown as Snapshot, expiresAtMs);
  return changeAtMs === null ? null : new Date(changeAtMs).toISOString();
}

test('time never changes a template that follows only events', () => {
  expect(getNextChange({ triggers: ['battery'] }, '2027-01-10T10:00:00Z')).toBeNull();
});

test('a clock changes at the next minute boundary', () => {
  expect(getNextChange({ triggers: ['minute'] }, '2027-01-10T10:00:40Z')).toBe('2027-01-10T10:01:00.000Z');
});

test('a date changes at local midnight on a day of 23 hours', () => {
  expect(getNextChange({ triggers: ['day'] }, '2027-03-28T00:00:00Z')).toBe('2027-03-28T23:00:00.000Z');
});

test('a date changes at the midnight of a location in use', () => {
  expect(getNextChange({ triggers: ['day'], locationReferences: ['loc2'] }, '2027-01-10T10:00:00Z')).toBe(
    '2027-01-10T13:00:00.000Z',
  );
});

test('an interval source changes when its reading expires', () => {
  expect(getNextChange({ triggers: ['interval'] }, '2027-01-10T10:00:00Z', '2027-01-10T10:20:00Z')).toBe(
    '2027-01-10T10:20:00.000Z',
  );
});

test.each([
  ['is dimmed just after 3 hours', '2027-01-10T07:00:00Z', '2027-01-10T09:00:00.001Z'],
  ['expires at 24 hours once it is dimmed', '2027-01-10T10:00:00Z', '2027-01-11T06:00:00.000Z'],
  ['does not change once it has expired', '2027-01-11T06:00:00Z', null],
])('a forecast %s', (_, nowUtc, expectedUtc) => {
  expect(getNextChange({ weatherLocationReferences: [''] }, nowUtc)).toBe(expectedUtc);
});

test('the retry delay doubles from one minute to 30', () => {
  expect([1, 2, 3, 6, 2000].map(failureCount => getRetryAtMs(0, failureCount) / 60_000)).toEqual([1, 2, 4, 30, 30]);
});
