import type { TemplateVariable } from '../../types/templateVariable';
import { compileField, createConstantField } from './compileField';
import { getNextSlotIndex, TEMPLATE_VARIABLE_PREFIX, type Scope, type VariableScope } from './scope';

/**
 * Returns `scope` extended with `{var.NAME}`. Pass the result to `assignVariable` before evaluating fields that were
 * compiled in it. A literal value is compiled into those fields, so changing it needs a new scope.
 */
export function declareVariable(scope: Scope, variable: TemplateVariable): VariableScope {
  const path = TEMPLATE_VARIABLE_PREFIX + variable.name;
  return {
    kind: 'variable',
    parent: scope,
    path,
    key: path.toLowerCase(),
    slotIndex: getNextSlotIndex(scope),
    pathCompilers: new Map(),
    variable,
    field:
      variable.type === 'formula' ? compileField(variable.value, 'text', scope) : createConstantField(variable.value),
  };
}
