import { createTemplate } from '../../../test/support/templates';
import { collectAssetNames, replaceAssetNames } from './assetReferences';

const createBitmap = (file: string) => ({ id: 'picture', kind: 'bitmap', props: { file } });
const createVariable = (name: string, type: string, value: string) => ({ name, label: name, type, value });

test('finds a file in a nested layer', () => {
  const template = createTemplate([{ id: 'group', kind: 'group', props: { children: [createBitmap('a.png')] } }]);
  expect(collectAssetNames(template, 'bitmap')).toContain('a.png');
});

test('finds the file of each branch of a formula', () => {
  const template = createTemplate([createBitmap('${batt.pct} > 20 ? "full.png" : \'low.png\'$')]);
  expect([...collectAssetNames(template, 'bitmap')]).toEqual(expect.arrayContaining(['full.png', 'low.png']));
});

test('follows a chain of variables, in any letter case', () => {
  const variables = [createVariable('day', 'text', 'day.png'), createVariable('chosen', 'formula', '{var.DAY}')];
  const template = createTemplate([createBitmap('{var.chosen}')], { variables });
  expect(collectAssetNames(template, 'bitmap')).toContain('day.png');
});

test('follows a computed reference to each variable that it can name', () => {
  const variables = ['photo1', 'photo2', 'caption'].map(name => createVariable(name, 'text', `${name}.png`));
  const template = createTemplate([createBitmap('{var.photo{i}}')], { variables });
  const files = [...collectAssetNames(template, 'bitmap')].filter(name => name.endsWith('.png'));
  expect(files).toEqual(['photo1.png', 'photo2.png']);
});

test('finds the font of a font variable that no layer reads yet', () => {
  const template = createTemplate([], { variables: [createVariable('face', 'font', 'user-lobster')] });
  expect(collectAssetNames(template, 'font')).toContain('user-lobster');
});

test('text that equals a file name is not a reference', () => {
  const template = createTemplate([{ id: 'label', kind: 'text', props: { text: 'a.png' } }]);
  expect(collectAssetNames(template, 'bitmap').size).toBe(0);
});

test('replaces whole names only', () => {
  const template = createTemplate([createBitmap('$true ? "a.png" : "banana.png"$')]);
  const result = replaceAssetNames(template, 'bitmap', new Map([['a.png', 'b.png']]));
  expect(result.layers[0]).toMatchObject({ props: { file: '$true ? "b.png" : "banana.png"$' } });
});

test('replaces a name in the variable that a layer reads, and in no other', () => {
  const variables = [createVariable('photo', 'text', 'a.png'), createVariable('caption', 'text', 'a.png')];
  const template = createTemplate([createBitmap('{var.photo}')], { variables });
  const result = replaceAssetNames(template, 'bitmap', new Map([['a.png', 'b.png']]));
  expect(result.variables.map(variable => variable.value)).toEqual(['b.png', 'a.png']);
});
