import { createVariableName, getVariableNameError } from './variableNames';

const variables = [{ name: 'accent', label: 'Accent', type: 'color', value: '#FFFFFFFF' }] as const;

test.each([
  ['Text colour', 'textColour'],
  ['Café line 2', 'cafeLine2'],
  ['Цвет', 'value'],
  ['ACCENT', 'accent2'],
])('the label %j gives the name %s', (label, expected) => {
  expect(createVariableName(label, variables)).toBe(expected);
});

test('a name is taken whatever its letter case', () => {
  expect(getVariableNameError('Accent', variables)).toBe('There is already a variable called Accent.');
});

test.each(['two words', '2nd', 'a.b'])('%j is not a name', name => {
  expect(getVariableNameError(name, variables)).toMatch(/^Use letters/);
});
