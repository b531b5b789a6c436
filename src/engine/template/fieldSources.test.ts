import { createTemplate } from '../../../test/support/templates';
import { mapFieldSources } from './fieldSources';
import { findLayer } from './layerTree';

const template = createTemplate(
  [
    { id: 'untouched', kind: 'shape' },
    {
      id: 'group',
      kind: 'group',
      variables: [{ name: 'local', type: 'formula', value: 'OLD' }],
      props: { children: [{ id: 'text', kind: 'text', name: 'OLD', shadow: { x: 'OLD' }, props: { text: 'OLD' } }] },
    },
  ],
  { variables: [{ name: 'literal', type: 'text', value: 'OLD' }] },
);
const mapped = mapFieldSources(template, source => source.replace('OLD', 'NEW'));

test('nested fields, effects and formula variables are transformed', () => {
  expect(mapped.layers[1]).toMatchObject({
    variables: [{ value: 'NEW' }],
    props: { children: [{ shadow: { x: 'NEW' }, props: { text: 'NEW' } }] },
  });
});

test('layer names and literal variables are not field sources', () => {
  expect([findLayer(mapped.layers, 'text')?.name, mapped.variables[0]?.value]).toEqual(['OLD', 'OLD']);
});

test('an unchanged layer keeps its identity', () => {
  expect(mapped.layers[0]).toBe(template.layers[0]);
});
