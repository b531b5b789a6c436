import { findFunction } from '../functions/functionCatalog';
import { readRange } from '../references/sourceRanges';
import { scanField, type Token } from '../scanField';
import type { FieldType } from '../types';

export type HighlightKind =
  'text' | 'delimiter' | 'reference' | 'format' | 'function' | 'number' | 'string' | 'keyword' | 'operator';

export interface HighlightSpan {
  readonly kind: HighlightKind;
  readonly text: string;
}

function highlightReference(text: string, isOpen: boolean): HighlightSpan[] {
  const colonIndex = text.indexOf(':');
  if (colonIndex < 0) {
    return [{ kind: 'reference', text }];
  }
  const formatEndIndex = isOpen ? text.length : text.length - 1;
  return [
    { kind: 'reference', text: text.slice(0, colonIndex) },
    { kind: 'format', text: text.slice(colonIndex, formatEndIndex) },
    { kind: 'reference', text: text.slice(formatEndIndex) },
  ];
}

function classifyName(name: string): HighlightKind {
  if (/^(true|false)$/i.test(name)) {
    return 'keyword';
  }
  return findFunction(name) === undefined ? 'text' : 'function';
}

function highlightToken({ kind, isOpen }: Token, text: string): HighlightSpan[] {
  if (kind === 'reference') {
    return highlightReference(text, isOpen);
  }
  return [{ kind: kind === 'name' ? classifyName(text) : kind, text }];
}

/** Returns spans whose texts add up to `source`, which may be incomplete or invalid. */
export function highlightField(source: string, fieldType: FieldType): HighlightSpan[] {
  const spans: HighlightSpan[] = [];
  for (const span of scanField(source, fieldType).flatMap(token => highlightToken(token, readRange(source, token)))) {
    const previousSpan = spans[spans.length - 1];
    // Merging also rejoins a surrogate pair, which is scanned as two operators.
    if (previousSpan?.kind === span.kind) {
      spans[spans.length - 1] = { kind: span.kind, text: previousSpan.text + span.text };
    } else if (span.text !== '') {
      spans.push(span);
    }
  }
  return spans;
}
