import { createSyntaxError, type Compilation, type PathCompiler } from '../compilation';
import type { SourceRange } from '../expressionError';
import type { Node } from '../nodes';
import { findClosingBrace } from '../scanning';
import type { Scope } from '../scope';
import { compileCountdown } from './compileCountdown';
import { compileFormat } from './compileFormat';
import { compilePath, findPathCompiler } from './compilePath';
import { readRange, splitAtColon, trimRange } from './sourceRanges';

const MAX_PATH_COUNT_PER_SCOPE = 128;

function addPathCompiler(scope: Scope, path: string): PathCompiler | null {
  const compile = findPathCompiler(scope, path);
  if (compile !== null && scope.pathCompilers.size < MAX_PATH_COUNT_PER_SCOPE) {
    scope.pathCompilers.set(path, compile);
  }
  return compile;
}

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
  const { source, scope } = compilation;
  const startIndex = compilation.index + 1;
  const endIndex = source.indexOf('}', startIndex);
  const path = endIndex < 0 ? '' : source.slice(startIndex, endIndex);
  const compile = scope.pathCompilers.get(path) ?? addPathCompiler(scope, path);
  if (compile === null) {
    return parseGeneralReference(compilation);
  }
  compilation.index = endIndex + 1;
  return compile(compilation, startIndex, endIndex);
}
