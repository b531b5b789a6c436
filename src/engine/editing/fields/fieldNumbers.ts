import { roundDecimal } from '../../expression/numberFormats';
import { getLiteralNumber } from './trailingOffset';

const MAX_FRACTIONAL_SPAN = 3;

export type NumberBounds = readonly [min: number, max: number];

export type NumberInputResult = { readonly value: number } | { readonly error: string };

/** Removes the binary noise of a slider step or a unit conversion. */
export function roundNumber(value: number): number {
  return roundDecimal(value, 4);
}

/** Accepts a decimal comma and either minus sign. The error is in the user's words. */
export function parseNumberInput(text: string, [min, max]: NumberBounds): NumberInputResult {
  const value = getLiteralNumber(text);
  if (value === null) return { error: 'Enter a number.' };
  return value < min || value > max ? { error: `Enter a number from ${min} to ${max}.` } : { value };
}

/** A narrow range, such as 0 to 1, holds fractions. Any other range holds whole numbers. */
export function getSliderStep(min: number, max: number): number {
  return max > min && max - min <= MAX_FRACTIONAL_SPAN ? 0.01 : 1;
}
