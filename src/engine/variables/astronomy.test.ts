import { createLocation, displaySource, evaluateSource } from '../../../test/support/expressions';

const LONDON = createLocation('loc1', 51.51, -0.13, 'Europe/London');
const LONGYEARBYEN = createLocation('loc1', 78.22, 15.65, 'Arctic/Longyearbyen');
const REYKJAVIK = createLocation('loc1', 64.15, -21.94, 'Atlantic/Reykjavik');

function displayAt(location: typeof LONDON, now: string, source: string) {
  return displaySource(source, { now, locations: [location] });
}

test('midsummer in London has its sunrise at 04:43 and its sunset at about 21:21', () => {
  expect(displayAt(LONDON, '2027-06-21T12:00:00Z', '{sun.rise} {sun.set}')).toMatch(/^04:4[23] 21:2[12]$/);
});

test('the twilights are in order around noon', () => {
  const names = 'astronomicalDawn nauticalDawn civilDawn rise noon set civilDusk nauticalDusk astronomicalDusk';
  const times = names.split(' ').map(name => displayAt(LONDON, '2027-03-17T12:00:00Z', `{sun.${name}}`));
  expect([...new Set(times)].sort()).toEqual(times);
});

test.each([
  ['2027-06-21T23:00:00Z', '-- -- true Aug'],
  ['2027-12-21T11:00:00Z', '-- -- false Feb'],
])('at %s Longyearbyen has no sunrise for weeks', (now, expected) => {
  expect(displayAt(LONGYEARBYEN, now, '{sun.rise} {sun.set} {sun.isAboveHorizon} {sun.nextRise:MMM}')).toBe(expected);
});

test("just after midnight the sun is still up until yesterday's sunset", () => {
  expect(displayAt(REYKJAVIK, '2027-06-22T00:01:00Z', '{sun.isAboveHorizon} {sun.nextSet:D HH} {sun.set:D}')).toBe(
    'true 22 00 23',
  );
});

test('after sunset the next sunrise is tomorrow', () => {
  expect(displayAt(LONDON, '2027-03-17T20:00:00Z', '{sun.isAboveHorizon} {sun.nextRise:D}')).toBe('false 18');
});

test.each([
  [createLocation('loc1', 1.87, -157.43, 'Pacific/Kiritimati'), '18 18 18'],
  [createLocation('loc1', -14.28, -170.7, 'Pacific/Pago_Pago'), '17 17 17'],
])("at the date line, events fall on the location's own date", (location, expected) => {
  expect(displayAt(location, '2027-03-17T12:00:00Z', '{sun.rise:D} {sun.set:D} {moon.rise:D}')).toBe(expected);
});

test('in a month with a clock change, each moonrise falls on its day and one day has none', () => {
  const days = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));
  const riseDays = days.map(day => displayAt(LONDON, `2027-10-${day}T12:00:00Z`, '{moon.rise:DD}'));
  expect(riseDays.filter((riseDay, index) => riseDay !== days[index])).toEqual(['--']);
});

test.each([
  ['the solar eclipse', '2027-08-02T10:07:00Z', 'New moon 0'],
  ['the lunar eclipse', '2028-12-31T16:52:00Z', 'Full moon 100'],
])('the phase is right at %s of %s', (_, now, expected) => {
  expect(displaySource('{moon.phaseName} {moon.illumination:0}', { now })).toBe(expected);
});

test('the phase is one half at full moon', () => {
  expect(evaluateSource('{moon.phase}', { now: '2028-12-31T16:52:00Z' })).toBeCloseTo(0.5, 2);
});
