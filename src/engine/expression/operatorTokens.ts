import { BINARY_OPERATORS, type BinaryOperator } from './operators';

export interface OperatorToken {
  readonly operator: BinaryOperator;
  readonly length: number;
}

/** The operators that start with one character, such as `<` and `<=`. No character starts two pairs. */
interface OperatorGroup {
  single: OperatorToken | null;
  pair: OperatorToken | null;
  secondCharacter: string;
}

function groupOperatorsByCode(): ReadonlyMap<number, OperatorGroup> {
  const groups = new Map<number, OperatorGroup>();
  for (const [symbol, operator] of Object.entries(BINARY_OPERATORS)) {
    const code = symbol.charCodeAt(0);
    const group = groups.get(code) ?? { single: null, pair: null, secondCharacter: '' };
    const token = { operator, length: symbol.length };
    if (symbol.length === 1) {
      group.single = token;
    } else {
      group.pair = token;
      group.secondCharacter = symbol.charAt(1);
    }
    groups.set(code, group);
  }
  return groups;
}

const OPERATOR_GROUPS = groupOperatorsByCode();

/** Returns the longest binary operator at `index`. `code` is that of the character there. */
export function findOperatorToken(source: string, index: number, code: number): OperatorToken | null {
  const group = OPERATOR_GROUPS.get(code);
  if (group === undefined) {
    return null;
  }
  return group.pair !== null && source[index + 1] === group.secondCharacter ? group.pair : group.single;
}
