import type { DrawCommand } from '../engine/layout/drawCommand';
import { uniteRectangles } from '../engine/layout/rectangles';
import type { Scene } from '../engine/layout/scene';
import type { Rectangle } from '../types/geometry';
import { isDeepEqual } from '../utils/isDeepEqual';

const VISIBLE_SCENE_KEYS = ['size', 'description', 'assetRevisions', 'tapRegions', 'commands'] as const;

export function areScenesEqual(first: Scene, second: Scene): boolean {
  return first === second || VISIBLE_SCENE_KEYS.every(key => isDeepEqual(first[key], second[key]));
}

function listChangedCommands(first: readonly DrawCommand[], second: readonly DrawCommand[]): DrawCommand[] {
  if (first.length === second.length) {
    return first.flatMap((command, index) => {
      const counterpart = second[index] as DrawCommand;
      return isDeepEqual(command, counterpart) ? [] : [command, counterpart];
    });
  }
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

/** Returns a rectangle in dp outside which both scenes draw the same, or null if their commands are equal. */
export function findChangedBounds(first: Scene, second: Scene): Rectangle | null {
  const bounds = listChangedCommands(first.commands, second.commands).map(command => command.bounds);
  return bounds.length > 0 ? bounds.reduce(uniteRectangles) : null;
}
