import type { Compilation } from './compilation';
import { checkResultLength, formatValue } from './displayText';
import { createConstantNode, createValueNode, toValueEvaluator, type Node } from './nodes';
import { parseDelimitedFormula } from './parseFormula';
import { parseReference } from './references/parseReference';
import { isTextEscape } from './scanning';

function parseLiteralText(compilation: Compilation): Node {
  const { source, index: startIndex } = compilation;
  let text = '';
  let index = startIndex;
  for (; index < source.length && source[index] !== '$' && source[index] !== '{'; index += 1) {
    if (source[index] === '\\' && isTextEscape(source[index + 1])) {
      index += 1;
    }
    text += source[index];
  }
  compilation.index = index;
  return createConstantNode(text, startIndex, index);
}

function parsePart(compilation: Compilation): Node {
  switch (compilation.source[compilation.index]) {
    case '$':
      return parseDelimitedFormula(compilation);
    case '{':
      return parseReference(compilation);
    default:
      return parseLiteralText(compilation);
  }
}

/** Parses the whole source as text with references and formulas. A source of one part keeps that part's type. */
export function parseText(compilation: Compilation): Node {
  const firstPart = parsePart(compilation);
  if (compilation.index === compilation.source.length) {
    return firstPart;
  }

  const range = { startIndex: 0, endIndex: compilation.source.length };
  const evaluators = [toValueEvaluator(firstPart)];
  while (compilation.index < range.endIndex) {
    evaluators.push(toValueEvaluator(parsePart(compilation)));
  }
  return createValueNode(
    context => {
      let text = '';
      for (const evaluate of evaluators) {
        text = checkResultLength(text + formatValue(evaluate(context), context.snapshot), range);
      }
      return text;
    },
    range.startIndex,
    range.endIndex,
  );
}
