import { createScope, displaySource } from '../../../../test/support/expressions';

test.each([
  ['{until:2027-03-18}', '1 day'],
  ['{until:2027-03-17}', '0 days'],
  ['{until:2027-03-14}', '-3 days'],
  ['{since:2027-03-14}', '3 days'],
  ['{since:2027-03-20}', '-3 days'],
  ['{until:2027-03-19T16:10}', '2 days 2 hours 5 minutes'],
  ['{since:2027-03-19T16:10}', '-2 days 2 hours 5 minutes'],
  ['{until:2027-03-19:full}', '1 day 9 hours 55 minutes'],
  ['{until:2027-03-19T01:00:days}', '2'],
  ['{until:2027-03-18:hours}', '9'],
  ['{since:2027-03-18:hours}', '-9'],
  ['{until:2027-03-17T15:00:MINUTES}', '55'],
  ['{until:2027-03-20:words}', 'three'],
  ['{until:2027-03-20:days:00}', '03'],
  ['${until:2027-03-19T02:05} * 2$', '3'],
  ['{ until : 2027-3-19 14:05 }', '2 days'],
  ['{until:2027-03-17T15:05:00}', '1 hour'],
])('%s is %s on 17 March at 14:05', (source, expected) => {
  expect(displaySource(source)).toBe(expected);
});

test.each([
  ['{until:03-17}', '0 days'],
  ['{since:03-17}', '0 days'],
  ['{until:03-16}', '365 days'],
  ['{since:03-18}', '364 days'],
  ['{until:02-29}', '349 days'],
  ['{since:02-29}', '1112 days'],
])('the yearly target in %s is %s away', (source, expected) => {
  expect(displaySource(source)).toBe(expected);
});

test.each([
  ['a 23-hour day is one day', '2027-03-27T12:00:00Z', '{until:2027-03-28T12:00}', '1 day'],
  ['elapsed hours follow the clock change', '2027-03-27T12:00:00Z', '{until:2027-03-28T12:00:hours}', '23'],
  ['a 25-hour day can leave 24 hours', '2027-10-30T11:00:00Z', '{until:2027-10-31T11:30}', '24 hours 30 minutes'],
  ['a skipped time moves forward', '2027-03-28T00:00:00Z', '{until:2027-03-28T01:30:minutes}', '90'],
  ['a repeated time is its first occurrence', '2027-10-31T00:00:00Z', '{until:2027-10-31T01:30:minutes}', '30'],
  ['now may be a second occurrence', '2027-10-31T01:30:00Z', '{until:2027-10-31T02:00}', '30 minutes'],
])('%s', (_, now, source, expected) => {
  expect(displaySource(source, { now })).toBe(expected);
});

test.each([
  ['{until:var.trip}', '2027-03-27', '10 days'],
  ['{until:{var.trip}:days}', '2027-03-27', '10'],
  ['{since:var.trip}', '03-10', '7 days'],
  ['{until:var.trip}', '2027-02-30', '--'],
  ['{until:var.trip}', '', '--'],
])('%s with the variable %j is %s', (source, value, expected) => {
  expect(displaySource(source, { scope: createScope({ trip: ['date', value] }) })).toBe(expected);
});
