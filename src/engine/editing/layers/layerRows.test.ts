import { createGroup, createRectangle } from '../../../../test/support/editingFixtures';
import { findDropTarget, listLayerRows } from './layerRows';

const layers = [
  createRectangle('back'),
  createGroup('column', [createRectangle('first'), createRectangle('second')], { props: { layout: 'column' } }),
  createRectangle('front'),
];
const rows = listLayerRows(layers, new Set());

test('lists overlapping layers front first, and a column in reading order', () => {
  expect(rows.map(row => row.layer.id)).toEqual(['front', 'column', 'first', 'second', 'back']);
});

test('omits the children of a collapsed group', () => {
  expect(listLayerRows(layers, new Set(['column'])).map(row => row.layer.id)).toEqual(['front', 'column', 'back']);
});

test.each([
  ['to the end of the list sends a layer to the back', 0, 5, 0, { parentId: null, index: 0 }],
  ['above the list brings a layer to the front', 4, -3, 0, { parentId: null, index: 2 }],
  ['between two children enters their group', 0, 3, 0, { parentId: 'column', index: 1 }],
  ['to the end of a group stays outside it', 0, 4, 0, { parentId: null, index: 1 }],
  ['to the end of a group and inwards enters it', 0, 4, 1, { parentId: 'column', index: 2 }],
  ['a last child outwards leaves its group', 3, 4, 0, { parentId: null, index: 1 }],
  ['a group into itself leaves it in position', 1, 3, 0, { parentId: null, index: 1 }],
])('dragging %s', (_, draggedIndex, gapIndex, preferredDepth, expected) => {
  expect(findDropTarget(rows, draggedIndex, gapIndex, preferredDepth).position).toEqual(expected);
});
