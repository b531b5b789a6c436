import { isDeepEqual } from './isDeepEqual';

test('nested data with the same content is equal', () => {
  const createData = () => ({ sizes: [{ width: 1 }], values: new Map([['a', null]]) });
  expect(isDeepEqual(createData(), createData())).toBe(true);
});

test.each([
  ['a nested value', { sizes: [{ width: 1 }] }, { sizes: [{ width: 2 }] }],
  ['the key count', { min: 1 }, { min: 1, max: 2 }],
  ['the key of an undefined value', { min: undefined }, { max: 2 }],
  ['a value of a map', new Map([['a', 1]]), new Map([['a', 2]])],
])('data that differs in %s is not equal', (_difference, first, second) => {
  expect(isDeepEqual(first, second)).toBe(false);
});
