import type { SourceRange } from '../expressionError';
import { skipWhitespace } from '../scanning';

export function readRange(source: string, range: SourceRange): string {
  return source.slice(range.startIndex, range.endIndex);
}

/** Returns the range without the whitespace at either end. */
export function trimRange(source: string, startIndex: number, endIndex: number): SourceRange {
  const trimmedStartIndex = Math.min(skipWhitespace(source, startIndex), endIndex);
  const trimmedLength = source.slice(trimmedStartIndex, endIndex).trimEnd().length;
  return { startIndex: trimmedStartIndex, endIndex: trimmedStartIndex + trimmedLength };
}

/** Splits a trimmed range at its first colon into trimmed ranges. `tail` is null if there is no colon. */
export function splitAtColon(source: string, range: SourceRange): { head: SourceRange; tail: SourceRange | null } {
  const colonIndex = source.indexOf(':', range.startIndex);
  if (colonIndex < 0 || colonIndex >= range.endIndex) {
    return { head: range, tail: null };
  }
  return {
    head: trimRange(source, range.startIndex, colonIndex),
    tail: trimRange(source, colonIndex + 1, range.endIndex),
  };
}
