import { createRectangle, createTemplateWith } from '../../../../test/support/editingFixtures';
import type { TemplateVariable } from '../../../types/templateVariable';
import { RefusedEditError } from '../refusedEditError';
import { copyLayer, pasteLayer } from './layerClipboard';

const accent: TemplateVariable = { name: 'accent', label: 'Accent', type: 'color', value: '#FFFF0000' };
const faded: TemplateVariable = {
  name: 'faded',
  label: 'Faded',
  type: 'formula',
  value: '$setAlpha({var.accent}, 0.5)$',
};
const unused: TemplateVariable = { name: 'unused', label: 'Unused', type: 'number', value: 1 };
const source = createTemplateWith([createRectangle('a', { color: '{var.faded}' })], {
  variables: [accent, unused, faded],
});

function pasteInto(variables: TemplateVariable[]) {
  return pasteLayer(createTemplateWith([], { variables }), copyLayer(source, 'a')!, { parentId: null, index: 0 })
    .template;
}

test('pasting declares the variables that the layer reads, also through a formula', () => {
  expect(pasteInto([]).variables).toEqual([accent, faded]);
});

test('pasting shares a variable of the same name and type', () => {
  const blueAccent = { ...accent, value: '#FF0000FF' };
  expect(pasteInto([blueAccent]).variables).toEqual([blueAccent, faded]);
});

test('pasting renames a variable whose name is taken by another type', () => {
  const { variables } = pasteInto([{ ...unused, name: 'accent' }]);
  expect(variables).toMatchObject([
    { name: 'accent', type: 'number' },
    { name: 'accent2' },
    { value: '$setAlpha({var.accent2}, 0.5)$' },
  ]);
});

test('a pasted layer refers to its renamed formula', () => {
  expect(pasteInto([{ ...faded, value: '$1$' }]).layers[0]?.color).toBe('{var.faded2}');
});

describe('a layer with a computed reference', () => {
  const colors = [1, 2].map(number => ({ ...accent, name: `color${number}` }));
  const choice = { ...unused, name: 'choice' };
  const layer = createRectangle('a', { color: '{var.color{var.choice}}' });
  const clipboard = copyLayer(createTemplateWith([layer], { variables: [...colors, unused, choice] }), 'a')!;

  test('is copied with every variable that it can select', () => {
    expect(clipboard.variables).toEqual([...colors, choice]);
  });

  test('is not pasted where one of those variables would be renamed', () => {
    const destination = createTemplateWith([], { variables: [{ ...unused, name: 'color1' }] });
    expect(() => pasteLayer(destination, clipboard, { parentId: null, index: 0 })).toThrow(RefusedEditError);
  });
});
