import {
  addMonths,
  createDateChoice,
  describeDateChoice,
  formatDateTarget,
  listCalendarWeeks,
  parseDateChoice,
  parseTimeInput,
} from './fieldDates';

const parseChoice = (target: string) => parseDateChoice(target, 2027)!;

test.each(['2027-12-24', '2027-12-24T18:05', '12-24', '02-29'])(
  'the target %s survives parsing and formatting',
  target => {
    expect(formatDateTarget(parseChoice(target))).toBe(target);
  },
);

test.each([
  ['2027-1-5', '2027-01-05'],
  ['2027-12-24 18:05', '2027-12-24T18:05'],
  [' 12-24 ', '12-24'],
])('the target %j, which a countdown accepts, is read as %s', (target, expected) => {
  expect(formatDateTarget(parseChoice(target))).toBe(expected);
});

test.each(['', '2027-02-29', '13-01', 'tomorrow'])('%j is not a date', target => {
  expect(parseDateChoice(target, 2027)).toBeNull();
});

test.each([
  ['2027-12-24', '24 December 2027'],
  ['2027-12-24T18:05', '24 December 2027, 18:05'],
  ['12-24', '24 December, every year'],
])('%s is described as %s', (target, expected) => {
  expect(describeDateChoice(parseChoice(target))).toBe(expected);
});

test('today is the date in the time zone', () => {
  expect(formatDateTarget(createDateChoice(Date.UTC(2027, 0, 10, 20), 'Asia/Tokyo'))).toBe('2027-01-11');
});

test('moving to a shorter month clamps the day', () => {
  expect(formatDateTarget(addMonths(parseChoice('2027-01-31'), 1))).toBe('2027-02-28');
});

test('a yearly date can be 29 February in any year', () => {
  expect(formatDateTarget(addMonths(parseChoice('01-31'), 1))).toBe('02-29');
});

test('the calendar starts its weeks on the given weekday', () => {
  const january = parseChoice('2027-01-10');
  expect(listCalendarWeeks(january, 1)[0]).toEqual([null, null, null, null, 1, 2, 3]);
  expect(listCalendarWeeks(january, 0)[0]).toEqual([null, null, null, null, null, 1, 2]);
});

test.each([
  ['18:30', '18:30'],
  ['18.30', '18:30'],
  ['18,30', '18:30'],
  ['930', '09:30'],
  ['07', '07:00'],
  ['6:30 PM', '18:30'],
  ['12am', '00:00'],
  ['25:00', null],
  ['9:61', null],
  ['soon', null],
])('parseTimeInput reads %j as %j', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});
