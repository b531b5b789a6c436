import { createScope, describeError, displaySource, evaluateSource } from '../../../test/support/expressions';
import { compileField } from './compileField';
import { declareVariable } from './declareVariable';
import { createRootScope } from './scope';

const battery = { percent: 40, isCharging: false, temperatureC: null, voltageV: null, remainingMs: null };

describe('text fields', () => {
  test.each([
    ['', ''],
    ['50% }', '50% }'],
    ['\\$9 \\{x} \\\\', '$9 {x} \\'],
    ['C:\\temp\\', 'C:\\temp\\'],
    ['$1$$2$ and $3$', '12 and 3'],
    ['🔋 {batt.pct}%\n', '🔋 40%\n'],
    ['{ BATT.Pct }', '40'],
  ])('%j shows %j', (source, expected) => {
    expect(displaySource(source, { battery })).toBe(expected);
  });

  test('a field that is one reference keeps its type', () => {
    expect(evaluateSource('{batt.pct}', { battery })).toBe(40);
  });

  test('a field with surrounding text is text', () => {
    expect(evaluateSource('{batt.pct} ', { battery })).toBe('40 ');
  });

  test('the value of a variable is never parsed', () => {
    const scope = createScope({ note: ['text', '$1+1$ {batt.pct}'] });
    expect(displaySource('{var.note}', { scope })).toBe('$1+1$ {batt.pct}');
  });
});

describe('number fields', () => {
  test.each([
    ['12', 12],
    [' -1,5 ', -1.5],
    ['{batt.pct} / 2', 20],
    ['${batt.pct} / 2$', 20],
    [' $1 + 2$ * 3 ', 9],
    ['"7"', 7],
    ['true', 1],
    ['"seven"', null],
    ['1/0', null],
    ['  ', null],
  ])('%j gives %j', (source, expected) => {
    expect(evaluateSource(source, { battery, fieldType: 'number' })).toBe(expected);
  });

  test('a date-time is an error', () => {
    expect(describeError('{time.now}', { fieldType: 'number' })?.message).toMatch(/date is not a number/);
  });
});

describe('condition fields', () => {
  test.each([
    ['', true],
    ['{batt.pct} > 15', true],
    ['${batt.pct} > 50$', false],
    ['FALSE', false],
  ])('%j gives %j', (source, expected) => {
    expect(evaluateSource(source, { battery, fieldType: 'condition' })).toBe(expected);
  });
});

describe('colour fields', () => {
  test.each([
    [' #2ed373 ', '#FF2ED373'],
    ['#802ED373', '#802ED373'],
    ['${batt.pct} < 50 ? "#ff0000" : "#00ff00"$', '#FFFF0000'],
    ['{auto.color}', null],
    ['', null],
  ])('%j gives %j', (source, expected) => {
    expect(evaluateSource(source, { battery, fieldType: 'color' })).toBe(expected);
  });

  test('a literal that is no colour is a compile-time error', () => {
    expect(compileField('#12345', 'color', createRootScope()).error?.message).toMatch(/A colour looks like/);
  });

  test('a computed value that is no colour is an error', () => {
    expect(describeError('{batt.pct}', { battery, fieldType: 'color' })?.message).toMatch(/A colour looks like/);
  });
});

describe('constants', () => {
  test.each([12, true, 'Hello', '{var.size}'])('%j is constant', source => {
    expect(compileField(source, 'text', createScope({ size: ['number', 4] })).isConstant).toBe(true);
  });

  test.each(['{widget.width}', '{var.size} dp'])('%j is not constant', source => {
    expect(compileField(source, 'text', createScope({ size: ['number', 4.5] })).isConstant).toBe(false);
  });
});

describe('limits', () => {
  const nest = (opening: string, closing: string, depth: number) =>
    `$${opening.repeat(depth)}1${closing.repeat(depth)}$`;
  const NESTINGS = [
    ['(', ')'],
    ['abs(', ')'],
    ['-', ''],
    ['1^', ''],
    ['1?', ':0'],
  ];

  test.each(NESTINGS)('64 levels of %s are accepted', (opening, closing) => {
    expect(displaySource(nest(opening, closing, 64))).toBe('1');
  });

  test.each(NESTINGS)('65 levels of %s are refused', (opening, closing) => {
    expect(describeError(nest(opening, closing, 65))?.message).toMatch(/limit of 64 levels/);
  });

  test.each([
    ['sum', `$1${'+1'.repeat(3999)}$`, '4000'],
    ['logical chain', `$${'0||'.repeat(2500)}1$`, 'true'],
    ['coalescing chain', `$${'1/0??'.repeat(1500)}7$`, '7'],
    ['else-chain', `$${'0?1:'.repeat(2000)}2$`, '2'],
    ['argument list', `$max(${'1,'.repeat(4000)}5)$`, '5'],
  ])('a long %s is not nesting', (_, source, expected) => {
    expect(displaySource(source)).toBe(expected);
  });

  test('a field of 8,192 characters is accepted', () => {
    expect(displaySource('a'.repeat(8192))).toHaveLength(8192);
  });

  test('a longer field is refused', () => {
    expect(describeError('a'.repeat(8193))?.message).toMatch(/limit of 8192 characters/);
  });

  test.each(['{var.long}{var.long}', '$joinText({var.long}, {var.long})$'])('the result of %s is too long', source => {
    const scope = createScope({ long: ['text', 'a'.repeat(5000)] });
    expect(describeError(source, { scope })?.message).toMatch(/result is longer than the limit of 8192/);
  });

  test('variables that double each other stop at the result limit', () => {
    let scope = createScope({ v0: ['text', 'ab'] });
    for (let index = 1; index <= 200; index++) {
      const value = `{var.v${index - 1}}{var.v${index - 1}}`;
      scope = declareVariable(scope, { name: `v${index}`, label: '', type: 'formula', value });
    }
    expect(displaySource('{var.v200}', { scope })).toBe('ERR');
  });
});
