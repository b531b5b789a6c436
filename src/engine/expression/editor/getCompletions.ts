import type { Location } from '../../../types/location';
import { measureDateTarget } from '../../time/dateTargets';
import { getPathPrefix } from '../../variables/variablePaths';
import type { SourceRange } from '../expressionError';
import { findFunction, FUNCTIONS } from '../functions/functionCatalog';
import type { ParameterType } from '../functions/parameters';
import { readRange } from '../references/sourceRanges';
import { scanField, type Token } from '../scanField';
import { findClosingBrace, findNameEnd, isQuote, skipWhitespace } from '../scanning';
import type { Scope } from '../scope';
import type { FieldType } from '../types';
import {
  listArgumentCandidates,
  listFormatCandidates,
  listPathCandidates,
  rankCandidates,
  toFormatCandidates,
  type Candidate,
  type PathCandidate,
} from './completionCandidates';
import { COUNTDOWN_FORMAT_EXAMPLES } from './formatExamples';

/** Applied by replacing the source range with `replacement`. */
export interface Completion extends SourceRange {
  readonly label: string;
  readonly description: string;
  readonly replacement: string;
  /** The cursor's index in the source after the replacement. */
  readonly cursorIndex: number;
}

interface Request {
  readonly source: string;
  readonly cursorIndex: number;
  readonly listPaths: (typedPath: string) => PathCandidate[];
}

const MAX_COMPLETION_COUNT = 24;
const COUNTDOWN_PATTERN = /^(?:until|since)\s*:\s*/i;
const COUNTDOWN_CANDIDATES: readonly Candidate[] = [
  { text: 'until:', description: 'Time until a date' },
  { text: 'since:', description: 'Time since a date' },
];

function createCompletion(
  { text, description }: Candidate,
  range: SourceRange,
  replacement: string,
  cursorOffset = replacement.length,
): Completion {
  const { startIndex, endIndex } = range;
  return { label: text, description, startIndex, endIndex, replacement, cursorIndex: startIndex + cursorOffset };
}

/** Keeps the first variable of each group, so that an empty reference offers a choice of groups. */
function selectGroupLeaders(candidates: readonly Candidate[]): Candidate[] {
  const prefixes = candidates.map(({ text }) => (text.startsWith('var.') ? text : getPathPrefix(text)));
  return candidates.filter((_, index) => prefixes.indexOf(prefixes[index] ?? '') === index);
}

/** Returns the candidates for the last part of `content`, the text between `{` and the cursor, and that part. */
function listReferenceCandidates({ listPaths }: Request, content: string): [Candidate[], string] {
  const countdownPrefix = COUNTDOWN_PATTERN.exec(content)?.[0];
  if (countdownPrefix !== undefined) {
    const rest = content.slice(countdownPrefix.length);
    const unitColonIndex = rest.indexOf(':', measureDateTarget(rest));
    return unitColonIndex < 0 || /T\d+:$/.test(rest)
      ? [listPaths(rest).filter(({ type }) => type === 'date' || type === 'dateTime'), rest]
      : [toFormatCandidates(COUNTDOWN_FORMAT_EXAMPLES), rest.slice(unitColonIndex + 1)];
  }

  const colonIndex = content.indexOf(':');
  if (colonIndex >= 0) {
    const path = content.slice(0, colonIndex).trim().toLowerCase();
    const type = listPaths(path).find(({ text }) => text.toLowerCase() === path)?.type ?? null;
    return [listFormatCandidates(type), content.slice(colonIndex + 1)];
  }
  const candidates = [...listPaths(content), ...COUNTDOWN_CANDIDATES];
  return [content === '' ? selectGroupLeaders(candidates) : candidates, content];
}

/** Returns the index of the innermost `{` that is still open at the end of `token`. */
function findInnermostBrace(typedSource: string, token: Token): number {
  const lastIndex = typedSource.lastIndexOf('{');
  return typedSource.includes('}', lastIndex) ? token.startIndex : lastIndex;
}

function completeReference(request: Request, token: Token): Completion[] {
  const { source, cursorIndex } = request;
  const openingIndex = findInnermostBrace(source.slice(0, cursorIndex), token);
  const content = source.slice(skipWhitespace(source, openingIndex + 1), cursorIndex);
  const [candidates, typedText] = listReferenceCandidates(request, content);
  const isNested = openingIndex > token.startIndex;
  const isClosed = findClosingBrace(source, token.startIndex) >= 0;
  const endIndex = isClosed ? findNameEnd(source, cursorIndex) : cursorIndex;
  const range = { startIndex: cursorIndex - typedText.length, endIndex };

  return rankCandidates(candidates, typedText)
    .filter(({ text }) => !isNested || text.startsWith('var.') || !/[.:]/.test(text))
    .filter(({ text }) => !isClosed || text !== readRange(source, range))
    .map(candidate => {
      const { text } = candidate;
      if (text.endsWith(':')) {
        return createCompletion(candidate, range, isClosed ? text : `${text}}`, text.length);
      }
      const isBraceNext = !isClosed || source[endIndex] === '}';
      return createCompletion(candidate, range, isClosed ? text : `${text}}`, text.length + (isBraceNext ? 1 : 0));
    });
}

function completeName({ source, cursorIndex, listPaths }: Request, token: Token): Completion[] {
  const typedText = source.slice(token.startIndex, cursorIndex);
  const range = { startIndex: token.startIndex, endIndex: findNameEnd(source, cursorIndex) };
  const functionCandidates = FUNCTIONS.map(({ name, description }) => ({ text: name, description }));
  const hasArguments = source[range.endIndex] === '(';

  return rankCandidates([...functionCandidates, ...(hasArguments ? [] : listPaths(typedText))], typedText).map(
    candidate =>
      functionCandidates.includes(candidate)
        ? createCompletion(candidate, range, candidate.text + (hasArguments ? '' : '()'), candidate.text.length + 1)
        : createCompletion(candidate, range, `{${candidate.text}}`),
  );
}

/** Returns the type of the parameter that the last of `tokens` is an argument for. */
function findParameterType(source: string, tokens: readonly Token[]): ParameterType<unknown> | undefined {
  const openCalls: { name: string; argumentIndex: number }[] = [];
  let previousText = '';
  for (const text of tokens.filter(token => token.kind !== 'text').map(token => readRange(source, token))) {
    const innermostCall = openCalls[openCalls.length - 1];
    if (text === '(') {
      openCalls.push({ name: previousText, argumentIndex: 0 });
    } else if (text === ')') {
      openCalls.pop();
    } else if (text === ',' && innermostCall !== undefined) {
      innermostCall.argumentIndex += 1;
    }
    previousText = text;
  }

  const call = openCalls.pop();
  const declaration = call && findFunction(call.name);
  return call && declaration?.kind === 'typed' ? declaration.parameterTypes[call.argumentIndex] : undefined;
}

function completeString({ source, cursorIndex }: Request, tokens: readonly Token[], token: Token): Completion[] {
  const range = { startIndex: token.startIndex + 1, endIndex: cursorIndex };
  const typedText = readRange(source, range);
  const isClosed = isQuote(source[cursorIndex] ?? '');
  return rankCandidates(listArgumentCandidates(findParameterType(source, tokens)), typedText)
    .filter(({ text }) => !isClosed || text !== typedText)
    .map(candidate =>
      createCompletion(candidate, range, candidate.text + (isClosed ? '' : '"'), candidate.text.length + 1),
    );
}

/** Returns what can continue the reference, name or string argument that the cursor is in, best first. */
export function getCompletions(
  source: string,
  cursorIndex: number,
  fieldType: FieldType,
  scope: Scope,
  locations: readonly Location[],
): Completion[] {
  const request: Request = { source, cursorIndex, listPaths: path => listPathCandidates(path, scope, locations) };
  const tokens = scanField(source.slice(0, cursorIndex), fieldType);
  const token = tokens[tokens.length - 1];
  let completions: Completion[] = [];
  if (token?.kind === 'name') {
    completions = completeName(request, token);
  } else if (token?.isOpen) {
    completions =
      token.kind === 'reference' ? completeReference(request, token) : completeString(request, tokens, token);
  }
  return completions.slice(0, MAX_COMPLETION_COUNT);
}
