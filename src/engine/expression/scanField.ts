import type { SourceRange } from './expressionError';
import {
  findClosingBrace,
  findClosingQuote,
  findNameEnd,
  findNumberEnd,
  isFormulaField,
  isLetter,
  isQuote,
  isTextEscape,
  skipWhitespace,
} from './scanning';
import type { FieldType } from './types';

export type TokenKind = 'text' | 'delimiter' | 'reference' | 'name' | 'number' | 'string' | 'operator';

export interface Token extends SourceRange {
  readonly kind: TokenKind;
  /** True for a reference or a string that runs to the end of the source without being closed. */
  readonly isOpen: boolean;
  /** True if the source after this token continues a formula. */
  readonly isInFormula: boolean;
}

function findTextEnd(source: string, startIndex: number): number {
  let index = startIndex;
  while (index < source.length && source[index] !== '$' && source[index] !== '{') {
    index += source[index] === '\\' && isTextEscape(source[index + 1]) ? 2 : 1;
  }
  return index;
}

/** Returns the kind and the end of the token at `index`; the end is 0 if the token is never closed. */
function scanToken(source: string, index: number, isInFormula: boolean): [TokenKind, number] {
  const character = source[index] ?? '';
  if (character === '$') {
    return ['delimiter', index + 1];
  }
  if (character === '{') {
    return ['reference', findClosingBrace(source, index) + 1];
  }
  if (!isInFormula) {
    return ['text', findTextEnd(source, index)];
  }
  if (isQuote(character)) {
    return ['string', findClosingQuote(source, index) + 1];
  }
  if (isLetter(source.charCodeAt(index))) {
    return ['name', findNameEnd(source, index)];
  }
  if (findNumberEnd(source, index) > index) {
    return ['number', findNumberEnd(source, index)];
  }
  return skipWhitespace(source, index) > index ? ['text', skipWhitespace(source, index)] : ['operator', index + 1];
}

/** Splits any source, valid or not, into consecutive tokens. For tools; the parser reads the source directly. */
export function scanField(source: string, fieldType: FieldType): Token[] {
  const tokens: Token[] = [];
  let isInFormula = isFormulaField(fieldType);
  let startIndex = 0;
  while (startIndex < source.length) {
    const [kind, scannedEndIndex] = scanToken(source, startIndex, isInFormula);
    const isOpen = scannedEndIndex === 0;
    const endIndex = isOpen ? source.length : scannedEndIndex;
    if (kind === 'delimiter' && !isFormulaField(fieldType)) {
      isInFormula = !isInFormula;
    }
    tokens.push({ kind, startIndex, endIndex, isOpen, isInFormula });
    startIndex = endIndex;
  }
  return tokens;
}
