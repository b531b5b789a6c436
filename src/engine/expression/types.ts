import type { Dependencies } from '../../types/dependencies';
import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { ExpressionError } from './expressionError';
import type { Value } from './values';

/** `$` signs are optional in `number` and `condition` fields. */
export type FieldType = 'text' | 'number' | 'color' | 'condition';

export type FieldResult = Value | ExpressionError;

export interface EvaluationContext {
  readonly snapshot: Snapshot;
  readonly widgetSize: WidgetSize;
  /** Values of the template variables and series indices in scope; see `assignVariable` and `assignIndex`. */
  readonly slots: FieldResult[];
}

/** Throws `ExpressionError`. */
export type Evaluator = (context: EvaluationContext) => Value;

export interface CompiledField {
  /** The compile-time error, which `evaluate` also returns. */
  readonly error: ExpressionError | null;
  /** Includes the dependencies of the template variables that the field reads. */
  readonly dependencies: Dependencies;
  /** If the result is a running clock, the dependencies of its calendar date alone; otherwise null. */
  readonly dateDependencies: Dependencies | null;
  /** True if `evaluate` ignores its context. The display text of a constant number still depends on the locale. */
  readonly isConstant: boolean;
  /** The value of a constant field that has no error. */
  readonly constantValue?: Value;
  /** Never throws. An empty source gives empty text in a text field, true in a condition, and otherwise null. */
  readonly evaluate: (context: EvaluationContext) => FieldResult;
}
