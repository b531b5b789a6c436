import { MAX_EXPRESSION_DEPTH } from '../../constants/limits';
import {
  compileConditional,
  compileOperatorChain,
  MAX_NESTED_LINK_COUNT,
  type ChainLink,
  type ConditionalBranch,
} from './chains';
import {
  CARET,
  CLOSING_PARENTHESIS,
  COLON,
  COMMA,
  DOLLAR_SIGN,
  DOT,
  EXCLAMATION_MARK,
  HYPHEN,
  MINUS_SIGN,
  OPENING_BRACE,
  OPENING_PARENTHESIS,
  QUESTION_MARK,
  SPACE,
  TILDE,
} from './characterCodes';
import { createSyntaxError, type Compilation } from './compilation';
import { toFiniteOrNull } from './conversions';
import { compileCall, requireFunction } from './functions/compileCall';
import { createConstantNode, type Node } from './nodes';
import { compileNegation, compileNot, POWER } from './operators';
import { findOperatorToken } from './operatorTokens';
import { parseReference } from './references/parseReference';
import { findClosingQuote, findNameEnd, findNumberEnd, isDigit, isLetter, isQuote, skipWhitespace } from './scanning';
import { createBareNameError, createMissingValueError, createUnexpectedTokenError } from './syntaxErrors';

const STRING_ESCAPE_PATTERN = /\\(["“”„\\])/g;

/** Moves to the first token at or after `startIndex`. */
function moveTo(compilation: Compilation, startIndex: number): void {
  const { source } = compilation;
  let index = source[startIndex] === ' ' ? startIndex + 1 : startIndex;
  let code = source.charCodeAt(index);
  // Nearly every token is printable ASCII after at most one space, and needs no further scan.
  if (code <= SPACE || code > TILDE) {
    index = skipWhitespace(source, index);
    code = source.charCodeAt(index);
  }
  compilation.index = index;
  compilation.code = code;
}

/** Moves past the one-character token that opens a nesting level, and parses what follows it. */
function parseNested(compilation: Compilation, parse: (compilation: Compilation) => Node): Node {
  const { depth, index } = compilation;
  if (depth === MAX_EXPRESSION_DEPTH) {
    const message = `This formula is nested deeper than the limit of ${MAX_EXPRESSION_DEPTH} levels`;
    throw createSyntaxError(compilation, message, index);
  }
  moveTo(compilation, index + 1);
  compilation.depth = depth + 1;
  const node = parse(compilation);
  compilation.depth = depth;
  return node;
}

function consumeClosingParenthesis(compilation: Compilation, openingIndex: number): void {
  if (compilation.code !== CLOSING_PARENTHESIS) {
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

function parseNumber(compilation: Compilation): Node {
  const { source, index: startIndex } = compilation;
  const endIndex = findNumberEnd(source, startIndex);
  if (endIndex === startIndex) {
    throw createMissingValueError(compilation);
  }
  moveTo(compilation, endIndex);
  return createConstantNode(toFiniteOrNull(Number(source.slice(startIndex, endIndex))), startIndex, endIndex);
}

/** Parses from the opening parenthesis up to the closing one. */
function parseArguments(compilation: Compilation): Node[] {
  const nextIndex = skipWhitespace(compilation.source, compilation.index + 1);
  if (compilation.source[nextIndex] === ')') {
    moveTo(compilation, nextIndex);
    return [];
  }

  const argumentNodes = [parseNested(compilation, parseExpression)];
  while (compilation.code === COMMA) {
    argumentNodes.push(parseNested(compilation, parseExpression));
  }
  return argumentNodes;
}

function parseName(compilation: Compilation): Node {
  const startIndex = compilation.index;
  const endIndex = findNameEnd(compilation.source, startIndex);
  const name = compilation.source.slice(startIndex, endIndex);
  moveTo(compilation, endIndex);

  if (compilation.code !== OPENING_PARENTHESIS) {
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

/** Parses a value, a call or a group, with any sign before it and any exponent after it. */
function parseOperand(compilation: Compilation): Node {
  const { code, index: startIndex } = compilation;
  let node: Node;
  if (code === OPENING_BRACE) {
    node = parseReference(compilation);
    moveTo(compilation, compilation.index);
  } else if (isDigit(code) || code === DOT) {
    node = parseNumber(compilation);
  } else if (code === OPENING_PARENTHESIS) {
    node = parseNested(compilation, parseExpression);
    consumeClosingParenthesis(compilation, startIndex);
  } else if (isLetter(code)) {
    node = parseName(compilation);
  } else if (code === HYPHEN || code === MINUS_SIGN) {
    return compileNegation(parseNested(compilation, parseOperand), startIndex);
  } else if (code === EXCLAMATION_MARK) {
    return compileNot(parseNested(compilation, parseOperand), startIndex);
  } else if (code === DOLLAR_SIGN && !compilation.isDelimited) {
    node = parseDelimitedFormula(compilation);
    moveTo(compilation, compilation.index);
  } else if (isQuote(compilation.source[startIndex] ?? '')) {
    node = parseString(compilation);
  } else {
    throw createMissingValueError(compilation);
  }
  return compilation.code === CARET ? POWER.compile(node, parseNested(compilation, parseOperand)) : node;
}

/** Precedence climbing: applies to `first` the operators that follow it, down to `minPrecedence`. */
function parseOperators(compilation: Compilation, first: Node, minPrecedence: number): Node {
  let left = first;
  let laterLinks: ChainLink[] | null = null;
  let token = findOperatorToken(compilation);
  for (let linkCount = 0; token !== null && token.precedence >= minPrecedence; linkCount += 1) {
    const operator = token;
    moveTo(compilation, compilation.index + operator.length);
    let operand = parseOperand(compilation);
    token = findOperatorToken(compilation);
    if (token !== null && token.precedence > operator.precedence) {
      operand = parseOperators(compilation, operand, operator.precedence + 1);
      token = findOperatorToken(compilation);
    }

    if (linkCount < MAX_NESTED_LINK_COUNT) {
      left = operator.compile(left, operand);
    } else {
      laterLinks ??= [];
      laterLinks.push({ operator, operand });
    }
  }
  return laterLinks === null ? left : compileOperatorChain(left, laterLinks, compilation.index);
}

/** Parses `? result :` at the current index. */
function parseBranch(compilation: Compilation, condition: Node): ConditionalBranch {
  const questionMarkIndex = compilation.index;
  const result = parseNested(compilation, parseExpression);
  if (compilation.code !== COLON) {
    throw createUnexpectedTokenError(compilation, 'After ? add : and the value to use otherwise', questionMarkIndex);
  }
  moveTo(compilation, compilation.index + 1);
  return { condition, result };
}

function parseExpression(compilation: Compilation): Node {
  const first = parseOperators(compilation, parseOperand(compilation), 0);
  if (compilation.code !== QUESTION_MARK) {
    return first;
  }

  const branches: ConditionalBranch[] = [];
  let otherwise = first;
  while (compilation.code === QUESTION_MARK) {
    branches.push(parseBranch(compilation, otherwise));
    otherwise = parseOperators(compilation, parseOperand(compilation), 0);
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
  const node = parseExpression(compilation);
  if (compilation.code !== DOLLAR_SIGN) {
    throw createUnexpectedTokenError(compilation, 'This formula is never closed. Add $', openingIndex);
  }
  compilation.isDelimited = false;
  compilation.index += 1;
  return node;
}

/** Parses the whole source as one formula, in which `$ ... $` groups like parentheses. */
export function parseBareFormula(compilation: Compilation): Node {
  moveTo(compilation, 0);
  const node = parseExpression(compilation);
  if (compilation.index < compilation.source.length) {
    throw createUnexpectedTokenError(compilation, 'Something like + or × is missing before this', compilation.index);
  }
  return node;
}
