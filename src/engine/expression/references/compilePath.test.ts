import {
  createExpressionSnapshot,
  createLocation,
  createScope,
  describeError,
  displaySource,
} from '../../../../test/support/expressions';
import { compileField } from '../compileField';
import { declareVariable } from '../declareVariable';
import { assignIndex, createEvaluationContext } from '../evaluationContext';
import { createRootScope, declareIndex } from '../scope';

const locations = [
  createLocation('loc3', 59.9, 10.8, 'Europe/Oslo'),
  createLocation('loc7', 35.7, 139.7, 'Asia/Tokyo'),
  createLocation('loc8', 40.4, -3.7, 'Europe/Madrid', true),
];

function evaluateInSeries(source: string, [outerName, innerName]: string[], [outerIndex, innerIndex]: number[]) {
  const outerScope = declareIndex(createRootScope(), outerName);
  const innerScope = declareIndex(outerScope, innerName);
  const context = createEvaluationContext(createExpressionSnapshot({ locations }), { widthDp: 1, heightDp: 1 });
  assignIndex(context, outerScope, outerIndex);
  assignIndex(context, innerScope, innerIndex);
  return compileField(source, 'text', innerScope).evaluate(context);
}

test.each([
  ['{row} {Column}', ['row', 'column'], '2 5'],
  ['{i} {row}', ['row', 'column'], '5 2'],
  ['{i} ', ['i', 'i'], '5 '],
  ['{i} {day}', ['i', 'day'], '2 5'],
])('%s in series named %j is %s', (source, names, expected) => {
  expect(evaluateInSeries(source, names, [2, 5])).toBe(expected);
});

test('a series index can be nested in a path', () => {
  expect(evaluateInSeries('{wx.loc7.date.d{ i }:D MMM}', ['row', 'i'], [1, 3])).toBe('20 Mar');
});

test('a computed index out of range gives null', () => {
  expect(evaluateInSeries('{wx.date.d{i}}', ['row', 'i'], [1, 6])).toBeNull();
});

test.each([2.5, -1, 'x', '1.temp'])('the computed index %j gives null', value => {
  expect(displaySource('{wx.date.d{var.day}}', { locations, scope: createScope({ day: ['text', value] }) })).toBe('--');
});

test('a computed name selects an automation variable', () => {
  const automation = new Map([['item1', 'Milk']]);
  expect(displaySource('{auto.Item{i}}', { automation, scope: declareIndex(createRootScope(), 'i') })).toBe('Milk');
});

test('a computed name selects a template variable', () => {
  const scope = createScope({ color1: ['text', 'red'], color2: ['text', 'blue'], choice: ['number', 2] });
  expect(displaySource('{var.color{var.choice}}', { scope })).toBe('blue');
});

test('an inner variable shadows an outer one and can read it', () => {
  const variable = { name: 'SIZE', label: '', type: 'formula', value: '${var.size} * 2$' } as const;
  expect(displaySource('{var.size}', { scope: declareVariable(createScope({ size: ['number', 4] }), variable) })).toBe(
    '8',
  );
});

test('a variable cannot read a later one', () => {
  const scope = createScope({ first: ['formula', '{var.second}'], second: ['number', 1] });
  expect(displaySource('{var.first}', { scope })).toBe('ERR');
});

test.each([
  ['{clock.name}', 'Oslo'],
  ['{clock.LOC7.name}', 'Tokyo'],
  ['{clock.current.name}', 'Madrid'],
  ['{clock.loc1.name}', '--'],
])('%s is %s', (source, expected) => {
  expect(displaySource(source, { locations })).toBe(expected);
});

test.each([
  ['', 'Oslo'],
  ['loc7', 'Tokyo'],
  ['current', 'Madrid'],
  ['no such id', '--'],
])('a location variable that holds %j selects %s', (value, expected) => {
  const scope = createScope({ place: ['location', value] });
  expect(displaySource('{clock.{var.place}.name}', { locations, scope })).toBe(expected);
});

test.each(['{wx.loc{i}.temp}', '{wx.{var.id}.temp}'])('the computed location in %s is an error', source => {
  const scope = declareIndex(createScope({ id: ['text', 'loc7'] }), 'i');
  expect(describeError(source, { scope })?.message).toMatch(/Choose the place with a variable/);
});

test.each(['{{var.id}.pct}', '{wx.max.d{batt.pct}}', '{batt.loc1.pct}', '{moon.loc1.phase}'])(
  '%s is an error',
  source => {
    expect(displaySource(source, { scope: createScope({ id: ['text', 'batt'] }) })).toBe('ERR');
  },
);
