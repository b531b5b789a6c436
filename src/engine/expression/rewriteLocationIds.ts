import { isLocationPrefix } from '../variables/variablePaths';
import { readRange } from './references/sourceRanges';
import { scanField } from './scanField';
import type { FieldType } from './types';

const LOCATION_ID_PATTERN = /^(\{\s*(?:(?:until|since)\s*:\s*\{?\s*)?([a-z]+)\.)(loc\d+)(?=\.)/i;

function rewriteReference(reference: string, newIds: ReadonlyMap<string, string>): string {
  return reference.replace(LOCATION_ID_PATTERN, (match, start: string, prefix: string, id: string) => {
    const newId = newIds.get(id.toLowerCase());
    return newId !== undefined && isLocationPrefix(prefix.toLowerCase()) ? start + newId : match;
  });
}

/** Replaces location ids in references, all at once, so that two ids can be swapped. Text and strings are kept. */
export function rewriteLocationIds(source: string, fieldType: FieldType, newIds: ReadonlyMap<string, string>): string {
  return scanField(source, fieldType)
    .map(token => {
      const text = readRange(source, token);
      return token.kind === 'reference' ? rewriteReference(text, newIds) : text;
    })
    .join('');
}
