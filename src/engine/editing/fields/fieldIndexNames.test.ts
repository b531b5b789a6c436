import { createTemplate } from '../../../../test/support/templates';
import type { SeriesLayer } from '../../../types/layer';
import { findLayer } from '../../template/layerTree';
import { getIndexNameError, renameIndex } from './fieldIndexNames';

function createNestedSeries(outerName: string, innerName: string, text: string) {
  const children = [{ id: 'text', kind: 'text', props: { text } }];
  const inner = { id: 'inner', kind: 'series', props: { indexName: innerName, count: `{${outerName}}`, children } };
  const template = createTemplate([
    { id: 'outer', kind: 'series', props: { indexName: outerName, children: [inner] } },
  ]);
  return { template, outer: template.layers[0] as SeriesLayer };
}

test('renaming an index rewrites plain, formatted and nested references', () => {
  const { template, outer } = createNestedSeries('row', 'day', '{row} {row:00} {wx.max.d{row}} {day} row');
  expect(findLayer(renameIndex(template, outer, 'week').layers, 'text')?.props).toMatchObject({
    text: '{week} {week:00} {wx.max.d{week}} {day} row',
  });
});

test('renaming an index leaves the references to an inner index of the same name', () => {
  const { template, outer } = createNestedSeries('i', 'i', '{i}');
  expect(findLayer(renameIndex(template, outer, 'week').layers, 'inner')?.props).toMatchObject({
    count: '{week}',
    children: [{ props: { text: '{i}' } }],
  });
});

test('an index cannot take the name of an index inside it', () => {
  const { template, outer } = createNestedSeries('row', 'day', '');
  expect(getIndexNameError(template, outer, 'Day')).toMatch(/already counts with Day/);
});
