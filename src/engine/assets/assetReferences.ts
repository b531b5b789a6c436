import type { Template } from '../../types/template';
import type { TemplateVariable } from '../../types/templateVariable';
import { mapFieldSources } from '../template/fieldSources';
import { flattenLayers, isContainerLayer } from '../template/layerTree';

export const ASSET_TYPES = ['font', 'bitmap', 'iconSet'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

/** A run of the characters that a font id, icon set id or bitmap file name can hold. */
const NAME_PATTERN = /[^\s"'$(){}[\]?:,;=<>!&|+*/\\]+/g;
/** Captures a variable's name, or the fixed start of a computed name with the brace that ends it. */
const VARIABLE_REFERENCE_PATTERN = /\bvar\.(\w*\{?)/gi;

type SourceTransform = (source: string) => string;

export function splitIntoNames(text: string): string[] {
  return text.match(NAME_PATTERN) ?? [];
}

function listReferencedVariableNames(source: string): string[] {
  return [...source.matchAll(VARIABLE_REFERENCE_PATTERN)].map(([, name = '']) => name.toLowerCase());
}

function canNameVariable(referencedName: string, variable: TemplateVariable): boolean {
  const name = variable.name.toLowerCase();
  return referencedName.endsWith('{') ? name.startsWith(referencedName.slice(0, -1)) : name === referencedName;
}

/** Returns the variables that `sources` read, directly or through other variables, and those of type `type`. */
function collectVariables(template: Template, type: AssetType, sources: readonly string[]): Set<TemplateVariable> {
  const containers = flattenLayers(template.layers).filter(isContainerLayer);
  const variables = [...template.variables, ...containers.flatMap(container => container.variables)];
  const result = new Set(variables.filter(variable => variable.type === type));
  // A Set's iterator also visits the names that are added during the loop.
  const names = new Set(sources.flatMap(listReferencedVariableNames));
  for (const name of names) {
    for (const variable of variables.filter(candidate => canNameVariable(name, candidate))) {
      result.add(variable);
      listReferencedVariableNames(String(variable.value)).forEach(referencedName => names.add(referencedName));
    }
  }
  return result;
}

/** Transforms each field that selects an asset of `type`, and the value of each variable that such a field reads. */
function mapAssetSources(template: Template, type: AssetType, transformSource: SourceTransform): Template {
  const sources: string[] = [];
  const withFields = mapFieldSources(template, (source, { property }) => {
    if (property?.type !== 'text' || property.picker !== type) return source;
    sources.push(source);
    return transformSource(source);
  });

  const readVariables = collectVariables(template, type, sources);
  if (readVariables.size === 0) return withFields;
  const withFormulas = mapFieldSources(withFields, (source, { variable }) =>
    variable && readVariables.has(variable) ? transformSource(source) : source,
  );
  const variables = withFormulas.variables.map(variable =>
    readVariables.has(variable) && variable.type !== 'formula' && typeof variable.value === 'string'
      ? { ...variable, value: transformSource(variable.value) }
      : variable,
  );
  return { ...withFormulas, variables };
}

/**
 * Returns a superset of the ids or file names that the template's fields of `type` spell out, in any branch of a
 * formula and in any variable that they read. A name that a formula assembles from parts is not found.
 */
export function collectAssetNames(template: Template, type: AssetType): Set<string> {
  const names = new Set<string>();
  mapAssetSources(template, type, source => {
    [source, ...splitIntoNames(source)].forEach(name => names.add(name));
    return source;
  });
  return names;
}

/** Replaces ids or file names wherever `collectAssetNames` finds them. */
export function replaceAssetNames(
  template: Template,
  type: AssetType,
  newNamesByOldName: ReadonlyMap<string, string>,
): Template {
  if (newNamesByOldName.size === 0) return template;
  return mapAssetSources(
    template,
    type,
    source =>
      newNamesByOldName.get(source) ?? source.replace(NAME_PATTERN, name => newNamesByOldName.get(name) ?? name),
  );
}
