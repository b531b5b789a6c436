import type { Box } from '../../../types/geometry';
import { findHandle, listHandles } from './selectionHandles';

const VIEWPORT = { scale: 1, origin: { x: 0, y: 0 } };
const AREA = { x: 0, y: 0, width: 300, height: 200 };

const createBox = (y: number, side: number): Box => ({ width: side, height: side, matrix: [1, 0, 0, 1, 100, y] });
const findHandleAt = (box: Box, x: number, y: number) =>
  findHandle(listHandles(box, VIEWPORT, AREA), box, VIEWPORT, { x, y });

test('a touch near a corner takes its resize handle', () => {
  expect(findHandleAt(createBox(60, 80), 192, 150)).toMatchObject({ type: 'resize', corner: { x: 1, y: 1 } });
});

test('a touch near the centre of a small box takes no handle', () => {
  expect(findHandleAt(createBox(60, 12), 107, 67)).toBeNull();
});

test('the rotation handle moves below a box at the top edge', () => {
  expect(listHandles(createBox(5, 80), VIEWPORT, AREA).find(handle => handle.type === 'rotate')?.position).toEqual({
    x: 140,
    y: 111,
  });
});
