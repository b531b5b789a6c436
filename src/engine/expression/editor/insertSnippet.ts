import type { SourceRange } from '../expressionError';
import { scanField, type Token } from '../scanField';
import { isFormulaField } from '../scanning';
import type { FieldType } from '../types';

/** A `function` snippet is a call without `$` signs. */
export type SnippetKind = 'reference' | 'function';

export interface EditedSource {
  readonly source: string;
  readonly cursorIndex: number;
}

function findIndivisibleToken(tokens: readonly Token[], index: number): Token | undefined {
  return tokens.find(token => token.kind !== 'text' && token.startIndex < index && index < token.endIndex);
}

/**
 * Replaces `selection` with a snippet. A cursor inside a reference, string, name or number moves past it first, and a
 * function gets `$` signs unless it lands in a formula.
 */
export function insertSnippet(
  source: string,
  selection: SourceRange,
  fieldType: FieldType,
  text: string,
  kind: SnippetKind,
): EditedSource {
  const tokens = scanField(source, fieldType);
  const startIndex = findIndivisibleToken(tokens, selection.startIndex)?.endIndex ?? selection.startIndex;
  const endIndex = findIndivisibleToken(tokens, selection.endIndex)?.endIndex ?? selection.endIndex;
  const isInFormula =
    tokens.filter(token => token.startIndex < startIndex).pop()?.isInFormula ?? isFormulaField(fieldType);
  const head = source.slice(0, startIndex) + (kind === 'function' && !isInFormula ? `$${text}$` : text);
  return { source: head + source.slice(endIndex), cursorIndex: head.length };
}
