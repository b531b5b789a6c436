import { createLocation, createScope } from '../../../../test/support/expressions';
import { declareIndex } from '../scope';
import { getCompletions } from './getCompletions';

const scope = declareIndex(createScope({ accent: ['color', '#FF2ED373'], trip: ['date', '12-24'] }), 'i');
const locations = [createLocation('loc2', 35.7, 139.7, 'Asia/Tokyo')];

/** `|` marks the cursor. */
function listCompletions(markedSource: string) {
  return getCompletions(markedSource.replace('|', ''), markedSource.indexOf('|'), 'text', scope, locations);
}

function applyFirstCompletion(markedSource: string) {
  const [{ startIndex, endIndex, replacement, cursorIndex }] = listCompletions(markedSource);
  const source = markedSource.replace('|', '');
  const completedSource = source.slice(0, startIndex) + replacement + source.slice(endIndex);
  return `${completedSource.slice(0, cursorIndex)}|${completedSource.slice(cursorIndex)}`;
}

test.each([
  ['{batt.p|', '{batt.pct}|'],
  ['{BATT.p|} left', '{batt.pct}| left'],
  ['{batt.p|xx:0}', '{batt.pct|:0}'],
  ['{batt.p| and {time.now}', '{batt.pct}| and {time.now}'],
  ['{sunset|', '{sun.set}|'],
  ['{var.a|', '{var.accent}|'],
  ['{wx.loc2.hum|', '{wx.loc2.humidity}|'],
  ['{cal.event4.t|', '{cal.event4.title}|'],
  ['{wx.max.d{|', '{wx.max.d{var.accent}|'],
  ['{unt|', '{until:|}'],
  ['{until:var.|}', '{until:var.trip}|'],
  ['{until:2027-12-24T18:00:h|}', '{until:2027-12-24T18:00:hours}|'],
  ['{time.now:H|', '{time.now:HH:mm}|'],
  ['{batt.pct:w|}', '{batt.pct:words}|'],
  ['$rou|$', '$round(|)$'],
  ['$flo|x(1)$', '$floor(|1)$'],
  ['$1 + batt|$', '$1 + {batt.pct}|$'],
  ['$addTime({time.now}, max(1, 2), "w|', '$addTime({time.now}, max(1, 2), "week"|'],
  ['$convertTimeZone({time.now}, "toky|")$', '$convertTimeZone({time.now}, "Asia/Tokyo"|)$'],
])('%s completes to %s', (markedSource, expected) => {
  expect(applyFirstCompletion(markedSource)).toBe(expected);
});

test.each(['batt|', '{batt.pct}|', '{batt.voltage|}', '\\{batt|', '$"rou|"$', '{until:2027-|', '|'])(
  '%s has no completions',
  markedSource => {
    expect(listCompletions(markedSource)).toEqual([]);
  },
);

test('an empty reference offers the names in scope, then one value of each group', () => {
  const labels = listCompletions('{|').map(completion => completion.label);
  expect(labels.slice(0, 6)).toEqual(['var.accent', 'var.trip', 'i', 'time.now', 'batt.pct', 'wx.temp']);
});

test('a value of a saved location is described with its name', () => {
  expect(listCompletions('{sun.loc2.ri|')[0].description).toBe('Sunrise in Tokyo');
});
