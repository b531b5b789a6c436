import type { Template } from '../../../types/template';
import { parseColor } from '../../expression/colors';
import { getApplicableProperties, getPropertyValue } from '../../template/layerProperties';
import { flattenLayers } from '../../template/layerTree';

const OPAQUE_ALPHA = 'FF';

/** Accepts 3, 6 or 8 hex digits (alpha first), with or without `#`. Returns `#AARRGGBB`, or null. */
export function parseColorInput(text: string): string | null {
  const digits = text.trim().replace(/^#/, '');
  return parseColor(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`);
}

/** Formats `#AARRGGBB` for display, without the alpha if it is opaque. */
export function formatColor(color: string): string {
  return color.slice(1, 3) === OPAQUE_ALPHA ? `#${color.slice(3)}` : color;
}

/** Converts `#AARRGGBB` to `#RRGGBBAA`, the order of React Native styles and the colour picker. */
export function convertToCssColor(color: string): string {
  return `#${color.slice(3)}${color.slice(1, 3)}`;
}

/** Converts `#RRGGBB` or `#RRGGBBAA` to `#AARRGGBB`. */
export function convertFromCssColor(cssColor: string): string {
  return `#${cssColor.slice(7) || OPAQUE_ALPHA}${cssColor.slice(1, 7)}`.toUpperCase();
}

/** Returns the distinct literal colours of the variables, then of the layers. */
export function listTemplateColors(template: Template): string[] {
  const variableValues = template.variables.filter(({ type }) => type === 'color').map(({ value }) => value);
  const layerValues = flattenLayers(template.layers).flatMap(layer =>
    getApplicableProperties(layer)
      .filter(({ type }) => type === 'color')
      .map(property => getPropertyValue(layer, property)),
  );
  const colors = [...variableValues, ...layerValues].map(value => parseColor(String(value)));
  return [...new Set(colors.filter(color => color !== null))];
}
