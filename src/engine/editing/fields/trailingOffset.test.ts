import { addOffset, applyFactor } from './trailingOffset';

describe('addOffset', () => {
  test.each([
    [10, 5, 15],
    ['1,5', 1, 2.5],
    ['', 4, 4],
  ])('adds to the literal %j', (field, delta, expected) => {
    expect(addOffset(field, delta)).toBe(expected);
  });

  test.each([
    ['{i} * 20', '{i} * 20 + 5'],
    ['${i} * 20$', '${i} * 20 + 5$'],
    ['{i} * -2', '{i} * -2 + 5'],
    ['max({i}, 2 + 3)', 'max({i}, 2 + 3) + 5'],
    ['{until:2027-12-24}', '{until:2027-12-24} + 5'],
    ['{i} + 2 * 3', '{i} + 2 * 3 + 5'],
  ])('appends an offset to %s', (field, expected) => {
    expect(addOffset(field, 5)).toBe(expected);
  });

  test.each([
    ['{i} * 20 + 5', -8, '{i} * 20 - 3'],
    ['{i} − 2', 5, '{i} + 3'],
    ['{i} + 0.25', 1, '{i} + 1.25'],
  ])('updates the trailing offset of %s', (field, delta, expected) => {
    expect(addOffset(field, delta)).toBe(expected);
  });

  test('removes an offset that reaches zero', () => {
    expect(addOffset('{i} * 20 + 5', -5)).toBe('{i} * 20');
  });

  test('offsets both branches of a conditional', () => {
    expect(addOffset('{i} > 1 ? 10 : 20 + 1', 5)).toBe('({i} > 1 ? 10 : 20 + 1) + 5');
  });

  test('parenthesises a conditional only once', () => {
    expect(addOffset(addOffset('{a} ?? 3', 5), 5)).toBe('({a} ?? 3) + 10');
  });
});

describe('applyFactor', () => {
  test('rounds a large literal to a whole number', () => {
    expect(applyFactor(31, 1.5)).toBe(47);
  });

  test('multiplies the whole of a sum', () => {
    expect(applyFactor('{var.size} + 2', 1.5)).toBe('({var.size} + 2) * 1.5');
  });

  test('updates a trailing factor', () => {
    expect(applyFactor(applyFactor('{var.size}', 1.5), 2)).toBe('{var.size} * 3');
  });
});
