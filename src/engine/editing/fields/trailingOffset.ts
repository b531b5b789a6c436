import type { NumberField } from '../../../types/layer';
import { parseDecimal, toFiniteOrNull } from '../../expression/conversions';
import { roundDecimal } from '../../expression/numberFormats';

const TRAILING_OFFSET = /^(.*[^\s+\-−*×/÷%^,(!])\s*([+\-−])\s*(\d+(?:\.\d+)?)$/s;
const TRAILING_FACTOR = /^(.*\S)\s*\*\s*(\d+(?:\.\d+)?)$/s;
const REFERENCE_OR_STRING = /\{(?:[^{}]|\{[^{}]*\})*\}|["“”](?:\\.|[^"“”\\])*["“”]/g;
const INNERMOST_PARENTHESES = /\([^()]*\)/;
const OPERATOR_BELOW_SUM = /[?|&=≠<>≤≥]/;
const OPERATOR_BELOW_PRODUCT = /[?|&=≠<>≤≥+\-−]/;

/** Returns null if `field` is a formula. */
export function getLiteralNumber(field: NumberField): number | null {
  return typeof field === 'number' ? field : toFiniteOrNull(parseDecimal(field));
}

/** Returns the source of a number or condition field without its optional `$` delimiters. */
export function getFormula(field: NumberField): string {
  return String(field)
    .trim()
    .replace(/^\$(.*)\$$/s, '$1')
    .trim();
}

function editFormula(field: NumberField, getNextFormula: (formula: string) => string): string {
  const formula = getNextFormula(getFormula(field));
  return String(field).trim().startsWith('$') ? `$${formula}$` : formula;
}

function parenthesizeIfNeeded(formula: string, looserOperator: RegExp): string {
  let topLevelSource = formula.replace(REFERENCE_OR_STRING, '0');
  while (INNERMOST_PARENTHESES.test(topLevelSource))
    topLevelSource = topLevelSource.replace(INNERMOST_PARENTHESES, '0');
  return looserOperator.test(topLevelSource) ? `(${formula})` : formula;
}

/**
 * Adds `delta` to the value of `field`. A formula is kept, with a trailing constant that later calls update:
 * `{i} * 20` becomes `{i} * 20 + 5`.
 */
export function addOffset(field: NumberField, delta: number): NumberField {
  if (roundDecimal(delta, 1) === 0) return field;
  const literal = getFormula(field) === '' ? 0 : getLiteralNumber(field);
  if (literal !== null) return roundDecimal(literal + delta, 1);
  return editFormula(field, formula => {
    const sum = parenthesizeIfNeeded(formula, OPERATOR_BELOW_SUM);
    const [, base = sum, sign = '+', magnitude = '0'] = TRAILING_OFFSET.exec(sum) ?? [];
    const offset = roundDecimal((sign === '+' ? 1 : -1) * Number(magnitude) + roundDecimal(delta, 1), 6);
    return offset === 0 ? base : `${base} ${offset < 0 ? '-' : '+'} ${Math.abs(offset)}`;
  });
}

/** Multiplies the value of `field` by `factor`. A formula is kept, with a trailing factor that later calls update. */
export function applyFactor(field: NumberField, factor: number): NumberField {
  if (factor === 1 || getFormula(field) === '') return field;
  const literal = getLiteralNumber(field);
  if (literal !== null) return roundDecimal(literal * factor, Math.abs(literal * factor) < 10 ? 1 : 0);
  return editFormula(field, formula => {
    const product = parenthesizeIfNeeded(formula, OPERATOR_BELOW_PRODUCT);
    const [, base = product, previousFactor = '1'] = TRAILING_FACTOR.exec(product) ?? [];
    const nextFactor = Number((Number(previousFactor) * factor).toPrecision(3));
    return nextFactor === 1 ? base : `${base} * ${nextFactor}`;
  });
}
