import type { Action } from '../../types/action';
import type { PermissionId } from '../../types/permission';
import type { Template } from '../../types/template';
import { compileTemplate } from '../template/compileTemplate';
import { flattenLayers } from '../template/layerTree';

export interface TemplateRequirements {
  /** Without duplicates, and with those of hidden layers. */
  readonly actions: readonly Action[];
  readonly permissions: readonly PermissionId[];
}

/** What the user should know before accepting someone else's templates. */
export function listTemplateRequirements(templates: readonly Template[]): TemplateRequirements {
  const actions = templates.flatMap(({ layers }) => flattenLayers(layers)).flatMap(({ tapAction }) => tapAction ?? []);
  return {
    actions: [...new Map(actions.map(action => [`${action.type}:${action.target}`, action])).values()],
    permissions: [...new Set(templates.flatMap(template => [...compileTemplate(template).dependencies.permissions]))],
  };
}
