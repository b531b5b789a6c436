import type { Snapshot } from '../../../types/snapshot';
import type { Value } from '../values';
import type { ParameterType } from './parameters';

export type FunctionGroup = 'Maths' | 'Text' | 'Format' | 'Date' | 'Colour';

interface FunctionDescription {
  readonly name: string;
  readonly group: FunctionGroup;
  /** A name that ends in `?` is optional; one that ends in `...` repeats. */
  readonly parameterNames: readonly string[];
  /** In the user's words. */
  readonly description: string;
  /** A valid call, without `$` signs. */
  readonly example: string;
}

/** Takes finite numbers. A non-finite result is null. */
export interface MathFunction extends FunctionDescription {
  readonly kind: 'math';
  readonly compute: (...numbers: number[]) => number;
}

/** How a call uses the time of day of its date arguments. */
export type TimeOfDayUse = 'read' | 'ignored' | 'passedOn';

interface TypedSignature<Arguments extends readonly unknown[]> {
  /** A function with a repeating parameter has no other parameter. */
  readonly parameterTypes: { readonly [Index in keyof Arguments]: ParameterType<Arguments[Index]> };
  /** Called only if no argument is null. */
  readonly compute: (args: Arguments, snapshot: Snapshot) => Value;
  /** Receives the last argument if that is a constant. Otherwise, and by default, the time of day is read. */
  readonly getTimeOfDayUse?: (lastArgument: Value) => TimeOfDayUse;
}

export interface TypedFunction extends FunctionDescription, TypedSignature<readonly unknown[]> {
  readonly kind: 'typed';
  readonly parameterTypes: readonly [ParameterType<unknown>, ...ParameterType<unknown>[]];
}

export type FunctionDeclaration = MathFunction | TypedFunction;

/** Checks `compute` against `parameterTypes`, then erases the argument types so that all functions fit one list. */
export function defineFunction<Arguments extends readonly unknown[]>(
  declaration: FunctionDescription & TypedSignature<Arguments>,
): TypedFunction {
  return { kind: 'typed', ...declaration } as unknown as TypedFunction;
}

export function formatSignature({ name, parameterNames }: FunctionDeclaration): string {
  return `${name}(${parameterNames.join(', ')})`;
}
