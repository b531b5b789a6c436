import type { Compilation } from './compilation';
import { BINARY_OPERATORS, type BinaryOperator } from './operators';

export interface OperatorToken extends BinaryOperator {
  readonly length: number;
}

/** The operators that start with one character, such as `<` and `<=`. No character starts two pairs. */
interface OperatorGroup {
  single: OperatorToken | null;
  pair: OperatorToken | null;
  secondCharacter: string;
}

/** A sparse array by character code, which Hermes reads faster than a map. */
function groupOperatorsByCode(): readonly OperatorGroup[] {
  const groups: OperatorGroup[] = [];
  for (const [symbol, operator] of Object.entries(BINARY_OPERATORS)) {
    const group = (groups[symbol.charCodeAt(0)] ??= { single: null, pair: null, secondCharacter: '' });
    const token = { ...operator, length: symbol.length };
    if (symbol.length === 1) {
      group.single = token;
    } else {
      group.pair = token;
      group.secondCharacter = symbol.charAt(1);
    }
  }
  return groups;
}

const OPERATOR_GROUPS = groupOperatorsByCode();

/** Returns the longest binary operator at the current index. */
export function findOperatorToken(compilation: Compilation): OperatorToken | null {
  const group = OPERATOR_GROUPS[compilation.code];
  if (group === undefined) {
    return null;
  }
  return group.pair !== null && compilation.source[compilation.index + 1] === group.secondCharacter
    ? group.pair
    : group.single;
}
