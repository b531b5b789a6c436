import fc from 'fast-check';
import moment from 'moment-timezone';
import { MS_PER_MINUTE } from './timeUnits';
import { findTimeZone, getOffsetMs, toEpochMs } from './zones';

test('a wall time near a clock change is the instant that moment-timezone reads', () => {
  const property = fc.property(
    fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'America/Nuuk', 'Pacific/Auckland'),
    fc.integer({ min: 1, max: 100 }),
    fc.integer({ min: -60, max: 60 }),
    (timeZone, changeNumber, quarterHours) => {
      const changeMs = moment.tz.zone(timeZone)!.untils.filter(epochMs => epochMs > 0)[changeNumber];
      const wallMs = changeMs + quarterHours * 15 * MS_PER_MINUTE;
      expect(toEpochMs(wallMs, timeZone)).toBe(
        moment.tz(moment.utc(wallMs).format('YYYY-MM-DDTHH:mm'), timeZone).valueOf(),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('an unknown zone is read as UTC', () => {
  expect(getOffsetMs(0, 'Mars/Olympus')).toBe(0);
});

test.each([
  ['new york', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['St John’s', 'America/St_Johns'],
  ['York', null],
  ['', null],
])('findTimeZone(%j) is %j', (query, expected) => {
  expect(findTimeZone(query)).toBe(expected);
});
