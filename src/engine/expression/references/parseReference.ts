import { createSyntaxError, type Compilation } from '../compilation';
import type { SourceRange } from '../expressionError';
import type { Node } from '../nodes';
import { findClosingBrace } from '../scanning';
import { compileCountdown } from './compileCountdown';
import { compileFormat } from './compileFormat';
import { compilePath } from './compilePath';
import { splitAtColon, trimRange } from './sourceRanges';

function compileContent(compilation: Compilation, range: SourceRange): Node {
  const { head, tail } = splitAtColon(compilation.source, range);
  const path = compilation.source.slice(head.startIndex, head.endIndex);
  const key = path.toLowerCase();
  if (key === 'until' || key === 'since') {
    return compileCountdown(compilation, key, tail ?? { startIndex: head.endIndex, endIndex: head.endIndex });
  }

  const node = compilePath(compilation, key, head);
  return tail === null ? node : compileFormat(compilation, node, tail);
}

/** Parses `{ ... }` at the current index. */
export function parseReference(compilation: Compilation): Node {
  const { source, index: openingIndex } = compilation;
  const closingIndex = findClosingBrace(source, openingIndex);
  if (closingIndex < 0) {
    throw createSyntaxError(compilation, 'This { is never closed. Add }, or write \\{ to show it', openingIndex);
  }
  compilation.index = closingIndex + 1;

  const range = trimRange(source, openingIndex + 1, closingIndex);
  if (range.startIndex === range.endIndex) {
    throw createSyntaxError(compilation, 'Put the name of a value between { and }', openingIndex);
  }
  return compileContent(compilation, range);
}
