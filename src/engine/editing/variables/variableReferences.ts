import type { Template } from '../../../types/template';
import type { TemplateVariable } from '../../../types/templateVariable';
import { mapFieldSources, visitFieldSources, type FieldSite } from '../../template/fieldSources';
import { getSiteFieldType, hasReference, listEnclosingContainers, replaceReferences } from '../fields/fieldReferences';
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
  return reader.type === 'formula' && hasReference(String(reader.value), 'text', `var.${variable.name}`);
}

export interface VariableUsage {
  /** In the user's words: `Time · Colour`. */
  readonly description: string;
  /** True if `deleteVariable` leaves the variable's value in the field. Otherwise the field becomes an error. */
  readonly keepsValue: boolean;
}

export function listVariableUsages(
  template: Template,
  ownerId: VariableOwnerId,
  variable: TemplateVariable,
): VariableUsage[] {
  const usages: VariableUsage[] = [];
  visitFieldSources(template, (source, site) => {
    if (!isUsedAt(template, ownerId, variable.name, source, site)) return;
    const fieldName = site.property?.label ?? `var.${site.variable?.name}`;
    const description = site.layer ? `${getLayerTitle(site.layer)} · ${fieldName}` : fieldName;
    usages.push({ description, keepsValue: canInline(variable, source, site) });
  });
  return usages;
}

/** Renames `variable` and rewrites every reference to it. */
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
