import type { Snapshot } from '../../types/snapshot';
import { clamp } from '../../utils/clamp';
import { type ExpressionError, isExpressionError } from '../expression/expressionError';
import { convertToColor, convertToCondition, convertToDisplayText, convertToNumber } from '../expression/fieldResults';
import type { FieldResult } from '../expression/types';
import type { PropertyDefinition, PropertyValue } from './propertyDefinition';

/** The key in `ResolvedLayer.values`: the property's key, or its path for a gradient or shadow. */
export function getValueKey(property: PropertyDefinition): string {
  return property.owner === 'props' ? property.key : property.path;
}

/** Converts a field's result to the property's type, within its bounds. Null gives the default, or `--` as text. */
export function convertToPropertyValue(
  result: FieldResult,
  property: PropertyDefinition,
  snapshot: Snapshot,
): PropertyValue | null | ExpressionError {
  if (isExpressionError(result)) {
    return result;
  }
  switch (property.type) {
    case 'number': {
      const value = convertToNumber(result);
      if (value === null) {
        return property.isNullable ? null : property.defaultValue;
      }
      return typeof value === 'number' ? clamp(value, property.bounds[0], property.bounds[1]) : value;
    }
    case 'color':
      return convertToColor(result) ?? property.defaultValue;
    case 'condition':
      return convertToCondition(result);
    case 'boolean':
      return result === null ? property.defaultValue : convertToCondition(result);
    default:
      // An id or icon binding is not shown, so a number in it is neither rounded nor localised.
      if (property.type === 'text' && property.picker && (result === null || typeof result === 'number')) {
        return String(result ?? property.defaultValue);
      }
      return convertToDisplayText(result, snapshot);
  }
}
