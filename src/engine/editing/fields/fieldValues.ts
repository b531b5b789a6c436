import { MAX_FIELD_LENGTH } from '../../../constants/limits';
import type { Layer } from '../../../types/layer';
import type { TemplateVariable, TemplateVariableType } from '../../../types/templateVariable';
import { parseColor } from '../../expression/colors';
import { compileField } from '../../expression/compileField';
import { roundDecimal } from '../../expression/numberFormats';
import { findVariable, type Scope } from '../../expression/scope';
import type { FieldEnvironment } from '../../template/fieldEnvironment';
import { getFieldType, type PropertyDefinition, type PropertyValue } from '../../template/propertyDefinition';
import { convertToPropertyValue } from '../../template/propertyValues';
import { formatColor } from './fieldColors';
import { getLiteralNumber } from './trailingOffset';

const VARIABLE_REFERENCE = /^\{\s*var\.(\w+)\s*\}$/i;
const SPECIAL_CHARACTERS = /[$\\{]/g;

/** Returns the reason, in the user's words, why `text` cannot be stored in a field; null if it can. */
export function getFieldLengthError(text: string): string | null {
  return text.length > MAX_FIELD_LENGTH
    ? `A field holds up to ${MAX_FIELD_LENGTH} characters, and that would make ${text.length}.`
    : null;
}

/** Returns the source of a text field that shows `text` as it is. */
export function escapeText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, '\\$&');
}

export function formatVariableReference(name: string): string {
  return `{var.${name}}`;
}

/** Returns NAME if `value` is exactly `{var.NAME}`. */
export function findLinkedName(value: PropertyValue): string | null {
  return VARIABLE_REFERENCE.exec(String(value))?.[1] ?? null;
}

/** Returns the type of the variables that a field property can be linked to. */
export function getLinkableType(property: PropertyDefinition): TemplateVariableType {
  switch (property.type) {
    case 'number':
    case 'color':
      return property.type;
    case 'boolean':
    case 'condition':
      return 'boolean';
    default:
      return property.type === 'text' && property.picker === 'font' ? 'font' : 'text';
  }
}

/** Returns the variable that the property's direct control edits in place of the property, if there is one. */
export function findLinkedVariable(
  property: PropertyDefinition,
  value: PropertyValue,
  scope: Scope,
): TemplateVariable | null {
  const name = findLinkedName(value);
  const variable = name === null ? undefined : findVariable(scope, name.toLowerCase())?.variable;
  return variable?.type === getLinkableType(property) ? variable : null;
}

/** Text, a condition and a live icon's binding have only the expression field. */
export function hasDirectControl(layer: Layer | null, property: PropertyDefinition): boolean {
  if (property.type !== 'text') return property.type !== 'condition';
  if (property.picker === 'iconBinding') return layer?.kind === 'icon' && layer.props.mode === 'static';
  return property.picker !== undefined;
}

/** Returns `value` in the form that the direct control takes, or null if it needs the expression field. */
export function getLiteralValue(property: PropertyDefinition, value: PropertyValue): PropertyValue | null {
  const source = String(value);
  switch (property.type) {
    case 'number':
      return typeof value === 'number' ? value : getLiteralNumber(source);
    case 'color':
      return parseColor(source);
    case 'boolean':
      return source === 'true' || source === 'false' ? source === 'true' : null;
    case 'text':
      return source.search(SPECIAL_CHARACTERS) === -1 ? source : null;
    default:
      return null;
  }
}

/** Returns what `value` evaluates to. An error or a null result gives the property's default. */
export function evaluateToLiteral(
  property: PropertyDefinition,
  value: PropertyValue,
  { scope, context }: FieldEnvironment,
): PropertyValue {
  const result = compileField(value, getFieldType(property), scope).evaluate(context);
  const literal = convertToPropertyValue(result, property, context.snapshot);
  if (typeof literal === 'number') return roundDecimal(literal, 2);
  if (typeof literal !== 'object') return literal;
  return property.type === 'condition' ? true : property.defaultValue;
}

/** In the user's words. */
export function describeLiteral(type: TemplateVariableType, literal: PropertyValue): string {
  if (typeof literal === 'boolean') return literal ? 'on' : 'off';
  if (type === 'color') return formatColor(String(literal));
  return typeof literal === 'number' ? String(literal) : `“${literal}”`;
}

/** Returns the property value that always evaluates to `literal`. */
export function convertToFixedValue(property: PropertyDefinition, literal: PropertyValue): PropertyValue {
  if (property.type === 'condition') return literal ? '' : 'false';
  return property.type === 'text' ? escapeText(String(literal)) : literal;
}
