import type { Dependencies } from '../../types/dependencies';

const EMPTY_SET: ReadonlySet<never> = new Set();

export const NO_DEPENDENCIES: Dependencies = {
  sources: EMPTY_SET,
  triggers: EMPTY_SET,
  permissions: EMPTY_SET,
  locationReferences: EMPTY_SET,
  weatherLocationReferences: EMPTY_SET,
};

export function createDependencies(lists: {
  readonly [Key in keyof Dependencies]?: readonly (Dependencies[Key] extends ReadonlySet<infer Item> ? Item : never)[];
}): Dependencies {
  return {
    sources: new Set(lists.sources),
    triggers: new Set(lists.triggers),
    permissions: new Set(lists.permissions),
    locationReferences: new Set(lists.locationReferences),
    weatherLocationReferences: new Set(lists.weatherLocationReferences),
  };
}

/** Returns `left` itself if it already holds every item of `right`. */
function mergeSets<Item>(left: ReadonlySet<Item>, right: ReadonlySet<Item>): ReadonlySet<Item> {
  if (left.size === 0) {
    return right;
  }
  let union = left;
  right.forEach(item => {
    union = union.has(item) ? union : new Set(union).add(item);
  });
  return union;
}

export function mergeDependencies(dependenciesList: Iterable<Dependencies>): Dependencies {
  let merged = NO_DEPENDENCIES;
  for (const next of dependenciesList) {
    if (merged === NO_DEPENDENCIES) {
      merged = next;
    } else if (next !== NO_DEPENDENCIES && next !== merged) {
      merged = {
        sources: mergeSets(merged.sources, next.sources),
        triggers: mergeSets(merged.triggers, next.triggers),
        permissions: mergeSets(merged.permissions, next.permissions),
        locationReferences: mergeSets(merged.locationReferences, next.locationReferences),
        weatherLocationReferences: mergeSets(merged.weatherLocationReferences, next.weatherLocationReferences),
      };
    }
  }
  return merged;
}
