import { createSyntaxError, type Compilation } from '../compilation';
import type { SourceRange } from '../expressionError';
import type { Node } from '../nodes';
import { findClosingBrace } from '../scanning';
import { compileCountdown } from './compileCountdown';
import { compileFormat } from './compileFormat';
import { compilePath, compilePlainPath } from './compilePath';
import { readRange, splitAtColon, trimRange } from './sourceRanges';

function compileContent(compilation: Compilation, range: SourceRange): Node {
  const { head, tail } = splitAtColon(compilation.source, range);
  const key = readRange(compilation.source, head).toLowerCase();
  if (key === 'until' || key === 'since') {
    return compileCountdown(compilation, key, tail ?? { startIndex: head.endIndex, endIndex: head.endIndex });
  }

  const node = compilePath(compilation, head);
  return tail === null ? node : compileFormat(compilation, node, tail);
}

function parseGeneralReference(compilation: Compilation): Node {
  const { source, index: openingIndex } = compilation;
  const closingIndex = findClosingBrace(source, openingIndex);
  if (closingIndex < 0) {
    throw createSyntaxError(compilation, 'This { is never closed. Add }, or write \\{ to show it', openingIndex);
  }
  compilation.index = closingIndex + 1;

  const range = trimRange(source, openingIndex + 1, closingIndex);
  if (range.startIndex === range.endIndex || source[range.startIndex] === ':') {
    throw createSyntaxError(compilation, 'Put the name of a value between { and }', openingIndex);
  }
  return compileContent(compilation, range);
}

/** Parses `{ ... }` at the current index. Most references are just a path, which is tried first. */
export function parseReference(compilation: Compilation): Node {
  const startIndex = compilation.index + 1;
  const endIndex = compilation.source.indexOf('}', startIndex);
  const content = endIndex < 0 ? '' : compilation.source.slice(startIndex, endIndex);
  const node = compilePlainPath(compilation, content.toLowerCase(), { startIndex, endIndex });
  if (node === null) {
    return parseGeneralReference(compilation);
  }
  compilation.index = endIndex + 1;
  return node;
}
