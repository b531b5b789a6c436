import type { Location } from '../../types/location';
import type { Template } from '../../types/template';
import type { TemplateVariable } from '../../types/templateVariable';
import { rewriteLocationIds } from '../expression/rewriteLocationIds';
import { mapFieldSources, visitFieldSources, type FieldSite } from '../template/fieldSources';
import { getFieldType } from '../template/propertyDefinition';

/** A saved location's id by a location id in a file. */
export type LocationMapping = ReadonlyMap<string, string>;

const LOCATION_ID_PATTERN = /\bloc\d+\b/gi;

const getIdNumber = (id: string): number => Number(id.slice('loc'.length));

function rewriteSource(source: string, { property }: FieldSite, mapping: LocationMapping): string {
  return rewriteLocationIds(source, property ? getFieldType(property) : 'text', mapping);
}

function findLocationIds(text: string): string[] {
  return text.toLowerCase().match(LOCATION_ID_PATTERN) ?? [];
}

/** The ids in references and location variables, hidden layers included, in numeric order. */
export function listLocationIds(templates: readonly Template[]): string[] {
  const ids = new Set<string>();
  for (const template of templates) {
    for (const { type, value } of template.variables) {
      if (type === 'location') findLocationIds(String(value)).forEach(id => ids.add(id));
    }
    visitFieldSources(template, (source, site) => {
      // Plain text can also spell an id; only a reference is rewritten.
      const isReferenced = (id: string): boolean => rewriteSource(source, site, new Map([[id, '']])) !== source;
      for (const id of new Set(findLocationIds(source))) {
        if (!ids.has(id) && isReferenced(id)) ids.add(id);
      }
    });
  }
  return [...ids].sort((first, second) => getIdNumber(first) - getIdNumber(second));
}

export function mapLocationIds(template: Template, mapping: LocationMapping): Template {
  if (mapping.size === 0) return template;
  const mapVariable = (variable: TemplateVariable): TemplateVariable =>
    variable.type === 'location'
      ? { ...variable, value: mapping.get(String(variable.value).toLowerCase()) ?? variable.value }
      : variable;
  const result = mapFieldSources(template, (source, site) => rewriteSource(source, site, mapping));
  return { ...result, variables: result.variables.map(mapVariable) };
}

/**
 * Maps each id to its entry in `choices`, or else to the saved location of the same id, or else to the saved location
 * at the same index, or else to the first. Empty if no location is saved.
 */
export function suggestLocationMapping(
  ids: readonly string[],
  locations: readonly Location[],
  choices: Readonly<Record<string, string>>,
): LocationMapping {
  const findLocation = (id: string | undefined): Location | undefined => locations.find(location => location.id === id);
  return new Map(
    ids.flatMap((id, index) => {
      const location = findLocation(choices[id]) ?? findLocation(id) ?? locations[index] ?? locations[0];
      return location ? [[id, location.id] as const] : [];
    }),
  );
}
