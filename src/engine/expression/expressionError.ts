/** A range of UTF-16 indices in a field's source; `endIndex` is exclusive. */
export interface SourceRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

/**
 * The cause of an `ERR`. It is thrown inside the compiler and the evaluator, and returned as a value at their
 * boundary. It does not extend `Error`, because a stack trace is of no use and costs time on every refresh.
 */
export class ExpressionError implements SourceRange {
  /** In the user's words. It does not repeat the suggestion. */
  readonly message: string;
  readonly startIndex: number;
  readonly endIndex: number;
  /** The nearest known name. Replacing the source range with it applies the fix. */
  readonly suggestion: string | null;

  constructor(message: string, range: SourceRange, suggestion: string | null = null) {
    this.message = message;
    this.startIndex = range.startIndex;
    this.endIndex = range.endIndex;
    this.suggestion = suggestion;
  }
}

export function isExpressionError(result: unknown): result is ExpressionError {
  return result instanceof ExpressionError;
}

/** Returns a caught `ExpressionError`, and rethrows anything else. */
export function requireExpressionError(thrown: unknown): ExpressionError {
  if (thrown instanceof ExpressionError) {
    return thrown;
  }
  throw thrown;
}
