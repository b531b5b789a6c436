import { snapAngle, snapBounds } from './snapping';

const TARGET = { x: 0, y: 0, width: 200, height: 100 };

test('snaps a centre to a centre within the threshold', () => {
  expect(snapBounds({ x: 83, y: 12, width: 40, height: 20 }, [TARGET], 5).correction).toEqual({ x: -3, y: 0 });
});

test('leaves bounds beyond the threshold unchanged and without guides', () => {
  expect(snapBounds({ x: 12, y: 12, width: 40, height: 20 }, [TARGET], 5)).toEqual({
    correction: { x: 0, y: 0 },
    guides: [],
  });
});

test('prefers the nearest target', () => {
  const targets = [54, 49].map(x => ({ x, y: 500, width: 500, height: 10 }));
  expect(snapBounds({ x: 50, y: 0, width: 40, height: 20 }, targets, 5).correction.x).toBe(-1);
});

test('a guide spans the bounds and the aligned target', () => {
  const { guides } = snapBounds({ x: 11, y: 70, width: 40, height: 20 }, [{ x: 10, y: 5, width: 100, height: 10 }], 5);
  expect(guides).toEqual([{ axis: 'x', position: 10, start: 5, end: 90 }]);
});

test.each([
  [43, 45],
  [-92.5, -90],
  [30.4, 30],
])('snapAngle turns %d into %d', (degrees, expected) => {
  expect(snapAngle(degrees)).toBe(expected);
});
