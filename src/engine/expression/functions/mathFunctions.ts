import { RADIANS_PER_DEGREE } from '../../../constants/angles';
import { clamp } from '../../../utils/clamp';
import { roundDecimal } from '../numberFormats';
import type { MathFunction } from './functionDeclaration';

const TRIGONOMETRY_SCALE = 1e15;

/** Removes the error in the last bit, so that `sin(30)` equals 0.5 and `tan(90)` divides by zero. */
function dropRoundingError(value: number): number {
  return Math.round(value * TRIGONOMETRY_SCALE) / TRIGONOMETRY_SCALE;
}

function computeSine(degrees: number): number {
  return dropRoundingError(Math.sin((degrees % 360) * RADIANS_PER_DEGREE));
}

function computeCosine(degrees: number): number {
  return dropRoundingError(Math.cos((degrees % 360) * RADIANS_PER_DEGREE));
}

function defineMathFunction(
  name: string,
  parameterNames: readonly string[],
  description: string,
  example: string,
  compute: MathFunction['compute'],
): MathFunction {
  return { kind: 'math', group: 'Maths', name, parameterNames, description, example, compute };
}

export const MATH_FUNCTIONS: readonly MathFunction[] = [
  defineMathFunction('min', ['number...'], 'Smallest number', 'min(4, 2, 9)', Math.min),
  defineMathFunction('max', ['number...'], 'Largest number', 'max(4, 2, 9)', Math.max),
  defineMathFunction('round', ['number', 'digits?'], 'Round to the nearest', 'round(2.46, 1)', roundDecimal),
  defineMathFunction('floor', ['number'], 'Round down', 'floor(2.7)', Math.floor),
  defineMathFunction('ceil', ['number'], 'Round up', 'ceil(2.1)', Math.ceil),
  defineMathFunction('abs', ['number'], 'Drop the minus sign', 'abs(-3)', Math.abs),
  defineMathFunction('sqrt', ['number'], 'Square root', 'sqrt(16)', Math.sqrt),
  defineMathFunction('log', ['number'], 'Logarithm to base 10', 'log(1000)', Math.log10),
  defineMathFunction('clamp', ['number', 'min', 'max'], 'Keep within a range', 'clamp(140, 0, 100)', clamp),
  defineMathFunction('sin', ['degrees'], 'Sine', 'sin(30)', computeSine),
  defineMathFunction('cos', ['degrees'], 'Cosine', 'cos(60)', computeCosine),
  defineMathFunction(
    'tan',
    ['degrees'],
    'Tangent',
    'tan(45)',
    degrees => computeSine(degrees) / computeCosine(degrees),
  ),
];
