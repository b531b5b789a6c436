import fc from 'fast-check';
import { createExpressionSnapshot, createScope } from '../../../test/support/expressions';
import { MAX_RESULT_LENGTH } from '../../constants/limits';
import { ALL_SOURCE_DEPENDENCIES, VARIABLES } from '../variables/catalog';
import { applyExampleData } from '../variables/exampleData';
import { formatPath } from '../variables/variablePaths';
import { compileField } from './compileField';
import { getCompletions } from './editor/getCompletions';
import { highlightField } from './editor/highlightField';
import { createPreviewContext } from './evaluationContext';
import { isExpressionError } from './expressionError';
import { convertToDisplayText } from './fieldResults';
import { FUNCTIONS } from './functions/functionCatalog';
import { BINARY_OPERATORS } from './operators';
import { declareIndex } from './scope';
import type { FieldType } from './types';

// `EXPRESSION_RUN_COUNT=1000000 npx jest arbitraryInput` makes a long run; `EXPRESSION_SEED` varies it.
const RUN_COUNT = Number(process.env.EXPRESSION_RUN_COUNT ?? 4000);
const SEED = Number(process.env.EXPRESSION_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 10;

const scope = declareIndex(
  createScope({
    place: ['location', 'loc1'],
    day: ['date', '02-29'],
    size: ['number', 2.5],
    clock: ['formula', '{time.now}'],
    broken: ['formula', '${time.now}+1$'],
  }),
  'i',
);
const { snapshot } = applyExampleData(createExpressionSnapshot({ locale: 'ru-RU' }), ALL_SOURCE_DEPENDENCIES);
const context = createPreviewContext(snapshot, { widthDp: 360, heightDp: 180 }, scope);

const path = fc.oneof(
  fc.constantFrom(...VARIABLES.map(definition => formatPath(definition, {}))),
  fc.constantFrom('i', 'var.day', 'var.size', 'var.clock', 'var.broken', 'wx.{var.place}.max.d{i}', 'var.{var.day}'),
  fc.constantFrom('until:0001-01-01', 'since:9999-12-31T23:59', 'until:var.day', 'since:cal.event{var.size}.end'),
);
const format = fc.constantFrom('', '', '', ':0.0', ':words', ':days', ':full', ':LLLL', ':Do wo gggg Z z N yo [x');
const reference = fc.tuple(path, format).map(([pathText, formatText]) => `{${pathText}${formatText}}`);
const literal = fc.constantFrom(
  ...['0', '1', '.5', '7', '999999', '10^308', '10^-320', 'true', '""', '"1,5"', '"00.0"', '"D MMMM"', '"#102030"'],
  ...['"minute"', '"days"', '"week"', '"month"', '"year"', '"Asia/Tokyo"', '"12-24"', '"0000-01-01"', '"9999-12-31"'],
);
const { formula } = fc.letrec<{ formula: string }>(tie => ({
  formula: fc.oneof(
    { maxDepth: 4, depthSize: 'medium' },
    literal,
    reference,
    fc
      .tuple(tie('formula'), fc.constantFrom('^', ...Object.keys(BINARY_OPERATORS)), tie('formula'))
      .map(parts => parts.join(' ')),
    fc.tuple(fc.constantFrom('', '-', '!'), tie('formula')).map(([operator, operand]) => `${operator}(${operand})`),
    fc.tuple(tie('formula'), tie('formula'), tie('formula')).map(([a, b, c]) => `${a}?${b}:${c}`),
    fc
      .tuple(fc.constantFrom(...FUNCTIONS), fc.array(tie('formula'), { minLength: 3, maxLength: 3 }))
      .map(([{ name, parameterNames }, args]) => `${name}(${args.slice(0, parameterNames.length).join(',')})`),
  ),
}));

const fragment = fc.oneof(fc.constantFrom(...'${}()"“”\\:?.,#*[]-^ \n'), fc.string({ unit: 'binary', maxLength: 3 }));
const mutation = fc.record({ position: fc.nat(), deleteCount: fc.nat(3), text: fragment });
const mutatedSource = fc
  .tuple(
    fc.oneof(
      reference,
      formula,
      formula.map(text => `$${text}$`),
    ),
    fc.array(mutation, { maxLength: 3 }),
  )
  .map(([source, mutations]) =>
    mutations.reduce((current, { position, deleteCount, text }) => {
      const index = position % (current.length + 1);
      return current.slice(0, index) + text + current.slice(index + deleteCount);
    }, source),
  );
const source = fc.oneof(
  formula.map(text => `$${text}$`),
  mutatedSource,
  fc.array(fc.oneof(fragment, literal, path)).map(parts => parts.join('')),
);
const fieldType = fc.constantFrom<FieldType>('text', 'text', 'number', 'color', 'condition');

function isValidResult(text: string, type: FieldType) {
  const result = compileField(text, type, scope).evaluate(context);
  if (isExpressionError(result)) {
    return result.startIndex >= 0 && result.startIndex < result.endIndex && result.endIndex <= text.length;
  }
  const displayText = convertToDisplayText(result, snapshot);
  return displayText.length <= MAX_RESULT_LENGTH && !/NaN|Infinity|undefined|Invalid date|\[object/.test(displayText);
}

test(
  'any source gives a displayable value or an error that marks part of it',
  () => {
    fc.assert(fc.property(source, fieldType, isValidResult), { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);

test('the highlighted spans of any source add up to it', () => {
  const property = fc.property(source, fieldType, (text, type) => {
    expect(highlightField(text, type).reduce((joined, span) => joined + span.text, '')).toBe(text);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('every completion replaces a range around the cursor', () => {
  const property = fc.property(source, fieldType, fc.nat(), (text, type, position) => {
    const cursorIndex = position % (text.length + 1);
    return getCompletions(text, cursorIndex, type, scope, snapshot.locations).every(
      ({ startIndex, endIndex }) => startIndex <= cursorIndex && cursorIndex <= endIndex && endIndex <= text.length,
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test.each(['{', '}', '$', '"', '(', '\\', '{i}', '{wx.{i}', '$"”', '{until:', '{time.now:L', '['])(
  'a field filled with %s gives a valid result',
  text => {
    const repeated = text.repeat(8100 / text.length);
    expect(
      [repeated, `{wx.${repeated}}`, `{time.now:${repeated}}`].map(filled => isValidResult(filled, 'text')),
    ).toEqual([true, true, true]);
  },
);
