import { arrangeTiles } from './arrangeTiles';

const narrow = id => ({ id, widthDp: 170 });
const wide = id => ({ id, widthDp: 360 });
const arrangeIds = tiles => arrangeTiles(tiles).map(row => row.map(tile => tile?.id ?? 'blank'));

test('narrow tiles share a row, and Blank is narrow', () => {
  expect(arrangeIds([null, narrow('a'), narrow('b')])).toEqual([['blank', 'a'], ['b']]);
});

test('a narrow tile moves up past a wide one to complete a row', () => {
  expect(arrangeIds([narrow('a'), wide('b'), narrow('c')])).toEqual([['a', 'c'], ['b']]);
});
