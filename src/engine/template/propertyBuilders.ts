import type { EnumProperty, NumberProperty, PropertySection } from './propertyDefinition';

const MAX_LENGTH_DP = 10_000;
export const UNBOUNDED = [-Infinity, Infinity] as const;

export function declareLength(
  key: string,
  label: string,
  section: PropertySection,
  defaultValue: number,
  sliderMax: number,
): NumberProperty {
  const range = { min: 0, max: sliderMax, step: 1 };
  return { type: 'number', key, label, section, defaultValue, range, bounds: [0, MAX_LENGTH_DP], unit: 'dp' };
}

/** A length that may be negative. */
export function declareOffset(
  key: string,
  label: string,
  section: PropertySection,
  defaultValue: number,
  sliderMax: number,
): NumberProperty {
  return {
    ...declareLength(key, label, section, defaultValue, sliderMax),
    range: { min: -sliderMax, max: sliderMax, step: 1 },
    bounds: [-MAX_LENGTH_DP, MAX_LENGTH_DP],
  };
}

export function declareAngle(
  key: string,
  label: string,
  section: PropertySection,
  defaultValue: number,
  sliderMin: number,
): NumberProperty {
  const range = { min: sliderMin, max: sliderMin + 360, step: 1 };
  return { type: 'number', key, label, section, defaultValue, range, bounds: UNBOUNDED, unit: 'degrees' };
}

/** A number whose slider covers all of its valid values. */
export function declareBoundedNumber(
  key: string,
  label: string,
  section: PropertySection,
  defaultValue: number,
  range: NumberProperty['range'],
): NumberProperty {
  return { type: 'number', key, label, section, defaultValue, range, bounds: [range.min, range.max] };
}

export function declareEnum<Value extends string>(
  key: string,
  label: string,
  section: PropertySection,
  defaultValue: NoInfer<Value>,
  labelsByValue: Readonly<Record<Value, string>>,
): EnumProperty {
  const options = Object.entries<string>(labelsByValue).map(([value, optionLabel]) => ({ value, label: optionLabel }));
  return { type: 'enum', key, label, section, defaultValue, options };
}
