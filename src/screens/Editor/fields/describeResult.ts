import { formatColor } from '../../../engine/editing/fields/fieldColors';
import { isExpressionError, type ExpressionError } from '../../../engine/expression/expressionError';
import {
  convertToColor,
  convertToCondition,
  convertToDisplayText,
  convertToNumber,
} from '../../../engine/expression/fieldResults';
import type { FieldResult, FieldType } from '../../../engine/expression/types';
import type { Snapshot } from '../../../types/snapshot';

/** What a field's result is used as. `value` is a formula variable or a binding, which keeps its type. */
export type ResultRole = 'text' | 'value' | 'number' | 'color' | 'toggle' | 'visibility';

export const FIELD_TYPES: Readonly<Record<ResultRole, FieldType>> = {
  text: 'text',
  value: 'text',
  number: 'number',
  color: 'color',
  toggle: 'condition',
  visibility: 'condition',
};

export interface ResultDescription {
  readonly text: string;
  /** `#AARRGGBB`, for a colour result. */
  readonly color?: string;
}

const NO_VALUE: ResultDescription = { text: 'No value right now, so the default is used' };

function convertResult(role: ResultRole, result: FieldResult): FieldResult {
  const converters = { text: null, number: convertToNumber, color: convertToColor, condition: convertToCondition };
  const convert = converters[FIELD_TYPES[role]];
  return convert ? convert(result) : result;
}

export function describeResult(
  role: ResultRole,
  result: FieldResult,
  snapshot: Snapshot,
): ResultDescription | ExpressionError {
  const value = convertResult(role, result);
  if (isExpressionError(value)) return value;

  const displayText = convertToDisplayText(value, snapshot);
  switch (role) {
    case 'text':
      return { text: displayText === '' ? 'Shows nothing' : `Shows ${displayText}` };
    case 'value':
      return { text: displayText === '' ? 'Currently empty' : `Currently ${displayText}` };
    case 'number':
      return value === null ? NO_VALUE : { text: `Currently ${displayText}` };
    case 'color':
      return value === null ? NO_VALUE : { text: `Currently ${formatColor(displayText)}`, color: displayText };
    case 'toggle':
      return { text: value ? 'Currently on' : 'Currently off' };
    case 'visibility':
      return { text: value ? 'Currently shown' : 'Currently hidden' };
  }
}
