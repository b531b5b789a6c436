import type { Layer, TextLayer } from '../../../types/layer';
import type { TemplateVariable } from '../../../types/templateVariable';
import { createBlankTemplate } from '../../template/createBlankTemplate';
import { createLayer } from '../../template/createLayer';
import { findLayer } from '../../template/layerTree';
import { addVariable, listOverlappingVariables } from './variableLists';
import {
  deleteVariable,
  doesVariableRead,
  getRenameError,
  listComputedUsages,
  listVariableUsages,
  renameVariable,
} from './variableReferences';

const greeting: TemplateVariable = { name: 'hi', label: 'Greeting', type: 'text', value: 'Costs $5' };
const createFormula = (name: string, value: string): TemplateVariable => ({
  name,
  label: name,
  type: 'formula',
  value,
});
const createText = (text: string, id = 'text') => createLayer('text', id, { name: 'Title', props: { text } });

function createTemplate(layers: Layer[], variables = [greeting]) {
  return { ...createBlankTemplate('id', { widthDp: 100, heightDp: 100 }, 0), layers, variables };
}

const getText = (template: { layers: readonly Layer[] }, id = 'text') =>
  (findLayer(template.layers, id) as TextLayer).props.text;

describe('renameVariable', () => {
  test.each([
    ['{var.hi}', '{var.hello}'],
    ['{ VAR.HI } and $toUpperCase({var.hi})$', '{ var.hello } and $toUpperCase({var.hello})$'],
    ['{until:var.hi:days}', '{until:var.hello:days}'],
    ['{wx.{var.hi}.temp}', '{wx.{var.hello}.temp}'],
    ['{var.hi} $5/$', '{var.hello} $5/$'],
  ])('rewrites %s', (source, expected) => {
    expect(getText(renameVariable(createTemplate([createText(source)]), null, greeting, 'hello'))).toBe(expected);
  });

  test.each(['var.hi', '\\{var.hi}', '$"{var.hi}"$', '{var.high}', '{var.hi{i}}', '{time.now:[var.hi]}'])(
    'leaves %s',
    source => {
      expect(getText(renameVariable(createTemplate([createText(source)]), null, greeting, 'hello'))).toBe(source);
    },
  );

  test('rewrites a later formula variable', () => {
    const template = createTemplate([], [greeting, createFormula('loud', '$toUpperCase({var.hi})$')]);
    expect(renameVariable(template, null, greeting, 'hello').variables).toMatchObject([
      { name: 'hello' },
      { value: '$toUpperCase({var.hello})$' },
    ]);
  });

  test('leaves the references to a variable that shadows it', () => {
    const variables = [createFormula('hi', '{var.hi}!')];
    const group = createLayer('group', 'group', { variables, props: { children: [createText('{var.hi}')] } });
    const template = renameVariable(createTemplate([group]), null, greeting, 'hello');
    expect(template.layers[0]).toMatchObject({ variables: [{ name: 'hi', value: '{var.hello}!' }] });
    expect(getText(template)).toBe('{var.hi}');
  });

  test('rewrites a group’s variable only inside that group', () => {
    const day = createFormula('day', '1');
    const groups = ['first', 'second'].map(id =>
      createLayer('group', `${id}Group`, { variables: [day], props: { children: [createText('{var.day}', id)] } }),
    );
    const template = renameVariable(createTemplate(groups), 'firstGroup', day, 'date');
    expect([getText(template, 'first'), getText(template, 'second')]).toEqual(['{var.date}', '{var.day}']);
  });
});

describe('deleteVariable', () => {
  test('leaves the value in a linked field, as text that is not parsed', () => {
    const template = deleteVariable(createTemplate([createText('{var.hi}')]), null, greeting);
    expect(template.variables).toEqual([]);
    expect(getText(template)).toBe('Costs \\$5');
  });

  test('leaves a formula that uses the variable as it is', () => {
    expect(getText(deleteVariable(createTemplate([createText('{var.hi}!')]), null, greeting))).toBe('{var.hi}!');
  });
});

test('listVariableUsages tells links from formulas', () => {
  const template = createTemplate([createText('{var.hi}')], [greeting, createFormula('loud', '{var.hi}!')]);
  expect(listVariableUsages(template, null, greeting)).toEqual([
    { description: 'var.loud', keepsValue: false },
    { description: 'Title · Text', keepsValue: true },
  ]);
});

describe('a computed reference', () => {
  const photo = { ...greeting, name: 'photo2' };
  const createReader = (source: string) => createTemplate([createText(source)], [photo]);

  test.each(['{var.photo{i}}', '{ VAR.Photo{ i }}', '{var.{var.kind}2}', '$toUpperCase({var.photo{i}})$'])(
    '%s is a usage of photo2',
    source => {
      expect(listComputedUsages(createReader(source), null, photo)).toMatchObject([{ description: 'Title · Text' }]);
    },
  );

  test.each(['{var.photo2}', '{var.pho{i}}', '{var.photo{i}x}', '$"{var.photo{i}}"$', '{auto.photo{i}}'])(
    '%s is no computed usage of photo2',
    source => {
      expect(listComputedUsages(createReader(source), null, photo)).toEqual([]);
    },
  );

  test('permits a change of letter case', () => {
    expect(getRenameError(createReader('{var.photo{i}}'), null, photo, 'Photo2')).toBeNull();
  });

  test('makes a formula a reader of the variable', () => {
    expect(doesVariableRead(createFormula('shown', '{var.photo{var.page}}'), photo)).toBe(true);
  });
});

test('addVariable puts a literal before the formulas, so that they can read it', () => {
  const template = addVariable(createTemplate([], [createFormula('sum', '1')]), null, greeting);
  expect(template.variables.map(({ name }) => name)).toEqual(['hi', 'sum']);
});

test('the variables of sibling groups do not overlap', () => {
  const groups = ['first', 'second'].map(id => createLayer('group', id, { variables: [createFormula(id, '1')] }));
  expect(listOverlappingVariables(createTemplate(groups), 'first').map(({ name }) => name)).toEqual(['hi', 'first']);
});
