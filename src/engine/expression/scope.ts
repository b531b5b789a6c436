import type { TemplateVariable } from '../../types/templateVariable';
import type { CompiledField } from './types';

interface Declaration {
  /** The enclosing scope. */
  readonly parent: Scope;
  /** Lower-case name. */
  readonly key: string;
  /** Index into `EvaluationContext.slots`. Sibling scopes reuse slots, so evaluate a layer tree depth first. */
  readonly slotIndex: number;
}

export interface VariableScope extends Declaration {
  readonly kind: 'variable';
  readonly variable: TemplateVariable;
  /** The variable's value, compiled in `parent`. */
  readonly field: CompiledField;
}

export interface IndexScope extends Declaration {
  readonly kind: 'index';
  readonly name: string;
}

/** The names that a field can read: an immutable linked list of declarations, innermost first. */
export type Scope = VariableScope | IndexScope | { readonly kind: 'root' };

export const DEFAULT_INDEX_NAME = 'i';

const ROOT_SCOPE: Scope = { kind: 'root' };

export function createRootScope(): Scope {
  return ROOT_SCOPE;
}

export function getNextSlotIndex(scope: Scope): number {
  return scope.kind === 'root' ? 0 : scope.slotIndex + 1;
}

/** Returns `scope` extended with a series index. Pass the result to `assignIndex` for each repetition. */
export function declareIndex(scope: Scope, name: string): IndexScope {
  return { kind: 'index', parent: scope, key: name.toLowerCase(), slotIndex: getNextSlotIndex(scope), name };
}

export function findVariable(scope: Scope, key: string): VariableScope | null {
  for (let current = scope; current.kind !== 'root'; current = current.parent) {
    if (current.kind === 'variable' && current.key === key) {
      return current;
    }
  }
  return null;
}

/** `i` names the innermost index, unless an enclosing series has that name and the inner ones have others. */
export function findIndex(scope: Scope, key: string): IndexScope | null {
  let innermostIndex: IndexScope | null = null;
  for (let current = scope; current.kind !== 'root'; current = current.parent) {
    if (current.kind === 'index') {
      if (current.key === key) {
        return current;
      }
      innermostIndex ??= current;
    }
  }
  return key === DEFAULT_INDEX_NAME ? innermostIndex : null;
}

/** Returns the declarations that are not shadowed, outermost first. */
export function listDeclarations(scope: Scope): (VariableScope | IndexScope)[] {
  const declarations = new Map<string, VariableScope | IndexScope>();
  for (let current = scope; current.kind !== 'root'; current = current.parent) {
    const id = `${current.kind}:${current.key}`;
    if (!declarations.has(id)) {
      declarations.set(id, current);
    }
  }
  return [...declarations.values()].reverse();
}
