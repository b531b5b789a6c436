import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { IndexScope, Scope, VariableScope } from './scope';
import type { EvaluationContext } from './types';

export function createEvaluationContext(snapshot: Snapshot, widgetSize: WidgetSize): EvaluationContext {
  return { snapshot, widgetSize, slots: [] };
}

/** Evaluates the variable that `scope` declares and stores the result. Assign variables in declaration order. */
export function assignVariable(context: EvaluationContext, scope: VariableScope): void {
  context.slots[scope.slotIndex] = scope.field.evaluate(context);
}

/** Stores the series index that `scope` declares. `index` starts at 1. */
export function assignIndex(context: EvaluationContext, scope: IndexScope, index: number): void {
  context.slots[scope.slotIndex] = index;
}

/** Returns a context in which every declaration of `scope` is assigned, as in the first repetition of each series. */
export function createPreviewContext(snapshot: Snapshot, widgetSize: WidgetSize, scope: Scope): EvaluationContext {
  const declarations: (VariableScope | IndexScope)[] = [];
  for (let current = scope; current.kind !== 'root'; current = current.parent) {
    declarations.push(current);
  }

  const context = createEvaluationContext(snapshot, widgetSize);
  for (const declaration of declarations.reverse()) {
    if (declaration.kind === 'variable') {
      assignVariable(context, declaration);
    } else {
      assignIndex(context, declaration, 1);
    }
  }
  return context;
}
