import type { Scene } from '../engine/layout/scene';
import { isDeepEqual } from '../utils/isDeepEqual';

const VISIBLE_SCENE_KEYS = ['size', 'description', 'assetRevisions', 'tapRegions', 'commands'] as const;

export function areScenesEqual(first: Scene, second: Scene): boolean {
  return first === second || VISIBLE_SCENE_KEYS.every(key => isDeepEqual(first[key], second[key]));
}
