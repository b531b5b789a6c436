import { formatDatePattern } from '../time/datePattern';
import { getTrafficPeriodRanges } from './trafficPeriods';

function describeRanges(now: string, billingDay: number, locale = 'de-DE') {
  const ranges = getTrafficPeriodRanges(Date.parse(now), 'Europe/Berlin', locale, billingDay);
  const format = (epochMs: number) => formatDatePattern(epochMs, 'Europe/Berlin', 'MM-DD HH', 'en');
  return Object.fromEntries(
    Object.entries(ranges).map(([period, { startMs, endMs }]) => [period, `${format(startMs)} to ${format(endMs)}`]),
  );
}

test('each period runs between local midnights, across a clock change', () => {
  expect(describeRanges('2027-03-28T12:00:00Z', 15)).toEqual({
    today: '03-28 00 to 03-29 00',
    yesterday: '03-27 00 to 03-28 00',
    week: '03-22 00 to 03-29 00',
    month: '03-01 00 to 04-01 00',
    lastMonth: '02-01 00 to 03-01 00',
    billingCycle: '03-15 00 to 04-15 00',
  });
});

test('the week follows the region', () => {
  expect(describeRanges('2027-03-28T12:00:00Z', 1, 'en-US').week).toBe('03-28 00 to 04-04 00');
});

test.each([
  ['2027-01-10', 15, '12-15 00 to 01-15 00'],
  ['2027-02-27', 31, '01-31 00 to 02-28 00'],
  ['2027-02-28', 31, '02-28 00 to 03-31 00'],
])('on %s a cycle from day %d is %s', (date, billingDay, expected) => {
  expect(describeRanges(`${date}T12:00:00Z`, billingDay).billingCycle).toBe(expected);
});
