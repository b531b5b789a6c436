import { displaySource } from '../../../test/support/expressions';

test.each([
  ['$2/3$', '0.67'],
  ['$1.005$', '1.01'],
  ['$-1.005$', '-1.01'],
  ['$2.50$', '2.5'],
  ['$-0.001$', '0'],
  ['$0 * -1$', '0'],
  ['$1234567.891$', '1234567.89'],
  ['$10^-9$', '0'],
  ['$10^22$', '10000000000000000000000'],
])('the number %s shows as %s', (source, expected) => {
  expect(displaySource(source)).toBe(expected);
});

test.each([
  ['en-US', '1.5'],
  ['de-DE', '1,5'],
  ['de-CH', '1.5'],
  ['es-MX', '1.5'],
  ['sv-SE', '1,5'],
  ['sr-Latn-RS', '1,5'],
  ['ja', '1.5'],
])('in %s one and a half is %s', (locale, expected) => {
  expect(displaySource('$1.5$', { locale })).toBe(expected);
});

test('a date-time follows the 24-hour setting', () => {
  expect([true, false].map(is24Hour => displaySource('{time.now}', { is24Hour }))).toEqual(['14:05', '2:05 PM']);
});

test.each([
  [59_999, '0 minutes'],
  [-59_999, '0 minutes'],
  [60_000, '1 minute'],
  [-3_600_000, '-1 hour'],
  [86_400_000 + 120_000, '1 day 2 minutes'],
  [2 * 86_400_000 + 7_260_000, '2 days 2 hours 1 minute'],
])('a duration of %d ms shows as %s', (remainingMs, expected) => {
  const battery = { percent: 1, isCharging: false, temperatureC: null, voltageV: null, remainingMs };
  expect(displaySource('{batt.remainingTime}', { battery })).toBe(expected);
});
