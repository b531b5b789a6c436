import type { TemplateVariable } from '../../types/templateVariable';
import type { PathCompiler } from './compilation';
import type { CompiledField } from './types';

interface ScopeBase {
  /** The symbol table: a cache of the paths that fields in this scope have read, as they were typed. */
  readonly pathCompilers: Map<string, PathCompiler>;
}

interface RootScope extends ScopeBase {
  readonly kind: 'root';
}

interface Declaration extends ScopeBase {
  /** The enclosing scope. */
  readonly parent: Scope;
  /** `var.NAME`, or the name of an index. */
  readonly path: string;
  /** `path` in lower case. */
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
}

/** The names that a field can read: an immutable linked list of declarations, innermost first. */
export type Scope = VariableScope | IndexScope | RootScope;

export const DEFAULT_INDEX_NAME = 'i';
export const TEMPLATE_VARIABLE_PREFIX = 'var.';

const ROOT_SCOPE: Scope = { kind: 'root', pathCompilers: new Map() };

export function createRootScope(): Scope {
  return ROOT_SCOPE;
}

export function getNextSlotIndex(scope: Scope): number {
  return scope.kind === 'root' ? 0 : scope.slotIndex + 1;
}

/** Returns `scope` extended with a series index. Pass the result to `assignIndex` for each repetition. */
export function declareIndex(scope: Scope, name: string): IndexScope {
  return {
    kind: 'index',
    parent: scope,
    path: name,
    key: name.toLowerCase(),
    slotIndex: getNextSlotIndex(scope),
    pathCompilers: new Map(),
  };
}

/** `key` is in lower case. If no series is named `i`, that name stands for the innermost index. */
export function findDeclaration(scope: Scope, key: string): VariableScope | IndexScope | null {
  let innermostIndex: IndexScope | null = null;
  for (let current = scope; current.kind !== 'root'; current = current.parent) {
    if (current.key === key) {
      return current;
    }
    if (current.kind === 'index') {
      innermostIndex ??= current;
    }
  }
  return key === DEFAULT_INDEX_NAME ? innermostIndex : null;
}

/** `name` has no `var.` prefix, and is in any letter case. */
export function findVariable(scope: Scope, name: string): VariableScope | null {
  const declaration = findDeclaration(scope, TEMPLATE_VARIABLE_PREFIX + name.toLowerCase());
  return declaration?.kind === 'variable' ? declaration : null;
}

/** Returns the declarations that are not shadowed, outermost first. */
export function listDeclarations(scope: Scope): (VariableScope | IndexScope)[] {
  const declarations = new Map<string, VariableScope | IndexScope>();
  for (let current = scope; current.kind !== 'root'; current = current.parent) {
    if (!declarations.has(current.key)) {
      declarations.set(current.key, current);
    }
  }
  return [...declarations.values()].reverse();
}
