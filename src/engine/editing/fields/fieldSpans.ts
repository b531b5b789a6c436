import { highlightField } from '../../expression/editor/highlightField';
import type { SourceRange } from '../../expression/expressionError';
import type { FieldType } from '../../expression/types';

export type SourceSpan = ReturnType<typeof highlightField>[number] & { readonly isError: boolean };

/** An error at a position, such as a missing operand at the end, marks the nearest character. */
function widenRange({ startIndex, endIndex }: SourceRange, sourceLength: number): SourceRange {
  const firstIndex = Math.min(startIndex, sourceLength - 1);
  return { startIndex: firstIndex, endIndex: Math.max(endIndex, firstIndex + 1) };
}

/** Returns the syntax spans of `source`, split at the ends of `errorRange`. They concatenate to `source`. */
export function listSourceSpans(source: string, fieldType: FieldType, errorRange: SourceRange | null): SourceSpan[] {
  const { startIndex, endIndex } = errorRange ? widenRange(errorRange, source.length) : { startIndex: 0, endIndex: 0 };
  const spans: SourceSpan[] = [];
  let offset = 0;
  for (const { kind, text } of highlightField(source, fieldType)) {
    const errorStart = Math.max(0, startIndex - offset);
    const errorEnd = Math.max(0, endIndex - offset);
    spans.push(
      { kind, text: text.slice(0, errorStart), isError: false },
      { kind, text: text.slice(errorStart, errorEnd), isError: true },
      { kind, text: text.slice(errorEnd), isError: false },
    );
    offset += text.length;
  }
  return spans.filter(span => span.text !== '');
}
