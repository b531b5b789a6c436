import { MAX_EXPRESSION_DEPTH } from '../../constants/limits';
import {
  compileConditional,
  compileElseChain,
  compileOperatorChain,
  type ChainLink,
  type ConditionalBranch,
} from './chains';
import { createSyntaxError, type Compilation } from './compilation';
import { toFiniteOrNull } from './conversions';
import { ExpressionError } from './expressionError';
import { compileCall, requireFunction } from './functions/compileCall';
import { createConstantNode, type Node } from './nodes';
import { BINARY_OPERATORS, compileNegation, compileNot, POWER } from './operators';
import { parseReference } from './references/parseReference';
import { findClosingQuote, findNameEnd, findNumberEnd, isLetter, isQuote, skipWhitespace } from './scanning';
import { createBareNameError, createMissingValueError, createUnexpectedTokenError } from './syntaxErrors';

/** The first links of a chain become nested closures, which are faster than a loop. Later links use the loop. */
const MAX_NESTED_LINK_COUNT = 4;

const STRING_ESCAPE_PATTERN = /\\(["“”„\\])/g;

/** Moves to the next token and returns its first character, or empty text at the end of the source. */
function peekCharacter(compilation: Compilation): string {
  compilation.index = skipWhitespace(compilation.source, compilation.index);
  return compilation.source[compilation.index] ?? '';
}

function consumeCharacter(compilation: Compilation, character: string): boolean {
  const isMatch = peekCharacter(compilation) === character;
  if (isMatch) {
    compilation.index += 1;
  }
  return isMatch;
}

function parseNested(compilation: Compilation, parse: (compilation: Compilation) => Node): Node {
  if (compilation.depth === MAX_EXPRESSION_DEPTH) {
    const message = `This formula is nested deeper than the limit of ${MAX_EXPRESSION_DEPTH} levels`;
    throw createSyntaxError(compilation, message, compilation.index - 1);
  }
  compilation.depth += 1;
  const node = parse(compilation);
  compilation.depth -= 1;
  return node;
}

function consumeClosingParenthesis(compilation: Compilation, openingIndex: number): void {
  if (!consumeCharacter(compilation, ')')) {
    throw createUnexpectedTokenError(compilation, 'This bracket is never closed. Add )', openingIndex);
  }
}

function parseString(compilation: Compilation): Node {
  const { source, index: startIndex } = compilation;
  const closingIndex = findClosingQuote(source, startIndex);
  if (closingIndex < 0) {
    throw createSyntaxError(compilation, 'This text is never closed. Add "', startIndex);
  }
  compilation.index = closingIndex + 1;
  const text = source.slice(startIndex + 1, closingIndex);
  const value = text.includes('\\') ? text.replace(STRING_ESCAPE_PATTERN, '$1') : text;
  return createConstantNode(value, startIndex, compilation.index);
}

function parseName(compilation: Compilation): Node {
  const startIndex = compilation.index;
  const endIndex = findNameEnd(compilation.source, startIndex);
  const name = compilation.source.slice(startIndex, endIndex);
  compilation.index = endIndex;

  if (!consumeCharacter(compilation, '(')) {
    const key = name.toLowerCase();
    if (key !== 'true' && key !== 'false') {
      throw createBareNameError(compilation, name, { startIndex, endIndex });
    }
    return createConstantNode(key === 'true', startIndex, endIndex);
  }

  const openingIndex = compilation.index - 1;
  const declaration = requireFunction(name, startIndex);
  const argumentNodes: Node[] = [];
  if (peekCharacter(compilation) !== ')') {
    do {
      argumentNodes.push(parseNested(compilation, parseConditional));
    } while (consumeCharacter(compilation, ','));
  }
  consumeClosingParenthesis(compilation, openingIndex);
  return compileCall(compilation, declaration, argumentNodes, { startIndex, endIndex: compilation.index });
}

function parsePrimary(compilation: Compilation, character: string): Node {
  const { source, index: startIndex } = compilation;
  if (character === '{') {
    return parseReference(compilation);
  }
  if (character === '(') {
    compilation.index += 1;
    const node = parseNested(compilation, parseConditional);
    consumeClosingParenthesis(compilation, startIndex);
    return node;
  }

  const numberEndIndex = findNumberEnd(source, startIndex);
  if (numberEndIndex > startIndex) {
    compilation.index = numberEndIndex;
    return createConstantNode(
      toFiniteOrNull(Number(source.slice(startIndex, numberEndIndex))),
      startIndex,
      numberEndIndex,
    );
  }
  if (isLetter(character)) {
    return parseName(compilation);
  }
  if (isQuote(character)) {
    return parseString(compilation);
  }
  if (character === '$' && !compilation.isDelimited) {
    return parseDelimitedFormula(compilation);
  }
  throw createMissingValueError(compilation);
}

/** Leaves `compilation.index` at the start of the next token. */
function parseUnary(compilation: Compilation): Node {
  const character = peekCharacter(compilation);
  if (character === '-' || character === '−' || character === '!') {
    const startIndex = compilation.index;
    compilation.index += 1;
    const operand = parseNested(compilation, parseUnary);
    return character === '!' ? compileNot(operand, startIndex) : compileNegation(operand, startIndex);
  }

  const base = parsePrimary(compilation, character);
  return consumeCharacter(compilation, '^') ? POWER.compile(base, parseNested(compilation, parseUnary)) : base;
}

/** Returns the two-character operator at `index`, or else the single character there. */
function readSymbol(source: string, index: number): string {
  const first = source[index] ?? '';
  const second = source[index + 1];
  const mayBePair = second === '=' || second === first;
  return mayBePair && BINARY_OPERATORS[first + second] !== undefined ? first + second : first;
}

/** Precedence climbing. Leaves `compilation.index` at the start of the next token. */
function parseBinary(compilation: Compilation, minPrecedence: number): Node {
  let left = parseUnary(compilation);
  let laterLinks: ChainLink[] | null = null;
  for (let linkCount = 0; ; linkCount += 1) {
    const symbol = readSymbol(compilation.source, compilation.index);
    const operator = BINARY_OPERATORS[symbol];
    if (operator === undefined || operator.precedence < minPrecedence) {
      return laterLinks === null ? left : compileOperatorChain(left, laterLinks, compilation.index);
    }

    compilation.index += symbol.length;
    const operand = parseBinary(compilation, operator.precedence + 1);
    if (linkCount < MAX_NESTED_LINK_COUNT) {
      left = operator.compile(left, operand);
    } else {
      laterLinks ??= [];
      laterLinks.push({ operator, operand });
    }
  }
}

/** Parses `? result :` at the current index. */
function parseBranch(compilation: Compilation, condition: Node): ConditionalBranch {
  const questionMarkIndex = compilation.index;
  compilation.index += 1;
  const result = parseNested(compilation, parseConditional);
  if (!consumeCharacter(compilation, ':')) {
    throw createUnexpectedTokenError(compilation, 'After ? add : and the value to use otherwise', questionMarkIndex);
  }
  return { condition, result };
}

function parseConditional(compilation: Compilation): Node {
  const first = parseBinary(compilation, 0);
  if (compilation.source[compilation.index] !== '?') {
    return first;
  }

  const firstBranch = parseBranch(compilation, first);
  const laterBranches: ConditionalBranch[] = [];
  let otherwise = parseBinary(compilation, 0);
  const elseStartIndex = otherwise.startIndex;
  while (compilation.source[compilation.index] === '?') {
    laterBranches.push(parseBranch(compilation, otherwise));
    otherwise = parseBinary(compilation, 0);
  }
  return compileConditional(
    firstBranch,
    laterBranches.length === 0 ? otherwise : compileElseChain(laterBranches, otherwise, elseStartIndex),
  );
}

/** Parses `$ ... $` at the current index. */
export function parseDelimitedFormula(compilation: Compilation): Node {
  const openingIndex = compilation.index;
  compilation.index += 1;
  compilation.isDelimited = true;
  try {
    const node = parseConditional(compilation);
    if (!consumeCharacter(compilation, '$')) {
      throw createUnexpectedTokenError(compilation, 'This formula is never closed. Add $', openingIndex);
    }
    compilation.isDelimited = false;
    return node;
  } catch (thrown) {
    // With no second `$`, the likely cause is a price or the like, whatever the parser stopped at.
    if (thrown instanceof ExpressionError && !compilation.source.includes('$', openingIndex + 1)) {
      const message = 'A formula ends with a second $. For a dollar sign, write \\$';
      throw createSyntaxError(compilation, message, openingIndex);
    }
    throw thrown;
  }
}

/** Parses the whole source as one formula, in which `$ ... $` groups like parentheses. */
export function parseBareFormula(compilation: Compilation): Node {
  const node = parseConditional(compilation);
  if (compilation.index < compilation.source.length) {
    throw createUnexpectedTokenError(compilation, 'This $ has no partner', compilation.index);
  }
  return node;
}
