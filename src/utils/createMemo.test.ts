import { createMemo } from './createMemo';

test.each(['value', null])('the result %j is computed once for a key', result => {
  const memo = createMemo<string | null>(2);
  const compute = jest.fn(() => result);
  expect([memo('a', compute), memo('a', compute)]).toEqual([result, result]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('past the capacity, the oldest entry is computed again', () => {
  const memo = createMemo<string>(2);
  const compute = jest.fn((key: string) => key);
  ['a', 'b', 'c', 'b', 'a'].forEach(key => memo(key, compute));
  expect(compute.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a']);
});
