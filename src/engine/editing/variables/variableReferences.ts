import type { Template } from '../../../types/template';
import type { TemplateVariable } from '../../../types/templateVariable';
import { mapFieldSources, visitFieldSources, type FieldSite } from '../../template/fieldSources';
import {
  getSiteFieldType,
  hasComputedReference,
  hasReference,
  listEnclosingContainers,
  replaceReferences,
} from '../fields/fieldReferences';
import { convertToFixedValue, findLinkedName } from '../fields/fieldValues';
import { getLayerTitle } from '../layers/layerTitle';
import { getVariables, hasName, setVariables, updateVariable, type VariableOwnerId } from './variableLists';

/** Returns the owner of the innermost declaration of `name` that precedes `site`, or undefined if there is none. */
function findDeclaringOwnerId(template: Template, site: FieldSite, name: string): VariableOwnerId | undefined {
  const owners = [...listEnclosingContainers(template, site), { id: null, variables: template.variables }];
  return owners.find(({ variables }, depth) => {
    const visibleCount = depth === 0 && site.variable ? variables.indexOf(site.variable) : variables.length;
    return variables.slice(0, visibleCount).some(variable => hasName(variable, name));
  })?.id;
}

function isUsedAt(
  template: Template,
  ownerId: VariableOwnerId,
  name: string,
  source: string,
  site: FieldSite,
): boolean {
  return (
    hasReference(source, getSiteFieldType(site), `var.${name}`) &&
    findDeclaringOwnerId(template, site, name) === ownerId
  );
}

/** Whether the field is nothing but a reference to a literal, which can then replace it. */
function canInline(variable: TemplateVariable, source: string, site: FieldSite): boolean {
  return variable.type !== 'formula' && site.property !== null && findLinkedName(source) !== null;
}

export function doesVariableRead(reader: TemplateVariable, variable: TemplateVariable): boolean {
  if (reader.type !== 'formula') return false;
  const source = String(reader.value);
  return hasReference(source, 'text', `var.${variable.name}`) || hasComputedReference(source, 'text', variable.name);
}

export interface VariableUsage {
  /** In the user's words: `Time · Colour`. */
  readonly description: string;
  /** True if `deleteVariable` leaves the variable's value in the field. Otherwise the field becomes an error. */
  readonly keepsValue: boolean;
}

function describeSite({ layer, property, variable }: FieldSite): string {
  const fieldName = property?.label ?? `var.${variable?.name}`;
  return layer ? `${getLayerTitle(layer)} · ${fieldName}` : fieldName;
}

/** The fields that spell out the name of `variable`. */
export function listVariableUsages(
  template: Template,
  ownerId: VariableOwnerId,
  variable: TemplateVariable,
): VariableUsage[] {
  const usages: VariableUsage[] = [];
  visitFieldSources(template, (source, site) => {
    if (!isUsedAt(template, ownerId, variable.name, source, site)) return;
    usages.push({ description: describeSite(site), keepsValue: canInline(variable, source, site) });
  });
  return usages;
}

/** The fields that can select `variable` with a computed reference, which no rename can rewrite. */
export function listComputedUsages(
  template: Template,
  ownerId: VariableOwnerId,
  { name }: TemplateVariable,
): VariableUsage[] {
  const usages: VariableUsage[] = [];
  visitFieldSources(template, (source, site) => {
    if (!hasComputedReference(source, getSiteFieldType(site), name)) return;
    if (findDeclaringOwnerId(template, site, name) !== ownerId) return;
    usages.push({ description: describeSite(site), keepsValue: false });
  });
  return usages;
}

export function isVariableUsed(template: Template, ownerId: VariableOwnerId, variable: TemplateVariable): boolean {
  return (
    listVariableUsages(template, ownerId, variable).length > 0 ||
    listComputedUsages(template, ownerId, variable).length > 0
  );
}

/** Returns the reason, in the user's words, why `variable` must keep its name; null if it can take `newName`. */
export function getRenameError(
  template: Template,
  ownerId: VariableOwnerId,
  variable: TemplateVariable,
  newName: string,
): string | null {
  const [usage] = hasName(variable, newName) ? [] : listComputedUsages(template, ownerId, variable);
  return usage ? `${usage.description} builds the name ${variable.name} from parts. Change that formula first.` : null;
}

/** Renames `variable` and rewrites its references. Call it only if `getRenameError` returns null. */
export function renameVariable(
  template: Template,
  ownerId: VariableOwnerId,
  variable: TemplateVariable,
  newName: string,
): Template {
  const rewrittenTemplate = mapFieldSources(template, (source, site) =>
    isUsedAt(template, ownerId, variable.name, source, site)
      ? replaceReferences(source, getSiteFieldType(site), `var.${variable.name}`, `var.${newName}`)
      : source,
  );
  return updateVariable(rewrittenTemplate, ownerId, variable.name, { name: newName });
}

/** Removes `variable`. A property that was linked to it keeps its value. */
export function deleteVariable(template: Template, ownerId: VariableOwnerId, variable: TemplateVariable): Template {
  const inlinedTemplate = mapFieldSources(template, (source, site) =>
    site.property && isUsedAt(template, ownerId, variable.name, source, site) && canInline(variable, source, site)
      ? String(convertToFixedValue(site.property, variable.value))
      : source,
  );
  const variables = getVariables(inlinedTemplate, ownerId).filter(({ name }) => name !== variable.name);
  return setVariables(inlinedTemplate, ownerId, variables);
}
