import type { ContainerLayer } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { scanField } from '../../expression/scanField';
import type { FieldType } from '../../expression/types';
import type { FieldSite } from '../../template/fieldSources';
import { findLayerPath, isContainerLayer } from '../../template/layerTree';
import { getFieldType } from '../../template/propertyDefinition';

const REFERENCE_START = '\\{\\s*(?:(?:until|since)\\s*:\\s*)?';
/** Captures `photo{i}` in `{var.photo{i}}`. */
const COMPUTED_NAME_PATTERN = new RegExp(`${REFERENCE_START}var\\.((?:\\w*\\{[^{}]*\\})+\\w*)`, 'gi');

function isInReference(source: string, fieldType: FieldType, index: number): boolean {
  return scanField(source, fieldType).find(({ endIndex }) => index < endIndex)?.kind === 'reference';
}

/**
 * Replaces the references to `path`, which is `var.NAME` or the name of a series index. Text that only looks like a
 * reference, in a string or after an escape, is left as it is.
 */
export function replaceReferences(source: string, fieldType: FieldType, path: string, newPath: string): string {
  const pattern = new RegExp(`(${REFERENCE_START})${path.replace('.', '\\.')}(?![\\w.{])`, 'gi');
  return source.replace(pattern, (match, prefix: string, index: number) =>
    isInReference(source, fieldType, index) ? prefix + newPath : match,
  );
}

export function hasReference(source: string, fieldType: FieldType, path: string): boolean {
  return replaceReferences(source, fieldType, path, '') !== source;
}

/** A nested variable can hold any text; a nested series index is a number. */
function canEvaluateTo(computedName: string, variableName: string): boolean {
  const pattern = computedName.replace(/\{[^{}]*\}/g, nested => (/var\./i.test(nested) ? '\\w*' : '\\d+'));
  return new RegExp(`^${pattern}$`, 'i').test(variableName);
}

/** Whether a computed reference in `source`, such as `{var.photo{i}}`, can select the variable `variableName`. */
export function hasComputedReference(source: string, fieldType: FieldType, variableName: string): boolean {
  return [...source.matchAll(COMPUTED_NAME_PATTERN)].some(
    ({ 1: computedName = '', index }) =>
      canEvaluateTo(computedName, variableName) && isInReference(source, fieldType, index),
  );
}

export function getSiteFieldType({ property }: FieldSite): FieldType {
  return property ? getFieldType(property) : 'text';
}

/** Returns the containers whose declarations `site` can read, innermost first. */
export function listEnclosingContainers(template: Template, site: FieldSite): ContainerLayer[] {
  const path = site.layer ? findLayerPath(template.layers, site.layer.id) : [];
  return (site.variable ? path : path.slice(0, -1)).filter(isContainerLayer).reverse();
}
