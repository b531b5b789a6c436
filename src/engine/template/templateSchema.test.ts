import { createTemplate } from '../../../test/support/templates';
import { createBlankTemplate } from './createBlankTemplate';
import { createLayer } from './createLayer';
import { LAYER_KINDS } from './layerProperties';
import { parseTemplate, templateSchema } from './templateSchema';

function createJson(layers: unknown, overrides = {}) {
  return { id: 'a', name: 'A', widthDp: 100, heightDp: 100, layers, ...overrides };
}

function nestSeries(counts: readonly (number | string)[]) {
  return counts.reduce<object>(
    (child, count, index) => ({ id: `series${index}`, kind: 'series', props: { count, children: [child] } }),
    { id: 'leaf', kind: 'shape' },
  );
}

function nestGroups(depth: number) {
  let layer: object = { id: 'leaf', kind: 'shape' };
  for (let index = 1; index < depth; index++) {
    layer = { id: `group${index}`, kind: 'group', props: { children: [layer] } };
  }
  return layer;
}

function createShapes(count: number) {
  return Array.from({ length: count }, (_, index) => ({ id: `shape${index}`, kind: 'shape' }));
}

describe('parsing', () => {
  test.each(LAYER_KINDS)('a %s layer without properties equals a newly created one', kind => {
    expect(createTemplate([{ id: 'a', kind }]).layers).toEqual([createLayer(kind, 'a')]);
  });

  test('layers are sorted by order and renumbered from 0', () => {
    const { layers } = createTemplate([
      { id: 'top', kind: 'text', order: 9 },
      { id: 'bottom', kind: 'text', order: -2 },
    ]);
    expect(layers).toMatchObject([
      { id: 'bottom', order: 0 },
      { id: 'top', order: 1 },
    ]);
  });

  test('a template survives a JSON round trip unchanged', () => {
    const template = createBlankTemplate('blank', { widthDp: 360, heightDp: 170 }, 0);
    expect(parseTemplate(JSON.parse(JSON.stringify(template)))).toEqual({ template });
  });

  test('a partial shadow takes the remaining defaults', () => {
    const [layer] = createTemplate([{ id: 'a', kind: 'text', shadow: { blur: 1 } }]).layers;
    expect(layer).toMatchObject({ shadow: { blur: 1, x: 0, y: 2, color: '#80000000' } });
  });

  test.each([null, 'text', [], {}, { version: 2 }, createJson('layers'), createJson([{ id: 'a', kind: 'video' }])])(
    '%j is not a template',
    json => {
      expect(parseTemplate(json)).toMatchObject({ error: { type: 'notTemplate', message: 'Not a template file' } });
    },
  );

  test('the error names the invalid property', () => {
    const result = parseTemplate(createJson([{ id: 'a', kind: 'text', anchor: 'middle' }]));
    expect(result).toMatchObject({ error: { detail: expect.stringContaining('layers.0.anchor') } });
  });

  test('a layer id that is repeated in a group is refused', () => {
    const result = parseTemplate(
      createJson([{ id: 'a', kind: 'group', props: { children: [{ id: 'a', kind: 'text' }] } }]),
    );
    expect(result).toMatchObject({ error: { detail: expect.stringContaining('"a" twice') } });
  });

  test('a newer version is reported even if its layers are unknown', () => {
    expect(parseTemplate(createJson([{ kind: 'video' }], { version: 2 }))).toEqual({
      error: { type: 'newerVersion', message: 'Update the app' },
    });
  });
});

describe('limits', () => {
  const formulas = Array.from({ length: 201 }, (_, index) => ({ name: `v${index}`, type: 'formula', value: '1' }));

  test.each([
    ['expandedLayerCount', [nestSeries([31, 31, 31])]],
    ['expandedLayerCount', [nestSeries(['{i}', '{i}', '$2$'])]],
    ['seriesCount', [nestSeries([32])]],
    ['seriesCount', [nestSeries([0])]],
    ['layerCount', createShapes(2001)],
    ['layerDepth', [nestGroups(33)]],
    ['layerDepth', [nestGroups(100_000)]],
    ['fieldLength', [{ id: 'a', kind: 'text', props: { text: 'x'.repeat(8193) } }]],
    ['variableCount', [{ id: 'a', kind: 'group', variables: formulas }]],
  ])('input past %s is refused', (limit, layers) => {
    expect(parseTemplate(createJson(layers))).toMatchObject({ error: { type: 'limit', limit } });
  });

  test.each([
    ['a year of days', [nestSeries([31, 12])]],
    ['2000 layers', createShapes(2000)],
    ['32 levels', [nestGroups(32)]],
    ['8192 characters', [{ id: 'a', kind: 'text', props: { text: 'x'.repeat(8192) } }]],
  ])('%s is accepted', (_, layers) => {
    expect(parseTemplate(createJson(layers))).toHaveProperty('template');
  });

  test('the schema refuses deep nesting without recursing into it', () => {
    const result = templateSchema.safeParse(createJson([nestGroups(100_000)]));
    expect(result.error?.issues[0]?.message).toBe('Layers can be nested at most 32 deep');
  });
});
