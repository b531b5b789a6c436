import { COLOR_FUNCTIONS } from './colorFunctions';
import { DATE_FUNCTIONS } from './dateFunctions';
import { FORMAT_FUNCTIONS } from './formatFunctions';
import type { FunctionDeclaration } from './functionDeclaration';
import { MATH_FUNCTIONS } from './mathFunctions';
import { TEXT_FUNCTIONS } from './textFunctions';

export const FUNCTIONS: readonly FunctionDeclaration[] = [
  ...MATH_FUNCTIONS,
  ...TEXT_FUNCTIONS,
  ...FORMAT_FUNCTIONS,
  ...DATE_FUNCTIONS,
  ...COLOR_FUNCTIONS,
];

const FUNCTIONS_BY_KEY = new Map(FUNCTIONS.map(declaration => [declaration.name.toLowerCase(), declaration]));

/** Ignores letter case. */
export function findFunction(name: string): FunctionDeclaration | undefined {
  return FUNCTIONS_BY_KEY.get(name.toLowerCase());
}
