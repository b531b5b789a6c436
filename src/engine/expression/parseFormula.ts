import { MAX_EXPRESSION_DEPTH } from '../../constants/limits';
import {
  compileConditional,
  compileOperatorChain,
  MAX_NESTED_LINK_COUNT,
  type ChainLink,
  type ConditionalBranch,
} from './chains';
import { createSyntaxError, type Compilation } from './compilation';
import { toFiniteOrNull } from './conversions';
import { compileCall, requireFunction } from './functions/compileCall';
import { createConstantNode, type Node } from './nodes';
import { BINARY_OPERATORS, compileNegation, compileNot, POWER } from './operators';
import { parseReference } from './references/parseReference';
import { findClosingQuote, findNameEnd, findNumberEnd, isLetter, isQuote, skipWhitespace } from './scanning';
import { createBareNameError, createMissingValueError, createUnexpectedTokenError } from './syntaxErrors';

const STRING_ESCAPE_PATTERN = /\\(["“”„\\])/g;

/** Moves to the first token at or after `index`. */
function moveTo(compilation: Compilation, index: number): void {
  compilation.index = skipWhitespace(compilation.source, index);
  compilation.character = compilation.source[compilation.index] ?? '';
}

/** Moves past the one-character token that opens a nesting level, and parses what follows it. */
function parseNested(compilation: Compilation, parse: (compilation: Compilation) => Node): Node {
  if (compilation.depth === MAX_EXPRESSION_DEPTH) {
    const message = `This formula is nested deeper than the limit of ${MAX_EXPRESSION_DEPTH} levels`;
    throw createSyntaxError(compilation, message, compilation.index);
  }
  moveTo(compilation, compilation.index + 1);
  compilation.depth += 1;
  const node = parse(compilation);
  compilation.depth -= 1;
  return node;
}

function consumeClosingParenthesis(compilation: Compilation, openingIndex: number): void {
  if (compilation.character !== ')') {
    throw createUnexpectedTokenError(compilation, 'This bracket is never closed. Add )', openingIndex);
  }
  moveTo(compilation, compilation.index + 1);
}

function parseString(compilation: Compilation): Node {
  const { source, index: startIndex } = compilation;
  const closingIndex = findClosingQuote(source, startIndex);
  if (closingIndex < 0) {
    throw createSyntaxError(compilation, 'This text is never closed. Add "', startIndex);
  }
  moveTo(compilation, closingIndex + 1);
  const text = source.slice(startIndex + 1, closingIndex);
  const value = text.includes('\\') ? text.replace(STRING_ESCAPE_PATTERN, '$1') : text;
  return createConstantNode(value, startIndex, closingIndex + 1);
}

/** Parses from the opening parenthesis up to the closing one. */
function parseArguments(compilation: Compilation): Node[] {
  const nextIndex = skipWhitespace(compilation.source, compilation.index + 1);
  if (compilation.source[nextIndex] === ')') {
    moveTo(compilation, nextIndex);
    return [];
  }

  const argumentNodes = [parseNested(compilation, parseConditional)];
  while (compilation.character === ',') {
    argumentNodes.push(parseNested(compilation, parseConditional));
  }
  return argumentNodes;
}

function parseName(compilation: Compilation): Node {
  const startIndex = compilation.index;
  const endIndex = findNameEnd(compilation.source, startIndex);
  const name = compilation.source.slice(startIndex, endIndex);
  moveTo(compilation, endIndex);

  if (compilation.character !== '(') {
    const key = name.toLowerCase();
    if (key !== 'true' && key !== 'false') {
      throw createBareNameError(compilation, name, { startIndex, endIndex });
    }
    return createConstantNode(key === 'true', startIndex, endIndex);
  }

  const openingIndex = compilation.index;
  const declaration = requireFunction(name, startIndex);
  const argumentNodes = parseArguments(compilation);
  const range = { startIndex, endIndex: compilation.index + 1 };
  consumeClosingParenthesis(compilation, openingIndex);
  return compileCall(compilation, declaration, argumentNodes, range);
}

function parsePrimary(compilation: Compilation): Node {
  const { source, character, index: startIndex } = compilation;
  if (character === '{' || (character === '$' && !compilation.isDelimited)) {
    const node = character === '{' ? parseReference(compilation) : parseDelimitedFormula(compilation);
    moveTo(compilation, compilation.index);
    return node;
  }
  if (character === '(') {
    const node = parseNested(compilation, parseConditional);
    consumeClosingParenthesis(compilation, startIndex);
    return node;
  }
  if (isLetter(character)) {
    return parseName(compilation);
  }

  const endIndex = findNumberEnd(source, startIndex);
  if (endIndex > startIndex) {
    moveTo(compilation, endIndex);
    return createConstantNode(toFiniteOrNull(Number(source.slice(startIndex, endIndex))), startIndex, endIndex);
  }
  if (isQuote(character)) {
    return parseString(compilation);
  }
  throw createMissingValueError(compilation);
}

function parseUnary(compilation: Compilation): Node {
  const { character, index: startIndex } = compilation;
  if (character === '-' || character === '−' || character === '!') {
    const operand = parseNested(compilation, parseUnary);
    return character === '!' ? compileNot(operand, startIndex) : compileNegation(operand, startIndex);
  }

  const base = parsePrimary(compilation);
  return compilation.character === '^' ? POWER.compile(base, parseNested(compilation, parseUnary)) : base;
}

/** Returns the two-character operator at the current index, or else the single character there. */
function readSymbol({ source, index, character }: Compilation): string {
  const nextCharacter = source[index + 1];
  const mayBePair = nextCharacter === '=' || nextCharacter === character;
  return mayBePair && BINARY_OPERATORS[character + nextCharacter] !== undefined ? character + nextCharacter : character;
}

/** Precedence climbing. */
function parseBinary(compilation: Compilation, minPrecedence: number): Node {
  let left = parseUnary(compilation);
  let laterLinks: ChainLink[] | null = null;
  for (let linkCount = 0; ; linkCount += 1) {
    const symbol = readSymbol(compilation);
    const operator = BINARY_OPERATORS[symbol];
    if (operator === undefined || operator.precedence < minPrecedence) {
      return laterLinks === null ? left : compileOperatorChain(left, laterLinks, compilation.index);
    }

    moveTo(compilation, compilation.index + symbol.length);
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
  const result = parseNested(compilation, parseConditional);
  if (compilation.character !== ':') {
    throw createUnexpectedTokenError(compilation, 'After ? add : and the value to use otherwise', questionMarkIndex);
  }
  moveTo(compilation, compilation.index + 1);
  return { condition, result };
}

function parseConditional(compilation: Compilation): Node {
  const first = parseBinary(compilation, 0);
  if (compilation.character !== '?') {
    return first;
  }

  const branches: ConditionalBranch[] = [];
  let otherwise = first;
  while (compilation.character === '?') {
    branches.push(parseBranch(compilation, otherwise));
    otherwise = parseBinary(compilation, 0);
  }
  return compileConditional(branches, otherwise, first.startIndex);
}

/** Parses `$ ... $` at the current index, and stops directly after it. */
export function parseDelimitedFormula(compilation: Compilation): Node {
  const openingIndex = compilation.index;
  // With no second `$`, the likely cause is a price or the like, whatever follows the first.
  if (!compilation.source.includes('$', openingIndex + 1)) {
    throw createSyntaxError(compilation, 'A formula ends with a second $. For a dollar sign, write \\$', openingIndex);
  }

  moveTo(compilation, openingIndex + 1);
  compilation.isDelimited = true;
  const node = parseConditional(compilation);
  if (compilation.character !== '$') {
    throw createUnexpectedTokenError(compilation, 'This formula is never closed. Add $', openingIndex);
  }
  compilation.isDelimited = false;
  compilation.index += 1;
  return node;
}

/** Parses the whole source as one formula, in which `$ ... $` groups like parentheses. */
export function parseBareFormula(compilation: Compilation): Node {
  moveTo(compilation, 0);
  const node = parseConditional(compilation);
  if (compilation.character !== '') {
    throw createUnexpectedTokenError(compilation, 'Something like + or × is missing before this', compilation.index);
  }
  return node;
}
