import type { DrawCommand } from '../engine/layout/drawCommand';
import { uniteRectangles } from '../engine/layout/rectangles';
import type { Scene } from '../engine/layout/scene';
import type { Rectangle } from '../types/geometry';
import { isDeepEqual } from '../utils/isDeepEqual';
import { type CommandPart, listCommandParts } from './listCommandParts';
import type { Typesetter } from './typesetter';

function subtractParts(parts: readonly CommandPart[], excludedParts: readonly CommandPart[]): CommandPart[] {
  const excludedKeys = new Set(excludedParts.map(part => part.key));
  return parts.filter(part => !excludedKeys.has(part.key));
}

function listUnsharedParts(typesetter: Typesetter, first: DrawCommand, second: DrawCommand): CommandPart[] {
  if (isDeepEqual(first, second)) {
    return [];
  }
  const firstParts = listCommandParts(typesetter, first);
  const secondParts = listCommandParts(typesetter, second);
  return [...subtractParts(firstParts, secondParts), ...subtractParts(secondParts, firstParts)];
}

/** Returns the commands of both lists, without those with which both start or end. */
function removeSharedEnds(first: readonly DrawCommand[], second: readonly DrawCommand[]): DrawCommand[] {
  const sharedLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && isDeepEqual(first[prefixLength], second[prefixLength])) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    isDeepEqual(first[first.length - 1 - suffixLength], second[second.length - 1 - suffixLength])
  ) {
    suffixLength++;
  }
  return [first, second].flatMap(commands => commands.slice(prefixLength, commands.length - suffixLength));
}

/** Returns a rectangle in dp outside which both scenes draw the same, or null if they draw the same everywhere. */
export function findChangedBounds(
  typesetter: Typesetter,
  { commands: first }: Scene,
  { commands: second }: Scene,
): Rectangle | null {
  const parts =
    first.length === second.length
      ? first.flatMap((command, index) => listUnsharedParts(typesetter, command, second[index] as DrawCommand))
      : removeSharedEnds(first, second).flatMap(command => listCommandParts(typesetter, command));
  return parts.length > 0 ? parts.map(part => part.bounds).reduce(uniteRectangles) : null;
}
