import type { ContainerLayer } from '../../types/layer';
import type { TemplateVariable } from '../../types/templateVariable';
import { declareVariable } from '../expression/declareVariable';
import { declareIndex, type IndexScope, type Scope, type VariableScope } from '../expression/scope';

/** What a template or container declares for the layers inside it. */
export interface Declarations {
  /** Null unless the container is a series. */
  readonly indexScope: IndexScope | null;
  readonly variableScopes: readonly VariableScope[];
  /** The scope of the layers inside. */
  readonly scope: Scope;
}

// Equal declarations must give the identical scope, because a compiled layer is reused only within the same scope.
const variableScopes = new WeakMap<TemplateVariable, VariableScope>();
const indexScopes = new WeakMap<Scope, Map<string, IndexScope>>();

function getVariableScope(parent: Scope, variable: TemplateVariable): VariableScope {
  const cachedScope = variableScopes.get(variable);
  const scope = cachedScope?.parent === parent ? cachedScope : declareVariable(parent, variable);
  variableScopes.set(variable, scope);
  return scope;
}

function getIndexScope(parent: Scope, name: string): IndexScope {
  const scopesByName = indexScopes.get(parent) ?? new Map<string, IndexScope>();
  const scope = scopesByName.get(name) ?? declareIndex(parent, name);
  indexScopes.set(parent, scopesByName.set(name, scope));
  return scope;
}

export function declareVariables(parent: Scope, variables: readonly TemplateVariable[]): Declarations {
  const scopes: VariableScope[] = [];
  let scope = parent;
  for (const variable of variables) {
    scope = getVariableScope(scope, variable);
    scopes.push(scope);
  }
  return { indexScope: null, variableScopes: scopes, scope };
}

/** The container's own fields are compiled in `parent`: they read neither its index nor its variables. */
export function declareContainer(parent: Scope, layer: ContainerLayer): Declarations {
  const indexScope = layer.kind === 'series' ? getIndexScope(parent, layer.props.indexName) : null;
  return { ...declareVariables(indexScope ?? parent, layer.variables), indexScope };
}
