import { clamp } from '../../utils/clamp';
import { getDecimalSeparator } from '../locale/decimalSeparator';
import { getLanguage } from '../locale/languages';

/** `00.0` has two integer digits and one decimal. */
export interface NumberPattern {
  readonly integerDigitCount: number;
  readonly decimalCount: number;
}

const MAX_ROUNDING_DIGITS = 20;
const MAX_NUMBER_IN_WORDS = 999_999;
const NUMBER_PATTERN_SYNTAX = /^(0+)(?:[.,](0+))?$/;
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'];
const BYTE_UNIT_FACTOR = 1000;

/** Multiplies by a power of ten in decimal, where 1.005 × 100 is exactly 100.5. */
function shiftDecimalPoint(value: number, digitCount: number): number {
  const [mantissa, exponent = '0'] = String(value).split('e');
  return Number(`${mantissa}e${Number(exponent) + digitCount}`);
}

/** Rounds halves of the decimal form away from zero: 1.005 gives 1.01. Negative `digitCount` rounds to tens and so on. */
export function roundDecimal(value: number, digitCount = 0): number {
  if (value < 0) {
    return 0 - roundDecimal(-value, digitCount);
  }
  if (digitCount === 0 || (digitCount > 0 && Number.isInteger(value))) {
    return Math.round(value);
  }
  const shift = clamp(Math.trunc(digitCount), -MAX_ROUNDING_DIGITS, MAX_ROUNDING_DIGITS);
  return shiftDecimalPoint(Math.round(shiftDecimalPoint(value, shift)), -shift);
}

/** Returns the digits before and after the decimal point of a non-negative number, with no exponent. */
function splitDigits(value: number): [string, string] {
  const [mantissa = '', exponent] = String(value).split('e');
  const [integerDigits = '', decimalDigits = ''] = mantissa.split('.');
  if (exponent === undefined) {
    return [integerDigits, decimalDigits];
  }
  const digits = integerDigits + decimalDigits;
  const power = Number(exponent);
  return power > 0 ? [digits.padEnd(power + 1, '0'), ''] : ['0', '0'.repeat(-power - 1) + digits];
}

function formatRounded(rounded: number, pattern: NumberPattern, locale: string): string {
  const [integerDigits, decimalDigits] = splitDigits(Math.abs(rounded));
  const integerText = (rounded < 0 ? '-' : '') + integerDigits.padStart(pattern.integerDigitCount, '0');
  const decimalText = decimalDigits.padEnd(pattern.decimalCount, '0');
  return decimalText === '' ? integerText : integerText + getDecimalSeparator(locale) + decimalText;
}

const UNPADDED_PATTERN: NumberPattern = { integerDigitCount: 1, decimalCount: 0 };

/** Formats with at most `maxDecimalCount` decimals, no grouping and no `-0`. */
export function formatDecimal(value: number, maxDecimalCount: number, locale: string): string {
  return Number.isSafeInteger(value)
    ? String(value)
    : formatRounded(roundDecimal(value, maxDecimalCount), UNPADDED_PATTERN, locale);
}

export function parseNumberPattern(text: string): NumberPattern | null {
  const [, integerZeros, decimalZeros = ''] = NUMBER_PATTERN_SYNTAX.exec(text.trim()) ?? [];
  return integerZeros === undefined
    ? null
    : { integerDigitCount: integerZeros.length, decimalCount: decimalZeros.length };
}

export function formatNumberPattern(value: number, pattern: NumberPattern, locale: string): string {
  return formatRounded(roundDecimal(value, pattern.decimalCount), pattern, locale);
}

/** Returns null if the rounded value is outside 0 to 999 999. */
export function formatWords(value: number, locale: string): string | null {
  const rounded = roundDecimal(value);
  return rounded >= 0 && rounded <= MAX_NUMBER_IN_WORDS ? getLanguage(locale).spellNumber(Math.abs(rounded)) : null;
}

/** The unit is chosen after rounding, so 999 950 is `1 MB`. */
export function formatBytes(byteCount: number, locale: string): string {
  let unitIndex = 0;
  let amount = byteCount;
  while (Math.abs(roundDecimal(amount, 1)) >= BYTE_UNIT_FACTOR && unitIndex < BYTE_UNITS.length - 1) {
    unitIndex += 1;
    amount = byteCount / BYTE_UNIT_FACTOR ** unitIndex;
  }
  return `${formatDecimal(amount, 1, locale)} ${BYTE_UNITS[unitIndex]}`;
}
