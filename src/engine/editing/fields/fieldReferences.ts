import type { ContainerLayer } from '../../../types/layer';
import type { Template } from '../../../types/template';
import { scanField } from '../../expression/scanField';
import type { FieldType } from '../../expression/types';
import type { FieldSite } from '../../template/fieldSources';
import { findLayerPath, isContainerLayer } from '../../template/layerTree';
import { getFieldType } from '../../template/propertyDefinition';

/**
 * Replaces the references to `path`, which is `var.NAME` or the name of a series index. Text that only looks like a
 * reference, in a string or after an escape, is left as it is.
 */
export function replaceReferences(source: string, fieldType: FieldType, path: string, newPath: string): string {
  const pattern = new RegExp(`(\\{\\s*(?:(?:until|since)\\s*:\\s*)?)${path.replace('.', '\\.')}(?![\\w.])`, 'gi');
  return source.replace(pattern, (match, prefix: string, index: number) => {
    const token = scanField(source, fieldType).find(({ endIndex }) => index < endIndex);
    return token?.kind === 'reference' ? prefix + newPath : match;
  });
}

export function hasReference(source: string, fieldType: FieldType, path: string): boolean {
  return replaceReferences(source, fieldType, path, '') !== source;
}

export function getSiteFieldType({ property }: FieldSite): FieldType {
  return property ? getFieldType(property) : 'text';
}

/** Returns the containers whose declarations `site` can read, innermost first. */
export function listEnclosingContainers(template: Template, site: FieldSite): ContainerLayer[] {
  const path = site.layer ? findLayerPath(template.layers, site.layer.id) : [];
  return (site.variable ? path : path.slice(0, -1)).filter(isContainerLayer).reverse();
}
