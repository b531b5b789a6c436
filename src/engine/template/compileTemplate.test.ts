import { createSnapshot, createTemplate } from '../../../test/support/templates';
import { compileField } from '../expression/compileField';
import { compileTemplate } from './compileTemplate';
import { getLayerFieldEnvironment } from './fieldEnvironment';

const TEMPERATURE = { id: 'temperature', kind: 'text', props: { text: '{wx.temp}' } };
const LEVEL_VARIABLE = { name: 'level', type: 'formula', value: '{batt.pct}' };

function listSources(layers: object[], overrides = {}) {
  return [...compileTemplate(createTemplate(layers, overrides)).dependencies.sources];
}

describe('dependencies', () => {
  test('include those of nested layers', () => {
    expect(listSources([{ id: 'group', kind: 'group', props: { children: [TEMPERATURE] } }])).toEqual(['weather']);
  });

  test('pass through a formula variable', () => {
    const layers = [{ id: 'a', kind: 'shape', x: '{var.level}' }];
    expect(listSources(layers, { variables: [LEVEL_VARIABLE] })).toEqual(['battery']);
  });

  test('exclude an unused variable', () => {
    expect(listSources([], { variables: [LEVEL_VARIABLE] })).toEqual([]);
  });

  test('exclude a hidden layer', () => {
    expect(listSources([{ ...TEMPERATURE, isHidden: true }])).toEqual([]);
  });

  test('exclude a property that does not apply', () => {
    expect(listSources([{ id: 'a', kind: 'shape', props: { type: 'ellipse', sweepAngle: '{batt.pct}' } }])).toEqual([]);
  });
});

describe('reuse', () => {
  test('constant fields are not evaluated at refresh', () => {
    const template = createTemplate([{ id: 'a', kind: 'text', x: '6', color: '{var.ink}', props: { text: 'Hi' } }], {
      variables: [{ name: 'ink', type: 'color', value: '#112233' }],
    });
    expect(compileTemplate(template).layers[0]).toMatchObject({
      dynamicProperties: [],
      constantValues: { x: 6, color: '#FF112233', text: 'Hi' },
    });
  });

  test('an edit does not recompile the other layers', () => {
    const template = createTemplate([TEMPERATURE, { id: 'b', kind: 'shape' }], { variables: [LEVEL_VARIABLE] });
    const edited = { ...template, layers: [template.layers[0]!, { ...template.layers[1]!, x: 5 }] };
    expect(compileTemplate(edited).layers[0]).toBe(compileTemplate(template).layers[0]);
  });

  test.each(['{i}', '{ I :00}', '{ VAR.level }', '{wx.max.d{i}}', '{until:var.level}'])(
    '%s becomes an error when its layer leaves the series that declares it',
    text => {
      const children = [{ id: 'a', kind: 'text', props: { text } }];
      const template = createTemplate([
        { id: 'series', kind: 'series', variables: [LEVEL_VARIABLE], props: { children } },
      ]);
      const nested = compileTemplate(template).layers[0]!.body!.layers[0]!;
      const moved = compileTemplate({ ...template, layers: [nested.layer] }).layers[0]!;
      expect([nested, moved].map(layer => layer.dynamicProperties[0]?.field.error === null)).toEqual([true, false]);
    },
  );

  test('changing a variable recompiles the layers that can read it', () => {
    const variable = { name: 'offset', label: '', type: 'number', value: 1 } as const;
    const template = createTemplate([{ id: 'a', kind: 'shape', x: '{var.offset}' }], { variables: [variable] });
    compileTemplate(template);
    const edited = { ...template, variables: [{ ...variable, value: 2 }] };
    expect(compileTemplate(edited).layers[0]?.constantValues.x).toBe(2);
  });
});

test("a layer's field environment holds its series' first index and variables", () => {
  const template = createTemplate([
    {
      id: 'series',
      kind: 'series',
      variables: [{ name: 'tenfold', type: 'formula', value: '${day} * 10$' }],
      props: { indexName: 'day', children: [{ id: 'text', kind: 'text' }] },
    },
  ]);
  const { scope, context } = getLayerFieldEnvironment(template, 'text', createSnapshot(), template);
  expect(compileField('{day} + {var.tenfold} + {widget.width}', 'number', scope).evaluate(context)).toBe(211);
});
