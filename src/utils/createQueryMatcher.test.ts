import { createQueryMatcher } from './createQueryMatcher';

test.each(['', ' ', 'RING', ' ring  batt '])('the query %j matches "Battery ring"', query => {
  expect(createQueryMatcher(query)('Battery ring')).toBe(true);
});

test('a text that lacks one word does not match', () => {
  expect(createQueryMatcher('battery bar')('Battery ring')).toBe(false);
});
