import type { Dependencies } from '../../types/dependencies';
import { createDependencies, mergeDependencyPair, NO_DEPENDENCIES } from '../variables/dependencies';
import { ExpressionError } from './expressionError';
import type { Node } from './nodes';
import type { Scope } from './scope';

/** The state of compiling one field. */
export interface Compilation {
  readonly source: string;
  readonly scope: Scope;
  /** Index of the next unread character. */
  index: number;
  /** In a formula, the code of the character at `index`, which is never whitespace; NaN at the end of the source. */
  code: number;
  depth: number;
  /** True between the `$` signs of a formula. */
  isDelimited: boolean;
  dependencies: Dependencies;
  /** The number of running clocks whose time of day is read. If it is not zero, the field has the minute trigger. */
  clockReadCount: number;
}

/** Compiles one reference to a path, and records its dependencies. The indices are those of the path in the source. */
export type PathCompiler = (compilation: Compilation, startIndex: number, endIndex: number) => Node;

export const MINUTE_DEPENDENCIES = createDependencies({ triggers: ['minute'] });
export const DAY_DEPENDENCIES = createDependencies({ triggers: ['day'] });

export function createCompilation(source: string, scope: Scope): Compilation {
  return {
    source,
    scope,
    index: 0,
    code: 0,
    depth: 0,
    isDelimited: false,
    dependencies: NO_DEPENDENCIES,
    clockReadCount: 0,
  };
}

/** Records that only the calendar date of `node` is read. */
export function ignoreTimeOfDay(compilation: Compilation, node: Node): void {
  if (node.isRunningClock) {
    compilation.clockReadCount -= 1;
  }
}

export function addDependencies(compilation: Compilation, dependencies: Dependencies): void {
  compilation.dependencies = mergeDependencyPair(compilation.dependencies, dependencies);
}

export function collectDependencies({ dependencies, clockReadCount }: Compilation): Dependencies {
  return clockReadCount > 0 ? mergeDependencyPair(dependencies, MINUTE_DEPENDENCIES) : dependencies;
}

/** Returns an error that marks the character at `index`, or the last character if `index` is past the end. */
export function createSyntaxError({ source }: Compilation, message: string, index: number): ExpressionError {
  const startIndex = Math.max(0, Math.min(index, source.length - 1));
  const isSurrogatePair = (source.codePointAt(startIndex) ?? 0) > 0xffff;
  return new ExpressionError(message, { startIndex, endIndex: startIndex + (isSurrogatePair ? 2 : 1) });
}
