import { createGroup, createRectangle, createTemplateWith } from '../../../../test/support/editingFixtures';
import { flattenLayers } from '../../template/layerTree';
import { deleteLayer, getChildren, insertLayer, reorderLayer, updateLayer } from './layerStructure';

const template = createTemplateWith([
  createRectangle('a'),
  createGroup('group', [createRectangle('b'), createRectangle('c')]),
]);

test('inserting gives a layer and its descendants unused ids', () => {
  const position = { parentId: null, index: 0 };
  const group = template.layers[1]!;
  const { layers } = insertLayer(insertLayer(template, group, position).template, group, position).template;
  expect(new Set(flattenLayers(layers).map(layer => layer.id)).size).toBe(10);
});

test('inserting selects the new layer', () => {
  const edit = insertLayer(template, createRectangle('new'), { parentId: 'group', index: 1 });
  expect(getChildren(edit.template, 'group').map(layer => layer.id)).toEqual(['b', edit.selectedLayerId, 'c']);
});

test('deleting renumbers the siblings', () => {
  expect(getChildren(deleteLayer(template, 'b'), 'group')).toMatchObject([{ id: 'c', order: 0 }]);
});

test('reordering moves a layer among its siblings', () => {
  expect(reorderLayer(template, 'a', 1).layers).toMatchObject([
    { id: 'group', order: 0 },
    { id: 'a', order: 1 },
  ]);
});

test('reordering past the end leaves the front layer unchanged', () => {
  expect(reorderLayer(template, 'group', 5)).toBe(template);
});

test('updating a layer keeps the identity of the others', () => {
  const updated = updateLayer(template, 'b', layer => ({ ...layer, x: 1 }));
  expect(updated.layers[0]).toBe(template.layers[0]);
  expect(getChildren(updated, 'group')[1]).toBe(getChildren(template, 'group')[1]);
});
