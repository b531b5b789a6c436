import type { TemplateVariable } from '../../../types/templateVariable';
import { capitalize } from '../../../utils/capitalize';
import { createUniqueName } from '../../../utils/createUniqueName';
import { IDENTIFIER_PATTERN } from '../../template/propertyDefinition';
import { hasName } from './variableLists';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const FALLBACK_NAME = 'value';

/** Returns the reason, in the user's words, why `name` is not an identifier; null if it is one. */
export function getIdentifierError(name: string): string | null {
  if (name === '') return 'Enter a name.';
  return IDENTIFIER_PATTERN.test(name) ? null : 'Use letters A to Z, digits and _, starting with a letter.';
}

export function getVariableNameError(name: string, otherVariables: readonly TemplateVariable[]): string | null {
  const isTaken = otherVariables.some(variable => hasName(variable, name));
  return isTaken ? `There is already a variable called ${name}.` : getIdentifierError(name);
}

/** Derives an unused camelCase identifier: `Text colour` gives `textColour`, then `textColour2`. */
export function createVariableName(label: string, otherVariables: readonly TemplateVariable[]): string {
  const words =
    label
      .normalize('NFD')
      .replace(COMBINING_MARKS, '')
      .toLowerCase()
      .replace(/^[^a-z]+/, '')
      .match(/[a-z0-9]+/g) ?? [];
  const baseName = words.map((word, index) => (index === 0 ? word : capitalize(word))).join('') || FALLBACK_NAME;

  return createUniqueName(baseName, name => otherVariables.some(variable => hasName(variable, name)), '');
}
